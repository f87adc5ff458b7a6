import { pathToFileURL } from 'node:url';
import { phone } from './phone';

export async function getDocumentAsync({ type }) {
  const file = phone.pickedFile;
  // A file of another type is greyed out, so the owner can only cancel.
  if (!file || (type !== '*/*' && type !== file.mimeType)) return { canceled: true, assets: null };
  return {
    canceled: false,
    assets: [{ uri: pathToFileURL(file.path).href, mimeType: file.mimeType }],
  };
}
