import { expect } from '@playwright/test';
import { aBackup, aCare, aDog, aPhoto, contentsOf } from '../support/records';
import { seededJournal, SIZES } from '../support/seededJournal';
import { showcase } from '../support/showcase';
import { openPreview, test, TODAY } from './preview';

test('a downloaded backup moves the journal to a fresh profile', async ({
  app,
  browser,
  problems,
}) => {
  const journal = showcase(TODAY, 'לולה "</script>" 🐶');
  await app.start(journal);
  const { name, path } = await app.backUp();
  expect(name).toBe('dog-journal-backup-2027-01-05.json');

  const profile = await browser.newContext();
  const other = await openPreview(await profile.newPage(), problems);
  await other.press('I have a backup');
  await other.giveFile('Restore', path);
  await other.press('Replace');
  await expect(other.text(journal.dogs[0].name)).toBeVisible();
  await other.page.reload();
  expect(contentsOf((await other.backUp()).contents)).toEqual(contentsOf(journal));
  await profile.close();
});

test('a second tab is told why it cannot open the journal, and can once the first is closed', async ({
  app,
  page,
  context,
}) => {
  await app.start(showcase(TODAY));
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/only one browser tab/)).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Retry' }).click();
  await expect(second.getByRole('radio', { name: 'Biscuit' })).toBeVisible();
});

async function offer(app, backup) {
  await app.tab('Settings');
  await app.offerBackup(backup);
}

async function replaceWith(app, name) {
  await offer(app, aBackup({ dogs: [aDog({ name })] }));
  await app.press('Replace');
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

const expectDog = async (app, name) =>
  expect((await app.backUp()).contents.dogs.map((dog) => dog.name)).toEqual([name]);

test('one restore after another doesn’t use up the browser’s six files', async ({ app, page }) => {
  await app.start(showcase(TODAY));
  for (let count = 1; count <= 7; count++) await replaceWith(app, `Dog ${count}`);
  await page.reload();
  await expectDog(app, 'Dog 7');
});

test('a reload while a restore is being built, or at its question, leaves the journal', async ({
  app,
  page,
}) => {
  await app.start(aBackup({ dogs: [aDog({ name: 'Pepper' })] }));
  const large = seededJournal(SIZES.lifetime, TODAY);
  // A locator looks too seldom to catch it.
  const halfway = () =>
    page.waitForFunction(() => document.querySelector('[role=progressbar]')?.ariaValueNow > 40);
  for (const moment of [halfway, () => app.button('Replace').waitFor(), halfway]) {
    await offer(app, large);
    await moment();
    await page.reload();
    await expectDog(app, 'Pepper');
  }
  await replaceWith(app, 'Otis');
  await expectDog(app, 'Otis');
});

test('the journal opens once another page lets go of it, as one does just after a reload', async ({
  app,
  page,
  context,
}) => {
  await app.start(showcase(TODAY));
  const next = await context.newPage();
  const refused = new Promise((resolve) => next.once('worker', () => setTimeout(resolve, 700)));
  await next.goto('/');
  await refused;
  await page.close();
  await expect(next.getByRole('radio', { name: 'Biscuit' })).toBeVisible();
});

/** Closes the app, and deletes all but `count` of the pool's files that hold no database. */
async function shrinkPool(page, count) {
  await page.goto('/metadata.json');
  const shrink = () =>
    page.evaluate(async (kept) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      const unused = [];
      for await (const file of pool.values())
        if ((await file.getFile()).size <= 4096) unused.push(file.name);
      for (const name of unused.slice(kept)) await pool.removeEntry(name);
    }, count);
  await expect(shrink).toPass({ intervals: [200], timeout: 15_000 });
  await page.goto('/');
}

for (const count of [1, 2, 5])
  test(`case 98: a first launch that left ${count} of the pool’s six files recovers`, async ({
    page,
    problems,
  }) => {
    await page.goto('/metadata.json');
    await page.evaluate(async (length) => {
      const root = await navigator.storage.getDirectory();
      const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
      for (let at = 0; at < length; at++) await pool.getFileHandle(`left${at}`, { create: true });
    }, count);
    const app = await openPreview(page, problems);
    await expect(app.button('Continue')).toBeVisible();
    await app.start(aBackup({ dogs: [aDog({ name: 'Pepper' })] }));
    await expectDog(app, 'Pepper');
  });

test('a short pool that holds a journal is filled, and the journal stays', async ({
  app,
  page,
}) => {
  await app.start(aBackup({ dogs: [aDog({ name: 'Pepper' })] }));
  await shrinkPool(page, 0);
  await expectDog(app, 'Pepper');
  await replaceWith(app, 'Otis');
  await expectDog(app, 'Otis');
});

test('a restore that runs out of room says so, and leaves the journal', async ({
  app,
  page,
  context,
  problems,
}) => {
  await app.start(aBackup({ dogs: [aDog({ name: 'Pepper' })] }));
  const devTools = await context.newCDPSession(page);
  const { origin } = new URL(page.url());
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 5_000_000 });
  await offer(app, seededJournal(SIZES.lifetime, TODAY));
  await expect(page.getByText(/out of space/)).toBeVisible({ timeout: 60_000 });
  await app.press('OK');
  await expectDog(app, 'Pepper');
  // The library reports the failed write to the console too.
  problems.splice(0, Infinity, ...problems.filter((text) => !/quota|space/i.test(text)));
});

const storedBytes = (page) => page.evaluate(async () => (await navigator.storage.estimate()).usage);

test('a deleted dog’s space is back after the next launch', async ({ app, page }) => {
  const dog = aDog();
  const careRecords = Array.from({ length: 8 }, () => aCare(dog, 'checkup', '2026-01-01'));
  const photos = careRecords.map((record) => aPhoto(dog, `/9j/${'A'.repeat(1e6)}`, record));
  await app.start(aBackup({ dogs: [dog, aDog({ name: 'Otis' })], careRecords, photos }));
  await app.openDog(dog.name);
  for (const name of ['Edit', 'Delete dog', 'Delete']) await app.press(name);
  await expect(app.text('Deleted')).toBeVisible({ timeout: 60_000 });
  await page.reload();
  await expect(app.button('Add care')).toBeVisible();
  await expectDog(app, 'Otis');
  await page.goto('/metadata.json');
  await expect.poll(() => storedBytes(page)).toBeLessThan(5e6);
});
