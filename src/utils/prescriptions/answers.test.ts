import {
  aMedicine,
  daily,
  dated,
  lasting,
  monthly,
  short,
  twiceDaily,
  until,
  weekly,
} from '../../../tests/support/medicines';
import { asNeeded, atTimes } from '../../../tests/support/records';
import { adoptedBy } from './adoption';
import { answersFor } from './answers';

function answers(medicine, moment) {
  const [day, time = null] = dated(moment).split('T');
  const { choices, likeliest } = answersFor(medicine, { day, time }, day);
  return {
    choices: choices.map((due) => short(due.answers)),
    likeliest: short(likeliest?.answers ?? null),
  };
}

const insulin = (doses?, fields?) => aMedicine('01-05', [twiceDaily()], doses, fields);
const skipping = (...times) => insulin([], { skipped: times.map(dated) });
const oneDay = aMedicine('01-05', [twiceDaily(lasting(1))]);
const injection = (...doses) => aMedicine('01-12', [weekly()], doses);

test.each([
  ['the time that is on offer', insulin(), '01-05T08:00', '01-05T08:00'],
  [
    'last night’s, in the morning',
    aMedicine('01-04', [daily('21:00')]),
    '01-05T07:00',
    '01-04T21:00',
  ],
  [
    'one that wasn’t logged, until the next is two hours off',
    insulin(),
    '01-05T17:59',
    '01-05T08:00',
  ],
  ['the next from then on', insulin(), '01-05T18:00', '01-05T20:00'],
  ['nothing, soon after a logged dose', insulin(['01-05T08:00']), '01-05T13:59', null],
  ['the next, from halfway', insulin(['01-05T08:00']), '01-05T14:00', '01-05T20:00'],
  [
    'nothing, if the nearer one is logged',
    insulin([['01-05T19:00', '01-05T20:00']]),
    '01-05T19:30',
    null,
  ],
  ['nothing, if it was skipped', skipping('01-05T08:00'), '01-05T09:00', null],
  ['the one before, if the next is skipped', skipping('01-05T20:00'), '01-05T19:00', '01-05T08:00'],
  ['the first, up to 12 hours early', insulin(), '01-04T20:00', '01-05T08:00'],
  ['nothing, earlier than that', insulin(), '01-04T19:59', null],
  ['a course’s last, for a day', oneDay, '01-06T19:59', '01-05T20:00'],
  ['nothing, after that', oneDay, '01-06T20:00', null],
  [
    'one from days ago, if none came since',
    aMedicine('01-05', [daily('08:00', { everyDays: 7 })]),
    '01-10T08:00',
    '01-05T08:00',
  ],
  [
    'the day’s first open time, if it has no time',
    insulin(['01-05T08:00']),
    '01-05',
    '01-05T20:00',
  ],
  ['no skipped time, if it has no time', skipping('01-06T08:00'), '01-06', '01-06T20:00'],
  ['the next at intervals', injection('01-12'), '01-13', '01-19'],
  ['nothing, on the day of the last at intervals', injection('01-12'), '01-12', null],
  ['the first at intervals, less than an interval early', injection(), '01-06', '01-12'],
  ['nothing, a whole interval early', injection(), '01-05', null],
  ['its own day, if it was forgotten', injection('01-19'), '01-12', '01-12'],
  [
    'the one at intervals that times will follow',
    aMedicine('01-05', [weekly(lasting(1)), twiceDaily()]),
    '01-05T21:00',
    '01-05',
  ],
  [
    'last night’s before the one at intervals',
    aMedicine('01-05', [daily('21:00', lasting(1)), monthly()]),
    '01-06T07:00',
    '01-05T21:00',
  ],
  [
    'nothing, while it is given as needed',
    aMedicine('01-05', [asNeeded('1', lasting(1)), twiceDaily()]),
    '01-05T22:00',
    null,
  ],
  [
    'the last at set times before it is given as needed',
    aMedicine('01-05', [daily('21:00', lasting(1)), asNeeded('1')]),
    '01-06T00:30',
    '01-05T21:00',
  ],
  ['its own day, if it is long before the next', injection('01-12', '01-26'), '01-19', '01-19'],
  [
    'the next, however far that was moved',
    aMedicine(
      '01-05',
      [weekly({ moved: { from: '2027-01-12', to: '2027-03-01', on: '2027-01-06' } })],
      ['01-05'],
    ),
    '01-13',
    '01-12',
  ],
  [
    'a day of its own step, if it was forgotten',
    aMedicine('01-05', [monthly(until('01-31')), weekly()], ['01-05', ['01-19', '02-01']]),
    '01-12',
    '02-01',
  ],
  [
    'that evening’s, on the last day as needed',
    aMedicine('01-05', [asNeeded('1', until('01-05T07:00')), twiceDaily()]),
    '01-05T20:10',
    '01-05T20:00',
  ],
])('a dose most likely answers %s', (_, medicine, given, likeliest) => {
  expect(answers(medicine, given).likeliest).toBe(likeliest);
});

test('the owner can say which of two close times a dose was for', () => {
  const medicine = aMedicine('01-05', [atTimes({ '08:30': '1', '12:30': '1' })]);
  expect(answers(medicine, '01-05T11:40').choices).toEqual(['01-05T08:30', '01-05T12:30']);
});

test('the choices are the unlogged times of the last 24 hours, and the next', () => {
  expect(answers(insulin(), '01-06T09:00').choices).toEqual([
    '01-05T20:00',
    '01-06T08:00',
    '01-06T20:00',
  ]);
  expect(answers(insulin(['01-06T08:00']), '01-06T09:00').choices).toEqual([
    '01-05T20:00',
    '01-06T20:00',
  ]);
  expect(answers(aMedicine('01-01', [daily('08:00')]), '01-06T08:00').choices).toEqual([
    '01-06T08:00',
    '01-07T08:00',
  ]);
  expect(answers(insulin(['01-06T20:00']), '01-06').choices).toEqual(['01-06T08:00']);
  expect(answers(insulin(), '01-03T09:00').choices).toEqual(['01-05T08:00']);
  expect(answers(insulin(), '01-02T09:00').choices).toEqual([]);
  expect(answers(injection(), '01-12').choices).toEqual(['01-12']);
});

test('doses from another prescription answer each open time once, from this one’s latest day on', () => {
  const target = insulin(['01-06T08:00']);
  const given = ['01-06T20:30', '01-05T08:00', '01-06T08:10', '01-06T20:05'];
  const doses = aMedicine('01-01', [asNeeded('1')], given, { name: 'Other' }).doses.reverse();
  const adopted = adoptedBy(target, doses, '2027-01-07');
  expect(adopted.map((dose) => short(dose.answers))).toEqual([null, null, '01-06T20:00', null]);
  expect(adopted[0]).toEqual({
    ...doses[3],
    product: 'Pill',
    prescriptionId: target.prescription.id,
  });
  expect(adoptedBy(insulin(), doses, '2027-01-07')[0].answers).toBe('2027-01-05T08:00');
});
