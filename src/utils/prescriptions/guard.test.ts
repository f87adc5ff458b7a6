import { doneOf, medicineItem } from '@/utils/agenda/items';
import {
  aMedicine,
  at,
  daily,
  dated,
  dog,
  lasting,
  twiceDaily,
  until,
  weekly,
} from '../../../tests/support/medicines';
import { aDose, asNeeded, atTimes, every } from '../../../tests/support/records';
import { setTimeZone } from '../../../tests/support/time';
import { doubtsAbout } from './guard';

const insulin = (doses, fields?) => aMedicine('01-05', [twiceDaily()], doses, fields);
const onTime = insulin(['01-05T08:00']);
const doneAt = (medicine, now) => doneOf(medicineItem(medicine, dog, now), now);

test.each([
  ['is not offered over two hours early', onTime, '01-05T17:59', null],
  ['logs from two hours before', onTime, '01-05T18:00', 'log'],
  ['logs a first dose early', insulin([]), '01-05T06:00', 'log'],
  ['opens Doses early if the dose before is unlogged', insulin([]), '01-05T19:59', 'open'],
  [
    'also one of a week before',
    aMedicine('01-05', [twiceDaily({ everyDays: 7 })]),
    '01-12T07:00',
    'open',
  ],
  ['goes by the dose just before', insulin(['01-05T20:00']), '01-06T07:00', 'log'],
  ['logs on time although the dose before is unlogged', insulin([]), '01-05T20:00', 'log'],
  [
    'logs early after a skipped dose',
    insulin([], { skipped: ['2027-01-05T08:00'] }),
    '01-05T19:00',
    'log',
  ],
  [
    'opens Doses until the amounts are checked',
    insulin([], { amountsToCheck: true }),
    '01-05T08:00',
    'open',
  ],
  ['waits for the due day at intervals', aMedicine('01-05', [weekly()]), '01-04T23:59', null],
  ['logs from the due day at intervals', aMedicine('01-05', [weekly()]), '01-05T00:00', 'log'],
])('Done %s', (_, medicine, moment, action) => {
  expect(doneAt(medicine, at(moment))).toBe(action);
});

/** What is asked about a dose that is given at `moment`, and typed in at `now`. */
function asked(medicine, moment, answers, now = moment) {
  const dose = aDose(medicine.prescription, dated(moment), { answers: dated(answers) });
  return doubtsAbout(medicine, dose, at(now))
    .map(({ kind }) => kind)
    .join();
}

const late = insulin([['01-05T17:00', '01-05T08:00']]);
const uneven = aMedicine('01-05', [atTimes({ '08:00': '1', '12:00': '1' })], ['01-05T08:00']);
const taper = (given) =>
  aMedicine('01-05', [twiceDaily(lasting(1)), daily('08:00')], [[given, '01-05T20:00']]);
const injected = aMedicine('01-05', [weekly()], ['01-05T08:00']);
const painkiller = aMedicine('01-05', [asNeeded('1')], ['01-05T08:00']);

test.each([
  ['two hours early', onTime, '01-05T18:00', '01-05T20:00', ''],
  ['any earlier', onTime, '01-05T17:59', '01-05T20:00', 'offTime'],
  ['just short of halfway to the next', onTime, '01-06T01:59', '01-05T20:00', ''],
  ['halfway to the next', onTime, '01-06T02:00', '01-05T20:00', 'offTime'],
  ['within half the gap of another', late, '01-05T22:59', '01-05T20:00', 'near'],
  ['half the gap after it', late, '01-05T23:00', '01-05T20:00', ''],
  ['at the other dose’s time', onTime, '01-05T08:00', '01-05T20:00', 'offTime,near'],
  ['before one that is logged already', insulin(['01-05T20:00']), '01-05T14:01', null, 'near'],
  ['as an extra, half the shortest gap away', uneven, '01-05T06:00', null, ''],
  ['as an extra, any nearer', uneven, '01-05T06:01', null, 'near'],
  [
    'ten hours after the last of a step that had them every 12',
    taper('01-05T22:00'),
    '01-06T08:00',
    '01-06T08:00',
    '',
  ],
  ['five hours after it', taper('01-06T01:30'), '01-06T06:30', '01-06T08:00', 'near'],
  ['within half an interval', injected, '01-08T19:59', '01-12', 'near'],
  ['half an interval later', injected, '01-08T20:00', '01-12', ''],
  ['within an hour, as needed', painkiller, '01-05T08:59', null, 'near'],
  ['an hour later, as needed', painkiller, '01-05T09:00', null, ''],
  [
    'while another is dated ahead',
    insulin(['2031-01-05T08:00']),
    '01-05T08:00',
    '01-05T08:00',
    'misdated',
  ],
])('a dose that is given %s', (_, medicine, moment, answers, doubts) => {
  expect(asked(medicine, moment, answers)).toBe(doubts);
});

test('a hand-over’s short gap is allowed for once, and not for the rest of the step', () => {
  const steps = [
    daily('08:00', until('01-05T08:00')),
    daily('12:00', { start: dated('01-05T12:00') }),
  ];
  expect(asked(aMedicine('01-05', steps, ['01-05T08:00']), '01-05T12:00', '01-05T12:00')).toBe('');
  const next = aMedicine('01-05', steps, [['01-06T23:30', '01-06T12:00']]);
  expect(asked(next, '01-07T11:00', '01-07T12:00')).toBe('near');
});

test('an early dose at intervals doesn’t narrow the guard for the next', () => {
  const early = aMedicine(
    '01-05',
    [weekly({ repeat: every(4, 'weeks') })],
    ['01-05', ['01-06', '02-02']],
  );
  expect(asked(early, '01-08', '02-03')).toBe('near');
});

describe('after a flight east', () => {
  let medicine;
  beforeEach(() => {
    setTimeZone('America/Los_Angeles');
    medicine = insulin(['01-05T20:00']);
    setTimeZone('Europe/Berlin');
  });

  test('it goes by how long ago the last dose really was', () => {
    expect(asked(medicine, '01-06T10:59', '01-06T08:00')).toBe('flight');
    expect(asked(medicine, '01-06T11:00', '01-06T08:00')).toBe('');
  });

  test('catching up doesn’t raise it', () => {
    expect(asked(medicine, '01-06T08:00', '01-06T08:00', '01-06T21:00')).toBe('');
  });
});

test('nor does the time at which an earlier release’s dose was typed in', () => {
  const { latest, ...medicine } = insulin(['01-05T20:00']);
  const doses = [{ ...latest, createdAt: '2027-01-06T07:58:41.207Z' }];
  expect(asked({ ...medicine, doses }, '01-06T08:00', '01-06T08:00')).toBe('');
});
