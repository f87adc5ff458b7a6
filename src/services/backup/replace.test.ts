// Nothing is given up until its replacement is whole.
import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { closeDatabase } from '@/services/database/connection';
import { Damaged } from '@/services/database/damage';
import { locateJournal } from '@/services/database/files';
import { saveEntry } from '@/services/journal/dailyEntries';
import { readHousehold } from '@/services/journal/household';
import { readLog } from '@/services/journal/log';
import { sqlite } from '../../../tests/fakes/expo-sqlite';
import { phone } from '../../../tests/fakes/phone';
import { bundleForNode } from '../../../tests/support/bundleForNode';
import { pagesOf, zeroPages } from '../../../tests/support/damage';
import {
  backedUp,
  databasePath,
  inDatabase,
  inFile,
  journalFiles,
  pointerPath,
  restoreText,
  seed,
} from '../../../tests/support/journal';
import { asPickedFile } from '../../../tests/support/pickedFile';
import { aBackup, aDog, aWalk, contentsOf } from '../../../tests/support/records';
import { relaunchWith, snapshot } from '../../../tests/support/snapshots';
import { inspectBackup, restore } from './restore';

const otis = aDog({ name: 'Otis', photoBase64: '/9j/4AAQ' });
const backup = aBackup({ dogs: [otis], walks: [aWalk(otis, '2027-01-01T08:00:00Z')] });
const text = JSON.stringify(backup);
const seedOld = () => seed({ dogs: [aDog({ name: 'Biscuit' })] });
const WRITES = /INSERT|UPDATE|CREATE|COMMIT|user_version =/;
const names = async () => (await readHousehold()).dogs.map(({ name }) => name);

const UNOPENABLE = 'a journal that fails to open';
const OLD_JOURNALS = Object.entries({
  'a healthy journal': seedOld,
  'a journal with a zeroed index page': async () => {
    await seedOld();
    await zeroPages(...pagesOf('walksByDog'));
  },
  'a journal with a zeroed header': async () => {
    await seedOld();
    await zeroPages(1);
  },
  'a journal from 0.2.0 that hasn’t been opened': () =>
    copyFileSync('tests/fixtures/journal-v2.db', databasePath()),
  [UNOPENABLE]: seedOld,
  'a newer journal': async () => {
    await seedOld();
    inDatabase((db) => db.pragma('user_version = 99'));
  },
});

describe.each(OLD_JOURNALS)('over %s', (state, create) => {
  let files, old, oldName;
  beforeEach(async () => {
    await create();
    await closeDatabase();
    files = snapshot();
    old = readFileSync(databasePath());
    oldName = path.basename(databasePath());
  });

  function onEachCall(react) {
    sqlite.onCall = (sql, [name]) => {
      react(sql);
      if (state === UNOPENABLE && sql === '(open)' && name === oldName)
        throw new Error('database is locked');
    };
  }

  /** Which journal the next launch finds. It fails the test if that is neither of them. */
  async function outcome(left = snapshot()) {
    await relaunchWith(left);
    const { file, isPointedAt } = await locateJournal();
    const isOld = readFileSync(path.join(phone.folder, file)).equals(old);
    const hasOpened = await readHousehold().catch(() => false);
    if (isPointedAt && hasOpened) expect(journalFiles()).toEqual([databasePath()]);
    if (isOld) return 'old';
    expect(await backedUp()).toEqual(contentsOf(backup));
    return 'new';
  }

  test('a kill at any step of a restore leaves the old file or the new journal', async () => {
    const moments = [];
    onEachCall(() => moments.push(snapshot()));
    await restoreText(text);
    const outcomes = [];
    for (const left of [...moments, snapshot()]) outcomes.push(await outcome(left));
    expect(outcomes.join()).toMatch(/^(old,){30,}(new,)+new$/);
  });

  test.each([
    ['an I/O error', (call, step) => call === step],
    ['a disk that fills and stays full', (call, step, sql) => call >= step && WRITES.test(sql)],
    ['a disk that stops answering', (call, step) => call >= step],
  ])('%s at any step leaves the journal that the owner is told of', async (_, fails) => {
    const outcomes = new Set();
    for (let step = 1, calls = Infinity; step <= calls + 1; step++) {
      await relaunchWith(files);
      calls = 0;
      onEachCall((sql) => {
        if (fails(++calls, step, sql)) throw new Error('disk I/O error');
      });
      const told = await restoreText(text).then(
        () => 'new',
        () => 'old',
      );
      expect(await outcome()).toBe(told);
      outcomes.add(told);
    }
    expect([...outcomes].sort()).toEqual(['new', 'old']);
  });
});

test('a journal whose file can’t be opened at all is replaced', async () => {
  await seedOld();
  await closeDatabase();
  const file = databasePath();
  rmSync(file);
  mkdirSync(file);
  await expect(readHousehold()).rejects.toThrow('unable to open');
  await restoreText(text);
  expect(await names()).toEqual(['Otis']);
});

test('a switch that reports an error after it has reached the disk counts as done', async () => {
  await seedOld();
  await inspectBackup(asPickedFile(text), () => {});
  sqlite.onCall = (sql) => {
    if (!sql.includes('user_version = 1')) return;
    inFile(pointerPath(), (db) => db.exec(sql));
    throw new Error('disk I/O error');
  };
  await restore();
  expect(await names()).toEqual(['Otis']);
});

test('a restore whose new journal has vanished doesn’t give up the old one', async () => {
  await seedOld();
  await inspectBackup(asPickedFile(text), () => {});
  rmSync(journalFiles().find((file) => file !== databasePath()));
  await expect(restore()).rejects.toThrow();
  expect(await names()).toEqual(['Biscuit']);
});

test('killing the process in mid-restore leaves the journal, and the next launch frees the space', async () => {
  await seedOld();
  await closeDatabase();
  const script = bundleForNode('tests/support/dieWhileRestoring.ts');
  expect(spawnSync(process.execPath, [script, phone.folder]).signal).toBe('SIGKILL');
  // Uncommitted pages had already reached the disk.
  expect(statSync(path.join(phone.folder, 'journal.db')).size).toBeGreaterThan(1_000_000);
  expect(await names()).toEqual(['Biscuit']);
  expect(journalFiles()).toEqual([databasePath()]);
});

describe.each([1, 2])('after %i restores', (restores) => {
  beforeEach(async () => {
    for (let count = 0; count < restores; count++) await seedOld();
  });

  test.each([
    ['lost', () => rmSync(pointerPath())],
    ['emptied', () => writeFileSync(pointerPath(), '')],
    ['damaged', () => writeFileSync(pointerPath(), 'not a database'.repeat(99))],
  ])(
    'a %s pointer costs nothing, even beside a restore that was never confirmed',
    async (_, spoil) => {
      await inspectBackup(asPickedFile(text), () => {});
      await closeDatabase();
      spoil();
      for (let launch = 0; launch < 2; launch++) {
        expect(await names()).toEqual(['Biscuit']);
        await closeDatabase();
      }
      expect(journalFiles()).toEqual([databasePath()]);
    },
  );

  test('a journal that was emptied is not taken for a fresh install', async () => {
    await closeDatabase();
    writeFileSync(databasePath(), '');
    await expect(readHousehold()).rejects.toBeInstanceOf(Damaged);
  });
});

const SPOILS = [
  ['lost', () => rmSync(pointerPath())],
  ['zeroed', () => writeFileSync(pointerPath(), Buffer.alloc(4096))],
];

const addWalk = () => saveEntry('walks', aWalk(otis, '2027-01-02T08:00:00Z'));

async function launches(count) {
  for (let launch = 0; launch < count; launch++) {
    await closeDatabase();
    await names().catch(() => {});
  }
}

async function expectNewest(walks) {
  expect(await names()).toEqual(['Otis']);
  expect(await readLog({ dogId: null, kinds: ['walks'] })).toHaveLength(walks);
}

const refuseDeletes = () => {
  sqlite.onCall = (sql, [name]) => {
    if (sql === '(delete)' && name !== 'pointer.db') throw new Error('Permission denied');
  };
};

describe.each([1, 2])('case 92, after %i earlier restores', (restores) => {
  beforeEach(async () => {
    for (let count = 0; count < restores; count++) await seedOld();
    await inspectBackup(asPickedFile(text), () => {});
  });

  test.each(['disk I/O error', 'database disk image is malformed'])(
    'whichever call fails with “%s”, from Replace to the launch after, the confirmed journal stays',
    async (message) => {
      await closeDatabase();
      const before = snapshot();
      for (let step = 1, calls = Infinity; step <= calls + 1; step++) {
        await relaunchWith(before);
        await inspectBackup(asPickedFile(text), () => {});
        calls = 0;
        sqlite.onCall = () => {
          if (++calls === step) throw new Error(message);
        };
        const told = await restore().then(
          () => 'Otis',
          () => 'Biscuit',
        );
        await launches(1);
        sqlite.onCall = () => {};
        await launches(2);
        expect(await names()).toEqual([told]);
        expect(journalFiles()).toEqual([databasePath()]);
      }
    },
  );

  test.each(SPOILS)('a failed delete and then a %s pointer cost no entry', async (_, spoil) => {
    refuseDeletes();
    await restore();
    for (let count = 0; count < 5; count++) await addWalk();
    await closeDatabase();
    expect(journalFiles()).toHaveLength(2);
    sqlite.onCall = () => {};
    spoil();
    await launches(2);
    await expectNewest(6);
    // It can't be sure, so it removes nothing until the owner next restores.
    expect(journalFiles()).toHaveLength(2);
    await restoreText(text);
    await expectNewest(1);
    expect(journalFiles()).toEqual([databasePath()]);
  });

  test('the old journal stays until the one that replaced it has opened', async () => {
    refuseDeletes();
    await restore();
    sqlite.onCall = () => {};
    await zeroPages(1);
    await launches(2);
    expect(journalFiles()).toHaveLength(2);
  });
});

test.each(['journal.db', 'journal-2.db'])(
  'a journal that 0.3.0 left in %s opens, with or without its pointer',
  async (name) => {
    const journal = [name, readFileSync('tests/fixtures/journal-v3.db')];
    const { dogs } = JSON.parse(readFileSync('tests/fixtures/backup-v3.json', 'utf8'));
    for (const hasPointer of [true, false]) {
      await relaunchWith([journal]);
      if (hasPointer)
        inFile(pointerPath(), (db) => db.pragma(`user_version = ${name === 'journal.db' ? 1 : 2}`));
      await launches(2);
      expect(await names()).toEqual(dogs.map((dog) => dog.name));
    }
  },
);
