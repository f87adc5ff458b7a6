import { screen } from '@testing-library/react-native';
import { rows } from '../support/journal';
import { choose, launchWith, press, tick } from '../support/owner';
import { aCheckIn, aDog, aPrescription, atTimes } from '../support/records';
import { setClock } from '../support/time';

const dog = aDog();

beforeEach(() => setClock('2027-01-05T08:05'));

test('All fine checks in the dogs that have no check-in, and Undo leaves the others', async () => {
  const dogs = [dog, aDog({ name: 'Otis' }), aDog({ name: 'Pip' })];
  const sick = aCheckIn(dog, '2027-01-05', { appetite: 1 });
  await launchWith({ dogs, checkIns: [sick] });
  await press('All fine');
  expect(rows('checkIns').map(({ appetite }) => appetite)).toEqual([1, 3, 3]);
  expect(screen.queryByLabelText('All fine')).toBeNull();
  await press('Undo');
  expect(rows('checkIns')).toMatchObject([sick]);
});

test('three dogs’ day, of a pill, three check-ins and two shared walks, takes 10 taps', async () => {
  const dogs = [dog, aDog({ name: 'Otis' }), aDog({ name: 'Pip' })];
  const pill = aPrescription(dog, 'Apoquel', '2027-01-05', [atTimes({ '08:00': '16 mg' })]);
  await launchWith({ dogs, prescriptions: [pill] });
  const walk = [
    () => press('Add walk'),
    () => tick('All dogs'),
    () => choose('30 min'),
    () => press('Save'),
  ];
  const taps = [() => press(/^Done/), () => press('All fine'), ...walk, ...walk];
  for (const tap of taps) await tap();
  expect(taps).toHaveLength(10);
  expect(['careRecords', 'checkIns', 'walks'].map((table) => rows(table).length)).toEqual([
    1, 3, 6,
  ]);
});
