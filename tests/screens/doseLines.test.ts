// Doses: the owner touches the dose itself, and one question guards every way of logging.
import { screen } from '@testing-library/react-native';
import {
  alarms,
  doseLines,
  doses,
  goHome,
  isNotOffered,
  openSchedule,
  pressAll,
  returnAt,
  saveAndGoHome,
  seesRow,
} from '../support/errands';
import { dump } from '../support/journal';
import { lasting } from '../support/medicines';
import {
  button,
  doesNotSee,
  field,
  launchWith,
  press,
  scrollToEnd,
  sees,
  setDate,
  tab,
  wait,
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
import { setClock } from '../support/time';

const dog = aDog();
const start = (prescription, ...moments) =>
  launchWith({
    dogs: [dog],
    prescriptions: [prescription],
    careRecords: moments.map((moment) => aDose(prescription, `2027-01-${moment}`)),
  });
const timed = (name, first, ...times) =>
  aPrescription(dog, name, first, [atTimes(Object.fromEntries(times.map((time) => [time, '1'])))]);

const insulin = aPrescription(dog, 'Insulin', '2027-01-04', [
  atTimes({ '08:00': '8 units', '20:00': '6 units' }),
]);
const pill = timed('Pill', '2027-01-03', '08:00');
const weekly = (first, fields?) =>
  aPrescription(dog, 'Adequan', first, [atIntervals(every(1, 'weeks'), '1 ml', fields)]);
const EVERY_FOUR_HOURS = ['02:00', '06:00', '10:00', '14:00', '18:00', '22:00'];

beforeEach(() => setClock('2027-01-05T08:00'));

test('case 125: last night’s dose is two taps from Home, and this morning’s is then one', async () => {
  await start(insulin, '04T08:00');
  await pressAll(
    /^Insulin, 8 units, Due at 08:00, 1 not logged/,
    'On time: 20:00 yesterday',
    'Back',
  );
  await press(/^Done/);
  expect(doses().slice(1)).toEqual([
    ['2027-01-04T20:00', '6 units', '2027-01-04T20:00'],
    ['2027-01-05T08:00', '8 units', '2027-01-05T08:00'],
  ]);
});

test.each([
  [pill, '08:00', 'Date given', '2027-01-04', 'Log Pill as given yesterday?'],
  [insulin, '20:00', 'Time given', '08:00', 'Log Insulin as given at 08:00 today?'],
])(
  'case 126: a date or time that is not the dose’s asks, with both (%#)',
  async (prescription, due, label, typed, question) => {
    setClock(`2027-01-05T${due}`);
    await start(prescription);
    const before = dump();
    await pressAll(new RegExp(`^${prescription.name}`), new RegExp(`^Today, ${due}`));
    await setDate(label, typed);
    await press('Save');
    sees(question);
    sees(`This is the dose due at ${due} today.`);
    await press('Cancel');
    expect(dump()).toBe(before);
  },
);

test('case 127: a weekend of drops has its true count, and takes one tap a dose', async () => {
  setClock('2027-01-04T09:00');
  await start(timed('Drops', '2027-01-01T22:00', ...EVERY_FOUR_HOURS), '01T22:00');
  await press(/^Drops.*14 not logged/);
  await scrollToEnd();
  const places = doseLines().map((line) => line.split(' · ')[0]);
  for (const { props } of screen.getAllByRole('button', { name: /^On time/ }))
    await press(props.accessibilityLabel);
  expect(doseLines().map((line) => line.split(' · ')[0])).toEqual(places);
  expect(doses()).toHaveLength(15);
  for (const [given, , answers] of doses()) expect(given).toBe(answers);
  await goHome();
  doesNotSee(/not logged/);
});

test('case 128: a dose that was really missed warns, and Skip says so without touching today’s', async () => {
  setClock('2027-01-05T08:05');
  await start(pill, '03T08:00');
  await pressAll('Pill, 1, Due at 08:00, 1 not logged', 'Skip: 08:00 yesterday');
  seesRow('Yesterday, 08:00 · 1, Skipped');
  await press('Back');
  seesRow('Pill, 1, Due at 08:00');
  expect(doses()).toHaveLength(1);
});

test('a skip of six days ago outlasts later ones, and a pause outlasts the next', async () => {
  await start(timed('Pill', '2026-12-30', '08:00'));
  await pressAll(/^Pill/, 'Skip: 08:00 on 30 Dec', 'Skip: 08:00 yesterday', 'Pause', 'Save');
  await returnAt('2027-01-06T07:00');
  await pressAll('Pause', 'Save');
  await scrollToEnd();
  expect(doseLines().filter((line) => /Skipped|Paused/.test(line))).toEqual([
    'Today, 08:00 · 1, Paused',
    'Yesterday, 08:00 · 1, Skipped',
    'Mon 4 Jan, 08:00 · 1, Skipped',
    'Wed 30 Dec, 08:00 · 1, Skipped',
  ]);
});

describe('case 129', () => {
  test('a weekly injection that is logged again the next day asks, and the course stays whole', async () => {
    await start(weekly('2027-01-05', lasting(4)));
    await press(/^Done/);
    await returnAt('2027-01-06T09:00');
    await pressAll(/^Adequan/, 'Just now: 12 Jan');
    sees('Log Adequan as given at 09:00 today?');
    sees('Another dose was given at 08:00 yesterday.');
    await press('Cancel');
    sees(/3 to go/);
  });

  test('so does a second dose as needed in three minutes, and Home counts them', async () => {
    setClock('2027-01-05T08:03');
    await start(
      aPrescription(dog, 'Tramadol', '2027-01-01', [asNeeded('50 mg')]),
      '04T09:00',
      '05T08:00',
    );
    await pressAll(/^Tramadol.* 2 in 24 hours/, 'Log a dose', 'Save');
    sees('Another dose was given at 08:00 today.');
    await pressAll('Log it', 'Back');
    seesRow(/^Tramadol.* 3 in 24 hours, Last given at 08:03/);
  });
});

describe('case 130', () => {
  test('an injection that was two days late is the dose that was due, on its true day', async () => {
    await start(weekly('2027-01-02'));
    await pressAll(/^Adequan/, /^Sat 2 Jan/, 'Save');
    sees('Choose a day.');
    await setDate('Date given', '2027-01-04');
    await saveAndGoHome();
    expect(doses()).toEqual([['2027-01-04', '1 ml', '2027-01-02']]);
    seesRow(/^Adequan, 1 ml, Due in 6 days/);
  });

  test('an extra dose has the amount of the step that it is dated in', async () => {
    const steps = [atTimes({ '08:00': '20 mg' }, lasting(3)), atTimes({ '08:00': '5 mg' })];
    await start(aPrescription(dog, 'Prednisone', '2027-01-01', steps));
    await pressAll(/^Prednisone/, 'Extra dose');
    expect(field('Amount')).toHaveDisplayValue('5 mg');
    await setDate('Date given', '2027-01-02');
    expect(field('Amount')).toHaveDisplayValue('20 mg');
  });

  test('an earlier dose counts, and can’t be the one that is due', async () => {
    await start(weekly('2026-12-19', lasting(4)), '02');
    await pressAll(/^Adequan/, 'Earlier dose');
    await setDate('Date given', '2027-01-03');
    await press('Save');
    sees(/^Must be before the latest dose, on 2 Jan 2027/);
    await setDate('Date given', '2026-12-26');
    await press('Save');
    sees(/2 to go/);
    expect(alarms().at(-1)).toBe('2027-01-09T09:00');
  });
});

describe('case 131', () => {
  const milo = aDog({ name: 'Milo' });
  const due = () =>
    screen
      .getAllByRole('button', { name: /^(Biscuit|Milo), / })
      .map(({ props }) => props.accessibilityLabel);

  test.each([
    ['a medicine', { prescriptions: [insulin, { ...insulin, id: 'other', dogId: milo.id }] }],
    ['care', { careRecords: [dog, milo].map((one) => aCare(one, 'flea_tick', '2026-12-01')) }],
  ])('a row of %s that Done has answered keeps its place until Home is left', async (_, lists) => {
    await launchWith({ dogs: [dog, milo], ...lists });
    const [first, second] = due();
    await press(/^Done: .*Biscuit$/);
    sees(/^Biscuit: Logged/);
    await wait(10_000);
    expect(due()).toEqual([expect.stringMatching(/^Biscuit, .*iven (at 08:00|today)/), second]);
    isNotOffered(/^Done: .*Biscuit$/);
    await tab('Log');
    await tab('Home');
    expect(due()[0]).toBe(second);
    expect(due()).not.toContain(first);
    expect(doses()).toHaveLength(lists.careRecords ? 3 : 1);
  });

  test('on a phone that is never put away, the next dose still comes up', async () => {
    await start(timed('Drops', '2027-01-05', '08:00', '12:00'));
    await press(/^Done/);
    await wait(4 * 3_600_000);
    seesRow(/^Drops, 1, Due at 12:00/);
  });
});

test.each([
  [['00:00', '08:00', '16:00'], '16:00', '00:00'],
  [EVERY_FOUR_HOURS, '22:00', '02:00'],
])('case 132: the night’s dose shows as due (%s)', async (times, last, next) => {
  setClock(`2027-01-05T${last}`);
  await start(timed('Drops', `2027-01-05T${last}`, ...times), `05T${last}`);
  seesRow(`Drops, 1, Due at ${next} tomorrow, Last given at ${last}`);
  doesNotSee('Coming up');
});

test('the count doesn’t hide the instructions', async () => {
  await start({ ...insulin, instructions: 'With food' });
  seesRow('Insulin, 8 units, Due at 08:00, 2 not logged, With food');
  sees(/With food/);
});

test.each([
  ['Just now: 20:00', insulin, '19:00', 'Today, 20:00 · 6 units, Given at 19:00'],
  ['Skip: 20:00', insulin, '19:00', 'Today, 20:00 · 6 units, Skipped'],
  ['Just now: today', weekly('2027-01-05'), '19:00', 'Today, 19:00 · 1 ml, Given'],
  ['Skip: today', weekly('2027-01-05'), '19:00', 'Tue 12 Jan, 1 ml, Due in 7 days'],
])(
  'after “%s”, no line appears and no button is left under the finger, and Undo takes it back',
  async (name, prescription, time, top) => {
    setClock(`2027-01-05T${time}`);
    await start(prescription);
    await press(new RegExp(`^${prescription.name}`));
    const [lines, stored] = [doseLines(), dump()];
    await press(name);
    expect(doseLines()).toEqual([top, ...lines.slice(1)]);
    isNotOffered(/^(Just now|Skip): (20:00$|today|12 Jan|08:00 tomorrow)/);
    await press('Undo');
    expect([doseLines(), dump()]).toEqual([lines, stored]);
    expect(button(name)).toBeOnTheScreen();
  },
);

test('Earlier adds a week, down to the first dose', async () => {
  await start(timed('Pill', '2026-12-25', '08:00'));
  await press(/^Pill/);
  await scrollToEnd();
  expect(doseLines().at(-1)).toMatch(/^Tue 29 Dec/);
  await press('Earlier');
  await scrollToEnd();
  expect(doseLines().at(-1)).toMatch(/^Fri 25 Dec/);
  isNotOffered('Earlier');
  isNotOffered('Skip: 08:00 on 28 Dec');
  await press('On time: 08:00 on 25 Dec');
  seesRow('Fri 25 Dec, 08:00 · 1, Given on time');
});

test('doses that are far apart, or long over, are still in reach', async () => {
  const monthly = aPrescription(dog, 'Librela', '2026-08-20', [
    atIntervals(every(1, 'months'), '1'),
  ]);
  const course = aPrescription(dog, 'Pill', '2026-06-01', [atTimes({ '08:00': '1' }, lasting(2))]);
  await launchWith({
    dogs: [dog],
    prescriptions: [monthly, course],
    careRecords: ['08', '09', '10', '11', '12'].map((month) => aDose(monthly, `2026-${month}-20`)),
  });
  await openSchedule();
  await press(/^Librela/);
  expect(doseLines().map((line) => line.slice(4, 10))).toEqual([
    '20 Jan',
    '20 Dec',
    '20 Nov',
    '20 Oct',
  ]);
  await press('Earlier');
  expect(doseLines()).toHaveLength(6);
  await pressAll('Back', /^Pill/);
  expect(doseLines()).toEqual([
    'Tue 2 Jun 2026, 08:00 · 1, Not logged',
    'Mon 1 Jun 2026, 08:00 · 1, Not logged',
  ]);
});
