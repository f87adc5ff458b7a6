// Earlier versions owe nothing to today's limits, which are all lowered here.
import { readFileSync } from 'node:fs';
import { BACKUP_LIMITS, LIMITS } from '@/config/limits';
import { EARLIER_VERSIONS } from '@/utils/formats/versions';
import { LISTS } from '@/utils/model/lists';
import { restoreText, rows } from '../../../tests/support/journal';
import { aBackup, aCare, aDog, aPhoto } from '../../../tests/support/records';

jest.mock('@/config/limits', () => {
  const real = jest.requireActual('@/config/limits');
  const lowered = { name: 2, line: 2, notes: 2, steps: 1, photoBytes: 3, photosPerRecord: 4 };
  return { ...real, LIMITS: { ...real.LIMITS, ...lowered }, DAYS_AHEAD: 0 };
});

const dog = aDog();
const visit = aCare(dog, 'checkup', '2026-01-01');

function withPhotos(count) {
  const photos = Array.from({ length: count }, () => aPhoto(dog, '/9j/4AAQ', visit));
  const backup = aBackup({ dogs: [dog], careRecords: [visit], photos });
  return JSON.stringify({ ...backup, schemaVersion: 3 });
}

test('case 154: a version 3 file keeps its own limit of six photos on a record', async () => {
  await restoreText(withPhotos(6));
  expect(rows('photos')).toHaveLength(6);
  await expect(restoreText(withPhotos(7))).rejects.toThrow('more than 6 photos');
});

test.each(EARLIER_VERSIONS)('version $number restores whole', async ({ number }) => {
  const text = readFileSync(`tests/fixtures/backup-v${number}.json`, 'utf8');
  await restoreText(text);
  expect(rows('careRecords')).toHaveLength(JSON.parse(text).careRecords.length);
});

test.each(EARLIER_VERSIONS)('version $number shares no part with today’s lists', ({ lists }) => {
  const partsOf = (all) => Object.values(all).flatMap(Object.values);
  const todays = partsOf(LISTS).filter((part) => typeof part !== 'string');
  expect(partsOf(lists).filter((part) => todays.includes(part))).toEqual([]);
});

test('the limits on a whole file, which every version shares, are no lower than any release’s', () => {
  expect(LIMITS.allPhotosBytes).toBeGreaterThanOrEqual(400_000_000);
  expect(BACKUP_LIMITS.recordBytes).toBeGreaterThanOrEqual(100_000_000);
  expect(BACKUP_LIMITS.records).toBeGreaterThanOrEqual(1_000_000);
  expect(BACKUP_LIMITS.prescriptions).toBeGreaterThanOrEqual(5000);
});
