import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { LIMITS } from '../../config/limits';
import { jpegSchema } from '../../utils/model/records';
import { Refusal } from '../../utils/basics/refusal';

const QUALITIES = [0.8, 0.6, 0.4, 0.2];

/** A photo from the library as a JPEG in base64, within the limits. Null when the owner cancels. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (!assets?.[0]) return null;

  // The picker may report a size of 0, so the decoded image is measured.
  let image = await ImageManipulator.manipulate(assets[0].uri).renderAsync();
  if (Math.max(image.width, image.height) > LIMITS.photoPixels) {
    const longSide = image.width >= image.height ? 'width' : 'height';
    image = await ImageManipulator.manipulate(image)
      .resize({ [longSide]: LIMITS.photoPixels })
      .renderAsync();
  }
  // A JPEG turns what is transparent black. Only the library's web build can paint a background.
  if (Platform.OS === 'web') {
    image = await ImageManipulator.manipulate(image)
      .extent({ width: image.width, height: image.height, backgroundColor: 'white' })
      .renderAsync();
  }
  for (const compress of QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64 && jpegSchema.safeParse(base64).success) return base64;
  }
  throw new Refusal('That photo can’t be made small enough. Choose another.');
}
