import { AFTER_ALL } from '@/utils/basics/dates';
import {
  aMedicine,
  at,
  daily,
  doseDue,
  dosesAhead,
  lasting,
  short,
  twiceDaily,
  until,
  weekly,
} from '../../../tests/support/medicines';
import { aDose, asNeeded, atTimes } from '../../../tests/support/records';
import { isCurrent, missedDoses, phasesAhead } from './dueDoses';
import { historyNeeded, minuteGiven, toMedicine } from './medicine';
import { momentAt } from './wallClock';

const insulin = (doses?, fields?) => aMedicine('01-04', [twiceDaily()], doses, fields);
const missed = (medicine, moment) =>
  missedDoses(medicine, at(moment)).map(({ answers }) => short(answers));

test.each([
  ['01-05T01:59', '01-04T20:00 6'],
  ['01-05T02:00', '01-05T08:00 8'],
  ['01-05T13:59', '01-05T08:00 8'],
  ['01-05T14:00', '01-05T20:00 6'],
])('at %s, the dose on offer is %s, whatever went unlogged', (now, dose) => {
  expect(doseDue(insulin(), now)).toBe(dose);
});

test('no dose is on offer for more than 12 hours', () => {
  const medicine = aMedicine('01-05', [daily('08:00', { everyDays: 7 })]);
  expect(doseDue(medicine, '01-05T19:59')).toBe('01-05T08:00 1');
  expect(doseDue(medicine, '01-05T20:00')).toBe('01-12T08:00 1');
});

test('a step’s last dose is on offer until halfway to the next step’s first', () => {
  const taper = aMedicine('01-05T20:00', [twiceDaily(lasting(1)), daily('08:00')]);
  expect(doseDue(taper, '01-06T02:00')).toBe('01-06T08:00 8');
  expect(doseDue(taper, '01-06T19:59')).toBe('01-06T08:00 8');
  expect(doseDue(taper, '01-06T20:00')).toBe('01-07T08:00 1');
  const thenWeekly = aMedicine('01-05T20:00', [twiceDaily(lasting(1)), weekly()]);
  expect(doseDue(thenWeekly, '01-06T14:00')).toBe('01-13 w');
});

test('a dose answers its own due time, whenever it was given', () => {
  const medicine = aMedicine('01-05', [daily('21:00')], [['01-06T00:20', '01-05T21:00']]);
  expect(doseDue(medicine, '01-06T00:21')).toBe('01-06T21:00 1');
});

test('logged, skipped and paused times are left out, and don’t move the end', () => {
  const pause = { from: '2027-01-06T08:00', to: '2027-01-07T08:00' };
  const medicine = aMedicine('01-05', [twiceDaily(lasting(3))], ['01-05T08:00'], {
    pause,
    skipped: ['2027-01-05T20:00'],
  });
  expect(dosesAhead(medicine, '01-05T08:00')).toEqual(['01-07T08:00 8', '01-07T20:00 6']);
  expect(missed(medicine, '01-07T15:00')).toEqual(['01-07T08:00']);
});

test('what wasn’t logged counts from the end of its offer, for seven days from its time', () => {
  expect(missed(insulin(), '01-05T01:59')).toEqual(['01-04T08:00']);
  expect(missed(insulin(['01-04T20:00']), '01-05T14:00')).toEqual(['01-04T08:00', '01-05T08:00']);
  expect(missed(insulin(), '01-11T07:59')[0]).toBe('01-04T08:00');
  expect(missed(insulin(), '01-11T08:00')[0]).toBe('01-04T20:00');
});

describe('a prescription is current', () => {
  const course = (doses?, fields?) => aMedicine('01-05', [twiceDaily(lasting(1))], doses, fields);
  const pause = { from: '2027-01-05T00:00', to: '2027-02-01T00:00' };

  test.each([
    ['before it starts', course(), '01-01', true],
    ['while its last dose is on offer', course(), '01-06T01:59', true],
    ['but not afterwards', course(), '01-06T02:00', false],
    ['until its last dose is logged', course(['01-05T20:00']), '01-05T20:00', false],
    [
      'until its last dose is skipped',
      course([], { skipped: ['2027-01-05T20:00'] }),
      '01-05T15:00',
      false,
    ],
    ['while paused', course([], { pause }), '01-05', true],
    ['with no reminders', course([], { state: 'silent' }), '01-05', true],
    ['until it is finished', course([], { state: 'finished' }), '01-05', false],
    ['with no step, on the owner’s word', aMedicine('01-05', []), '01-05', true],
    [
      'but not if that is unknown',
      aMedicine('01-05', [], [], { state: 'unknown' }),
      '01-05',
      false,
    ],
    [
      'as needed, to its last minute',
      aMedicine('01-05', [asNeeded('1', lasting(1))]),
      '01-05T23:59',
      true,
    ],
    [
      'as needed, and no longer',
      aMedicine('01-05', [asNeeded('1', lasting(1))]),
      '01-06T00:00',
      false,
    ],
  ])('%s', (_, medicine, now, expected) => {
    expect(isCurrent(medicine, at(now))).toBe(expected);
  });
});

test('a finished prescription has no dose due', () => {
  expect(doseDue(insulin([], { state: 'finished' }), '01-05')).toBeNull();
});

test('the steps ahead start with the one under way', () => {
  const steps = [daily('08:00', lasting(1)), atTimes({ '09:00': '2' }, lasting(1)), weekly()];
  const ahead = phasesAhead(aMedicine('01-05', steps), at('01-06T07:00'));
  expect(ahead.map(({ step }) => step)).toEqual(steps.slice(1));
});

test('a dose that a wrong clock dated ahead is set aside', () => {
  const { prescription } = aMedicine('01-05', [weekly()]);
  const [right, wrong] = ['2027-01-05', '2031-01-12'].map((day) => aDose(prescription, day));
  const medicine = toMedicine(prescription, [wrong, right], '2027-01-06');
  expect(medicine).toMatchObject({ latest: right, misdated: wrong });
  expect(doseDue(medicine, '01-06')).toBe('01-12 w');
});

test.each([
  [['01-05T09:10', '01-05T08:00'], '01-05T09:10'],
  [['01-05', '01-05T08:00'], '01-05T08:00'],
  [['01-05', '01-04T20:00'], '01-05T12:00'],
])('the dose %j is taken to have been given at %s', (dose, moment) => {
  expect(short(momentAt(minuteGiven(insulin([dose]).latest)))).toBe(moment);
});

test('a dose from before a pause is on offer again once its record is deleted', () => {
  const pause = { from: '2027-01-05T09:00', to: '2999-01-01T00:00' };
  expect(dosesAhead(insulin([], { pause }), '01-05T09:30', 2)).toEqual([
    '01-05T08:00 8',
    '2999-01-01T08:00 8',
  ]);
});

test.each([
  ['at set times, the last week', [twiceDaily()], '2026-12-29', null],
  [
    'at set times, the last cycle',
    [daily('08:00', { everyDays: 15, ...lasting(99) })],
    '2026-12-21',
    null,
  ],
  ['at intervals, the latest too', [weekly()], '2026-12-29', '2026-06-01'],
  ['at intervals with an end, all of them', [weekly(lasting(50))], '2026-06-01', '2026-06-01'],
  [
    'of a step that starts later, the last week',
    [twiceDaily(lasting(9)), weekly({ start: '2027-02-01T00:00', ...lasting(2) })],
    '2026-12-29',
    '2027-02-01',
  ],
  [
    'after a Change at intervals with an end, the one before it too',
    [weekly(until('2026-06-30')), weekly({ start: '2026-07-01T00:00', ...lasting(50) })],
    '2026-07-01',
    '',
    '2026-07-01',
  ],
])(
  'the doses that are needed are, %s',
  (_, steps, from, intervalsFrom, intervalsTo = AFTER_ALL) => {
    const { prescription } = aMedicine('2026-06-01', steps);
    expect(historyNeeded(prescription, '2027-01-05')).toEqual({ from, intervalsFrom, intervalsTo });
  },
);

test('times go on after a step given as needed', () => {
  const medicine = aMedicine('01-05', [asNeeded('1', lasting(1)), twiceDaily()]);
  expect(doseDue(medicine, '01-05')).toBe('01-06T08:00 8');
});
