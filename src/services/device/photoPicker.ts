import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { PHOTO_PIXELS, type PhotoKind } from '@/config/limits';
import { Refusal } from '@/utils/basics/refusal';
import { jpegSchema } from '@/utils/model/records';
import { isDiskFull } from './disk';

const QUALITIES = [0.8, 0.6, 0.4, 0.2];

async function pickImage(kind: PhotoKind) {
  const uri = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0]?.uri;
  if (!uri) return null;
  const load = (side: number) =>
    ImageManipulator.manipulate(uri, { maxWidth: side, maxHeight: side }).renderAsync();
  const { side, area } = PHOTO_PIXELS[kind];
  // The picker doesn't always know a picture's shape, so a first load tells it.
  let image = await load(side);
  const scale = Math.sqrt(area / (image.width * image.height));
  const wasCutDown = Math.max(image.width, image.height) >= side - 1;
  if (area > 0 && wasCutDown && Math.abs(scale - 1) > 0.1)
    image = await load(Math.round(side * scale));
  if (Platform.OS !== 'web') return image;
  // A JPEG turns what is transparent black. Only the library's web build can paint a background.
  return ImageManipulator.manipulate(image)
    .extent({ width: image.width, height: image.height, backgroundColor: 'white' })
    .renderAsync();
}

/**
 * A photo from the library as a JPEG in base64. Null when the owner cancels.
 * It is always encoded anew from its pixels, which leaves its location behind.
 */
export async function pickJpeg(kind: PhotoKind): Promise<string | null> {
  const image = await pickImage(kind).catch((error: unknown) => {
    throw isDiskFull() ? error : new Refusal('That picture couldn’t be read. Choose another.');
  });
  if (!image) return null;
  for (const compress of QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64 && jpegSchema.safeParse(base64).success) return base64;
  }
  throw new Refusal('That picture can’t be made small enough. Choose another.');
}
