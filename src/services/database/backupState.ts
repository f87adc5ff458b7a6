import type { BackupState } from '@/utils/backup/nudge';
import { toDay } from '@/utils/basics/dates';
import type { Db } from './tables';

// The table has one row from the start. It belongs to the phone, and is not in a backup.

export const selectBackupState = async (db: Db) =>
  (await db.getFirstAsync<BackupState>('SELECT * FROM backupState WHERE id = 1')) as BackupState;

export const noteEntry = (db: Db, now = new Date()) =>
  db.runAsync(
    'UPDATE backupState SET lastEntryAt = ?, unbackedSince = coalesce(unbackedSince, ?)',
    [now.toISOString(), toDay(now)],
  );

export const updateBackupState = (db: Db, change: Partial<BackupState>) =>
  db.runAsync(
    `UPDATE backupState SET ${Object.keys(change).map((field) => `${field} = ?`)}`,
    Object.values(change),
  );
