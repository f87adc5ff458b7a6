import { aMedicine, at, twiceDaily, weekly } from '../../../tests/support/medicines';
import { doneAction } from './done';
import { nextDose } from './dueDoses';

const insulin = (doses, fields?) => aMedicine('01-05', [twiceDaily()], doses, fields);
const onTime = insulin(['01-05T08:00']);
const late = insulin([['01-05T17:00', '01-05T08:00']]);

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
  ['asks early within two hours of a dose', late, '01-05T18:59', 'form'],
  ['logs early two hours after a dose', late, '01-05T19:00', 'log'],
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
  expect(doneAction(medicine, nextDose(medicine, now), now)).toBe(action);
});

test('Done asks early if the dose of a week before is unlogged', () => {
  const [medicine, now] = [aMedicine('01-05', [twiceDaily({ everyDays: 7 })]), at('01-12T07:00')];
  expect(doneAction(medicine, nextDose(medicine, now), now)).toBe('form');
});
