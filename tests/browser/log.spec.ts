import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { addDays } from '@/utils/basics/dates';
import { aBackup, aCare, aCheckIn, aDog } from '../support/records';
import { test, TODAY } from './preview';

const pack = (count) =>
  Array.from({ length: count }, (_, index) => aDog({ name: `Dog ${index + 1}` }));

test('search finds an entry however it is typed, and scrolls to the first of them', async ({
  app,
  page,
}) => {
  const [dog] = pack(1);
  const checkIns = Array.from({ length: 200 }, (_, days) =>
    aCheckIn(dog, addDays(TODAY, -days), { note: days % 5 ? null : 'Σπασμός, 100%' }),
  );
  await app.start(aBackup({ dogs: [dog], checkIns }));
  await app.tab('Log');
  await app.field('Search').pressSequentially('ΣΠΑΣΜΟΣ, 100%');
  await expect(page.getByRole('status')).toHaveText(/^40 entries.*24 Jun 2026.*5 Jan 2027$/);
  await expect(app.field('Search')).toBeFocused();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => /serious|critical/.test(impact))).toEqual([]);
  }

  await page.getByRole('status').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.button(/^Check-in,.* 24 Jun 2026/)).toBeInViewport({ timeout: 300 });
  }).toPass();
  await app.press('Clear search');
  await expect(app.button(/^Check-in,.* 5 Jan 2027/)).toBeInViewport();
});

test('the dog that is chosen on one tab is in view on the other', async ({ app, page }) => {
  await app.start(aBackup({ dogs: pack(20) }));
  const expectInView = (name) =>
    expect(page.getByRole('radio', { name, exact: true, checked: true })).toBeInViewport({
      ratio: 0.99,
    });
  for (const name of ['Dog 4', 'Dog 6', 'Dog 11']) await app.choose(name);
  await app.tab('Log');
  await expectInView('Dog 11');
  await app.choose('Dog 4');
  await app.tab('Home');
  await expectInView('Dog 4');
  await app.choose('All');
  await app.tab('Log');
  await expectInView('All');
});

/** Runs in the page: the controls of which the toast hides a part that would otherwise show. */
function coveredBy(toast) {
  const frame = toast.getBoundingClientRect();
  const covered = new Set();
  for (let y = frame.top + 1; y < frame.bottom; y += 4)
    for (let x = frame.left + 1; x < frame.right; x += 20)
      for (const element of document.elementsFromPoint(x, y))
        if (element.matches('button, input, [role=tab], [role=radio]') && !toast.contains(element))
          covered.add(element.ariaLabel);
  return [...covered];
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`at ${viewport.width} pt, Undo covers no action and pushes nothing down`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    const dogs = pack(8);
    await app.start(
      aBackup({ dogs, careRecords: dogs.map((dog) => aCare(dog, 'heartworm_dose', '2026-12-01')) }),
    );
    const toast = page.getByRole('alert').filter({ has: app.button('Undo') });
    const switcher = page.getByRole('radiogroup', { name: 'Dog' });
    const place = await switcher.boundingBox();
    await app.button(/^Done/).first().click();
    expect(await toast.evaluate(coveredBy)).toEqual([]);
    expect(await switcher.boundingBox()).toEqual(place);

    for (const name of ['Log', 'Dogs', 'Settings']) {
      await app.tab(name);
      expect(await toast.evaluate(coveredBy), name).toEqual([]);
    }
    await app.openDog('Dog 1');
    await app.tab('Walks');
    await app.press('Add walk');
    await page.getByRole('checkbox', { name: 'All dogs' }).click();
    await app.choose('30 min');
    await app.save();
    expect(await toast.evaluate(coveredBy)).toEqual([]);
    await app.press('Undo');
    await expect(app.text('No walks yet')).toBeAttached();
  });
}

test('a dog’s sections fit one row at 320 pt', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start(aBackup({ dogs: pack(1) }));
  await app.openDog('Dog 1');
  const place = (name) => page.getByRole('tab', { name }).boundingBox();
  expect((await place('Walks')).y).toBe((await place('Care history')).y);
});
