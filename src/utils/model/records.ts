import * as z from 'zod/mini';
import { CARE_TYPES, REPEAT_UNITS, RHYTHMS, SUBTYPES } from '../../config/care';
import { LEAD_DAYS, MISSED_CARE, SEXES, STOOLS } from '../../config/choices';
import { LIMITS } from '../../config/limits';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '../../config/units';
import { keysOf } from '../basics/choices';
import { needsName, type CareKind } from './careKind';
import { plural } from '../basics/text';

// The one statement of what a record may hold. Forms, saves and the backup reader all check against it.

/** A missing value reads as null. */
export const optional = <T extends z.ZodMiniType>(schema: T) =>
  z._default(z.nullable(schema), null);

// SQLite would cut text short at a NUL, and alter half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

const text = (max: number) =>
  z.string().check(
    z.maxLength(max, { error: `Must be ${plural(max, 'character')} or fewer.`, abort: true }),
    z.refine((value) => !UNSTORABLE.test(value), 'Has a character that cannot be stored.'),
  );

function between({ min, max }: { min: number; max: number }, unit: string) {
  const message = `Must be from ${min} to ${max} ${unit}.`;
  return z.number().check(z.gte(min, message), z.lte(max, message));
}

function wholeBetween({ min, max }: { min: number; max: number }) {
  const message = `Must be a whole number from ${min} to ${max}.`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

const inYears = z.refine<string>((value) => {
  const year = +value.slice(0, 4);
  return year >= LIMITS.years.min && year <= LIMITS.years.max;
}, `Must be in the years ${LIMITS.years.min} to ${LIMITS.years.max}.`);

const id = z.string().check(z.regex(/^[\w-]{1,64}$/, 'Is not an id.'));
const anyDay = z.iso.date('Must be a real date.');
export const daySchema = anyDay.check(inYears);
const timestamp = z.string().check(
  z.overwrite((value: string) => value.replace(' ', 'T')),
  z.iso.datetime({ offset: true, error: 'Must be a real date and time.' }),
  inYears,
);

/** Kept in UTC, so that two of them compare as text. */
export const instantSchema = z.pipe(
  timestamp,
  z.transform((value) => new Date(value).toISOString()),
);

const microchip = z.pipe(
  z.string().check(
    z.overwrite((value: string) => value.replace(/[\s.*\u2010-\u2015-]/g, '')),
    z.regex(/^[A-Za-z0-9]*$/, 'Must have only letters and digits.'),
    z.maxLength(LIMITS.microchip, `Must be ${LIMITS.microchip} letters and digits or fewer.`),
  ),
  z.transform((value) => value || null),
);

export const photoSchema = optional(
  z.string().check(
    z.maxLength(Math.floor(LIMITS.photoBytes / 3) * 4, {
      error: `Must be under ${LIMITS.photoBytes / 1e6} MB.`,
      abort: true,
    }),
    z.refine(
      (value) =>
        value.startsWith('/9j/') &&
        value.length % 4 === 0 &&
        !/[^A-Za-z0-9+/=]|=[^=]|===/.test(value),
      'Must be a JPEG picture.',
    ),
  ),
);

export const dogSchema = z.object({
  id,
  name: text(LIMITS.name).check(z.regex(/\S/, 'A name is needed.')),
  breedId: optional(text(LIMITS.line)),
  sex: z.enum(keysOf(SEXES)),
  birthDate: optional(daySchema),
  neutered: z.boolean(),
  microchip: optional(microchip),
  allergies: optional(text(LIMITS.notes)),
  contacts: optional(text(LIMITS.notes)),
  /** The day on which an archived dog's age stops. */
  archivedOn: optional(daySchema),
  createdAt: instantSchema,
});

export const repeatSchema = z.object({
  every: wholeBetween(LIMITS.repeatEvery),
  unit: z.enum(REPEAT_UNITS),
});

const timeSchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time of day.'));

/** What tells one series from another: a record and its plan both have it. */
const series = {
  dogId: id,
  type: z.enum(keysOf(CARE_TYPES)),
  subtype: optional(z.enum(keysOf(SUBTYPES))),
  product: optional(text(LIMITS.line)),
};

const seriesChecks = [
  z.refine<CareKind>((care) => (care.type === 'vaccine') === (care.subtype !== null), {
    path: ['subtype'],
    error: 'A vaccine needs one, and other care has none.',
  }),
  z.refine<CareKind>((care) => !needsName(care) || Boolean(care.product?.trim()), {
    path: ['product'],
    error: 'A name is needed.',
  }),
];

export const careChecks = [
  ...seriesChecks,
  z.refine<{ dateGiven: string; nextDue: string | null }>(
    (care) => care.nextDue === null || care.nextDue > care.dateGiven,
    { path: ['nextDue'], error: 'Must be after the date given.' },
  ),
];

/** What was given. */
export const careFields = z.object({
  id,
  ...series,
  dateGiven: daySchema,
  timeGiven: optional(timeSchema),
  dose: optional(text(LIMITS.line)),
  lot: optional(text(LIMITS.line)),
  clinic: optional(text(LIMITS.line)),
  notes: z._default(text(LIMITS.notes), ''),
  /** The owner's word on whether a starting course goes on after this dose. Null goes by the rules. */
  inCourse: optional(z.boolean()),
  nextDue: optional(anyDay),
  nextDueOverridden: z.boolean(),
  createdAt: instantSchema,
});

export const careSchema = careFields.check(...careChecks);

/** What happens next. Each series has exactly one. */
export const planSchema = z
  .object({
    ...series,
    /** The owner's interval. */
    repeat: optional(repeatSchema),
    /** The date that Change date or Skip gave the reminder, and the day when it did. */
    movedTo: optional(anyDay),
    movedOn: optional(daySchema),
    stopped: z.boolean(),
    // The rest are a medication's. A null `rhythm` or `finished` is one that the owner has not said.
    rhythm: optional(z.enum(keysOf(RHYTHMS))),
    times: z.array(timeSchema).check(
      z.maxLength(LIMITS.doseTimes, `Must be ${LIMITS.doseTimes} or fewer.`),
      z.refine(
        (times) => times.every((time, index) => time > (times[index - 1] ?? '')),
        'Must all differ, earliest first.',
      ),
    ),
    lastDay: optional(daySchema),
    finished: z.nullable(z.boolean()),
  })
  .check(
    ...seriesChecks,
    z.refine((plan) => (plan.rhythm === 'daily') === plan.times.length > 0, {
      path: ['times'],
      error: 'A medication given every day needs them, and other care has none.',
    }),
    z.refine((plan) => plan.rhythm === null || (plan.rhythm === 'interval') === !!plan.repeat, {
      path: ['repeat'],
      error: 'Must fit how the medication is given.',
    }),
    z.refine((plan) => plan.type === 'medication' || !(plan.rhythm || plan.lastDay), {
      path: ['rhythm'],
      error: 'Is only for a medication.',
    }),
  );

export const weightSchema = z.object({
  id,
  dogId: id,
  date: daySchema,
  kg: between(LIMITS.kg, 'kg'),
});

const rating = z.literal([1, 2, 3]);

export const checkInSchema = z.object({
  id,
  dogId: id,
  date: daySchema,
  appetite: rating,
  energy: rating,
  stool: z.enum(keysOf(STOOLS)),
  note: optional(text(LIMITS.notes)),
});

export const walkSchema = z.object({
  id,
  dogId: id,
  startedAt: timestamp,
  durationMin: wholeBetween(LIMITS.minutes),
  distanceKm: optional(between(LIMITS.km, 'km')),
  notes: optional(text(LIMITS.notes)),
});

export const settingsSchema = z.object({
  weightUnit: z.enum(WEIGHT_UNITS),
  distanceUnit: z.enum(DISTANCE_UNITS),
  leadDays: z.literal(LEAD_DAYS),
  reminderHour: wholeBetween({ min: 0, max: 23 }),
  missedCare: z.enum(keysOf(MISSED_CARE)),
});

export type Dog = z.output<typeof dogSchema>;
export type CareRecord = z.output<typeof careSchema>;
export type Plan = z.output<typeof planSchema>;
export type Weight = z.output<typeof weightSchema>;
export type CheckIn = z.output<typeof checkInSchema>;
export type Walk = z.output<typeof walkSchema>;
export type Settings = z.output<typeof settingsSchema>;

/** The kinds of entry in a dog's journal, under the names that a backup gives them. */
export type Entries = { careRecords: CareRecord; weights: Weight; checkIns: CheckIn; walks: Walk };
export type EntryKind = keyof Entries;
export type Entry = { [K in EntryKind]: { kind: K; record: Entries[K] } }[EntryKind];
