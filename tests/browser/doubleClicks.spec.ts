import { expect } from '@playwright/test';
import { aBackup, aDog } from '../support/records';
import { test } from './preview';

const journal = aBackup({ dogs: [aDog(), aDog({ name: 'Otis' })] });

/** Clicks twice on one spot, as far apart as a thumb's two taps, whatever lies there by then. */
async function doubleClick(page, control) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  // The clock moves by hand, so that a busy machine can't stretch the gap.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  const spot = [x + width * 0.6, y + height / 2];
  await page.mouse.click(...spot);
  await expect(control).toBeHidden();
  await page.clock.runFor(200);
  await page.mouse.click(...spot, { clickCount: 2 });
  await page.clock.resume();
}

test.beforeEach(async ({ app }) => {
  await app.start(journal);
  await app.tab('Log');
  await app.press('Add entry');
});

test('a double click on Walk doesn’t pick a dog', async ({ app, page }) => {
  await doubleClick(page, app.button('Walk'));
  await app.press('Biscuit');
  await expect(app.text('Add walk')).toBeVisible();
});

test('a double click on Keep editing doesn’t save, and one on Save doesn’t pick a tab', async ({
  app,
  page,
}) => {
  await app.press('Weight');
  await app.press('Otis');
  await app.fill({ 'Weight (kg)': '9' });
  await app.press('Cancel');
  await doubleClick(page, app.button('Keep editing'));
  await app.fill({ 'Weight (kg)': '12' });
  await doubleClick(page, app.button('Save'));
  await app.press(/^12\.0 kg · Otis/);
  await expect(app.text('Edit weight')).toBeVisible();
});
