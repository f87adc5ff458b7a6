import * as z from 'zod/mini';
import { anyDay, day, id, line, notes, text, time, wholeBetween } from './fields';
import {
  careChecksV1,
  repeatV1,
  seriesChecksV1,
  seriesV1,
  settingsV1,
  SUBTYPES_V1,
} from './version1';
import { careV2, dogV2, photoV2 } from './version2';

// What release 0.3.0 stored, frozen like version 1. Weights, check-ins and walks did not change.

const rule = <T>(field: string, error: string, holds: (record: T) => unknown) =>
  z.refine<T>((record) => !!holds(record), { path: [field], error });

export const settingsV3 = z.extend(settingsV1, {
  missedCare: z.nullable(z.enum(['once', 'keep'])),
});

export const dogV3 = z
  .extend(dogV2, { breedName: z.nullable(text(40)), birthEstimated: z.boolean() })
  .check(
    rule('breedName', 'Is only for a breed that is not listed.', (dog) =>
      [dog.breedName, dog.breedId].includes(null),
    ),
    rule('birthEstimated', 'It needs a birth date.', (dog) => !dog.birthEstimated || dog.birthDate),
  );

export const photoV3 = z.extend(photoV2, { dogId: id, recordId: z.nullable(id) });

const subtype = z.nullable(z.enum([...SUBTYPES_V1, 'bordetella_1yr']));
const moved = z.nullable(z.object({ from: z.nullable(anyDay), to: anyDay, on: day }));
const moment = z.iso
  .datetime({ local: true, precision: -1, error: 'Must be a real date and time.' })
  .check(z.length(16, 'Must have no time zone.'));

export const careV3 = z
  .object({
    ...careV2.shape,
    subtype,
    repeat: z.nullable(repeatV1),
    prescriptionId: z.nullable(id),
    answers: z.nullable(z.union([anyDay, moment], 'Must be a day, or a day and a time.')),
  })
  .check(
    ...careChecksV1,
    ...(['inCourse', 'repeat', 'nextDue', 'nextDueOverridden'] as const).map((field) =>
      rule<Record<typeof field | 'type', unknown>>(
        field,
        'Is not for a medication.',
        (care) =>
          care.type !== 'medication' ||
          care[field] === (field === 'nextDueOverridden' ? false : null),
      ),
    ),
    rule(
      'prescriptionId',
      'Is only for a medication.',
      (care) => care.type === 'medication' || !care.prescriptionId,
    ),
    rule('answers', 'It needs a prescription.', (care) => !care.answers || care.prescriptionId),
  );

export const marksV3 = z
  .object({
    ...seriesV1.shape,
    type: z.enum(seriesV1.shape.type.options.filter((type) => type !== 'medication')),
    subtype,
    moved,
    stoppedAfter: z.nullable(day),
  })
  .check(
    rule('moved', 'It must be moved or stopped.', (marks) => marks.moved || marks.stoppedAfter),
    ...seriesChecksV1,
  );

const [amount, count] = [z.nullable(line), wholeBetween(1, 999)];
const end = z.union(
  [z.object({ until: moment }), z.object({ length: count })],
  'Must be a last day or a length.',
);
const span = { start: z.nullable(moment), end: z.nullable(end) };
const times = z.array(z.object({ time, amount })).check(
  z.maxLength(4, 'Must be 4 or fewer.'),
  z.refine(
    (all) => all[0] && all.every((one, index) => one.time > (all[index - 1]?.time ?? '')),
    'Must all differ, earliest first.',
  ),
);
const step = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('times'), everyDays: count, times, ...span }),
  z.object({ kind: z.literal('interval'), repeat: repeatV1, amount, moved, ...span }),
  z.object({ kind: z.literal('asNeeded'), amount, ...span }),
]);

export const prescriptionV3 = z
  .object({
    id,
    dogId: id,
    name: line.check(z.regex(/\S/, 'A name is needed.')),
    instructions: z.nullable(notes),
    steps: z.array(step).check(z.maxLength(200, 'Must be 200 or fewer.')),
    state: z.enum(['reminding', 'silent', 'finished', 'unknown']),
    pause: z.nullable(z.object({ from: moment, to: moment })),
    skipped: z.array(moment).check(z.maxLength(200, 'Must be 200 or fewer.')),
    amountsToCheck: z.boolean(),
  })
  .check(
    rule(
      'steps',
      'One of unknown state has none.',
      (one) => one.state !== 'unknown' || !one.steps[0],
    ),
    rule('steps', 'The first needs a start.', ({ steps }) => steps[0]?.start !== null),
    rule('steps', 'Only the last can be ongoing.', ({ steps }) =>
      steps.slice(0, -1).every((one) => one.end),
    ),
  );

export type MarksV3 = Pick<z.output<typeof marksV3>, 'moved' | 'stoppedAfter'>;
export type PrescriptionV3 = z.output<typeof prescriptionV3>;
export type StepV3 = z.output<typeof step>;
