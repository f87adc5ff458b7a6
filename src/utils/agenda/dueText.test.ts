import { aMedicine, at, dog, lasting, twiceDaily } from '../../../tests/support/medicines';
import { asNeeded } from '../../../tests/support/records';
import { describeDue, describeNext } from './dueText';
import { medicineItem } from './items';

const now = at('01-05T10:00');

test.each([
  ['2024-01-05', null, '3 years overdue'],
  ['2025-10-01', null, '15 months overdue'],
  ['2026-11-06', null, '60 days overdue'],
  ['2027-01-05', null, 'Due today'],
  ['2027-01-06', null, 'Due tomorrow'],
  ['2027-02-05', null, 'Due in 31 days'],
  ['2027-12-30', null, 'Due in 12 months'],
  ['2029-12-01', null, 'Due in 3 years'],
  ['2027-01-04', '23:00', 'Was due at 23:00 yesterday'],
  ['2027-01-05', '10:00', 'Due at 10:00'],
  ['2027-01-12', '08:00', 'Due at 08:00 on 12 Jan'],
])('%s at %s reads as %s', (day, time, words) => {
  expect(describeDue({ day, time }, now)).toBe(words);
});

test.each([
  ['Next due 5 Jan 2027 at 08:00', [twiceDaily()], {}],
  ['Finished', [twiceDaily(lasting(1))], {}],
  ['As needed', [asNeeded('1')], {}],
  ['Reminders stopped', [twiceDaily()], { state: 'silent' }],
  ['Not known if still taken', [], { state: 'unknown' }],
  [
    'No dose after the pause',
    [twiceDaily(lasting(9))],
    { pause: { from: '2027-01-02T00:00', to: '2027-02-01T00:00' } },
  ],
])('a prescription says what comes next: %s', (words, steps, fields) => {
  const item = medicineItem(aMedicine('01-01', steps, [], fields), dog, now);
  expect(describeNext(item, now)).toBe(words);
});
