import type { SQLiteBindValue } from 'expo-sqlite';
import type { Db } from './connection';
import type { Row } from './tables';

/** The records of a table that meet a condition. */
export type Query<T> = {
  table: string;
  fields: readonly string[];
  condition: string;
  values: SQLiteBindValue[];
  fromRow: (row: Row) => T;
};

export type Answers<Queries> = {
  [Name in keyof Queries]: Queries[Name] extends Query<infer T> ? T[] : never;
};

/** A table's part of a UNION, in which every part must have all the `columns`. */
export const padded = (columns: string[], fields: readonly string[]) =>
  columns.map((column) => (fields.includes(column) ? column : `NULL AS ${column}`)).join();

/**
 * Answers several queries with one statement, each in the order that its records were added.
 * Crossing to native code takes longer than any of them.
 */
export async function selectTogether<Queries extends Record<string, Query<unknown>>>(
  db: Db,
  queries: Queries,
): Promise<Answers<Queries>> {
  const parts = Object.entries(queries);
  const columns = [...new Set(parts.flatMap(([, { fields }]) => fields))];
  const selects = parts.map(
    ([name, { table, fields, condition }]) =>
      `SELECT '${name}' AS part, rowid AS place, ${padded(columns, fields)} FROM ${table} WHERE ${condition}`,
  );
  const rows = await db.getAllAsync<Row>(
    `${selects.join(' UNION ALL ')} ORDER BY place`,
    parts.flatMap(([, { values }]) => values),
  );
  const answers = parts.map(([name, { fromRow }]) => [
    name,
    rows.filter(({ part }) => part === name).map(fromRow),
  ]);
  return Object.fromEntries(answers) as Answers<Queries>;
}
