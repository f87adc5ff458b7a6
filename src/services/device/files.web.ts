import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './files';

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    size: file.size,
    slice: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    close() {},
  };
}

export async function shareJson(name: string, parts: Uint8Array<ArrayBuffer>[]): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
  link.download = name;
  link.click();
  // The download starts after this returns.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export async function clearLeftovers(): Promise<void> {}
