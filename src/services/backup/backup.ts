import { selectBackupState, updateBackupState } from '@/services/database/backupState';
import { read, readAsFound, write } from '@/services/database/connection';
import { isDamage } from '@/services/database/damage';
import { currentDay } from '@/services/device/clock';
import { createJsonFile } from '@/services/device/files';
import { blameDisk } from '@/services/device/room';
import type { Progress } from '@/utils/backup/read';
import { unreadable, writeBackup } from './contents';

/**
 * Writes the journal to a file and offers it for sharing. One too large to restore is refused.
 * `missing` is what damage kept out of it, or null if it is whole.
 */
export async function backUp(progress: Progress) {
  // An upgrade that is still to do is done first, if it can be.
  await read(async () => {}).catch(() => {});
  const file = createJsonFile();
  const backup = await readAsFound((db, version) =>
    writeBackup(db, version, file.append, progress),
  ).catch(async (error: unknown) => {
    const cause = isDamage(error) ? unreadable() : await blameDisk(error);
    file.discard();
    throw cause;
  });
  // Its own name keeps a partial backup from being saved over a whole one.
  await file.share(`dog-journal-backup-${currentDay()}${backup.missing ? '-partial' : ''}.json`);
  return backup;
}

/** For a whole backup that the owner says was saved. It is, even if a full database can't note it. */
export const noteBackup = (madeAt: string) =>
  write(['settings'], (db) =>
    updateBackupState(db, { madeAt, unbackedSince: null, putOffOn: null }),
  ).catch(() => {});

/** It changes with `settings`. */
export const readBackupState = () => read(selectBackupState);

export const putOffBackup = () =>
  write(['settings'], (db) => updateBackupState(db, { putOffOn: currentDay() }));
