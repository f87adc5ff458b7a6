import { copyFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type * as Real from 'expo-document-picker';
import { Platform } from 'react-native';
import { INBOX } from './expo-file-system';
import { libraryFile, phone } from './phone';

export const getDocumentAsync: typeof Real.getDocumentAsync = async ({
  type = '*/*',
  copyToCacheDirectory = true,
} = {}) => {
  const file = phone.pickedFile;
  // A file of another type is greyed out, so the owner can only cancel.
  if (!file || (type !== '*/*' && type !== file.mimeType)) return { canceled: true, assets: null };
  await file.arrival;

  const copyTo = (copy: string) => {
    copyFileSync(file.path, copy);
    return pathToFileURL(copy).href;
  };
  // iOS makes a copy of its own, whether or not another is asked for.
  let uri =
    Platform.OS === 'ios' ? copyTo(path.join(phone.folder, INBOX)) : 'content://documents/picked';
  if (copyToCacheDirectory) uri = copyTo(libraryFile('DocumentPicker', 'json'));
  const size = file.sizeUnknown ? undefined : statSync(file.path).size;
  return {
    canceled: false,
    assets: [{ uri, size, name: 'picked', mimeType: file.mimeType, lastModified: 0 }],
  };
};
