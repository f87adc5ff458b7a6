import * as fc from 'fast-check';
import { entryDay } from '@/utils/agenda/entryText';
import { dayBetween } from '../../../tests/support/arbitraries';
import { queriesOf, seed } from '../../../tests/support/journal';
import { aCare, aCheckIn, aDog, aWalk, aWeight } from '../../../tests/support/records';
import { deleteEntry, saveEntry } from './dailyEntries';
import { readLog, searchLog } from './log';

const KINDS = ['careRecords', 'weights', 'checkIns', 'walks'];
const dogs = [aDog(), aDog()];

/** The spellings of one word. No word is part of another, or of an entry's name. */
const WORDS = [
  ['seizure', 'SEIZURE', 'Seizure'],
  ['fi\u00e8vre', 'FIE\u0300VRE'],
  ['Straße', 'STRASSE'],
  ['ishal', 'İSHAL'],
  ['судороги', 'СУДОРОГИ'],
  ['σπασμός', 'ΣΠΑΣΜΟΣ'],
  ['呕吐'],
  ['癫痫'],
  ['won’t', "WON'T"],
  ...['%', '_', '*', '?', '[a-z]', '"', '\\', "' OR 1 --"].map((syntax) => [syntax]),
];

const spelling = fc.constantFrom(...WORDS.flat());
const text = fc.option(
  fc.array(spelling, { minLength: 1, maxLength: 3 }).map((words) => words.join(' ')),
  { freq: 3 },
);
const day = dayBetween('2026-12-01', '2027-01-05');
const dog = fc.constantFrom(...dogs);
const walk = fc
  .tuple(dog, day, text)
  .map(([who, when, notes]) => aWalk(who, `${when}T08:00:00Z`, { notes }));
const care = fc
  .tuple(
    dog,
    day,
    fc.record({ product: text, clinic: text, lot: text, notes: text.map((notes) => notes ?? '') }),
  )
  .map(([who, when, fields]) => aCare(who, 'dental', when, fields));
const checkIn = fc.tuple(dog, day, text).map(([who, when, note]) => aCheckIn(who, when, { note }));

const many = { maxLength: 25, size: 'max' };
const journal = fc.record({
  careRecords: fc.array(care, many),
  walks: fc.array(walk, many),
  checkIns: fc.uniqueArray(checkIn, { ...many, selector: ({ dogId, date }) => dogId + date }),
});

/** Reads every entry, and keeps those with any spelling of the word. */
async function scan(filter, query) {
  const spellings = WORDS.find((word) => word.includes(query));
  return (await readLog(filter, undefined, 1000)).filter(({ record }) =>
    [record.product, record.clinic, record.lot, record.notes, record.note].some((written) =>
      spellings.some((word) => written?.includes(word)),
    ),
  );
}

test('a search finds what a plain scan finds, in any script, through paging and while entries are added', async () => {
  let found = 0;
  await fc.assert(
    fc.asyncProperty(
      journal,
      fc.array(walk, many),
      spelling,
      fc.constantFrom(null, dogs[0].id),
      fc.integer({ min: 1, max: 5 }),
      async (lists, added, query, dogId, size) => {
        await seed({ dogs, ...lists });
        const filter = { dogId, kinds: KINDS };
        const waiting = [...added];
        for (let before = '~'; before;) {
          const expected = await scan(filter, query);
          const { entries, tallies } = await searchLog(dogId, query, before, size);
          expect(entries).toEqual(
            expected.filter(({ position }) => position < before).slice(0, size),
          );
          for (const { id } of dogs) {
            const days = expected.filter(({ record }) => record.dogId === id).map(entryDay);
            expect(tallies.get(id)).toEqual(
              days[0] && { count: days.length, first: days.at(-1), last: days[0] },
            );
          }
          found += entries.length;
          before = entries.at(-1)?.position;
          await Promise.all(waiting.splice(0, 3).map((record) => saveEntry('walks', record)));
        }
      },
    ),
    { numRuns: 80 },
  );
  expect(found).toBeGreaterThan(200);
});

const named = {
  rabies: aCare(dogs[0], 'rabies_3yr', '2027-01-01', { product: 'Imrab', clinic: 'Hill' }),
  flea: aCare(dogs[0], 'flea_tick', '2027-01-01'),
  weight: aWeight(dogs[0], '2027-01-01', 10),
  walk: aWalk(dogs[0], '2027-01-01T08:00:00Z'),
  fine: aCheckIn(dogs[0], '2027-01-01'),
  sick: aCheckIn(dogs[0], '2027-01-02', { appetite: 1, stool: 'diarrhea' }),
  noted: aCheckIn(dogs[0], '2027-01-03', { note: 'Limping' }),
};

test.each([
  ['rabies', ['rabies']],
  ['vaccine', ['rabies']],
  ['flea and TICK', ['flea']],
  ['weight', ['weight']],
  ['walk', ['walk']],
  ['check-in', ['noted', 'sick', 'fine']],
  ['diarrhea', ['sick']],
  ['low appetite', ['sick']],
  ['all fine', ['fine']],
  ['hill imrab', ['rabies']],
  ['imrab valley', []],
  ['rabies 3-year', ['rabies']],
  ['rabies_3yr', []],
])('%j finds entries by what they are called: %j', async (query, names) => {
  const { rabies, flea, weight, walk: outing, fine, sick, noted } = named;
  await seed({
    dogs,
    careRecords: [rabies, flea],
    weights: [weight],
    walks: [outing],
    checkIns: [fine, sick, noted],
  });
  const { entries } = await searchLog(null, query);
  expect(entries.map(({ record }) => record.id)).toEqual(names.map((name) => named[name].id));
});

test.each([
  ['seizures', ['first seizure', 'Seizure, 2 min', 'Two seizures'], ['Unseized']],
  ['Seizures,', ['first seizure'], []],
  ['limp left', ['left hind limp', 'Limping (left)'], ['Right limp', 'cleft, limp']],
  ['ear', ['Ears red', 'left-ear drops'], ['Heartworm', 'near', '1 year']],
  ['16mg', ['16 mg', '16mg'], ['116 mg']],
  ['s', ['Sore'], ['Ears']],
  ['%', ['lost 5%'], ['lost 5']],
  ['吐', ['今天呕吐了'], []],
  ['apoquel', ['吃了Apoquel'], []],
  ['อาเจียน', ['หมาอาเจียนสองครั้ง'], []],
])('case 120: %j finds %j, and not %j', async (query, found, passed) => {
  const walks = [...found, ...passed].map((notes) =>
    aWalk(dogs[0], '2027-01-01T08:00:00Z', { notes }),
  );
  await seed({ dogs, walks, careRecords: [aCare(dogs[0], 'heartworm_dose', '2027-01-01')] });
  const { entries } = await searchLog(null, query);
  expect(entries.map(({ record }) => record.notes).reverse()).toEqual(found);
});

test('an amount is found', async () => {
  await seed({ dogs, careRecords: [aCare(dogs[0], 'flea_tick', '2027-01-01', { dose: '68 mg' })] });
  expect((await searchLog(null, '68')).entries).toHaveLength(1);
});

test('a search follows an edit, a deletion and a restore', async () => {
  const count = async () => (await searchLog(null, 'limp')).tallies.get(dogs[0].id)?.count;
  await seed({ dogs, walks: [named.walk], checkIns: [named.noted] });
  expect(await count()).toBe(1);
  await saveEntry('walks', { ...named.walk, notes: 'Limped home' });
  expect(await count()).toBe(2);
  await deleteEntry('checkIns', named.noted.id);
  expect(await count()).toBe(1);
  await seed({ dogs, walks: [named.walk] });
  expect(await count()).toBeUndefined();
});

test.each([null, dogs[0].id])(
  'a further keystroke reads no table whole, and sorts nothing',
  async (dogId) => {
    await seed({ dogs, walks: [named.walk] });
    await searchLog(null, 'w');
    const queries = await queriesOf(() => searchLog(dogId, 'wa'));
    const plans = queries.map(({ plan }) => plan).join('\n');
    expect(plans).toMatch(/walks USING INDEX/);
    expect(plans).not.toMatch(/careRecords|checkIns|weights/);
    expect(plans).not.toMatch(/SCAN (?!json_each|CONSTANT)|TEMP B-TREE/);
  },
);

test('case 151: a rating is found only where it is Low', async () => {
  const [one] = dogs;
  const ratings = [
    ...Array(10).fill({ appetite: 1, energy: 2 }),
    ...Array(13).fill({ appetite: 2, energy: 1 }),
    { appetite: 2, energy: 2 },
  ];
  const checkIns = ratings.map((fields, day) =>
    aCheckIn(one, `2026-12-${String(day + 1).padStart(2, '0')}`, fields),
  );
  await seed({ dogs, checkIns });
  const counts = [];
  for (const words of ['low appetite', 'appetite', 'low energy', 'ok', 'fine'])
    counts.push((await searchLog(null, words)).tallies.get(one.id)?.count ?? 0);
  expect(counts).toEqual([10, 10, 13, 0, 0]);
});
