import { changeTo, everyAnswer, undone } from '../../../tests/support/changes';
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
import { aDose, asNeeded, atTimes, every } from '../../../tests/support/records';
import { missedDoses, phasesAhead } from './dueDoses';
import { hasBegun, openingOf } from './opening';
import { momentAt, toMinute } from './wallClock';

/** `pick` is which of the first new doses the owner picks. They keep every old dose before it. */
function change(medicine, moment, step, pick = 0) {
  const form = changeTo(medicine, at(moment), step);
  const firstDose = form().firstDoses?.[pick] ?? null;
  const { value, errors, after } = form({
    firstDose,
    lastOldDose: form({ firstDose }).lastOldDoses?.at(-1),
  });
  expect([errors, value?.prescription]).toEqual([{}, after?.prescription]);
  return after;
}

const offered = (medicine, moment, step) =>
  changeTo(medicine, at(moment), step)().firstDoses.map((minute) => short(momentAt(minute)));

const stronger = atTimes({ '08:00': '45', '20:00': '45' });
const anHourLater = atTimes({ '09:00': '8', '21:00': '6' });
const insulin = (doses?, fields?) => aMedicine('01-04', [twiceDaily()], doses, fields);
const given = insulin(['01-05T08:00']);

describe('an amount', () => {
  test('applies from the next dose, and what was due before stays', () => {
    const changed = change(given, '01-05T12:00', stronger);
    expect(dosesAhead({ ...changed, doses: [] }, '01-05T12:00', 2)).toEqual([
      '01-05T08:00 8',
      '01-05T20:00 45',
    ]);
  });

  test.each([
    ['that is still ahead', insulin(), '01-05T07:59', false],
    ['whose time has come', insulin(), '01-05T08:00', true],
    ['that has lapsed today', insulin(), '01-05T14:00', true],
    ['that is logged', given, '01-05T09:00', false],
    ['that is skipped', insulin([], { skipped: [dated('01-05T08:00')] }), '01-05T09:00', false],
  ])('the owner is asked, or not, beside a dose %s', (_, medicine, now, isAsked) => {
    expect(!!changeTo(medicine, at(now), stronger)().errors.firstDose).toBe(isAsked);
  });

  test.each([
    [0, '01-05T08:00 45'],
    [1, '01-05T08:00 8'],
  ])('can cover the dose on offer (pick %i)', (pick, first) => {
    const changed = change(insulin(), '01-05T12:00', stronger, pick);
    expect(dosesAhead(changed, '01-05T12:00', 2)).toEqual([first, '01-05T20:00 45']);
  });

  test('can start no later than a course’s last dose, unless the course is made longer', () => {
    const course = aMedicine('01-04', [twiceDaily(lasting(2))], ['01-05T08:00']);
    expect(offered(course, '01-05T12:00', stronger)).toEqual(['01-05T20:00']);
    const longer = change(course, '01-05T12:00', { ...stronger, ...until('01-06') }, 2);
    expect(dosesAhead(longer, '01-05T12:00')).toEqual([
      '01-05T20:00 6',
      '01-06T08:00 8',
      '01-06T20:00 45',
    ]);
  });

  test('in a step whose last dose has lapsed says so, and leaves the next step’s dose on offer', () => {
    const taper = aMedicine('01-04', [
      twiceDaily(until('01-05T08:00')),
      daily('20:00', lasting(2)),
    ]);
    const now = at('01-05T20:30');
    expect(changeTo(taper, now, stronger)().errors).toEqual({
      '0.end': expect.stringMatching(/no dose left/),
    });
    expect(doseDue(change(taper, '01-05T20:30', twiceDaily({ end: null })), '01-05T20:30')).toBe(
      '01-05T20:00 1',
    );
  });

  test('that an upgrade guessed is corrected throughout', () => {
    const guessed = insulin([], { amountsToCheck: true });
    expect(change(guessed, '01-05T12:00', stronger).prescription.steps).toHaveLength(1);
  });

  test('given as needed holds at once, and the old one stays in the past', () => {
    const { prescription } = change(
      aMedicine('01-01', [asNeeded('200')]),
      '01-05T12:00',
      asNeeded('100'),
    );
    expect(prescription.steps).toMatchObject([
      { amount: '200', end: { until: '2027-01-05T11:59' } },
      { amount: '100', start: '2027-01-05T12:00', end: null },
    ]);
  });

  test('in a taper’s second step leaves the first where it was', () => {
    const taper = aMedicine('01-05', [twiceDaily(lasting(1)), daily('20:00', until('01-07'))]);
    const changed = change(taper, '01-07T12:00', atTimes({ '20:00': '2' }));
    expect(dosesAhead(changed, '01-05T07:00')).toEqual([
      '01-05T08:00 8',
      '01-05T20:00 6',
      '01-06T20:00 1',
      '01-07T20:00 2',
    ]);
  });
});

describe('the times, the days or the kind', () => {
  const everyWeek = aMedicine('01-05', [daily('08:00', { everyDays: 7 })], ['01-05T08:00']);
  const injected = aMedicine('01-05', [monthly()], ['01-05T07:00']);

  test.each([
    ['an hour later', given, '01-05T08:10', anHourLater, '05T09 05T21 06T09 06T21'],
    [
      'an hour later, once that has passed',
      insulin(),
      '01-05T09:10',
      anHourLater,
      '05T09 05T21 06T09 06T21',
    ],
    [
      'earlier, after a dose logged ahead of its time',
      insulin([['01-05T06:30', '01-05T08:00']]),
      '01-05T06:40',
      atTimes({ '07:00': '1', '19:00': '1' }),
      '05T19 06T07 06T19',
    ],
    [
      'later on the same days',
      everyWeek,
      '01-07',
      daily('09:00', { everyDays: 7 }),
      '07T09 08T09 09T09 12T09 19T09 26T09',
    ],
    [
      'every third day',
      given,
      '01-05T12:00',
      daily('08:00', { everyDays: 3 }),
      '06T08 07T08 08T08 11T08 14T08',
    ],
    [
      'on weekdays',
      given,
      '01-05T12:00',
      daily('08:00', { weekdays: [1, 5] }),
      '08T08 11T08 15T08',
    ],
    ['weekly', given, '01-05T12:00', weekly(), '06T00 07T00 08T00 12T00'],
    [
      'weekly, long after a dose',
      aMedicine('01-05', [asNeeded('1')], ['01-05']),
      '03-01',
      weekly(),
      '01T00 02T00 03T00',
    ],
    ['daily, after an injection', injected, '01-05T07:30', daily('20:00'), '05T20 06T20 07T20'],
  ])(
    'changed to be given %s, it starts with any of the next few',
    (_, medicine, now, step, all) => {
      const firsts = offered(medicine, now, step);
      expect(firsts.map((first) => first.slice(3, 8)).join(' ')).toBe(all);
      for (const [pick, first] of firsts.entries())
        expect(dosesAhead(change(medicine, now, step, pick), now, 20).join()).toContain(
          first.replace('T00:00', ''),
        );
    },
  );

  test.each([
    [
      'the same day as an injection',
      injected,
      '01-05T07:30',
      daily('20:00'),
      [{ crowded: 2 }, null, null],
    ],
    [
      'after a dose as needed',
      aMedicine('01-01', [asNeeded('1')], ['01-05T07:00']),
      '01-05T07:30',
      daily('08:00'),
      ['soon', null, null],
    ],
  ])('Save asks, or not, about a first new dose %s', (_, medicine, now, step, asked) => {
    const answers = everyAnswer(changeTo(medicine, at(now), step));
    expect(answers.map(({ handOver }) => handOver.oddity)).toEqual(asked);
  });

  test.each([
    [1, 2, ['01-07T08:00', '01-09T08:00', '01-11T08:00']],
    [2, 1, ['01-06T08:00', '01-07T08:00', '01-08T08:00']],
  ])('from every %i days to every %i, at the same time, takes a first dose', (was, is, ahead) => {
    const before = aMedicine('01-05', [daily('08:00', { everyDays: was })], ['01-05T08:00']);
    const form = changeTo(before, at('01-05T12:00'), daily('08:00', { everyDays: is }));
    expect(form().errors).toHaveProperty('firstDose');
    const { after } = form({ firstDose: toMinute(dated(ahead[0])), lastOldDose: 'none' });
    expect(dosesAhead(after, '01-05T12:00', 3)).toEqual(ahead.map((due) => `${due} 1`));
  });

  test('a change to intervals that hasn’t begun can be undone too', () => {
    const course = aMedicine('01-04T20:00', [twiceDaily(lasting(9))], ['01-05T08:00']);
    const back = undone(change(course, '01-05T12:00', weekly(), 1), at('01-05T13:00'));
    expect(dosesAhead(back, '01-05T13:00')).toEqual(dosesAhead(course, '01-05T13:00'));
  });

  test('what a Change left out comes back when it is undone the next day', () => {
    const form = changeTo(given, at('01-05T12:00'), anHourLater);
    const { after } = form({ firstDose: form().firstDoses.at(-1), lastOldDose: 'none' });
    const back = undone(after, at('01-06T15:00'));
    expect(missedDoses(back, at('01-06T15:00'))).toEqual(missedDoses(given, at('01-06T15:00')));
  });

  test('a corrected Change can’t start before a dose of an earlier step that is open again', () => {
    const steps = [daily('21:00', lasting(5)), twiceDaily()];
    const taper = aMedicine('01-01', steps, ['01-05T21:00']);
    const changed = change(taper, '01-05T22:00', anHourLater, 1);
    expect(offered({ ...changed, doses: [] }, '01-05T22:00', daily('23:00'))).toContain(
      '01-05T23:00',
    );
    expect(offered({ ...changed, doses: [] }, '01-05T22:00', daily('20:00'))[0]).toBe(
      '01-06T20:00',
    );
  });

  test('a taper’s step that is moved before its first dose is not taken for a Change of the one before', () => {
    const taper = aMedicine(
      '01-04',
      [daily('08:00', lasting(2)), atTimes({ '08:00': '2' }, lasting(3))],
      ['01-05T08:00'],
    );
    const moved = change(taper, '01-05T12:00', atTimes({ '09:00': '2' }), 1);
    expect(dosesAhead(moved, '01-05T12:00')).toEqual([
      '01-06T09:00 2',
      '01-07T09:00 2',
      '01-08T09:00 2',
    ]);
    expect(undone(moved, at('01-05T12:00'))).toBeNull();
  });

  test.each([0, 1])(
    'a course keeps the doses that it had left, and its later steps (pick %i)',
    (pick) => {
      const taper = aMedicine(
        '01-05T20:00',
        [twiceDaily(lasting(5)), daily('08:00', lasting(2))],
        ['01-06T08:00'],
      );
      const doses = dosesAhead(change(taper, '01-06T12:00', anHourLater, pick), '01-06T12:00');
      expect(doses.map((dose) => dose.endsWith(' 1'))).toEqual([
        ...Array(8).fill(false),
        true,
        true,
      ]);
    },
  );

  test('given more often, it keeps its whole last day', () => {
    const course = aMedicine('01-05', [daily('08:00', lasting(3))], ['01-05T08:00']);
    expect(dosesAhead(change(course, '01-05T12:00', twiceDaily()), '01-05T12:00').at(-1)).toBe(
      '01-07T20:00 6',
    );
  });

  test('set during a pause put no dose on offer', () => {
    const pause = { from: dated('01-05T10:00'), to: dated('01-09T00:00') };
    const resting = aMedicine('01-01', [daily('21:00')], [], { pause });
    expect(doseDue(change(resting, '01-05T10:05', twiceDaily()), '01-05T10:05')).toBe(
      '01-09T08:00 8',
    );
  });

  test('call nothing missed that was never due', () => {
    const changed = change(injected, '01-20T15:00', atTimes({ '07:00': '1', '19:00': '2' }));
    expect(missedDoses(changed, at('01-20T15:00'))).toEqual([]);
  });

  test('as needed holds at once, with no question', () => {
    const { prescription } = change(given, '01-05T12:00', asNeeded('1'));
    expect(prescription.steps.at(-1)).toMatchObject({
      kind: 'asNeeded',
      start: '2027-01-05T12:00',
    });
  });

  test('a dose that wasn’t logged gives way halfway to new times that come sooner', () => {
    const steps = [daily('08:00', until('01-05T08:00')), twiceDaily({ start: '2027-01-05T20:00' })];
    expect(doseDue(aMedicine('01-05', steps), '01-05T14:00')).toBe('01-05T20:00 6');
  });
});

test('a step that is cut short starts the next one no sooner than now', () => {
  const taper = aMedicine(
    '01-01',
    [daily('08:00', lasting(9)), atTimes({ '20:00': '2' }, lasting(2))],
    ['01-05T08:00'],
  );
  const changed = change(taper, '01-05T21:00', daily('08:00', until('01-05')));
  expect(dosesAhead(changed, '01-05T21:00')).toEqual(['01-06T20:00 2', '01-07T20:00 2']);
});

test.each([
  ['daily', {}],
  ['every 7 days', { everyDays: 7 }],
  ['on Sundays', { weekdays: [7] }],
])('a new way, %s, that ends before its first dose is refused, whatever follows it', (_, days) => {
  const steps = [daily('21:00', lasting(9)), twiceDaily(lasting(2))];
  const taper = aMedicine('01-01', steps, [['01-05T20:00', '01-05T21:00']]);
  const form = changeTo(taper, at('01-05T20:00'), daily('08:00', { ...days, ...until('01-05') }));
  const errors = everyAnswer(form).map((answer) => answer.errors['0.end']);
  expect(new Set(errors)).toEqual(new Set(['It would end before its first dose.']));
});

test('a step as needed can’t be changed once a later step’s dose is logged', () => {
  const steps = [asNeeded('1', lasting(2)), weekly(lasting(1)), daily('21:00')];
  const opened = (doses) => openingOf(aMedicine('01-05', steps, doses), at('01-05T10:00')).index;
  const early = ['01-05T09:00', '01-13'];
  expect([[], [early], [early, ['01-05T10:00', '01-06T21:00']]].map(opened)).toEqual([0, 2, 2]);
});

describe('at intervals', () => {
  const moved = { from: '2027-01-12', to: '2027-01-14', on: '2027-01-06' };
  const postponed = aMedicine('01-05', [weekly({ moved })], ['01-05']);
  const ongoing = aMedicine('01-01', [weekly()], ['01-01']);

  test('a moved date outlasts a new amount, but not a new interval', () => {
    expect(doseDue(change(postponed, '01-06', weekly({ amount: '2' })), '01-06')).toBe('01-14 2');
    expect(doseDue(change(postponed, '01-06', monthly()), '01-06')).toBe('02-05 m');
  });

  test('a new interval counts from the last dose, also once that is corrected, and after another Change', () => {
    const changed = change(
      change(ongoing, '01-05', monthly()),
      '01-05',
      weekly({ repeat: every(2, 'weeks') }),
    );
    expect(doseDue(changed, '01-05')).toBe('01-15 w');
    expect(
      doseDue({ ...changed, doses: [{ ...changed.latest, dateGiven: '2027-01-03' }] }, '01-05'),
    ).toBe('01-17 w');
  });

  test('a shorter interval makes a dose due today at the soonest', () => {
    expect(doseDue(change(ongoing, '01-06', weekly({ repeat: every(2, 'days') })), '01-06')).toBe(
      '01-06 w',
    );
  });

  test('a new amount is that of the next dose, also if that is due', () => {
    const changed = change(ongoing, '01-08', weekly({ amount: '2' }));
    expect(doseDue(changed, '01-08')).toBe('01-08 2');
    const doses = [...changed.doses, aDose(changed.prescription, dated('01-08'))];
    expect(doseDue({ ...changed, doses }, '01-08')).toBe('01-15 2');
  });

  test('a course that is cut to what is logged starts the next step no sooner than now', () => {
    const course = aMedicine('01-01', [weekly(lasting(3)), daily('08:00', lasting(2))], ['01-01']);
    const changed = change(course, '01-05T21:00', weekly(lasting(1)));
    expect(dosesAhead(changed, '01-05T21:00')).toEqual(['01-06T08:00 1', '01-07T08:00 1']);
    expect(missedDoses(changed, at('01-05T21:00'))).toEqual([]);
  });

  test.each([
    ['the same amount', 'w'],
    ['a new amount', '2'],
  ])('a number of doses counts those already logged, with %s', (_, amount) => {
    const course = aMedicine('01-05', [weekly(lasting(2))], ['01-05']);
    const changed = change(course, '01-06', weekly({ amount, ...lasting(4) }));
    expect(phasesAhead(changed, at('01-06'))).toMatchObject([{ remaining: 3 }]);
  });
});

test.each([
  [
    'with its first dose missed this morning',
    aMedicine('01-05', [twiceDaily()]),
    '01-06T07:59',
    false,
  ],
  [
    'once the first due time is a day old',
    aMedicine('01-05T08:00', [twiceDaily()]),
    '01-06T08:00',
    true,
  ],
  [
    'once a dose is skipped',
    aMedicine('01-06', [twiceDaily()], [], { skipped: [dated('01-06T08:00')] }),
    '01-05',
    true,
  ],
  ['once a dose is given', aMedicine('01-05', [weekly()], ['01-05']), '01-05', true],
  [
    'with only an extra dose before its start',
    aMedicine('01-09', [weekly()], [['01-05', null]]),
    '01-05',
    false,
  ],
  [
    'once its first dose is moved',
    aMedicine('01-05', [
      weekly({ moved: { from: '2027-01-05', to: '2027-01-12', on: '2027-01-05' } }),
    ]),
    '01-05',
    true,
  ],
])('whether it has begun, %s', (_, medicine, now, expected) => {
  expect(hasBegun(medicine, at(now))).toBe(expected);
});
