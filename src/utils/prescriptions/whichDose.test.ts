import { doneOf, medicineItem } from '@/utils/agenda/items';
import {
  aMedicine,
  at,
  daily,
  dated,
  dog,
  lasting,
  short,
  twiceDaily,
  weekly,
} from '../../../tests/support/medicines';
import { asNeeded } from '../../../tests/support/records';
import { dosesToChoose, evidentDose } from './whichDose';

const insulin = (doses, fields?) => aMedicine('01-05', [twiceDaily()], doses, fields);
const onTime = insulin(['01-05T08:00']);
const late = insulin([['01-05T17:00', '01-05T08:00']]);

const loggedAt = (moment) => ({
  ...onTime,
  doses: [{ ...onTime.latest, createdAt: `${dated(moment)}:00.000Z` }],
});
const doneAt = (medicine, now) => doneOf(medicineItem(medicine, dog, now), now);

test.each([
  ['is not offered over two hours early', onTime, '01-05T17:59', null],
  ['logs from two hours before', onTime, '01-05T18:00', 'log'],
  ['logs a first dose early', insulin([]), '01-05T06:00', 'log'],
  ['asks early if the dose before is unlogged', insulin([]), '01-05T19:59', 'form'],
  ['goes by the dose just before', insulin(['01-05T20:00']), '01-06T07:00', 'log'],
  ['logs on time although the dose before is unlogged', insulin([]), '01-05T20:00', 'log'],
  [
    'logs early after a skipped dose',
    insulin([], { skipped: ['2027-01-05T08:00'] }),
    '01-05T19:00',
    'log',
  ],
  ['asks within half the spacing of a dose', late, '01-05T22:59', 'form'],
  ['logs half the spacing after a dose', late, '01-05T23:00', 'log'],
  ['asks within half the spacing of logging one', loggedAt('01-05T14:01'), '01-05T20:00', 'form'],
  ['logs half the spacing after that', loggedAt('01-05T14:00'), '01-05T20:00', 'log'],
  [
    'passes over a time of entry from a wrong clock',
    loggedAt('2031-01-01T00:00'),
    '01-05T20:00',
    'log',
  ],
  ['asks while a dose is dated ahead', insulin(['2031-01-05T08:00']), '01-05T08:00', 'form'],
  [
    'logs a taper’s first daily dose twelve hours after the last evening’s',
    aMedicine('01-05', [twiceDaily(lasting(1)), daily('08:00')], [['01-05T20:30', '01-05T20:00']]),
    '01-06T08:00',
    'log',
  ],
  [
    'asks until the amounts are checked',
    insulin([], { amountsToCheck: true }),
    '01-05T08:00',
    'form',
  ],
  ['waits for the due day at intervals', aMedicine('01-05', [weekly()]), '01-04T23:59', null],
  ['logs from the due day at intervals', aMedicine('01-05', [weekly()]), '01-05T00:00', 'log'],
  [
    'asks at intervals after an extra dose that day',
    aMedicine('01-05', [weekly()], [['01-05', null]]),
    '01-05',
    'form',
  ],
])('Done %s', (_, medicine, moment, action) => {
  const now = at(moment);
  expect(doneAt(medicine, now)).toBe(action);
});

test('Done asks early if the dose of a week before is unlogged', () => {
  const [medicine, now] = [aMedicine('01-05', [twiceDaily({ everyDays: 7 })]), at('01-12T07:00')];
  expect(doneAt(medicine, now)).toBe('form');
});

test.each([
  ['the dose that Done would log', onTime, '01-05T19:00', '01-05T20:00'],
  ['none between doses', onTime, '01-05T12:00', null],
  ['none where Done would ask', insulin([]), '01-05T19:00', null],
  [
    'the next at intervals, however far off',
    aMedicine('01-05', [weekly()], ['01-05']),
    '01-06',
    '01-12',
  ],
  [
    'none while it is taken as needed',
    aMedicine('01-05', [asNeeded('1', lasting(3)), weekly()]),
    '01-05',
    null,
  ],
])('a dose’s form starts on %s', (_, medicine, now, answers) => {
  expect(short(evidentDose(medicine, at(now))?.answers ?? null)).toBe(answers);
});

const weekOld = (doses, fields?) => aMedicine('01-01', [twiceDaily()], doses, fields);

test.each([
  [
    'the last 24 hours’, today’s and the next',
    weekOld([]),
    '01-08',
    '01-08T07:30',
    '07T08 07T20 08T08 08T20',
  ],
  [
    'none that is logged',
    weekOld(['01-07T20:00', '01-08T08:00']),
    '01-08',
    '01-08T21:00',
    '08T20 09T08',
  ],
  [
    'an earlier date’s too',
    weekOld(['01-07T20:00']),
    '01-03',
    '01-08T09:00',
    '03T08 03T20 08T08 08T20',
  ],
  [
    'none after it was finished',
    weekOld([], { state: 'finished', finishedOn: dated('01-03') }),
    '01-03',
    '01-08T09:00',
    '03T08 03T20',
  ],
  ['at intervals, the next', aMedicine('01-01', [weekly()], ['01-01']), '01-05', '01-08', '08'],
  [
    'and one that was forgotten',
    aMedicine('01-01', [weekly()], ['01-01', '01-15']),
    '01-08',
    '01-16',
    '08 22',
  ],
])('the owner chooses among %s', (_, medicine, day, now, expected) => {
  const found = dosesToChoose(medicine, dated(day), at(now)).map(({ answers }) =>
    answers.slice(8, 13),
  );
  expect([...new Set(found)].sort().join(' ')).toBe(expected);
});
