import { BACKUP_LIMITS, LIMITS } from '../../config/limits';
import { Refusal } from '../basics/refusal';
import { formatCount } from '../basics/text';
import type { Fields } from '../model/lists';

export type Size = { bytes: number; photoBytes: number; records: number };

const megabytes = (bytes: number) => `${bytes / 1e6} MB`;

export const photoBytesIn = (records: Fields[]) =>
  records.reduce(
    (sum, record) => sum + String(record.base64 ?? record.photoBase64 ?? '').length,
    0,
  );

/** What a file of this size has too much of, if anything. Backup and Restore both ask. */
export function excessOf({ bytes, photoBytes, records }: Size): string | undefined {
  if (records > BACKUP_LIMITS.records) return `${formatCount(BACKUP_LIMITS.records)} records`;
  if (photoBytes > LIMITS.allPhotosBytes) return `${megabytes(LIMITS.allPhotosBytes)} of photos`;
  if (bytes - photoBytes > BACKUP_LIMITS.recordBytes) {
    return `${megabytes(BACKUP_LIMITS.recordBytes)} of records`;
  }
}

export function checkFileSize(bytes: number): void {
  const most = BACKUP_LIMITS.recordBytes + LIMITS.allPhotosBytes;
  if (bytes > most) {
    throw new Refusal(`It is larger than ${megabytes(most)}, the most that a backup can hold.`);
  }
}
