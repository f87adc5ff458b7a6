import {
  aMedicine,
  aSeries,
  at,
  daily,
  dog,
  lasting,
  twiceDaily,
  weekly,
} from '../../../tests/support/medicines';
import { aCare, asNeeded } from '../../../tests/support/records';
import { agendaOf, careItem, medicineItem } from './items';
import { groupAgenda, isEasyToMiss } from './lists';

const now = at('01-05T10:00');
const dental = (nextDue) => aSeries(aCare(dog, 'dental', '2020-01-01', { nextDue }));

test('overdue ends yesterday, and coming up runs from tomorrow through day 30', () => {
  const series = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-02-04', '2027-02-05'].map(dental);
  const items = series.map((one) => careItem(one, dog));
  expect(
    groupAgenda(agendaOf({ series: series.reverse(), medicines: [] }, [dog], now), now),
  ).toEqual({
    misdated: [],
    overdue: [items[0]],
    today: [items[1]],
    comingUp: [items[2], items[3]],
    later: [items[4]],
  });
});

test.each([
  ['last night’s dose that is on offer', aMedicine('01-04', [daily('23:00')]), 'today'],
  ['today’s dose, once given', aMedicine('01-05', [daily('08:00')], ['01-05T08:00']), 'today'],
  [
    'a course whose last dose was missed',
    aMedicine('01-04', [daily('20:00', lasting(1))]),
    'today',
  ],
  ['a course that starts tomorrow', aMedicine('01-06', [twiceDaily()]), 'comingUp'],
  ['a dose at intervals that is late', aMedicine('01-04', [weekly()]), 'overdue'],
  ['a dose at intervals given today', aMedicine('01-05', [weekly()], ['01-05']), 'today'],
  ['one given yesterday', aMedicine('01-04', [weekly()], ['01-04']), 'comingUp'],
  [
    'a dose as needed, within 24 hours',
    aMedicine('01-01', [asNeeded('1')], ['01-04T10:01']),
    'today',
  ],
  [
    'a dose as needed, with a step to follow',
    aMedicine('01-01', [asNeeded('1', lasting(9)), weekly()], ['01-05T08:00']),
    'today',
  ],
  ['a dose as needed, 24 hours on', aMedicine('01-01', [asNeeded('1')], ['01-04T10:00']), 'none'],
  ['one with no reminders', aMedicine('01-01', [twiceDaily()], [], { state: 'silent' }), 'none'],
])('the list for %s', (_, medicine, list) => {
  const lists = Object.entries(groupAgenda([medicineItem(medicine, dog, now)], now));
  expect(lists.find(([, items]) => items.length > 0)?.[0] ?? 'none').toBe(list);
});

test('an archived dog has nothing due', () => {
  const schedule = { series: [dental('2027-01-05')], medicines: [aMedicine('01-05', [weekly()])] };
  const items = agendaOf(schedule, [{ ...dog, archivedOn: '2027-01-01' }], now);
  expect(items.map(({ due }) => due)).toEqual([null, null]);
});

test('a monthly preventive and anything overdue are easy to miss', () => {
  const series = [
    dental('2027-01-04'),
    dental('2027-01-05'),
    ...['flea_tick', 'deworming'].map((type) => aSeries(aCare(dog, type, '2027-01-01'))),
  ];
  expect(series.map((one) => isEasyToMiss(careItem(one, dog), now))).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

test.each([
  ['silent', 1],
  ['finished', 0],
])('a dose as needed of a prescription that is %s puts %d rows under Today', (state, count) => {
  const medicine = aMedicine('01-01', [asNeeded('1')], ['01-05T08:05'], { state });
  expect(groupAgenda([medicineItem(medicine, dog, now)], now).today).toHaveLength(count);
});
