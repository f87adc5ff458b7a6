import { aDog, aWeight } from '../../../tests/support/records';
import { checkDog, dogDraft } from './dog';

const check = (typed) =>
  checkDog(
    { ...dogDraft(), name: 'Rex', ...typed },
    { id: 'new', createdAt: '2027-01-05T10:00:00.000Z', today: '2027-01-05' },
  );

test('a name of 40 characters fits, also in emoji', () => {
  expect(check({ name: '🐶'.repeat(40) }).errors).toEqual({});
});

test('a microchip of separators alone is none', () =>
  expect(check({ microchip: ' - ' }).value.microchip).toBeNull());

test.each([
  [{ name: '   ' }, { name: 'A name is needed.' }],
  [{ name: 'x'.repeat(41) }, { name: 'Must be 40 characters or fewer.' }],
  [{ name: 'Re\0x' }, { name: 'Has a character that cannot be stored.' }],
  [{ microchip: '12#3' }, { microchip: 'Must have only letters and digits.' }],
  [{ microchip: '1'.repeat(21) }, { microchip: 'Must be 20 letters and digits or fewer.' }],
  [{ birthDate: '2027-01-06' }, { birthDate: 'Can’t be in the future.' }],
])('refuses %j', (typed, errors) => expect(check(typed)).toEqual({ value: null, errors }));

test('a breed from a later version is kept until a name is typed', () => {
  expect(check({ breedId: 'lagotto' }).value).toMatchObject({
    breedId: 'lagotto',
    breedName: null,
  });
  expect(check({ breedId: 'lagotto', breedName: 'Lagotto' }).value).toMatchObject({
    breedId: null,
    breedName: 'Lagotto',
  });
});

test('a stored birth date is let through, but a new one can’t follow the archive day', () => {
  const stored = aDog({ birthDate: '2026-06-01', archivedOn: '2026-09-01' });
  const errors = (birthDate, firstEntry) =>
    checkDog({ ...dogDraft(stored), birthDate }, { stored, firstEntry, today: '2027-01-05' })
      .errors;
  expect(
    errors('2026-06-01', { kind: 'weights', record: aWeight(stored, '2026-03-01', 9) }),
  ).toEqual({});
  expect(errors('2026-09-02')).toEqual({
    birthDate: 'Can’t be after the last day with you, 1 Sep 2026.',
  });
});
