import { aSeries, dog } from '../../../tests/support/medicines';
import { aCare, every } from '../../../tests/support/records';
import {
  earliestMove,
  isRoutine,
  movedMarks,
  reminderOf,
  repeatedDose,
  skippedDay,
} from './reminder';

const today = '2027-01-05';
const flea = (day, fields?) => aCare(dog, 'flea_tick', day, fields);
const rabies = (day) => aCare(dog, 'rabies_1yr', day);

test('the reminder is the date of the record given last, in whatever order they were typed', () => {
  const records = [
    rabies('2024-03-10'),
    aCare(dog, 'rabies_3yr', '2025-03-01'),
    rabies('2023-03-01'),
  ];
  expect(reminderOf(aSeries(records))).toBe('2028-03-01');
});

test('a dose dated well ahead never hides its series, and alone it sets no reminder', () => {
  const wrong = flea('2031-01-01');
  const series = aSeries([flea('2026-10-05'), wrong]);
  expect([reminderOf(series), series.misdated]).toEqual(['2026-11-05', wrong]);
  expect(reminderOf(aSeries(wrong))).toBeNull();
  expect(aSeries([flea('2030-01-01'), wrong]).latest).toBe(wrong);
  expect(reminderOf(aSeries(flea('2027-01-07')))).toBe('2027-02-07');
});

test('a moved date holds while it is the latest record’s date that was moved', () => {
  const marks = movedMarks(aSeries(rabies('2025-12-20')), '2027-01-15', today);
  expect(marks.moved).toEqual({ from: '2026-12-20', to: '2027-01-15', on: today });
  expect(reminderOf(aSeries(rabies('2025-12-20'), marks))).toBe('2027-01-15');
  expect(reminderOf(aSeries(rabies('2026-12-20'), marks))).toBe('2027-12-20');
});

test('a date set for care that has none ends with the next record', () => {
  const groomed = (day) => aCare(dog, 'grooming', day);
  const marks = movedMarks(aSeries(groomed('2026-12-01')), '2027-02-01', '2027-01-02');
  expect(reminderOf(aSeries(groomed('2027-01-02'), marks))).toBe('2027-02-01');
  expect(reminderOf(aSeries(groomed('2027-01-03'), marks))).toBeNull();
});

test('a moved date is over once a dose is given on it, even with the same next due', () => {
  const moved = { from: '2027-02-01', to: today, on: '2027-01-02' };
  expect(reminderOf(aSeries(flea(today, { nextDue: '2027-02-01' }), { moved }))).toBe('2027-02-01');
  const moveAhead = { ...moved, to: '2027-01-20' };
  expect(reminderOf(aSeries(flea(today, { nextDue: '2027-02-01' }), { moved: moveAhead }))).toBe(
    '2027-01-20',
  );
});

test('Stop reminding holds until there is a later dose, also if the latest is deleted', () => {
  const after = (day) => reminderOf(aSeries(flea(day), { stoppedAfter: '2026-12-01' }));
  expect(['2026-11-01', '2026-12-01', '2026-12-02'].map(after)).toEqual([null, null, '2027-01-02']);
});

test('a reminder can be moved to today, unless a dose was given today', () => {
  expect(earliestMove(aSeries(flea('2026-12-20')), today)).toBe(today);
  expect(earliestMove(aSeries(flea(today)), today)).toBe('2027-01-06');
});

test('Skip counts from the date given, past today and the date shown', () => {
  let series = aSeries(flea('2026-12-31'));
  for (const expected of ['2027-02-28', '2027-03-31', '2027-04-30']) {
    series = { ...series, marks: movedMarks(series, skippedDay(series, null, today), today) };
    expect(reminderOf(series)).toBe(expected);
  }
  expect(skippedDay(aSeries(flea('2026-09-05')), null, today)).toBe('2027-02-05');
  const wormer = { ...aCare(dog, 'deworming', today), nextDue: '2027-01-19' };
  expect(skippedDay(aSeries(wormer), '2026-12-01', today)).toBe('2027-02-02');
});

test('Skip is not for vaccines, nor for care with no interval or no reminder', () => {
  const all = [
    aSeries(rabies('2026-01-01')),
    aSeries(aCare(dog, 'vet_visit', '2026-12-01', { nextDue: '2027-02-01' })),
    aSeries(flea('2026-12-01'), { stoppedAfter: '2026-12-01' }),
  ];
  expect(all.map((series) => skippedDay(series, null, today))).toEqual([null, null, null]);
});

test('Done is for a preventive that is due', () => {
  const records = [
    flea('2026-12-05'),
    flea('2026-12-06'),
    rabies('2025-01-01'),
    flea('2026-01-01', { nextDue: null }),
  ];
  expect(records.map((record) => isRoutine(aSeries(record), today))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('Done repeats the product, dose and interval, and nothing of that one day', () => {
  const kept = { product: 'Spot-on', dose: '1', repeat: every(12, 'weeks') };
  const last = flea('2026-10-01', {
    ...kept,
    lot: '7',
    clinic: 'Hill',
    notes: 'Itchy',
    timeGiven: '09:00',
    inCourse: false,
    nextDue: '2027-01-01',
  });
  expect(repeatedDose(aSeries(last), null, today)).toEqual(flea(today, { ...kept, id: last.id }));
  expect(
    repeatedDose(aSeries(aCare(dog, 'deworming', '2026-12-20')), '2026-12-01', today).nextDue,
  ).toBe('2027-01-19');
});
