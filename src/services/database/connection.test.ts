import { readFileSync } from 'node:fs';
import { sqlite } from '../../../tests/fakes/expo-sqlite';
import { dump, reinstall, restoreText, seed } from '../../../tests/support/journal';
import { aCare, aCheckIn, aDog, aPlan, aWalk, aWeight } from '../../../tests/support/records';
import { closeDatabase, read, write } from './connection';
import { dogsTable } from './tables';
import { deleteCare, saveCare } from '../journal/care';
import { onChange } from '../changes';
import { deleteEntry, saveEntry } from '../journal/dailyEntries';
import { deleteDog, readHousehold, saveDog } from '../journal/dogs';
import { changePlan } from '../journal/plans';
import { saveSettings } from '../journal/settings';

const text = readFileSync('tests/fixtures/backup-v2.json', 'utf8');
const {
  dogs: [dog, puppy],
  careRecords,
  plans,
  walks,
} = JSON.parse(text);
const dose = aCare(puppy, 'leptospirosis', '2026-12-01');

/** Makes the database call with this number fail. Returns whether it came to that. */
function failCall(number) {
  let calls = 0;
  sqlite.onCall = (sql) => {
    if (++calls === number) throw new Error('database or disk is full');
  };
  return () => calls >= number;
}

test.each([
  ['deleting a dog', () => deleteDog(puppy.id)],
  ['saving a dog', () => saveDog(aDog({ ...puppy, birthDate: '2020-01-01' }), null)],
  ['saving care', () => saveCare({ record: dose, plan: aPlan(dose) })],
  ['deleting care', () => deleteCare(careRecords[0])],
  ['stopping a reminder', () => changePlan(plans[0], { stopped: true })],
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
