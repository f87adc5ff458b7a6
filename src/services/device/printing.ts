import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PRINTING } from '@/config/limits';
import { LETTER_REGIONS, PAPER } from '@/config/units';
import { Refusal } from '@/utils/basics/refusal';
import type { Paper } from '@/utils/documents/page';
import { phoneRegion } from './region';

/** On Android, a request for a PDF may never be answered. */
function inTime<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Refusal('The phone didn’t finish it. Try again.'));
    const timer = setTimeout(giveUp, PRINTING.patienceMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function makePdf({ name, html }: Paper): Promise<string> {
  if (new TextEncoder().encode(html).length > PRINTING.bytes)
    throw new Refusal('It is too long to print. Choose fewer dates, or leave the photos out.');
  const { margin } = PAPER;
  const printing = printToFileAsync({
    html,
    // In Expo Go on Android, the library's own file is in a folder that the app may not touch.
    base64: true,
    ...(LETTER_REGIONS.includes(phoneRegion()) ? PAPER.letter : PAPER.a4),
    // For iOS. Android takes its margins from the document's @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise print at the phone's own text size.
    textZoom: 100,
  });
  const { base64 } = await inTime(printing);
  if (!base64) throw new Error('The PDF is empty.');
  const file = new File(Paths.cache, `${name}.pdf`);
  await file.write(base64, { encoding: 'base64' });
  return file.uri;
}

export async function sharePaper(paper: Paper): Promise<void> {
  const options = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: paper.name };
  await shareAsync(await makePdf(paper), options);
}

export async function printPaper(paper: Paper): Promise<void> {
  try {
    await printAsync({ uri: await makePdf(paper) });
  } catch (error) {
    // iOS rejects when the owner closes the print sheet.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
