import { UNITS, type Unit } from '@/config/units';
import { addInterval, daysBetween, type Day } from '@/utils/basics/dates';
import { formatDay, formatMonth, plural } from '@/utils/basics/text';
import { round } from '@/utils/basics/units';
import type { Dog, Weight } from '@/utils/model/records';
import { describeRange, formatWeight, type KgRange } from './guidance';

export type WeightPoint = Pick<Weight, 'date' | 'kg'>;
type Size = { width: number; height: number };
/** `at` runs from 0 to 1 along an axis: left to right, or bottom to top. */
type Tick = { at: number; label: string };
type Label = { x: number; y: number; textAnchor: 'middle' | 'end'; text: string };

const MAX_TICKS = 4;
const STEPS = [0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100];
const MARGIN = { left: 34, top: 24, bottom: 24 };
/** Keeps the first and last points off the edges. */
const INSET = 10;
/** With more points than this, dots would hide the line, so only the latest gets one. */
const MAX_DOTS = 30;
/** The margins leave room for labels of this size. */
export const LABEL_SIZE = 12;

function weightAxis(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max((high - low) * 0.05, high * 0.02);
  const step = STEPS.find((size) => (high - low + 2 * margin) / size <= MAX_TICKS) ?? 100;
  const first = Math.max(0, Math.floor((low - margin) / step));
  const count = Math.ceil((high + margin) / step) - first;
  const place = (value: number) => (value / step - first) / count;
  const ticks = Array.from({ length: count + 1 }, (_, index): Tick => {
    return { at: index / count, label: String(round((first + index) * step, 2)) };
  });
  return { place, ticks };
}

/** Ticks fall on days, on the first of a month or on new year, whichever suits the span. */
function timeAxis(from: Day, to: Day) {
  const span = daysBetween(from, to);
  const place = (day: Day) => (span === 0 ? 0.5 : daysBetween(from, day) / span);
  const [unit, length, origin, label] =
    span > 1100
      ? (['years', 365, `${from.slice(0, 4)}-01-01`, (day: Day) => day.slice(0, 4)] as const)
      : span > 90
        ? (['months', 30, `${from.slice(0, 7)}-01`, formatMonth] as const)
        : (['days', 1, from, formatDay] as const);
  const every = Math.floor(span / length / (unit === 'years' ? MAX_TICKS : 3)) + 1;
  const ticks: Tick[] = [];
  let year = '';
  let day = origin < from ? addInterval(origin, { every: 1, unit }) : origin;
  for (; day <= to; day = addInterval(day, { every, unit })) {
    // Days name their year once, and again when it changes.
    const yearIsKnown = unit === 'days' && day.slice(0, 4) === year;
    ticks.push({ at: place(day), label: yearIsKnown ? label(day).slice(0, -5) : label(day) });
    year = day.slice(0, 4);
  }
  return { place, ticks };
}

/**
 * The shapes of a chart of weights, oldest first, as SVG attributes. The screen and the page only
 * colour them. Null when there are no weights.
 */
export function layOutChart(
  weights: WeightPoint[],
  range: KgRange | null,
  dog: Dog,
  unit: Unit,
  { width, height }: Size,
) {
  const [first, last] = [weights[0], weights.at(-1)];
  if (!first || !last) return null;
  const kgs = weights.map(({ kg }) => kg);
  const [lowest, highest] = [Math.min(...kgs), Math.max(...kgs)];
  const { factor } = UNITS[unit];
  const time = timeAxis(first.date, last.date);
  const weight = weightAxis(
    [lowest, highest, ...(range ? [range.min, range.max] : [])].map((kg) => kg / factor),
  );
  const { left, top, bottom } = MARGIN;
  const x = (share: number) => round(left + INSET + share * (width - left - 2 * INSET), 1);
  const y = (share: number) => round(top + (1 - share) * (height - top - bottom), 1);
  const level = (kg: number) => y(weight.place(kg / factor));
  const points = weights.map(({ date, kg }) => ({ cx: x(time.place(date)), cy: level(kg), r: 4 }));

  const beside = (text: string, y: number): Label => ({ x: left - 6, y, textAnchor: 'end', text });
  function below({ at, label: text }: Tick): Label {
    const halfWidth = text.length * LABEL_SIZE * 0.3;
    return { x: Math.min(x(at), width - halfWidth), y: height - 4, textAnchor: 'middle', text };
  }
  const figures = weight.ticks.map(({ at, label }) => beside(label, y(at) + 4));
  const labels = [beside(unit, 10), ...figures, ...time.ticks.map(below)];

  const reading = ({ kg, date }: WeightPoint) =>
    `${formatWeight(kg, dog, unit)} on ${formatDay(date)}`;
  const course =
    first === last
      ? reading(first)
      : `from ${reading(first)} to ${reading(last)}. Lowest ${formatWeight(lowest, dog, unit)}, highest ${formatWeight(highest, dog, unit)}`;
  const band = range ? ` ${describeRange(dog, unit, weights)}` : '';
  return {
    band: range && {
      x: left,
      y: level(range.max),
      width: width - left,
      height: level(range.min) - level(range.max),
    },
    grid: [
      ...weight.ticks.map(({ at }) => `M${left} ${y(at)}H${width}`),
      ...time.ticks.map(({ at }) => `M${x(at)} ${y(0)}v5`),
    ].join(''),
    labels,
    line: points.map(({ cx, cy }) => `${cx},${cy}`).join(' '),
    dots: points.length > MAX_DOTS ? points.slice(-1) : points,
    description: `Weight chart. ${plural(weights.length, 'weight')}, ${course}.${band}`,
  };
}

export type Chart = NonNullable<ReturnType<typeof layOutChart>>;
