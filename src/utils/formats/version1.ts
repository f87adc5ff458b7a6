import * as z from 'zod/mini';
import {
  anyDay,
  between,
  day,
  id,
  instant,
  line,
  notes,
  optional,
  text,
  timestamp,
  wholeBetween,
} from './fields';

// What release 0.1.0 stored. Frozen.

export const settingsV1 = z.object({
  weightUnit: z.enum(['kg', 'lb']),
  distanceUnit: z.enum(['km', 'mi']),
  leadDays: z.literal([0, 1, 3, 7]),
  reminderHour: wholeBetween(0, 23),
});

const microchip = z.pipe(
  z.string().check(
    z.overwrite((value: string) => value.replace(/[\s.*\u2010-\u2015-]/g, '')),
    z.regex(/^[A-Za-z0-9]*$/, 'Must have only letters and digits.'),
    z.maxLength(20, 'Must be 20 letters and digits or fewer.'),
  ),
  z.transform((value) => value || null),
);

export const dogV1 = z.object({
  id,
  name: text(40).check(z.regex(/\S/, 'A name is needed.')),
  breedId: optional(line),
  sex: z.enum(['female', 'male', 'unknown']),
  birthDate: optional(day),
  neutered: z.boolean(),
  microchip: optional(microchip),
  createdAt: instant,
});

/** It has its dog's id. A backup holds it in its dog, as `photoBase64`. */
export const photoV1 = z.object({
  id,
  base64: z.string().check(
    z.maxLength(1_333_332, { error: 'Must be under 1 MB.', abort: true }),
    z.refine(
      (value) =>
        value.startsWith('/9j/') &&
        value.length % 4 === 0 &&
        !/[^A-Za-z0-9+/=]|=[^=]|===/.test(value),
      'Must be a JPEG picture.',
    ),
  ),
});

export const repeatV1 = z.object({
  every: wholeBetween(1, 999),
  unit: z.enum(['days', 'weeks', 'months', 'years']),
});

export const SUBTYPES_V1 = [
  'rabies_1yr',
  'rabies_3yr',
  'dhpp',
  'dhpp_3yr',
  'bordetella',
  'leptospirosis',
  'lyme',
  'influenza',
  'other',
] as const;

/** With the kinds that 0.2.0 added, since it accepted them in a version 1 file too. */
export const seriesV1 = z.object({
  dogId: id,
  type: z.enum([
    'vaccine',
    'medication',
    'heartworm_dose',
    'heartworm_test',
    'heartworm_treatment',
    'flea_tick',
    'deworming',
    'grooming',
    'dental',
    'checkup',
    'vet_visit',
  ]),
  subtype: optional(z.enum(SUBTYPES_V1)),
  product: optional(line),
});

export type KindV1 = { type: string; subtype: string | null; product: string | null };

const needsName = ({ type, subtype }: KindV1) => type === 'medication' || subtype === 'other';

/** A series' key, given the version's way of folding a name. */
export const keyedBy = (fold: (name: string) => string) => (care: KindV1) => {
  const kind = care.subtype ? `vaccine:${care.subtype.replace(/_\dyr$/, '')}` : care.type;
  return needsName(care) ? `${kind}:${fold(care.product ?? '')}` : kind;
};

export const seriesKeyV1 = keyedBy((name) =>
  name.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase(),
);

export const seriesChecksV1 = [
  z.refine<KindV1>((care) => (care.type === 'vaccine') === (care.subtype !== null), {
    path: ['subtype'],
    error: 'A vaccine needs one, and other care has none.',
  }),
  z.refine<KindV1>((care) => !needsName(care) || Boolean(care.product?.trim()), {
    path: ['product'],
    error: 'A name is needed.',
  }),
];

export const careChecksV1 = [
  ...seriesChecksV1,
  z.refine<{ dateGiven: string; nextDue: string | null }>(
    (care) => care.nextDue === null || care.nextDue > care.dateGiven,
    { path: ['nextDue'], error: 'Must be after the date given.' },
  ),
];

/** The fields of a care record that version 2 kept. */
export const givenV1 = {
  id,
  ...seriesV1.shape,
  dateGiven: day,
  dose: optional(line),
  lot: optional(line),
  clinic: optional(line),
  notes: z._default(notes, ''),
  nextDue: optional(anyDay),
  nextDueOverridden: z.boolean(),
  createdAt: instant,
};

export const careV1 = z
  .object({
    ...givenV1,
    repeat: optional(repeatV1),
    repeatOverridden: z._default(z.boolean(), false),
  })
  .check(...careChecksV1);

export const weightV1 = z.object({ id, dogId: id, date: day, kg: between(0.5, 120, 'kg') });

export const checkInV1 = z.object({
  id,
  dogId: id,
  date: day,
  appetite: z.literal([1, 2, 3]),
  energy: z.literal([1, 2, 3]),
  stool: z.enum(['normal', 'soft', 'diarrhea', 'none']),
  note: optional(notes),
});

export const walkV1 = z.object({
  id,
  dogId: id,
  startedAt: timestamp,
  durationMin: wholeBetween(1, 600),
  distanceKm: optional(between(0, 50, 'km')),
  notes: optional(notes),
});

export type CareRecordV1 = z.output<typeof careV1>;
