import { spawnSync } from 'node:child_process';
import { copyFileSync, readFileSync } from 'node:fs';
import { readBackupState } from '@/services/backup/backup';
import { readHousehold } from '@/services/journal/household';
import { sqlite } from '../../../tests/fakes/expo-sqlite';
import { phone } from '../../../tests/fakes/phone';
import { bundleForNode } from '../../../tests/support/bundleForNode';
import { pagesOf, zeroPages } from '../../../tests/support/damage';
import {
  backedUp,
  backupText,
  databasePath,
  inDatabase,
  reinstall,
  restoreText,
} from '../../../tests/support/journal';
import { closeDatabase } from './connection';

const backupOf = (version) => JSON.parse(readFileSync(`tests/fixtures/backup-v${version}.json`));
const install = (version) => copyFileSync(`tests/fixtures/journal-v${version}.db`, databasePath());

const wholeDatabase = () =>
  inDatabase((db) => [
    db.pragma('user_version'),
    db
      .prepare('SELECT * FROM sqlite_master')
      .all()
      .map((entry) => [
        entry.sql,
        entry.type === 'table' && db.prepare(`SELECT * FROM ${entry.name}`).all(),
      ]),
  ]);

function failAt(step) {
  let calls = 0;
  sqlite.onCall = () => {
    if (++calls === step) throw new Error('disk I/O error');
  };
  return expect(readHousehold()).rejects.toThrow();
}

let script;
function killAt(step) {
  script ??= bundleForNode('tests/support/dieWhileMigrating.ts');
  expect(spawnSync(process.execPath, [script, phone.folder, step]).signal).toBe('SIGKILL');
}

describe.each([1, 2])('from version %i', (version) => {
  beforeEach(() => install(version));

  test.each([
    ['failure', failAt],
    ['kill', killAt],
  ])('a %s at any step of the migration leaves the old journal intact', async (_, interrupt) => {
    const before = wholeDatabase();
    const calls = [];
    sqlite.onCall = (sql) => calls.push(sql);
    const upgraded = await backedUp();
    const steps = calls.indexOf('COMMIT') + 1;
    expect(steps).toBeGreaterThan(10);

    await reinstall();
    install(version);
    // The first steps find the journal, and the migration follows.
    for (let step = calls.lastIndexOf('(open)', steps) + 1; step <= steps; step++) {
      await closeDatabase();
      await interrupt(step);
      expect(wholeDatabase()).toEqual(before);
    }
    sqlite.onCall = () => {};
    expect(await backedUp()).toEqual(upgraded);
  });

  test('a damaged journal is not upgraded, and is backed up in its own version', async () => {
    await zeroPages(...pagesOf('walksByDog'));
    const before = readFileSync(databasePath());
    await expect(readHousehold()).rejects.toThrow(/is damaged/);
    expect(readFileSync(databasePath()).equals(before)).toBe(true);
    const { walks, careRecords } = backupOf(version);
    expect(await backedUp()).toMatchObject({ schemaVersion: version, walks, careRecords });
  });

  test('the migration runs with foreign keys off, checks them, and turns them on again', async () => {
    const calls = [];
    sqlite.onCall = (sql) =>
      calls.push(...(sql.match(/foreign_key\w+( = \w+)?|^BEGIN|^COMMIT/g) ?? []));
    await readHousehold();
    expect(calls.slice(-5)).toEqual([
      'foreign_keys = OFF',
      'BEGIN',
      'foreign_key_check',
      'COMMIT',
      'foreign_keys = ON',
    ]);
  });
});

test('a version 1 journal counts as never backed up, since its first entry', async () => {
  install(1);
  const { careRecords, weights, checkIns, walks } = backupOf(1);
  const [first] = [...careRecords, ...weights, ...checkIns, ...walks]
    .map((entry) => (entry.createdAt ?? entry.date ?? entry.startedAt).slice(0, 10))
    .sort();
  expect(await readBackupState()).toMatchObject({ madeAt: null, unbackedSince: first });
});

describe('a version 2 journal with an odd row', () => {
  const { careRecords } = backupOf(2);
  const kept = careRecords.map(({ id, type, dateGiven, nextDue }) => ({
    id,
    dateGiven,
    ...(type !== 'medication' && { nextDue: nextDue && expect.any(String) }),
  }));

  function alter(sql) {
    install(2);
    inDatabase((db) => db.exec(`PRAGMA foreign_keys = OFF; ${sql}`));
  }

  test('records with no plan are kept, and a medication’s state is then unknown', async () => {
    alter('DELETE FROM plans');
    const upgraded = await backedUp();
    expect(upgraded).toMatchObject({ schemaVersion: 4, careRecords: kept });
    expect(new Set(upgraded.prescriptions.map(({ state }) => state))).toEqual(new Set(['unknown']));
  });

  test('a plan with no record leaves nothing behind', async () => {
    alter('DELETE FROM careRecords');
    expect(await backedUp()).toMatchObject({ schemaVersion: 4, prescriptions: [], marks: [] });
  });

  test.each([
    ['unreadable JSON', `UPDATE plans SET times = '["08:' WHERE rhythm = 'daily'`],
    ['an impossible time', `UPDATE plans SET times = '["25:00"]' WHERE rhythm = 'daily'`],
    ['an interval of nothing', `UPDATE plans SET repeat = '{}' WHERE seq = 1`],
    ['a lost dog', 'DELETE FROM dogs WHERE seq = 1'],
  ])('with %s, it is left as it is, and its backup restores every record', async (_, sql) => {
    alter(sql);
    const before = wholeDatabase();
    await expect(readHousehold()).rejects.toThrow(/is damaged\. Use Backup/);
    const text = await backupText();
    expect(wholeDatabase()).toEqual(before);
    await restoreText(text);
    expect((await backedUp()).careRecords).toMatchObject(kept);
  });

  test('a record with no real date costs no other', async () => {
    alter(`UPDATE careRecords SET dateGiven = '' WHERE seq = 1`);
    await restoreText(await backupText());
    expect((await backedUp()).careRecords).toMatchObject(kept.slice(1));
  });
});
