import * as z from 'zod/mini';
import { CARE_TYPES, REPEAT_UNITS, SUBTYPES, type CareType } from '@/config/care';
import { LIMITS } from '@/config/limits';
import { keysOf } from '@/utils/basics/choices';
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

/** A due time: a local day and clock time, the same in every time zone. */
export const momentSchema = z.iso
  .datetime({ local: true, precision: -1, error: 'Must be a real date and time.' })
  .check(z.length(16, 'Must have no time zone.'));

/** What tells one series from another. */
const series = {
  dogId: id,
  type: z.enum(keysOf(CARE_TYPES)),
  subtype: optional(z.enum(keysOf(SUBTYPES))),
  product: optional(text(LIMITS.line)),
};

/** A check of a whole record, which blames `field` with the message that `faultOf` gives. */
export const checkWhole = <T>(
  faultOf: (value: T) => [field: string, message: string] | undefined,
) =>
  z.check<T>(({ value, issues }) => {
    const fault = faultOf(value);
    if (fault)
      issues.push({ code: 'custom', path: [fault[0]], message: fault[1], input: undefined });
  });

function faultOfKind(care: CareKind): [string, string] | undefined {
  if ((care.type === 'vaccine') !== (care.subtype !== null)) {
    return ['subtype', 'A vaccine needs one, and other care has none.'];
  }
  if (needsName(care) && !care.product?.trim()) return ['product', 'A name is needed.'];
}

const recordFields = z.object({
  id,
  ...series,
  dateGiven: daySchema,
  timeGiven: optional(timeSchema),
  dose: optional(text(LIMITS.line)),
  lot: optional(text(LIMITS.line)),
  clinic: optional(text(LIMITS.line)),
  notes: text(LIMITS.notes),
  /** The owner's word on whether a starting course goes on after this dose. Null goes by the rules. */
  inCourse: optional(z.boolean()),
  /** The owner's interval. Null is the suggested one. */
  repeat: optional(repeatSchema),
  nextDue: optional(anyDay),
  /** Whether the owner set or cleared `nextDue`. Otherwise it follows the interval. */
  nextDueOverridden: z.boolean(),
  prescriptionId: optional(id),
  /** The due time that a dose answers, or the day if it is given at intervals. Null is an extra dose. */
  answers: optional(z.union([anyDay, momentSchema], 'Must be a day, or a day and a time.')),
  createdAt: instantSchema,
});
type RecordFields = z.output<typeof recordFields>;

export const NO_NEXT_DUE = {
  inCourse: null,
  repeat: null,
  nextDue: null,
  nextDueOverridden: false,
} as const;
export const NO_PRESCRIPTION = { prescriptionId: null, answers: null } as const;

export type ScheduledType = Exclude<CareType, 'medication'>;

/** Any care but medication. It says when it runs out. */
export type Care = RecordFields & { type: ScheduledType } & typeof NO_PRESCRIPTION;
/** Medication that was given. What is due next is for its prescription to say, if it has one. */
export type Dose = RecordFields & {
  type: 'medication';
  subtype: null;
  product: string;
} & typeof NO_NEXT_DUE;
export type CareRecord = Care | Dose;

export const isDose = (record: CareRecord): record is Dose => record.type === 'medication';

function faultOfRecord(record: RecordFields): [string, string] | undefined {
  const { type, dateGiven, nextDue, prescriptionId } = record;
  if (type === 'medication') {
    const field = keysOf(NO_NEXT_DUE).find((name) => record[name] !== NO_NEXT_DUE[name]);
    if (field) return [field, 'Is not for a medication.'];
  } else if (prescriptionId !== null) return ['prescriptionId', 'Is only for a medication.'];
  if (record.answers !== null && prescriptionId === null)
    return ['answers', 'It needs a prescription.'];
  if (nextDue !== null && nextDue <= dateGiven) return ['nextDue', 'Must be after the date given.'];
}

/** Its check is what makes every record a `Care` or a `Dose`. */
export const careSchema = recordFields.check(
  checkWhole((record: RecordFields) => faultOfKind(record) ?? faultOfRecord(record)),
) as unknown as z.ZodMiniType<CareRecord> & Pick<typeof recordFields, 'shape'>;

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
      if (marks.type === 'medication') return ['type', 'A medication has a prescription instead.'];
      if (!marks.moved && !marks.stoppedAfter) return ['moved', 'It must be moved or stopped.'];
      return faultOfKind(marks);
    }),
  );

export type Marks = Pick<z.output<typeof marksSchema>, 'moved' | 'stoppedAfter'>;

export const NO_MARKS: Marks = { moved: null, stoppedAfter: null };
