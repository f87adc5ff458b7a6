import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Gives each JPEG a short URI in the cache, in place of those of the last call. */
export async function toPhotoUris(photos: string[]): Promise<string[]> {
  const folder = new Directory(Paths.cache, 'portraits');
  if (folder.exists) folder.delete();
  folder.create();
  return photos.map((base64) => {
    // Images are cached by URI, so a name is never used twice.
    const file = new File(folder, `${randomUUID()}.jpg`);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  });
}
