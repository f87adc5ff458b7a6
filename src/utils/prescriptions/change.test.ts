import { prescriptionSchema } from '@/utils/model/prescription';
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
import { changedSteps, doseInQuestion, firstNewDoses, hasBegun, underWay } from './change';
import { missedDoses, phasesAhead } from './dueDoses';
import { momentAt } from './wallClock';

/**
 * Gives the step under way new fields, with its end untouched unless they have one. `pick` is which
 * of the first new doses the owner picks, and `covers` their answer about the dose on offer.
 */
function change(medicine, moment, fields, { pick = 0, covers = null } = {}) {
  const revision = revise(medicine, moment, fields);
  const following = medicine.prescription.steps.slice(revision.index + 1);
  const keepsEnd = !revision.step.end;
  const firstDose = firstNewDoses(revision)[pick] ?? null;
  const steps = changedSteps(revision, following, { firstDose, covers, keepsEnd });
  return {
    ...medicine,
    prescription: prescriptionSchema.parse({ ...medicine.prescription, steps }),
  };
}

const revise = (medicine, moment, step) => ({
  medicine,
  ...underWay(medicine, at(moment)),
  step,
  now: at(moment),
});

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
    ['whose time has come', insulin(), '01-05T08:00', stronger, '01-05T08:00'],
    ['that is still ahead', insulin(), '01-05T07:59', stronger, null],
    ['that is logged', given, '01-05T09:00', stronger, null],
    ['that has lapsed', insulin(), '01-05T14:00', stronger, null],
    [
      'whose own amount stays',
      insulin(),
      '01-05T09:00',
      atTimes({ '08:00': '8', '20:00': '7' }),
      null,
    ],
    [
      'at intervals that is due',
      aMedicine('01-04', [weekly()]),
      '01-05',
      weekly({ amount: '2' }),
      '01-04',
    ],
    [
      'at intervals that isn’t',
      aMedicine('01-04', [weekly()], ['01-04']),
      '01-05',
      weekly({ amount: '2' }),
      null,
    ],
  ])('Save asks, or not, about a dose %s', (_, medicine, now, step, asked) => {
    expect(short(doseInQuestion(revise(medicine, now, step))?.answers ?? null)).toBe(asked);
  });

  test.each([
    [true, '01-05T08:00 45'],
    [false, '01-05T08:00 8'],
  ])('covers the dose on offer: %s', (covers, first) => {
    const changed = change(insulin(), '01-05T12:00', stronger, { covers });
    expect(dosesAhead(changed, '01-05T12:00', 2)).toEqual([first, '01-05T20:00 45']);
  });

  test('reaches a skipped dose that is resumed', () => {
    const changed = change(
      insulin([], { skipped: [dated('01-05T08:00')] }),
      '01-05T07:00',
      stronger,
    );
    expect(doseDue(changed, '01-05T07:00')).toBe('01-05T20:00 45');
    changed.prescription.skipped = [];
    expect(doseDue(changed, '01-05T07:00')).toBe('01-05T08:00 45');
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
    ['an hour later', given, '01-05T08:10', anHourLater, '01-05T09:00 01-05T21:00'],
    [
      'an hour later, once that has passed',
      insulin(),
      '01-05T09:10',
      anHourLater,
      '01-05T21:00 01-06T09:00',
    ],
    [
      'earlier, after a dose logged ahead of its time',
      insulin([['01-05T06:30', '01-05T08:00']]),
      '01-05T06:40',
      atTimes({ '07:00': '1', '19:00': '1' }),
      '01-05T19:00 01-06T07:00',
    ],
    [
      'later on the same days',
      everyWeek,
      '01-07',
      daily('09:00', { everyDays: 7 }),
      '01-08T09:00 01-12T09:00',
    ],
    [
      'every third day',
      given,
      '01-05T12:00',
      daily('08:00', { everyDays: 3 }),
      '01-06T08:00 01-08T08:00',
    ],
    [
      'on weekdays',
      given,
      '01-05T12:00',
      daily('08:00', { weekdays: [1, 5] }),
      '01-08T08:00 01-11T08:00',
    ],
    ['weekly', given, '01-05T12:00', weekly(), '01-06T00:00 01-12T00:00'],
    [
      'weekly, long after a dose',
      aMedicine('01-05', [asNeeded('1')], ['01-05']),
      '03-01',
      weekly(),
      '03-01T00:00 03-02T00:00',
    ],
    [
      'daily, after an injection',
      injected,
      '01-05T07:30',
      daily('20:00'),
      '01-05T20:00 01-06T20:00',
    ],
  ])(
    'changed to be given %s, it starts with either of the next two',
    (_, medicine, now, step, both) => {
      const firsts = firstNewDoses(revise(medicine, now, step)).map((minute) =>
        short(momentAt(minute)),
      );
      expect(firsts.join(' ')).toBe(both);
      for (const [pick, first] of firsts.entries()) {
        const ahead = dosesAhead(change(medicine, now, step, { pick }), now, 2).filter(
          (dose) => !dose.startsWith('01-05T08'),
        );
        expect(ahead[0]).toContain(first.replace('T00:00', ''));
      }
    },
  );

  test.each([0, 1])(
    'a course keeps the doses that it had left, and its later steps (pick %i)',
    (pick) => {
      const taper = aMedicine(
        '01-05T20:00',
        [twiceDaily(lasting(5)), daily('08:00', lasting(2))],
        ['01-06T08:00'],
      );
      const doses = dosesAhead(change(taper, '01-06T12:00', anHourLater, { pick }), '01-06T12:00');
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

  test('a new amount that doesn’t cover the dose that is due starts after it', () => {
    const changed = change(ongoing, '01-08', weekly({ amount: '2' }), { covers: false });
    expect(doseDue(changed, '01-08')).toBe('01-08 w');
    const doses = [...changed.doses, aDose(changed.prescription, dated('01-08'))];
    expect(doseDue({ ...changed, doses }, '01-08')).toBe('01-15 2');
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
