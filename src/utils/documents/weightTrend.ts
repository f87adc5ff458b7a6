import type { Unit } from '@/config/units';
import { formatDay } from '@/utils/basics/text';
import type { Dog } from '@/utils/model/records';
import { layOutChart, type Chart, type WeightPoint } from '@/utils/weight/chart';
import {
  breedRange,
  describeChange,
  describeRange,
  formatWeight,
  GUIDANCE_NOTE,
  isPuppy,
  PUPPY_NOTE,
  weightLabel,
} from '@/utils/weight/guidance';
import { bold, lead, markup, paragraph, table } from './html';

const SIZE = { width: 760, height: 180 };
/** A longer table is set in two columns. */
const SHORT_TABLE = 6;

function draw({ band, grid, labels, line, dots, description }: Chart) {
  return markup`<svg role="img" aria-label="${description}" viewBox="0 0 ${SIZE.width} ${SIZE.height}">${[
    band &&
      markup`<rect x="${band.x}" y="${band.y}" width="${band.width}" height="${band.height}"/>`,
    markup`<path d="${grid}"/><polyline points="${line}"/>`,
    dots.map(({ cx, cy, r }) => markup`<circle cx="${cx}" cy="${cy}" r="${r}"/>`),
    labels.map(
      ({ x, y, textAnchor, text }) =>
        markup`<text x="${x}" y="${y}" text-anchor="${textAnchor}">${text}</text>`,
    ),
  ]}</svg>`;
}

/** `weights` run oldest first. */
export function weightTrend(weights: WeightPoint[], dog: Dog, unit: Unit) {
  const [first, last] = [weights[0], weights.at(-1)];
  if (!first || !last) return paragraph('No weight was logged in this period.');
  // An adult's band would flatten a puppy's line, and make it look underweight.
  const range = isPuppy(dog, last.date) ? null : breedRange(dog);
  const chart = first.date !== last.date && layOutChart(weights, range, dog, unit, SIZE);
  const rows = weights.map((weight, index) => {
    const before = weights[index - 1];
    return {
      cells: [
        formatDay(weight.date),
        formatWeight(weight.kg, dog, unit),
        before && describeChange(before.kg, weight.kg, dog, unit),
        isPuppy(dog, weight.date) ? 'Puppy' : weightLabel(weight, dog),
      ],
    };
  });
  const list = table({ Date: 27, Weight: 22, Change: 24, Guidance: 27 }, rows.reverse());
  return [
    lead(
      chart && [
        bold(`From ${formatWeight(first.kg, dog, unit)} to ${formatWeight(last.kg, dog, unit)}`),
        ` (${describeChange(first.kg, last.kg, dog, unit)}). `,
      ],
      range && `${describeRange(dog, unit, weights)} ${GUIDANCE_NOTE} `,
      isPuppy(dog, first.date) && `${PUPPY_NOTE}.`,
    ),
    chart && draw(chart),
    rows.length > SHORT_TABLE ? markup`<div class="halves">${list}</div>` : list,
  ];
}
