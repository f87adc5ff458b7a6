import * as z from 'zod/mini';
import { DEFAULT_REMINDER, LEAD_DAYS, MISSED_CARE, SEXES, STOOLS } from '@/config/choices';
import { LIMITS } from '@/config/limits';
import { DISTANCE_UNITS, MILE_REGIONS, POUND_REGIONS, WEIGHT_UNITS } from '@/config/units';
import { keysOf } from '@/utils/basics/collections';
import type { CareRecord } from './care';
import {
  between,
  checkWhole,
  daySchema,
  id,
  instantSchema,
  nameSchema,
  optional,
  text,
  timestamp,
  wholeBetween,
} from './fields';

// With `care.ts` and `prescription.ts`, the one statement of what a record may hold. Forms, saves and the backup reader all check against it.

const microchip = z.pipe(
  z.string().check(
    z.overwrite((value: string) => value.replace(/[\s.*\u2010-\u2015-]/g, '')),
    z.regex(/^[A-Za-z0-9]*$/, 'Must have only letters and digits.'),
    z.maxLength(LIMITS.microchip, `Must be ${LIMITS.microchip} letters and digits or fewer.`),
  ),
  z.transform((value) => value || null),
);

/** A picture, in base64. */
export const jpegSchema = z.string().check(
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
);

export const photoSchema = z.object({
  id,
  dogId: id,
  /** The care record whose paper it shows. Null is the dog's portrait. */
  recordId: optional(id),
  /** The SHA-256 of `base64`, in hex. */
  digest: z.string(),
  base64: jpegSchema,
});

export const dogSchema = z
  .object({
    id,
    name: nameSchema(LIMITS.name),
    breedId: optional(text(LIMITS.line)),
    /** The owner's name for a breed that is not listed. */
    breedName: optional(text(LIMITS.name)),
    sex: z.enum(keysOf(SEXES)),
    birthDate: optional(daySchema),
    birthEstimated: z.boolean(),
    neutered: z.boolean(),
    microchip: optional(microchip),
    allergies: optional(text(LIMITS.notes)),
    contacts: optional(text(LIMITS.notes)),
    /** The day on which an archived dog's age stops. */
    archivedOn: optional(daySchema),
    createdAt: instantSchema,
  })
  .check(
    checkWhole(({ breedName, breedId, birthEstimated, birthDate }) => {
      if (breedName !== null && breedId !== null)
        return ['breedName', 'Is only for a breed that is not listed.'];
      if (birthEstimated && !birthDate) return ['birthEstimated', 'It needs a birth date.'];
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
  /** Null reminds once, and means that the owner has yet to choose. */
  missedCare: z.nullable(z.enum(keysOf(MISSED_CARE))),
});

export type Dog = z.output<typeof dogSchema>;
export type Photo = z.output<typeof photoSchema>;
export type Weight = z.output<typeof weightSchema>;
export type CheckIn = z.output<typeof checkInSchema>;
export type Walk = z.output<typeof walkSchema>;
export type Settings = z.output<typeof settingsSchema>;

/** The kinds of entry in a dog's journal, under the names that a backup gives them. */
export type Entries = { careRecords: CareRecord; weights: Weight; checkIns: CheckIn; walks: Walk };
export type EntryKind = keyof Entries;
export type Entry = { [K in EntryKind]: { kind: K; record: Entries[K] } }[EntryKind];

export const defaultSettings = (region: string): Settings => ({
  weightUnit: POUND_REGIONS.includes(region) ? 'lb' : 'kg',
  distanceUnit: MILE_REGIONS.includes(region) ? 'mi' : 'km',
  ...DEFAULT_REMINDER,
});
