import { readFileSync } from 'node:fs';
import { readBackup } from './backupFile';
import { Refusal } from './refusal';

const text = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

function read(edit) {
  const file = JSON.parse(text);
  const edited = edit(file);
  const reader = readBackup(
    typeof edited === 'string' && edited.startsWith('{') ? edited : JSON.stringify(file),
  );
  let step;
  do step = reader.next();
  while (!step.done);
  return step.value;
}

test.each([
  [() => text.slice(0, -20), /^It is not valid JSON/],
  [(file) => (file.format = 'cat-journal'), 'It is not a Dog Health Journal backup.'],
  [(file) => (file.schemaVersion = 2), /newer version/],
  [(file) => (file.schemaVersion = '1'), 'Its version number is missing or damaged.'],
  [(file) => delete file.walks, 'Backup, walks: Is missing.'],
  [
    (file) => (file.settings.leadDays = 2),
    'Backup, settings lead days 2: Is not a value that the app knows.',
  ],
  [
    (file) => (file.careRecords[1].dateGiven = '2025-02-29'),
    'Care record 2, date given "2025-02-29": Must be a real date. Write it like 2024-03-10.',
  ],
  [
    (file) => (file.careRecords[0].nextDue = '2001-01-01'),
    'Care record 1, next due: Must be after the date given.',
  ],
  [(file) => delete file.careRecords[0].subtype, /^Care record 1, subtype: /],
  [(file) => (file.weights[0].kg = 121), 'Weight 1, weight 121: Must be from 0.5 to 120 kg.'],
  [
    (file) => (file.walks[0].startedAt = '2026-12-19T20:25:00'),
    /^Walk 1, started at "2026-12-19T20:25:00": Must be a real date and time. Write it like/,
  ],
  [(file) => (file.walks[0] = null), 'Walk 1 null: Is not a value that the app knows.'],
  [
    (file) => (file.dogs[0].photoBase64 = '<script>'),
    'Dog 1, photo "<script>": Must be a JPEG picture.',
  ],
  [
    (file) => (file.dogs[0].photoBase64 = `/9j/${'A'.repeat(1_400_000)}`),
    'Dog 1, photo: Must be under 1 MB.',
  ],
  [
    (file) => (file.walks[0].id = file.weights[0].id),
    'Walk 1 has the same id as an earlier record.',
  ],
  [
    (file) => (file.walks[0].dogId = file.weights[0].id),
    'Walk 1 belongs to a dog that is not in the file.',
  ],
  [
    (file) => file.checkIns.push({ ...file.checkIns[0], id: 'again' }),
    'One dog has two check-ins on 19 Dec 2026.',
  ],
])('refuses fault %# with its cause', (edit, cause) => {
  expect(() => read(edit)).toThrow(cause);
  expect(() => read(edit)).toThrow(Refusal);
});

test('ignores unknown fields, fills in missing ones, and accepts the future', () => {
  const backup = read((file) => {
    const [record] = file.careRecords;
    for (const field of ['notes', 'lot', 'repeatOverridden']) delete record[field];
    Object.assign(record, { seriesKey: 'wrong', colour: 'red' });
    delete file.dogs[0].photoBase64;
    file.weights[0].date = '2099-01-01';
    file.settings.notificationsAllowed = true;
    file.walks[0].startedAt = '2026-12-19 20:25:00-08:00';
  });
  const original = JSON.parse(text);
  expect(backup.careRecords[0]).toEqual({
    ...original.careRecords[0],
    notes: '',
    lot: null,
    repeatOverridden: false,
  });
  expect(backup.dogs[0].photoBase64).toBeNull();
  expect(backup.weights[0].date).toBe('2099-01-01');
  expect(backup.walks).toEqual(original.walks);
  expect(backup.settings).toEqual(original.settings);
});
