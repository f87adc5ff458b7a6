// Change, Skip, Pause, Stop reminding and Resume. None of them touches a dose.
import { fireEvent, within } from '@testing-library/react-native';
import {
  addMedication,
  alarms,
  doses,
  goHome,
  isNotOffered,
  openSchedule,
  pressAll,
  reads,
  returnAt,
  seesRow,
  summary,
  saveAndGoHome,
  doseLines,
} from '../support/errands';
import { dump, pending, rows } from '../support/journal';
import {
  button,
  choose,
  doesNotSee,
  field,
  launchWith,
  pickToRestore,
  press,
  sees,
  setDate,
  tab,
  type,
} from '../support/owner';
import { aCare, aDog, aDose, aPrescription, atIntervals, atTimes, every } from '../support/records';
import { setClock } from '../support/time';
import { aPlanV2, backupV2 } from '../support/version2';

const dog = aDog();
const start = (prescription, ...careRecords) =>
  launchWith({ dogs: [dog], prescriptions: [prescription], careRecords });

const insulin = aPrescription(dog, 'Insulin', '2027-01-04', [
  atTimes({ '08:00': '8 units', '20:00': '6 units' }),
]);
const weekly = (fields) =>
  aPrescription(dog, 'Adequan', '2026-12-29', [atIntervals(every(1, 'weeks'), '1 ml', fields)]);

beforeEach(() => setClock('2027-01-05T07:50'));

describe('Change', () => {
  const course = aPrescription(dog, 'Phenobarbital', '2027-01-05', [
    atTimes({ '08:00': '30 mg', '20:00': '30 mg' }, { end: { length: 3 } }),
  ]);

  async function changeAt(time) {
    setClock(`2027-01-05T${time}`);
    await start(course, aDose(course, '2027-01-05T08:00'));
    await pressAll(/^Phenobarbital/, 'Change');
  }

  test('applies a new amount from tonight, and keeps this morning’s dose and the end', async () => {
    await changeAt('12:00');
    type({ Amount: '45 mg' });
    reads('Last old dose: 30 mg at 08:00 today.');
    reads('First new dose: 45 mg at 20:00 today, 12 h later.');
    reads('5 doses, from 5 Jan 2027 at 20:00 to 7 Jan 2027 at 20:00.');
    await saveAndGoHome();
    expect(doses()).toEqual([['2027-01-05T08:00', '30 mg', '2027-01-05T08:00']]);
    seesRow(/^Phenobarbital, 45 mg, Due at 20:00/);
    expect(alarms()).toHaveLength(5);
    expect(alarms().at(-1)).toBe('2027-01-07T20:00');
  });

  test('of times asks for the first new dose, and about one that comes too soon', async () => {
    await changeAt('08:10');
    await setDate('Time 1', '09:00');
    await setDate('Time 2', '21:00');
    await press('Save');
    sees('Choose one.');
    await choose('09:00', 'First new dose');
    await press('Save');
    sees('Only 1 h between two doses?');
    await press('Keep editing');
    await choose('21:00', 'First new dose');
    reads('First new dose: 30 mg at 21:00 today, 13 h later.');
    await saveAndGoHome();
    expect([alarms()[0], alarms().at(-1)]).toEqual(['2027-01-05T21:00', '2027-01-07T21:00']);
    await returnAt('2027-01-05T09:00');
    isNotOffered(/^Done/);
  });

  test('that is saved untouched, or taken back halfway, changes nothing', async () => {
    await changeAt('12:00');
    const before = [dump(), pending()];
    await choose('3');
    await choose('At intervals');
    await choose('At set times');
    await choose('2');
    await press('Save');
    expect([dump(), pending()]).toEqual(before);
  });

  test('shows the day of the last dose, so that a day more is two doses more', async () => {
    await changeAt('12:00');
    expect(button('Last day')).toHaveAccessibilityValue({ text: /7 Jan 2027/ });
    await setDate('Last day', '2027-01-08');
    await press('Save');
    expect(alarms()).toHaveLength(7);
  });

  test('keeps the end when another kind of end is tried and left', async () => {
    await changeAt('12:00');
    await choose('Ongoing');
    await choose('Until a date');
    await press('Save');
    expect(alarms().at(-1)).toBe('2027-01-07T20:00');
  });

  test('left open overnight, applies from the dose that is on offer at Save', async () => {
    await changeAt('12:00');
    type({ Amount: '45 mg' });
    await returnAt('2027-01-06T07:00');
    await press('Save');
    expect(doseLines().slice(0, 2)).toEqual([
      'Today, 08:00 · 45 mg, Due',
      'Yesterday, 20:00 · 30 mg, Not logged',
    ]);
  });

  test('left open until its step is over, leaves the next step as it was', async () => {
    await start(
      aPrescription(dog, 'Prednisone', '2027-01-03', [
        atTimes({ '08:00': '20 mg' }, { end: { length: 3 } }),
        atTimes({ '08:00': '10 mg' }, { end: { length: 2 } }),
      ]),
    );
    await pressAll(/^Prednisone/, 'Change');
    fireEvent.changeText(within(field('Step 1')).getByLabelText('Amount'), '15 mg');
    await returnAt('2027-01-06T07:00');
    await press('Save');
    sees('This step has moved on meanwhile. Open Change again.');
    expect(pending().map(([, body]) => body)).toEqual(Array(2).fill('Due at 08:00 · 10 mg'));
  });

  test('corrects a name throughout', async () => {
    await changeAt('12:00');
    type({ Name: 'Epiphen' });
    await saveAndGoHome();
    expect(rows('careRecords')).toMatchObject([{ product: 'Epiphen', dose: '30 mg' }]);
    expect(pending()[0][0]).toBe('Biscuit: Epiphen');
    expect(await summary()).not.toContain('Phenobarbital');
  });

  test('midway through a taper keeps the later steps', async () => {
    await start(
      aPrescription(dog, 'Prednisone', '2027-01-03', [
        atTimes({ '08:00': '20 mg' }, { end: { length: 4 } }),
        atTimes({ '08:00': '10 mg' }, { end: { length: 2 } }),
      ]),
    );
    await pressAll(/^Prednisone/, 'Change');
    fireEvent.changeText(within(field('Step 1')).getByLabelText('Amount'), '15 mg');
    await press('Save');
    expect(pending().map(([, body, at]) => `${at.slice(8, 10)}: ${body.slice(-5)}`)).toEqual([
      '05: 15 mg',
      '06: 15 mg',
      '07: 10 mg',
      '08: 10 mg',
    ]);
  });
});

test('Skip leaves out one dose, and Resume brings it back', async () => {
  await start(insulin, aDose(insulin, '2027-01-04T20:00'));
  await pressAll(/^Insulin/, 'Skip: 08:00');
  sees('Skipped the dose due at 08:00 today');
  expect(alarms()[0]).toBe('2027-01-05T20:00');
  await pressAll('Back', /^Insulin, 6 units, Due at 20:00/, 'Resume');
  expect(alarms()[0]).toBe('2027-01-05T08:00');
  expect(doses()).toHaveLength(1);
});

test('skipping last night’s dose after midnight leaves today’s', async () => {
  setClock('2027-01-06T00:20');
  await start(insulin, aDose(insulin, '2027-01-05T08:00'));
  await pressAll(/^Insulin, 6 units, Was due at 20:00 yesterday/, 'Skip: 20:00 yesterday');
  expect(alarms()[0]).toBe('2027-01-06T08:00');
  seesRow('Yesterday, 20:00 · 6 units, Skipped');
});

test('a pause outlasts a forgotten dose that is logged, shows in the summary and ends with Resume', async () => {
  await start(insulin);
  await pressAll(/^Insulin/, 'Pause');
  await setDate('Start again on', '2027-01-12');
  await press('Save');
  await pressAll('On time: 20:00 yesterday', 'Back');
  expect(doses()).toEqual([['2027-01-04T20:00', '6 units', '2027-01-04T20:00']]);
  expect(alarms()[0]).toBe('2027-01-12T08:00');
  expect(await summary()).toMatch(/Paused until 12 Jan 2027/i);

  await returnAt('2027-01-07T15:00');
  await pressAll(/^Insulin.*Paused until 12 Jan/, 'Resume', 'Back');
  expect(alarms()[0]).toBe('2027-01-07T20:00');
  doesNotSee(/not logged/);
});

test('at intervals, Change date and Skip move the next dose, and Resume puts it back', async () => {
  const injection = weekly();
  await start(injection, aDose(injection, '2026-12-29'));
  await pressAll(/^Adequan/, 'Change date');
  await setDate('New date', '2027-01-07');
  await press('Save');
  expect(alarms()).toEqual(['2027-01-07T09:00']);
  await press(/^Skip/);
  expect(alarms()).toEqual(['2027-01-09T09:00', '2027-01-12T09:00']);
  await pressAll('Resume', 'Back');
  seesRow(/^Adequan, 1 ml, Due today/);
  expect(doses()).toHaveLength(1);
});

test('a course with no day left to move to offers no Change date', async () => {
  await start(weekly({ end: { until: '2027-01-04T23:59' } }));
  await press(/^Adequan, 1 ml, 7 days overdue/);
  seesRow(/^Skip/);
  isNotOffered('Change date');
});

test('Stop reminding keeps it current until it is finished, and Resume undoes either', async () => {
  await start(insulin, aDose(insulin, '2027-01-04T20:00'));
  await pressAll(/^Insulin/, 'Stop reminding', 'Still taking it', 'Back');
  expect(pending()).toEqual([]);
  expect(await summary()).toMatch(/Current .*8 units at 08:00/);
  await openSchedule();
  await pressAll(/^Insulin, Reminders stopped/, 'Finished', 'Finished');
  await goHome();
  expect(await summary()).toMatch(/No prescription is current.*Insulin Prescription, ended/);
  await openSchedule();
  await pressAll(/^Insulin, Finished/, 'Resume');
  expect(alarms()[0]).toBe('2027-01-05T08:00');
});

test('finishing one medicine leaves the other’s reminders and every dose', async () => {
  const injection = weekly();
  await launchWith({
    dogs: [dog],
    prescriptions: [insulin, injection],
    careRecords: [aDose(insulin, '2027-01-04T20:00'), aDose(injection, '2026-12-29')],
  });
  await pressAll(/^Insulin/, 'Stop reminding', 'Finished', 'Back');
  expect(pending().map(([title]) => title)).toEqual(['Biscuit: Adequan']);
  await tab('Log');
  ['Insulin', 'Adequan'].forEach(sees);
});

test('a drug that is finished in the morning and prescribed anew reminds from the evening', async () => {
  setClock('2027-01-05T11:00');
  await start(insulin, aDose(insulin, '2027-01-05T08:00'));
  await pressAll(/^Insulin/, 'Stop reminding', 'Finished', 'Back');
  await addMedication('New prescription');
  await choose('Insulin');
  type({ Amount: '7 units' });
  await choose('2');
  await press('Save');
  seesRow('Insulin, 7 units, Due at 20:00');
  expect(alarms().slice(0, 2)).toEqual(['2027-01-05T20:00', '2027-01-06T08:00']);
});

test('a forgotten dose can be added to a finished prescription, which stays finished', async () => {
  await start({ ...insulin, state: 'finished' });
  await openSchedule();
  await pressAll(/^Insulin/, 'On time: 08:00 yesterday', 'Back');
  expect(doses()).toEqual([['2027-01-04T08:00', '8 units', '2027-01-04T08:00']]);
  seesRow(/^Insulin, Finished/);
});

test('Change never restarts a finished prescription', async () => {
  await start({ ...insulin, state: 'finished' });
  await openSchedule();
  await pressAll(/^Insulin/, 'Change');
  doesNotSee('How it is given');
  type({ Name: 'Caninsulin' });
  await press('Save');
  sees('Saved Caninsulin. Finished');
  expect(pending()).toEqual([]);
});

test('deleting a prescription ends its reminders and keeps its doses', async () => {
  await start(insulin, aDose(insulin, '2027-01-04T20:00'));
  await pressAll(/^Insulin/, 'Change', 'Delete prescription', 'Delete');
  sees('All caught up.');
  expect(pending()).toEqual([]);
  await tab('Log');
  seesRow(/^Insulin, .*6 units · 20:00, 4 Jan 2027$/);
});

describe('from an earlier release', () => {
  const unknown = aPrescription(dog, 'Levothyroxine', '', [], { state: 'unknown' });
  const lastDose = aDose(unknown, '2025-11-01', { dose: '0.3 mg' });

  test('a year of insulin has each time’s amount on Home, in its notification, in Done’s record and in the summary', async () => {
    const given = (dateGiven, timeGiven, dose) =>
      aCare(dog, 'medication', dateGiven, { product: 'Insulin', timeGiven, dose });
    const records = Array.from({ length: 365 }, (_, n) =>
      new Date(Date.UTC(2026, 0, 5 + n)).toISOString().slice(0, 10),
    ).flatMap((day) => [given(day, '08:00', '8 units'), given(day, '20:00', '6 units')]);
    const plan = aPlanV2(records[0], { rhythm: 'daily', times: ['08:00', '20:00'] });
    await launchWith({});
    await pickToRestore(JSON.stringify(backupV2(dog, records, [plan])));
    await press('Replace');
    expect(
      pending()
        .slice(0, 2)
        .map(([, body]) => body),
    ).toEqual(['Due at 08:00 · 8 units', 'Due at 20:00 · 6 units']);
    seesRow('Insulin, 8 units, Due at 08:00');
    await press(/^Done/);
    expect(doses().at(-1)).toEqual(['2027-01-05T07:50', '8 units', '2027-01-05T08:00']);
    expect(await summary()).toMatch(/Current .*8 units at 08:00 · 6 units at 20:00/);
  });

  test('nothing logs in one tap until the owner has checked the amounts', async () => {
    await start({ ...insulin, amountsToCheck: true }, aDose(insulin, '2027-01-04T20:00'));
    seesRow(/^Insulin.*Check the amounts/);
    await press(/^Done/);
    expect(doses()).toHaveLength(1);
    sees(/^The amounts were taken from earlier doses/);
    isNotOffered(/^(Just now|On time)/);
    await press('Change');
    type({ 'Amount 1': '9 units' });
    await saveAndGoHome();
    doesNotSee('Check the amounts');
    await press(/^Done/);
    expect(doses()[1]).toEqual(['2027-01-05T07:50', '9 units', '2027-01-05T08:00']);
  });

  test('one of unknown state has no reminder until the owner says how it is given', async () => {
    await start(unknown, lastDose);
    await openSchedule();
    await pressAll(/^Levothyroxine, Not known if still taken/, 'Still taking it');
    expect(pending()).toEqual([]);
    await pressAll('Change', 'Say how it is given', 'Save');
    expect(pending()[0]).toEqual([
      'Biscuit: Levothyroxine',
      'Due at 08:00 · 0.3 mg',
      '2027-01-05T08:00:00.000Z',
    ]);
  });

  test('one of unknown state stays so when its name is corrected, and can be called finished', async () => {
    await start(unknown, lastDose);
    await openSchedule();
    await pressAll(/^Levothyroxine/, 'Change');
    type({ Name: 'Thyforon' });
    await press('Save');
    await pressAll('Back', /^Thyforon, Not known if still taken/, 'Finished', 'Finished', 'Back');
    seesRow(/^Thyforon, Finished/);
  });
});
