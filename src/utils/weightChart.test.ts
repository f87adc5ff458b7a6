import * as fc from 'fast-check';
import { daysLater } from '../../tests/support/arbitraries';
import { layOutChart } from './weightChart';

test('points are spaced by time, not by count', () => {
  const { points } = layOutChart(
    ['2026-01-01', '2026-01-02', '2026-01-11'].map((date) => ({ date, kg: 10 })),
    null,
    'kg',
  );
  expect(points.map(({ x }) => x)).toEqual([0, 0.1, 1]);
});

test('any weights and band fit the frame, with a few distinct ticks on each axis', () => {
  const kg = fc.integer({ min: 50, max: 12000 }).map((hundredths) => hundredths / 100);
  const weights = fc.array(fc.tuple(fc.oneof(fc.nat(100), fc.nat(6000)), kg), { minLength: 1 });
  fc.assert(
    fc.property(
      weights,
      fc.option(fc.constant({ min: 6.8, max: 13.6 })),
      fc.constantFrom('kg', 'lb'),
      (taken, range, unit) => {
        const series = taken
          .sort(([a], [b]) => a - b)
          .map(([day, value]) => ({ date: daysLater('2012-01-20', day), kg: value }));
        const { points, band, xTicks, yTicks } = layOutChart(series, range, unit);
        const places = [
          ...points.flatMap(Object.values),
          ...Object.values(band ?? {}),
          ...xTicks.map(({ at }) => at),
        ];
        expect(places.filter((place) => !(place >= 0 && place <= 1))).toEqual([]);
        for (const [ticks, most] of [
          [xTicks, 5],
          [yTicks, 7],
        ]) {
          expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length);
          expect(ticks.length).toBeGreaterThan(0);
          expect(ticks.length).toBeLessThanOrEqual(most);
        }
      },
    ),
    { numRuns: 1000 },
  );
});
