import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { closeDatabase } from '@/services/database/connection';
import { sqlite } from '../fakes/expo-sqlite';
import { phone } from '../fakes/phone';
import {
  databasePath,
  dump,
  inDatabase,
  journalFiles,
  queriesOf,
  rows,
  seed,
} from '../support/journal';
import { doesNotSee, launch, launchWith, pickToRestore, press, sees, tab } from '../support/owner';
import { aBackup, aDog } from '../support/records';
import { seededJournal, SIZES } from '../support/seededJournal';
import { setClock } from '../support/time';

const failOn = (pattern) => (sql) => {
  if (pattern.test(sql)) throw new Error('disk I/O error');
};
const otherBackup = JSON.stringify(aBackup({ dogs: [aDog({ name: 'Otis' })] }), null, 2);

beforeEach(() => setClock('2027-01-05T10:00'));

test.each([
  ['fails to open', () => (sqlite.onCall = failOn(/open/)), /Cause: disk I\/O error/],
  [
    'has a pointer that can’t be read (case 152)',
    () => (sqlite.onCall = (sql, [name]) => name === 'pointer.db' && failOn(/open/)(sql)),
    /Cause: disk I\/O error/,
  ],
  ['is damaged', () => writeFileSync(databasePath(), 'not a database'.repeat(99)), /is damaged/],
  [
    'comes from a newer version',
    () => inDatabase((db) => db.pragma('user_version = 99')),
    /newer version/,
  ],
])(
  'a database that %s gets an error screen, no onboarding and no write',
  async (_, spoil, advice) => {
    await seed({ dogs: [aDog()] });
    await closeDatabase();
    const good = readFileSync(databasePath());
    spoil();
    const spoiled = readFileSync(databasePath());
    await launch();
    await press('Retry');
    sees('Your journal couldn’t be opened');
    sees(advice);
    doesNotSee('Continue');
    expect(readFileSync(databasePath()).equals(spoiled)).toBe(true);

    sqlite.onCall = () => {};
    writeFileSync(databasePath(), good);
    await press('Retry');
    sees('Biscuit');
  },
);

test('a failed read on Home is not shown as all caught up', async () => {
  await seed({ dogs: [aDog()] });
  sqlite.onCall = failOn(/FROM careRecords/);
  await launch();
  sees('This couldn’t be read');
  doesNotSee('All caught up.');
  sqlite.onCall = () => {};
  await press('Retry');
  sees('All caught up.');
});

test('a backup that is mislabelled and saved again by Notepad restores on a new phone', async () => {
  await launch();
  await press('I have a backup');
  await pickToRestore(`\uFEFF${otherBackup.replaceAll('\n', '\r\n')}`, 'application/octet-stream');
  await press('Replace');
  expect(screen.getByRole('radio', { name: 'Otis' })).toBeOnTheScreen();
});

describe('with a journal on the phone, nothing changes', () => {
  let before;
  beforeEach(async () => {
    await launchWith({ dogs: [aDog()] });
    await tab('Settings');
    before = dump();
  });

  test('when the picker or the question is cancelled', async () => {
    await press('Restore');
    await pickToRestore(otherBackup);
    sees('Otis');
    sees('Biscuit');
    await press('Cancel');
    expect(dump()).toBe(before);
    expect(journalFiles()).toEqual([databasePath()]);
  });

  test('when the restore fails halfway', async () => {
    sqlite.onCall = failOn(/INSERT INTO dogs/);
    await pickToRestore(otherBackup);
    sees('The restore didn’t finish');
    expect(dump()).toBe(before);
  });

  test('when the last step of the restore fails', async () => {
    await pickToRestore(otherBackup);
    sqlite.onCall = failOn(/user_version = 1/);
    await press('Replace');
    sees('Cause: disk I/O error. Nothing was changed.');
    expect(dump()).toBe(before);
  });

  test('when the restore lacks room, which it says though cleaning up frees some', async () => {
    sqlite.onCall = (sql) => {
      if (sql === '(delete)') phone.diskFull = false;
      if (!sql.includes('INSERT INTO dogs')) return;
      phone.diskFull = true;
      throw new Error('disk I/O error');
    };
    await pickToRestore(otherBackup);
    sees('The restore didn’t finish');
    sees(/out of space/);
    expect(dump()).toBe(before);
  });

  test('when the file is over 500 MB', async () => {
    await pickToRestore('');
    await press('OK');
    truncateSync(phone.pickedFile.path, 500_000_001);
    await press('Restore');
    sees(/^It is larger than 500 MB/);
    expect(dump()).toBe(before);
  });

  test('when a full disk stops a backup, and that file is not offered', async () => {
    phone.diskFull = true;
    await press('Backup');
    sees('The backup couldn’t be made');
    sees(/out of space/);
    expect(phone.shared).toEqual([]);
    expect(rows('dogs')).toHaveLength(1);
  });
});

test('launch reads what the tabs show and not the history', async () => {
  phone.permission = 'granted';
  await seed(seededJournal(SIZES.lifetime, '2027-01-05'));
  await closeDatabase();
  const queries = await queriesOf(launch);
  sees('Coming up');
  // The most is the Log's first page.
  expect(Math.max(...queries.map((query) => query.rows))).toBe(30);
  expect(queries.map(({ plan }) => plan).join('\n')).not.toMatch(
    /SCAN (?!dogs|photos|settings|json_each|lastDay|prescriptions|marks|wanted|\(subquery)/,
  );
});
