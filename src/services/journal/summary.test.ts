// The visit summary hides no note, and its counts are the Log's.
import * as fc from 'fast-check';
import { formatDay } from '@/utils/basics/text';
import { daysLater } from '../../../tests/support/arbitraries';
import { seed, textOf } from '../../../tests/support/journal';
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
  every,
  SETTINGS,
} from '../../../tests/support/records';
import { setClock } from '../../../tests/support/time';
import { makeVisitSummary } from './documents';
import { readLog } from './log';

const dog = aDog();
const TODAY = '2027-01-05';
const FIRST = daysLater(TODAY, -60);
const summaryOf = async (from) =>
  textOf((await makeVisitSummary(dog, { from, to: TODAY }, SETTINGS)).html);

beforeEach(() => setClock(`${TODAY}T22:00`));

const seldom = (value) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, value);
const anyDay = fc.record({
  isLogged: fc.nat(4).map((roll) => roll > 0),
  clinic: seldom(fc.constantFrom('North', 'South')),
  hasLot: seldom(fc.constant(true)),
  noteOn: fc.subarray(['dose', 'walk', 'check-in', 'visit']),
});
const anyJournal = fc.record({
  kinds: fc.array(fc.constantFrom('times', 'interval', 'asNeeded'), { minLength: 1, maxLength: 6 }),
  days: fc.array(anyDay, { minLength: 60, maxLength: 60 }),
  since: fc.nat(59),
});

/** Each step has an amount of its own, and an equal share of the 60 days. */
function journalOf({ kinds, days }) {
  const length = Math.floor(60 / kinds.length);
  const steps = kinds.map((kind, index) => {
    const [from, to] = [0, length - 1].map((day) => daysLater(FIRST, index * length + day));
    const [amount, span] = [
      `${index + 11} mg`,
      { start: `${from}T00:00`, end: { until: `${to}T23:59` } },
    ];
    if (kind === 'times') return atTimes({ '08:00': amount }, span);
    return kind === 'interval'
      ? atIntervals(every(1, 'days'), amount, span)
      : asNeeded(amount, span);
  });
  const prescription = aPrescription(dog, 'Drug', FIRST, steps);
  const journal = {
    dogs: [dog],
    prescriptions: [prescription],
    careRecords: [],
    walks: [],
    checkIns: [],
  };
  for (const [index, { isLogged, clinic = null, hasLot, noteOn }] of days.entries()) {
    const [day, step] = [daysLater(FIRST, index), Math.floor(index / length)];
    const note = (on) => (noteOn.includes(on) ? `On the ${on} of day ${index}.` : '');
    const answers = { times: `${day}T08:00`, interval: day, asNeeded: null }[kinds[step]];
    const dose = {
      answers,
      dose: `${step + 11} mg`,
      clinic,
      lot: hasLot ? `L${index}.` : null,
      notes: note('dose'),
    };
    if (isLogged && step < kinds.length)
      journal.careRecords.push(aDose(prescription, `${day}T08:05`, dose));
    if (note('visit'))
      journal.careRecords.push(aCare(dog, 'vet_visit', day, { notes: note('visit') }));
    journal.walks.push(aWalk(dog, `${day}T09:00:00Z`, { notes: note('walk') || null }));
    journal.checkIns.push(aCheckIn(dog, day, { note: note('check-in') || null }));
  }
  return journal;
}

test('every note in the range is on some page or counted as left out, and each step’s count is the Log’s', async () => {
  const check = async (plan) => {
    await seed(journalOf(plan));
    const from = daysLater(FIRST, plan.since);
    const history = (await summaryOf(from)).split('History, ')[1];
    const log = await readLog(
      { dogId: dog.id, kinds: ['careRecords', 'walks', 'checkIns'] },
      undefined,
      1000,
    );
    const entries = log.filter(({ position }) => position >= from).map(({ record }) => record);

    const texts = entries.flatMap(({ notes, note, lot }) => [notes, note, lot].filter(Boolean));
    const missing = texts.filter((text) => !history.includes(text));
    const [, shown = 0, total = 0] = history.match(/Notes on walks \(last (\d+) of (\d+)\)/) ?? [];
    expect(missing.filter((text) => !text.includes('walk'))).toEqual([]);
    expect(missing).toHaveLength(total - shown);

    for (const index of plan.kinds.keys()) {
      const doses = entries.filter(({ dose }) => dose === `${index + 11} mg`);
      const row = new RegExp(
        `Prescription(?:, ended)? (\\d+) ${index + 11} mg .*?(?:Last logged (\\d+ \\w+ \\d+)|no dose logged)`,
      );
      const [, count = 0, last] = history.match(row) ?? [];
      expect([+count, last]).toEqual([doses.length, doses[0] && formatDay(doses[0].dateGiven)]);
    }
  };
  await fc.assert(fc.asyncProperty(anyJournal, check), { numRuns: 40 });
});

test('doses given as needed on more than ten days are counted by the month', async () => {
  const prescription = aPrescription(dog, 'Diazepam', '2026-11-01', [asNeeded('5 mg')]);
  const days = Array.from({ length: 11 }, (_, index) => daysLater('2026-11-25', index));
  const careRecords = [days[0], ...days].map((day) => aDose(prescription, day));
  await seed({ dogs: [dog], prescriptions: [prescription], careRecords });
  expect(await summaryOf('2026-11-01')).toContain('Nov 2026 (7), Dec 2026 (5)');
  expect(await summaryOf('2026-11-26')).toContain('26 Nov 2026 (1), 27 Nov 2026 (1)');
});

test('reminders that were merely off, and then resumed, are printed as no pause', async () => {
  const pause = { from: '2027-01-04T08:01', to: '2027-01-04T08:02' };
  const prescriptions = [
    aPrescription(dog, 'Pill', '2026-12-01', [atTimes({ '08:00': '1' })], { pause }),
  ];
  await seed({ dogs: [dog], prescriptions });
  expect(await summaryOf(FIRST)).not.toContain('Paused');
});

test('a column that is empty all the way down is left out', async () => {
  await seed({ dogs: [dog], careRecords: [aCare(dog, 'rabies_1yr', '2026-12-01')] });
  expect(await summaryOf(FIRST)).toContain('Vaccine Date given Next due Rabies');
});
