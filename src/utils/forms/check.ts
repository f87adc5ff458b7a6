import type * as z from 'zod/mini';
import type { Repeat } from '@/config/care';
import type { Unit } from '@/config/units';
import { formatDay, type Day } from '@/utils/basics/dates';
import {
  describeLimits,
  formatNumber,
  isWithinLimits,
  parseNumber,
  parseWhole,
  toShown,
  toStored,
} from '@/utils/basics/units';
import { repeatSchema } from '@/utils/model/care';
import { daySchema } from '@/utils/model/fields';
import type { Dog } from '@/utils/model/records';

export type FieldErrors = Partial<Record<string, string>>;
/** `value` is null while any field has an error. */
export type Checked<T> = { value: T | null; errors: FieldErrors };

/** Checks a form's record against its schema. The form's own errors come before the schema's. */
export function checkRecord<T>(
  schema: z.ZodMiniType<T>,
  record: unknown,
  ownErrors: FieldErrors,
): Checked<T> {
  const result = schema.safeParse(record);
  const errors = Object.fromEntries(Object.entries(ownErrors).filter(([, error]) => error));
  for (const issue of result.error?.issues ?? []) errors[String(issue.path[0])] ??= issue.message;
  return { value: result.success && Object.keys(errors).length === 0 ? result.data : null, errors };
}

/** For a day that is needed. */
export const dayError = (day: Day | null) =>
  day === null ? 'Choose a day.' : daySchema.safeParse(day).error?.issues[0]?.message;

export const hasErrors = (errors: FieldErrors) => Object.values(errors).some(Boolean);

export const CHOOSE = 'Choose one.';
export const IN_THE_FUTURE = 'Can’t be in the future.';

/** A stored day is let through: it may lie ahead after a flight over the date line. */
export const futureError = (day: Day | null, today: Day, stored?: Day | null) =>
  day !== null && day > today && day !== stored ? IN_THE_FUTURE : undefined;

type EntryDateContext = {
  today: Day;
  dog: Pick<Dog, 'name' | 'birthDate' | 'birthEstimated'>;
  stored?: Day | null;
};

/** An entry lies between its dog's birth and today. A stored day is let through here too. */
export function entryDateError(day: Day | null, { today, dog, stored }: EntryDateContext) {
  const { name, birthDate, birthEstimated } = dog;
  if (!day || day === stored || !birthDate || day >= birthDate)
    return futureError(day, today, stored);
  return birthEstimated
    ? `Can’t be before ${name}’s estimated birth date, ${formatDay(birthDate)}. Edit the dog to change that.`
    : `Can’t be before ${name} was born, on ${formatDay(birthDate)}.`;
}

export const textOrNull = (text: string) => text.trim() || null;

export const measureText = (stored: number | null | undefined, unit: Unit) =>
  typeof stored === 'number' ? formatNumber(toShown(stored, unit)) : '';

/** Reads a weight or distance in the owner's unit. Text that was not edited keeps the stored value. */
export function readMeasure(
  text: string,
  unit: Unit,
  stored: number | null | undefined,
): { value: number; error?: string } {
  if (typeof stored === 'number' && text === measureText(stored, unit)) return { value: stored };
  const shown = parseNumber(text);
  const value = toStored(shown, unit);
  if (Number.isNaN(shown)) return { value, error: 'Must be a number, such as 9.5 or 9,5.' };
  return isWithinLimits(shown, unit)
    ? { value }
    : { value, error: `Must be from ${describeLimits(unit)}.` };
}

/** An interval as typed. */
export type RepeatDraft = { every: string; unit: Repeat['unit'] };

export const repeatDraft = ({ every, unit }: Repeat): RepeatDraft => ({
  every: String(every),
  unit,
});

/** A count of days, doses or intervals. */
export function readCount(text: string): { count: number; error?: string } {
  const count = parseWhole(text);
  return { count, error: repeatSchema.shape.every.safeParse(count).error?.issues[0]?.message };
}

export function readRepeat({ every, unit }: RepeatDraft) {
  const { count, error } = readCount(every);
  return { repeat: error ? null : { every: count, unit }, error };
}
