import * as z from 'zod/mini';
import { LIMITS } from '@/config/limits';
import { plural } from '@/utils/basics/text';

// The kinds of value that today's records are made of.

/** A missing value reads as null. */
export const optional = <T extends z.ZodMiniType>(schema: T) =>
  z._default(z.nullable(schema), null);

// SQLite would cut text short at a NUL, and alter half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const text = (max: number) =>
  z.string().check(
    z.maxLength(max, { error: `Must be ${plural(max, 'character')} or fewer.`, abort: true }),
    z.refine((value) => !UNSTORABLE.test(value), 'Has a character that cannot be stored.'),
  );

export const nameSchema = (max: number) => text(max).check(z.regex(/\S/, 'A name is needed.'));

export function between({ min, max }: { min: number; max: number }, unit: string) {
  const message = `Must be from ${min} to ${max} ${unit}.`;
  return z.number().check(z.gte(min, message), z.lte(max, message));
}

export function wholeBetween({ min, max }: { min: number; max: number }) {
  const message = `Must be a whole number from ${min} to ${max}.`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

const inYears = z.refine<string>((value) => {
  const year = +value.slice(0, 4);
  return year >= LIMITS.years.min && year <= LIMITS.years.max;
}, `Must be in the years ${LIMITS.years.min} to ${LIMITS.years.max}.`);

export const id = z.string().check(z.regex(/^[\w-]{1,64}$/, 'Is not an id.'));
export const anyDay = z.iso.date('Must be a real date.');
export const daySchema = anyDay.check(inYears);
export const timestamp = z.string().check(
  z.overwrite((value: string) => value.replace(' ', 'T')),
  z.iso.datetime({ offset: true, error: 'Must be a real date and time.' }),
  inYears,
);

/** Kept in UTC, so that two of them compare as text. */
export const instantSchema = z.pipe(
  timestamp,
  z.transform((value) => new Date(value).toISOString()),
);

export const timeSchema = z
  .string()
  .check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time of day.'));

/** A check of a whole record, which blames `field` with the message that `faultOf` gives. */
export const checkWhole = <T>(
  faultOf: (value: T) => [field: string, message: string] | undefined,
) =>
  z.check<T>(({ value, issues }) => {
    const fault = faultOf(value);
    if (fault)
      issues.push({ code: 'custom', path: [fault[0]], message: fault[1], input: undefined });
  });
