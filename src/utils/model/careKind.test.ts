import { aCare, aDog } from '../../../tests/support/records';
import { seriesKey } from './careKind';

const key = (what, product = null) => seriesKey(aCare(aDog(), what, '2026-01-01', { product }));

test('case, spacing, accents as typed, duration and brand do not split a series', () => {
  expect(key('medication', '  ÉPI-OTIC   Advanced ')).toBe(
    key('medication', 'e\u0301pi-otic advanced'),
  );
  expect(key('medication', 'Hill’s i–d 16 mg')).toBe(key('medication', "hill's i-d 16mg"));
  expect(key('rabies_1yr', 'Imrab')).toBe(key('rabies_3yr', 'Defensor'));
  expect(key('dhpp')).toBe(key('dhpp_3yr'));
});

test('different things are different series', () => {
  const keys = [
    key('medication', 'A'),
    key('medication', 'B'),
    key('other', 'A'),
    key('other', 'Rabies'),
    key('rabies_1yr'),
    key('heartworm_dose'),
    key('heartworm_test'),
  ];
  expect(new Set(keys).size).toBe(keys.length);
});
