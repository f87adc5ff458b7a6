import type * as Real from 'expo-sharing';
import { File } from './expo-file-system';
import { phone } from './phone';

export const shareAsync: typeof Real.shareAsync = async (uri, { mimeType, UTI } = {}) => {
  if (phone.sharing) throw new Error('Another share request is being processed now.');
  if (!mimeType || !UTI) throw new Error('Without a type, some apps are not offered.');
  const { path, exists } = new File(uri);
  if (!exists) throw new Error(`There is no file at ${path}.`);
  phone.sharing = true;
  phone.shared.push({ path, mimeType });
  await phone.shareSheet;
  phone.sharing = false;
};
