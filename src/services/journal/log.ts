import type { CareType } from '../../config/care';
import { PAGE_SIZE } from '../../config/limits';
import type { Entry, EntryKind } from '../../utils/model/records';
import { read } from '../database/connection';
import { entryTables, type Row } from '../database/tables';
import { inSeries, NEWEST_FIRST } from './series';

/** A null `dogId` means every dog. `careType` narrows the care records. */
export type LogFilter = {
  dogId: string | null;
  kinds: readonly EntryKind[];
  careType?: CareType | null;
};

/** `isReminded` marks a care record whose next-due date is its series' reminder. */
export type LogEntry = Entry & { position: string; isReminded: boolean };

const IS_REMINDED = `seq = (SELECT seq FROM ${inSeries('careRecords')} ${NEWEST_FIRST} LIMIT 1) AND EXISTS (
  SELECT 1 FROM plans WHERE dogId = careRecords.dogId AND seriesKey = careRecords.seriesKey
  AND NOT stopped AND movedTo IS NULL AND finished IS NOT 1 AND lastDay IS NULL)`;

function selectKind(
  kind: EntryKind,
  columns: string[],
  { dogId, careType }: LogFilter,
  before: string,
) {
  const { fields } = entryTables[kind];
  const isCare = kind === 'careRecords';
  const conditions = Object.entries({
    'dogId = ?': dogId,
    'type = ?': isCare ? careType : null,
    'position < ?': before,
  }).filter((condition): condition is [string, string] => Boolean(condition[1]));
  return {
    sql: `SELECT position, '${kind}' AS kind,
            ${isCare ? IS_REMINDED : 0} AS isReminded,
            ${columns.map((column) => (fields.includes(column) ? column : `NULL AS ${column}`)).join()}
          FROM ${kind} WHERE ${conditions.map(([test]) => test).join(' AND ')}`,
    values: conditions.map(([, value]) => value),
  };
}

/**
 * A page of entries, newest first, from just below the position `before`. SQLite merges the
 * tables in the order of their indexes and stops when the page is full.
 */
export async function readLog(
  filter: LogFilter,
  before = '~',
  size = PAGE_SIZE,
): Promise<LogEntry[]> {
  const columns = [...new Set(filter.kinds.flatMap((kind) => entryTables[kind].fields))];
  const parts = filter.kinds.map((kind) => selectKind(kind, columns, filter, before));
  const rows = await read((db) =>
    db.getAllAsync<Row & { kind: EntryKind; position: string }>(
      `${parts.map(({ sql }) => sql).join(' UNION ALL ')} ORDER BY position DESC LIMIT ?`,
      [...parts.flatMap(({ values }) => values), size],
    ),
  );
  return rows.map(
    (row) =>
      ({
        kind: row.kind,
        record: entryTables[row.kind].fromRow(row),
        position: row.position,
        isReminded: row.isReminded === 1,
      }) as LogEntry,
  );
}
