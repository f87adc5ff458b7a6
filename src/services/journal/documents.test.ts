import * as fc from 'fast-check';
import { phone } from '../../../tests/fakes/phone';
import { daysLater } from '../../../tests/support/arbitraries';
import { seed, textOf } from '../../../tests/support/journal';
import { dailyMedication, daysFrom } from '../../../tests/support/patients';
import {
  aCare,
  aCheckIn,
  aDog,
  aPlan,
  aWalk,
  aWeight,
  every,
  SETTINGS,
} from '../../../tests/support/records';
import { setClock } from '../../../tests/support/time';
import { formatDay } from '../../utils/basics/dates';
import { makeVaccinationCard, makeVisitSummary } from './documents';

const dog = aDog({ microchip: '000123' });
const range = { from: '2026-03-01', to: '2026-03-31' };
const YEAR = { from: '2026-01-05', to: '2027-01-05' };
const card = async () => textOf((await makeVaccinationCard(dog)).html);

/** The summary's text: what holds whatever the range, and the history of the range. */
async function summary(days = range, { of = dog, ...settings } = {}) {
  const { html } = await makeVisitSummary(of, days, { ...SETTINGS, ...settings });
  const [present, history] = html
    .replace(/<svg.*<\/svg>/s, '')
    .split('<h2>')
    .map(textOf);
  return { present, history };
}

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
  const text = await card();
  expect(text).toContain(
    'Made 5 Jan 2027 · Owner-kept record, not a veterinary certificate Biscuit Breed Beagle Sex Female Born Not recorded Microchip 000123 Allergies and conditions Not recorded Contacts and ID Not recorded',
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
    careRecords: days.map((day) => aCare(dog, 'dental', day)),
    weights: days.map((day, index) => aWeight(dog, day, 10 + index)),
    checkIns: days.map((day) => aCheckIn(dog, day, { stool: 'diarrhea' })),
    walks: days.map((day) =>
      aWalk(dog, `${day}T23:30:00-08:00`, { durationMin: 40, distanceKm: 1.609 }),
    ),
  });
  const { history: text } = await summary(range, { weightUnit: 'lb', distanceUnit: 'mi' });
  expect(text).not.toMatch(/Feb|Apr/);
  expect(text).toContain('31 Mar 2026 Dental 1 1 Mar 2026 Dental 1');
  expect(text).toContain('31 Mar 2026 26.5 lb +2.2 lb In range 1 Mar 2026 24.3 lb In range');
  expect(text).toContain('A check-in was made on 2 of 31 days');
  expect(text).toContain('Walks 2 Total time 1 h 20 min Total distance 2.0 mi');
});

test('a moved or stopped reminder leaves a lapsed vaccine overdue on the card', async () => {
  const rabies = aCare(dog, 'rabies_1yr', '2026-01-02');
  const bordetella = aCare(dog, 'bordetella', '2026-03-31');
  await seed({
    dogs: [dog],
    careRecords: [rabies, bordetella],
    plans: [
      aPlan(rabies, { movedTo: '2027-01-15', movedOn: '2027-01-05' }),
      aPlan(bordetella, { stopped: true }),
    ],
  });
  expect(await card()).toMatch(
    /Bordetella 31 Mar 2026 30 Sep 2026 Overdue Rabies \(1-year\) 2 Jan 2026 2 Jan 2027 Overdue $/,
  );
});

test('a dose dated well ahead is flagged, and never passes for protection', async () => {
  await seed({
    dogs: [dog],
    careRecords: [
      aCare(dog, 'lyme', '2031-02-01'),
      ...['rabies_1yr', 'heartworm_dose'].flatMap((what) =>
        ['2025-10-01', '2031-01-01'].map((day) => aCare(dog, what, day)),
      ),
    ],
  });
  const text = await card();
  expect(text).toContain(
    'Lyme 1 Feb 2031 Future date Not known Rabies (1-year) 1 Oct 2025 1 Oct 2026 Overdue',
  );
  expect(text).toMatch(/Dates to check .* Rabies \(1-year\) 1 Jan 2031 Future date $/);
  const { present } = await summary();
  expect(present).toContain('1 Oct 2025 Also 1 Jan 2031 Future date 1 Nov 2025 Overdue');
});

test('page one tells how the dog is now, whatever the range', async () => {
  const medication = (product, plan) =>
    dailyMedication(dog, product, () => '16 mg', ['08:00', '20:00'], ['2025-12-01'], plan);
  const medications = [
    medication('Apoquel', { stopped: true, lastDay: '2027-01-05' }),
    medication('Carprofen', { lastDay: '2027-01-04' }),
    medication('Cephalexin', { finished: true }),
  ];
  await seed({
    dogs: [dog],
    careRecords: [
      aCare(dog, 'rabies_3yr', '2024-06-01'),
      ...medications.flatMap(({ doses }) => doses),
    ],
    plans: medications.map(({ plan }) => plan),
    weights: [aWeight(dog, '2025-01-01', 12), aWeight(dog, '2025-06-01', 11.4)],
    checkIns: [aCheckIn(dog, '2026-12-01', { note: 'Limping' }), aCheckIn(dog, '2026-12-02')],
  });
  phone.hour12 = true;
  const { present, history } = await summary();
  expect(present).toContain(
    'Apoquel 16 mg Every day at 8:00 AM and 8:00 PM 1 Dec 2025 8:00 PM 5 Jan 2027',
  );
  expect(present).not.toMatch(/Carprofen|Cephalexin/);
  expect(present).toContain('Rabies (3-year) 1 Jun 2024 1 Jun 2027');
  expect(present).toContain(
    'Latest weight 11.4 kg on 1 Jun 2025 (−0.6 kg since 1 Jan 2025) In range',
  );
  expect(present).toMatch(/Note 1 Dec 2026 Good Good Normal Limping $/);
  expect(history).toContain('A check-in was made on 0 of 31 days');
});

test.each([
  ['low appetite', { appetite: 1 }, 'Low Good Normal'],
  ['low energy', { energy: 1 }, 'Good Low Normal'],
  ['diarrhea', { stool: 'diarrhea' }, 'Good Good Diarrhea'],
])('%s reaches the summary', async (_, ratings, row) => {
  await seed({
    dogs: [dog],
    checkIns: [
      aCheckIn(dog, '2026-03-02', ratings),
      aCheckIn(dog, '2026-03-03', { appetite: 2, energy: 2, stool: 'soft' }),
    ],
  });
  const { present, history } = await summary();
  for (const text of [present, history]) {
    expect(text).toContain(`Note 2 Mar 2026 ${row}`);
    expect(text).not.toContain('3 Mar 2026');
  }
});

test('an archived dog’s age and days stop on the day that the owner gave', async () => {
  const archived = { ...dog, birthDate: '2014-06-01', archivedOn: '2026-03-10' };
  await seed({
    dogs: [archived],
    checkIns: [aCheckIn(dog, '2026-03-02'), aCheckIn(dog, '2026-03-20')],
  });
  const { present, history } = await summary(range, { of: archived });
  expect(present).toContain('Born 1 Jun 2014 (11 years on 10 Mar 2026)');
  expect(history).toContain('1 of 10 days up to 10 Mar 2026');
});

test('a change of dose, a note and a long gap each end a run', async () => {
  const days = [
    ...daysFrom('2026-03-01', 1, '2026-03-10'),
    ...daysFrom('2026-03-25', 2, '2026-03-31'),
  ];
  const { doses, plan } = dailyMedication(
    dog,
    'Prednisone',
    (day) => (day < '2026-03-04' ? '10 mg' : '5 mg'),
    ['08:00'],
    days,
  );
  doses[5].notes = 'Spat out';
  await seed({ dogs: [dog], careRecords: doses, plans: [plan] });
  expect((await summary()).history).toContain(
    [
      '25 Mar 2026 to 31 Mar 2026 Prednisone Medication 4 5 mg',
      '7 Mar 2026 to 10 Mar 2026 Prednisone Medication 4 5 mg',
      '6 Mar 2026 Prednisone Medication 1 5 mg Spat out',
      '4 Mar 2026 to 5 Mar 2026 Prednisone Medication 2 5 mg',
      '1 Mar 2026 to 3 Mar 2026 Prednisone Medication 3 10 mg',
    ].join(' '),
  );
});

test('nothing is lost in the shortening', async () => {
  const seldom = fc.nat(9).map((roll) => roll === 0);
  const dose = fc.record({
    gap: fc.constantFrom(0, 1, 1, 1, 2, 40),
    changes: seldom,
    noted: seldom,
    hasLot: seldom,
  });
  const course = fc.record({
    start: fc.nat(300),
    doses: fc.array(dose, { minLength: 1, maxLength: 25, size: 'max' }),
    finished: fc.constantFrom(true, false, null),
  });
  const checkIns = fc.array(fc.record({ appetite: fc.constantFrom(1, 3), words: fc.nat(40) }));
  await fc.assert(
    fc.asyncProperty(fc.array(course, { maxLength: 4 }), checkIns, async (courses, days) => {
      const series = courses.map(({ start, doses }, drug) => {
        let [day, mg] = [daysLater('2025-11-01', start), 5];
        return doses.map(({ gap, changes, noted, hasLot }, index) => {
          day = daysLater(day, day < '2026-11-01' ? gap : 0);
          if (changes) mg = 15 - mg;
          return aCare(dog, 'medication', day, {
            product: `Drug${drug}`,
            dose: `${mg} mg`,
            notes: noted ? `Note ${drug}.${index}.` : '',
            lot: hasLot ? `L${drug}.${index}.` : null,
            createdAt: new Date(index * 1000).toISOString(),
          });
        });
      });
      const notes = days.map(({ appetite, words }, index) =>
        aCheckIn(dog, daysLater(YEAR.from, index), {
          appetite,
          note: `Day ${index}${' word'.repeat(words)}.`,
        }),
      );
      await seed({
        dogs: [dog],
        careRecords: series.flat(),
        plans: series.map(([first], drug) => aPlan(first, { finished: courses[drug].finished })),
        checkIns: notes,
      });
      const { present, history } = await summary(YEAR);

      for (const { note } of notes) expect(history).toContain(note);
      series.forEach((all, drug) => {
        expect(present.includes(`Drug${drug}`)).toBe(courses[drug].finished !== true);
        const doses = all.filter(({ dateGiven }) => dateGiven >= YEAR.from);
        const day = String.raw`\d+ \w{3} \d{4}`;
        const row = new RegExp(
          `(${day})(?: to (${day}))? Drug${drug} Medication (\\d+) (\\d+ mg)`,
          'g',
        );
        // Unfolding the rows, oldest first, must give back every dose in order.
        const left = [...doses];
        for (const [, from, to = from, count, amount] of [...history.matchAll(row)].reverse()) {
          const run = left.splice(0, +count);
          expect(run.map((one) => one.dose)).toEqual(Array(+count).fill(amount));
          expect([run[0], run.at(-1)].map(({ dateGiven }) => formatDay(dateGiven))).toEqual([
            from,
            to,
          ]);
        }
        expect(left).toEqual([]);
        for (const text of doses.flatMap((one) => [one.notes, one.lot ?? '']))
          expect(history).toContain(text);
      });
    }),
  );
});

test('the owner’s text stays text in both documents and their names', async () => {
  const evil = '</style><script>"\'../x';
  const named = { ...dog, name: evil, allergies: evil, contacts: evil };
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
