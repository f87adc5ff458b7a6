import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { checkFileSize } from '@/utils/backup/format';
import type { Bytes } from '@/utils/backup/scan';
import { blameDisk } from './room';

export type PickedFile = Bytes & { name: string; close: () => void };

/** A copy of the file that the owner picks, until it is closed. Null when the owner cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // Android greys out JSON that another app has labelled as something else.
    type: '*/*',
    // iOS has made a copy already. In Expo Go on Android, this one would be out of the app's reach.
    copyToCacheDirectory: false,
  });
  if (!assets?.[0]) return null;
  const picked = new File(assets[0].uri);
  const file = new File(Paths.cache, 'dog-journal-backup-picked');
  try {
    if (Platform.OS === 'android') {
      // It may not know the size of a content:// URI, nor be able to seek in it.
      checkFileSize(assets[0].size ?? 0);
      await picked.copy(file, { overwrite: true });
    } else {
      // Where iOS put its copy, it could vanish in mid-read, or outlast its dog.
      await picked.move(file, { overwrite: true });
    }
    const handle = file.open(FileMode.ReadOnly);
    return {
      name: assets[0].name,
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
    const cause = await blameDisk(error, assets[0].size);
    if (file.exists) file.delete();
    throw cause;
  }
}

/** A file to append to, and then to share or discard. */
export function createJsonFile() {
  const draft = new File(Paths.cache, 'dog-journal-backup-draft');
  draft.create({ overwrite: true });
  // A handle throws on a full disk. On iOS, `write` with `append` would end the app.
  const handle = draft.open(FileMode.WriteOnly);
  return {
    append: (bytes: Uint8Array<ArrayBuffer>) => handle.writeBytes(bytes),
    discard() {
      handle.close();
      draft.delete();
    },
    async share(name: string) {
      handle.close();
      const file = new File(Paths.cache, name);
      await draft.move(file, { overwrite: true });
      await shareAsync(file.uri, {
        mimeType: 'application/json',
        UTI: 'public.json',
        dialogTitle: name,
      });
    },
  };
}

/** What the app and its libraries leave in the cache. */
const LEFTOVERS =
  /\.(pdf|jpe?g)$|^portraits$|^dog-journal-backup|^(Print|DocumentPicker|ImagePicker|ImageManipulator|expo-sharing-tmp)$/;

/**
 * Deletes the copies of documents, backups and picked photos, so that none outlasts its dog. It is
 * for launch: another app may still be reading a file when its share sheet has closed.
 */
export async function clearLeftovers(): Promise<void> {
  for (const entry of Paths.cache.list()) if (LEFTOVERS.test(entry.name)) entry.delete();
}
