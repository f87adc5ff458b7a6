import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { photoDigest } from '@/services/device/crypto';
import { Refusal } from '@/utils/basics/refusal';
import { backedUp, backupText, dump, restoreText } from '../../../tests/support/journal';
import { aBackup } from '../../../tests/support/records';
import { variedJournal } from '../../../tests/support/variedJournal';
import { inspectBackup } from './restore';

const fixture = (version) => readFileSync(`tests/fixtures/backup-v${version}.json`, 'utf8');
const text = fixture(2);

test.each([
  [
    '4 KB cut from it',
    (dog) => (dog.photoBase64 = dog.photoBase64.slice(0, 400) + dog.photoBase64.slice(4496)),
  ],
  ['its digest gone', (dog) => (dog.photoSha256 = null)],
  ['only its digest left', (dog) => (dog.photoBase64 = null)],
])('a photo with %s is refused', async (_, spoil) => {
  const file = JSON.parse(text);
  const dog = file.dogs.find(({ photoBase64 }) => photoBase64);
  spoil(dog);
  await expect(restoreText(JSON.stringify(file))).rejects.toThrow(
    `The photo of ${dog.name} is damaged.`,
  );
});

test('a restore keeps the file’s dates, even where the app would suggest others', async () => {
  const file = JSON.parse(text);
  file.careRecords[1].nextDue = '2028-02-14';
  await restoreText(JSON.stringify(file));
  expect((await backedUp()).careRecords[1].nextDue).toBe('2028-02-14');
});

test('a backup whose last record is broken leaves every record and photo as it was', async () => {
  await restoreText(text);
  const before = dump();
  const file = JSON.parse(text);
  file.walks.at(-1).durationMin = 0;
  await expect(restoreText(JSON.stringify(file))).rejects.toThrow(/^In walk \d+, the duration/);
  expect(dump()).toBe(before);
});

test('a file over 500 MB is refused before it is read', async () => {
  const file = { size: 500_000_001, slice: jest.fn(), close() {} };
  await expect(inspectBackup(file, () => {})).rejects.toThrow(/500 MB/);
  expect(file.slice).not.toHaveBeenCalled();
});

test.each([1, 2, 3, 4])(
  '400 damaged version %i backups each restore to a valid journal or are refused with nothing changed',
  async (version) => {
    const small = {
      photoBase64: '/9j/4AAQ',
      photoSha256: await photoDigest('/9j/4AAQ'),
    };
    const compact = JSON.stringify(
      version >= 3
        ? { ...aBackup(variedJournal()), schemaVersion: version }
        : JSON.parse(fixture(version)),
      (key, value) => (value && small[key]) || value,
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
      { numRuns: 400 },
    );
    expect(Math.min(outcomes.restored, outcomes.refused)).toBeGreaterThan(20);
  },
);
