import { expect } from '@playwright/test';
import { aBackup, aCheckIn, aDog, aWalk, aWeight } from '../support/records';
import { test } from './preview';

test('each kind of entry is logged with the network off, and the summary adds them up', async ({
  app,
  context,
}) => {
  const dog = aDog();
  await app.start(
    aBackup({
      dogs: [dog],
      settings: { weightUnit: 'lb', distanceUnit: 'mi' },
      // The range starts on 5 Jan 2026, so the first of each pair is outside it.
      weights: [aWeight(dog, '2026-01-04', 50), aWeight(dog, '2026-01-05', 10)],
      checkIns: [aCheckIn(dog, '2026-01-04', { energy: 1 }), aCheckIn(dog, '2026-01-05')],
      walks: [
        aWalk(dog, '2026-01-04T23:59:00-08:00', { durationMin: 600, distanceKm: 50 }),
        aWalk(dog, '2026-01-05T00:00:00+13:00', { durationMin: 50, distanceKm: 8.047 }),
      ],
    }),
  );
  await context.setOffline(true);
  await app.tab('Log');
  const add = async (kind, values, choose = async () => {}) => {
    await app.press('Add entry');
    await app.press(kind);
    await choose();
    await app.fill(values);
    await app.save();
  };
  await add('Care', { Notes: 'Tartar on molars' }, () => app.pick('Type', 'Dental'));
  await add('Weight', { 'Weight (lb)': '30,1' });
  await add('Check-in', { Note: 'Ate grass' }, () => app.choose('Diarrhea'));
  await add('Walk', { 'Duration (minutes)': '45', 'Distance (mi)': '1.5' });
  await add('Walk', { 'Duration (minutes)': '30', Date: '2026-07-01', Time: '20:25' });
  await expect(app.button('Walk, 20:25 · 30 min, 1 Jul 2026')).toBeVisible();

  await app.openDog('Biscuit');
  await app.press('Export');
  const { text } = await app.print('Print Visit summary');
  expect(text).toContain('5 Jan 2026 to 5 Jan 2027');
  expect(text).toContain('5 Jan 2027 Dental 1 Tartar on molars');
  // 10 kg is 22.046 lb, and 30.1 − 22.0 = 8.1.
  expect(text).toContain('5 Jan 2027 30.1 lb +8.1 lb Above range 5 Jan 2026 22.0 lb In range');
  expect(text).toContain('A check-in was made on 2 of 366 days.');
  expect(text).toContain('5 Jan 2027 Good Good Diarrhea Ate grass');
  // 50 + 45 + 30 minutes, and 8.047 km = 5 mi, plus 1.5.
  expect(text).toContain(
    'Walks 3 Total time 2 h 5 min Total distance 6.5 mi (recorded on 2 walks)',
  );
  expect(text.split('History, ')[1]).not.toContain('4 Jan 2026');

  await app.fill({ From: '2026-08-01', To: '2026-07-01' });
  await app.press('Print Visit summary');
  await expect(app.text('Can’t be after the end of the range.')).toBeVisible();
});
