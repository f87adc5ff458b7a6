import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { deleteRecord } from '@/services/journal/care';
import { deleteDog, saveDog, saveSettings } from '@/services/journal/household';
import { phone } from '../../../tests/fakes/phone';
import { pagesOf, zeroPages } from '../../../tests/support/damage';
import { backedUp, inDatabase, seed } from '../../../tests/support/journal';
import { aCare, aDog, aPhoto } from '../../../tests/support/records';
import { closeDatabase } from './connection';
import { giveSpaceBack } from './space';

const [leaving, staying] = [aDog(), aDog({ name: 'Otis' })];
const jpeg = (mark) => `/9j/${mark.repeat(250_000)}`;
const records = Array.from({ length: 30 }, () => aCare(leaving, 'checkup', '2026-01-01'));

/** The journal's file and its log, as they are on the disk while it is open. */
const onDisk = () =>
  Buffer.concat(
    readdirSync(phone.folder)
      .filter((name) => /^journal.*(db|wal)$/.test(name))
      .map((name) => readFileSync(path.join(phone.folder, name))),
  );

async function seedPhotos({ isFromEarlierRelease }) {
  await seed({
    dogs: [leaving, staying],
    careRecords: records,
    photos: [
      ...records.map((one) => aPhoto(leaving, jpeg('GONE'), one)),
      aPhoto(staying, jpeg('KEPT')),
    ],
  });
  await closeDatabase();
  if (isFromEarlierRelease) inDatabase((db) => db.exec('PRAGMA auto_vacuum = NONE; VACUUM'));
}

test.each([false, true])(
  'case 93: a deleted dog’s photos leave the disk (a file from an earlier release: %s)',
  async (isFromEarlierRelease) => {
    await seedPhotos({ isFromEarlierRelease });
    await deleteDog(leaving.id);
    const before = await backedUp();
    await giveSpaceBack();
    expect(onDisk().length).toBeLessThan(1_500_000);
    expect(onDisk().includes('GONEGONE')).toBe(false);
    expect(await backedUp()).toEqual(before);
    expect(inDatabase((db) => db.pragma('auto_vacuum', { simple: true }))).toBe(2);
  },
);

test('so does one portrait of a journal that was never restored', async () => {
  await saveSettings({});
  await saveDog(leaving, jpeg('GONE'));
  await saveDog(leaving, null);
  await giveSpaceBack();
  expect(onDisk().includes('GONEGONE')).toBe(false);
  expect(inDatabase((db) => db.pragma('auto_vacuum', { simple: true }))).toBe(2);
});

test.each([
  ['the disk is full', () => (phone.diskFull = true)],
  ['it is damaged', () => zeroPages(...pagesOf('walksByDog'))],
])('an earlier release’s file is not written anew when %s', async (_, spoil) => {
  await seedPhotos({ isFromEarlierRelease: true });
  await deleteRecord(records[0].id);
  await spoil();
  await giveSpaceBack();
  expect(inDatabase((db) => db.pragma('freelist_count', { simple: true }))).toBeGreaterThan(200);
});
