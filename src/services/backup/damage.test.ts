import { copyFileSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { closeDatabase } from '@/services/database/connection';
import { Damaged } from '@/services/database/damage';
import { readHousehold } from '@/services/journal/household';
import { Refusal } from '@/utils/basics/refusal';
import { LISTS as DEFINED } from '@/utils/model/lists';
import { phone } from '../../../tests/fakes/phone';
import { PAGE, pagesOf, zeroPages } from '../../../tests/support/damage';
import {
  backedUp,
  databasePath,
  inDatabase,
  restoreText,
  rows,
  seed,
} from '../../../tests/support/journal';
import { aCare, aDog, aPhoto, contentsOf } from '../../../tests/support/records';
import { seededJournal, SIZES } from '../../../tests/support/seededJournal';
import { variedJournal } from '../../../tests/support/variedJournal';
import { backUp } from './backup';

const text = readFileSync('tests/fixtures/backup-v2.json', 'utf8');
const LISTS = Object.keys(DEFINED);

async function salvaged() {
  const { missing } = await backUp(() => {});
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
  expect(contentsOf({ ...file, walks: whole.walks })).toEqual({ ...whole, partial: true });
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
  const { careRecords, prescriptions, marks } = await backedUp();
  await zeroPages(...pagesOf('dogs'));
  const { missing, file } = await salvaged();
  expect(missing).toMatch(/the details of 3 dogs\. Their records are under “Unknown dog”/);
  expect(file.dogs.map(({ name }) => name)).toEqual([
    'Unknown dog 1',
    'Unknown dog 2',
    'Unknown dog 3',
  ]);
  expect(file).toMatchObject({ careRecords, prescriptions, marks });
});

test.each([
  ['on a lost page', () => zeroPages(...pagesOf('prescriptions'))],
  ['unreadable', () => inDatabase((db) => db.exec(`UPDATE prescriptions SET steps = '[{'`))],
])('doses whose prescriptions are %s are kept, with no prescription', async (_, lose) => {
  const journal = variedJournal();
  await seed(journal);
  await lose();
  const { missing, saved } = await salvaged();
  expect(missing).toMatch(/Missing: 4 prescriptions\..*check each dog’s Schedule/);
  await restoreText(saved);
  expect(await backedUp()).toMatchObject({
    prescriptions: [],
    careRecords: journal.careRecords.map((one) => ({
      ...one,
      prescriptionId: null,
      answers: null,
    })),
    marks: journal.marks,
  });
});

test('lost marks are named, and cost no record', async () => {
  const journal = variedJournal();
  await seed(journal);
  await zeroPages(...pagesOf('marks'));
  const { missing, file } = await salvaged();
  expect(missing).toMatch(/Missing: 2 reminder marks\..*check each dog’s Schedule/);
  expect(file).toMatchObject({ ...journal, marks: [] });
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
  [4, () => restoreText(text)],
  [3, async () => copyFileSync('tests/fixtures/journal-v3.db', databasePath())],
  [2, async () => copyFileSync('tests/fixtures/journal-v2.db', databasePath())],
  [1, async () => copyFileSync('tests/fixtures/journal-v1.db', databasePath())],
])(
  'with each page of a version %i database zeroed in turn, nothing is lost unsaid and a backup restores',
  async (version, create) => {
    await create();
    await closeDatabase();
    const good = readFileSync(databasePath());
    const schemaPages = [1, ...pagesOf('sqlite_schema')];
    const whole = await backedUp();
    await restoreText(text);
    const replacement = await backedUp();
    const versions = new Set();

    for (let page = 1; page <= good.length / PAGE; page++) {
      await closeDatabase();
      writeFileSync(databasePath(), good);
      await zeroPages(page);
      const spoiled = readFileSync(databasePath());

      const opened = await readHousehold().catch((error) => error);
      if (!opened.settings) expect(opened).toBeInstanceOf(Damaged);

      const made = await salvaged().catch((error) => error);
      if (made instanceof Error) {
        expect(schemaPages).toContain(page);
        expect(made.message).toMatch(/damaged, and none of it can be read/);
      } else {
        const { missing, saved, file } = made;
        versions.add(file.schemaVersion);
        await restoreText(saved);
        const restored = await backedUp();
        if (missing === null) expect(restored).toEqual(whole);
        else expect(LISTS.some((list) => restored[list].length > 0)).toBe(true);
      }

      await closeDatabase();
      writeFileSync(databasePath(), spoiled);
      await restoreText(text);
      expect(await backedUp()).toEqual(replacement);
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

const WALKS = seededJournal(SIZES.small, '2027-01-05');

async function spoil(change) {
  await closeDatabase();
  const bytes = readFileSync(databasePath());
  writeFileSync(databasePath(), change(bytes) ?? bytes);
}

const pageOf = (bytes, page) => bytes.subarray((page - 1) * PAGE, page * PAGE);

test('a page that was overwritten by another of its table gives a partial backup that restores', async () => {
  await seed(WALKS);
  const pages = pagesOf('walks');
  const lost = rowsIn([pages[5]]);
  await spoil((bytes) => void pageOf(bytes, pages[2]).copy(pageOf(bytes, pages[5])));
  const { missing, saved } = await salvaged();
  expect(missing).toContain(`Missing: ${lost} walks.`);
  await restoreText(saved);
  expect(rows('walks')).toHaveLength(WALKS.walks.length - lost);
});

test('a file whose last page is cut off loses no more than that page’s rows', async () => {
  await seed(WALKS);
  const lost = rowsIn([statSync(databasePath()).size / PAGE]);
  const whole = await backedUp();
  await spoil((bytes) => bytes.subarray(0, -PAGE));
  const { missing, file } = await salvaged();
  const count = (backup) => LISTS.flatMap((list) => backup[list]).length;
  expect(missing).toMatch(/damaged/);
  expect(count(file)).toBeGreaterThanOrEqual(count(whole) - lost);
});

test('one flipped bit in a row’s number costs no walk, wherever the row is', async () => {
  await seed(WALKS);
  await closeDatabase();
  const good = readFileSync(databasePath());
  for (const number of [200, 499, 500, 501, 700]) {
    // The number's two bytes come before the row's header, whose first byte is its length.
    const id = good.indexOf(WALKS.walks[number - 1].id + WALKS.dogs[0].id);
    const at = good.lastIndexOf(Buffer.from([0x80 | (number >> 7), number & 0x7f]), id);
    expect(id - at).toBeLessThan(15);
    await spoil(() => Buffer.from(good).fill(good[at] ^ 0x40, at, at + 1));
    const { missing, file } = await salvaged();
    expect(missing).toContain('No record is known to be missing.');
    expect(file.walks).toEqual(WALKS.walks);
  }
});

test('walks beyond a long run of lost pages are found, also where many were deleted', async () => {
  await seed(seededJournal({ dogs: 1, years: 4 }, '2027-01-05'));
  inDatabase((db) => db.exec('DELETE FROM walks WHERE seq % 3 = 0'));
  const pages = pagesOf('walks').filter((_, index) => index > 3 && index < 70 && index !== 50);
  const left = rows('walks').length - rowsIn(pages);
  await zeroPages(...pages);
  expect((await salvaged()).file.walks).toHaveLength(left);
});

test('a damaged photo never costs its record, and a photo whose record is lost is counted', async () => {
  const dog = aDog();
  const careRecords = [aCare(dog, 'dhpp', '2026-06-01'), aCare(dog, 'dhpp', '2026-07-01')];
  const photo = readFileSync('tests/fixtures/dog.jpg', 'base64');
  const photos = [0, 0, 1].map((index) => aPhoto(dog, photo, careRecords[index]));
  await seed({ dogs: [dog], careRecords, photos });
  inDatabase((db) => db.exec(`UPDATE careRecords SET dateGiven = 'x' WHERE seq = 2`));
  await zeroPages(pagesOf('photos', 'overflow')[0]);
  const { missing, saved, file } = await salvaged();
  expect(missing).toContain('Missing: 1 care record, 2 photos.');
  expect(file).toMatchObject({ careRecords: [careRecords[0]], photos: [photos[1]] });
  await restoreText(saved);
});

test('a journal that has lost a table gives the rest', async () => {
  await seed(WALKS);
  inDatabase((db) => db.exec('DROP TABLE weights'));
  const { missing, file } = await salvaged();
  expect(missing).toContain('Missing: some weights.');
  expect(file.walks).toEqual(WALKS.walks);
});

const anyDamage = fc.record({
  kind: fc.constantFrom('flip', 'flip', 'flipHead', 'zero', 'swap', 'copy', 'cut'),
  at: fc.noBias(fc.nat()),
  other: fc.noBias(fc.nat()),
});

function damage(bytes, { kind, at, other }) {
  const [one, two] = [at, other].map((number) =>
    pageOf(bytes, 1 + (number % Math.floor(bytes.length / PAGE))),
  );
  if (kind === 'flip') bytes[at % bytes.length] ^= 1 << (other % 8);
  if (kind === 'flipHead') one[(other >> 3) % 24] ^= 1 << (other % 8);
  if (kind === 'zero') one.fill(0);
  if (kind === 'copy') two.copy(one);
  if (kind === 'swap') {
    const held = Buffer.from(one);
    two.copy(one);
    held.copy(two);
  }
  return kind === 'cut' ? bytes.subarray(0, -1 - (at % (4 * PAGE))) : bytes;
}

test.each([
  [1, async () => copyFileSync('tests/fixtures/journal-v1.db', databasePath())],
  [2, async () => copyFileSync('tests/fixtures/journal-v2.db', databasePath())],
  [3, () => seed(seededJournal({ dogs: 2, years: 0.25 }, '2027-01-05', { photo: '/9j/4AAQ' }))],
  [3, () => seed(variedJournal())],
])(
  'after flipped bits and zeroed, swapped or cut-off pages in version %i, every backup restores, and a whole one has every record',
  async (_, create) => {
    await create();
    await closeDatabase();
    const good = readFileSync(databasePath());
    const counts = (backup) => LISTS.map((list) => backup[list].length);
    const whole = counts(await backedUp());
    let partial = 0;

    await fc.assert(
      fc.asyncProperty(fc.array(anyDamage, { minLength: 1, maxLength: 3 }), async (faults) => {
        await spoil(() => faults.reduce(damage, Buffer.from(good)));
        const made = await salvaged().catch((error) => expect(error).toBeInstanceOf(Refusal));
        if (!made) return;
        await restoreText(made.saved);
        if (made.missing) partial++;
        else expect(counts(await backedUp())).toEqual(whole);
      }),
      { numRuns: Number(process.env.DAMAGES ?? 80) },
    );
    expect(partial).toBeGreaterThan(30);
  },
);
