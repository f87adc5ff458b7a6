import {
  aMedicine,
  at,
  daily,
  dated,
  doseDue,
  dosesAhead,
  lasting,
  monthly,
  short,
  twiceDaily,
  until,
  weekly,
} from '../../../tests/support/medicines';
import { asNeeded, atIntervals, atTimes, every } from '../../../tests/support/records';
import { changeableSteps, changedSteps } from './change';
import { isCurrent, missedDoses, phasesAhead } from './dueDoses';
import { nextStart, startOfGiven } from './start';
import { momentAt } from './wallClock';

/** Gives the step under way new fields, and leaves the rest as the form would. */
function change(medicine, moment, fields) {
  const [head, ...later] = changeableSteps(medicine, at(moment)).steps;
  const changed = { moved: null, ...fields, end: fields.end ?? head?.end ?? null };
  const steps = changedSteps(medicine, changed, later, at(moment));
  return { ...medicine, prescription: { ...medicine.prescription, steps } };
}

const stronger = atTimes({ '08:00': '45', '20:00': '45' });
const anHourLater = atTimes({ '09:00': '8', '21:00': '6' });
const insulin = (doses?, fields?) => aMedicine('01-05', [twiceDaily()], doses, fields);
const given = insulin(['01-05T08:00']);

test('a new amount applies from the first unlogged dose on offer, and what was due before stays', () => {
  expect(doseDue(change(insulin(), '01-05T12:00', stronger), '01-05T12:00')).toBe('01-05T08:00 45');
  const changed = change(given, '01-05T12:00', stronger);
  expect(dosesAhead({ ...changed, doses: [] }, '01-05T12:00', 2)).toEqual([
    '01-05T08:00 8',
    '01-05T20:00 45',
  ]);
});

test('a skipped dose that is resumed has the new amount', () => {
  const changed = change(insulin([], { skipped: [dated('01-05T08:00')] }), '01-05T07:00', stronger);
  expect(doseDue(changed, '01-05T07:00')).toBe('01-05T20:00 45');
  changed.prescription.skipped = [];
  expect(doseDue(changed, '01-05T07:00')).toBe('01-05T08:00 45');
});

test.each([
  ['an hour later', given, '01-05T08:10', anHourLater, '01-05T21:00 6'],
  ['an hour later, before the morning’s', insulin(), '01-05T09:10', anHourLater, '01-05T09:00 8'],
  [
    'an hour later, after a skip',
    insulin([], { skipped: [dated('01-05T08:00')] }),
    '01-05T08:10',
    anHourLater,
    '01-05T21:00 6',
  ],
  [
    'after a late dose',
    insulin([['01-05T16:00', '01-05T08:00']]),
    '01-05T16:10',
    anHourLater,
    '01-06T09:00 8',
  ],
  [
    'earlier, once that has lapsed',
    insulin(),
    '01-05T13:00',
    atTimes({ '07:00': '1', '19:00': '2' }),
    '01-05T19:00 2',
  ],
  ['once a day, after a missed dose', insulin(), '01-05T15:00', daily('08:00'), '01-06T08:00 1'],
  [
    'on the same days',
    aMedicine('01-05', [daily('08:00', { everyDays: 7 })]),
    '01-07',
    daily('09:00', { everyDays: 7 }),
    '01-12T09:00 1',
  ],
  [
    'from a start that is still ahead',
    aMedicine('01-20', [daily('08:00')]),
    '01-07',
    daily('09:00'),
    '01-20T09:00 1',
  ],
  ['every other day', given, '01-05T12:00', daily('08:00', { everyDays: 2 }), '01-07T08:00 1'],
  [
    'every other day, after a missed dose',
    insulin(),
    '01-05T15:00',
    daily('20:00', { everyDays: 2 }),
    '01-07T20:00 1',
  ],
  ['weekly', given, '01-05T12:00', weekly(), '01-12 w'],
  [
    'weekly, long after the last dose',
    aMedicine('01-05', [asNeeded('1')], ['01-05']),
    '03-01',
    weekly(),
    '03-01 w',
  ],
  [
    'daily, after an injection',
    aMedicine('01-05', [monthly()], ['01-05T07:00']),
    '01-05T07:30',
    daily('20:00'),
    '01-05T20:00 1',
  ],
  [
    'daily, long after an injection',
    aMedicine('01-05', [monthly()], ['01-05']),
    '01-20T09:00',
    daily('08:00'),
    '01-20T08:00 1',
  ],
  [
    'daily, with no dose yet',
    aMedicine('01-05', []),
    '01-20T09:00',
    daily('08:00'),
    '01-21T08:00 1',
  ],
  [
    'every third day, after a dose as needed',
    aMedicine('01-05', [asNeeded('1')], ['01-05T07:00']),
    '01-05T07:30',
    daily('08:00', { everyDays: 3 }),
    '01-08T08:00 1',
  ],
  [
    'every third day, long after a dose',
    aMedicine('01-05', [asNeeded('1')], ['01-05']),
    '01-21T09:00',
    daily('08:00', { everyDays: 3 }),
    '01-22T08:00 1',
  ],
])('changed to be given %s, it starts in its turn', (_, medicine, now, step, first) => {
  expect(doseDue(change(medicine, now, step), now)).toBe(first);
});

test('new times that are set during a pause put no dose on offer', () => {
  const pause = { from: dated('01-05T10:00'), to: dated('01-09T00:00') };
  const resting = aMedicine('01-01', [daily('21:00')], [], { pause });
  expect(doseDue(change(resting, '01-05T10:05', twiceDaily()), '01-05T10:05')).toBe(
    '01-09T08:00 8',
  );
});

test('a change to as needed holds at once', () => {
  const { prescription } = change(given, '01-05T12:00', asNeeded('1'));
  expect(prescription.steps.at(-1)).toMatchObject({ kind: 'asNeeded', start: '2027-01-05T00:00' });
});

test.each([
  ['amount', stronger],
  ['times', anHourLater],
])('a change of %s keeps the end and the later steps', (_, step) => {
  const taper = aMedicine(
    '01-05T20:00',
    [twiceDaily(lasting(5)), daily('08:00', lasting(2))],
    ['01-06T08:00'],
  );
  const doses = dosesAhead(change(taper, '01-06T12:00', step), '01-06T12:00');
  expect(doses).toHaveLength(10);
  expect(doses.slice(-2)).toEqual(['01-11T08:00 1', '01-12T08:00 1']);
});

test('a change in a taper’s second step leaves the first where it was', () => {
  const taper = aMedicine('01-05', [twiceDaily(lasting(1)), daily('20:00', until('01-07'))]);
  const changed = change(taper, '01-07T12:00', atTimes({ '20:00': '2' }));
  expect(dosesAhead(changed, '01-05T07:00')).toEqual([
    '01-05T08:00 8',
    '01-05T20:00 6',
    '01-06T20:00 1',
    '01-07T20:00 2',
  ]);
});

test('a course that is over goes on from now, with nothing due in the gap', () => {
  const changed = change(
    aMedicine('01-05', [daily('08:00', lasting(1))]),
    '01-10T07:00',
    daily('08:00', lasting(1)),
  );
  expect(dosesAhead(changed, '01-05T07:00')).toEqual(['01-05T08:00 1', '01-10T08:00 1']);
});

describe('at intervals', () => {
  const moved = { from: '2027-01-12', to: '2027-01-14', on: '2027-01-06' };
  const postponed = aMedicine('01-05', [weekly({ moved })], ['01-05']);

  test('a moved date outlasts a new amount, but not a new interval', () => {
    expect(doseDue(change(postponed, '01-06', weekly({ amount: '2' })), '01-06')).toBe('01-14 2');
    expect(doseDue(change(postponed, '01-06', monthly()), '01-06')).toBe('02-05 m');
    expect(change(postponed, '01-06', monthly()).prescription.steps).toEqual([
      monthly({ start: '2027-01-05T00:00' }),
    ]);
    expect(
      change(postponed, '01-06', atIntervals(every(2, 'weeks'), '2')).prescription.steps[0].moved,
    ).toBeNull();
  });

  test('a longer course counts the doses already logged', () => {
    const steps = [daily('08:00', lasting(1)), weekly(lasting(2))];
    const course = aMedicine('01-05', steps, [['01-12', '01-12']]);
    const { prescription } = change(course, '01-13', weekly(lasting(3)));
    expect(prescription.steps).toEqual([course.prescription.steps[0], weekly(lasting(3))]);
  });

  test.each([
    ['shorter', every(8, 'weeks')],
    ['longer', every(1, 'weeks')],
  ])('a %s interval counts from the last dose, also after a Change of length', (_, repeat) => {
    const ongoing = aMedicine('01-01', [weekly({ repeat })], ['01-01']);
    const course = change(ongoing, '01-05', weekly({ repeat, ...lasting(3) }));
    const changed = change(course, '01-05', weekly({ repeat: every(4, 'weeks') }));
    expect(doseDue(changed, '01-05')).toBe('01-29 w');
    expect(phasesAhead(changed, at('01-05'))).toMatchObject([{ remaining: 3 }]);
  });

  test('a new interval counts from the last dose, also after a Change from set times', () => {
    const changed = change(
      aMedicine('01-01', [daily('08:00')], ['01-05T08:00']),
      '01-05',
      monthly(),
    );
    expect(doseDue(change(changed, '01-05', weekly()), '01-05')).toBe('01-12 w');
  });

  test('after a Change of length, the next dose follows the last one as corrected', () => {
    const course = change(aMedicine('01-01', [weekly()], ['01-04']), '01-05', weekly(lasting(3)));
    const doses = [{ ...course.latest, dateGiven: '2027-01-02' }];
    expect(doseDue({ ...course, doses }, '01-05')).toBe('01-09 w');
  });

  test('a length for one that had a last day counts from the next dose', () => {
    const course = aMedicine('01-05', [weekly(until('03-01'))], ['01-05', '01-12']);
    expect(doseDue(change(course, '01-13', weekly(lasting(2))), '01-13')).toBe('01-19 w');
  });

  test('a length for one that was ongoing counts from the next dose', () => {
    const ongoing = aMedicine('01-05', [weekly()], ['01-05', '01-12', '01-19']);
    expect(doseDue(change(ongoing, '01-20', weekly(lasting(2))), '01-20')).toBe('01-26 w');
    expect(
      doseDue(change(aMedicine('01-05', [weekly()]), '01-20', weekly(lasting(2))), '01-20'),
    ).toBe('01-05 w');
  });
});

test('a length for one given as needed counts from today, or from a start that is ahead', () => {
  const lastsTo = (start, day) =>
    isCurrent(
      change(aMedicine(start, [asNeeded('1')]), '01-20', asNeeded('1', lasting(2))),
      at(day),
    );
  expect([lastsTo('01-05', '01-21'), lastsTo('01-05', '01-22'), lastsTo('01-25', '01-26')]).toEqual(
    [true, false, true],
  );
});

test.each([
  ['with nothing due yet', insulin(), '01-05T09:00', false],
  ['once a time has gone by', insulin(), '01-05T14:00', true],
  ['once a dose is given', aMedicine('01-05', [weekly()], ['01-05']), '01-05', true],
  ['with a dose at intervals overdue', aMedicine('01-05', [weekly()]), '01-09', false],
  [
    'once that dose is moved',
    aMedicine('01-05', [
      weekly({ moved: { from: '2027-01-05', to: '2027-01-12', on: '2027-01-05' } }),
    ]),
    '01-09',
    true,
  ],
  ['once a step is over', aMedicine('01-05', [asNeeded('1', lasting(1)), weekly()]), '01-09', true],
])('whether it has begun, %s', (_, medicine, now, hasBegun) => {
  expect(changeableSteps(medicine, at(now)).hasBegun).toBe(hasBegun);
});

test('a step that has not begun keeps its length', () => {
  const { steps } = changeableSteps(
    aMedicine('01-05', [twiceDaily(lasting(5))]),
    at('01-05T07:00'),
  );
  expect(steps[0].end).toEqual({ length: 5 });
});

test.each([
  [twiceDaily(), '01-05T08:00', '01-05T08:00', '01-05T08:00'],
  [twiceDaily(), '01-05T13:00', '01-05T20:00', '01-05T08:00'],
  [twiceDaily(), '01-05T15:00', '01-05T20:00', '01-05T08:00'],
  [daily('08:00'), '01-05T21:00', '01-06T08:00', '01-05T08:00'],
  [daily('20:00'), '01-05T15:00', '01-05T20:00', '01-05T20:00'],
  [twiceDaily(), '01-05T19:00', '01-05T20:00', '01-05T20:00'],
  [daily('21:00', { everyDays: 3 }), '01-05T22:00', '01-06T21:00', '01-05T21:00'],
  [daily('21:00', { everyDays: 3 }), '01-05T00:30', '01-05T21:00', '01-04T21:00'],
  [weekly(), '01-05T15:00', '01-05T00:00', '01-05T00:00'],
])(
  'a new prescription starts at its next time, or at the one that a dose given answers %#',
  (step, now, next, nearest) => {
    const starts = [nextStart, startOfGiven].map((start) => short(momentAt(start(step, at(now)))));
    expect(starts).toEqual([next, nearest]);
  },
);

test.each(['01-20T13:00', '01-20T15:00'])(
  'new times begun at %s call nothing missed that was never due',
  (now) => {
    const changed = change(
      aMedicine('01-05', [monthly()], ['01-05']),
      now,
      atTimes({ '07:00': '1', '19:00': '2' }),
    );
    expect(missedDoses(changed, at(now))).toEqual([]);
    expect(changed.prescription.steps).toMatchObject([{ start: '2027-01-20T19:00' }]);
  },
);

test('a change before the first dose leaves no step behind', () => {
  expect(change(insulin(), '01-05T07:00', stronger).prescription.steps).toHaveLength(1);
});

test('a last day stays as it was typed, and a length never gains a dose', () => {
  const endOf = (end) =>
    changeableSteps(aMedicine('01-05', [twiceDaily(end)]), at('01-06')).steps[0].end;
  expect(endOf(until('01-09'))).toEqual(until('01-09').end);
  expect(endOf(lasting(5))).toEqual({ until: '2027-01-10T01:59' });
});

test('a course that is over can be changed in its last step', () => {
  expect(
    changeableSteps(aMedicine('01-05', [daily('08:00', lasting(1))]), at('01-10')).steps,
  ).toHaveLength(1);
});

test('a dose that wasn’t logged gives way halfway to new times that come sooner', () => {
  const steps = [daily('08:00', until('01-05T08:00')), twiceDaily({ start: '2027-01-05T20:00' })];
  expect(doseDue(aMedicine('01-05', steps), '01-05T14:00')).toBe('01-05T20:00 6');
});
