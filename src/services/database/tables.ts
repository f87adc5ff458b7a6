import type { SQLiteBindValue } from 'expo-sqlite';
import type * as z from 'zod/mini';
import { BATCH_SIZE } from '@/config/limits';
import { keysOf } from '@/utils/basics/collections';
import type { DayRange } from '@/utils/basics/dates';
import { LISTS, type Fields, type List, type Schema } from '@/utils/model/lists';
import { settingsSchema, type Entries, type EntryKind } from '@/utils/model/records';

/** The handle that queued work is given. Calling `read` or `write` from such work would deadlock. */
export type Db = {
  getAllAsync: <T>(sql: string, values?: SQLiteBindValue[]) => Promise<T[]>;
  /** For a query of one row at most. */
  getFirstAsync: <T>(sql: string, values?: SQLiteBindValue[]) => Promise<T | null>;
  runAsync: (sql: string, values?: SQLiteBindValue[]) => Promise<void>;
};

export type SqlRow = Record<string, SQLiteBindValue>;

/** The type of a field's values, under any default or null. */
function typeOf(schema: z.core.$ZodType): string {
  const { def } = schema._zod;
  return 'innerType' in def ? typeOf(def.innerType as z.core.$ZodType) : def.type;
}

const encode = (value: unknown) =>
  (value !== null && typeof value === 'object' ? JSON.stringify(value) : value) as SQLiteBindValue;

export const batchesOf = <T>(rows: T[]) =>
  Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, at) =>
    rows.slice(at * BATCH_SIZE, (at + 1) * BATCH_SIZE),
  );

/** Maps a table to the records of a schema. `derived` gives the columns that exist to be searched. */
export function defineTable<T extends Fields>(
  name: string,
  schema: Schema<T>,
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

  /** Turns a row that has just the fields into a record, in place. */
  function decode(row: Fields): T {
    for (const field of booleans) if (row[field] !== null) row[field] = row[field] === 1;
    for (const field of objects)
      if (row[field] !== null) row[field] = JSON.parse(String(row[field]));
    return row as T;
  }

  /** For a row that has other columns too. */
  function fromRow(row: SqlRow): T {
    const record: Fields = {};
    for (const field of fields) record[field] = row[field];
    return decode(record);
  }

  /** Writes one or more records that are already checked, in one statement. */
  async function insert(db: Db, records: readonly T[], onConflict: string): Promise<void> {
    const values: SQLiteBindValue[] = [];
    for (const record of records) {
      for (const field of fields) values.push(encode(record[field]));
      for (const derive of derivers) values.push(derive(record));
    }
    await db.runAsync(
      `INSERT INTO ${name} (${columns.join()}) VALUES ${records.map(() => slots).join()}
       ON CONFLICT ${onConflict}`,
      values,
    );
  }

  /** Adds or updates. */
  const put = (db: Db, records: readonly T[]) =>
    insert(db, records, `(id) DO UPDATE SET ${update.join()}`);

  async function select(db: Db, clauses: string, ...values: SQLiteBindValue[]) {
    const sql = `SELECT ${fields.join()} FROM ${name} ${clauses}`;
    return (await db.getAllAsync<SqlRow>(sql, values)).map(decode);
  }

  /** For thousands of rows, which are quicker to hand over as one JSON text. */
  async function selectMany(db: Db, clauses: string, ...values: SQLiteBindValue[]) {
    const record = `json_object(${fields.map((field) => `'${field}', ${field}`)})`;
    const sql = `SELECT json_group_array(${record}) AS json FROM (SELECT ${fields} FROM ${name} ${clauses})`;
    const row = await db.getFirstAsync<{ json: string }>(sql, values);
    return (JSON.parse(row?.json ?? '[]') as SqlRow[]).map(decode);
  }

  return {
    fields,
    fromRow,
    put,
    /** Leaves out any record that a unique index forbids. */
    add: (db: Db, records: readonly T[]) => insert(db, records, 'DO NOTHING'),
    /** Checks records before writing them, so that all that is stored can be restored from a backup. */
    async save(db: Db, given: T | readonly T[]): Promise<void> {
      const records = [given].flat().map((record) => schema.parse(record));
      for (const batch of batchesOf(records)) await put(db, batch);
    },
    select,
    selectMany,
    get: async (db: Db, id: string) => (await select(db, 'WHERE id = ?', id))[0],
    remove: (db: Db, id: string) => db.runAsync(`DELETE FROM ${name} WHERE id = ?`, [id]),
  };
}

type Table<T extends Fields> = ReturnType<typeof defineTable<T>>;

type Records = { [Name in keyof typeof LISTS]: z.output<(typeof LISTS)[Name]['schema']> };
const lists: { [Name in keyof Records]: List<Records[Name]> } = LISTS;

const tableOf = <Name extends keyof Records>(name: Name) =>
  defineTable(name, lists[name].schema, lists[name].derived);

export const settingsTable = defineTable('settings', settingsSchema, { id: () => 1 });
export const dogsTable = tableOf('dogs');
/** `size` is what a photo takes in a backup. The index holds all but `base64`. */
export const photosTable = tableOf('photos');
export const prescriptionsTable = tableOf('prescriptions');
export const marksTable = tableOf('marks');

export const entryTables: { [K in EntryKind]: Table<Entries[K]> } = {
  careRecords: tableOf('careRecords'),
  weights: tableOf('weights'),
  checkIns: tableOf('checkIns'),
  walks: tableOf('walks'),
};

/** Picks a dog's entries within a range of days. A position starts with its day and a space. */
export const WITHIN = 'WHERE dogId = ? AND position BETWEEN ? AND ?';
export const within = (dogId: string, { from, to }: DayRange) => [dogId, from, `${to}~`];

/** Picks the rows whose ids are in a JSON array. */
export const AMONG = 'id IN (SELECT value FROM json_each(?))';
