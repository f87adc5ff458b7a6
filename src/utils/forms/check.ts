import type * as z from 'zod/mini';
import type { Repeat } from '@/config/care';
import type { Unit } from '@/config/units';
import {
  describeLimits,
  isWithinLimits,
  parseNumber,
  parseWhole,
  toStored,
} from '@/utils/basics/units';
import { repeatSchema } from '@/utils/model/care';

export type FieldErrors = Partial<Record<string, string>>;
/** What a new record takes from the moment at which its form was opened. */
export type Identity = { id: string; createdAt: string };

/** `value` is null while any field has an error. */
export type Checked<T> = { value: T | null; errors: FieldErrors };

/** Checks a form's record against its schema. The form's own errors come before the schema's. */
export function checkRecord<T>(schema: z.ZodMiniType<T>, record: unknown, ownErrors: FieldErrors) {
  const result = schema.safeParse(record);
  const errors: FieldErrors = Object.fromEntries(
    Object.entries(ownErrors).filter(([, error]) => error),
  );
  for (const issue of result.error?.issues ?? []) errors[String(issue.path[0])] ??= issue.message;
  return { value: result.success && Object.keys(errors).length === 0 ? result.data : null, errors };
}

export const hasErrors = (errors: FieldErrors) => Object.values(errors).some(Boolean);

export const CHOOSE = 'Choose one.';
export const textOrNull = (text: string) => text.trim() || null;

/** Reads a weight or distance in the owner's unit. */
export function readMeasure(text: string, unit: Unit): { value: number; error?: string } {
  const shown = parseNumber(text);
  const value = toStored(shown, unit);
  if (Number.isNaN(shown)) return { value, error: 'Must be a number, such as 9.5 or 9,5.' };
  return isWithinLimits(shown, unit)
    ? { value }
    : { value, error: `Must be from ${describeLimits(unit)}.` };
}

/** An interval as typed. */
export type RepeatDraft = { every: string; unit: Repeat['unit'] };

export const repeatDraft = ({ every, unit }: Repeat) => ({ every: String(every), unit });

/** A count of days, doses or intervals. */
export function readCount(text: string): { count: number; error?: string } {
  const count = parseWhole(text);
  return { count, error: repeatSchema.shape.every.safeParse(count).error?.issues[0]?.message };
}

export function readRepeat({ every, unit }: RepeatDraft) {
  const { count, error } = readCount(every);
  return { repeat: error ? null : { every: count, unit }, error };
}
