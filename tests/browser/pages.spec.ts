// What a vet finds on which page of the real PDFs.
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { dailyMedication, daysFrom, puppy, rescue, senior } from '../support/patients';
import { aBackup, aCare, aDog, aWalk, aWeight } from '../support/records';
import { test } from './preview';

const FORMATS = ['A4', 'Letter'];

async function openExport(app, backup) {
  await app.start(backup);
  await app.openDog(backup.dogs[0].name);
  await app.press('Export');
}

async function summaryOf(app, backup) {
  await openExport(app, backup);
  return app.print('Print Visit summary');
}

test('page one holds all that an emergency needs of a senior', async ({ app }) => {
  await openExport(app, aBackup(senior()));
  for (const format of FORMATS) {
    const { pages } = await app.print('Print Visit summary', format);
    expect(pages[0]).toMatch(
      new RegExp(
        [
          'Otis',
          '985112003456789',
          'Allergic to penicillin',
          'Licence 88213',
          'Levothyroxine 0.7 mg Every day at 08:00 and 20:00 4 Jan 2027 20:00 No end date',
          'Gabapentin',
          'Carprofen 75 mg Every day at 08:00 5 Jan 2027 08:00 12 Jan 2027',
          'Librela',
          'Trazodone 100 mg As needed',
          'Heartgard',
          'NexGard',
          'Drontal',
          'Latest vaccines',
          'Latest weight [\\d.]+ kg on',
          'on an empty stomach',
          'Left half of his dinner',
          'Drinking more than usual',
        ].join('.*'),
      ),
    );
    expect(pages[0].match(/Lot A\d+/g)).toHaveLength(6);
  }
});

test('four years of six vaccines, with allergies and contacts, are a card of one page', async ({
  app,
}) => {
  const { dogs, careRecords } = senior();
  const vaccines = careRecords.filter(
    ({ type, dateGiven }) => type === 'vaccine' && dateGiven > '2023',
  );
  await openExport(app, aBackup({ dogs, careRecords: vaccines }));
  for (const format of FORMATS) {
    const { pages } = await app.print('Print Vaccination card', format);
    expect(pages).toHaveLength(1);
    expect(pages[0]).toMatch(/Allergic to penicillin.*Licence 88213.*Most recent doses/);
    expect(pages[0].match(/Lot A\d+/g)).toHaveLength(vaccines.length);
  }
});

test('a puppy’s note is on page one, with its small weights and its days since birth', async ({
  app,
}) => {
  const { pages, text } = await summaryOf(app, aBackup(puppy()));
  expect(pages[0]).toMatch(/of note .* 5 Jan 2027 Good Good Normal Vomited three times/);
  expect(text).toContain('5 Jan 2027 0.55 kg −0.09 kg Puppy 29 Dec 2026 0.64 kg');
  expect(text).toContain('1 of 71 days since birth');
  expect(text).not.toContain('0 exceptions');
});

test('a rescue’s one page gives the last known weight, and claims nothing of the rest', async ({
  app,
}) => {
  const { pages, text } = await summaryOf(app, aBackup(rescue()));
  expect(pages).toHaveLength(1);
  expect(text).toContain('Latest weight 17.2 kg on 20 Nov 2025');
  expect(text).toContain('Allergies and conditions Not recorded');
  expect(text).not.toMatch(/\bnone\b/i);
});

test('medications and walks that 0.1.0 stored are all on page one, and add up', async ({ app }) => {
  const old = JSON.parse(readFileSync('tests/fixtures/backup-v1.json', 'utf8'));
  const [dog] = old.dogs;
  const care = (id, type, dateGiven, fields) => ({
    id,
    dogId: dog.id,
    type,
    dateGiven,
    nextDueOverridden: false,
    createdAt: `${dateGiven}T09:00:00.000Z`,
    ...fields,
  });
  const { pages, text } = await summaryOf(app, {
    ...old,
    dogs: [dog],
    careRecords: [
      care('a', 'medication', '2027-01-05', { product: 'Apoquel', dose: '16 mg' }),
      care('b', 'medication', '2025-11-05', {
        product: 'Levothyroxine',
        notes: 'Twice a day for life',
      }),
      care('c', 'heartworm_dose', '2026-12-20', {
        repeat: { every: 1, unit: 'months' },
        nextDue: '2027-01-20',
      }),
    ],
    weights: [],
    checkIns: [],
    walks: daysFrom('2026-12-07').map((day) =>
      aWalk(dog, `${day}T07:00:00-08:00`, { distanceKm: 1.609 }),
    ),
    settings: { ...old.settings, distanceUnit: 'mi' },
  });
  const [present] = pages[0].split('History, ');
  expect(present).toContain('Heartworm dose Every month 20 Dec 2026 20 Jan 2027');
  expect(present).toMatch(/unknown state .* Apoquel 16 mg 5 Jan 2027/);
  expect(present).toMatch(/unknown state .* Levothyroxine 5 Nov 2025 Twice a day for life/);
  expect(text).toContain('Walks 30 Total time 15 h Total distance 30.0 mi');
});

test('a year of three twice-daily drugs, weekly weights and two check-ups is at most 4 pages', async ({
  app,
}) => {
  const dog = aDog();
  const drugs = ['Apoquel', 'Gabapentin', 'Levothyroxine'].map((name) =>
    dailyMedication(
      dog,
      name,
      () => '16 mg',
      ['08:00', '20:00'],
      daysFrom('2026-01-05', 1, '2027-01-04'),
    ),
  );
  await openExport(
    app,
    aBackup({
      dogs: [dog],
      careRecords: [
        ...drugs.flatMap(({ doses }) => doses),
        ...['2026-03-01', '2026-09-01'].map((day) => aCare(dog, 'checkup', day)),
      ],
      plans: drugs.map(({ plan }) => plan),
      weights: daysFrom('2026-01-05', 7).map((day) => aWeight(dog, day, 11.4)),
    }),
  );
  for (const format of FORMATS) {
    const { pages, text } = await app.print('Print Visit summary', format);
    expect(pages.length).toBeLessThanOrEqual(4);
    expect(text.match(/5 Jan 2026 to 4 Jan 2027 \w+ Medication 730 16 mg/g)).toHaveLength(3);
    expect(text.match(/11\.4 kg (no change )?In range/g)).toHaveLength(53);
  }
});

test('Export left open over midnight ends today', async ({ app, page }) => {
  await openExport(app, aBackup(rescue()));
  await page.clock.fastForward('14:00:00');
  await expect(app.field('To')).toHaveValue('2027-01-06');
  expect((await app.print('Print Visit summary')).text).toContain('6 Jan 2026 to 6 Jan 2027');
});
