import { aCare, aDog, every } from '../../../tests/support/records';
import { checkCare, newCareDraft, storedCareDraft, withType } from './care';

const today = '2027-01-05';
const dog = aDog({ birthDate: '2026-09-10' });
const check = (draft, context = {}) =>
  checkCare(
    { ...newCareDraft(today), ...draft },
    {
      id: 'new',
      createdAt: '2027-01-05T10:00:00.000Z',
      today,
      dog,
      latest: [],
      vaccines: [],
      ...context,
    },
  );

test('the next dose works a default interval out afresh, and keeps the owner’s own', () => {
  const puppyShot = aCare(dog, 'dhpp', '2026-12-15');
  expect(puppyShot.nextDue).toBe('2027-01-05');
  expect(check(newCareDraft(today, puppyShot)).value).toMatchObject({
    nextDue: '2028-01-05',
    repeatOverridden: false,
  });

  const yearly = aCare(dog, 'bordetella', '2026-12-01', {
    repeat: every(1, 'years'),
    nextDue: '2027-01-09',
  });
  expect(check(newCareDraft(today, yearly)).value).toMatchObject({
    nextDue: '2028-01-05',
    nextDueOverridden: false,
  });
});

test('a stopped medication does not lend its interval to a new dose', () => {
  const stopped = aCare(dog, 'medication', '2026-12-01', {
    product: 'Carprofen',
    repeat: every(1, 'days'),
    nextDue: null,
  });
  expect(
    check({ ...withType('medication'), product: 'carprofen' }, { latest: [stopped] }).outcome,
  ).toBe('No further reminder');
});

test('a puppy’s first leptospirosis dose is not its own earlier dose when it is moved later', () => {
  const stored = aCare(dog, 'leptospirosis', '2026-12-01');
  const context = { latest: [stored], vaccines: [stored] };
  expect(
    check({ ...storedCareDraft(stored), dateGiven: '2026-12-10' }, { ...context, stored }).nextDue,
  ).toBe('2026-12-31');
  expect(check({ subtype: 'leptospirosis' }, context).nextDue).toBe('2028-01-05');
});

test('a record that is opened and saved is unchanged', () => {
  const stored = aCare(dog, 'other', '2026-12-01', {
    product: 'Flu',
    lot: '7',
    notes: 'Fine',
    repeat: every(1, 'years'),
    nextDue: null,
  });
  expect(check(storedCareDraft(stored), { stored }).value).toEqual(stored);
});

test.each([
  [{ dateGiven: '2027-01-06' }, { dateGiven: 'Can’t be in the future.' }],
  [{ dateGiven: '' }, { dateGiven: 'Must be a real date.' }],
  [{ dateGiven: '0202-01-01' }, { dateGiven: 'Must be in the years 1900 to 2999.' }],
  [{ nextDue: today }, { nextDue: 'Must be after the date given.' }],
  [{ subtype: 'other', product: '  ' }, { product: 'A name is needed.' }],
  [{ notes: 'x'.repeat(1001) }, { notes: 'Must be 1,000 characters or fewer.' }],
  ...['', '0', '1.5', '1000', 'two'].map((text) => [
    { repeat: { every: text, unit: 'days' } },
    { repeat: 'Must be a whole number from 1 to 999.' },
  ]),
])('refuses bad input %#', (draft, errors) => {
  expect(check(draft).value).toBeNull();
  expect(check(draft).errors).toEqual(errors);
});
