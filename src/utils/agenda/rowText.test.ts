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
import { aCare, atTimes, every } from '../../../tests/support/records';
import { careItem, medicineItem } from './items';
import { describeOnHome, describeOnSchedule } from './rowText';

const now = at('01-05T19:00');
const skipped = ['2027-01-04T20:00', '2027-01-05T20:00'];

const lines = ({ what, when, aside, warning, lines: rest }) =>
  [what, when, aside, warning, ...rest].filter(Boolean);
const lastNight = '01-04T20:00';

test.each([
  [
    'one to give now',
    [twiceDaily()],
    [lastNight, '01-05T08:00'],
    { instructions: 'With food' },
    'due',
    ['6', 'Due at 20:00', 'With food'],
  ],
  [
    'one for later',
    [atTimes({ '08:00': '8', '23:00': '6' })],
    ['01-04T23:00', '01-05T08:00'],
    {},
    'ahead',
    ['6', 'Due at 23:00', 'Last given at 08:00'],
  ],
  [
    'all given',
    [twiceDaily()],
    [lastNight, '01-05T08:00', ['01-05T18:50', '01-05T20:00']],
    {},
    'given',
    ['6 given at 18:50'],
  ],
  ['the rest skipped', [twiceDaily()], ['01-05T08:00'], { skipped }, 'given', ['8 given at 08:00']],
  [
    'a course’s last',
    [daily('08:00', lasting(1))],
    ['01-05T08:00'],
    {},
    'given',
    ['1 given at 08:00', 'Finished'],
  ],
  [
    'one given weekly',
    [weekly()],
    ['01-05T08:00'],
    {},
    'given',
    ['w given at 08:00', 'Next 12 Jan'],
  ],
  [
    'one warning, and the instructions',
    [twiceDaily()],
    [],
    { instructions: 'With food' },
    'due',
    ['6', 'Due at 20:00', '2 not logged', 'With food'],
  ],
  ['an hour late', [daily('18:00')], [], {}, 'due', ['1', 'Due at 18:00']],
  ['over an hour late', [daily('17:59')], [], {}, 'late', ['1', 'Was due at 17:59']],
])('Home says what has become of today’s doses: %s', (_, steps, doses, fields, status, words) => {
  const row = describeOnHome(
    medicineItem(aMedicine('01-04T19:00', steps, doses, fields), dog, now),
    now,
  );
  expect([row.status, lines(row)]).toEqual([status, words]);
});

test('Schedule gives a taper a line for each step', () => {
  const steps = [
    twiceDaily(lasting(7)),
    daily('08:00', lasting(7)),
    daily('08:00', { everyDays: 2 }),
  ];
  expect(describeOnSchedule(medicineItem(aMedicine('01-04', steps), dog, now), now).lines).toEqual([
    '8 at 08:00 · 6 at 20:00 · to 10 Jan',
    '1 · 08:00 · to 17 Jan',
    '1 · every 2 days · 08:00',
  ]);
});

test.each([
  [{}, ['Every month']],
  [{ nextDue: '2027-03-01' }, []],
  [{ nextDue: null }, []],
  [{ nextDue: '2027-03-01', repeat: every(12, 'weeks') }, ['Every 12 weeks']],
])('Schedule names no usual interval beside the owner’s own date %#', (fields, interval) => {
  const item = careItem(aSeries(aCare(dog, 'flea_tick', '2026-12-01', fields)), dog);
  expect(describeOnSchedule(item, now).lines).toEqual([
    [...interval, 'Last given 1 Dec'].join(' · '),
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
  expect(items.map((item) => describeOnSchedule(item, now).lines[0])).toEqual([
    'Moved from 12 Jan',
    'Date set by you',
  ]);
});
