import * as z from 'zod/mini';
import { anyDay, day, notes, optional, time } from './fields';
import {
  careChecksV1,
  dogV1,
  givenV1,
  keyedBy,
  photoV1,
  repeatV1,
  seriesChecksV1,
  seriesV1,
  settingsV1,
  type KindV1,
} from './version1';

// What release 0.2.0 stored, frozen like version 1. Weights, check-ins and walks did not change.

export const settingsV2 = z.extend(settingsV1, { missedCare: z.enum(['once', 'keep']) });

export const dogV2 = z.extend(dogV1, {
  allergies: optional(notes),
  contacts: optional(notes),
  archivedOn: optional(day),
});

/** A backup holds its digest in its dog too, as `photoSha256`. */
export const photoV2 = z.extend(photoV1, { digest: z.string() });

export const careV2 = z
  .object({ ...givenV1, timeGiven: optional(time), inCourse: optional(z.boolean()) })
  .check(...careChecksV1);

/** Each series has exactly one. A null `rhythm` or `finished` is one that the owner had not said. */
export const planV2 = z
  .object({
    ...seriesV1.shape,
    repeat: optional(repeatV1),
    movedTo: optional(anyDay),
    movedOn: optional(day),
    stopped: z.boolean(),
    rhythm: optional(z.enum(['once', 'daily', 'interval', 'asNeeded'])),
    times: z.array(time).check(
      z.maxLength(4, 'Must be 4 or fewer.'),
      z.refine(
        (times) => times.every((one, index) => one > (times[index - 1] ?? '')),
        'Must all differ, earliest first.',
      ),
    ),
    lastDay: optional(day),
    finished: z.nullable(z.boolean()),
  })
  .check(
    ...seriesChecksV1,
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

export const seriesKeyV2 = keyedBy((name) =>
  name
    .replace(/\s/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[`\u00b4\u02bc\u2018\u2019\u201b\u2032]/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-'),
);

/** A plan's id in the database. */
export const seriesIdV2 = (care: KindV1 & { dogId: string }) =>
  `${care.dogId} ${seriesKeyV2(care)}`;

export type CareRecordV2 = z.output<typeof careV2>;
export type PlanV2 = z.output<typeof planV2>;
