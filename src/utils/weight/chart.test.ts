import * as fc from 'fast-check';
import { daysLater } from '../../../tests/support/arbitraries';
import { aDog } from '../../../tests/support/records';
import { LABEL_SIZE, layOutChart } from './chart';

const chartOf = (days) =>
  layOutChart(
    days.map((date) => ({ date, kg: 10 })),
    null,
    aDog(),
    'kg',
    { width: 354, height: 200 },
  );
const timeLabels = ({ labels }) => labels.filter(({ textAnchor }) => textAnchor === 'middle');

test('points are spaced by time, not by count', () => {
  const { dots } = chartOf(['2026-01-01', '2026-01-02', '2026-01-11']);
  expect(dots.map(({ cx }) => cx - dots[0].cx)).toEqual([0, 30, 300]);
});

test('a short chart names its year, and the next when it begins', () => {
  const texts = (...days) => timeLabels(chartOf(days)).map(({ text }) => text);
  expect(texts('2024-03-01', '2024-03-21')).toEqual(['1 Mar 2024', '8 Mar', '15 Mar']);
  expect(texts('2026-12-20', '2027-01-09')).toEqual(['20 Dec 2026', '27 Dec', '3 Jan 2027']);
});

test('any weights and band fit any frame, under labels that differ and keep apart', () => {
  const kg = fc.integer({ min: 50, max: 12000 }).map((hundredths) => hundredths / 100);
  const weights = fc.array(fc.tuple(fc.oneof(fc.nat(100), fc.nat(6000)), kg), { minLength: 1 });
  fc.assert(
    fc.property(
      weights,
      fc.option(fc.constant({ min: 6.8, max: 13.6 })),
      fc.constantFrom('kg', 'lb'),
      fc.integer({ min: 256, max: 800 }),
      (taken, range, unit, width) => {
        const series = taken
          .sort(([a], [b]) => a - b)
          .map(([day, value]) => ({ date: daysLater('2012-01-20', day), kg: value }));
        const chart = layOutChart(series, range, aDog(), unit, { width, height: 200 });
        const { dots, band, labels } = chart;
        const places = [
          ...dots.map(({ cx, cy }) => [cx, cy]),
          ...labels.map(({ x, y }) => [x, y]),
          ...(band
            ? [
                [band.x, band.y],
                [band.x + band.width, band.y + band.height],
              ]
            : []),
        ];
        expect(places.filter(([x, y]) => !(x >= 0 && x <= width && y >= 0 && y <= 200))).toEqual(
          [],
        );
        expect(new Set(labels.map(({ text }) => text)).size).toBe(labels.length);
        const half = ({ text }) => text.length * LABEL_SIZE * 0.27;
        const along = timeLabels(chart);
        expect(along).not.toEqual([]);
        along.slice(1).forEach((label, index) => {
          expect(label.x - half(label)).toBeGreaterThan(along[index].x + half(along[index]));
        });
      },
    ),
    { numRuns: 1000 },
  );
});
