import { BATCH_SIZE } from '../../config/limits';
import type { Fields, Schema } from '../../utils/backup/format';
import type { Losses } from '../../utils/backup/losses';
import type { Db } from './connection';
import { unlessDamaged } from './damage';
import { defineTable, type Row } from './tables';

type Numbered = Row & { number: number };

/** Null when damage hides the number. */
const countRows = async (db: Db, table: string) =>
  (await db.getFirstAsync<{ n: number }>(`SELECT count(*) AS n FROM ${table}`).catch(unlessDamaged))
    ?.n ?? null;

/**
 * Passes every valid record of a table to `take`, in the order of entry and a batch at a time. It
 * needs no index, and steps over damaged pages. Resolves to whether the table was whole.
 */
async function salvage(
  db: Db,
  table: string,
  schema: Schema,
  take: (records: Fields[]) => void,
): Promise<boolean> {
  const { fields, fromRow } = defineTable(table, schema);
  const select = (clauses: string, ...values: number[]) =>
    db
      .getAllAsync<Numbered>(
        `SELECT rowid AS number, ${fields.join()} FROM ${table} ${clauses}`,
        values,
      )
      .catch(unlessDamaged);
  let isWhole = true;

  function toRecord(row: Row): Fields[] {
    try {
      return [schema.parse(fromRow(row))];
    } catch {
      isWhole = false;
      return [];
    }
  }

  // Photos are too large to fetch many at once.
  const size = table === 'photos' ? 1 : BATCH_SIZE;
  for (let after = 0; ;) {
    let rows = await select('WHERE rowid > ? ORDER BY rowid LIMIT ?', after, size);
    if (rows) {
      if (rows.length === 0) break;
      after = Math.max(after + 1, ...rows.map(({ number }) => number));
    } else {
      isWhole = false;
      rows = [];
      for (const end = after + BATCH_SIZE; after < end;) {
        rows.push(...((await select('WHERE rowid = ?', ++after)) ?? []));
      }
      // When the last page is damaged, so is every search beyond it.
      if (rows.length === 0 && !(await select('ORDER BY rowid DESC LIMIT 1'))) break;
    }
    take(rows.flatMap(toRecord));
  }
  return isWhole;
}

/** Reads tables as far as they can be read, and keeps count of the rest. */
export async function createReader(
  db: Db,
  tables: (keyof Losses)[],
  progress: (share: number) => void,
) {
  const counts = new Map<string, number | null>();
  for (const table of tables) counts.set(table, await countRows(db, table));
  const total = [...counts.values()].reduce<number>((sum, count) => sum + (count ?? 0), 0);
  const losses: Losses = {};
  let done = 0;

  async function each(table: keyof Losses, schema: Schema, take: (records: Fields[]) => void) {
    const before = done;
    const isWhole = await salvage(db, table, schema, (records) => {
      take(records);
      progress((done += records.length) / Math.max(total, done, 1));
    });
    const lost = (counts.get(table) ?? 0) - (done - before);
    if (lost > 0 || !isWhole) losses[table] = lost > 0 ? lost : null;
  }

  async function all(table: keyof Losses, schema: Schema) {
    const found: Fields[] = [];
    await each(table, schema, (records) => found.push(...records));
    return found;
  }

  function lose(table: keyof Losses) {
    if (losses[table] !== null) losses[table] = (losses[table] ?? 0) + 1;
  }

  return { each, all, lose, losses };
}
