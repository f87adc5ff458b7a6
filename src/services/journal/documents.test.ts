import { seed, textOf } from '../../../tests/support/journal';
import {
  aCare,
  aCheckIn,
  aDog,
  aWalk,
  aWeight,
  every,
  SETTINGS,
} from '../../../tests/support/records';
import { setClock } from '../../../tests/support/time';
import { makeVaccinationCard, makeVisitSummary } from './documents';

const dog = aDog({ microchip: '000123' });
const range = { from: '2026-03-01', to: '2026-03-31' };
const summary = async (settings = SETTINGS) =>
  textOf((await makeVisitSummary(dog, range, settings)).html);

beforeEach(() => setClock('2027-01-05T10:00'));

test('the card gives each vaccine’s latest dose, then earlier ones with no due date', async () => {
  await seed({
    dogs: [dog],
    careRecords: [
      aCare(dog, 'rabies_3yr', '2025-03-01'),
      aCare(dog, 'rabies_1yr', '2024-03-10'),
      aCare(dog, 'lyme', '2025-02-01'),
      aCare(dog, 'other', '2025-01-01', { product: 'Influenza' }),
      aCare(dog, 'dental', '2025-01-01'),
    ],
  });
  const text = textOf((await makeVaccinationCard(dog)).html);
  expect(text).toContain(
    'Made 5 Jan 2027 Owner-kept record, not a veterinary certificate Biscuit Breed Beagle Sex Female Microchip 000123',
  );
  expect(text).toContain(
    'Rabies (3-year) 1 Mar 2025 1 Mar 2028 Lyme 1 Feb 2025 1 Feb 2026 Overdue Influenza 1 Jan 2025 No due date recorded Earlier doses',
  );
  expect(text).toMatch(/Rabies \(1-year\) 10 Mar 2024 $/);
});

test('the summary takes in both ends of its range, and nothing beyond', async () => {
  const days = ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01'];
  await seed({
    dogs: [dog],
    careRecords: days.map((day) => aCare(dog, 'grooming', day)),
    weights: days.map((day, index) => aWeight(dog, day, 10 + index)),
    checkIns: days.map((day) => aCheckIn(dog, day, { stool: 'diarrhea' })),
    walks: days.map((day) =>
      aWalk(dog, `${day}T23:30:00-08:00`, { durationMin: 40, distanceKm: 1.609 }),
    ),
  });
  const text = await summary({ ...SETTINGS, weightUnit: 'lb', distanceUnit: 'mi' });
  expect(text).not.toMatch(/Feb|Apr/);
  expect(text).toContain('31 Mar 2026 Grooming 1 Mar 2026 Grooming');
  expect(text).toContain('31 Mar 2026 26.5 lb +2.2 lb In range 1 Mar 2026 24.3 lb In range');
  expect(text).toContain('A check-in was made on 2 of 31 days.');
  expect(text).toContain('Walks 2 Total time 1 h 20 min Total distance 2.0 mi');
});

test('the summary has the latest vaccines and current medications from before its range', async () => {
  const medication = (product, fields) =>
    aCare(dog, 'medication', '2025-12-01', { product, repeat: every(2, 'years'), ...fields });
  await seed({
    dogs: [dog],
    careRecords: [
      aCare(dog, 'rabies_3yr', '2024-06-01'),
      medication('Apoquel'),
      medication('Carprofen', { nextDue: null }),
    ],
  });
  const text = await summary();
  expect(text).toContain('Rabies (3-year) 1 Jun 2024 1 Jun 2027');
  expect(text).toContain('Apoquel 1 Dec 2025 1 Dec 2027 Every 2 years');
  expect(text).not.toContain('Carprofen');
  expect(text).toContain('A check-in was made on 0 of 31 days.');
});

test('the owner’s text stays text in both documents and their names', async () => {
  const evil = '</style><script>"\'../x';
  const named = { ...dog, name: evil };
  await seed({
    dogs: [named],
    careRecords: ['other', 'medication'].map((what) =>
      aCare(dog, what, '2026-03-02', {
        product: evil,
        dose: evil,
        lot: evil,
        clinic: evil,
        notes: evil,
        repeat: every(1, 'days'),
      }),
    ),
    checkIns: [aCheckIn(dog, '2026-03-02', { energy: 1, note: evil })],
  });
  for (const { name, html } of [
    await makeVaccinationCard(named),
    await makeVisitSummary(named, range, SETTINGS),
  ]) {
    expect(html).not.toContain('<script>');
    expect(textOf(html)).toContain(evil);
    expect(name).toMatch(/^style script ' x - V/);
  }
});
