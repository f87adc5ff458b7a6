import { aDog, aWalk } from '../../../tests/support/records';
import { setTimeZone } from '../../../tests/support/time';
import { checkWalks, walkDraft } from './walk';

function check(typed, stored) {
  const context = {
    dogs: [aDog({ id: 'dog' })],
    now: new Date('2027-01-05T10:00:30Z'),
    unit: 'km',
    stored,
  };
  return checkWalks({ ...walkDraft(context, 'dog'), durationMin: '30', ...typed }, context);
}

test('a distance takes a decimal comma, and may be left out', () => {
  expect(['9,5', '0', ' '].map((distanceKm) => check({ distanceKm }).value[0].distanceKm)).toEqual([
    9.5,
    0,
    null,
  ]);
});

test.each([
  [{ distanceKm: '9,5,1' }, { distanceKm: 'Must be a number, such as 9.5 or 9,5.' }],
  [{ distanceKm: '50.1' }, { distanceKm: 'Must be from 0.0 to 50.0 km.' }],
  [{ durationMin: '601' }, { durationMin: 'Must be a whole number from 1 to 600.' }],
  [{ date: '2027-01-06' }, { date: 'Can’t be in the future.' }],
  [{ time: '10:01' }, { time: 'Can’t be in the future.' }],
  [{ time: '' }, { time: 'A time is needed.' }],
])('refuses %j', (typed, errors) => expect(check(typed)).toMatchObject({ value: null, errors }));

test('a walk logged across the date line can be edited on the day before', () => {
  const stored = aWalk(aDog({ id: 'dog' }), '2027-01-06T00:00:17+14:00');
  expect(check({ notes: 'Beach' }, stored).value).toEqual([
    { ...stored, id: undefined, notes: 'Beach' },
  ]);
});

test('clearing a stored walk’s time is refused, not ignored', () => {
  const stored = aWalk(aDog({ id: 'dog' }), '2027-01-04T08:00:00Z');
  expect(check({ time: '' }, stored)).toMatchObject({
    value: null,
    errors: { time: 'A time is needed.' },
  });
});

test('a walk moved to another season takes that season’s offset', () => {
  setTimeZone('America/Los_Angeles');
  const stored = aWalk(aDog({ id: 'dog' }), '2026-12-01T08:00:00-08:00');
  expect(check({ date: '2026-07-01' }, stored).value[0].startedAt).toBe(
    '2026-07-01T08:00:00-07:00',
  );
});
