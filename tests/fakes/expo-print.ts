// The "PDF" holds the options that it was made from. The browser tests make real ones.
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { File, Paths } from './expo-file-system';
import { phone } from './phone';

export async function printToFileAsync({ html, width = 612, height = 792, margins }) {
  if (/<img[^>]+src="(?!data:)/.test(html)) throw new Error('Only base64 images are printed.');
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.write(JSON.stringify({ html, width, height, margins }));
  return { uri: file.uri, numberOfPages: 1 };
}

export async function printAsync({ uri, html }) {
  if (Boolean(uri) === Boolean(html))
    throw new Error('Must provide exactly one of `html` and `uri`');
  if (phone.cancelPrint)
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  phone.printed.push({ path: fileURLToPath(uri) });
}
