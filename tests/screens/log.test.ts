import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { saveEntry } from '@/services/journal/dailyEntries';
import { addDays } from '@/utils/basics/dates';
import { sqlite } from '../fakes/expo-sqlite';
import {
  button,
  choose,
  doesNotSee,
  field,
  launchWith,
  openDog,
  press,
  sees,
  setDate,
  tab,
  type,
  wait,
} from '../support/owner';
import { aCare, aCheckIn, aDog, aWalk, aWeight } from '../support/records';
import { setClock } from '../support/time';

const dogs = [aDog(), aDog({ name: 'Otis' })];
const [biscuit, otis] = dogs;

const daysBack = (count) =>
  Array.from({ length: count }, (_, days) => addDays('2027-01-04', -days));
const list = () => screen.UNSAFE_getAllByType(FlatList).at(-1).props;

/** Like the real list, it reports its end once for each length. */
async function scrollToEnd() {
  for (let length; length !== list().data.length;) {
    length = list().data.length;
    await act(list().onEndReached);
  }
}

async function search(text) {
  type({ Search: text });
  await wait();
}

beforeEach(() => setClock('2027-01-05T10:00'));

test('search says how often and since when, for the dogs shown', async () => {
  const checkIns = daysBack(100).map((day, index) =>
    aCheckIn(biscuit, day, { note: index % 3 ? null : 'Seizure, 2 min' }),
  );
  await launchWith({
    dogs,
    checkIns,
    walks: [aWalk(otis, '2026-02-01T08:00:00Z', { notes: 'A SEIZURE?' })],
  });
  await tab('Log');
  await search(' seizure ');
  sees('Biscuit · 34 entries');
  sees('First 27 Sep 2026 · Last 4 Jan 2027');
  sees('Otis · 1 entry');
  doesNotSee(/All fine/);
  await scrollToEnd();
  expect(list().data).toHaveLength(35);

  await choose('Otis');
  sees('1 entry');
  sees('On 1 Feb 2026');
  await search('%');
  sees('Nothing found');
  doesNotSee('Nothing logged yet');
  await press('Clear search');
  expect(field('Search')).toHaveDisplayValue('');
  sees('A SEIZURE?');
});

test('a result shows the clinic and lot that it was found by', async () => {
  await launchWith({
    dogs: [biscuit],
    careRecords: [
      aCare(biscuit, 'rabies_1yr', '2026-12-01', { clinic: 'Hill Vets', lot: 'A4471' }),
    ],
  });
  await tab('Log');
  await search('a447');
  sees('Hill Vets · Lot A4471');
});

test('correcting a result changes the count', async () => {
  await launchWith({
    dogs: [biscuit],
    checkIns: daysBack(2).map((day) => aCheckIn(biscuit, day, { note: 'Cough' })),
  });
  await tab('Log');
  await search('cough');
  await press(/^Check-in,.* 3 Jan/);
  type({ Note: 'Sneeze' });
  await press('Save');
  sees('1 entry');
});

test('a search that can’t be read doesn’t pass for one that found nothing', async () => {
  await launchWith({ dogs: [biscuit], walks: [aWalk(biscuit, '2027-01-01T08:00:00Z')] });
  await tab('Log');
  sqlite.onCall = (sql) => {
    if (sql.includes('GROUP BY')) throw new Error('disk I/O error');
  };
  await search('walk');
  sees('This couldn’t be read');
  sqlite.onCall = () => {};
  await press('Retry');
  sees('1 entry');
});

test('a check-in names only what was not fine, and one with a note is not called fine', async () => {
  const answers = [
    {},
    { note: 'Seizure' },
    { appetite: 1, stool: 'diarrhea' },
    { energy: 2, stool: 'soft' },
  ];
  await launchWith({
    dogs: [biscuit],
    checkIns: daysBack(4).map((day, index) => aCheckIn(biscuit, day, answers[index])),
  });
  await tab('Log');
  const hasAlert = (name) => button(name).findAllByProps({ name: 'alert' }).length > 0;
  expect(
    [
      'Check-in, All fine, 4 Jan 2027',
      'Check-in, Seizure, 3 Jan 2027',
      'Check-in, Low appetite · Diarrhea, 2 Jan 2027',
      'Check-in, OK energy · Soft stool, 1 Jan 2027',
    ].map(hasAlert),
  ).toEqual([false, true, true, false]);
});

test.each([29, 30, 35, 60])(
  'after scrolling %i weights to their end, an older one that is added is the last row',
  async (count) => {
    await launchWith({
      dogs: [biscuit],
      weights: daysBack(count).map((day) => aWeight(biscuit, day, 10)),
    });
    await openDog('Biscuit');
    await tab('Weight');
    await scrollToEnd();
    await press('Add weight');
    type({ 'Weight (kg)': '9' });
    await setDate('Date', '2026-01-01');
    await press('Save');
    expect(list().data.at(-1).record).toMatchObject({ date: '2026-01-01', kg: 9 });
  },
);

test('case 121: an archived dog and a living one each have a count, and a correction keeps the list’s place', async () => {
  const gone = { ...otis, archivedOn: '2026-06-01' };
  await launchWith({
    dogs: [biscuit, gone],
    checkIns: [
      ...daysBack(52).map((day) => aCheckIn(biscuit, day, { note: 'Seizure' })),
      aCheckIn(gone, '2026-05-01', { note: 'Two seizures' }),
    ],
  });
  await tab('Log');
  await search('seizures');
  sees('Biscuit · 52 entries');
  sees('Otis · 1 entry');
  await scrollToEnd();
  const before = screen.UNSAFE_getAllByType(FlatList).at(-1).instance;
  await act(() => saveEntry('checkIns', { ...list().data.at(-1).record, date: '2026-04-01' }));
  await wait();
  sees('On 1 Apr 2026');
  expect(screen.UNSAFE_getAllByType(FlatList).at(-1).instance).toBe(before);
  expect(list().data).toHaveLength(53);
});

test('a day’s walks and doses are in order of time', async () => {
  const dose = (timeGiven) =>
    aCare(biscuit, 'medication', '2027-01-04', { product: 'Pill', timeGiven });
  await launchWith({
    dogs: [biscuit],
    careRecords: [dose('20:00'), dose('08:00')],
    walks: ['21:30', '07:00', '12:00'].map((time) => aWalk(biscuit, `2027-01-04T${time}:00Z`)),
  });
  await tab('Log');
  const times = list().data.map(({ record }) => record.timeGiven ?? record.startedAt.slice(11, 16));
  expect(times).toEqual(['21:30', '20:00', '12:00', '08:00', '07:00']);
});
