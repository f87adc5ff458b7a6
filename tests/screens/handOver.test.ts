// A Change says which dose is the last old one, and which the first new.
import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  addMedication,
  alarms,
  chooseIn,
  doseLines,
  goHome,
  openSchedule,
  pressAll,
  reads,
  returnAt,
  saveAndGoHome,
  seesRow,
  summary,
} from '../support/errands';
import { dump, pending, rows } from '../support/journal';
import { lasting, until } from '../support/medicines';
import {
  button,
  choose,
  doesNotSee,
  field,
  launchWith,
  pick,
  press,
  sees,
  setDate,
  type,
} from '../support/owner';
import { aDog, aDose, aPrescription, atIntervals, atTimes, every } from '../support/records';
import { setClock } from '../support/time';

const dog = aDog();
const at = (amount, ...times) => Object.fromEntries(times.map((time) => [time, amount]));
const pill = (first, ...steps) => aPrescription(dog, 'Pill', first, steps);
const weekly = (amount, fields?) => atIntervals(every(1, 'weeks'), amount, fields);

/** Opens Change at `time` on 5 January, with doses logged at these moments of that month. */
async function changeAt(time, prescription, ...moments) {
  setClock(`2027-01-05T${time}`);
  const careRecords = moments.map((moment) => aDose(prescription, `2027-01-${moment}`));
  await launchWith({ dogs: [dog], prescriptions: [prescription], careRecords });
  await pressAll(/^Pill/, 'Change');
}

async function setTimes(...times) {
  for (const [index, time] of times.entries())
    await setDate(screen.getAllByRole('button', { name: `Time ${index + 1}` })[0], time);
}

const firstNew = (name) => chooseIn('First new dose', name);
const lastOld = (name) => chooseIn('Last old dose', name);

/** Each notification as its day of the month, its time and its amount. */
const ahead = () =>
  pending().map(([, body, moment]) => `${moment.slice(8, 16)} ${body.split(' · ')[1]}`);

describe('case 133', () => {
  async function eightAndEightFromTomorrow() {
    await changeAt('15:00', pill('2027-01-05', atTimes(at('8', '07:00', '19:00'))), '05T07:00');
    await setTimes('08:00', '20:00');
    await firstNew('08:00 tomorrow');
    await press('Save');
    sees('Choose one.');
  }

  test('new times from tomorrow keep tonight’s dose', async () => {
    await eightAndEightFromTomorrow();
    await lastOld('19:00');
    reads('Last old dose: 8 at 19:00 today.');
    reads('First new dose: 8 at 08:00 tomorrow, 13 h later.');
    await saveAndGoHome();
    seesRow(/^Pill, 8, Due at 19:00/);
    expect(ahead().slice(0, 3)).toEqual(['05T19:00 8', '06T08:00 8', '06T20:00 8']);
  });

  test('leaving it out takes a choice and a confirmation', async () => {
    await eightAndEightFromTomorrow();
    const before = dump();
    await lastOld('None of these');
    await press('Save');
    sees('25 h without a dose?');
    await press('Keep editing');
    expect(dump()).toBe(before);
    await pressAll('Save', 'Save it');
    expect(ahead()[0]).toBe('06T08:00 8');
  });

  test('an hour earlier, just after the new time, still has tonight’s dose', async () => {
    await changeAt('17:30', pill('2027-01-05', atTimes(at('8', '06:00', '18:00'))), '05T06:00');
    await setTimes('05:00', '17:00');
    await firstNew('17:00');
    await saveAndGoHome();
    seesRow(/^Pill, 8, Due at 17:00/);
    expect(ahead()[0]).toBe('06T05:00 8');
  });
});

test.each([
  ['midway', '2027-01-03', ['03', '04'], ['05', '06', '07']],
  ['on the last day', '2027-01-01', ['01', '02', '03', '04'], ['05']],
])(
  'case 134: a waiting dose that is moved to the evening is due once, %s',
  async (_, first, logged, left) => {
    const course = pill(first, atTimes(at('1', '08:00'), lasting(5)));
    await changeAt('09:30', course, ...logged.map((day) => `${day}T08:00`));
    await setTimes('20:00');
    await firstNew('20:00');
    if (left.length > 1) await lastOld('None of these');
    await pressAll('Save', 'Save it');
    expect(doseLines().filter((line) => line.startsWith('Today'))).toEqual([
      'Today, 20:00 · 1, Next',
    ]);
    expect(ahead()).toEqual(left.map((day) => `${day}T20:00 1`));
  },
);

describe('case 135', () => {
  const course = pill('2027-01-04T20:00', atTimes(at('30 mg', '08:00', '20:00'), lasting(3)));
  let before;

  beforeEach(async () => {
    await changeAt('12:00', course, '05T08:00');
    before = ahead();
    type({ Amount: '54 mg' });
    await firstNew('08:00 tomorrow');
    await pressAll('Save', 'Change');
  });

  test('a Change from tomorrow can be corrected in its amount, and in its start', async () => {
    expect(field('Amount')).toHaveDisplayValue('54 mg');
    type({ Amount: '45 mg' });
    await press('Save');
    expect(ahead()).toEqual([
      '05T20:00 30 mg',
      '06T08:00 45 mg',
      '06T20:00 45 mg',
      '07T08:00 45 mg',
    ]);
    await press('Change');
    await firstNew('20:00');
    await saveAndGoHome();
    expect(ahead()).toEqual(before.map((dose) => dose.replace('30', '45')));
    expect(dump() + (await summary())).not.toContain('54 mg');
  });

  test('or undone, also after it has become another number a day', async () => {
    await choose('3');
    await firstNew('07:00 tomorrow');
    await lastOld('20:00');
    await pressAll('Save', 'Change', 'Undo it');
    expect(field('Amount')).toHaveDisplayValue('30 mg');
    await press('Save');
    expect(ahead()).toEqual(before);
    expect(JSON.parse(rows('prescriptions')[0].steps)).toHaveLength(1);
  });

  test('once it has begun, it is no longer replaced', async () => {
    await press('Cancel');
    await returnAt('2027-01-06T08:00');
    await pressAll('Just now: 08:00', 'Change');
    doesNotSee('Undo it');
  });
});

describe('case 136', () => {
  const taper = (time) =>
    pill(
      '2027-01-03',
      atTimes(at('20 mg', time), lasting(3)),
      atTimes(at('10 mg', time), lasting(2)),
    );

  test('on a step’s last day, a new amount is for the dose that Home shows', async () => {
    await changeAt('08:30', taper('08:00'), '04T08:00');
    fireEvent.changeText(within(field('Step 1')).getByLabelText('Amount'), '15 mg');
    await saveAndGoHome();
    seesRow(/^Pill, 15 mg, Due at 08:00/);
    expect(ahead()).toEqual(['06T08:00 10 mg', '07T08:00 10 mg']);
  });

  test('moving the first step to the morning leaves one dose a day', async () => {
    await changeAt('07:00', taper('20:00'), '04T20:00');
    await setTimes('08:00');
    await firstNew('08:00');
    await press('Save');
    expect(ahead()).toEqual(['05T08:00 20 mg', '06T20:00 10 mg', '07T20:00 10 mg']);
  });
});

test('case 137: a step up begins on the next day', async () => {
  setClock('2027-01-05T12:00');
  const steps = [atTimes(at('1', '08:00'), lasting(7)), atTimes(at('2', '08:00', '20:00'))];
  await launchWith({ dogs: [dog], prescriptions: [pill('2027-01-01', ...steps)] });
  expect(ahead().slice(0, 4)).toEqual(['06T08:00 1', '07T08:00 1', '08T08:00 2', '08T20:00 2']);
});

describe('case 138', () => {
  test('a new amount at intervals outlasts a Skip', async () => {
    await changeAt('10:00', pill('2026-12-29', weekly('10 mg')));
    type({ Amount: '5 mg' });
    await pressAll('Save', /^Skip/, 'Back');
    seesRow(/^Pill, 5 mg, Due in 7 days/);
  });

  test('and saves for the last dose before a last day', async () => {
    const course = pill('2027-01-01', atIntervals(every(4, 'days'), '10 mg', until('01-05')));
    await changeAt('10:00', course, '01');
    type({ Amount: '5 mg' });
    await saveAndGoHome();
    seesRow(/^Pill, 5 mg, Due today/);
  });

  test('a Change that has no room for another step says so', async () => {
    const days = Array.from({ length: 199 }, (_, n) =>
      new Date(Date.UTC(2026, 0, 1 + n)).toISOString().slice(0, 10),
    );
    const steps = days.map((day) =>
      atTimes(at('1', '08:00'), { start: `${day}T08:00`, end: { until: `${day}T08:00` } }),
    );
    await changeAt(
      '07:00',
      pill('2026-01-01', ...steps, atTimes(at('1', '08:00'), { start: '2027-01-01T08:00' })),
    );
    type({ Amount: '2' });
    await press('Save');
    sees(/^Must be 200 or fewer/);
  });
});

describe('case 139', () => {
  const named = (name, fields?) =>
    aPrescription(dog, name, '2027-01-01', [atTimes(at('1', '20:00'))], fields);
  const old = named('Carprofen', { state: 'finished', finishedOn: '2027-01-02' });

  beforeEach(() => setClock('2027-01-05T10:00'));

  test('a name that is corrected to a finished one’s goes on reminding', async () => {
    await launchWith({ dogs: [dog], prescriptions: [old, named('Carprofin')] });
    await pressAll(/^Carprofin/, 'Change');
    type({ Name: 'Carprofen' });
    await press('Save');
    expect(rows('prescriptions')).toHaveLength(2);
    expect(pending()[0][0]).toBe('Biscuit: Carprofen');
  });

  test('one that is corrected to a current one’s asks, and removes neither', async () => {
    await launchWith({ dogs: [dog], prescriptions: [named('Carprofen'), named('Carprofin')] });
    await pressAll(/^Carprofin/, 'Change');
    type({ Name: 'carprofen' });
    await pressAll('Save', 'Keep both');
    expect(rows('prescriptions')).toHaveLength(2);
  });

  test('Resume beside a current one of its name asks', async () => {
    await launchWith({ dogs: [dog], prescriptions: [old, named('carprofen')] });
    const before = dump();
    await openSchedule();
    await pressAll(/^Carprofen, Finished/, 'Resume');
    sees('Carprofen already has a prescription');
    await press('Cancel');
    expect(dump()).toBe(before);
  });
});

describe('a new prescription', () => {
  beforeEach(async () => {
    setClock('2027-01-05T15:00');
    await launchWith({ dogs: [dog] });
    await addMedication('New prescription');
    type({ Name: 'Pill', Amount: '1' });
  });

  test.each([
    ['case 140: overnight', '20:00', '2027-01-06T07:00', '08:00'],
    ['to a time that is still ahead today', '08:00', '2027-01-05T15:01', '20:00'],
  ])(
    'that is moved before its first dose starts no earlier, and keeps its ten: %s',
    async (_, first, moment, second) => {
      await setTimes(first);
      await choose('Number of days');
      type({ Days: '10' });
      await press('Save');
      await returnAt(moment);
      await pressAll(/^Pill/, 'Change');
      await setTimes(second);
      await press('Save');
      expect([alarms().length, alarms()[0]]).toEqual([10, `2027-01-06T${second}`]);
    },
  );

  test.each([
    ['09:00', ['More', '6'], '01:00 05:00 09:00 13:00 17:00 21:00'],
    ['20:00', ['2'], '08:00 20:00'],
  ])('case 141: after %s, more times are evenly spaced', async (first, counts, times) => {
    await setTimes(first);
    for (const count of counts) await choose(count);
    await press('Save');
    const tomorrows = alarms().filter((moment) => moment.startsWith('2027-01-06'));
    expect(tomorrows.map((moment) => moment.slice(11)).join(' ')).toBe(times);
  });

  test('case 141: amounts that differ are all needed, and an ongoing last step is said to be', async () => {
    await choose('2');
    await press('Amounts differ');
    type({ 'Amount 2': ' ' });
    await press('Save');
    sees('Each time needs an amount.');
    await press('Same amount');
    await choose('Number of days');
    type({ Days: '3' });
    await press('Then…');
    expect(screen.getAllByText(/with no end/)).not.toHaveLength(0);
  });
});

test('Last day stays while a time is edited', async () => {
  await changeAt('12:00', pill('2027-01-04', atTimes(at('1', '08:00'), lasting(5))), '05T08:00');
  await setTimes('21:00');
  expect(button('Last day')).toHaveAccessibilityValue({ text: '8 Jan 2027' });
});

describe('case 142', () => {
  test('Prescribe again assumes no length from a part of a course', async () => {
    setClock('2027-01-05T10:00');
    const course = pill(
      '2026-10-01',
      weekly('1', { end: { until: '2026-10-08T23:59' } }),
      weekly('2', { start: '2026-10-09T00:00', ...lasting(2) }),
    );
    const careRecords = ['01', '08', '15', '22'].map((day) => aDose(course, `2026-10-${day}`));
    await launchWith({ dogs: [dog], prescriptions: [course], careRecords });
    await openSchedule();
    await pressAll(/^Pill, Finished/, 'Prescribe again');
    expect(field('Amount')).toHaveDisplayValue('2');
    expect(field('Doses')).toHaveDisplayValue('');
  });

  test('a tablet of every 84 days keeps them as Flea and tick', async () => {
    const tablet = pill('2027-01-05', atTimes(at('1', '08:00'), { everyDays: 84 }));
    await changeAt('10:00', tablet, '05T08:00');
    await press('Move its doses');
    await pick('Move to', 'Flea and tick');
    await pressAll('Save', 'Move');
    expect(rows('careRecords')).toMatchObject([
      { repeat: '{"every":84,"unit":"days"}', nextDue: '2027-03-30' },
    ]);
  });

  test('Pause after the evening’s dose, with the day that it offers, leaves a dose out', async () => {
    await changeAt('21:00', pill('2027-01-05', atTimes(at('1', '08:00', '20:00'))), '05T20:00');
    await pressAll('Cancel', 'Pause', 'Save');
    await goHome();
    expect(alarms()[0]).toBe('2027-01-07T08:00');
  });
});
