// What release 0.1.0 stored opens whole.
import { spawnSync } from 'node:child_process';
import { copyFileSync, readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { sqlite } from '../../../tests/fakes/expo-sqlite';
import { phone } from '../../../tests/fakes/phone';
import { bundleForNode } from '../../../tests/support/bundleForNode';
import { pagesOf, zeroPages } from '../../../tests/support/damage';
import { plus } from '../../../tests/support/careModel';
import {
  backedUp,
  databasePath,
  inDatabase,
  reinstall,
  restoreText,
} from '../../../tests/support/journal';
import {
  anyJournalV1,
  journalV1,
  seriesKeyV1,
  writeDatabaseV1,
} from '../../../tests/support/version1';
import { agendaOf } from '../../utils/agenda/lists';
import { medicationState } from '../../utils/care/series';
import { closeDatabase } from './connection';
import { readHousehold } from '../journal/dogs';
import { readSeries } from '../journal/series';

const now = { day: '2027-01-05', time: '10:00' };
const frozen = JSON.parse(readFileSync('tests/fixtures/backup-v1.json', 'utf8'));
const useFrozenDatabase = () => copyFileSync('tests/fixtures/journal-v1.db', databasePath());
const restore = (journal) => restoreText(JSON.stringify(journal));

const agenda = async () =>
  agendaOf(await readSeries(null, now.day), (await readHousehold()).dogs, now);

/** Every record is whole, and each series' reminder is the date that its latest record had. */
async function expectAsItWas(old) {
  const { settings, dogs, photos, careRecords, weights, checkIns, walks } = await backedUp();
  const expected = old.careRecords.map(
    ({ repeat, repeatOverridden, nextDueOverridden, ...record }) => {
      const { birthDate } = old.dogs.find(({ id }) => id === record.dogId);
      const isPuppy = birthDate && record.dateGiven < plus(birthDate, [12, 'months']);
      const isCut =
        record.subtype === 'rabies_3yr' && isPuppy && !repeatOverridden && !nextDueOverridden;
      return {
        ...record,
        ...(nextDueOverridden && { nextDueOverridden }),
        ...(isCut && { nextDue: plus(record.dateGiven, [1, 'years']) }),
      };
    },
  );
  expect(careRecords).toMatchObject(expected);
  expect(dogs).toMatchObject(old.dogs.map(({ photoBase64, ...dog }) => dog));
  expect(photos.map(({ base64 }) => base64)).toEqual(
    old.dogs.flatMap((dog) => dog.photoBase64 ?? []),
  );
  expect(settings).toEqual({ ...old.settings, missedCare: 'once' });
  expect([weights, checkIns, walks]).toEqual([old.weights, old.checkIns, old.walks]);

  const inOrder = expected.sort((a, b) =>
    (a.dateGiven + a.createdAt).localeCompare(b.dateGiven + b.createdAt),
  );
  const latest = new Map(inOrder.map((record) => [record.dogId + seriesKeyV1(record), record]));
  const items = await agenda();
  expect(items.map(({ series, due }) => [series.latest.id, due?.day ?? null]).sort()).toEqual(
    [...latest.values()].map(({ id, nextDue }) => [id, nextDue]).sort(),
  );
  for (const { series, due } of items.filter((item) => item.series.plan.type === 'medication')) {
    expect(medicationState(series.plan, now.day)).toBe(due ? 'current' : 'unknown');
  }
}

test.each([
  ['backup', () => restore(frozen)],
  ['database', useFrozenDatabase],
])('the frozen version 1 %s opens as it was', async (_, open) => {
  await open();
  await expectAsItWas(frozen);
});

test('any version 1 journal opens as it was, and alike from its database and its backup', async () => {
  await fc.assert(
    fc.asyncProperty(anyJournalV1, async (old) => {
      await reinstall();
      writeDatabaseV1(old);
      await expectAsItWas(old);
      const migrated = await backedUp();
      await restore(old);
      expect(await backedUp()).toEqual(migrated);
    }),
    { numRuns: 200 },
  );
});

test('names that the wider rule joins are one series, and its reminder goes on', async () => {
  writeDatabaseV1(
    journalV1(null, [
      { what: 'medication', product: 'Apoquel 16 mg', dateGiven: '2027-01-01', own: [1, 'weeks'] },
      { what: 'medication', product: 'apoquel 16mg', dateGiven: '2027-01-03' },
    ]),
  );
  expect((await agenda()).map(({ due }) => due.day)).toEqual(['2027-01-10']);
});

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

test.each([
  ['failure', failAt],
  ['kill', killAt],
])('a %s at any step of the migration leaves version 1 intact', async (_, interrupt) => {
  useFrozenDatabase();
  const before = wholeDatabase();
  const calls = [];
  sqlite.onCall = (sql) => calls.push(sql);
  await readHousehold();
  const steps = calls.indexOf('COMMIT') + 1;
  expect(steps).toBeGreaterThan(10);

  await reinstall();
  useFrozenDatabase();
  // The first steps find the journal, and the migration follows.
  for (let step = calls.lastIndexOf('(open)', steps) + 1; step <= steps; step++) {
    await closeDatabase();
    await interrupt(step);
    expect(wholeDatabase()).toEqual(before);
  }
  sqlite.onCall = () => {};
  await expectAsItWas(frozen);
});

test('a damaged journal is not upgraded, and is backed up in its own version', async () => {
  useFrozenDatabase();
  await zeroPages(...pagesOf('walksByDog'));
  const before = readFileSync(databasePath());
  await expect(readHousehold()).rejects.toThrow(/is damaged/);
  expect(readFileSync(databasePath()).equals(before)).toBe(true);
  expect(await backedUp()).toMatchObject({ schemaVersion: 1, walks: frozen.walks });
});

test('a migration runs with foreign keys off, checks them, and turns them on again', async () => {
  useFrozenDatabase();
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
