// Faults that a test brings about from outside the app, which has no hook for them.
import { expect } from '@playwright/test';
import { PLANTED } from './preview';

/** The preview has no notifications. This reloads it with a stand-in that allows them, and sets none. */
export async function failReminders(page) {
  const standIn = `{
    showWhileOpen: () => {},
    readPermission: async () => 'granted',
    dismissAnswered: async () => {},
    replacePending: async () => { throw new Error('${PLANTED}'); },
    systemSleeps: () => false,
    onNotificationTap: () => () => {},
  }`;
  // Metro ends each module with its id and its imports.
  const webModule = /^__d\(.*=>.unavailable..*\}(,\d+,\[\]\);)$/m;
  await page.route('**/index-*.js', async (route) => {
    const bundle = await (await route.fetch()).text();
    expect(webModule.test(bundle)).toBe(true);
    const body = bundle.replace(webModule, `__d((g, r, i, a, m) => { m.exports = ${standIn} }$1`);
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
  await page.reload();
}

/** Settings pads its hours as it is drawn. From the next launch that throws, until it is mended. */
export async function breakSettings(page) {
  await page.addInitScript((message) => {
    const { padStart } = String.prototype;
    Object.assign(String.prototype, {
      padStart(...how) {
        if (String(this) === '23' && !sessionStorage.isMended) throw new Error(message);
        return padStart.apply(this, how);
      },
    });
  }, PLANTED);
  return () => page.evaluate(() => sessionStorage.setItem('isMended', 'yes'));
}

/** Closes the app, zeroes each page of its databases that holds `text`, and opens it again. */
export async function zeroPages(page, text) {
  await page.goto('/metadata.json');
  const zero = () =>
    page.evaluate(async (wanted) => {
      // The browser's pool puts a header of its own before each database.
      const HEADER = 4096;
      const root = await navigator.storage.getDirectory();
      for await (const file of (await root.getDirectoryHandle('expo-sqlite')).values()) {
        const bytes = new Uint8Array(await (await file.getFile()).arrayBuffer());
        const size = bytes[HEADER + 16] * 256;
        for (let start = HEADER; size && start < bytes.length; start += size) {
          const sheet = bytes.subarray(start, start + size);
          if (new TextDecoder('latin1').decode(sheet).includes(wanted)) sheet.fill(0);
        }
        const writer = await file.createWritable();
        await writer.write(bytes);
        await writer.close();
      }
    }, text);
  // The app's worker holds the files for a moment longer.
  await expect(zero).toPass({ intervals: [200], timeout: 15_000 });
  await page.goto('/');
}
