import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { Refusal } from '@/utils/basics/refusal';
import { jpegSchema } from '@/utils/model/records';
import { isDiskFull } from './disk';

const QUALITIES = [0.8, 0.6, 0.4, 0.2];

async function pickImage(pixels: number) {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (!assets?.[0]) return null;
  const bounds = { maxWidth: pixels, maxHeight: pixels };
  const image = await ImageManipulator.manipulate(assets[0].uri, bounds).renderAsync();
  if (Platform.OS !== 'web') return image;
  // A JPEG turns what is transparent black. Only the library's web build can paint a background.
  return ImageManipulator.manipulate(image)
    .extent({ width: image.width, height: image.height, backgroundColor: 'white' })
    .renderAsync();
}

/**
 * A photo from the library as a JPEG in base64, at most `pixels` long. Null when the owner cancels.
 * It is always encoded anew from its pixels, which leaves its location behind.
 */
export async function pickJpeg(pixels: number): Promise<string | null> {
  const image = await pickImage(pixels).catch((error: unknown) => {
    throw isDiskFull() ? error : new Refusal('That picture couldn’t be read. Choose another.');
  });
  if (!image) return null;
  for (const compress of QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64 && jpegSchema.safeParse(base64).success) return base64;
  }
  throw new Refusal('That picture can’t be made small enough. Choose another.');
}
