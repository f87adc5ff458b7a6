import type { SQLiteBindValue } from 'expo-sqlite';
import type * as z from 'zod/mini';
import { BATCH_SIZE } from '../../config/limits';
import { keysOf } from '../../utils/basics/choices';
import { dayOf, type DayRange } from '../../utils/basics/dates';
import { careSchema, planSchema } from '../../utils/model/care';
import {
  checkInSchema,
  dogSchema,
  photoSchema,
  settingsSchema,
  walkSchema,
  weightSchema,
  type Entries,
  type EntryKind,
} from '../../utils/model/records';
import { seriesId, seriesKey } from '../../utils/model/careKind';
import type { Db } from './connection';

export type Row = Record<string, SQLiteBindValue>;

/** The type of a field's values, under any default or null. */
function typeOf(schema: z.core.$ZodType): string {
  const { def } = schema._zod;
  return 'innerType' in def ? typeOf(def.innerType as z.core.$ZodType) : def.type;
}

const encode = (value: unknown) =>
  (value !== null && typeof value === 'object' ? JSON.stringify(value) : value) as SQLiteBindValue;

/** Maps a table to the records of a schema. `derived` gives the columns that exist to be searched. */
export function defineTable<T extends Record<string, unknown>>(
  name: string,
  schema: z.ZodMiniType<T> & { shape: z.core.$ZodShape },
  derived: Record<string, (record: T) => SQLiteBindValue> = {},
) {
  const fields = keysOf(schema.shape);
  const fieldsOf = (...types: string[]) =>
    Object.entries(schema.shape).flatMap(([field, of]) =>
      types.includes(typeOf(of)) ? field : [],
    );
  // A column holds its field as it is, apart from these.
  const booleans = fieldsOf('boolean');
  const objects = fieldsOf('object', 'array');
  const columns = [...fields, ...keysOf(derived)];
  const derivers = Object.values(derived);
  const slots = `(${columns.map(() => '?').join()})`;
  const update = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);

  function fromRow(row: Row): T {
    const record: Record<string, unknown> = {};
    for (const field of fields) record[field] = row[field];
    for (const field of booleans) record[field] = row[field] === null ? null : row[field] === 1;
    for (const field of objects) record[field] = JSON.parse(String(row[field]));
    return record as T;
  }

  /** Adds or updates one or more records that are already checked, in one statement. */
  async function put(db: Db, records: readonly T[]): Promise<void> {
    const values: SQLiteBindValue[] = [];
    for (const record of records) {
      for (const field of fields) values.push(encode(record[field]));
      for (const derive of derivers) values.push(derive(record));
    }
    await db.runAsync(
      `INSERT INTO ${name} (${columns.join()}) VALUES ${records.map(() => slots).join()}
       ON CONFLICT (id) DO UPDATE SET ${update.join()}`,
      values,
    );
  }

  return {
    fields,
    fromRow,
    put,
    /** Checks records before writing them, so that all that is stored can be restored from a backup. */
    async save(db: Db, given: T | readonly T[]): Promise<void> {
      const records = [given].flat() as T[];
      for (let start = 0; start < records.length; start += BATCH_SIZE) {
        await put(
          db,
          records.slice(start, start + BATCH_SIZE).map((record) => schema.parse(record)),
        );
      }
    },
    select: async (db: Db, clauses: string, ...values: SQLiteBindValue[]) =>
      (await db.getAllAsync<Row>(`SELECT ${fields.join()} FROM ${name} ${clauses}`, values)).map(
        fromRow,
      ),
  };
}

type Table<T extends Record<string, unknown>> = ReturnType<typeof defineTable<T>>;

export const dogsTable = defineTable('dogs', dogSchema);
/** `size` is what a photo takes in a backup. The index holds all but `base64`. */
export const photosTable = defineTable('photos', photoSchema, {
  size: ({ base64 }) => base64.length,
});
export const settingsTable = defineTable('settings', settingsSchema, { id: () => 1 });

export const plansTable = defineTable('plans', planSchema, {
  id: seriesId,
  seriesKey,
});

export const entryTables: { [K in EntryKind]: Table<Entries[K]> } = {
  careRecords: defineTable('careRecords', careSchema, { seriesKey }),
  weights: defineTable('weights', weightSchema),
  checkIns: defineTable('checkIns', checkInSchema),
  walks: defineTable('walks', walkSchema, { day: (walk) => dayOf(walk.startedAt) }),
};

/** Picks a dog's entries within a range of days. A position starts with its day and a space. */
export const WITHIN = 'WHERE dogId = ? AND position BETWEEN ? AND ?';
export const within = (dogId: string, { from, to }: DayRange) => [dogId, from, `${to}~`];
