import { copyFileSync, statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import type * as Real from 'expo-document-picker';
import { Platform } from 'react-native';
import { libraryFile, phone } from './phone';

export const getDocumentAsync: typeof Real.getDocumentAsync = async ({
  type = '*/*',
  copyToCacheDirectory = true,
} = {}) => {
  const file = phone.pickedFile;
  // A file of another type is greyed out, so the owner can only cancel.
  if (!file || (type !== '*/*' && type !== file.mimeType)) return { canceled: true, assets: null };
  await file.arrival;

  let uri = 'content://documents/picked';
  if (copyToCacheDirectory) {
    const copy = libraryFile('DocumentPicker', 'json');
    copyFileSync(file.path, copy);
    uri = pathToFileURL(copy).href;
  } else if (Platform.OS === 'ios') {
    throw new Error('The system may remove a file that was not copied.');
  }
  const size = file.sizeUnknown ? undefined : statSync(file.path).size;
  return {
    canceled: false,
    assets: [{ uri, size, name: 'picked', mimeType: file.mimeType, lastModified: 0 }],
  };
};
