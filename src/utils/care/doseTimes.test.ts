import { answeredSlots, isExtraDose, nearestSlot, slotKey } from './doseTimes';

const day = '2027-01-06';

test.each([
  ['14:00', ['08:00', '20:00'], '2027-01-06 08:00'],
  ['14:01', ['08:00', '20:00'], '2027-01-06 20:00'],
  ['03:59', ['21:00'], '2027-01-05 21:00'],
  ['04:00', ['21:00'], '2027-01-06 21:00'],
  ['03:00', ['06:00', '21:00'], '2027-01-06 06:00'],
  ['23:55', ['00:00', '12:00'], '2027-01-07 00:00'],
])('a dose at %s, of %j, answers %s', (time, times, slot) => {
  expect(slotKey(nearestSlot({ day, time }, times))).toBe(slot);
});

test('a dose with no time takes the earliest free one, and a third is extra', () => {
  const doses = [null, '08:10'].map((timeGiven) => ({ dateGiven: day, timeGiven }));
  const times = ['08:00', '20:00'];
  expect([...answeredSlots(doses, times)]).toEqual([`${day} 08:00`, `${day} 20:00`]);
  expect(isExtraDose(doses[0], [doses[1]], times)).toBe(false);
  expect(isExtraDose(doses[0], doses, times)).toBe(true);
});
