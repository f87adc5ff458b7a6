// The kinds of value that earlier formats are made of. Frozen: they share nothing with today's, so
// that no change to those can make an owner's old backup unreadable.

import * as z from 'zod/mini';

/** A missing value reads as null. */
export const optional = <T extends z.ZodMiniType>(schema: T) =>
  z._default(z.nullable(schema), null);

export const text = (max: number) =>
  z.string().check(
    z.maxLength(max, { error: `Must be ${max} characters or fewer.`, abort: true }),
    z.refine(
      (value) => !/[\0\uD800-\uDFFF]/u.test(value),
      'Has a character that cannot be stored.',
    ),
  );
export const line = text(200);
export const notes = text(1000);

export function between(min: number, max: number, unit: string) {
  const message = `Must be from ${min} to ${max} ${unit}.`;
  return z.number().check(z.gte(min, message), z.lte(max, message));
}

export function wholeBetween(min: number, max: number) {
  const message = `Must be a whole number from ${min} to ${max}.`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

const inYears = z.refine<string>(
  (value) => /^(19|2)/.test(value),
  'Must be in the years 1900 to 2999.',
);

export const id = z.string().check(z.regex(/^[\w-]{1,64}$/, 'Is not an id.'));
export const anyDay = z.iso.date('Must be a real date.');
export const day = anyDay.check(inYears);
export const timestamp = z.string().check(
  z.overwrite((value: string) => value.replace(' ', 'T')),
  z.iso.datetime({ offset: true, error: 'Must be a real date and time.' }),
  inYears,
);
export const instant = z.pipe(
  timestamp,
  z.transform((value) => new Date(value).toISOString()),
);

export const time = z
  .string()
  .check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time of day.'));
