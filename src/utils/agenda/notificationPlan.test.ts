import * as fc from 'fast-check';
import { dayBetween, daysLater } from '../../../tests/support/arbitraries';
import { aCare, aDog, every, seriesOf, SETTINGS } from '../../../tests/support/records';
import { setTimeZone, ZONES } from '../../../tests/support/time';
import { planNotifications } from './notificationPlan';

const dog = aDog();

const plan = (records, settings, now, dogs = [dog]) =>
  planNotifications(
    records.map((record) => seriesOf(record, '2028-01-01')),
    dogs,
    { ...SETTINGS, ...settings },
    { now: new Date(now), hour12: false, sleeps: false },
  ).notices;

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
        const notices = plan(due, { leadDays, reminderHour }, now);
        expect(notices.map(({ at }) => clock.format(at))).toEqual(
          [...new Set(expected)].slice(0, 60),
        );
        expect(new Set(notices.map(({ id }) => id)).size).toBe(notices.length);
      },
    ),
  );
});

test('an hour that summer time skips becomes the next one', () => {
  setTimeZone('Europe/Berlin');
  const [{ at }] = plan([aCare(dog, 'dental', '2026-03-31')], { reminderHour: 2 }, 0);
  expect(at.toISOString()).toBe('2027-03-28T01:00:00.000Z');
});

test('one dog’s at the same moment are one notification, under the same identifier each time', () => {
  const otis = aDog({ name: 'Otis' });
  const care = [
    aCare(dog, 'dental', '2026-03-31'),
    aCare(dog, 'checkup', '2026-03-31'),
    aCare(otis, 'dental', '2026-03-31'),
  ];
  const [first, again] = [0, 1e12].map((now) => plan(care, {}, now, [dog, otis]));
  expect(first).toMatchObject([
    {
      title: 'Biscuit: Dental and Check-up',
      body: 'Dental: Due 31 Mar 2027\nCheck-up: Due 31 Mar 2027',
    },
    { title: 'Otis: Dental' },
  ]);
  expect(again).toEqual(first);
});
