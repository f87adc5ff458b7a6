import type * as z from 'zod/mini';
import { LIMITS } from '@/config/limits';
import { dayOf } from '@/utils/basics/dates';
import { formatDay } from '@/utils/basics/text';
import { marksSchema, NO_PRESCRIPTION, recordSchema } from './care';
import { seriesId, seriesKey } from './careKind';
import { prescriptionSchema } from './prescription';
import { checkInSchema, dogSchema, photoSchema, walkSchema, weightSchema } from './records';

export type Fields = Record<string, unknown>;
export type Schema<T = Fields> = z.ZodMiniType<T> & { shape: z.core.$ZodShape };

/** One kind of record: a table in the database, and a list of the same name in a backup. */
export type List<T = Fields> = {
  noun: string;
  schema: Schema<T>;
  /** Columns that are worked out from a record, and are not in a backup. One may be its `id`. */
  derived?: Record<string, (record: T) => string | number>;
  /**
   * Fields that hold null or the id of one of the same dog's records in an earlier list. If damage
   * takes that record, this one is changed by `whenLost`, or without it is lost too.
   */
  links?: Record<string, { to: string; whenLost?: Partial<T> }>;
  /** How many records may share a key. Where it is one, the table has a unique index. */
  quota?: {
    key: (record: T) => string;
    most: (record: T) => number;
    fault: (record: T) => string;
  };
};

export const list = <T>(definition: List<T>) => definition;

/** All that a journal holds besides its settings. The tables, Backup and Restore go by this. */
export const LISTS = {
  dogs: list({ noun: 'dog', schema: dogSchema }),
  prescriptions: list({ noun: 'prescription', schema: prescriptionSchema }),
  careRecords: list({
    noun: 'care record',
    schema: recordSchema,
    derived: { seriesKey },
    links: { prescriptionId: { to: 'prescriptions', whenLost: NO_PRESCRIPTION } },
  }),
  marks: list({ noun: 'reminder mark', schema: marksSchema, derived: { id: seriesId } }),
  weights: list({ noun: 'weight', schema: weightSchema }),
  checkIns: list({
    noun: 'check-in',
    schema: checkInSchema,
    quota: {
      key: ({ dogId, date }) => `${dogId} ${date}`,
      most: () => 1,
      fault: ({ date }) => `One dog has two check-ins on ${formatDay(date)}.`,
    },
  }),
  walks: list({
    noun: 'walk',
    schema: walkSchema,
    derived: { day: ({ startedAt }) => dayOf(startedAt) },
  }),
  photos: list({
    noun: 'photo',
    schema: photoSchema,
    derived: { size: ({ base64 }) => base64.length },
    links: { recordId: { to: 'careRecords' } },
    quota: {
      key: ({ dogId, recordId }) => `${dogId} ${recordId ?? ''}`,
      most: ({ recordId }) => (recordId ? LIMITS.photosPerRecord : 1),
      fault: ({ recordId }) =>
        recordId
          ? `One care record has more than ${LIMITS.photosPerRecord} photos.`
          : 'One dog has two portraits.',
    },
  }),
};
