import { write } from '@/services/database/connection';
import { AMONG, entryTables } from '@/services/database/tables';
import type { Entries, EntryKind } from '@/utils/model/records';

/** Weights, check-ins and walks: the entries that affect no other. */
type DailyKind = Exclude<EntryKind, 'careRecords'>;

/** Saves all of the records, or none. */
export const saveEntries = <K extends DailyKind>(kind: K, records: readonly Entries[K][]) =>
  write([kind], (db) => entryTables[kind].save(db, records));

export const deleteEntries = (kind: DailyKind, ids: readonly string[]) =>
  write([kind], (db) => db.runAsync(`DELETE FROM ${kind} WHERE ${AMONG}`, [JSON.stringify(ids)]));

export const saveEntry = <K extends DailyKind>(kind: K, record: Entries[K]) =>
  saveEntries(kind, [record]);

export const deleteEntry = (kind: DailyKind, id: string) => deleteEntries(kind, [id]);
