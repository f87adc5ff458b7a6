import * as z from 'zod/mini';
import { CARE_TYPES, REPEAT_UNITS, SUBTYPES } from '@/config/care';
import { DAYS_AHEAD, LIMITS } from '@/config/limits';
import { byText, keysOf } from '@/utils/basics/collections';
import { addDays, dayOf, timeOf, type Day } from '@/utils/basics/dates';
import { needsName, type CareKind } from './careKind';
import {
  anyDay,
  checkWhole,
  daySchema,
  id,
  instantSchema,
  nameSchema,
  optional,
  text,
  timeSchema,
  wholeBetween,
} from './fields';

export const repeatSchema = z.object({
  every: wholeBetween(LIMITS.repeatEvery),
  unit: z.enum(REPEAT_UNITS),
});

/** A due time: a local day and clock time, the same in every time zone. */
export const momentSchema = z.iso
  .datetime({ local: true, precision: -1, error: 'Must be a real date and time.' })
  .check(z.length(16, 'Must have no time zone.'));

/** What tells one series from another. */
const series = {
  dogId: id,
  type: z.enum(keysOf(CARE_TYPES).filter((type) => type !== 'medication')),
  subtype: optional(z.enum(keysOf(SUBTYPES))),
  product: optional(text(LIMITS.line)),
};

function faultOfKind(care: CareKind): [string, string] | undefined {
  if ((care.type === 'vaccine') !== (care.subtype !== null)) {
    return ['subtype', 'A vaccine needs one, and other care has none.'];
  }
  if (needsName(care) && !care.product?.trim()) return ['product', 'A name is needed.'];
}

const given = {
  id,
  dogId: id,
  dateGiven: daySchema,
  timeGiven: optional(timeSchema),
  dose: optional(text(LIMITS.line)),
  lot: optional(text(LIMITS.line)),
  clinic: optional(text(LIMITS.line)),
  notes: text(LIMITS.notes),
  createdAt: instantSchema,
};

/** Any care but medication. It says when it runs out. */
export const careSchema = z
  .object({
    ...given,
    ...series,
    /** The owner's word on whether a starting course goes on after this dose. Null goes by the rules. */
    inCourse: optional(z.boolean()),
    /** The owner's interval. Null is the suggested one. */
    repeat: optional(repeatSchema),
    nextDue: optional(anyDay),
    /** Whether the owner set or cleared `nextDue`. Otherwise it follows the interval. */
    nextDueOverridden: z.boolean(),
    prescriptionId: z.null('Is only for a medication.'),
    answers: z.null('Is only for a medication.'),
  })
  .check(
    checkWhole((care) =>
      care.nextDue !== null && care.nextDue <= care.dateGiven
        ? ['nextDue', 'Must be after the date given.']
        : faultOfKind(care),
    ),
  );

const NOT_FOR_DOSES = 'Is not for a medication.';

/** Medication that was given. What is due next is for its prescription to say, if it has one. */
const doseSchema = z
  .object({
    ...given,
    type: z.literal('medication'),
    subtype: z.null(NOT_FOR_DOSES),
    product: nameSchema(LIMITS.line),
    inCourse: z.null(NOT_FOR_DOSES),
    repeat: z.null(NOT_FOR_DOSES),
    nextDue: z.null(NOT_FOR_DOSES),
    nextDueOverridden: z.literal(false, NOT_FOR_DOSES),
    prescriptionId: optional(id),
    /** The due time that it answers, or the day if it is given at intervals. Null is an extra dose. */
    answers: optional(z.union([anyDay, momentSchema], 'Must be a day, or a day and a time.')),
  })
  .check(
    checkWhole(({ answers, prescriptionId }) =>
      answers && !prescriptionId ? ['answers', 'It needs a prescription.'] : undefined,
    ),
  );

/** Both kinds share a table and a list, and so have the same fields. */
export const recordSchema = Object.assign(z.discriminatedUnion('type', [careSchema, doseSchema]), {
  shape: careSchema.shape,
});

export type Care = z.output<typeof careSchema>;
export type Dose = z.output<typeof doseSchema>;
export type CareRecord = Care | Dose;
export type ScheduledType = Care['type'];

export const isDose = (record: CareRecord): record is Dose => record.type === 'medication';

/** Whether a correction changes what an "other" vaccine or a single dose is called. */
export const isRenamed = (stored: CareRecord, record: CareRecord) =>
  needsName(stored) &&
  stored.type === record.type &&
  !(stored.prescriptionId ?? record.prescriptionId) &&
  (stored.subtype !== record.subtype || stored.product !== record.product);

export const NO_NEXT_DUE = {
  inCourse: null,
  repeat: null,
  nextDue: null,
  nextDueOverridden: false,
} as const;
export const NO_PRESCRIPTION = { prescriptionId: null, answers: null } as const;

/** When something is due. Only a prescription at set times has a time. */
export type Due = { day: Day; time: string | null };

/** The one place that takes apart what a dose answers. */
export const dueOf = (answers: string): Due => ({
  day: dayOf(answers),
  time: timeOf(answers) || null,
});

/** What Change date or Skip did: the date that it moved, where to, and on which day. */
export const moveSchema = z.object({ from: z.nullable(anyDay), to: anyDay, on: daySchema });

/** What alters a series' reminder. A series with neither mark has no row. */
export const marksSchema = z
  .object({
    ...series,
    moved: optional(moveSchema),
    /** Stop reminding: the day of the latest dose at the time. */
    stoppedAfter: optional(daySchema),
  })
  .check(
    checkWhole((marks) => {
      if (!marks.moved && !marks.stoppedAfter) return ['moved', 'It must be moved or stopped.'];
      return faultOfKind(marks);
    }),
  );

export type Marks = Pick<z.output<typeof marksSchema>, 'moved' | 'stoppedAfter'>;

export const NO_MARKS: Marks = { moved: null, stoppedAfter: null };

type Dated = { dateGiven: Day; timeGiven?: string | null; createdAt: string };

/** By the day and time given, so that a morning's dose typed in at night is not the latest. */
export const byTimeGiven = byText(
  (one: Dated) => `${one.dateGiven} ${one.timeGiven ?? ''} ${one.createdAt}`,
);

/** A record dated after this day was made by a wrong clock. */
export const lastLikelyDay = (today: Day) => addDays(today, DAYS_AHEAD);

export const isMisdated = (day: Day, today: Day) => day > today && day > lastLikelyDay(today);

/** Sorts doses, and sets aside the last of any that a wrong clock dated well ahead of today. */
export function inOrderGiven<T extends Dated>(doses: readonly T[], today: Day) {
  const sorted = [...doses].sort(byTimeGiven);
  const isLikely = ({ dateGiven }: T) => !isMisdated(dateGiven, today);
  const last = sorted.at(-1);
  return { given: sorted.filter(isLikely), misdated: last && !isLikely(last) ? last : null };
}
