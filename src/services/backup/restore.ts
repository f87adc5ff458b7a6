import { BATCH_SIZE } from '../../config/limits';
import type { Backup } from '../../utils/backup/format';
import { readBackup } from '../../utils/backup/read';
import { keysOf } from '../../utils/basics/choices';
import { toDay } from '../../utils/basics/dates';
import type { Entries, EntryKind } from '../../utils/model/records';
import { Refusal } from '../../utils/basics/refusal';
import { selectBackupState, updateBackupState } from '../database/backupState';
import { read, rewrite, type Db } from '../database/connection';
import { dogsTable, entryTables, photosTable, plansTable, settingsTable } from '../database/tables';
import { currentDay } from '../device/clock';
import { photoDigest } from '../device/digest';
import type { PickedFile } from '../device/files';
import type { Progress } from './contents';
import { selectDogs } from '../journal/dogs';

const KINDS = keysOf(entryTables);

/** The longest that checking may keep the screen still, in milliseconds. */
const SLICE = 50;

export type Summary = { dogs: string[]; records: number };

export const summarize = (backup: Backup): Summary => ({
  dogs: backup.dogs.map(({ name }) => name),
  records: KINDS.reduce((sum, kind) => sum + backup[kind].length, 0),
});

async function countEntries(db: Db, clause = '', ...values: string[]) {
  const counts = KINDS.map((kind) => `(SELECT count(*) FROM ${kind} ${clause})`);
  const row = await db.getFirstAsync<{ n: number }>(
    `SELECT ${counts.join(' + ')} AS n`,
    KINDS.flatMap(() => values),
  );
  return row?.n ?? 0;
}

/** What restoring `backup` would erase. Null if the journal can't be read. */
export const readReplaced = ({ exportedAt }: Backup) =>
  read(async (db) => {
    const { lastEntryAt } = await selectBackupState(db);
    // Entries that came from a backup or an older release have only their dates to go by.
    const since = [`${toDay(new Date(exportedAt))}~`, `${currentDay()}~`];
    const datedLater = await countEntries(db, 'WHERE position BETWEEN ? AND ?', ...since);
    return {
      dogs: (await selectDogs(db)).map(({ name }) => name),
      records: await countEntries(db),
      hasNewer: datedLater > 0 || (lastEntryAt ?? '') > exportedAt,
    };
  }).catch(() => null);

/** Reads, checks and closes a file without changing anything. Throws a Refusal that names the cause. */
export async function inspectBackup(file: PickedFile, progress: Progress): Promise<Backup> {
  let rested = performance.now();
  async function slice(start: number, end: number) {
    if (performance.now() - rested > SLICE) {
      await new Promise((resume) => setTimeout(resume));
      rested = performance.now();
    }
    return file.slice(start, end);
  }
  const backup = await readBackup({ size: file.size, slice }, progress).finally(file.close);

  for (const photo of backup.photos) {
    const digest = await photoDigest(photo.base64);
    if ((photo.digest ??= digest) !== digest) {
      const dog = backup.dogs.find(({ id }) => id === photo.dogId);
      throw new Refusal(`The photo of ${dog?.name} is damaged.`);
    }
  }
  return backup;
}

/** Replaces the whole journal, even a damaged one, with an inspected backup, in one transaction. */
export const restore = (backup: Backup, progress: Progress) =>
  rewrite(['dogs', 'photos', 'settings', ...KINDS], async (db) => {
    const total = backup.dogs.length + backup.plans.length + summarize(backup).records;
    let done = 0;

    async function putAll<T>(put: (db: Db, batch: T[]) => Promise<void>, records: T[]) {
      for (let start = 0; start < records.length; start += BATCH_SIZE) {
        const batch = records.slice(start, start + BATCH_SIZE);
        await put(db, batch);
        progress((done += batch.length) / total);
      }
    }
    const putEntries = <K extends EntryKind>(kind: K, entries: Entries[K][]) =>
      putAll(entryTables[kind].put, entries);

    for (const table of [...KINDS, 'dogs']) await db.runAsync(`DELETE FROM ${table}`);
    await settingsTable.put(db, [backup.settings]);
    await putAll(dogsTable.put, backup.dogs);
    await putAll(plansTable.put, backup.plans);
    for (const kind of KINDS) await putEntries(kind, backup[kind]);
    for (const { digest = '', ...photo } of backup.photos)
      await photosTable.put(db, [{ ...photo, digest }]);
    await updateBackupState(db, {
      madeAt: backup.exportedAt,
      unbackedSince: null,
      lastEntryAt: null,
      putOffOn: null,
    });
  });
