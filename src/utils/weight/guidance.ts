import { ADULT_AGE } from '../../config/care';
import { UNITS, type Unit } from '../../config/units';
import { addInterval, type Day } from '../basics/dates';
import { breedOf } from '../model/dogText';
import type { Dog, Weight } from '../model/records';
import { decimalsOf, formatMeasure, toShown } from '../basics/units';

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

export const describeRange = (range: KgRange | null, unit: Unit) =>
  range
    ? `Typical breed range: ${toShown(range.min, unit).toFixed(decimalsOf(range.min, unit))}–${formatMeasure(range.max, unit)}.`
    : 'No breed range.';

/** Compares what the owner sees: the shown unit at the shown precision. */
export function weightLabel({ date, kg }: Pick<Weight, 'date' | 'kg'>, dog: Dog, unit: Unit) {
  if (isPuppy(dog, date)) return PUPPY_NOTE;
  const range = breedRange(dog);
  if (!range) return null;
  if (toShown(kg, unit) < toShown(range.min, unit)) return 'Below range';
  return toShown(kg, unit) > toShown(range.max, unit) ? 'Above range' : 'In range';
}

/** The difference between two weights as they are shown, so that the figures add up on paper. */
export function describeChange(fromKg: number, toKg: number, unit: Unit): string {
  const change = toShown(toKg, unit) - toShown(fromKg, unit);
  if (change === 0) return 'no change';
  const decimals = decimalsOf(Math.min(fromKg, toKg), unit);
  return `${change > 0 ? '+' : '−'}${Math.abs(change).toFixed(decimals)} ${unit}`;
}
