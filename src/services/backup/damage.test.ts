import { copyFileSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { sqlite } from '../../../tests/fakes/expo-sqlite';
import { phone } from '../../../tests/fakes/phone';
import { PAGE, pagesOf, zeroPages } from '../../../tests/support/damage';
import {
  backedUp,
  databasePath,
  dump,
  inDatabase,
  restoreText,
  rows,
  seed,
} from '../../../tests/support/journal';
import { contentsOf } from '../../../tests/support/records';
import { upgraded } from '../../../tests/support/version2';
import { seededJournal, SIZES } from '../../../tests/support/seededJournal';
import { JournalRemoved } from '../../utils/backup/losses';
import { closeDatabase } from '../database/connection';
import { Damaged } from '../database/damage';
import { backUp } from './backup';
import { readHousehold } from '../journal/dogs';

const text = readFileSync('tests/fixtures/backup-v2.json', 'utf8');
const LISTS = ['dogs', 'careRecords', 'plans', 'weights', 'checkIns', 'walks'];

async function salvaged() {
  const missing = await backUp(() => {});
  const saved = readFileSync(phone.shared.at(-1).path, 'utf8');
  return { missing, saved, file: JSON.parse(saved) };
}

const rowsIn = (pages) =>
  inDatabase((db) =>
    db.prepare(`SELECT sum(ncell) FROM dbstat WHERE pageno IN (${pages})`).pluck().get(),
  );

test.each([
  ['the first page', (pages) => [pages[0]]],
  ['two pages in the middle', (pages) => [pages[3], pages[5]]],
  ['the last page', (pages) => [pages.at(-1)]],
])('with %s of the walks zeroed, a backup has every other walk', async (_, choose) => {
  const journal = seededJournal(SIZES.small, '2027-01-05');
  await seed(journal);
  const whole = await backedUp();
  const pages = choose(pagesOf('walks'));
  const lost = rowsIn(pages);
  await zeroPages(...pages);

  const { missing, saved, file } = await salvaged();
  expect(missing).toContain(`Missing: ${lost} walks.`);
  expect(phone.shared.at(-1).path).toMatch(/-partial\.json$/);
  expect(contentsOf({ ...file, walks: whole.walks })).toEqual(whole);
  await restoreText(saved);
  expect(rows('walks')).toHaveLength(journal.walks.length - lost);
  expect(inDatabase((db) => db.pragma('integrity_check', { simple: true }))).toBe('ok');
});

test('damage to a table and to all of its indexes still spares its other rows', async () => {
  const journal = seededJournal(SIZES.small, '2027-01-05');
  await seed(journal);
  const page = pagesOf('walks')[2];
  const lost = rowsIn([page]);
  const indexes = inDatabase((db) => db.pragma('index_list(walks)'));
  await zeroPages(page, ...indexes.map(({ name }) => pagesOf(name)[0]));
  const { missing, file } = await salvaged();
  expect(missing).toContain('Missing: some walks.');
  expect(file.walks).toHaveLength(journal.walks.length - lost);
});

test('the records of dogs that are lost go to stand-ins', async () => {
  await restoreText(text);
  await zeroPages(...pagesOf('dogs'));
  const { missing, file } = await salvaged();
  expect(missing).toMatch(/the details of 3 dogs\. Their records are under “Unknown dog”/);
  expect(file.dogs.map(({ name }) => name)).toEqual([
    'Unknown dog 1',
    'Unknown dog 2',
    'Unknown dog 3',
  ]);
  expect(file.careRecords).toEqual(JSON.parse(text).careRecords);
});

test('a photo or a value that was altered in the database is left out, and counted', async () => {
  await restoreText(text);
  inDatabase((db) =>
    db.exec(`UPDATE photos SET base64 = base64 || 'AAAA' WHERE rowid = 1;
             UPDATE weights SET date = 'x' WHERE seq = 1`),
  );
  const { missing, saved } = await salvaged();
  expect(missing).toContain('Missing: 1 weight, 1 photo.');
  await restoreText(saved);
});

test.each([
  [3, () => restoreText(text)],
  [1, async () => copyFileSync('tests/fixtures/journal-v1.db', databasePath())],
])(
  'with each page of a version %i database zeroed in turn, nothing is lost unsaid and a backup restores',
  async (version, create) => {
    await create();
    await closeDatabase();
    const good = readFileSync(databasePath());
    const schemaPages = [1, ...pagesOf('sqlite_schema')];
    const whole = await backedUp();
    const versions = new Set();

    for (let page = 1; page <= good.length / PAGE; page++) {
      await closeDatabase();
      writeFileSync(databasePath(), good);
      await zeroPages(page);
      const spoiled = readFileSync(databasePath());

      const opened = await readHousehold().catch((error) => error);
      if (!opened.settings) expect(opened).toBeInstanceOf(Damaged);

      if (schemaPages.includes(page)) {
        await expect(salvaged()).rejects.toThrow(/damaged, and none of it can be read/);
      } else {
        const { missing, saved, file } = await salvaged();
        versions.add(file.schemaVersion);
        await restoreText(saved);
        const restored = await backedUp();
        if (missing === null) expect(restored).toEqual(whole);
        else expect(LISTS.some((list) => restored[list].length > 0)).toBe(true);
      }

      await closeDatabase();
      writeFileSync(databasePath(), spoiled);
      await restoreText(text);
      expect(await backedUp()).toEqual(upgraded(JSON.parse(text)));
      expect(inDatabase((db) => db.pragma('integrity_check', { simple: true }))).toBe('ok');
    }
    expect(versions).toContain(version);
  },
);

test('a bad backup does not cost the damaged journal', async () => {
  await restoreText(text);
  await zeroPages(1);
  const spoiled = readFileSync(databasePath());
  await expect(restoreText(text.slice(0, -9))).rejects.toThrow(/cut short/);
  expect(readFileSync(databasePath()).equals(spoiled)).toBe(true);
});

test('a journal that can’t be opened for want of space is not given up', async () => {
  await restoreText(text);
  const before = dump();
  await closeDatabase();
  phone.diskFull = true;
  sqlite.onCall = (sql) => {
    if (sql.includes('journal_mode')) throw new Error('disk I/O error');
  };
  await expect(restoreText(text)).rejects.toThrow('disk I/O error');
  expect(dump()).toBe(before);
});

test('a restore that fails after giving up a damaged journal says so', async () => {
  await restoreText(text);
  await zeroPages(1);
  sqlite.onCall = (sql) => {
    if (sql.includes('INSERT INTO walks')) throw new Error('disk I/O error');
  };
  await expect(restoreText(text)).rejects.toBeInstanceOf(JournalRemoved);
});

test('after a restore, the write-ahead log gives its space back', async () => {
  await seed(seededJournal(SIZES.small, '2027-01-05'));
  expect(statSync(`${databasePath()}-wal`).size).toBe(0);
});
