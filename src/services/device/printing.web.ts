import type { Paper } from '@/utils/documents/page';

let frame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, which can also save a PDF. It names the file after the title. */
export async function printPaper({ name, html }: Paper): Promise<void> {
  frame?.remove();
  const sheet = (frame = document.createElement('iframe'));
  sheet.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  sheet.title = name;
  sheet.srcdoc = html;
  await new Promise((loaded) => {
    sheet.onload = loaded;
    document.body.append(sheet);
  });
  const { title } = document;
  document.title = name;
  sheet.contentWindow?.print();
  document.title = title;
}

export const sharePaper = printPaper;
