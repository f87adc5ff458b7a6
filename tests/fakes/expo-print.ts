// The "PDF" holds the options that it was made from. The browser tests make real ones.
import { writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type * as Real from 'expo-print';
import { libraryFile, phone } from './phone';

export const printToFileAsync: typeof Real.printToFileAsync = async (options = {}) => {
  const { html = '', width = 612, height = 792, margins, base64 } = options;
  if (/<img[^>]+src="(?!data:)/.test(html)) throw new Error('Only base64 images are printed.');
  if (phone.printerHangs) await new Promise(() => {});
  // Android loads it as a data URL in base64. Chromium drops one over 20 MiB, and the PDF is blank.
  if ((Buffer.byteLength(html) * 4) / 3 > 20 * 2 ** 20) throw new Error('Android would drop it.');
  const file = libraryFile('Print', 'pdf');
  const pdf = Buffer.from(JSON.stringify({ html, width, height, margins }));
  writeFileSync(file, pdf);
  return {
    uri: pathToFileURL(file).href,
    numberOfPages: 1,
    base64: base64 ? pdf.toString('base64') : undefined,
  };
};

export const printAsync: typeof Real.printAsync = async ({ uri, html }) => {
  if (Boolean(uri) === Boolean(html))
    throw new Error('Must provide exactly one of `html` and `uri`');
  if (phone.cancelPrint)
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  phone.printed.push({ path: fileURLToPath(String(uri)) });
};
