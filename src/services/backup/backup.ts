import { describeLosses } from '../../utils/backup/losses';
import { selectBackupState, updateBackupState } from '../database/backupState';
import { read, readAsFound, write } from '../database/connection';
import { isDamage } from '../database/damage';
import { currentDay } from '../device/clock';
import { shareJson } from '../device/files';
import { selectBackup, unreadable, type Progress } from './contents';

/**
 * Writes the journal to a file and offers it for sharing. One too large to restore is refused.
 * Resolves to what damage kept out of it, or to null if it is whole.
 */
export async function backUp(progress: Progress): Promise<string | null> {
  const { parts, losses, exportedAt } = await readAsFound((db, version) =>
    selectBackup(db, version, progress),
  ).catch((error: unknown) => {
    throw isDamage(error) ? unreadable() : error;
  });
  const missing = describeLosses(losses);
  // Its own name keeps a partial backup from being saved over a whole one.
  await shareJson(`dog-journal-backup-${currentDay()}${missing ? '-partial' : ''}.json`, parts);
  if (!missing) {
    // The backup is made even if a damaged or full database can't note it.
    await write(['settings'], (db) =>
      updateBackupState(db, { madeAt: exportedAt, unbackedSince: null, putOffOn: null }),
    ).catch(() => {});
  }
  return missing;
}

/** It changes with `settings`. */
export const readBackupState = () => read(selectBackupState);

export const putOffBackup = () =>
  write(['settings'], (db) => updateBackupState(db, { putOffOn: currentDay() }));
