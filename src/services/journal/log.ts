import type { CareType } from '@/config/care';
import { PAGE_SIZE } from '@/config/limits';
import { read } from '@/services/database/connection';
import { entryTables, type Db, type SqlRow } from '@/services/database/tables';
import { entryDay } from '@/utils/agenda/entryText';
import { keysOf } from '@/utils/basics/collections';
import type { Due } from '@/utils/model/care';
import type { Entry, EntryKind } from '@/utils/model/records';
import { selectReminders } from './schedule';
import { selectMatches } from './search';

/** A null `dogId` means every dog. `careType` narrows the care records. */
export type LogFilter = {
  dogId: string | null;
  kinds: readonly EntryKind[];
  careType?: CareType | null;
};

/** The latest record of a series or a prescription has its reminder, as Home shows it. */
export type LogEntry = Entry & { position: string; nextDue?: Due };

type Page = { before?: string; size?: number };

function selectKind(
  kind: EntryKind,
  columns: string[],
  { dogId, careType }: LogFilter,
  before: string,
  seqs?: string,
) {
  const { fields } = entryTables[kind];
  // Every part of a UNION must have all the columns.
  const padded = columns.map((name) =>
    (fields as string[]).includes(name) ? name : `NULL AS ${name}`,
  );
  const isCare = kind === 'careRecords';
  const conditions = Object.entries({
    'dogId = ?': dogId,
    'type = ?': isCare ? careType : null,
    'position < ?': before,
    // The plus keeps SQLite on the index that is in order, so it needn't sort all that was found.
    '+seq IN (SELECT value FROM json_each(?))': seqs,
  }).filter((condition): condition is [string, string] => Boolean(condition[1]));
  return {
    sql: `SELECT position, '${kind}' AS kind, ${padded}
          FROM ${kind} WHERE ${conditions.map(([test]) => test).join(' AND ')}`,
    values: conditions.map(([, value]) => value),
  };
}

/** SQLite merges the tables in the order of their indexes, and stops when the page is full. */
async function selectPage(
  db: Db,
  filter: LogFilter,
  { before = '~', size = PAGE_SIZE }: Page,
  seqsOf?: (kind: EntryKind) => string,
): Promise<LogEntry[]> {
  const columns = [...new Set(filter.kinds.flatMap((kind) => entryTables[kind].fields))];
  const parts = filter.kinds.map((kind) =>
    selectKind(kind, columns, filter, before, seqsOf?.(kind)),
  );
  const rows = await db.getAllAsync<SqlRow & { kind: EntryKind; position: string }>(
    `${parts.map(({ sql }) => sql).join(' UNION ALL ')} ORDER BY position DESC LIMIT ?`,
    [...parts.flatMap(({ values }) => values), size],
  );
  const dogIds = rows.flatMap(({ kind, dogId }) => (kind === 'careRecords' ? String(dogId) : []));
  const reminders = await selectReminders(db, [...new Set(dogIds)]);
  return rows.map((row) => {
    const { kind, position } = row;
    const record = entryTables[kind].fromRow(row);
    return { kind, record, position, nextDue: reminders.get(record.id) } as LogEntry;
  });
}

/** A page of entries, newest first, from just below the position `before`. */
export const readLog = (filter: LogFilter, before?: string, size?: number) =>
  read((db) => selectPage(db, filter, { before, size }));

/** A page of what `search` finds among a dog's entries of every kind, and each dog's tally. */
export const searchLog = (dogId: string | null, search: string, before?: string, size?: number) =>
  read(async (db) => {
    const { tallies, kinds, seqsOf } = await selectMatches(db, dogId, search);
    const entries =
      tallies.size > 0 ? await selectPage(db, { dogId, kinds }, { before, size }, seqsOf) : [];
    return { tallies, entries };
  });

const EARLIEST = 'WHERE dogId = ? ORDER BY position LIMIT 1';

/** The dog's earliest entry of any kind. */
export const readFirstEntry = (dogId: string) =>
  read(async (db) => {
    let first: Entry | undefined;
    for (const kind of keysOf(entryTables)) {
      const [record] = await entryTables[kind].select(db, EARLIEST, dogId);
      const entry = record && ({ kind, record } as Entry);
      if (entry && (!first || entryDay(entry) < entryDay(first))) first = entry;
    }
    return first;
  });
