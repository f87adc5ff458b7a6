import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { BREEDS } from '@/config/breeds';
import { CARE_TYPES, REPEAT_UNITS, SUBTYPES } from '@/config/care';
import { newIdentity } from '@/services/device/crypto';
import { readCareHistory, saveRecord } from '@/services/journal/care';
import { saveEntry } from '@/services/journal/dailyEntries';
import { saveDog, saveSettings } from '@/services/journal/household';
import { savePrescription } from '@/services/journal/prescriptions';
import { logDone, readSchedule, saveReminder } from '@/services/journal/schedule';
import { actionsOf, daysOffered, putOff } from '@/utils/agenda/actions';
import { agendaOf, doneOf } from '@/utils/agenda/items';
import { createWriter } from '@/utils/backup/write';
import { checkCare } from '@/utils/forms/care/check';
import { newCareDraft } from '@/utils/forms/care/draft';
import { checkCheckIn } from '@/utils/forms/checkIn';
import { checkDog, dogDraft } from '@/utils/forms/dog';
import { checkPrescription } from '@/utils/forms/prescription/check';
import { checkWalks } from '@/utils/forms/walk';
import { checkWeight } from '@/utils/forms/weight';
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
import { setClock } from '../../../tests/support/time';
import { variedJournal } from '../../../tests/support/variedJournal';

const today = '2027-01-05';
const now = { day: today, time: '12:00' };
const photo = readFileSync('tests/fixtures/dog.jpg', 'base64');

const oneOf = (values) => fc.constantFrom(...values);
const day = dayBetween('2020-01-01', '2027-01-04');
const number = (max) =>
  fc.integer({ min: 0, max: max * 1000 }).map((value) => String(value / 1000));
const some = (fields) => fc.array(fc.record(fields), { maxLength: 5 });

const count = fc.integer({ min: 1, max: 999 }).map(String);
const repeat = fc.record({ every: count, unit: oneOf(REPEAT_UNITS) });

const typedStep = fc.record({
  kind: oneOf(['times', 'interval', 'asNeeded']),
  amount: typedText,
  times: fc.shuffledSubarray(['00:00', '04:00', '08:00', '12:00', '16:00', '20:00'], {
    minLength: 1,
  }),
  amounts: fc.option(fc.array(typedText, { minLength: 4, maxLength: 4 })),
  days: oneOf(['daily', 'every', 'weekdays']),
  everyDays: count,
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  repeat,
  end: oneOf(['ongoing', 'length', 'date']),
  length: count,
  lastDay: fc.constant('2028-02-29'),
});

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
    type: oneOf(Object.keys(CARE_TYPES).filter((type) => type !== 'medication')),
    duration: oneOf(Object.keys(SUBTYPES)),
    dateGiven: day,
    ...Object.fromEntries(
      ['name', 'product', 'dose', 'lot', 'clinic', 'notes'].map((field) => [field, typedText]),
    ),
    interval: fc.oneof(
      oneOf([{ by: 'doseBefore' }, { by: 'suggestion' }]),
      repeat.map((own) => ({ by: 'owner', ...own })),
    ),
    inCourse: oneOf([null, true, false]),
    nextDue: fc.oneof(
      oneOf([{ by: 'interval' }, { by: 'none' }]),
      day.map((day) => ({ by: 'owner', day })),
    ),
  }),
  prescriptions: some({
    name: typedText,
    instructions: typedText,
    steps: fc.array(typedStep, { minLength: 1, maxLength: 3 }),
    start: oneOf(['next', 'chosen', 'given']),
    startDay: day,
    timeGiven: fc.constant('07:45'),
  }),
  taps: fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 8 }),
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

/** Picks one of a dog's reminders, and taps Done or one of its actions. */
async function tap(dog, [which, what], journal) {
  const items = agendaOf(await readSchedule(dog.id, today), [dog], now);
  const item = items[which % items.length];
  if (!item) return;
  if (what % 2 && doneOf(item, now) === 'log') {
    await logDone(item, async () => true);
    return journal.careRecords.push({ dateGiven: today });
  }
  const actions = actionsOf(item, now);
  const { name, to } = actions[what % actions.length];
  if (to) await saveReminder(to);
  else if (name === 'Change date' || name === 'Pause')
    await saveReminder(putOff(item, daysOffered(item, now).min, now));
}

/** Saves whatever the forms accept, and adds it to `journal`. */
async function typeIn({ draft, care, prescriptions, taps, weights, checkIns, walks }, journal) {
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

  for (const { type, duration, ...typed } of care) {
    const vaccine = type === 'vaccine' && { duration, vaccine: SUBTYPES[duration].vaccine };
    const { value } = checkCare(
      { ...newCareDraft(today, type), ...typed, ...vaccine },
      { ...newIdentity(), today, dog, ...(await readCareHistory(dog.id)) },
    );
    if (!value) continue;
    await saveRecord(value);
    // Its series may since have given it another due date.
    const { nextDue, ...record } = value;
    journal.careRecords.push(record);
  }
  for (const typed of prescriptions) {
    const { id } = newIdentity();
    const check = (draft) =>
      checkPrescription(draft, { id, doseIdentity: newIdentity(), dog, now });
    const { value } = check({ ...typed, firstDose: check(typed).firstDoses?.[0] });
    if (!value) continue;
    await savePrescription(value);
    // Its steps and state may be changed by a tap.
    const { name, instructions } = value.prescription;
    journal.prescriptions.push({ id, name, instructions });
    if (value.firstDose) journal.careRecords.push(value.firstDose);
  }
  for (const choices of taps) await tap(dog, choices, journal);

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
  setClock(`${now.day}T${now.time}`);
  const tried = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(typedDog, { maxLength: 3 }),
      fc.nat(23),
      async (dogs, reminderHour) => {
        await reinstall();
        await saveSettings({ reminderHour });
        const typed = {
          settings: { ...SETTINGS, reminderHour, missedCare: null },
          dogs: [],
          photos: [],
          prescriptions: [],
          careRecords: [],
          weights: [],
          checkIns: [],
          walks: [],
        };
        for (const dog of dogs) await typeIn(dog, typed);
        const text = await backupText();
        expect(JSON.parse(text)).toMatchObject(typed);
        for (const list of ['marks', 'prescriptions']) if (rows(list).length > 0) tried.add(list);

        await reinstall();
        await restoreText(text);
        expect(await backedUp()).toEqual(contentsOf(JSON.parse(text)));
      },
    ),
  );
  expect(tried.size).toBe(2);
});

test('every kind of step, state and mark comes back as it was', async () => {
  const journal = variedJournal();
  await seed(journal);
  await restoreText(await backupText());
  expect(await backedUp()).toEqual(contentsOf(aBackup(journal)));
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
