import { BACKUP_LIMITS, LIMITS } from '@/config/limits';
import { Refusal } from '@/utils/basics/refusal';
import { formatCount } from '@/utils/basics/text';
import { alike, EARLIER_VERSIONS, type Version } from '@/utils/formats/versions';
import { LISTS, type Fields } from '@/utils/model/lists';
import { settingsSchema } from '@/utils/model/records';

export const FORMAT = 'dog-journal-backup';

export const VERSIONS: Version[] = [
  ...EARLIER_VERSIONS,
  { number: 4, settings: settingsSchema, lists: alike(LISTS) },
];

export const findVersion = (number: unknown) =>
  VERSIONS.find((version) => version.number === number);

export const NO_SIZE = { bytes: 0, photoBytes: 0, records: 0, prescriptions: 0 };
export type Size = typeof NO_SIZE;

const megabytes = (bytes: number) => `${bytes / 1e6} MB`;

/** Counts in some records of the list `name`. */
export function addTo(size: Size, name: string, records: Fields[]): void {
  size.records += records.length;
  if (name === 'prescriptions') size.prescriptions += records.length;
  for (const { base64, photoBase64 } of records)
    size.photoBytes += String(base64 ?? photoBase64 ?? '').length;
}

/** What a file of this size has too much of, if anything. Backup and Restore both ask. */
export function excessOf({ bytes, photoBytes, ...counts }: Size): string | undefined {
  for (const name of ['records', 'prescriptions'] as const)
    if (counts[name] > BACKUP_LIMITS[name]) return `${formatCount(BACKUP_LIMITS[name])} ${name}`;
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
