import {
  aMedicine,
  aSeries,
  at,
  daily,
  dog,
  twiceDaily,
  weekly,
} from '../../../tests/support/medicines';
import { aCare, every } from '../../../tests/support/records';
import { careItem, medicineItem } from './items';
import { describeOnHome, describeOnSchedule } from './rowText';

const now = at('01-05T19:00');
const skipped = ['2027-01-04T20:00', '2027-01-05T20:00'];

test.each([
  [[twiceDaily()], ['01-05T08:00'], {}, ['Last given at 08:00']],
  [[daily('08:00')], ['01-05T08:00'], {}, ['Last given at 08:00 today']],
  [[twiceDaily()], ['01-05T08:00'], { skipped }, ['Last given at 08:00 today', '20:00 skipped']],
  [[twiceDaily()], [['01-05T18:50', '01-05T20:00']], { skipped }, ['Last given at 18:50 today']],
])('Home says what has become of today’s doses %#', (steps, doses, fields, details) => {
  const item = medicineItem(aMedicine('01-04', steps, doses, fields), dog, now);
  expect(describeOnHome(item, now, false).details).toEqual(details);
});

test.each([
  [{}, ['Every month']],
  [{ nextDue: '2027-03-01' }, []],
  [{ nextDue: null }, []],
  [{ nextDue: '2027-03-01', repeat: every(12, 'weeks') }, ['Every 12 weeks']],
])('Schedule names no usual interval beside the owner’s own date %#', (fields, interval) => {
  const item = careItem(aSeries(aCare(dog, 'flea_tick', '2026-12-01', fields)), dog);
  expect(describeOnSchedule(item, now, false).details).toEqual([
    ...interval,
    'Last given 1 Dec 2026',
  ]);
});

test('Schedule says where a date was moved from, or that the owner set it', () => {
  const move = { to: '2027-01-14', on: '2027-01-05' };
  const injection = aMedicine(
    '01-05',
    [weekly({ moved: { ...move, from: '2027-01-12' } })],
    ['01-05'],
  );
  const visit = aSeries(aCare(dog, 'vet_visit', '2026-12-01'), { moved: { ...move, from: null } });
  const items = [medicineItem(injection, dog, now), careItem(visit, dog)];
  expect(items.map((item) => describeOnSchedule(item, now, false).details[0])).toEqual([
    'Moved from 12 Jan 2027',
    'Date set by you',
  ]);
});
