import { onChange } from '@/services/changes';
import { deleteRecord, saveRecord } from '@/services/journal/care';
import { deleteEntry, saveEntry } from '@/services/journal/dailyEntries';
import { deleteDog, readHousehold, saveDog, saveSettings } from '@/services/journal/household';
import { deletePrescription, savePrescription } from '@/services/journal/prescriptions';
import { saveReminder } from '@/services/journal/schedule';
import { careItem } from '@/utils/agenda/items';
import { toSeries } from '@/utils/care/reminder';
import { sqlite } from '../../../tests/fakes/expo-sqlite';
import { dump, reinstall, restoreText, seed } from '../../../tests/support/journal';
import {
  aBackup,
  aCare,
  aCheckIn,
  aDog,
  aDose,
  aWalk,
  aWeight,
} from '../../../tests/support/records';
import { variedJournal } from '../../../tests/support/variedJournal';
import { closeDatabase, read, write } from './connection';
import { dogsTable } from './tables';

const journal = variedJournal();
const text = JSON.stringify(aBackup(journal));
const {
  dogs: [dog],
  careRecords,
  prescriptions: [taper],
  walks,
} = journal;
const series = toSeries(
  [careRecords[0]],
  { moved: null, stoppedAfter: '2026-12-01' },
  '2027-01-05',
);

/** Makes the database call with this number fail. Returns whether it came to that. */
function failCall(number) {
  let calls = 0;
  sqlite.onCall = (sql) => {
    if (++calls === number) throw new Error('database or disk is full');
  };
  return () => calls >= number;
}

test.each([
  ['deleting a dog', () => deleteDog(dog.id)],
  ['saving a dog', () => saveDog(aDog({ ...dog, birthDate: '2020-01-01' }), null)],
  ['saving care', () => saveRecord(aCare(dog, 'leptospirosis', '2026-12-01'))],
  ['deleting care', () => deleteRecord(careRecords[0].id)],
  ['stopping a reminder', () => saveReminder(careItem(series, dog))],
  [
    'saving a prescription with a dose',
    () =>
      savePrescription({
        prescription: { ...taper, name: 'Prednisone' },
        firstDose: aDose(taper, '2027-01-05T08:00'),
      }),
  ],
  ['deleting a prescription', () => deletePrescription(taper.id)],
  ['saving a weight', () => saveEntry('weights', aWeight(dog, '2027-01-01', 10))],
  ['saving a check-in', () => saveEntry('checkIns', aCheckIn(dog, '2027-01-01'))],
  ['saving a walk', () => saveEntry('walks', aWalk(dog, '2027-01-01T08:00:00Z'))],
  ['deleting a walk', () => deleteEntry('walks', walks[0].id)],
  ['saving settings', () => saveSettings({ leadDays: 7 })],
])('a failure at any step of %s leaves the old journal whole', async (_, change) => {
  await restoreText(text);
  const before = dump();
  const announced = jest.fn();
  const stop = onChange(
    ['dogs', 'settings', 'careRecords', 'weights', 'checkIns', 'walks'],
    announced,
  );

  let step = 1;
  for (; ; step++) {
    const wasReached = failCall(step);
    const error = await change().catch((thrown) => thrown);
    if (!wasReached()) break;
    expect(error).toBeInstanceOf(Error);
    expect(dump()).toBe(before);
    expect(announced).not.toHaveBeenCalled();
  }
  stop();
  expect(step).toBeGreaterThan(3);
  expect(dump()).not.toBe(before);
  expect(announced).toHaveBeenCalledTimes(1);
});

test('a first launch that fails at any step works on the next try', async () => {
  for (let step = 1, wasReached = () => true; wasReached(); step++) {
    await reinstall();
    wasReached = failCall(step);
    await readHousehold().catch(() => {});
    sqlite.onCall = () => {};
    expect(await readHousehold()).toEqual({ settings: null, dogs: [] });
  }
});

test('a read never sees half of a transaction', async () => {
  await seed();
  const reads = [];
  sqlite.onCall = (sql) => sql.startsWith('INSERT') && reads.push(readHousehold());
  await write(['dogs'], async (db) => {
    for (const one of [aDog(), aDog(), aDog()]) await dogsTable.save(db, one);
  });
  expect((await Promise.all(reads)).map(({ dogs }) => dogs.length)).toEqual([3, 3, 3]);
});

test('a record that could not be restored is never stored', async () => {
  await restoreText(text);
  await expect(saveEntry('weights', aWeight(dog, '2027-02-30', 10))).rejects.toThrow(/real date/);
  await expect(saveEntry('weights', aWeight(aDog(), '2027-01-01', 10))).rejects.toThrow(
    /FOREIGN KEY/,
  );
});

test('commits are synced to disk, at the first launch and at later ones', async () => {
  for (let launch = 0; launch < 2; launch++) {
    const { synchronous } = await read((db) => db.getFirstAsync('PRAGMA synchronous'));
    expect(synchronous).toBe(2); // FULL
    await closeDatabase();
  }
});

test('a failed rollback does not hide the error that called for it', async () => {
  await restoreText(text);
  sqlite.onCall = (sql) => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
    if (sql === 'ROLLBACK') throw new Error('cannot rollback');
  };
  await expect(saveSettings({ leadDays: 7 })).rejects.toThrow('disk is full');
});
