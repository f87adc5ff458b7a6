// A dose with no prescription, and moving doses to where they belong.
import {
  addCare,
  addMedication,
  addVaccine,
  doses,
  goHome,
  isNotOffered,
  openRecord,
  openSchedule,
  pressAll,
  seesRow,
  saveAndGoHome,
} from '../support/errands';
import { pending, rows } from '../support/journal';
import { choose, field, launchWith, pick, press, sees, setDate, type } from '../support/owner';
import { aCare, aDog, aDose, aPrescription, atIntervals, atTimes, every } from '../support/records';
import { setClock } from '../support/time';

const dog = aDog();
const start = (prescription, ...careRecords) =>
  launchWith({ dogs: [dog], prescriptions: [prescription], careRecords });

const weekly = (name, day, fields) =>
  aPrescription(dog, name, day, [atIntervals(every(1, 'weeks'), '75 mg')], fields);
const carprofen = weekly('Carprofen', '2026-12-25');
const firstDose = aDose(carprofen, '2026-12-25');
const single = (product, day) => aCare(dog, 'medication', day, { product });

async function askToMove(row, to) {
  await openSchedule();
  await press(row);
  await press('Change');
  await press('Move its doses');
  await pick('Move to', to);
  await press('Save');
}

async function moveDosesOf(row, to) {
  await askToMove(row, to);
  await press('Move');
}

beforeEach(() => setClock('2027-01-05T10:00'));

test('a single dose needs a name, offers those already used, and has no reminder', async () => {
  await launchWith({ dogs: [dog], careRecords: [single('Cerenia', '2026-01-01')] });
  await addMedication('Single dose');
  await press('Save');
  sees('A name is needed.');
  await choose('Cerenia');
  await press('Save');
  expect(rows('careRecords')[1]).toMatchObject({
    product: 'Cerenia',
    nextDue: null,
    prescriptionId: null,
  });
  expect(pending()).toEqual([]);
});

test.each([
  ['Yes, open its doses', 1, 'Just now: 1 Jan'],
  ['No, a separate dose', 2, /^Carprofen, 75 mg, 4 days overdue/],
])(
  'a single dose with a current prescription’s name asks, and takes “%s”',
  async (answer, count, control) => {
    await start(carprofen, firstDose);
    await addMedication('Single dose');
    type({ Name: ' carprofen', Amount: '50 mg' });
    await pressAll('Save', 'Cancel');
    expect(doses()).toHaveLength(1);
    await pressAll('Save', answer);
    expect(doses()).toHaveLength(count);
    seesRow(control);
  },
);

test('an injection at the same visit as a vaccine keeps its date and clinic', async () => {
  await launchWith({ dogs: [dog] });
  await addVaccine('Rabies');
  await setDate('Date given', '2026-12-01');
  await press(/^More/);
  type({ Clinic: 'Town Vets' });
  await press('Save and add another');
  await pick('Type', 'Medication');
  await press(/^Single dose/);
  type({ Name: 'Convenia' });
  await press('Save');
  expect(rows('careRecords')[1]).toMatchObject({
    product: 'Convenia',
    dateGiven: '2026-12-01',
    timeGiven: null,
    clinic: 'Town Vets',
  });
});

test('Medication offers only current prescriptions, each with its own amount', async () => {
  const apoquel = aPrescription(dog, 'Apoquel', '2027-01-05', [atTimes({ '08:00': '16 mg' })]);
  await launchWith({
    dogs: [dog],
    prescriptions: [carprofen, apoquel, weekly('Adequan', '2026-06-01', { state: 'finished' })],
  });
  await addCare('Medication');
  isNotOffered(/^Adequan/);
  await pressAll('Apoquel, Log a dose', 'Just now: 08:00', 'Back');
  await addMedication('Carprofen');
  await press(/^Just now/);
  expect(doses().map(([, amount]) => amount)).toEqual(['16 mg', '75 mg']);
});

test('a misspelt dose that is corrected joins the running prescription', async () => {
  await start(carprofen, firstDose, single('Carprofin', '2027-01-01'));
  await openRecord(/^Carprofin/);
  type({ Name: 'Carprofen' });
  await press('Save');
  await press('Yes, move it there');
  sees('Saved Carprofen. Next due 8 Jan 2027');
  await goHome();
  seesRow(/^Carprofen, 75 mg, Due in 3 days/);
});

test('an old paper’s dose leaves a running prescription alone', async () => {
  await start(carprofen, firstDose, aDose(carprofen, '2027-01-01'));
  const before = [rows('prescriptions'), pending()];
  await addMedication('Carprofen');
  await press('Earlier dose');
  await setDate('Date given', '2022-10-01');
  await press('Save');
  expect(doses()).toHaveLength(3);
  expect([rows('prescriptions'), pending()]).toEqual(before);
});

test('a course stays finished when its first dose is corrected to the day before it began', async () => {
  const course = aPrescription(dog, 'Adequan', '2026-12-10', [
    atIntervals(every(1, 'weeks'), '1 ml', { end: { length: 2 } }),
  ]);
  await start(course, aDose(course, '2026-12-10'), aDose(course, '2026-12-17'));
  await openRecord(/^Adequan,.* 10 Dec/);
  await setDate('Date given', '2026-12-09');
  await press('Save');
  sees('Saved Adequan. Finished');
});

test('a forgotten dose at intervals has the amount that was prescribed then', async () => {
  const weeklyAt = (amount, fields) => atIntervals(every(1, 'weeks'), amount, fields);
  const raised = aPrescription(dog, 'Cytopoint', '2026-12-01', [
    weeklyAt('20 mg', { end: { until: '2026-12-15T23:59' } }),
    weeklyAt('75 mg', { start: '2026-12-16T00:00' }),
  ]);
  await start(raised, aDose(raised, '2026-12-01'), aDose(raised, '2026-12-29'));
  await addMedication('Cytopoint');
  await press('Earlier dose');
  await setDate('Date given', '2026-12-22');
  expect(field('Amount')).toHaveDisplayValue('75 mg');
  await setDate('Date given', '2026-12-08');
  expect(field('Amount')).toHaveDisplayValue('20 mg');
});

test('moving doses to a finished prescription says that no reminder will come', async () => {
  await launchWith({
    dogs: [dog],
    prescriptions: [carprofen, weekly('Rimadyl', '2026-03-01', { state: 'finished' })],
    careRecords: [firstDose],
  });
  await askToMove(/^Carprofen/, 'Rimadyl (finished)');
  sees(/no reminder will come/);
});

test('a dose that was logged under the wrong prescription moves, and that one is due again', async () => {
  const adequan = weekly('Adequan', '2027-01-01');
  await launchWith({
    dogs: [dog],
    prescriptions: [carprofen, adequan],
    careRecords: [firstDose, aDose(carprofen, '2027-01-01')],
  });
  await openRecord(/^Carprofen,.* 1 Jan/);
  await press(/^More/);
  await pick('Belongs to', 'Adequan');
  await saveAndGoHome();
  seesRow(/^Carprofen, 75 mg, 4 days overdue/);
  seesRow(/^Adequan, 75 mg, Due in 3 days/);
});

test('a single dose that is really listed care becomes it, and is due when that runs out', async () => {
  await launchWith({ dogs: [dog], careRecords: [single('NexGard', '2026-12-20')] });
  await openRecord(/^NexGard/);
  await press(/^More/);
  await pick('Belongs to', 'Flea and tick');
  await press('Save');
  await goHome();
  seesRow('Flea and tick, NexGard, Due in 15 days, 20 Jan');
});

test('a prescription that was entered twice hands its doses to the other', async () => {
  const twin = weekly('Carprofin', '2027-01-01');
  await launchWith({
    dogs: [dog],
    prescriptions: [carprofen, twin],
    careRecords: [firstDose, aDose(twin, '2027-01-01')],
  });
  await moveDosesOf(/^Carprofin/, 'Carprofen');
  seesRow(/^Carprofen, Due in 3 days/);
  isNotOffered(/^Carprofin/);
  expect(rows('careRecords')).toMatchObject(
    Array(2).fill({ product: 'Carprofen', prescriptionId: carprofen.id }),
  );
});

test.each([
  ['its interval', {}, /^Flea and tick, Bravecto, Due in 3 days/],
  [
    'no reminder if it was finished',
    { state: 'finished' },
    /^Flea and tick, Bravecto, Reminders stopped/,
  ],
  [
    'no reminder if its course was over',
    { end: { length: 1 } },
    /^Flea and tick, Bravecto, Reminders stopped/,
  ],
])(
  'a prescription becomes listed care, with %s',
  async (_, { state = 'reminding', end = null }, row) => {
    const bravecto = aPrescription(
      dog,
      'Bravecto',
      '2026-10-16',
      [atIntervals(every(12, 'weeks'), '1 chew', { end })],
      { state },
    );
    await start(bravecto, aDose(bravecto, '2026-10-16'));
    await moveDosesOf(/^Bravecto/, 'Flea and tick');
    seesRow(row);
    expect(rows('prescriptions')).toEqual([]);
  },
);
