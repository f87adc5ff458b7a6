import { photoUri } from '../../utils/dogs';

let uris: string[] = [];

export async function toPhotoUris(photos: string[]): Promise<string[]> {
  const blobs = await Promise.all(
    photos.map(async (base64) => (await fetch(photoUri(base64))).blob()),
  );
  uris.forEach(URL.revokeObjectURL);
  return (uris = blobs.map((blob) => URL.createObjectURL(blob)));
}
