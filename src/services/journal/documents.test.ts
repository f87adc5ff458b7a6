import * as fc from 'fast-check';
import { formatDay } from '@/utils/basics/text';
import { phone } from '../../../tests/fakes/phone';
import { daysLater } from '../../../tests/support/arbitraries';
import { seed, textOf } from '../../../tests/support/journal';
import { dailyMedication, daysFrom } from '../../../tests/support/patients';
import {
  aCare,
  aCheckIn,
  aDog,
  aDose,
  aPrescription,
  asNeeded,
  atIntervals,
  atTimes,
  aWalk,
  aWeight,
  every,
  marksOn,
  SETTINGS,
  stoppedAt,
} from '../../../tests/support/records';
import { setClock } from '../../../tests/support/time';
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

const inOrder = (...phrases) =>
  new RegExp(phrases.map((phrase) => phrase.replace(/[().]/g, '\\$&')).join('.*'));

beforeEach(() => setClock('2027-01-05T10:00'));

test('the card gives each vaccine’s latest dose, then earlier ones with no due date', async () => {
  await seed({
    dogs: [dog],
    careRecords: [
      aCare(dog, 'rabies_3yr', '2025-03-01'),
      aCare(dog, 'rabies_1yr', '2024-03-10'),
      aCare(dog, 'lyme', '2025-02-01'),
      aCare(dog, 'other', '2025-01-01', { product: 'Leishmania' }),
      aCare(dog, 'dental', '2025-01-01'),
    ],
  });
  const text = await card();
  expect(text).toContain(
    'Made 5 Jan 2027 · Owner-kept record, not a veterinary certificate Biscuit Breed Beagle Sex Female Born Not recorded Microchip 000123 Allergies and conditions Not recorded Contacts and ID Not recorded',
  );
  expect(text).toContain(
    'Rabies (3-year) 1 Mar 2025 1 Mar 2028 Lyme 1 Feb 2025 1 Feb 2026 Overdue Leishmania 1 Jan 2025 No due date recorded Earlier doses',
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
    marks: [
      marksOn(rabies, { moved: { from: rabies.nextDue, to: '2027-01-15', on: '2027-01-05' } }),
      stoppedAt(bordetella),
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

test('page one tells how the dog is now, the most urgent first, whatever the range', async () => {
  const twice = atTimes({ '08:00': '16 mg', '20:00': '16 mg' });
  const prescribe = (name, step, fields) =>
    aPrescription(dog, name, '2026-12-01', [{ ...twice, ...step }], fields);
  const prescriptions = [
    prescribe('Apoquel', { end: { until: '2027-01-05T23:59' } }, { state: 'silent' }),
    prescribe('Carprofen', { end: { until: '2027-01-04T23:59' } }),
    prescribe('Cephalexin', {}, { state: 'finished' }),
    aPrescription(dog, 'Thyroxine', '2025-01-01', [], { state: 'unknown' }),
  ];
  const [apoquel, carprofen, cephalexin] = prescriptions;
  await seed({
    dogs: [dog],
    prescriptions,
    careRecords: [
      aCare(dog, 'rabies_3yr', '2024-06-01'),
      aCare(dog, 'heartworm_dose', '2026-12-30'),
      aCare(dog, 'vet_visit', '2027-01-02', { notes: 'Ear infection' }),
      aDose(apoquel, '2027-01-04T20:00'),
      aDose(carprofen, '2027-01-04T20:00'),
      aDose(cephalexin, '2026-12-01T20:00'),
    ],
    weights: [aWeight(dog, '2025-01-01', 12), aWeight(dog, '2025-06-01', 11.4)],
    checkIns: [
      aCheckIn(dog, '2026-12-01', { note: 'Too long ago' }),
      aCheckIn(dog, '2026-12-10', { note: 'Limping' }),
      aCheckIn(dog, '2026-12-11'),
    ],
  });
  phone.hour12 = true;
  const { present, history } = await summary();
  expect(present).toMatch(
    inOrder(
      'Latest weight 11.4 kg on 1 Jun 2025 (−0.6 kg since 1 Jan 2025) In range',
      'Note 10 Dec 2026 Good Good Normal Limping Current prescriptions',
      'Apoquel 16 mg · every day · 8 AM, 8 PM · to 5 Jan 2027 at 8:00 PM 4 Jan 2027, 8:00 PM',
      'Last 14 days: other medication, treatment and visits (2)',
      '1 Dec 2026 to 4 Jan 2027 Carprofen Prescription, ended 1 16 mg · every day · 8 AM, 8 PM',
      '2 Jan 2027 Vet visit 1 Ear infection',
      'Heartworm dose Every month 30 Dec 2026 30 Jan 2027',
      'Rabies (3-year) 1 Jun 2024 1 Jun 2027',
      'Medications of unknown state',
      'Thyroxine No dose logged',
    ),
  );
  expect(present).not.toMatch(/Cephalexin|Too long ago/);
  expect(history).toContain('A check-in was made on 0 of 31 days');
});

test('a taper lists the steps still to come, and one that ended in the last two weeks', async () => {
  const taper = aPrescription(
    dog,
    'Prednisone',
    '2026-12-28T20:00',
    [
      atTimes({ '08:00': '20 mg', '20:00': '20 mg' }, { end: { length: 5 } }),
      atTimes({ '08:00': '20 mg' }, { end: { length: 5 } }),
      atTimes({ '08:00': '10 mg' }, { everyDays: 2, end: { length: 10 } }),
    ],
    { instructions: 'With food' },
  );
  await seed({ dogs: [dog], prescriptions: [taper] });
  expect((await summary()).present).toContain(
    'Prednisone 20 mg · every day · 08:00 · to 7 Jan 2027 · since 3 Jan 2027 Then 10 mg · every 2 days · 08:00 · 9 Jan 2027 to 17 Jan 2027 Before: 20 mg · every day · 08:00, 20:00 · to 2 Jan 2027 at 08:00 With food No dose logged',
  );
});

test('a sitter is told of a pause, a skip, the next of doses days apart and doubtful amounts', async () => {
  const daily = [atTimes({ '20:00': '5 mg' })];
  const librela = aPrescription(dog, 'Librela', '2026-12-01', [
    atIntervals(every(1, 'months'), '20 mg'),
  ]);
  await seed({
    dogs: [dog],
    prescriptions: [
      aPrescription(dog, 'Paused', '2026-12-01', daily, {
        pause: { from: '2027-01-03T10:00', to: '2027-01-12T00:00' },
      }),
      aPrescription(dog, 'Resumed', '2026-12-01', daily, {
        pause: { from: '2026-12-03T10:00', to: '2026-12-12T00:00' },
      }),
      aPrescription(dog, 'Skipped', '2026-12-01', daily, {
        skipped: ['2027-01-02T20:00', '2027-01-05T20:00'],
      }),
      aPrescription(dog, 'Alternate', '2027-01-04', [{ ...daily[0], everyDays: 2 }]),
      aPrescription(dog, 'Doubtful', '2026-12-01', daily, { amountsToCheck: true }),
      aPrescription(dog, 'Trazodone', '2026-12-01', [asNeeded('100 mg')]),
      librela,
    ],
    careRecords: [aDose(librela, '2026-12-01')],
  });
  const { present } = await summary();
  for (const row of [
    'Paused Paused until 12 Jan 2027 5 mg · every day · 20:00 No dose logged',
    'Resumed 5 mg · every day · 20:00 No dose logged',
    'Skipped 5 mg · every day · 20:00 Skipped: 5 Jan 2027, 20:00 No dose logged',
    'Alternate 5 mg · every 2 days · 20:00 Next due 6 Jan 2027, 20:00',
    'Doubtful 5 mg · every day · 20:00 Amounts not confirmed by the owner',
    'Trazodone 100 mg · as needed No dose logged',
    'Librela 20 mg · every month Next due 1 Jan 2027 Not logged 1 Dec 2026',
  ])
    expect(present).toContain(row);
});

test('what a wrong clock dated ahead is never the latest, and a stopped preventive is not overdue', async () => {
  const fleas = aCare(dog, 'flea_tick', '2022-06-01');
  const apoquel = aPrescription(dog, 'Apoquel', '2027-01-01', [atTimes({ '08:00': '16 mg' })]);
  await seed({
    dogs: [dog],
    prescriptions: [apoquel],
    careRecords: [fleas, ...['2027', '2031'].map((year) => aDose(apoquel, `${year}-01-04T08:00`))],
    marks: [stoppedAt(fleas)],
    weights: [aWeight(dog, '2031-01-01', 20)],
  });
  const { present } = await summary();
  expect(present).toContain('4 Jan 2027, 08:00 · 16 mg Also 4 Jan 2031 Future date');
  expect(present).toContain('Latest weight Not known');
  expect(present).toContain('Flea and tick 1 Jun 2022 Stopped');
  expect(present).not.toContain('Overdue');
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
  setClock('2026-03-31T10:00');
  const { present, history } = await summary();
  for (const text of [present, history]) {
    expect(text).toContain(`Stool 2 Mar 2026 ${row}`);
    expect(text).not.toContain('3 Mar 2026');
  }
});

test('an archived dog’s documents stand as of the day that the owner gave', async () => {
  const archived = { ...dog, birthDate: '2014-06-01', archivedOn: '2026-03-10' };
  const course = atTimes({ '08:00': '5 mg' }, { end: { length: 20 } });
  await seed({
    dogs: [archived],
    prescriptions: [aPrescription(dog, 'Vetmedin', '2026-03-01', [course])],
    careRecords: [aCare(dog, 'rabies_1yr', '2025-06-01'), aCare(dog, 'flea_tick', '2026-03-01')],
    checkIns: [aCheckIn(dog, '2026-03-02', { note: 'Coughing' }), aCheckIn(dog, '2026-03-20')],
  });
  const { present, history } = await summary(range, { of: archived });
  expect(present).toMatch(
    inOrder(
      'Made 5 Jan 2027, as of 10 Mar 2026',
      'Born 1 Jun 2014 (11 years on 10 Mar 2026)',
      'Coughing',
      'Vetmedin 5 mg · every day · 08:00 · to 20 Mar 2026',
    ),
  );
  expect(present + textOf((await makeVaccinationCard(archived)).html)).not.toContain('Overdue');
  expect(history).toMatch(/^History, 1 Mar 2026 to 10 Mar 2026.* 1 of 10 days/);
});

test('a dose dated after the archive day is listed apart, and hides no earlier one', async () => {
  const archived = { ...dog, archivedOn: '2026-06-01' };
  await seed({
    dogs: [archived],
    careRecords: [
      aCare(dog, 'rabies_1yr', '2025-01-01'),
      aCare(dog, 'rabies_1yr', '2026-06-02'),
      aCare(dog, 'lyme', '2026-09-01'),
      aCare(dog, 'bordetella', '2026-06-01'),
    ],
  });
  const [recent, after] = textOf((await makeVaccinationCard(archived)).html).split(
    'Doses dated after 1 Jun 2026',
  );
  expect(recent).toMatch(/Bordetella.* Rabies \(1-year\) 1 Jan 2025 1 Jan 2026 Overdue $/);
  expect(after).toMatch(inOrder('Lyme 1 Sep 2026', 'Rabies (1-year) 2 Jun 2026'));
  expect(recent + (await summary(range, { of: archived })).present).not.toMatch(/Lyme|2 Jun 2026/);
});

test('a dose that was skipped and then given is not printed as skipped', async () => {
  const insulin = aPrescription(
    dog,
    'Insulin',
    '2027-01-05',
    [atTimes({ '08:00': '8', '20:00': '6' })],
    {
      skipped: ['2027-01-05T08:00', '2027-01-05T20:00'],
    },
  );
  await seed({
    dogs: [dog],
    prescriptions: [insulin],
    careRecords: [aDose(insulin, '2027-01-05T08:00')],
  });
  expect((await summary()).present.match(/Skipped: .*?:00/g)).toEqual([
    'Skipped: 5 Jan 2027, 20:00',
  ]);
});

test('a preventive whose date the owner set or cleared is given no usual interval', async () => {
  await seed({
    dogs: [dog],
    careRecords: [
      aCare(dog, 'flea_tick', '2026-10-13', { nextDue: '2027-01-05' }),
      aCare(dog, 'deworming', '2026-06-01', { nextDue: null }),
    ],
  });
  const { present } = await summary();
  expect(present).toContain('Flea and tick 13 Oct 2026 5 Jan 2027');
  expect(present).toContain('Deworming 1 Jun 2026 No due date recorded');
});

describe('where morning and evening differ', () => {
  const usual = (_, time) => (time === '08:00' ? '8 units' : '6 units');
  const insulin = (doseOn = usual) =>
    dailyMedication(dog, 'Insulin', doseOn, ['08:00', '20:00'], daysFrom(range.from, 1, range.to));

  async function rowsOf({ doses, prescription }) {
    await seed({ dogs: [dog], careRecords: doses, prescriptions: [prescription] });
    const { history } = await summary();
    return history
      .split(/dose and lot | Walk totals/)[1]
      .replace(
        / Last logged 31 Mar 2026| Mar 2026| Insulin (Medication|Prescription)| · every day/g,
        '',
      );
  }

  test('a month is one row, however late a dose was and though one was missed', async () => {
    const month = insulin();
    month.doses[8].timeGiven = '12:30';
    month.doses.splice(2, 1);
    expect(await rowsOf(month)).toBe('1 to 31 61 8 units at 08:00 · 6 units at 20:00');
  });

  test('doses of another amount than the step’s have a row of their own', async () => {
    const raised = (day, time) =>
      day > '2026-03-10' && time === '20:00' ? '7 units' : usual(day, time);
    expect(await rowsOf(insulin(raised))).toBe(
      '1 to 31 52 8 units at 08:00 · 7 units at 20:00 1 to 10 10 6 units',
    );
  });

  test('an odd amount or an extra dose is not passed off as the routine', async () => {
    const month = insulin();
    month.doses[19].dose = '3 units';
    month.doses.push(
      aDose(month.prescription, '2026-03-20T22:00', { answers: null, dose: '1 unit' }),
    );
    expect(await rowsOf(month)).toBe(
      '1 to 31 61 8 units at 08:00 · 6 units at 20:00 20, 22:00 1 1 unit 10, 20:00 1 3 units',
    );
  });

  test('doses with no prescription go by their amount', async () => {
    const month = insulin();
    for (const dose of month.doses) Object.assign(dose, { prescriptionId: null, answers: null });
    expect(await rowsOf(month)).toMatch(/^1 to 31 31 6 units 1 to 31 31 8 units /);
  });
});

test('another amount, a note and a long gap each make a row', async () => {
  const days = [
    ...daysFrom('2026-03-01', 1, '2026-03-10'),
    ...daysFrom('2026-03-25', 2, '2026-03-31'),
  ];
  const { doses } = dailyMedication(
    dog,
    'Prednisone',
    (day) => (day < '2026-03-04' ? '10 mg' : '5 mg'),
    ['08:00'],
    days,
  );
  doses[5].notes = 'Spat out';
  const singles = doses.map((dose) => ({ ...dose, prescriptionId: null, answers: null }));
  await seed({ dogs: [dog], careRecords: singles });
  expect((await summary()).history).toContain(
    [
      '25 Mar 2026 to 31 Mar 2026 Prednisone Medication 4 5 mg',
      '4 Mar 2026 to 10 Mar 2026 Prednisone Medication 6 5 mg',
      '6 Mar 2026, 08:00 Prednisone Medication 1 5 mg Spat out',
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
        checkIns: notes,
      });
      const { history } = await summary(YEAR);

      for (const { note } of notes) expect(history).toContain(note);
      series.forEach((all, drug) => {
        const doses = all.filter(({ dateGiven }) => dateGiven >= YEAR.from);
        const day = String.raw`\d+ \w{3} \d{4}`;
        const row = new RegExp(
          `(${day})(?: to (${day}))? Drug${drug} Medication (\\d+) (\\d+ mg)`,
          'g',
        );
        const rows = [...history.matchAll(row)];
        for (const amount of ['5 mg', '10 mg']) {
          const own = doses.filter(({ dose }) => dose === amount);
          const days = own.map(({ dateGiven }) => formatDay(dateGiven));
          const stated = rows.filter((one) => one[4] === amount);
          expect(stated.reduce((sum, one) => sum + +one[3], 0)).toBe(own.length);
          for (const [, from, to = from] of stated)
            expect(days).toEqual(expect.arrayContaining([from, to]));
        }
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
      }),
    ),
    prescriptions: [
      aPrescription(dog, evil, '2027-01-01', [atTimes({ '08:00': evil })], { instructions: evil }),
    ],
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

test('a vaccine that is due today is not Overdue until tomorrow', async () => {
  await seed({ dogs: [dog], careRecords: [aCare(dog, 'lyme', '2026-01-05')] });
  expect(await card()).not.toContain('Overdue');
  setClock('2027-01-06T00:00');
  expect(await card()).toContain('5 Jan 2027 Overdue');
});

test.each([
  ['heartworm_treatment', 'Heartworm treatment'],
  ['vet_visit', 'Vet visit'],
  ['checkup', 'Check-up'],
  ['dental', 'Dental'],
])('last week’s %s is on page one', async (type, title) => {
  await seed({ dogs: [dog], careRecords: [aCare(dog, type, '2026-12-30')] });
  expect((await summary()).present).toContain(`30 Dec 2026 ${title}`);
});

test('doses from different clinics never share a row', async () => {
  const weekly = aPrescription(dog, 'Adequan', '2026-03-01', [
    atIntervals(every(1, 'weeks'), '1 ml'),
  ]);
  const visits = Object.entries({ '01': 'North', '08': 'North', 15: 'South' });
  await seed({
    dogs: [dog],
    prescriptions: [weekly],
    careRecords: visits.flatMap(([day, clinic]) => [
      aDose(weekly, `2026-03-${day}`, { clinic }),
      aCare(dog, 'deworming', `2026-03-${day}`, { clinic }),
    ]),
  });
  const { history } = await summary();
  expect(history).toMatch(/Deworming 2 North/);
  expect(history).toMatch(/Adequan As prescribed \(2\) 1 ml North/);
  expect(history).toMatch(/Adequan Prescription 3 1 ml · every week Last logged 15 Mar 2026 \d/);
  expect(history.match(/South/g)).toHaveLength(2);
});
