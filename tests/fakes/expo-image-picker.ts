import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import type * as Real from 'expo-image-picker';
import { libraryFile, phone } from './phone';

export const launchImageLibraryAsync: typeof Real.launchImageLibraryAsync = async () => {
  if (!phone.pickedPhoto) return { canceled: true, assets: null };
  const copy = libraryFile('ImagePicker', 'heic');
  writeFileSync(copy, '');
  return { canceled: false, assets: [{ uri: pathToFileURL(copy).href, width: 0, height: 0 }] };
};
