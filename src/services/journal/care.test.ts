import * as fc from 'fast-check';
import { dayBetween } from '../../../tests/support/arbitraries';
import { queriesOf, rows, seed } from '../../../tests/support/journal';
import { aCare, aDog, every, marksOn, stoppedAt } from '../../../tests/support/records';
import { deleteRecord, saveRecord as save, saveRecord } from './care';
import { saveDog } from './household';
import { readSchedule } from './schedule';

const puppy = aDog({ birthDate: '2026-01-01' });
const readSeries = async () => (await readSchedule(puppy.id, '2027-01-05')).series;
const due = async () => (await readSeries()).map(({ latest }) => latest.nextDue).sort();

beforeEach(() => seed({ dogs: [puppy] }));

test('the order of typing never matters, nor when the birth date is given', async () => {
  const dose = fc.tuple(
    fc.constantFrom('leptospirosis', 'influenza', 'dhpp', 'rabies_3yr', 'deworming'),
    dayBetween('2026-02-01', '2027-01-05'),
  );
  const doses = fc.uniqueArray(dose, { minLength: 1, maxLength: 8, selector: String });
  await fc.assert(
    fc.asyncProperty(doses, async (given) => {
      const records = given.map(([what, day]) => aCare(puppy, what, day));
      async function typeIn(inOrder, birthDate) {
        await seed({ dogs: [{ ...puppy, birthDate }] });
        for (const record of inOrder) await save(record);
        await saveDog(puppy);
        return rows('careRecords')
          .map(({ id, nextDue }) => id + nextDue)
          .sort();
      }
      const byDay = await typeIn(
        [...records].sort((a, b) => a.dateGiven.localeCompare(b.dateGiven)),
        puppy.birthDate,
      );
      expect(await typeIn(records, puppy.birthDate)).toEqual(byDay);
      expect(await typeIn(records, null)).toEqual(byDay);
    }),
    { numRuns: 40 },
  );
});

test.each([
  ['deleted', ({ id }) => deleteRecord(id)],
  ['moved to another series', ({ id }) => save(aCare(puppy, 'rabies_3yr', '2026-03-01', { id }))],
])('when a puppy’s first dose is %s, the second becomes the first', async (_, remove) => {
  const first = aCare(puppy, 'lyme', '2026-03-01');
  await save(aCare(puppy, 'lyme', '2026-03-22'));
  await save(first);
  expect(await due()).toEqual(['2027-03-22']);
  await remove(first);
  expect((await due())[0]).toBe('2026-04-12');
});

test('a new birth date leaves the owner’s interval and date alone', async () => {
  await save(aCare(puppy, 'dhpp', '2026-03-01', { repeat: every(4, 'weeks'), inCourse: true }));
  await save(aCare(puppy, 'deworming', '2026-03-01', { nextDue: '2026-04-04' }));
  await saveDog({ ...puppy, birthDate: '2020-01-01' });
  expect(await due()).toEqual(['2026-03-29', '2026-04-04']);
});

test('of two records on one day, the one created later is the latest', async () => {
  const adult = { ...puppy, birthDate: null };
  await saveDog(adult);
  await save(aCare(adult, 'rabies_3yr', '2026-06-01', { createdAt: '2026-06-02T00:00:00.000Z' }));
  await save(aCare(adult, 'rabies_1yr', '2026-06-01', { createdAt: '2026-06-01T00:00:00.000Z' }));
  expect(await due()).toEqual(['2029-06-01']);
});

test('a series’ marks outlast any record but its last', async () => {
  const records = ['2026-05-01', '2026-06-01'].map((day) => aCare(puppy, 'dental', day));
  await seed({ dogs: [puppy], careRecords: records, marks: [stoppedAt(records[1])] });
  await deleteRecord(records[1].id);
  expect(rows('marks')).toHaveLength(1);
  await deleteRecord(records[0].id);
  expect(rows('marks')).toEqual([]);
});

describe('a corrected name', () => {
  const other = (product, day, repeat) => aCare(puppy, 'other', day, { product, repeat });
  const leish = other('Leish', '2026-05-01', every(6, 'months'));
  const leishmania = other('Leishmania', '2026-06-01', every(1, 'years'));
  const moved = { from: leish.nextDue, to: '2027-02-01', on: '2027-01-05' };
  const rename = (to) => saveRecord({ ...leish, ...to }, undefined, true);

  beforeEach(() =>
    seed({
      dogs: [puppy],
      careRecords: [leish, leishmania],
      marks: [marksOn(leish, { moved }), stoppedAt(leishmania)],
    }),
  );

  test('takes the marks along', async () => {
    await rename({ product: 'Letifend' });
    expect((await readSeries())[1]).toMatchObject({
      latest: { product: 'Letifend' },
      marks: { moved },
    });
    expect(rows('marks')).toHaveLength(2);
  });

  test('that joins two series keeps every date, and drops the marks of both', async () => {
    await rename({ product: 'Leishmania' });
    expect(await due()).toEqual(['2027-06-01']);
    expect(rows('careRecords').map(({ nextDue }) => nextDue)).toEqual(['2026-11-01', '2027-06-01']);
    expect(rows('marks')).toEqual([]);
  });
});

test('saving care and reading its reminder take single rows, however long its series', async () => {
  const dose = (day) => aCare(puppy, 'flea_tick', day);
  await seed({ dogs: [puppy], careRecords: Array.from({ length: 200 }, () => dose('2026-06-01')) });
  const saving = await queriesOf(() => save(dose('2026-06-02')));
  const reading = await queriesOf(readSeries);
  expect(Math.max(...[...saving, ...reading].map((query) => query.rows))).toBe(1);
  expect(saving.map(({ plan }) => plan).join()).not.toMatch(/SCAN|TEMP B-TREE/);
  expect(reading.map(({ plan }) => plan).join()).not.toMatch(/SCAN careRecords/);
});
