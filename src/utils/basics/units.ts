import { LIMITS } from '@/config/limits';
import { DECIMAL_MARKS, SMALL_KG, UNITS, ZEROS, type Unit } from '@/config/units';

/** Rounds as on paper: the nudge keeps 1.005, a hair less in binary, from going down. */
export const round = (value: number, decimals: number) =>
  Math.round(value * 10 ** decimals + 1e-7) / 10 ** decimals;

export const toStored = (shown: number, unit: Unit) =>
  round(shown * UNITS[unit].factor, UNITS[unit].keep);

const isSmall = (stored: number, unit: Unit) => unit === 'kg' && round(stored, 2) < SMALL_KG;

export const decimalsOf = (stored: number, unit: Unit) =>
  isSmall(stored, unit) ? 2 : UNITS[unit].show;

export const toShown = (stored: number, unit: Unit) =>
  round(stored / UNITS[unit].factor, decimalsOf(stored, unit));

/** At least one decimal, so that 22 lb reads "22.0". */
export const formatNumber = (shown: number) =>
  shown.toFixed(Number.isInteger(round(shown * 10, 3)) ? 1 : 2);

export function formatMeasure(stored: number, unit: Unit): string {
  const shown = toShown(stored, unit);
  return `${isSmall(stored, unit) ? shown.toFixed(2) : formatNumber(shown)} ${unit}`;
}

/** Rewrites any keypad's digits and decimal mark as 0–9 and a point. */
const toPlainDigits = (text: string) =>
  Array.from(text.trim(), (character) => {
    const code = character.codePointAt(0) ?? 0;
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    if (zero) return code - zero;
    return DECIMAL_MARKS.includes(character) ? '.' : character;
  }).join('');

/** A number with a decimal point or a decimal comma, in the digits of any keypad, or NaN. */
export function parseNumber(text: string): number {
  const plain = toPlainDigits(text);
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(plain) ? +plain : NaN;
}

/** A whole number, or NaN. "1,000" is not taken for 1. */
export const parseWhole = (text: string) =>
  /\.\d{3}/.test(toPlainDigits(text)) ? NaN : parseNumber(text);

export function isWithinLimits(shown: number, unit: Unit): boolean {
  const { min, max } = LIMITS[UNITS[unit].stored];
  const stored = toStored(shown, unit);
  return shown >= 0 && stored >= min && stored <= max;
}

/** The limits to one decimal in the owner's unit, moved inward until they are accepted. */
export function describeLimits(unit: Unit): string {
  const { min, max } = LIMITS[UNITS[unit].stored];
  const inward = (limit: number, step: number) => {
    const shown = round(limit / UNITS[unit].factor, 1);
    return (isWithinLimits(shown, unit) ? shown : shown + step).toFixed(1);
  };
  return `${inward(min, 0.1)} to ${inward(max, -0.1)} ${unit}`;
}
