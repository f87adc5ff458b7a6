import * as fc from 'fast-check';
import { dayBetween } from '../../../tests/support/arbitraries';
import { rows, seed } from '../../../tests/support/journal';
import { aCare, aDog, every } from '../../../tests/support/records';
import { deleteCare, saveCare, stopReminding } from './care';
import { saveDog } from './dogs';
import { readHome } from './home';

const puppy = aDog({ birthDate: '2026-01-01' });
const due = async () => (await readHome(null, '2027-01-05')).due.map(({ nextDue }) => nextDue);

beforeEach(() => seed({ dogs: [puppy] }));

test('the order of typing never matters, nor when the birth date is given', async () => {
  const dose = fc.tuple(
    fc.constantFrom('leptospirosis', 'lyme', 'dhpp', 'deworming'),
    dayBetween('2026-02-01', '2027-03-01'),
  );
  const doses = fc.uniqueArray(dose, { minLength: 1, maxLength: 8, selector: String });
  await fc.assert(
    fc.asyncProperty(doses, async (given) => {
      const records = given.map(([what, day]) => aCare(puppy, what, day));
      const outcome = async () => [
        (await due()).sort(),
        rows('careRecords')
          .map(({ id, nextDue }) => id + nextDue)
          .sort(),
      ];

      await seed({ dogs: [puppy] });
      for (const record of [...records].sort((a, b) => a.dateGiven.localeCompare(b.dateGiven)))
        await saveCare(record);
      const inOrder = await outcome();

      await seed({ dogs: [puppy] });
      for (const record of records) await saveCare(record);
      expect(await outcome()).toEqual(inOrder);

      await seed({ dogs: [{ ...puppy, birthDate: null }] });
      for (const record of records) await saveCare(record);
      await saveDog(puppy);
      expect(await outcome()).toEqual(inOrder);
    }),
    { numRuns: 40 },
  );
});

test.each([
  ['deleted', deleteCare],
  ['moved to another series', (record) => saveCare({ ...record, subtype: 'rabies_3yr' })],
])('when a puppy’s first dose is %s, the second becomes the first', async (_, remove) => {
  const first = aCare(puppy, 'lyme', '2026-03-01');
  await saveCare(aCare(puppy, 'lyme', '2026-03-22'));
  await saveCare(first);
  expect(await due()).toEqual(['2027-03-22']);
  await remove(first);
  expect((await due())[0]).toBe('2026-04-12');
});

test('a new birth date leaves the owner’s interval and date alone', async () => {
  await saveCare(aCare(puppy, 'dhpp', '2026-03-01', { repeat: every(4, 'weeks') }));
  await saveCare(aCare(puppy, 'deworming', '2026-03-01', { nextDue: '2026-04-04' }));
  await saveDog({ ...puppy, birthDate: '2020-01-01' });
  expect(await due()).toEqual(['2026-03-29', '2026-04-04']);
});

test('of two records on one day, the one created later is the latest', async () => {
  await saveCare(
    aCare(puppy, 'rabies_3yr', '2026-06-01', { createdAt: '2026-06-02T00:00:00.000Z' }),
  );
  await saveCare(
    aCare(puppy, 'rabies_1yr', '2026-06-01', { createdAt: '2026-06-01T00:00:00.000Z' }),
  );
  expect(await due()).toEqual(['2029-06-01']);
});

test('a stopped series stays stopped, whatever older records it has or gains', async () => {
  const latest = aCare(puppy, 'dental', '2026-09-01');
  await saveCare(latest);
  await stopReminding(latest);
  await saveCare(aCare(puppy, 'dental', '2026-08-01'));
  expect(await due()).toEqual([]);
});
