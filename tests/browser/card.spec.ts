import { expect } from '@playwright/test';
import { daysLater } from '../support/arbitraries';
import { aBackup, aCare, aDog } from '../support/records';
import { test } from './preview';

test('from first launch to the vaccination card, through a reload', async ({ app, page }) => {
  await app.press('Continue');
  await app.fill({
    Name: 'Biscuit',
    'Birth date': '2021-05-14',
    'Microchip number': '000 123 456 789 012',
  });
  await app.pick('Breed', 'Beagle');
  await app.choose('Female');
  await app.giveFile('Add photo', 'tests/fixtures/dog.jpg');
  await expect(app.button('Change photo')).toBeVisible();
  await app.save();
  await expect(app.text('Reminders off')).toBeVisible();

  await app.press('Add care');
  await app.pick('Which vaccine', 'Rabies');
  await app.press(/^More/);
  await app.fill({
    'Date given': '2026-01-02',
    Product: 'Imrab 1',
    'Lot number': 'A100',
    Clinic: 'Town Vets',
  });
  await app.save();
  await page.reload();
  await app.press(/^Rabies \(1-year\), Imrab 1, 3 days overdue/);
  await app.button('Save').dblclick();
  await expect(app.text('All caught up.')).toBeVisible();

  await app.openDog('Biscuit');
  await app.press('Export');
  const { title, pages } = await app.print('Share Vaccination card');
  expect(title).toBe('Biscuit - Vaccination card - 5 Jan 2027');
  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('Born 14 May 2021 (5 years) Microchip 000123456789012');
  expect(pages[0]).toMatch(
    /Rabies \(1-year\) 5 Jan 2027 Imrab 1 5 Jan 2028 Town Vets Earlier doses .* 2 Jan 2026 Imrab 1 Lot A100 Town Vets/,
  );
  expect(pages[0].match(/Rabies/g)).toHaveLength(2);
  expect(pages[0]).toContain('Owner-kept record, not a veterinary certificate');
});

test('a second card is only the second dog’s, in whole rows with no blank page', async ({
  app,
  page,
}) => {
  const [first, second] = [aDog({ name: 'Archie' }), aDog({ name: 'Zoë <b>& 小白' })];
  const doses = Array.from({ length: 60 }, (_, index) =>
    aCare(second, 'bordetella', daysLater('2015-01-01', index * 70), {
      product: `Start${index}.`,
      lot: '7',
      clinic: `A clinic whose name takes three lines End${index}.`,
    }),
  );
  await app.start(
    aBackup({ dogs: [first, second], careRecords: [aCare(first, 'lyme', '2026-06-01'), ...doses] }),
  );
  await app.openDog('Archie');
  await app.press('Export');
  expect((await app.print('Print Vaccination card')).text).toContain('Lyme');
  await app.press('Back');
  await app.press('Back');
  await app.press(/^Zoë/);
  await app.press('Export');

  for (const format of ['A4', 'Letter']) {
    const { pages, text } = await app.print('Print Vaccination card', format);
    // Chinese reaches a PDF's text only where a font for it is installed, so it is read from the document.
    await expect(page.frameLocator('iframe').locator('h1')).toHaveText(second.name);
    expect(text).toContain('Zoë <b>&');
    expect(text).not.toMatch(/Archie|Lyme/);
    expect(text.match(/Start\d+/g)).toHaveLength(60);
    for (const sheet of pages) {
      const numbers = (word) =>
        [...sheet.matchAll(new RegExp(`${word}(\\d+)`, 'g'))].map((match) => match[1]);
      expect(numbers('Start')).not.toEqual([]);
      expect(numbers('Start')).toEqual(numbers('End'));
    }
  }
});
