import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { sqlite } from '../../../tests/fakes/expo-sqlite';
import { AWKWARD_TEXT, dayBetween, typedText } from '../../../tests/support/arbitraries';
import {
  backedUp,
  backupText,
  inDatabase,
  reinstall,
  restoreText,
  rows,
  seed,
} from '../../../tests/support/journal';
import { aBackup, aDog, aPhoto, contentsOf, SETTINGS } from '../../../tests/support/records';
import { seededJournal, SIZES } from '../../../tests/support/seededJournal';
import { BREEDS } from '../../config/breeds';
import { CARE_TYPES, REPEAT_UNITS, RHYTHMS, SUBTYPES } from '../../config/care';
import { createWriter } from '../../utils/backup/write';
import { checkCare } from '../../utils/forms/care/check';
import { newCareDraft } from '../../utils/forms/care/draft';
import { checkCheckIn } from '../../utils/forms/checkIn';
import { checkDog, dogDraft } from '../../utils/forms/dog';
import { checkWalks } from '../../utils/forms/walk';
import { checkWeight } from '../../utils/forms/weight';
import { readCareContext, saveCare } from '../journal/care';
import { saveEntry } from '../journal/dailyEntries';
import { saveDog } from '../journal/dogs';
import { newIdentity } from '../device/identity';
import { saveSettings } from '../journal/settings';

const today = '2027-01-05';
const photo = readFileSync('tests/fixtures/dog.jpg', 'base64');

const oneOf = (values) => fc.constantFrom(...values);
const day = dayBetween('2020-01-01', '2027-01-04');
const number = (max) =>
  fc.integer({ min: 0, max: max * 1000 }).map((value) => String(value / 1000));
const some = (fields) => fc.array(fc.record(fields), { maxLength: 5 });

const typedDog = fc.record({
  draft: fc.record({
    name: typedText,
    breedId: fc.option(oneOf(BREEDS.map(({ id }) => id))),
    sex: oneOf(['male', 'female', 'unknown']),
    birthDate: fc.option(dayBetween('2010-01-01', '2021-01-01')),
    allergies: typedText,
    contacts: typedText,
    neutered: fc.boolean(),
    microchip: fc.stringMatching(/^[0-9A-Z -]{0,20}$/),
    photo: fc.option(fc.constant(photo)),
  }),
  care: some({
    type: oneOf(Object.keys(CARE_TYPES)),
    subtype: oneOf(Object.keys(SUBTYPES)),
    dateGiven: day,
    ...Object.fromEntries(
      ['product', 'dose', 'lot', 'clinic', 'notes'].map((field) => [field, typedText]),
    ),
    repeat: fc.option(fc.record({ every: fc.nat(999).map(String), unit: oneOf(REPEAT_UNITS) }), {
      nil: undefined,
      freq: 2,
    }),
    rhythm: oneOf(Object.keys(RHYTHMS)),
    times: fc.subarray(['08:00', '14:00', '20:00'], { minLength: 1 }),
    inCourse: oneOf([null, true, false]),
    nextDue: fc.oneof(fc.constant(undefined), fc.constant(null), day),
  }),
  weights: some({ date: day, kg: number(120) }),
  checkIns: fc.uniqueArray(
    fc.record({
      date: day,
      appetite: oneOf([1, 2, 3]),
      energy: oneOf([1, 2, 3]),
      stool: oneOf(['normal', 'soft', 'diarrhea', 'none']),
      note: typedText,
    }),
    { selector: ({ date }) => date, maxLength: 5 },
  ),
  walks: some({
    date: day,
    time: oneOf(['00:00', '02:30', '23:59']),
    durationMin: fc.nat(600).map(String),
    distanceKm: fc.oneof(fc.constant(''), number(31)),
    notes: typedText,
  }),
});

/** Saves whatever the forms accept, and adds it to `journal`. */
async function typeIn({ draft, care, weights, checkIns, walks }, journal) {
  const dog = checkDog({ ...dogDraft(), ...draft }, { ...newIdentity(), today }).value;
  if (!dog) return;
  await saveDog(dog, draft.photo);
  journal.dogs.push(dog);
  if (draft.photo) journal.photos.push(aPhoto(dog, draft.photo));
  const context = (unit) => ({
    id: newIdentity().id,
    dog,
    today,
    now: new Date(`${today}T12:00`),
    unit,
  });

  const now = { day: today, time: '12:00' };
  for (const { type, subtype, ...typed } of care) {
    const { series } = await readCareContext(dog.id, today);
    const { value } = checkCare(
      { ...newCareDraft(now, type), ...typed, subtype: type === 'vaccine' ? subtype : null },
      { ...newIdentity(), now, dog, series: new Map(series.map((one) => [one.key, one])) },
    );
    if (!value) continue;
    await saveCare(value);
    // Its series may since have given it another due date.
    const { nextDue, nextDueOverridden, ...record } = value.record;
    journal.careRecords.push(record);
  }
  const checkWalk = (typed, { id, ...rest }) => {
    const [walk] = checkWalks({ ...typed, dogIds: [dog.id] }, { ...rest, dogs: [dog] }).value ?? [];
    return { value: walk && { ...walk, id } };
  };
  for (const [kind, drafts, check, unit] of [
    ['weights', weights, checkWeight, 'lb'],
    ['checkIns', checkIns, checkCheckIn],
    ['walks', walks, checkWalk, 'mi'],
  ]) {
    for (const { value } of drafts
      .map((typed) => check(typed, context(unit)))
      .filter(({ value }) => value)) {
      await saveEntry(kind, value);
      journal[kind].push(value);
    }
  }
}

test('any journal that the forms can make survives backup and restore unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(typedDog, { maxLength: 3 }),
      fc.nat(23),
      async (dogs, reminderHour) => {
        await reinstall();
        await saveSettings({ reminderHour });
        const typed = {
          settings: { ...SETTINGS, reminderHour },
          dogs: [],
          photos: [],
          careRecords: [],
          weights: [],
          checkIns: [],
          walks: [],
        };
        for (const dog of dogs) await typeIn(dog, typed);
        const text = await backupText();
        expect(JSON.parse(text)).toMatchObject(typed);

        await reinstall();
        await restoreText(text);
        expect(await backedUp()).toEqual(contentsOf(JSON.parse(text)));
      },
    ),
  );
});

test('quotes, markup, emoji and right-to-left names come back unchanged', async () => {
  await seed({ dogs: AWKWARD_TEXT.map((name) => aDog({ name })) });
  await restoreText(await backupText());
  expect(rows('dogs').map(({ name }) => name)).toEqual(AWKWARD_TEXT);
});

test('three dogs over ten years, with photos, move to a fresh install whole and with steady progress', async () => {
  const journal = aBackup(seededJournal(SIZES.lifetime, today, { photo }));
  await seed(journal);
  const [writing, reading] = [[], []];
  const text = await backupText((share) => writing.push(share));
  expect(text).toBe(JSON.stringify(JSON.parse(text)));

  await reinstall();
  await restoreText(text, (share) => reading.push(share));
  expect(await backedUp()).toEqual(contentsOf(journal));
  for (const shares of [writing, reading]) {
    expect(shares.at(-1)).toBe(1);
    expect(
      Math.max(...shares.map((share, index) => share - (shares[index - 1] ?? 0))),
    ).toBeLessThan(0.02);
  }
});

test('photos past 100 MB are written and read back a few at a time', async () => {
  await seed();
  for (let count = 0; count < 76; count++) await saveDog(aDog(), `/9j/${'A'.repeat(1_333_328)}`);
  const text = await backupText();
  let most = 0;
  sqlite.onCall = (_, values) => (most = Math.max(most, values.join().length));
  await restoreText(text);
  expect(most).toBeLessThan(5e6);
  expect(inDatabase((db) => db.prepare('SELECT sum(size) FROM photos').pluck().get())).toBe(
    76 * 1_333_332,
  );
});

test('a backup that could not be restored for its size is not written, and the message says what to do', async () => {
  const writer = createWriter(async () => {});
  const records = Array(1000).fill({});
  await expect(
    writer.list('walks', async (add) => {
      for (let batch = 0; batch <= 1000; batch++) await add(records);
    }),
  ).rejects.toThrow(/more than 1,000,000 records.*delete that dog/);
});
