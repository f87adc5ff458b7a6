import { expect } from '@playwright/test';
import { contentsOf } from '../support/records';
import { openPreview, test } from './preview';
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
