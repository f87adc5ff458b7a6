import * as z from 'zod/mini';
import { BATCH_SIZE } from '@/config/limits';
import type { Fields, Schema } from '@/utils/model/lists';
import { selectNumber } from './statements';
import { defineTable, type Db, type SqlRow } from './tables';

/** No row that the app has numbered lies beyond this. */
const LAST_ROW = 10_000_000;

/** Undefined when damage hides the number. */
export const countRows = (db: Db, table: string) =>
  selectNumber(db, `SELECT count(*) FROM ${table}`).catch(() => undefined);

/** Checking is most of a backup's work, so it is compiled. Only the plain check can refuse a record. */
function quickCheck(schema: Schema) {
  let compiled: Schema | undefined;
  return (record: Fields): Fields => {
    try {
      return (compiled ??= z.compile(schema)).parse(record);
    } catch {
      return schema.parse(record);
    }
  };
}

/**
 * Passes every valid record that SQLite can read from a table to `take`, in the order of entry and
 * a batch at a time. It needs no index. From a database that is not sound, a record may come twice.
 * Resolves to whether nothing had to be stepped over.
 */
export async function salvage(
  { db, isSound }: { db: Db; isSound: boolean },
  table: string,
  schema: Schema,
  take: (records: Fields[]) => Promise<unknown> | unknown,
): Promise<boolean> {
  const { fields, fromRow } = defineTable(table, schema);
  // Photos are too large to fetch many at once.
  const batch = table === 'photos' ? 1 : BATCH_SIZE;
  const check = quickCheck(schema);
  let isWhole = true;

  /** Undefined if damage is in the way. A `start` of 0 needs no search, so it can't be misled. */
  const select = (start: number, skip: number, count: number) =>
    db
      .getAllAsync<SqlRow>(
        `SELECT rowid AS number, ${fields.join()} FROM ${table} WHERE ${start ? 'rowid >=' : '0 ='} ?
         ORDER BY rowid LIMIT ? OFFSET ?`,
        [start, count, skip],
      )
      .catch((error: unknown) => {
        // A database passes its check without one of its tables.
        if (isSound && !/no such (table|column)/.test(String(error))) throw error;
        isWhole = false;
      });

  function toRecord(row: SqlRow): Fields[] {
    try {
      return [check(fromRow(row))];
    } catch {
      isWhole = false;
      return [];
    }
  }

  /** The first number from which a row can be read again. The steps lengthen as the gap does. */
  async function findReadable(from: number): Promise<number | null> {
    for (let at = from, step = 1; at < LAST_ROW; at += step) {
      if (await select(at, 0, 1)) return step === 1 ? at : findReadable(at - step + 1);
      step = Math.ceil((at - from + 1) / 100);
    }
    return null;
  }

  // Damage can alter a row's number, so there the place is kept by counting rows from `start`.
  let start: number | null = 0;
  let passed = 0;
  let count = batch;
  while (start !== null) {
    const rows: SqlRow[] | void = await select(start, passed, count);
    if (rows) {
      if (rows.length === 0) break;
      await take(rows.flatMap(toRecord));
      if (isSound) start = Number(rows.at(-1)?.number) + 1;
      else passed += rows.length;
    } else if (count > 1) {
      count >>= 1;
    } else {
      // Where even a query for no rows fails, the table itself is lost.
      start = (await select(0, 0, 0)) ? await findReadable(start + Math.max(passed, 1)) : null;
      passed = 0;
      count = batch;
    }
  }
  return isWhole;
}
