import * as z from 'zod/mini';
import { dayOf } from '@/utils/basics/dates';
import { formatDay } from '@/utils/basics/text';
import { list, type Fields, type List, type Schema } from '@/utils/model/lists';
import { optional } from './fields';
import {
  careV1,
  checkInV1,
  dogV1,
  photoV1,
  seriesKeyV1,
  settingsV1,
  walkV1,
  weightV1,
} from './version1';
import { careV2, dogV2, photoV2, planV2, seriesIdV2, seriesKeyV2, settingsV2 } from './version2';
import { careV3, dogV3, marksV3, photoV3, prescriptionV3, settingsV3 } from './version3';

type Lists = Record<string, List> & { dogs: List };

/** One version of the file, and of the database that has the same number. */
export type Version = {
  number: number;
  settings: Schema;
  lists: Lists;
  /** Before version 3, a file held each portrait in its `dog`, and the database in a `photo`. */
  portraits?: { dog: Schema; photo: Schema };
};

/** Forgets each list's type of record, for code that treats them all alike. */
export const alike = (lists: { dogs: object } & Record<string, object>) => lists as Lists;

const photoBase64 = optional(photoV1.shape.base64);

const daily = {
  weights: list({ noun: 'weight', schema: weightV1 }),
  checkIns: list({
    noun: 'check-in',
    schema: checkInV1,
    quota: {
      key: ({ dogId, date }) => `${dogId} ${date}`,
      most: () => 1,
      fault: ({ date }) => `One dog has two check-ins on ${formatDay(date)}.`,
    },
  }),
  walks: list({
    noun: 'walk',
    schema: walkV1,
    derived: { day: ({ startedAt }) => dayOf(startedAt) },
  }),
};

const dogs = (schema: Schema) => ({ noun: 'dog', schema });

const care = (schema: Schema, seriesKey: typeof seriesKeyV1) => ({
  noun: 'care record',
  schema,
  derived: { seriesKey },
});

const plans = list({
  noun: 'care plan',
  schema: planV2,
  derived: { id: seriesIdV2, seriesKey: seriesKeyV2 },
});

const photos = list({
  noun: 'photo',
  schema: photoV3,
  derived: { size: ({ base64 }) => base64.length },
  links: { recordId: { to: 'careRecords' } },
  quota: {
    key: ({ dogId, recordId }) => `${dogId} ${recordId ?? ''}`,
    most: ({ recordId }) => (recordId ? 6 : 1),
    fault: ({ recordId }) =>
      recordId ? 'One care record has more than 6 photos.' : 'One dog has two portraits.',
  },
});

/** Frozen. They take nothing from today's lists or limits, which may change. */
export const EARLIER_VERSIONS: Version[] = [
  {
    number: 1,
    settings: settingsV1,
    lists: alike({ dogs: dogs(dogV1), careRecords: care(careV1, seriesKeyV1), ...daily }),
    portraits: { dog: z.extend(dogV1, { photoBase64 }), photo: photoV1 },
  },
  {
    number: 2,
    settings: settingsV2,
    lists: alike({ dogs: dogs(dogV2), careRecords: care(careV2, seriesKeyV2), plans, ...daily }),
    portraits: {
      dog: z.extend(dogV2, { photoBase64, photoSha256: z.nullable(z.string()) }),
      photo: photoV2,
    },
  },
  {
    number: 3,
    settings: settingsV3,
    lists: alike({
      dogs: dogs(dogV3),
      prescriptions: list({ noun: 'prescription', schema: prescriptionV3 }),
      careRecords: {
        ...care(careV3, seriesKeyV2),
        links: {
          prescriptionId: {
            to: 'prescriptions',
            whenLost: { prescriptionId: null, answers: null },
          },
        },
      },
      marks: list({ noun: 'reminder mark', schema: marksV3, derived: { id: seriesIdV2 } }),
      ...daily,
      photos,
    }),
  },
];

/** In version 2, each series needs a plan. The schema fills in the rest. */
export const standInPlan = ({ dogId, type, subtype, product }: Fields) => ({
  dogId,
  type,
  subtype,
  product,
  stopped: false,
  times: [],
  finished: null,
});
