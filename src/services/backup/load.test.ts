import { readFileSync } from 'node:fs';
import { Refusal } from '@/utils/basics/refusal';
import { backedUp, restoreText, rows } from '../../../tests/support/journal';
import { asPickedFile } from '../../../tests/support/pickedFile';
import { aBackup, aCare, aDog, aPhoto, aWalk, every } from '../../../tests/support/records';
import { variedJournal } from '../../../tests/support/variedJournal';
import { inspectBackup } from './restore';

const textOf = (version) => readFileSync(`tests/fixtures/backup-v${version}.json`, 'utf8');

async function read(contents) {
  await restoreText(contents);
  return backedUp();
}

function edited(version, edit) {
  const file = JSON.parse(textOf(version));
  edit(file);
  return JSON.stringify(file);
}

async function causeOf(reading) {
  const error = await reading.catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refusal);
  return error.message;
}

describe.each([1, 2])('a version %i file', (version) => {
  const text = textOf(version);

  test.each([
    [(file) => (file.format = 'cat-journal'), 'It is not a Dog Health Journal backup.'],
    [(file) => (file.schemaVersion = 5), /newer version/],
    [(file) => (file.schemaVersion = '1'), 'Its version number is missing or damaged.'],
    [(file) => delete file.walks, 'In the file, “walks” is missing.'],
    [(file) => delete file.settings, 'In the file, “settings” is missing.'],
    [(file) => delete file.exportedAt, 'In the file, “exportedAt” is missing.'],
    [
      (file) => (file.settings.leadDays = 2),
      'In the settings, the lead days 2 is not one that the app knows.',
    ],
    [
      (file) => (file.careRecords[1].dateGiven = '2025-02-29'),
      'In care record 2, the date given "2025-02-29" must be a real date. Write it like 2024-03-10.',
    ],
    [
      (file) => (file.careRecords[0].nextDue = '2001-01-01'),
      'In care record 1, the next due date must be after the date given.',
    ],
    [
      (file) => (file.careRecords[0].subtype = null),
      'In care record 1, the subtype is wrong. A vaccine needs one, and other care has none.',
    ],
    [
      (file) => (file.weights[0].kg = 121),
      'In weight 1, the weight 121 must be from 0.5 to 120 kg.',
    ],
    [(file) => (file.weights[0].kg = null), 'In weight 1, the weight is empty.'],
    [(file) => (file.walks[0] = null), 'There is no record where walk 1 should be.'],
    [
      (file) => (file.dogs[0].photoBase64 = `/9j/${'A'.repeat(1_400_000)}`),
      'In dog 1, the photo must be under 1 MB.',
    ],
    [(file) => (file.walks[0].id = file.weights[0].id), 'The id of walk 1 is used twice.'],
    [(file) => (file.walks[0].dogId = file.weights[0].id), 'The dog of walk 1 is not in the file.'],
    [
      (file) => file.checkIns.push({ ...file.checkIns[0], id: 'again' }),
      'One dog has two check-ins on 19 Dec 2026.',
    ],
  ])('is refused for fault %#, with its cause', async (edit, cause) => {
    expect(await causeOf(read(edited(version, edit)))).toMatch(cause);
  });

  test('is refused when it is cut short, runs on, repeats a list or has a bad byte', async () => {
    expect(await causeOf(read(text.slice(0, -20)))).toMatch(/^It is cut short/);
    expect(await causeOf(read(text + text))).toMatch(/^It is damaged/);
    expect(await causeOf(read(text.replace(/}\s*$/, ',"walks":[]}')))).toMatch(/comes twice/);
    const bytes = Buffer.from(text);
    bytes[bytes.indexOf('Biscuit') + 2] = 0xff;
    expect(await causeOf(read(bytes))).toMatch(/^Some of its text is damaged/);
  });

  test('reads the same in any key order and white space, with unknown fields', async () => {
    const reversed = JSON.stringify(
      JSON.parse(text),
      (_, value) =>
        value?.constructor?.name === 'Object'
          ? Object.fromEntries([...Object.entries(value), ['extra', [1, [2]]]].reverse())
          : value,
      '\t',
    );
    expect(await read(`\uFEFF${reversed.replaceAll('\n', '\r\n')}\r\n`)).toEqual(await read(text));
  });
});

test.each([
  [(file) => (file.prescriptions[1].steps[0].start = '20 Dec'), '2024-03-10T20:25.'],
  [(file) => (file.walks[0].startedAt = '20 Dec'), '2024-03-10T20:25:00-08:00.'],
])('a time that can’t be read gets an example of its own kind, %#', async (edit, example) => {
  expect(await causeOf(read(edited(4, edit)))).toContain(`Write it like ${example}`);
});

test('a version 1 file may leave out what can be empty', async () => {
  const backup = await read(
    edited(1, (file) => {
      for (const field of ['notes', 'lot', 'repeatOverridden']) delete file.careRecords[0][field];
      delete file.dogs[0].photoBase64;
      file.weights[0].date = '2099-01-01';
    }),
  );
  expect(backup.careRecords[0]).toMatchObject({ notes: '', lot: null });
  expect(backup.photos.map(({ id }) => id)).not.toContain(backup.dogs[0].id);
  expect(backup.weights[0].date).toBe('2099-01-01');
});

test('a version 2 file needs every key, and one plan for each series', async () => {
  const cause = (edit) => causeOf(read(edited(2, edit)));
  expect(await causeOf(read(textOf(2).replace('"nextDue"', '"nextDeu"')))).toBe(
    'In care record 1, “nextDue” is missing.',
  );
  expect(await cause((file) => file.plans.shift())).toBe(
    'There is no care plan for care record 1.',
  );
  expect(await cause((file) => file.plans.unshift(file.plans[0]))).toBe(
    'The same care has both care plan 1 and care plan 2.',
  );
  expect(await cause((file) => (file.careRecords = []))).toBe(
    'There is no care record for care plan 1.',
  );
});

const STATES = [
  [
    'a vaccine with a prescription',
    ({ vaccine, taper }) => (vaccine.prescriptionId = taper.id),
    /Is only for a medication/i,
  ],
  [
    'a dose with a next-due date',
    ({ dose }) => (dose.nextDue = '2027-02-01'),
    /not for a medication/,
  ],
  [
    'a dose with an interval',
    ({ dose }) => (dose.repeat = every(1, 'days')),
    /not for a medication/,
  ],
  [
    'an answer with no prescription',
    ({ dose }) => (dose.prescriptionId = null),
    /needs a prescription/,
  ],
  ['an answer with a time zone', ({ dose }) => (dose.answers += 'Z'), /the answers/],
  [
    'a dose of a lost prescription',
    ({ dose }) => (dose.prescriptionId = 'gone'),
    /^The prescription of care record \d+ is not in the file/,
  ],
  [
    'a mark on a medication',
    ({ mark }) => (mark.type = 'medication'),
    /the type "medication" is not one/,
  ],
  [
    'two sets of marks on one series',
    ({ file, mark }) => file.marks.push(mark),
    /^The same care has both/,
  ],
  [
    'a mark that says nothing',
    ({ mark }) => Object.assign(mark, { moved: null, stoppedAfter: null }),
    /^In reminder mark 1/,
  ],
  ['steps in an unknown state', ({ taper }) => (taper.state = 'unknown'), /unknown state has none/],
  ['a first step with no start', ({ taper }) => (taper.steps[0].start = null), /needs a start/],
  [
    'a step after an ongoing one',
    ({ taper }) => (taper.steps[0].end = null),
    /Only the last can be ongoing/,
  ],
  [
    'set times with no time',
    ({ taper }) => (taper.steps[0].times = []),
    /^In prescription 1.*times/,
  ],
  ['times out of order', ({ taper }) => taper.steps[0].times.reverse(), /earliest first/],
  [
    'a length of no days',
    ({ taper }) => (taper.steps[0].end = { length: 0 }),
    /^In prescription 1.*end/,
  ],
  [
    'a step of no known kind',
    ({ taper }) => (taper.steps[0].kind = 'hourly'),
    /^In prescription 1.*kind/,
  ],
  ['a prescription with no name', ({ taper }) => (taper.name = ' '), /A name is needed/],
];

test.each([3, 4].flatMap((version) => STATES.map((state) => [version, ...state])))(
  'a version %i file with %s is refused',
  async (schemaVersion, _, spoil, cause) => {
    const file = { ...aBackup(variedJournal()), schemaVersion };
    const [vaccine, dose] = ['vaccine', 'medication'].map((wanted) =>
      file.careRecords.find(({ type }) => type === wanted),
    );
    spoil({ file, vaccine, dose, taper: file.prescriptions[0], mark: file.marks[0] });
    expect(await causeOf(read(JSON.stringify(file)))).toMatch(cause);
  },
);

test('a character that falls across two pieces of the file is read whole', async () => {
  const text = edited(2, (file) => (file.dogs[0].name = '小白🐶'));
  const before = Buffer.from(text).indexOf('小白');
  for (let shift = 1; shift < 10; shift++) {
    const { dogs } = await read(' '.repeat(65_536 - before - shift) + text);
    expect(dogs[0].name).toBe('小白🐶');
  }
});

test('a photo, a PDF or an empty file is called what it is', async () => {
  for (const contents of [readFileSync('tests/fixtures/dog.jpg'), '%PDF-1.7', '{"a":1}', '[]']) {
    expect(await causeOf(read(contents))).toBe('It is not a Dog Health Journal backup.');
  }
  expect(await causeOf(read(''))).toBe('It is empty.');
});

test('quotes, backslashes and brackets in a text don’t end it', async () => {
  const notes = ['\\', '\\"', '"},{"', '\\\\"]', '[[[[[[[[[[[[[[[[[[[[', '\uFEFF:,'];
  const dog = aDog();
  const walks = notes.map((text) => aWalk(dog, '2027-01-01T08:00:00Z', { notes: text }));
  expect((await read(JSON.stringify(aBackup({ dogs: [dog], walks })))).walks).toEqual(walks);
});

test.each([
  ['a comma before a list’s end', '}],"weights"', '},],"weights"'],
  ['a missing comma', '],"weights"', ']"weights"'],
  ['a list closed as an object', '],"weights"', '},"weights"'],
  ['a key that is no text', '"weights"', '7'],
])('JSON with %s is refused', async (_, from, to) => {
  const text = JSON.stringify(JSON.parse(textOf(2)));
  expect(text).toContain(from);
  expect(await causeOf(read(text.replace(from, to)))).toMatch(/^It is damaged/);
});

describe('photos', () => {
  const [dog, other] = [aDog(), aDog()];
  const record = aCare(dog, 'rabies_1yr', '2026-06-01');
  const paper = (owner = dog) => aPhoto(owner, '/9j/4AAQ', record);
  const portrait = aPhoto(dog, '/9j/4AAQ');
  const withPhotos = (photos) =>
    read(JSON.stringify(aBackup({ dogs: [dog, other], careRecords: [record], photos })));
  const six = Array.from({ length: 6 }, () => paper());

  test('a portrait and six of a record’s papers restore', async () => {
    expect((await withPhotos([portrait, ...six])).photos).toEqual([portrait, ...six]);
    expect(rows('photos')[0].size).toBe(8);
  });

  test.each([
    [[...six, paper()], 'One care record has more than 6 photos.'],
    [[portrait, { ...portrait, id: 'again' }], 'One dog has two portraits.'],
    [[six[0], six[0]], 'The id of photo 2 is used twice.'],
    [
      [portrait, paper(other)],
      'The care record of photo 2 is not in the file, or is another dog’s.',
    ],
    [[{ ...paper(), recordId: 'gone' }], /^The care record of photo 1 is not in the file/],
    [[{ ...paper(), base64: '/9j/4AAR' }], 'The picture in photo 1 is damaged.'],
  ])('are refused for fault %#, with its cause', async (photos, cause) => {
    expect(await causeOf(withPhotos(photos))).toMatch(cause);
  });
});

/** A file of 99 MB that fails the test if more than its first `readable` bytes are read. */
function causeInLargeFile(head, filler, readable = 9e6) {
  const pieces = [head];
  for (let index = 0, length = 0; typeof filler === 'function' && length < readable; index++) {
    length += pieces[pieces.push(filler(index)) - 1].length;
  }
  const rest = typeof filler === 'string' ? Buffer.alloc(readable, filler) : Buffer.alloc(0);
  const bytes = Buffer.concat([Buffer.from(pieces.join('')), rest]);
  async function slice(start, end) {
    if (end > bytes.length) throw new Error('It read on.');
    return bytes.subarray(start, end);
  }
  return causeOf(inspectBackup({ size: 99e6, slice, close() {} }, () => {}));
}

const headOf = (version) => `{"format":"dog-journal-backup","schemaVersion":${version},`;
const HEAD = headOf(2);
const NO_BACKUP = 'It is not a Dog Health Journal backup.';
const [oldRecord] = JSON.parse(textOf(1)).careRecords;

test.each([
  ['brackets', '', '[', NO_BACKUP],
  ['brackets in a backup', `${HEAD}"dogs":`, '[', /nested more than 16 deep/],
  ['empty records', `${HEAD}"dogs":[`, '{},', /^In dog 1, “id” is missing/],
  ['empty records before the format', '{"dogs":[', '{},', NO_BACKUP],
  ['one microchip', `${HEAD}"dogs":[{"microchip":"`, '1', /value far longer/],
  ['one number', `${HEAD}"dogs":[{"id":`, '1', /value far longer/],
  ['one record', `${HEAD}"dogs":[{"id":[`, '1,', /value far longer/],
  ['unknown keys in a backup', HEAD, (index) => `"k${index}":[1],`, /far more parts/],
  ['unknown keys', '{', (index) => `"k${index}":[1],`, NO_BACKUP],
  ['a map’s features', '{"type":"Map","features":[', '{"at":[1.5,2.5]},', NO_BACKUP],
  [
    'series to upgrade',
    `${headOf(1)}"careRecords":[`,
    (index) => `${JSON.stringify({ ...oldRecord, id: `r${index}`, dogId: `d${index}` })},`,
    /more than 20,000 kinds of care/,
  ],
])('99 MB of %s is refused within the first 9 MB', async (_, head, filler, cause) => {
  expect(await causeInLargeFile(head, filler)).toMatch(cause);
});

test.each([
  [3, 1, 'prescriptions|photos|marks'],
  [3, 2, 'prescriptions|photos|marks'],
  [2, 1, 'plans'],
])('case 94: a version %i file that reads %i is refused', async (real, written, lists) => {
  // Its settings and dogs would pass, and what came later would be dropped.
  const { careRecords, dogs, ...rest } = JSON.parse(textOf(real));
  const file = {
    ...rest,
    schemaVersion: written,
    careRecords: [],
    dogs: [],
    weights: [],
    checkIns: [],
    walks: [],
  };
  expect(await causeOf(read(JSON.stringify(file)))).toMatch(
    new RegExp(`^Its version number is wrong: version ${written} has no “(${lists})”`),
  );
});

test('a partial backup of 0.3.0 is known by its name', async () => {
  const file = asPickedFile(textOf(3), 'dog-journal-backup-2027-01-05-partial.json');
  expect(await inspectBackup(file, () => {})).toMatchObject({ isPartial: true });
});

test('a series too long to upgrade is refused', async () => {
  const dose = (index) => `${JSON.stringify({ ...oldRecord, id: `r${index}` })},`;
  expect(await causeInLargeFile(`${headOf(1)}"careRecords":[`, dose, 25e6)).toMatch(
    /more than 50,000 records of one kind of care/,
  );
});

test('a file with over 100 MB outside its photos is refused', async () => {
  const padding = Array.from({ length: 34 }, (_, key) => `"k${key}":"${'x'.repeat(3e6)}",`);
  expect(await causeOf(read(`{${padding.join('')}${textOf(2).slice(1)}`))).toBe(
    'It has more than 100 MB of records, the most that a backup can hold.',
  );
});
