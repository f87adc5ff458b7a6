import { BREEDS } from '@/config/breeds';
import { toStored } from '@/utils/basics/units';
import { aDog } from '../../../tests/support/records';
import { breedRange, describeChange, describeRange, formatWeight, weightLabel } from './guidance';

const label = (pounds, dog = {}, date = '2027-01-05') =>
  weightLabel({ date, kg: toStored(pounds, 'lb') }, aDog(dog));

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
  expect(describeRange(aDog({ breedId: 'boxer', sex: 'unknown' }), 'lb', [])).toBe(
    'Typical breed range: 50–80 lb.',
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
  [13.5, 13.62, '+0.12 kg'],
  [10.01, 10.04, 'no change'],
])('from %s kg to %s kg is the difference of what is shown: %s', (from, to, change) =>
  expect(describeChange(from, to, aDog(), 'kg')).toBe(change),
);

test('a Border Collie of 55 lb is in range in kg too, with figures that agree', () => {
  const dog = aDog({ breedId: 'border-collie' });
  const kg = toStored(55, 'lb');
  expect(weightLabel({ date: '2027-01-05', kg }, dog)).toBe('In range');
  expect([formatWeight(kg, dog, 'lb'), formatWeight(kg, dog, 'kg')]).toEqual([
    '55.0 lb',
    '24.95 kg',
  ]);
  expect(describeRange(dog, 'kg', [{ kg }])).toBe('Typical breed range: 13.6–25 kg.');
  expect(describeRange(dog, 'kg', [{ kg: 24.97 }])).toBe('Typical breed range: 13.61–24.95 kg.');
  expect(formatWeight(20.04, dog, 'kg')).toBe('20.0 kg');
});

test.each(['kg', 'lb'])(
  'in %s, no weight near any breed’s limit reads against its label',
  (unit) => {
    const dogs = BREEDS.flatMap(({ id }) =>
      ['male', 'female'].map((sex) => aDog({ breedId: id, sex })),
    );
    const contradictions = dogs.flatMap((dog) => {
      const range = breedRange(dog);
      return [range.min, range.max]
        .flatMap((limit) =>
          Array.from({ length: 25 }, (_, step) => +(limit + (step - 12) / 100).toFixed(2)),
        )
        .filter((kg) => {
          const [min, max] = describeRange(dog, unit, [{ kg }])
            .match(/\d+(\.\d+)?/g)
            .map(Number);
          const shown = parseFloat(formatWeight(kg, dog, unit));
          const holds = {
            'Below range': shown < min,
            'In range': shown >= min && shown <= max,
            'Above range': shown > max,
          };
          return !holds[weightLabel({ date: '2027-01-05', kg }, dog)];
        })
        .map((kg) => [dog.breedId, kg]);
    });
    expect(contradictions).toEqual([]);
  },
);
