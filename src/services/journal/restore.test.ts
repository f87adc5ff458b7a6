import { spawnSync } from 'node:child_process';
import { copyFileSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as fc from 'fast-check';
import { phone } from '../../../tests/fakes/phone';
import { bundleForNode } from '../../../tests/support/bundleForNode';
import {
  backedUp,
  backupText,
  databasePath,
  dump,
  inDatabase,
  restoreText,
} from '../../../tests/support/journal';
import { contentsOf } from '../../../tests/support/records';
import { Refusal } from '../../utils/refusal';
import { closeDatabase } from '../database/connection';
import { readHome } from './home';
import { inspectBackup } from './restore';

const text = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

// These two files stand for what owners have stored. They never change.
test.each([
  ['backup', () => restoreText(text)],
  ['database', async () => copyFileSync('tests/fixtures/journal-v1.db', databasePath())],
])('the frozen version 1 %s opens whole', async (_, open) => {
  await open();
  expect(await backedUp()).toEqual(contentsOf(JSON.parse(text)));
  const { due } = await readHome(null, '2027-01-05');
  expect(due.map(({ nextDue }) => nextDue)).toEqual([
    '2027-01-15',
    '2027-01-15',
    '2027-01-15',
    '2027-02-28',
    '2027-04-02',
    '2027-04-02',
    '2027-05-01',
    '2028-03-01',
    '2028-03-01',
  ]);
});

test('a restore keeps the file’s dates, even where the app would suggest others', async () => {
  const file = JSON.parse(text);
  file.careRecords[1].nextDue = '2028-02-14';
  await restoreText(JSON.stringify(file));
  expect(await backedUp()).toEqual(contentsOf(file));
});

test('a backup whose last record is broken leaves every record and photo as it was', async () => {
  await restoreText(text);
  const before = dump();
  const file = JSON.parse(text);
  file.walks.at(-1).durationMin = 0;
  await expect(restoreText(JSON.stringify(file))).rejects.toThrow(/^Walk \d+, duration/);
  expect(dump()).toBe(before);
});

test('a file over 100 MB is refused before it is read', async () => {
  const file = { size: 100_000_001, text: jest.fn() };
  await expect(inspectBackup(file, () => {})).rejects.toThrow(/100 MB/);
  expect(file.text).not.toHaveBeenCalled();
});

test('1,000 damaged backups each restore to a valid journal or are refused with nothing changed', async () => {
  const compact = JSON.stringify(JSON.parse(text), (key, value) =>
    key === 'photoBase64' && value ? '/9j/4AAQ' : value,
  );
  const place = fc.noBias(fc.nat(compact.length - 1));
  const cutText = fc
    .tuple(
      place,
      fc.constantFrom(0, 1, 1, 5, 200, Infinity),
      fc.string({ unit: 'binary-ascii', maxLength: 2 }),
    )
    .map(([at, length, insert]) => compact.slice(0, at) + insert + compact.slice(at + length));
  const swapValue = fc
    .tuple(
      place,
      place,
      fc.oneof(
        fc.jsonValue({ maxDepth: 1 }),
        fc.constantFrom(undefined, 'other', 'constructor', '2025-02-29', '\0', '\ud83d', 1e308),
      ),
      fc.boolean(),
    )
    .map(([target, source, value, borrow]) => {
      const file = JSON.parse(compact);
      const slots = [];
      JSON.stringify(file, function (key, old) {
        if (key) slots.push([this, key, old]);
        return old;
      });
      const [holder, key] = slots[target % slots.length];
      holder[key] = borrow ? structuredClone(slots[source % slots.length][2]) : value;
      return JSON.stringify(file);
    });

  await restoreText(text);
  const outcomes = { restored: 0, refused: 0 };
  await fc.assert(
    fc.asyncProperty(fc.oneof(cutText, swapValue), async (damaged) => {
      const before = dump();
      const error = await restoreText(damaged).catch((thrown) => thrown);
      outcomes[error ? 'refused' : 'restored']++;
      if (error) {
        expect(error).toBeInstanceOf(Refusal);
        expect(dump()).toBe(before);
      } else {
        const restored = dump();
        await restoreText(await backupText());
        expect(dump()).toBe(restored);
      }
    }),
    { numRuns: 1000 },
  );
  expect(Math.min(outcomes.restored, outcomes.refused)).toBeGreaterThan(50);
});

test('killing the process in the middle of a restore leaves the old journal whole', async () => {
  await restoreText(text);
  const before = dump();
  await closeDatabase();
  const script = bundleForNode('tests/support/dieWhileRestoring.ts');
  expect(spawnSync(process.execPath, [script, phone.folder], { timeout: 100_000 })).toMatchObject({
    signal: 'SIGKILL',
  });
  // Uncommitted pages had already reached the disk.
  expect(statSync(path.join(phone.folder, 'journal.db-wal')).size).toBeGreaterThan(1_000_000);

  expect(await backedUp()).toEqual(contentsOf(JSON.parse(text)));
  expect(dump()).toBe(before);
  expect(inDatabase((db) => db.pragma('integrity_check', { simple: true }))).toBe('ok');
});
