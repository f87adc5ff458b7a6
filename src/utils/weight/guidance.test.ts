import { aDog } from '../../../tests/support/records';
import { BREEDS } from '../../config/breeds';
import { toStored } from '../basics/units';
import { breedRange, describeChange, describeRange, weightLabel } from './guidance';

const label = (pounds, dog = {}, date = '2027-01-05') =>
  weightLabel({ date, kg: toStored(pounds, 'lb') }, aDog(dog), 'lb');

test('a Beagle is in range at 30.0 lb and above it at 30.1', () => {
  expect([14.9, 15, 30, 30.1].map((pounds) => label(pounds))).toEqual([
    'Below range',
    'In range',
    'In range',
    'Above range',
  ]);
});

test('both ends of all 35 breeds’ ranges are in range', () => {
  expect(BREEDS).toHaveLength(35);
  for (const breed of BREEDS) {
    for (const sex of ['male', 'female']) {
      expect(breed[sex].map((pounds) => label(pounds, { breedId: breed.id, sex }))).toEqual([
        'In range',
        'In range',
      ]);
    }
  }
});

test('unknown sex spans both ranges, and an unknown breed has none', () => {
  expect(describeRange(breedRange(aDog({ breedId: 'boxer', sex: 'unknown' })), 'lb')).toBe(
    'Typical breed range: 50.0–80.0 lb.',
  );
  expect(label(20, { breedId: 'lagotto' })).toBeNull();
});

test('the puppy note lasts until the first birthday', () => {
  expect(label(5, { birthDate: '2026-01-06' })).toMatch(/adult ranges may not apply/);
  expect(label(5, { birthDate: '2026-01-05' })).toBe('Below range');
});

test.each([
  [0.64, 0.55, '−0.09 kg'],
  [4.96, 5.14, '+0.14 kg'],
  [10.01, 10.04, 'no change'],
])('from %s kg to %s kg is the difference of what is shown: %s', (from, to, change) =>
  expect(describeChange(from, to, 'kg')).toBe(change),
);
