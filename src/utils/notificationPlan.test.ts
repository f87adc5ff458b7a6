import * as fc from 'fast-check';
import { dayBetween, daysLater } from '../../tests/support/arbitraries';
import { aCare, aDog, every, SETTINGS } from '../../tests/support/records';
import { setTimeZone, ZONES } from '../../tests/support/time';
import { planReminders } from './reminderPlan';

const dog = aDog();

test.each(ZONES)('in %s, the plan is the nearest 60 future moments at the local hour', (zone) => {
  setTimeZone(zone);
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone: zone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const series = fc.tuple(
    dayBetween('2027-01-01', '2027-12-31'),
    fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 1, max: 400 })),
  );
  fc.assert(
    fc.property(
      fc.array(series, { maxLength: 120, size: 'max' }),
      fc.constantFrom(0, 1, 3, 7),
      // Earlier hours can be skipped by summer time, which the next test covers.
      fc.integer({ min: 3, max: 22 }),
      fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2027, 8, 1) }),
      (doses, leadDays, reminderHour, now) => {
        const due = doses.map(([given, days], index) =>
          aCare(dog, 'medication', given, {
            product: `Pill ${index}`,
            repeat: every(days, 'days'),
          }),
        );
        const expected = doses
          .map(([given, days]) => daysLater(given, days > leadDays ? days - leadDays : days))
          .map((day) => `${day} ${String(reminderHour).padStart(2, '0')}:00`)
          .filter((moment) => moment > clock.format(now))
          .sort();
        const plan = planReminders(due, [dog], { leadDays, reminderHour }, new Date(now));
        expect(plan.map(({ at }) => clock.format(at))).toEqual(expected.slice(0, 60));
        expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
      },
    ),
  );
});

test('an hour that summer time skips becomes the next one', () => {
  setTimeZone('Europe/Berlin');
  const [{ at }] = planReminders(
    [aCare(dog, 'dental', '2026-03-31')],
    [dog],
    { ...SETTINGS, reminderHour: 2 },
    new Date(0),
  );
  expect(at.toISOString()).toBe('2027-03-28T01:00:00.000Z');
});

test('a series keeps its identifier from dose to dose', () => {
  const [first, second] = ['rabies_1yr', 'rabies_3yr'].map(
    (what) => planReminders([aCare(dog, what, '2026-01-01')], [dog], SETTINGS, new Date(0))[0],
  );
  expect(second.id).toBe(first.id);
});
