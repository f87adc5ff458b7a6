import * as fc from 'fast-check';
import { dayBetween, daysLater, utcDay } from '../../../tests/support/arbitraries';
import { setTimeZone, ZONES } from '../../../tests/support/time';
import { addDays, addInterval, daysBetween, offsetAt, toDay, toMoment } from './dates';
import { formatDay } from './text';

const day = dayBetween('2000-01-01', '2045-12-31');
const runs = { numRuns: 500 };

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  test('a day comes back from any time of it', () => {
    const time = fc.constantFrom('00:00', '02:30', '12:00', '23:59');
    fc.assert(
      fc.property(day, time, (start, at) => toDay(toMoment(start, at)) === start),
      runs,
    );
  });

  test('days and weeks count calendar days', () => {
    fc.assert(
      fc.property(day, fc.integer({ min: -999, max: 999 }), (start, count) => {
        expect(addDays(start, count)).toBe(daysLater(start, count));
        expect(addInterval(start, { every: count, unit: 'weeks' })).toBe(
          daysLater(start, count * 7),
        );
        expect(daysBetween(start, daysLater(start, count))).toBe(count);
      }),
      runs,
    );
  });

  test('months and years keep the day, or stop at the month’s end', () => {
    fc.assert(
      fc.property(
        day,
        fc.integer({ min: 1, max: 60 }),
        fc.constantFrom('months', 'years'),
        (start, every, unit) => {
          const [year, month, date] = start.split('-').map(Number);
          const target = month + every * (unit === 'years' ? 12 : 1);
          const [sameDay, monthEnd] = [utcDay(year, target, date), utcDay(year, target + 1, 0)];
          expect(addInterval(start, { every, unit })).toBe(sameDay < monthEnd ? sameDay : monthEnd);
        },
      ),
      runs,
    );
  });
});

test('the offset is that of the moment', () => {
  setTimeZone('America/Los_Angeles');
  expect([offsetAt('2027-01-05', '20:25'), offsetAt('2027-07-05', '20:25')]).toEqual([
    '-08:00',
    '-07:00',
  ]);
});

test('the month is spelled', () => expect(formatDay('2024-03-01')).toBe('1 Mar 2024'));
