import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'photos');

/** Deletes the cached photos that are not among `digests`, and gives the URI of each that is left. */
export function keepPhotoFiles(digests: ReadonlySet<string>): Map<string, string> {
  const uris = new Map<string, string>();
  for (const file of folder().exists ? folder().list() : []) {
    const digest = file.name.replace(/\.jpg$/, '');
    if (digests.has(digest)) uris.set(digest, file.uri);
    else file.delete();
  }
  return uris;
}

/** Gives a JPEG a short URI. Images are cached by URI, so the file is named for what it holds. */
export async function writePhotoFile(digest: string, base64: string): Promise<string> {
  folder().create({ idempotent: true });
  // The file takes its name only once it is whole, since later launches trust the name.
  const draft = new File(folder(), `${digest}.part`);
  const file = new File(folder(), `${digest}.jpg`);
  await draft.write(base64, { encoding: 'base64' });
  await draft.move(file, { overwrite: true });
  return file.uri;
}

/** Shares a cached photo under `name`. The copy is deleted at the next launch. */
export async function sharePhotoFile(uri: string, name: string): Promise<void> {
  // To any other extension, iOS would add this one.
  const copy = new File(Paths.cache, `${name}.jpeg`);
  await new File(uri).copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg', dialogTitle: name });
}
