import { BATCH_SIZE } from '@/config/limits';
import { batchesOf, type Db } from '@/services/database/tables';
import { groupsOf } from '@/utils/basics/collections';

type Keyed = { dogId: string; seriesKey: string };

/** Passes the care records to `work` by series, a few hundred at a time, so that memory stays flat. */
export async function eachBatchOfSeries<Columns>(
  db: Db,
  columns: string,
  work: (series: [Columns & Keyed, ...(Columns & Keyed)[]][]) => Promise<void>,
): Promise<void> {
  // Left to choose, SQLite reads all of a dog's records for each batch.
  const after = 'careRecords INDEXED BY careBySeries WHERE (dogId, seriesKey) > (?, ?)';
  let from: Keyed | null = { dogId: '', seriesKey: '' };
  while (from) {
    const to: Keyed | null = await db.getFirstAsync<Keyed>(
      `SELECT dogId, seriesKey FROM ${after} ORDER BY dogId, seriesKey LIMIT 1 OFFSET ?`,
      [from.dogId, from.seriesKey, BATCH_SIZE],
    );
    const rows = await db.getAllAsync<Columns & Keyed>(
      `SELECT dogId, seriesKey, (SELECT birthDate FROM dogs WHERE id = dogId) AS birthDate, ${columns}
       FROM ${after} AND (dogId, seriesKey) <= (?, ?) ORDER BY +seq`,
      [from.dogId, from.seriesKey, to?.dogId ?? '~', to?.seriesKey ?? ''],
    );
    await work([...groupsOf(rows, ({ dogId, seriesKey }) => `${dogId} ${seriesKey}`).values()]);
    from = to;
  }
}

const fromJson = (columns: string) => columns.replace(/\w+/g, "value ->> '$&'");

async function runInBatches(db: Db, sql: string, rows: object[]) {
  for (const batch of batchesOf(rows)) await db.runAsync(sql, [JSON.stringify(batch)]);
}

/** Sets `columns` of each row that `changes` names by its id. */
export const updateRows = (db: Db, table: string, columns: string, changes: { id: string }[]) =>
  runInBatches(
    db,
    `UPDATE ${table} SET (${columns}) = (${fromJson(columns)})
     FROM json_each(?) WHERE ${table}.id = value ->> 'id'`,
    changes,
  );

export const insertRows = (db: Db, table: string, columns: string, rows: object[]) =>
  runInBatches(
    db,
    `INSERT INTO ${table} (${columns}) SELECT ${fromJson(columns)} FROM json_each(?)`,
    rows,
  );

/** Stores what an upgrade changes in the records of some series. */
export function changeCare(db: Db, columns: string, series: { changes: { id: string }[] }[]) {
  const changes = series.flatMap((one) => one.changes);
  return updateRows(db, 'careRecords', columns, changes);
}
