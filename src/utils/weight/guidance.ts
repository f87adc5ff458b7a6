import { ADULT_AGE } from '@/config/care';
import { UNITS, type Unit } from '@/config/units';
import { addInterval, type Day } from '@/utils/basics/dates';
import { decimalsOf, round, toShown } from '@/utils/basics/units';
import { breedOf } from '@/utils/model/dogText';
import type { Dog, Weight } from '@/utils/model/records';

export type KgRange = { min: number; max: number };

export const PUPPY_NOTE = 'Puppy: adult ranges may not apply';
export const GUIDANCE_NOTE = 'This is guidance only, not a diagnosis.';

export const isPuppy = ({ birthDate }: Dog, day: Day) =>
  birthDate !== null && day < addInterval(birthDate, ADULT_AGE);

export function breedRange(dog: Dog): KgRange | null {
  const breed = breedOf(dog);
  if (!breed) return null;
  const pounds = dog.sex === 'unknown' ? [...breed.male, ...breed.female] : breed[dog.sex];
  return { min: Math.min(...pounds) * UNITS.lb.factor, max: Math.max(...pounds) * UNITS.lb.factor };
}

/** Weights are stored in hundredths of a kg, and their limits are compared and shown as such. */
const inHundredths = ({ min, max }: KgRange) => ({ min: round(min, 2), max: round(max, 2) });

/** In pounds, that is the breed standard's own figure. */
function shownRange(range: KgRange, unit: Unit): KgRange {
  if (unit === 'kg') return inHundredths(range);
  return { min: toShown(range.min, unit), max: toShown(range.max, unit) };
}

function placeIn({ min, max }: KgRange, value: number) {
  if (value < min) return 'Below range';
  return value > max ? 'Above range' : 'In range';
}

const labelOf = (kg: number, range: KgRange) => placeIn(inHundredths(range), round(kg, 2));

/** It is the same in both units. */
export function weightLabel({ date, kg }: Pick<Weight, 'date' | 'kg'>, dog: Dog) {
  if (isPuppy(dog, date)) return PUPPY_NOTE;
  const range = breedRange(dog);
  return range && labelOf(kg, range);
}

/** A weight's figure has a second decimal where one would contradict its label. */
function figureOf(kg: number, dog: Dog, unit: Unit) {
  const range = breedRange(dog);
  const contradicts =
    range && placeIn(shownRange(range, unit), toShown(kg, unit)) !== labelOf(kg, range);
  const decimals = contradicts ? 2 : decimalsOf(kg, unit);
  return { value: round(kg / UNITS[unit].factor, decimals), decimals };
}

/** With one decimal at most, unless that would contradict the label of one of the `weights` shown with it. */
export function describeRange(dog: Dog, unit: Unit, weights: Pick<Weight, 'kg'>[]): string {
  const range = breedRange(dog);
  if (!range) return 'No breed range.';
  const exact = shownRange(range, unit);
  const brief = { min: round(exact.min, 1), max: round(exact.max, 1) };
  const agrees = weights.every(
    ({ kg }) => placeIn(brief, figureOf(kg, dog, unit).value) === labelOf(kg, range),
  );
  const { min, max } = agrees ? brief : exact;
  return `Typical breed range: ${min}–${max} ${unit}.`;
}

export function weightFigure(kg: number, dog: Dog, unit: Unit): string {
  const { value, decimals } = figureOf(kg, dog, unit);
  return value.toFixed(decimals);
}

export const formatWeight = (kg: number, dog: Dog, unit: Unit) =>
  `${weightFigure(kg, dog, unit)} ${unit}`;

/** The difference between two weights as they are shown, so that the figures add up on paper. */
export function describeChange(fromKg: number, toKg: number, dog: Dog, unit: Unit): string {
  const [from, to] = [figureOf(fromKg, dog, unit), figureOf(toKg, dog, unit)];
  const change = to.value - from.value;
  if (change === 0) return 'no change';
  const decimals = Math.max(from.decimals, to.decimals);
  return `${change > 0 ? '+' : '−'}${Math.abs(change).toFixed(decimals)} ${unit}`;
}
