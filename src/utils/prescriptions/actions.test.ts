import {
  aMedicine,
  at,
  daily,
  dated,
  doseDue,
  lasting,
  monthly,
  twiceDaily,
  until,
  weekly,
} from '../../../tests/support/medicines';
import { daysToMoveTo, movedTo, paused, pausedUntil, resumed, skipped } from './actions';
import { missedDoses, nextDose } from './dueDoses';

const skip = (medicine, now) => ({
  ...medicine,
  prescription: skipped(medicine, nextDose(medicine, at(now)), at(now)),
});
const resume = (medicine, now) => ({ ...medicine, prescription: resumed(medicine, at(now)) });
const pause = (medicine, now, day) => ({
  ...medicine,
  prescription: paused(medicine, dated(day), at(now)),
});
const move = (medicine, now, day) => ({
  ...medicine,
  prescription: movedTo(medicine, dated(day), at(now)),
});

const insulin = (fields?) => aMedicine('01-05', [twiceDaily()], [], fields);
const injection = aMedicine('01-05', [weekly()], ['01-05']);

describe('Skip', () => {
  test('leaves out one dose at set times, which doesn’t read as missed', () => {
    const once = skip(insulin(), '01-05T07:50');
    expect(doseDue(once, '01-05T07:50')).toBe('01-05T20:00 6');
    expect(missedDoses(skip(once, '01-06T07:00'), at('01-06T07:00'))).toMatchObject([
      { time: '20:00' },
    ]);
  });

  test('keeps the latest 200, which is a month of six a day', () => {
    let medicine = insulin();
    for (let count = 0; count < 201; count++) medicine = skip(medicine, '01-05T07:50');
    expect(medicine.prescription.skipped).toHaveLength(200);
    expect(medicine.prescription.skipped[0]).toBe('2027-01-05T20:00');
  });

  test('at intervals goes at least half an interval on', () => {
    expect(doseDue(skip(move(injection, '01-06', '01-16'), '01-16'), '01-16')).toBe('01-26 w');
    expect(doseDue(skip(move(injection, '01-06', '01-15'), '01-15'), '01-15')).toBe('01-19 w');
  });

  test('at intervals goes past today and the date shown, counted from the last dose', () => {
    const given = aMedicine('2026-12-01', [monthly()], [['2026-12-31', '2026-12-01']]);
    expect(doseDue(skip(skip(skip(given, '01-05'), '01-05'), '01-05'), '01-05')).toBe('04-30 m');
    expect(doseDue(skip(injection, '01-26'), '01-26')).toBe('02-02 w');
    expect(doseDue(skip(aMedicine('01-05', [weekly()]), '01-06'), '01-06')).toBe('01-12 w');
  });

  test('takes a dose at set times before one at intervals that follows', () => {
    const medicine = aMedicine('01-05', [twiceDaily(until('01-05')), weekly()]);
    expect(doseDue(skip(medicine, '01-05T07:00'), '01-05T07:00')).toBe('01-05T20:00 6');
    expect(daysToMoveTo(medicine, at('01-05T07:00'))).toBeNull();
  });
});

test('Change date moves the next dose of its own step, to a day after the last dose and within the step', () => {
  const twoSteps = aMedicine('01-05', [weekly(until('01-20')), monthly()], ['01-05']);
  expect(move(twoSteps, '01-06', '01-15').prescription.steps).toMatchObject([
    { moved: { from: '2027-01-12', to: '2027-01-15', on: '2027-01-06' } },
    { moved: null },
  ]);
  expect(daysToMoveTo(twoSteps, at('01-05'))).toEqual({ min: '2027-01-06', max: '2027-01-20' });
  expect(daysToMoveTo(twoSteps, at('01-20'))).toEqual({ min: '2027-01-20', max: '2027-01-20' });
  expect(daysToMoveTo(aMedicine('01-09', [weekly()]), at('01-05'))).toEqual({ min: '2027-01-05' });
  expect(
    daysToMoveTo(aMedicine('01-05', [weekly(until('01-05'))], ['01-05']), at('01-05')),
  ).toBeNull();
  expect(daysToMoveTo(twoSteps, at('01-21'))).toBeNull();
  expect(daysToMoveTo(insulin(), at('01-05'))).toBeNull();
});

describe('Pause', () => {
  const resting = pause(insulin(), '01-05T09:00', '01-12');

  test('leaves out every dose from the one on offer until its day', () => {
    expect(doseDue(resting, '01-05T09:00')).toBe('01-12T08:00 8');
    expect(pausedUntil(resting.prescription, at('01-11T23:59'))).toBe('2027-01-12');
    expect(pausedUntil(resting.prescription, at('01-12T00:00'))).toBeNull();
  });

  test('starts the count of what wasn’t logged anew', () => {
    const medicine = pause(insulin(), '01-05T15:00', '01-07');
    expect(missedDoses(medicine, at('01-05T15:00'))).toEqual([]);
    expect(missedDoses(medicine, at('01-07T15:00'))).toMatchObject([
      { answers: '2027-01-07T08:00' },
    ]);
  });

  test('can be shortened, and what it left out stays so', () => {
    const shortened = pause(resting, '01-06T15:00', '01-08');
    expect(doseDue(shortened, '01-06T15:00')).toBe('01-08T08:00 8');
    expect(missedDoses(shortened, at('01-06T15:00'))).toEqual([]);
  });

  test('doesn’t bring back the last dose of an earlier pause', () => {
    const first = pause(aMedicine('01-05', [daily('21:00')]), '01-05', '01-07');
    expect(doseDue(pause(first, '01-07T07:00', '01-09'), '01-07T07:00')).toBe('01-09T21:00 1');
    expect(pause(first, '01-08T10:00', '01-10').prescription.skipped).toEqual([
      '2027-01-05T21:00',
      '2027-01-06T21:00',
    ]);
  });

  test('takes in a dose that a flight west has put ahead again', () => {
    const again = pause(pause(insulin(), '01-05T15:00', '01-08'), '01-05T07:00', '01-10');
    expect(doseDue(again, '01-05T07:00')).toBe('01-10T08:00 8');
  });

  test('made under a wrong clock is not running', () => {
    expect(
      pausedUntil(pause(insulin(), '2031-01-05', '2031-01-12').prescription, at('01-05')),
    ).toBeNull();
  });
});

describe('Resume', () => {
  test.each([
    ['Skip', insulin(), (medicine) => skip(medicine, '01-05T09:00')],
    ['Pause', insulin(), (medicine) => pause(medicine, '01-05T09:00', '01-12')],
    ['Skip at intervals', injection, (medicine) => skip(medicine, '01-05T09:00')],
    [
      'Finished',
      insulin(),
      (medicine) => ({
        ...medicine,
        prescription: { ...medicine.prescription, state: 'finished' },
      }),
    ],
  ])('undoes %s', (_, medicine, act) => {
    expect(resume(act(medicine), '01-05T09:00')).toEqual(medicine);
  });

  test('ends a pause at once, and what was left out doesn’t read as missed', () => {
    const back = resume(
      pause(skip(insulin(), '01-05T07:00'), '01-05T15:00', '01-12'),
      '01-06T07:00',
    );
    expect(doseDue(back, '01-06T07:00')).toBe('01-06T08:00 8');
    expect(pausedUntil(back.prescription, at('01-06T07:00'))).toBeNull();
    expect(missedDoses(back, at('01-06T07:00'))).toEqual([]);
  });

  test('ends a pause that leaves no dose out', () => {
    const medicine = aMedicine('01-12', [daily('08:00')]);
    expect(resume(pause(medicine, '01-05', '01-08'), '01-05')).toEqual(medicine);
  });

  test('ends a pause that has outlasted the doses at set times', () => {
    for (const later of [[], [weekly()]]) {
      const medicine = aMedicine('01-05', [twiceDaily(until('01-06')), ...later]);
      const back = resume(pause(medicine, '01-05T07:00', '02-01'), '01-20T10:00');
      expect(back.prescription.pause).toEqual({ from: '2027-01-05T07:00', to: '2027-01-20T10:00' });
    }
  });

  test('leaves a pause that is over alone', () => {
    const rested = pause(aMedicine('01-05', [daily('21:00')]), '01-05', '01-07');
    expect(resumed(rested, at('01-07T07:00'))).toBeNull();
    expect(resume(skip(rested, '01-07T07:00'), '01-07T07:00')).toEqual(rested);
  });

  test('is not offered with nothing to undo', () => {
    expect(resumed(skip(insulin(), '01-05T07:00'), at('01-05T15:00'))).toBeNull();
    expect(resumed(aMedicine('01-05', [], [], { state: 'unknown' }), at('01-05'))).toBeNull();
  });
});

test('a dose at intervals that falls in a pause is due when it ends, or on Resume', () => {
  const taper = aMedicine('01-04', [daily('08:00', lasting(3)), weekly()]);
  const resting = pause(taper, '01-05', '01-20');
  expect(doseDue(resting, '01-14')).toBe('01-20 w');
  expect(daysToMoveTo(resting, at('01-14')).min).toBe('2027-01-20');
  expect(doseDue(resume(resting, '01-15'), '01-15')).toBe('01-15 w');
  expect(doseDue(pause(taper, '01-05', '01-10'), '01-08')).toBe('01-13 w');
});

test.each([
  ['finished', dated('01-07'), '2027-01-07T00:00'],
  ['silent', null, '2027-01-20T08:01'],
])(
  'once a %s one is resumed, nothing is missed, and only an absence is a pause',
  (state, finishedOn, from) => {
    const back = resume(insulin({ state, finishedOn }), '01-20T15:00');
    expect(missedDoses(back, at('01-20T15:00'))).toEqual([]);
    expect(back.prescription.pause).toEqual({ from, to: '2027-01-20T08:02' });
  },
);
