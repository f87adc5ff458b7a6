import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { checkBackupSize } from '../../utils/backup/format';
import type { Bytes } from '../../utils/backup/scan';

export type PickedFile = Bytes & { close: () => void };

/** A copy of the file that the owner picks, until it is closed. Null when the owner cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const isAndroid = Platform.OS === 'android';
  const { assets } = await getDocumentAsync({
    // Android greys out JSON that another app has labelled as something else.
    type: '*/*',
    // In Expo Go on Android, the picker's copy is in a folder that the app may not touch.
    copyToCacheDirectory: !isAndroid,
  });
  if (!assets?.[0]) return null;
  const picked = new File(assets[0].uri);
  // Android may not know the size of a content:// URI, nor be able to seek in it.
  const file = isAndroid ? new File(Paths.cache, 'dog-journal-backup-picked') : picked;
  try {
    checkBackupSize(assets[0].size ?? 0);
    if (isAndroid) await picked.copy(file, { overwrite: true });
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async slice(start, end) {
        handle.offset = start;
        return handle.readBytes(end - start);
      },
      close() {
        handle.close();
        file.delete();
      },
    };
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

export async function shareJson(name: string, parts: Uint8Array<ArrayBuffer>[]): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  // A handle throws on a full disk. On iOS, `write` with `append` would end the app.
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (const part of parts) await handle.writeBytes(part);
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
  /\.(pdf|jpg)$|^portraits$|^dog-journal-backup|^(Print|DocumentPicker|ImagePicker|ImageManipulator)$/;

/**
 * Deletes the copies of documents, backups and picked photos, so that none outlasts its dog. It is
 * for launch: another app may still be reading a file when its share sheet has closed.
 */
export async function clearLeftovers(): Promise<void> {
  for (const entry of Paths.cache.list()) if (LEFTOVERS.test(entry.name)) entry.delete();
}
