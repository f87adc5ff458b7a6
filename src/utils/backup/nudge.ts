import { BACKUP_NUDGE_DAYS } from '@/config/limits';
import { daysBetween, type Day } from '@/utils/basics/dates';

export type BackupState = {
  /** When the last backup was made on this phone, or when the restored one was. */
  madeAt: string | null;
  /** The day of the first entry that no backup holds. */
  unbackedSince: Day | null;
  /** When an entry was last saved, changed or deleted. */
  lastEntryAt: string | null;
  putOffOn: Day | null;
};

export const isBackupDue = ({ unbackedSince, putOffOn }: BackupState, today: Day) =>
  unbackedSince !== null &&
  daysBetween(unbackedSince, today) > BACKUP_NUDGE_DAYS.after &&
  (putOffOn === null || daysBetween(putOffOn, today) >= BACKUP_NUDGE_DAYS.putOff);
