import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './files';

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    slice: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    close() {},
  };
}

export function createJsonFile() {
  // The browser can keep a Blob on disk.
  const parts: Blob[] = [];
  return {
    append: async (bytes: Uint8Array<ArrayBuffer>) => void parts.push(new Blob([bytes])),
    discard() {},
    async share(name: string) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
      link.download = name;
      link.click();
      // The download starts after this returns.
      setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
    },
  };
}

export async function clearLeftovers(): Promise<void> {}
