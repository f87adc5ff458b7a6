import { screen } from '@testing-library/react-native';
import { sqlite } from '../fakes/expo-sqlite';
import { rows } from '../support/journal';
import {
  choose,
  field,
  launchWith,
  openDog,
  press,
  quickAdd,
  sees,
  setDate,
  tab,
  tick,
} from '../support/owner';
import { aDog, aWalk, aWeight } from '../support/records';
import { setClock, setTimeZone } from '../support/time';

const dogs = [aDog(), aDog({ name: 'Otis' }), aDog({ name: 'Pip', birthDate: '2026-06-01' })];
const [biscuit, otis, pip] = dogs;

const ticked = () =>
  screen.queryAllByRole('checkbox', { checked: true }).map(({ props }) => props.accessibilityLabel);

async function startWalkOf(name) {
  await quickAdd('Walk');
  await press(name);
}

beforeEach(() => setClock('2027-01-05T10:00'));

test('one dog is not asked who went, and no keyboard is forced', async () => {
  await launchWith({ dogs: [biscuit] });
  await quickAdd('Walk');
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(field('Duration (minutes)').props.autoFocus).toBeFalsy();
  await choose('1 h');
  await press('Save');
  expect(rows('walks')).toMatchObject([{ dogId: biscuit.id, durationMin: 60 }]);
});

test('four taps from Home save one walk for three dogs, with none chosen beforehand', async () => {
  await launchWith({ dogs: [...dogs, aDog({ name: 'Rufus', archivedOn: '2026-01-01' })] });
  await press('Add walk');
  expect(ticked()).toEqual([]);
  await tick('All dogs');
  await choose('30 min');
  await press('Save');
  sees('Saved for 3 dogs');
  expect(rows('walks')).toMatchObject(
    dogs.map(({ id }) => ({ dogId: id, startedAt: '2027-01-05T10:00:00Z', durationMin: 30 })),
  );
});

test('a walk starts with the dog that was given, and each dog that went gets its own', async () => {
  await launchWith({ dogs });
  await startWalkOf('Otis');
  expect(ticked()).toEqual(['Otis']);
  await tick('All dogs');
  await tick('Biscuit');
  expect(ticked()).toEqual(['Otis', 'Pip']);
  await choose('45 min');
  await press('Save');
  expect(rows('walks')).toMatchObject([
    { dogId: otis.id, durationMin: 45 },
    { dogId: pip.id, durationMin: 45 },
  ]);

  await press(/^Walk.*Pip/);
  expect(screen.queryByRole('checkbox')).toBeNull();
  await choose('15 min');
  await press('Save');
  expect(rows('walks').map(({ durationMin }) => durationMin)).toEqual([45, 15]);
});

test('a shared walk is saved for all of its dogs or for none', async () => {
  await launchWith({ dogs });
  await startWalkOf('Otis');
  await tick('All dogs');
  await choose('30 min');
  let commits = 0;
  sqlite.onCall = (sql) => {
    if (sql === 'COMMIT' && ++commits === 1) throw new Error('disk I/O error');
  };
  await press('Save');
  sees(/^Couldn’t save/);
  expect(rows('walks')).toEqual([]);
  await press('Save');
  expect(rows('walks')).toHaveLength(3);
});

test('a walk needs a dog, and can’t be from before any of them was born', async () => {
  await launchWith({ dogs });
  await startWalkOf('Otis');
  await tick('Otis');
  await choose('30 min');
  await press('Save');
  sees('Choose at least one dog.');
  await tick('All dogs');
  await setDate('Date', '2026-05-31');
  await press('Save');
  sees('Can’t be before Pip was born, on 1 Jun 2026.');
  expect(rows('walks')).toEqual([]);
  await tick('Pip');
  await press('Save');
  expect(rows('walks')).toMatchObject([{ day: '2026-05-31' }, { day: '2026-05-31' }]);
});

test('a shared walk can be undone, which leaves the dogs’ other walks', async () => {
  const earlier = aWalk(otis, '2027-01-05T07:00:00Z');
  await launchWith({ dogs, walks: [earlier] });
  await press('Add walk');
  await tick('All dogs');
  await choose('30 min');
  await press('Save');
  await press('Undo');
  expect(rows('walks')).toMatchObject([earlier]);
});

test('ticking and unticking dogs is no change, so Cancel asks nothing', async () => {
  await launchWith({ dogs });
  await startWalkOf('Otis');
  for (const name of ['Pip', 'Otis', 'Otis', 'Pip']) await tick(name);
  await press('Cancel');
  sees('Nothing logged yet');
});

test('restored entries from before a dog’s birth are open to correction', async () => {
  await launchWith({
    dogs: [pip],
    walks: [aWalk(pip, '2026-03-01T08:00:00Z')],
    weights: [aWeight(pip, '2026-03-01', 10)],
  });
  await openDog('Pip');
  await tab('Walks');
  await press(/^Walk,/);
  await setDate('Time', '09:15');
  await press('Save');
  expect(rows('walks')).toMatchObject([{ startedAt: '2026-03-01T09:15:00Z' }]);
  await tab('Weight');
  await press(/^10\.0 kg/);
  await press('Save');
  await press(/^10\.0 kg/);
  await setDate('Date', '2026-06-01');
  await press('Save');
  expect(rows('weights')).toMatchObject([{ date: '2026-06-01' }]);
});

test.each([
  ['over the change to summer time', '2027-03-13T09:00:00-08:00'],
  ['from a zone further west', '2027-03-13T09:00:00-10:00'],
])('a walk can be moved to half an hour ago, %s', async (_, startedAt) => {
  setTimeZone('America/Los_Angeles');
  setClock('2027-03-14T10:02');
  await launchWith({ dogs: [biscuit], walks: [aWalk(biscuit, startedAt)] });
  await tab('Log');
  await press(/^Walk,/);
  await setDate('Date', '2027-03-14');
  await setDate('Time', '09:30');
  await press('Save');
  expect(rows('walks')).toMatchObject([{ startedAt: '2027-03-14T09:30:00-07:00' }]);
});
