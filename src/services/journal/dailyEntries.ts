import type { Entries, EntryKind } from '../../utils/records';
import { write } from '../database/connection';
import { entryTables } from '../database/tables';

/** Weights, check-ins and walks: the entries that affect no other. */
type DailyKind = Exclude<EntryKind, 'careRecords'>;

export const saveEntry = <K extends DailyKind>(kind: K, record: Entries[K]) =>
  write([kind], (db) => entryTables[kind].save(db, record));

export const deleteEntry = (kind: DailyKind, id: string) =>
  write([kind], (db) => db.runAsync(`DELETE FROM ${kind} WHERE id = ?`, [id]));
