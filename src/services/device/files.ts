import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export type PickedFile = { size: number; text: () => Promise<string> };

/** Null when the owner cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // Android greys out JSON that another app has labelled as something else.
    type: '*/*',
    // Android can read the file where it is, so a huge one is refused without being copied.
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  return assets?.[0] ? new File(assets[0].uri) : null;
}

export async function shareJson(name: string, parts: Uint8Array<ArrayBuffer>[]): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  for (const part of parts) file.write(part, { append: true });
  if (file.size !== parts.reduce((sum, part) => sum + part.length, 0)) {
    throw new Error('The file was cut short.');
  }
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
    dialogTitle: name,
  });
}
