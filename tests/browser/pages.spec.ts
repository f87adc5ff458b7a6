// What a vet finds on which page of the real PDFs.
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import {
  dailyMedication,
  daysFrom,
  diabeticInVersion2,
  puppy,
  rescue,
  senior,
  seniorOnTenMedicines,
} from '../support/patients';
import { aBackup, aCare, aCheckIn, aDog, aWalk, aWeight, stoppedAt } from '../support/records';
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
          'Latest weight [\\d.]+ kg on',
          'on an empty stomach',
          'Left half of his dinner',
          'Drinking more than usual',
          'Levothyroxine 0.7 mg · every day · 08:00, 20:00 4 Jan 2027, 20:00',
          'Gabapentin',
          'Carprofen 75 mg · every day · 08:00 · to 12 Jan 2027 5 Jan 2027, 08:00',
          'Librela',
          'Trazodone 100 mg · as needed Doses given.* An hour before fireworks',
          'Drontal',
          'NexGard',
          'Heartgard',
          'Latest vaccines',
        ].join('.*'),
      ),
    );
    expect(pages[0].match(/Lot A\d+/g)).toHaveLength(6);
  }
});

test('ten medicines push neither yesterday’s note nor any of themselves off page one', async ({
  app,
}) => {
  const journal = seniorOnTenMedicines();
  await openExport(app, aBackup(journal));
  for (const format of FORMATS) {
    const { pages } = await app.print('Print Visit summary', format);
    expect(pages[0]).toMatch(/4 Jan 2027 Good Good Normal Vomited blood Current prescriptions/);
    for (const { name } of journal.prescriptions) expect(pages[0]).toContain(name);
    expect(pages[0]).toMatch(/Then 20 mg · every day.*Then 10 mg · every 2 days.*With food/);
    expect(pages[0]).toContain('Furosemide Paused until 12 Jan 2027');
    expect(pages[0]).toContain('Latest weight');
  }
});

function diabetic() {
  const dog = aDog();
  const { doses, prescription } = dailyMedication(
    dog,
    'Insulin',
    (_, time) => (time === '08:00' ? '8 units' : '6 units'),
    ['08:00', '20:00'],
    daysFrom('2026-01-05', 1, '2027-01-04'),
  );
  return aBackup({ dogs: [dog], prescriptions: [prescription], careRecords: doses });
}

for (const [source, backup] of Object.entries({
  'this release': diabetic,
  '0.2.0': diabeticInVersion2,
})) {
  test(`a year of insulin from ${source} keeps its morning and evening amounts, in one row`, async ({
    app,
  }) => {
    await openExport(app, backup());
    for (const format of FORMATS) {
      const { pages, text } = await app.print('Print Visit summary', format);
      expect(pages).toHaveLength(1);
      expect(text).toContain('Insulin 8 units at 08:00 · 6 units at 20:00 · every day 4 Jan 2027');
      expect(text).toContain(
        '5 Jan 2026 to 5 Jan 2027 Insulin Prescription 730 8 units at 08:00 · 6 units at 20:00',
      );
    }
  });
}

test('page one calls a stopped preventive stopped, and passes over what a wrong clock dated', async ({
  app,
}) => {
  const dog = aDog();
  const fleas = aCare(dog, 'flea_tick', '2022-06-01');
  await openExport(
    app,
    aBackup({
      dogs: [dog],
      careRecords: [fleas],
      marks: [stoppedAt(fleas)],
      weights: [aWeight(dog, '2026-12-01', 11.4), aWeight(dog, '2031-01-01', 20)],
      checkIns: ['2027-01-04', ...daysFrom('2031-01-01', 1, '2031-01-03')].map((day) =>
        aCheckIn(dog, day, { note: `Off colour on ${day}` }),
      ),
    }),
  );
  for (const format of FORMATS) {
    const { pages, text } = await app.print('Print Visit summary', format);
    expect(pages[0]).toMatch(/11.4 kg on 1 Dec 2026.*colour on 2027-01-04.*1 Jun 2022 Stopped/);
    expect(text).not.toMatch(/2031|Overdue|Every month/);
  }
});

test('an archived dog’s summary starts from its last year, not from this one', async ({ app }) => {
  const dog = aDog({ archivedOn: '2024-03-10' });
  const backup = aBackup({ dogs: [dog], weights: [aWeight(dog, '2024-03-01', 9)] });
  const { text } = await summaryOf(app, backup);
  expect(text).toMatch(/History, 10 Mar 2023 to 10 Mar 2024 Weight trend .* 1 Mar 2024 9.0 kg/);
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
  expect(pages[0]).toMatch(/of note.* 5 Jan 2027 Good Good Normal Vomited three times/);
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
  expect(present).toMatch(/unknown state .* Apoquel 5 Jan 2027 · 16 mg/);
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
      prescriptions: drugs.map(({ prescription }) => prescription),
      weights: daysFrom('2026-01-05', 7).map((day) => aWeight(dog, day, 11.4)),
    }),
  );
  for (const format of FORMATS) {
    const { pages, text } = await app.print('Print Visit summary', format);
    expect(pages.length).toBeLessThanOrEqual(4);
    expect(text.match(/5 Jan 2026 to 5 Jan 2027 \w+ Prescription 730 16 mg/g)).toHaveLength(3);
    expect(text.match(/11\.4 kg (no change )?In range/g)).toHaveLength(53);
  }
});

test('Export left open over midnight ends today', async ({ app, page }) => {
  await openExport(app, aBackup(rescue()));
  await page.clock.fastForward('14:00:00');
  await expect(app.field('To')).toHaveValue('2027-01-06');
  expect((await app.print('Print Visit summary')).text).toContain('6 Jan 2026 to 6 Jan 2027');
});
