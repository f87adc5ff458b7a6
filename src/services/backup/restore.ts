import { ENTRY_KINDS } from '@/config/choices';
import { BACKUP_LIMITS, DOGS_NAMED } from '@/config/limits';
import { selectBackupState, updateBackupState } from '@/services/database/backupState';
import {
  adoptReplacement,
  buildReplacement,
  dropReplacement,
  read,
} from '@/services/database/connection';
import { selectNumber } from '@/services/database/statements';
import { dogsTable, type Db } from '@/services/database/tables';
import { currentDay } from '@/services/device/clock';
import type { PickedFile } from '@/services/device/files';
import { blameDisk } from '@/services/device/room';
import { readVersion, type Progress } from '@/utils/backup/read';
import { keysOf } from '@/utils/basics/collections';
import { toDay } from '@/utils/basics/dates';
import { loadBackup } from './load';

const KINDS = keysOf(ENTRY_KINDS);

/** `names` are those of the first few dogs. */
export type Summary = { dogs: number; names: string[]; records: number };
type Origin = { exportedAt: string; isPartial: boolean };
export type Inspected = Summary & Origin;

async function count(db: Db, tables: string[], clause = '', ...values: string[]) {
  const counts = tables.map((table) => `(SELECT count(*) FROM ${table} ${clause})`);
  const sum = `SELECT ${counts.join(' + ')}`;
  return (await selectNumber(db, sum, ...tables.flatMap(() => values))) ?? 0;
}

async function summarize(db: Db): Promise<Summary> {
  const named = await dogsTable.select(db, 'ORDER BY seq LIMIT ?', DOGS_NAMED);
  return {
    dogs: await count(db, ['dogs']),
    names: named.map(({ name }) => name),
    records: await count(db, [...KINDS, 'prescriptions']),
  };
}

/** What restoring `backup` would erase. Null if the journal can't be read. */
export const readReplaced = ({ exportedAt }: Inspected) =>
  read(async (db) => {
    const { lastEntryAt } = await selectBackupState(db);
    // Entries from an older release have only their dates to go by.
    const since = [`${toDay(new Date(exportedAt))}~`, `${currentDay()}~`];
    const datedLater = await count(db, KINDS, 'WHERE position BETWEEN ? AND ?', ...since);
    const summary = await summarize(db);
    const hasNewer = datedLater > 0 || (summary.dogs > 0 && (lastEntryAt ?? '') > exportedAt);
    return { ...summary, hasNewer };
  }).catch(() => null);

async function finish(db: Db, origin: Origin): Promise<Inspected> {
  const { exportedAt } = origin;
  // Its entries may be as new as the backup itself.
  await updateBackupState(db, { madeAt: exportedAt, lastEntryAt: exportedAt, unbackedSince: null });
  return { ...(await summarize(db)), ...origin };
}

async function giveUp(error: unknown, bytes?: number): Promise<never> {
  const cause = await blameDisk(error, bytes);
  await dropReplacement();
  throw cause;
}

/**
 * Checks a file by building a journal from it, beside the present one, and closes it. Follow it with
 * `restore` or `cancelRestore`. Throws a Refusal that names what is wrong with the file.
 */
export async function inspectBackup(file: PickedFile, progress: Progress): Promise<Inspected> {
  try {
    const version = await readVersion(file);
    const fill = (db: Db) => loadBackup(db, file, version, progress);
    const backup = await buildReplacement(version.number, fill, finish);
    progress(1);
    // Before 0.4.0, only its name said that a backup was partial.
    return { ...backup, isPartial: backup.isPartial || /\d-partial\b/.test(file.name) };
  } catch (error) {
    return await giveUp(error, file.size * BACKUP_LIMITS.roomPerByte);
  } finally {
    file.close();
  }
}

export const cancelRestore = dropReplacement;

/** Puts the backup that was last inspected in the journal's place, whatever state that is in. */
export const restore = () =>
  adoptReplacement(['dogs', 'photos', 'settings', ...KINDS]).catch(giveUp);
