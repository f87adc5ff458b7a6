import { sqlite } from '../../../tests/fakes/expo-sqlite';
import { daysLater } from '../../../tests/support/arbitraries';
import { inDatabase, queriesOf, rows, seed } from '../../../tests/support/journal';
import {
  aMedicine,
  daily,
  dog,
  doseDue,
  monthly,
  twiceDaily,
  until,
  weekly,
} from '../../../tests/support/medicines';
import { aDose, asNeeded, atIntervals, every } from '../../../tests/support/records';
import { setClock } from '../../../tests/support/time';
import { saveRecord } from './care';
import {
  deletePrescription,
  moveDoses,
  readMedicineContext,
  readMedicines,
  savePrescription,
} from './prescriptions';

const today = '2027-01-05';
const store = (...medicines) =>
  seed({
    dogs: [dog],
    prescriptions: medicines.map(({ prescription }) => prescription),
    careRecords: medicines.flatMap(({ doses }) => doses),
  });

beforeEach(() => setClock(`${today}T10:00`));

/** How many doses SQLite looks at to answer the queries of `work`, whether or not it returns them. */
async function dosesVisitedBy(work) {
  const calls = [];
  sqlite.onCall = (sql, values) => sql.startsWith('SELECT') && calls.push({ sql, values });
  await work();
  sqlite.onCall = () => {};
  let visits = 0;
  inDatabase((db) => {
    db.function('visit', (_) => ++visits);
    for (const { sql, values } of calls)
      db.prepare(
        sql.replaceAll('WHERE prescriptionId =', 'WHERE visit(seq) AND prescriptionId ='),
      ).all(values);
  });
  return visits;
}

test.each([
  ['at set times', daily('08:00'), 'T08:00'],
  ['at intervals', atIntervals(every(1, 'days'), '1'), ''],
  ['as needed', asNeeded('1'), 'T08:00'],
])('a dose %s costs the same in a series of 7,000 as in one of 10', async (_, step, time) => {
  async function costAfter(count) {
    const given = Array.from(
      { length: count },
      (_, index) => daysLater(today, index - count) + time,
    );
    const medicine = aMedicine(daysLater(today, -count), [step], given);
    await store(medicine);
    const dose = aDose(medicine.prescription, today + time);
    const logDose = async () => {
      await readMedicineContext(dog.id, { day: today });
      await saveRecord(dose);
      await readMedicines(dog.id, today);
    };
    return { visits: await dosesVisitedBy(logDose), queries: await queriesOf(logDose) };
  }
  const [few, many] = [await costAfter(10), await costAfter(7000)];
  expect(many).toEqual(few);
  expect(few.visits).toBeGreaterThan(0);
  expect(many.queries.map(({ plan }) => plan).join()).not.toMatch(/SCAN careRecords/);
});

test('the last dose at intervals is found behind later extra ones', async () => {
  await store(
    aMedicine('2026-12-01', [weekly()], ['2026-12-01', '2026-12-08', ['2026-12-09', null]]),
  );
  expect(doseDue((await readMedicines(dog.id, today))[0], today)).toBe('2026-12-15 w');
});

test('the dose that a Change at intervals counts from is found behind a later step’s', async () => {
  const steps = [
    weekly(until('01-05')),
    monthly({ start: '2027-01-06T00:00', ...until('01-20') }),
    weekly({ amount: 'last' }),
  ];
  await store(aMedicine('01-05', steps, ['01-05', '02-12']));
  const [medicine] = await readMedicines(dog.id, '2027-02-13');
  expect(doseDue(medicine, '02-13')).toBe('02-19 last');
});

test('a due time takes one dose', async () => {
  const medicine = aMedicine('01-05', [twiceDaily()], ['01-05T08:00']);
  await store(medicine);
  await expect(saveRecord(aDose(medicine.prescription, '2027-01-05T08:00'))).rejects.toThrow(
    /already logged/,
  );
});

test('a corrected name applies to the doses, which outlast their prescription', async () => {
  const medicine = aMedicine('01-05', [twiceDaily()], ['01-05T08:00']);
  await store(medicine);
  await savePrescription({
    prescription: { ...medicine.prescription, name: 'Insulin' },
    firstDose: null,
  });
  await deletePrescription(medicine.prescription.id);
  expect(rows('careRecords')).toMatchObject([
    { product: 'Insulin', dose: '8', prescriptionId: null, answers: null },
  ]);
});

test('doses that join another prescription never answer a time twice, however long ago', async () => {
  const target = aMedicine('2026-12-01', [twiceDaily()], ['2026-12-01T08:00', '2026-12-01T20:00']);
  const twin = aMedicine('2026-12-01', [twiceDaily()], ['2026-12-01T08:00', '2026-12-02T08:00']);
  await store(target, twin);
  await moveDoses(twin.prescription, target.prescription.id);
  expect(rows('careRecords').map(({ answers }) => answers)).toEqual([
    '2026-12-01T08:00',
    '2026-12-01T20:00',
    null,
    '2026-12-02T08:00',
  ]);
  expect(rows('prescriptions')).toHaveLength(1);
});
