import { photoUri } from '@/utils/model/dogText';

const uris = new Map<string, string>();

export function keepPhotoFiles(digests: ReadonlySet<string>): Map<string, string> {
  for (const [digest, uri] of uris) {
    if (digests.has(digest)) continue;
    URL.revokeObjectURL(uri);
    uris.delete(digest);
  }
  return uris;
}

export async function writePhotoFile(digest: string, base64: string): Promise<string> {
  const blob = await (await fetch(photoUri(base64))).blob();
  const uri = uris.get(digest) ?? URL.createObjectURL(blob);
  uris.set(digest, uri);
  return uri;
}

export async function sharePhotoFile(uri: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: `${name}.jpg` }).click();
}
