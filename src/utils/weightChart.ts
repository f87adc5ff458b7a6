import { UNITS, type Unit } from '../config/units';
import { addInterval, formatDay, formatMonth, type Day } from './dates';
import type { Weight } from './records';
import { plural } from './text';
import { formatMeasure, round } from './units';
import { describeRange, type KgRange } from './weightGuidance';

export type WeightPoint = Pick<Weight, 'date' | 'kg'>;
/** `at` runs from 0 to 1 along an axis: left to right, or bottom to top. */
type Tick = { at: number; label: string };

const MAX_TICKS = 4;
const STEPS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100];

/** Days since 1970. A bare date parses as UTC, where every day is as long as the next. */
const dayNumber = (day: Day) => Date.parse(day) / 86_400_000;

function weightAxis(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max((high - low) * 0.05, high * 0.02);
  const step = STEPS.find((size) => (high - low + 2 * margin) / size <= MAX_TICKS) ?? 100;
  const first = Math.max(0, Math.floor((low - margin) / step));
  const count = Math.ceil((high + margin) / step) - first;
  const place = (value: number) => (value / step - first) / count;
  const ticks = Array.from({ length: count + 1 }, (_, index): Tick => {
    return { at: index / count, label: String(round((first + index) * step, 1)) };
  });
  return { place, ticks };
}

/** Ticks fall on days, on the first of a month or on new year, whichever suits the span. */
function timeAxis(from: Day, to: Day) {
  const start = dayNumber(from);
  const span = dayNumber(to) - start;
  const place = (day: Day) => (span === 0 ? 0.5 : (dayNumber(day) - start) / span);
  const [unit, length, origin, label] =
    span > 1100
      ? (['years', 365, `${from.slice(0, 4)}-01-01`, (day: Day) => day.slice(0, 4)] as const)
      : span > 90
        ? (['months', 30, `${from.slice(0, 7)}-01`, formatMonth] as const)
        : (['days', 1, from, (day: Day) => formatDay(day).slice(0, -5)] as const);
  const every = Math.floor(span / length / (unit === 'months' ? 3 : MAX_TICKS)) + 1;
  const ticks: Tick[] = [];
  let day = origin < from ? addInterval(origin, { every: 1, unit }) : origin;
  for (; day <= to; day = addInterval(day, { every, unit })) {
    ticks.push({ at: place(day), label: span === 0 ? formatDay(day) : label(day) });
  }
  return { place, ticks };
}

/** Lays out weights, oldest first, in the unit square. Null when there are none. */
export function layOutChart(weights: WeightPoint[], range: KgRange | null, unit: Unit) {
  const [first, last] = [weights[0], weights.at(-1)];
  if (!first || !last) return null;
  const kgs = weights.map(({ kg }) => kg);
  const [lowest, highest] = [Math.min(...kgs), Math.max(...kgs)];
  const { factor } = UNITS[unit];
  const x = timeAxis(first.date, last.date);
  const y = weightAxis(
    [lowest, highest, ...(range ? [range.min, range.max] : [])].map((kg) => kg / factor),
  );
  const reading = ({ kg, date }: WeightPoint) => `${formatMeasure(kg, unit)} on ${formatDay(date)}`;
  const course =
    first === last
      ? reading(first)
      : `from ${reading(first)} to ${reading(last)}. Lowest ${formatMeasure(lowest, unit)}, highest ${formatMeasure(highest, unit)}`;
  return {
    points: weights.map(({ date, kg }) => ({ x: x.place(date), y: y.place(kg / factor) })),
    band: range && { bottom: y.place(range.min / factor), top: y.place(range.max / factor) },
    xTicks: x.ticks,
    yTicks: y.ticks,
    description: `Weight chart. ${plural(weights.length, 'weight')}, ${course}. ${describeRange(range, unit)}`,
  };
}
