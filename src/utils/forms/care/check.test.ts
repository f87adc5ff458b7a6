import { aCare, aDog, every, planOf, seriesOf } from '../../../../tests/support/records';
import { checkCare } from './check';
import { newCareDraft, nextDoseDraft, storedCareDraft } from './draft';

const now = { day: '2027-01-05', time: '10:00' };
const dog = aDog({ birthDate: '2026-09-10' });

const check = (draft, { others = [], stored } = {}) =>
  checkCare(
    { ...newCareDraft(now), ...draft },
    {
      id: 'new',
      createdAt: '2027-01-05T10:00:00.000Z',
      now,
      dog,
      stored,
      storedPlan: stored && planOf(stored),
      series: new Map(
        others.map((record) => seriesOf(record, now.day)).map((one) => [one.key, one]),
      ),
    },
  );
const nextAfter = (last, draft) =>
  check({ ...nextDoseDraft(now, last), ...draft }, { others: [last] });
const medication = { type: 'medication', subtype: null, product: 'Apoquel' };

test('the next dose works a default interval out afresh, and keeps the owner’s own', () => {
  expect(nextAfter(aCare(dog, 'dhpp', '2026-12-15')).value.record.nextDue).toBe('2028-01-05');
  const yearly = aCare(dog, 'bordetella', '2026-12-01', {
    repeat: every(1, 'years'),
    nextDue: '2027-01-09',
  });
  expect(nextAfter(yearly).value.record).toMatchObject({
    nextDue: '2028-01-05',
    nextDueOverridden: false,
  });
});

test('a course that no rule ends runs until its last dose is marked', () => {
  const first = aCare(dog, 'bordetella', '2026-12-15', { repeat: every(3, 'weeks') });
  expect(nextAfter(first).value.record.nextDue).toBe('2027-01-26');
  expect(nextAfter(first, { inCourse: false }).value).toMatchObject({
    record: { nextDue: '2027-07-05' },
    plan: { repeat: null },
  });
});

test('a new dose leaves a medication’s reminders stopped', () => {
  const last = aCare(dog, 'medication', '2027-01-01', {
    product: 'Apoquel',
    repeat: every(1, 'days'),
    plan: { stopped: true },
  });
  expect(nextAfter(last).value.plan).toEqual(planOf(last));
});

test('a forgotten last pill does not reopen a finished course', () => {
  const last = aCare(dog, 'medication', '2027-01-04', {
    product: 'Apoquel',
    timeGiven: '08:00',
    plan: { times: ['08:00', '20:00'], finished: true },
  });
  expect(nextAfter(last, { dateGiven: '2027-01-04', timeGiven: '20:00' }).value.plan).toEqual(
    planOf(last),
  );
});

test('an earlier dose changes nothing of the plan', () => {
  const last = aCare(dog, 'dental', '2026-12-01', {
    plan: { stopped: true, movedTo: '2027-02-01', movedOn: now.day },
  });
  expect(nextAfter(last, { dateGiven: '2026-11-01', nextDue: null }).value.plan).toEqual(
    planOf(last),
  );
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
    nextDue: null,
  }),
  aCare(dog, 'medication', '2026-12-01', { product: 'Unknown' }),
  aCare(dog, 'medication', '2026-12-01', {
    product: 'Stopped',
    repeat: every(1, 'days'),
    nextDue: null,
    plan: { finished: null },
  }),
  aCare(dog, 'medication', '2026-12-01', {
    product: 'Timed',
    timeGiven: '08:05',
    plan: { times: ['08:00'], lastDay: '2026-12-09' },
  }),
])('$product, opened and saved, is unchanged with its plan', (stored) => {
  expect(check(storedCareDraft(stored), { stored }).value).toEqual({
    record: stored,
    plan: planOf(stored),
  });
});

test.each([
  [{ dateGiven: '2027-01-06' }, { dateGiven: 'Can’t be in the future.' }],
  [{ dateGiven: '' }, { dateGiven: 'Must be a real date.' }],
  [{ dateGiven: '0202-01-01' }, { dateGiven: 'Must be in the years 1900 to 2999.' }],
  [{ nextDue: now.day }, { nextDue: 'Must be after the date given.' }],
  [{ subtype: 'other', product: '  ' }, { product: 'A name is needed.' }],
  [{ notes: 'x'.repeat(1001) }, { notes: 'Must be 1,000 characters or fewer.' }],
  ...['', '0', '1.5', '1000', 'two'].map((text) => [
    { repeat: { every: text, unit: 'days' } },
    { repeat: 'Must be a whole number from 1 to 999.' },
  ]),
  [medication, { rhythm: 'Choose one.' }],
  [{ ...medication, rhythm: 'interval' }, { repeat: 'Must be a whole number from 1 to 999.' }],
  [
    { ...medication, rhythm: 'daily', times: ['08:00', '08:00'] },
    { times: 'Each must be a different time.' },
  ],
  [
    { ...medication, rhythm: 'daily', timeGiven: '10:01' },
    { timeGiven: 'Can’t be in the future.' },
  ],
  [
    { ...medication, rhythm: 'daily', lastDay: { by: 'days', text: '0' } },
    { lastDay: 'Must be a whole number from 1 to 999.' },
  ],
  [
    { ...medication, rhythm: 'daily', lastDay: { by: 'date', text: '2027-01-04' } },
    { lastDay: 'Can’t be before the date given.' },
  ],
])('refuses bad input %#', (draft, errors) => {
  expect(check(draft).value).toBeNull();
  expect(check(draft).errors).toEqual(errors);
});
