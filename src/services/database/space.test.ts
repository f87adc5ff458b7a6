import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { deleteRecord, saveRecord } from '@/services/journal/care';
import { deleteDog, saveDog, saveSettings } from '@/services/journal/household';
import { sqlite } from '../../../tests/fakes/expo-sqlite';
import { phone } from '../../../tests/fakes/phone';
import { pagesOf, zeroPages } from '../../../tests/support/damage';
import { backedUp, inDatabase, seed } from '../../../tests/support/journal';
import { aCare, aDog, aPhoto } from '../../../tests/support/records';
import { closeDatabase, read } from './connection';
import { pragma } from './files';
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

/** Resolves to whether it held up the app, with its progress shown. */
async function tidy() {
  const shares = [];
  await giveSpaceBack((work) => work((share) => shares.push(share)));
  return shares.length > 0;
}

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
    expect(await tidy()).toBe(isFromEarlierRelease);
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
  await tidy();
  expect(onDisk().includes('GONEGONE')).toBe(false);
  expect(inDatabase((db) => db.pragma('auto_vacuum', { simple: true }))).toBe(2);
});

test.each([
  ['the disk is full', () => (phone.diskFull = true)],
  ['it is damaged', () => zeroPages(...pagesOf('walksByDog'))],
])('an earlier release’s file is not written anew when %s', async (_, spoil) => {
  await seedPhotos({ isFromEarlierRelease: true });
  await deleteDog(leaving.id);
  await spoil();
  await tidy();
  expect(inDatabase((db) => db.pragma('freelist_count', { simple: true }))).toBeGreaterThan(200);
});

test('case 153: nor for one photo, which is overwritten all the same', async () => {
  await seedPhotos({ isFromEarlierRelease: true });
  await saveDog(staying, null);
  const calls = [];
  sqlite.onCall = (sql) => calls.push(sql);
  expect(await tidy()).toBe(false);
  expect(calls.join()).not.toMatch(/VACUUM|integrity_check/);
  expect(onDisk().includes('KEPTKEPT')).toBe(false);
});

test.each([false, true])(
  'case 153: nothing is left of a photo that was replaced, or of a note (an earlier release’s file: %s)',
  async (isFromEarlierRelease) => {
    await seedPhotos({ isFromEarlierRelease });
    await saveRecord({ ...records[0], notes: 'SECRET'.repeat(160) });
    await deleteRecord(records[0].id);
    for (const length of [1001, 30_003, 200_007]) {
      await saveDog(staying, `/9j/${'NEXT'.repeat(length)}`);
      await tidy();
      expect(onDisk().includes('KEPTKEPT')).toBe(false);
    }
    expect(onDisk().includes('SECRET')).toBe(false);
  },
);

test('on a full phone, deleting a dog doesn’t need room for its photos', async () => {
  await seedPhotos({ isFromEarlierRelease: false });
  const before = onDisk().length;
  phone.diskFull = true;
  await deleteDog(leaving.id);
  expect(onDisk().length - before).toBeLessThan(1_000_000);
  await tidy();
  expect(onDisk().length).toBeLessThan(1_500_000);
  expect(await read((db) => pragma(db, 'secure_delete'))).toBe(1);
});
