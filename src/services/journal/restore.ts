import { BATCH_SIZE } from '../../config/limits';
import { checkBackupSize, readBackup, type Backup } from '../../utils/backupFile';
import { keysOf } from '../../utils/choices';
import type { Entries, EntryKind } from '../../utils/records';
import { selectJournalSize, type JournalSize, type Progress } from './backup';
import { read, write } from '../database/connection';
import { dogsTable, entryTables, photosTable, plansTable, settingsTable } from '../database/tables';
import { photoDigest } from '../device/digest';
import type { PickedFile } from '../device/files';

const KINDS = keysOf(entryTables);

/** The longest that checking may keep the screen still, in milliseconds. */
const SLICE = 50;

export const sizeOfBackup = (backup: Backup): JournalSize => ({
  dogs: backup.dogs.length,
  records: KINDS.reduce((sum, kind) => sum + backup[kind].length, 0),
});

export const readJournalSize = () => read(selectJournalSize);

/** Reads and checks all of a file without changing anything. Throws a Refusal that names the cause. */
export async function inspectBackup(file: PickedFile, progress: Progress): Promise<Backup> {
  checkBackupSize(file.size);
  const reader = readBackup(await file.text());
  for (let rested = performance.now(); ;) {
    const step = reader.next();
    if (step.done) return step.value;
    progress(step.value);
    if (performance.now() - rested > SLICE) {
      await new Promise((resume) => setTimeout(resume));
      rested = performance.now();
    }
  }
}

/** Replaces the whole journal with a checked backup, in one transaction. */
export const restore = (backup: Backup, progress: Progress) =>
  write(['dogs', 'photos', 'settings', ...KINDS], async (db) => {
    const { dogs, records } = sizeOfBackup(backup);
    let done = 0;
    const advance = (count: number) => progress((done += count) / (dogs + records));

    async function putAll<K extends EntryKind>(kind: K, entries: Entries[K][]) {
      for (let start = 0; start < entries.length; start += BATCH_SIZE) {
        const batch = entries.slice(start, start + BATCH_SIZE);
        await entryTables[kind].put(db, batch);
        advance(batch.length);
      }
    }

    for (const table of [...KINDS, 'dogs']) await db.runAsync(`DELETE FROM ${table}`);
    await settingsTable.put(db, [backup.settings]);
    for (const dog of backup.dogs) {
      await dogsTable.put(db, [dog]);
      if (dog.photoBase64)
        await photosTable.put(db, [
          { id: dog.id, digest: await photoDigest(dog.photoBase64), base64: dog.photoBase64 },
        ]);
      advance(1);
    }
    for (let start = 0; start < backup.plans.length; start += BATCH_SIZE) {
      await plansTable.put(db, backup.plans.slice(start, start + BATCH_SIZE));
    }
    for (const kind of KINDS) await putAll(kind, backup[kind]);
  });
