import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { phone } from './phone';

let sharing = false;

export async function shareAsync(uri, { mimeType, UTI }) {
  if (sharing) throw new Error('Another share request is being processed now.');
  if (!mimeType || !UTI) throw new Error('Without a type, some apps are not offered.');
  const path = fileURLToPath(uri);
  statSync(path);
  sharing = true;
  await null;
  phone.shared.push({ path, mimeType });
  sharing = false;
}
