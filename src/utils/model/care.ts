import * as z from 'zod/mini';
import { CARE_TYPES, REPEAT_UNITS, RHYTHMS, SUBTYPES } from '../../config/care';
import { LIMITS } from '../../config/limits';
import { keysOf } from '../basics/choices';
import { needsName, type CareKind } from './careKind';
import {
  anyDay,
  daySchema,
  id,
  instantSchema,
  optional,
  text,
  timeSchema,
  wholeBetween,
} from './fields';

export const repeatSchema = z.object({
  every: wholeBetween(LIMITS.repeatEvery),
  unit: z.enum(REPEAT_UNITS),
});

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

const careChecks = [
  ...seriesChecks,
  z.refine<{ dateGiven: string; nextDue: string | null }>(
    (care) => care.nextDue === null || care.nextDue > care.dateGiven,
    { path: ['nextDue'], error: 'Must be after the date given.' },
  ),
];

/** What was given. */
const careFields = z.object({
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

export type CareRecord = z.output<typeof careSchema>;
export type Plan = z.output<typeof planSchema>;
