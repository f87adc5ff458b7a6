// Logging, correcting and deleting a dose, and what Home then says.
import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from '../fakes/phone';
import {
  addMedication,
  alarms,
  deleteRecord,
  doses,
  goHome,
  isNotOffered,
  openRecord,
  reads,
  returnAt,
  seesRow,
  pressAll,
  saveAndGoHome,
} from '../support/errands';
import { dump, pending, rows } from '../support/journal';
import { button, launchWith, press, sees, setDate, tab, type, wait } from '../support/owner';
import {
  aDog,
  aDose,
  aPrescription,
  asNeeded,
  atIntervals,
  atTimes,
  every,
} from '../support/records';
import { setClock } from '../support/time';

const dog = aDog();
const start = (prescription, ...careRecords) =>
  launchWith({ dogs: [dog], prescriptions: [prescription], careRecords });

const insulin = aPrescription(dog, 'Insulin', '2027-01-04', [
  atTimes({ '08:00': '8 units', '20:00': '6 units' }),
]);
const daily = (name, ...times) =>
  aPrescription(dog, name, '2027-01-04', [
    atTimes(Object.fromEntries(times.map((time) => [time, '2 tablets']))),
  ]);

beforeEach(() => setClock('2027-01-05T08:05'));

test('a row follows the clock, and a missed dose neither holds up nor stands in for the next', async () => {
  setClock('2027-01-05T07:59');
  await start(insulin, aDose(insulin, '2027-01-04T20:00'));
  seesRow(/^Insulin, 8 units, Due at 08:00/);
  await wait(61 * 60_000);
  seesRow(/^Insulin, 8 units, Due at 08:00/);
  await wait(60_000);
  seesRow(/^Insulin, 8 units, Was due at 08:00/);
  await returnAt('2027-01-05T15:00');
  seesRow(/^Insulin, 6 units, Due at 20:00, 2 not logged/);
  isNotOffered(/^Done/);

  await pressAll(/^Insulin/, /^Today, 08:00/);
  await setDate('Time given', '08:10');
  await saveAndGoHome();
  seesRow('Insulin, 6 units, Due at 20:00, Last given at 08:10, 1 not logged');
  expect(doses()[1]).toEqual(['2027-01-05T08:10', '8 units', '2027-01-05T08:00']);
  expect(alarms()[0]).toBe('2027-01-05T20:00');
});

test.each(['00:20', '07:00'])(
  'Done at %s answers last night’s dose, and tonight’s still notifies',
  async (time) => {
    setClock(`2027-01-05T${time}`);
    await start(daily('Phenobarbital', '21:00'));
    seesRow(/^Phenobarbital, 2 tablets, Was due at 21:00 yesterday/);
    await press(/^Done/);
    expect(doses()).toEqual([[`2027-01-05T${time}`, '2 tablets', '2027-01-04T21:00']]);
    isNotOffered(/^Done/);
    expect(alarms()[0]).toBe('2027-01-05T21:00');
  },
);

test('Done logs one dose however often it is tapped, and Undo offers it again', async () => {
  await start(insulin);
  const before = [dump(), pending()];
  const done = button(/^Done/);
  fireEvent.press(done);
  fireEvent.press(done);
  await wait();
  expect(doses()).toEqual([['2027-01-05T08:05', '8 units', '2027-01-05T08:00']]);
  await press('Undo');
  expect([dump(), pending()]).toEqual(before);
  seesRow(/^Done/);
});

test('ahead of its time, Done opens Doses while the dose before is unlogged', async () => {
  setClock('2027-01-05T18:30');
  await start(insulin);
  await press(/^Done/);
  seesRow('Today, 08:00 · 8 units, Not logged');
  expect(doses()).toEqual([]);
});

test.each([
  ['at set times', insulin, ['Extra dose', 'Save'], null],
  [
    'at intervals',
    aPrescription(dog, 'Insulin', '2027-01-05', [atIntervals(every(1, 'days'), '8 units')]),
    ['Just now: tomorrow'],
    '2027-01-06',
  ],
])(
  '%s, the row says that today’s dose was given, and a second asks first',
  async (_, prescription, taps, answered) => {
    await start(prescription);
    await press(/^Done/);
    await press(/^Insulin.*given at 08:05/);
    await pressAll(...taps);
    sees('Another dose was given at 08:05 today.');
    await press('Cancel');
    expect(doses()).toHaveLength(1);
    await pressAll(taps.at(-1), 'Log it');
    expect(doses().map(([, , answers]) => answers)).toEqual([
      expect.stringMatching(/^2027-01-05/),
      answered,
    ]);
  },
);

test('a different amount belongs to that dose alone', async () => {
  setClock('2027-01-05T20:00');
  await start(daily('Carprofen', '08:00', '20:00'));
  await pressAll(/^Carprofen/, /^Today, 20:00/);
  type({ Amount: '1 tablet' });
  await saveAndGoHome();
  await returnAt('2027-01-06T08:00');
  await press(/^Done/);
  expect(doses().map(([, amount]) => amount)).toEqual(['1 tablet', '2 tablets']);
});

test('the owner says which dose a late one is, and the next is still due', async () => {
  setClock('2027-01-05T11:40');
  await start(daily('Eye drops', '08:30', '12:30'));
  await pressAll(/^Done/, 'Just now: 08:30');
  sees('This is the dose due at 08:30 today.');
  await pressAll('Log it', 'Back');
  expect(doses()).toEqual([['2027-01-05T11:40', '2 tablets', '2027-01-05T08:30']]);
  seesRow(/^Eye drops, 2 tablets, Due at 12:30/);
  expect(alarms()[0]).toBe('2027-01-05T12:30');
});

test('a dose that the owner calls extra stays so when its date is set', async () => {
  await start(insulin);
  await pressAll(/^Insulin/, 'Extra dose');
  type({ Amount: '2 units' });
  await setDate('Date given', '2027-01-04');
  await press('Save');
  expect(doses()).toEqual([['2027-01-04', '2 units', null]]);
});

test('the form of a lapsed dose starts with its day and no time', async () => {
  await start(insulin);
  await pressAll(/^Insulin/, /^Yesterday, 20:00/);
  await press('Save');
  expect(doses()).toEqual([['2027-01-04', '6 units', '2027-01-04T20:00']]);
});

test('a day’s doses are listed by their times, whatever the order of entry', async () => {
  setClock('2027-01-05T21:00');
  await start(daily('Gabapentin', '08:00', '14:00', '20:00'));
  await pressAll(/^Gabapentin/, 'On time: 14:00', 'On time: 20:00', 'On time: 08:00', 'Back');
  seesRow(/^Gabapentin, .*Last given at 20:00/);
  await tab('Log');
  const times = screen
    .getAllByRole('button', { name: /^Gabapentin/ })
    .map(({ props }) => props.accessibilityLabel.match(/\d\d:\d\d/)[0]);
  expect(times).toEqual(['20:00', '14:00', '08:00']);
});

test('one given as needed shows its time on Home for 24 hours, and one hours later needs no question', async () => {
  await start(aPrescription(dog, 'Tramadol', '2027-01-01', [asNeeded('50 mg')]));
  isNotOffered(/^Tramadol/);
  await addMedication('Tramadol');
  await pressAll('Log a dose', 'Save', 'Back');
  await returnAt('2027-01-05T13:00');
  await press('Tramadol, 50 mg, As needed, 1 in 24 hours, Last given at 08:05');
  await pressAll('Log a dose', 'Save', 'Back');
  seesRow(/2 in 24 hours/);
  expect(doses()).toHaveLength(2);
  await returnAt('2027-01-06T12:55');
  seesRow(/1 in 24 hours, Last given at 13:00 yesterday/);
  await returnAt('2027-01-06T13:05');
  isNotOffered(/^Tramadol/);
  expect(pending()).toEqual([]);
});

test('deleting a dose leaves its due time unlogged', async () => {
  await start(insulin, aDose(insulin, '2027-01-04T20:00'), aDose(insulin, '2027-01-05T08:00'));
  await deleteRecord(/^Insulin,.* 5 Jan/, 'dose');
  await goHome();
  seesRow('Insulin, 8 units, Due at 08:00, 1 not logged');
});

test('correcting an old dose changes neither the prescription, the other doses nor the reminders', async () => {
  setClock('2027-02-01T10:00');
  await start(insulin, aDose(insulin, '2027-01-04T20:00'), aDose(insulin, '2027-02-01T08:00'));
  const state = () => [rows('prescriptions'), rows('careRecords')[1], pending()];
  const before = state();
  await openRecord(/^Insulin,.* 4 Jan/);
  type({ Amount: '5 units' });
  await setDate('Date given', '2027-01-10');
  await press('Save');
  sees('This is the dose due at 20:00 on 4 Jan.');
  await press('Log it');
  expect(doses()[0]).toEqual(['2027-01-10T20:00', '5 units', '2027-01-04T20:00']);
  expect(state()).toEqual(before);
});

test('a dose whose date is changed and put back answers what it did', async () => {
  const drops = daily('Eye drops', '08:30', '12:30');
  setClock('2027-01-05T12:00');
  await start(drops, aDose(drops, '2027-01-05T11:40', { answers: '2027-01-05T08:30' }));
  const before = dump();
  await openRecord(/^Eye drops/);
  await setDate('Date given', '2027-01-04');
  await setDate('Date given', '2027-01-05');
  await press('Save');
  expect(dump()).toBe(before);
});

test('correcting or deleting the last injection moves the next', async () => {
  const injection = aPrescription(dog, 'Cytopoint', '2026-11-20', [
    atIntervals(every(1, 'months'), '20 mg'),
  ]);
  await start(injection, aDose(injection, '2026-11-20'), aDose(injection, '2026-12-20'));
  await press(/^Cytopoint, 20 mg, Due in 15 days/);
  await press(/^Sun 20 Dec/);
  await setDate('Date given', '2026-12-23');
  await saveAndGoHome();
  seesRow(/^Cytopoint, 20 mg, Due in 18 days/);
  await deleteRecord(/^Cytopoint,.* 23 Dec/, 'dose');
  await goHome();
  seesRow(/^Cytopoint, 20 mg, 16 days overdue/);
});

test('a form left open over midnight saves the dose and the amount that it showed', async () => {
  setClock('2027-01-05T23:58');
  await start(daily('Pill', '08:00', '23:00'));
  await pressAll(/^Pill/, /^Today, 23:00/);
  reads('Saving logs the dose of 23:00 (2 tablets) as given today.');
  await wait(240_000);
  reads('Saving logs the dose of 23:00 yesterday (2 tablets) as given on 5 Jan 2027.');
  await press('Save');
  expect(doses()).toEqual([['2027-01-05T23:58', '2 tablets', '2027-01-05T23:00']]);
});

test('a form left open until the next dose draws near does not become that dose', async () => {
  await start(insulin);
  await pressAll(/^Insulin/, /^Today, 08:00/);
  await returnAt('2027-01-05T18:30');
  await press('Save');
  expect(doses()).toEqual([['2027-01-05T08:05', '8 units', '2027-01-05T08:00']]);
  expect(alarms()[0]).toBe('2027-01-05T20:00');
});

test('a dose cannot be given later than now', async () => {
  await start(insulin);
  await pressAll(/^Insulin/, /^Today, 20:00/);
  await setDate('Time given', '20:00');
  await press('Save');
  sees('Can’t be in the future.');
  expect(doses()).toEqual([]);
});

test('a dose keeps a photo of its label, and the next dose does not copy it', async () => {
  await start(insulin);
  await pressAll(/^Insulin/, /^Today, 08:00/);
  phone.pickedPhoto = { width: 800, height: 600 };
  await press('Add photo');
  await press('Save');
  await returnAt('2027-01-05T20:00');
  await press(/^Today, 20:00/);
  await saveAndGoHome();
  expect(rows('photos')).toMatchObject([{ recordId: rows('careRecords')[0].id }]);
  await deleteRecord(/^Insulin.*1 photo/, 'dose');
  expect(rows('photos')).toEqual([]);
});

test('times follow a 12-hour clock on Home and in notifications', async () => {
  phone.hour12 = true;
  await start(insulin, aDose(insulin, '2027-01-05T08:00'));
  seesRow(/^Insulin, 6 units, Due at 8:00\sPM/);
  expect(pending()[0][1]).toBe('Due at 8:00\u00a0PM · 6 units');
});
