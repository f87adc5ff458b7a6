import { seriesKey } from '@/utils/model/careKind';
import { aCare, aDog, every } from '../../../../tests/support/records';
import { checkCare } from './check';
import { newCareDraft, nextDoseDraft, storedCareDraft } from './draft';

const today = '2027-01-05';
const dog = aDog({ birthDate: '2026-09-10' });

const check = (draft, { others = [], stored } = {}) =>
  checkCare(
    { ...newCareDraft(today), vaccine: 'rabies', ...draft },
    {
      id: 'new',
      createdAt: '2027-01-05T10:00:00.000Z',
      today,
      dog,
      stored,
      records: new Map(others.map((record) => [seriesKey(record), [record]])),
      marks: new Map(),
    },
  );
const nextAfter = (last, draft) =>
  check({ ...nextDoseDraft(today, last), ...draft }, { others: [last] });

test('the next dose works a default interval out afresh, and keeps the owner’s own', () => {
  expect(nextAfter(aCare(dog, 'dhpp', '2026-12-15')).value.nextDue).toBe('2028-01-05');
  const yearly = aCare(dog, 'bordetella', '2026-12-01', {
    repeat: every(1, 'years'),
    nextDue: '2027-01-09',
  });
  expect(nextAfter(yearly).value).toMatchObject({
    nextDue: '2028-01-05',
    nextDueOverridden: false,
  });
});

test('a course that no rule ends runs until its last dose is marked', () => {
  const first = aCare(dog, 'bordetella', '2026-12-15', { repeat: every(3, 'weeks') });
  expect(nextAfter(first).value.nextDue).toBe('2027-01-26');
  expect(nextAfter(first, { inCourse: false }).value).toMatchObject({
    nextDue: '2027-07-05',
    repeat: null,
  });
});

test('a puppy’s first leptospirosis dose is not its own earlier dose when it is moved later', () => {
  const stored = aCare(dog, 'leptospirosis', '2026-12-01');
  expect(
    check({ ...storedCareDraft(stored), dateGiven: '2026-12-10' }, { stored }).record.nextDue,
  ).toBe('2026-12-31');
  expect(nextAfter(stored).record.nextDue).toBe('2028-01-05');
});

test.each([
  aCare(dog, 'other', '2026-12-01', {
    product: 'Flu',
    lot: '7',
    notes: 'Fine',
    repeat: every(1, 'years'),
  }),
  aCare(dog, 'dental', '2026-12-01', {
    product: 'Cleared',
    repeat: every(2, 'years'),
    nextDue: null,
  }),
  aCare(dog, 'flea_tick', '2026-12-01', { product: 'Timed', timeGiven: '08:05' }),
  aCare(dog, 'dhpp', '2026-12-01', { product: 'Dated', inCourse: false, nextDue: '2027-03-01' }),
])('$product, opened and saved, is unchanged', (stored) => {
  expect(check(storedCareDraft(stored), { stored }).value).toEqual(stored);
});

test.each([
  [{ dateGiven: '2027-01-06' }, { dateGiven: 'Can’t be in the future.' }],
  [{ dateGiven: '' }, { dateGiven: 'Must be a real date.' }],
  [{ dateGiven: '0202-01-01' }, { dateGiven: 'Must be in the years 1900 to 2999.' }],
  [{ nextDue: { by: 'owner', day: today } }, { nextDue: 'Must be after the date given.' }],
  [{ vaccine: 'other', name: '  ', nextDue: { by: 'none' } }, { product: 'A name is needed.' }],
  [
    { vaccine: 'other', name: 'Giardia' },
    { interval: 'Give an interval or a date, or choose Doesn’t repeat.' },
  ],
  [{ notes: 'x'.repeat(1001) }, { notes: 'Must be 1,000 characters or fewer.' }],
  ...['', '0', '1.5', '1000', 'two'].map((text) => [
    { interval: { by: 'owner', every: text, unit: 'days' } },
    { interval: 'Must be a whole number from 1 to 999.' },
  ]),
])('refuses bad input %#', (draft, errors) => {
  expect(check(draft).value).toBeNull();
  expect(check(draft).errors).toEqual(errors);
});
