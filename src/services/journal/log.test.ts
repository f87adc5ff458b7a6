import * as fc from 'fast-check';
import { entryDay } from '@/utils/agenda/entryText';
import { dayBetween } from '../../../tests/support/arbitraries';
import { queriesOf, seed } from '../../../tests/support/journal';
import { aCare, aCheckIn, aDog, aWalk, aWeight } from '../../../tests/support/records';
import { saveEntry } from './dailyEntries';
import { readLog } from './log';

const KINDS = ['careRecords', 'weights', 'checkIns', 'walks'];
const dogs = [aDog(), aDog()];

test('paging never drops or repeats an entry, however many share a day or a minute', async () => {
  const slots = fc.array(
    fc.tuple(fc.constantFrom(...dogs), dayBetween('2026-12-30', '2027-01-01')),
    { maxLength: 40, size: 'max' },
  );
  await fc.assert(
    fc.asyncProperty(
      slots,
      fc.integer({ min: 1, max: 25 }),
      fc.constantFrom(null, dogs[0].id),
      async (taken, size, dogId) => {
        const lists = {
          careRecords: taken.map(([dog, day]) => aCare(dog, 'dental', day)),
          weights: taken.map(([dog, day]) => aWeight(dog, day, 10)),
          checkIns: [
            ...new Map(taken.map(([dog, day]) => [dog.id + day, aCheckIn(dog, day)])).values(),
          ],
          walks: taken.map(([dog, day]) => aWalk(dog, `${day}T23:30:00-08:00`)),
        };
        await seed({ dogs, ...lists });
        const seen = [];
        for (
          let page;
          (page = await readLog({ dogId, kinds: KINDS }, seen.at(-1)?.position, size)).length;
        )
          seen.push(...page);

        const byId = (a, b) => a.id.localeCompare(b.id);
        const expected = Object.values(lists)
          .flat()
          .filter((record) => !dogId || record.dogId === dogId);
        expect(seen.map(({ record }) => record).sort(byId)).toEqual(expected.sort(byId));
        expect(seen.map(entryDay)).toEqual(seen.map(entryDay).sort().reverse());
      },
    ),
    { numRuns: 50 },
  );
});

test('a day’s walks run by their time, not by when they were typed', async () => {
  const walks = ['18:00', '07:00', '12:00'].map((time) => aWalk(dogs[0], `2027-01-01T${time}:00Z`));
  await seed({ dogs, walks });
  expect((await readLog({ dogId: null, kinds: KINDS })).map(({ record }) => record)).toEqual([
    walks[0],
    walks[2],
    walks[1],
  ]);
});

test.each([
  ['all dogs', { dogId: null, kinds: KINDS }],
  ['one dog', { dogId: dogs[0].id, kinds: KINDS }],
  ['one type of care', { dogId: dogs[0].id, kinds: ['careRecords'], careType: 'dental' }],
  ...KINDS.map((kind) => [kind, { dogId: dogs[0].id, kinds: [kind] }]),
])('a page of %s is a search of indexes, with no scan or sort', async (_, filter) => {
  await seed({ dogs });
  const [{ plan }] = await queriesOf(() => readLog(filter));
  expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
  expect(plan.match(/USING INDEX \w+ \(.*position<\?\)/g)).toHaveLength(filter.kinds.length);
});

test('the database refuses a second check-in for a dog and day', async () => {
  await seed({ dogs, checkIns: [aCheckIn(dogs[0], '2027-01-01')] });
  await saveEntry('checkIns', aCheckIn(dogs[1], '2027-01-01'));
  await expect(saveEntry('checkIns', aCheckIn(dogs[0], '2027-01-01'))).rejects.toThrow(/UNIQUE/);
});
