import { expect } from '@playwright/test';
import { aBackup, aDog, contentsOf } from '../support/records';
import { seededJournal, SIZES } from '../support/seededJournal';
import { openPreview, test, TODAY } from './preview';
import { showcase } from './tour';

test('a downloaded backup moves the journal to a fresh profile', async ({
  app,
  browser,
  problems,
}) => {
  const journal = showcase('לולה "</script>" 🐶');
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
  await app.start(showcase());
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
  await app.start(showcase());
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
  await app.start(showcase());
  const next = await context.newPage();
  const refused = new Promise((resolve) => next.once('worker', () => setTimeout(resolve, 700)));
  await next.goto('/');
  await refused;
  await page.close();
  await expect(next.getByRole('radio', { name: 'Biscuit' })).toBeVisible();
});
