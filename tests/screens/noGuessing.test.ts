// Where two readings would give a different dose, amount or due date, the owner is asked.
import { screen, within } from '@testing-library/react-native';
import { daysLater } from '../support/arbitraries';
import {
  addMedication,
  alarms,
  doses,
  goHome,
  openRecord,
  openSchedule,
  pressAll,
  reads,
  returnAt,
  seesRow,
  summary,
  saveAndGoHome,
  chooseIn,
  doseLines,
} from '../support/errands';
import { pending, rows } from '../support/journal';
import { lasting } from '../support/medicines';
import {
  choose,
  doesNotSee,
  field,
  launchWith,
  openDog,
  pickToRestore,
  press,
  sees,
  setDate,
  tick,
  type,
} from '../support/owner';
import {
  aCare,
  aDog,
  aDose,
  aPrescription,
  asNeeded,
  atIntervals,
  atTimes,
  every,
} from '../support/records';
import { setClock, setTimeZone } from '../support/time';
import { aPlanV2, backupV2 } from '../support/version2';

const dog = aDog();
const start = (prescription, ...careRecords) =>
  launchWith({ dogs: [dog], prescriptions: [prescription], careRecords });

const insulin = aPrescription(dog, 'Insulin', '2027-01-04', [
  atTimes({ '08:00': '8 units', '20:00': '6 units' }),
]);
const givenAt = (prescription, ...moments) =>
  moments.map((moment) => aDose(prescription, `2027-01-${moment}`));
const nothingIsChosenIn = (group) =>
  expect(within(field(group)).queryAllByRole('radio', { checked: true })).toEqual([]);

async function prescribe(Name, Amount) {
  await launchWith({ dogs: [dog] });
  await addMedication('New prescription');
  type({ Name, Amount });
}

test('case 99: a row that is tapped and saved records nothing, and tomorrow’s dose stays due', async () => {
  setClock('2027-01-05T20:05');
  await prescribe('Insulin', '8 units');
  await choose('2');
  await press('Amounts differ');
  type({ 'Amount 2': '6 units' });
  await pressAll('Save', /^Insulin/, /^Tomorrow, 08:00/, 'Save');
  sees('Log Insulin as given at 20:05 today?');
  sees('This is the dose due at 08:00 tomorrow.');
  await pressAll('Cancel', 'Cancel', 'Extra dose');
  expect(field('Amount')).toHaveDisplayValue('');
  expect(doses()).toEqual([]);
  await press('Save');
  expect(alarms()[0]).toBe('2027-01-06T08:00');
});

test('case 100: a dose that was due before a change of times is still that dose', async () => {
  setClock('2027-01-05T13:00');
  await start(insulin, ...givenAt(insulin, '04T20:00'));
  await pressAll(/^Insulin/, 'Change');
  await setDate('Time 1', '06:00');
  await setDate('Time 2', '18:00');
  nothingIsChosenIn('First new dose');
  await choose('18:00', 'First new dose');
  nothingIsChosenIn('Last old dose');
  await choose('08:00', 'Last old dose');
  await pressAll('Save', 'On time: 08:00');
  expect(doses()[1]).toEqual(['2027-01-05T08:00', '8 units', '2027-01-05T08:00']);
  expect(pending()[0]).toEqual([
    'Biscuit: Insulin',
    'Due at 18:00 · 6 units',
    '2027-01-05T18:00:00.000Z',
  ]);
});

describe.each([
  ['08:00', '20:00', '12:00', '20:00', '2 doses today?'],
  ['08:00', '20:00', '12:00', '20:00 tomorrow', 'None of these'],
  ['20:00', '08:00', '21:00', '08:00 tomorrow', null],
])('case 101: ten days moved from %s to %s at %s, starting %s', (from, to, time, first, asked) => {
  test.each([
    ['a course', [], 0],
    ['a taper', [atTimes({ [from]: '5 mg' }, lasting(4))], 4],
  ])('%s has seven more', async (_, later, tapering) => {
    setClock(`2027-01-07T${time}`);
    const course = aPrescription(dog, 'Pill', '2027-01-05', [
      atTimes({ [from]: '10 mg' }, lasting(10)),
      ...later,
    ]);
    await start(course, ...givenAt(course, ...['05', '06', '07'].map((day) => `${day}T${from}`)));
    await pressAll(/^Pill/, 'Change');
    await setDate(screen.getAllByRole('button', { name: 'Time 1' })[0], to);
    await choose(first, 'First new dose');
    if (asked === 'None of these') await choose(asked);
    reads(`${7 + tapering} doses, from`);
    await press('Save');
    if (asked) await press('Save it');
    expect(pending().map(([, body]) => body)).toEqual([
      ...Array(7).fill(`Due at ${to} · 10 mg`),
      ...Array(tapering).fill(`Due at ${from} · 5 mg`),
    ]);
  });
});

test('case 102: a new time makes nothing due before it', async () => {
  setClock('2027-01-05T07:30');
  const pill = aPrescription(dog, 'Pill', '2027-01-01', [atTimes({ '08:00': '1' })]);
  await start(pill, ...givenAt(pill, '04T08:00'));
  await pressAll(/^Pill/, 'Change');
  await setDate('Time 1', '21:00');
  await choose('21:00', 'First new dose');
  await choose('None of these');
  await press('Save');
  sees('37 h without a dose?');
  await press('Save it');
  expect(doseLines().slice(0, 2)).toEqual([
    'Today, 21:00 · 1, Next',
    'Yesterday, 08:00 · 1, Given on time',
  ]);
  expect(alarms()[0]).toBe('2027-01-05T21:00');
});

test.each([
  [
    'a course',
    atTimes({ '08:00': '1', '20:00': '1' }, lasting(5)),
    ['2026-10-05T20:00'],
    'At its next time',
    10,
  ],
  [
    'four weekly injections',
    atIntervals(every(1, 'weeks'), '1', lasting(4)),
    ['2026-10-01', '2026-10-08', '2026-10-15', '2026-10-22'],
    'Today',
    4,
  ],
])(
  'case 103: %s is prescribed again, with every dose ahead',
  async (_, step, given, starts, count) => {
    setClock('2027-01-05T08:30');
    const old = aPrescription(dog, 'Pill', '2026-10-01', [step]);
    await start(old, ...given.map((moment) => aDose(old, moment)));
    const before = rows('prescriptions');
    await openSchedule();
    await pressAll(/^Pill, Finished/, 'Prescribe again', 'Save');
    sees(/^Last given .*Oct/);
    sees('Choose one.');
    await choose(starts);
    reads(`${count} doses, from 5 Jan 2027`);
    await press('Save');
    expect(rows('prescriptions')).toMatchObject([...before, { name: 'Pill' }]);
    expect(alarms()[0]).toMatch(/^2027-01-05/);
  },
);

test('case 104: as needed, the row has the amount to give, and Finished asks', async () => {
  setClock('2027-01-05T12:00');
  const pill = aPrescription(dog, 'Gabapentin', '2027-01-01', [asNeeded('200 mg')]);
  await start(pill, ...givenAt(pill, '05T07:00'));
  await pressAll(/^Gabapentin/, 'Change');
  type({ Amount: '100 mg' });
  await pressAll('Save', 'Back', /^Gabapentin, 100 mg/, 'Finished');
  sees('Is Gabapentin finished?');
  expect(rows('prescriptions')).toMatchObject([{ state: 'reminding' }]);
  await press('Finished');
  expect(rows('prescriptions')).toMatchObject([{ state: 'finished', finishedOn: '2027-01-05' }]);
  expect(doses()).toEqual([['2027-01-05T07:00', '200 mg', null]]);
});

test('case 105: last night’s dose is put on time', async () => {
  setClock('2027-01-05T07:30');
  await start(insulin, ...givenAt(insulin, '04T08:00'));
  await pressAll(/^Insulin/, 'On time: 20:00 yesterday');
  expect(doses()[1]).toEqual(['2027-01-04T20:00', '6 units', '2027-01-04T20:00']);
});

test('case 106: three hours after a dose in Los Angeles, Done in Berlin asks, and says why', async () => {
  setTimeZone('America/Los_Angeles');
  setClock('2027-01-05T20:00');
  await start(insulin);
  await press(/^Done/);
  setTimeZone('Europe/Berlin');
  await returnAt('2027-01-06T08:00');
  await press(/^Done/);
  sees('Another dose was given at 20:00 yesterday. That was at 05:00 today by the clock here.');
  expect(doses()).toHaveLength(1);
});

test('case 106: so it does after a Done with the clock in 2031', async () => {
  setClock('2031-01-05T08:00');
  await start(insulin);
  await press(/^Done/);
  await returnAt('2027-01-05T08:05');
  await press(/^Done/);
  sees(/^Another dose is dated 5 Jan 2031/);
  expect(doses()).toHaveLength(1);
});

describe('case 107', () => {
  beforeEach(async () => {
    setClock('2027-01-05T23:00');
    await prescribe('Drops', '1 drop');
    doesNotSee(/^(5|6|Mon)$/);
  });

  async function onDays(days, length) {
    await press('Not every day');
    await choose('Chosen weekdays');
    await press('Save');
    sees('Choose at least one day.');
    for (const day of days) await tick(day);
    await choose('Number of days');
    type({ Days: length });
    await press('Save');
    return alarms().map((moment) => +moment.slice(8, 10));
  }

  test('every four hours is six doses a day', async () => {
    await choose('More');
    await choose('6');
    await press('Save');
    expect(alarms().filter((moment) => moment.startsWith('2027-01-06'))).toEqual(
      ['02', '06', '10', '14', '18', '22'].map((hour) => `2027-01-06T${hour}:00`),
    );
  });

  test('Monday, Wednesday and Friday is three a week', async () => {
    expect(await onDays(['Fri', 'Mon', 'Wed'], '14')).toEqual([6, 8, 11, 13, 15, 18]);
  });

  test('twice a week for four weeks is eight in all', async () => {
    expect(await onDays(['Mon', 'Thu'], '28')).toEqual([7, 11, 14, 18, 21, 25, 28, 1]);
  });
});

test('case 108: after an upgrade, the evening’s amount is the evening’s, and is to be checked', async () => {
  setClock('2027-01-05T19:30');
  const dose = (day, timeGiven, amount) =>
    aCare(dog, 'medication', day, { product: 'Pill', timeGiven, dose: amount });
  const records = Array.from({ length: 9 }, (_, n) => daysLater('2026-12-27', n)).flatMap((day) => [
    dose(day, '08:00', '10 mg'),
    dose(day, '20:00', '5 mg'),
  ]);
  await launchWith({});
  await pickToRestore(
    JSON.stringify(
      backupV2(dog, records, [aPlanV2(records[0], { rhythm: 'daily', times: ['20:00'] })]),
    ),
  );
  await press('Replace');
  seesRow(/^Pill, 5 mg, Due at 20:00.*Check the amounts/);
  await pressAll(/^Done/, 'Back');
  expect(doses()).toHaveLength(18);
  expect(await summary()).not.toMatch(/10 mg[^A-Z]*20:00/);
});

describe('case 109', () => {
  beforeEach(() => setClock('2027-01-05T15:00'));

  test('a dog that is brought back has missed nothing', async () => {
    await launchWith({ dogs: [{ ...dog, archivedOn: '2027-01-04' }], prescriptions: [insulin] });
    await returnAt('2027-01-08T15:00');
    await openDog('Biscuit');
    await press('Bring back');
    await goHome();
    await press('Insulin, 6 units, Due at 20:00');
    expect(doseLines().slice(1).join()).toMatch(/^(.*?, Paused){7}$/);
  });

  test.each(['finished', 'silent'])('nor has a %s medicine that is resumed', async (state) => {
    await start({ ...insulin, state });
    await openSchedule();
    await pressAll(/^Insulin/, 'Resume');
    await goHome();
    seesRow('Insulin, 6 units, Due at 20:00');
  });

  test('one time a day, and then two again, keeps the second time and its amount', async () => {
    await prescribe('Insulin', '8 units');
    await choose('2');
    await setDate('Time 2', '18:30');
    await press('Amounts differ');
    type({ 'Amount 2': '6 units' });
    await choose('1');
    await choose('2');
    await press('Save');
    seesRow('Insulin, 6 units, Due at 18:30');
  });
});

test.each([
  ['08:00', '9 units'],
  ['20:00', '8 units'],
])('a new amount asks about the dose on offer, and starts at %s', async (answer, amount) => {
  setClock('2027-01-05T08:30');
  await start(insulin);
  await pressAll(/^Insulin/, 'Change');
  type({ 'Amount 1': '9 units' });
  await press('Save');
  sees('Choose one.');
  await chooseIn('First new dose', answer);
  await saveAndGoHome();
  await press(/^Done/);
  expect(doses()).toEqual([['2027-01-05T08:30', amount, '2027-01-05T08:00']]);
  expect(pending()[1][1]).toBe('Due at 08:00 · 9 units');
});

test('a step under way ends on a last day that is not past, and never gets a new length', async () => {
  setClock('2027-01-07T12:00');
  await start(insulin);
  await pressAll(/^Insulin/, 'Change');
  doesNotSee('Number of days');
  await choose('Until a date');
  await setDate('Last day', '2027-01-06');
  await press('Save');
  sees('Can’t be before today.');
  await setDate('Last day', '2027-01-07');
  await press('Save');
  expect(alarms()).toEqual(['2027-01-07T20:00']);
});

test('a dose’s form leads to its prescription', async () => {
  setClock('2027-01-05T12:00');
  await start(insulin, ...givenAt(insulin, '05T08:00'));
  await openRecord(/^Insulin/);
  await press('Open its prescription');
  sees('Change prescription');
});
