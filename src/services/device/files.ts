import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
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
  // A handle throws on a full disk. On iOS, `write` with `append` would end the app.
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (const part of parts) handle.writeBytes(part);
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
    dialogTitle: name,
  });
}

/** What the app and its libraries leave in the cache. */
const LEFTOVERS =
  /\.pdf$|^dog-journal-backup|^(Print|DocumentPicker|ImagePicker|ImageManipulator)$/;

/**
 * Deletes the copies of documents, backups and picked photos, so that none outlasts its dog. It is
 * for launch: another app may still be reading a file when its share sheet has closed.
 */
export async function clearLeftovers(): Promise<void> {
  for (const entry of Paths.cache.list()) if (LEFTOVERS.test(entry.name)) entry.delete();
}
