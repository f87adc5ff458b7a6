import { aCare, aDog, seriesOf } from '../../../tests/support/records';
import { agendaOf, describeItem, groupAgenda } from './lists';

const dog = aDog();
const now = { day: '2027-01-05', time: '10:00' };
const dueOn = (...days) =>
  agendaOf(
    days.map((nextDue) => seriesOf(aCare(dog, 'dental', '2020-01-01', { nextDue }), now.day)),
    [dog],
    now,
  );

test('overdue ends yesterday, and coming up runs from tomorrow through day 30', () => {
  const items = dueOn('2027-01-04', '2027-01-05', '2027-01-06', '2027-02-04', '2027-02-05');
  expect(groupAgenda(items, now)).toEqual({
    misdated: [],
    overdue: [items[0]],
    today: [items[1]],
    comingUp: [items[2], items[3]],
    later: [items[4]],
  });
});

test.each([
  ['2024-01-05', '3 years overdue'],
  ['2025-10-01', '15 months overdue'],
  ['2026-11-06', '60 days overdue'],
  ['2027-01-05', 'due today'],
  ['2027-01-06', 'due tomorrow'],
  ['2027-02-05', 'due in 31 days'],
  ['2029-01-05', 'due in 2 years'],
])('%s reads as %s', (day, words) => {
  expect(describeItem(dueOn(day)[0], now, false).title).toBe(`Dental · ${words}`);
});
