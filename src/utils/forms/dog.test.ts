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
