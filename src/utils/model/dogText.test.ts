import { aDog } from '../../../tests/support/records';
import { describeAge, initialOf } from './dogText';

test.each([
  ['2027-02-27', '1 day'],
  ['2026-11-08', '16 weeks'],
  ['2026-08-31', '6 months'],
  ['2025-03-01', '23 months'],
  ['2024-02-29', '3 years'],
  ['2027-03-01', null],
])('on 28 Feb 2027, a dog born %s is %s old', (birthDate, age) => {
  expect(describeAge(aDog({ birthDate }), '2027-02-28')).toBe(age);
});

test('an initial is a whole character', () => expect(initialOf({ name: '🐶 Rex' })).toBe('🐶'));
