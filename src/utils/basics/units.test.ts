import * as fc from 'fast-check';
import { readMeasure } from '@/utils/forms/check';
import { checkWalks, walkDraft } from '@/utils/forms/walk';
import { checkWeight, weightDraft } from '@/utils/forms/weight';
import { defaultSettings } from '@/utils/model/records';
import { aDog, aWalk, aWeight } from '../../../tests/support/records';
import {
  describeLimits,
  formatMeasure,
  formatNumber,
  parseNumber,
  parseWhole,
  toShown,
} from './units';

test.each([
  ['kg', 5, 1200, 1],
  ['lb', 11, 2645, 1],
  ['km', 0, 5000, 2],
  ['mi', 0, 3106, 2],
])(
  'any %s within the limits reads back as typed, with a point or a comma',
  (unit, min, max, decimals) => {
    fc.assert(
      fc.property(fc.integer({ min, max }), fc.constantFrom('.', ','), (steps, mark) => {
        const typed = (steps / 10 ** decimals).toFixed(decimals);
        const { value, error } = readMeasure(typed.replace('.', mark), unit);
        expect(error).toBeUndefined();
        expect(toShown(value, unit)).toBe(Number(typed));
      }),
      {
        numRuns: 2000,
        examples: [
          [min, '.'],
          [max, ','],
        ],
      },
    );
  },
);

test('a number that was not edited keeps its stored value, in any unit', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0.5, max: 50, noNaN: true }),
      fc.constantFrom('kg', 'lb', 'km', 'mi'),
      (stored, unit) => {
        const dog = aDog();
        const context = {
          dog,
          dogs: [dog],
          unit,
          today: '2027-01-05',
          now: new Date('2027-01-05T12:00'),
        };
        const weight = { ...context, stored: aWeight(dog, '2027-01-01', stored) };
        const walk = {
          ...context,
          stored: aWalk(dog, '2027-01-01T08:00:00Z', { distanceKm: stored }),
        };
        expect(checkWeight(weightDraft(weight), weight).value.kg).toBe(stored);
        expect(checkWalks(walkDraft(walk, dog.id), walk).value[0].distanceKm).toBe(stored);
      },
    ),
  );
});

test.each(['9,5', '9.5', ' 9.50 ', '09,5'])('“%s” is 9.5', (text) =>
  expect(parseNumber(text)).toBe(9.5),
);

test.each(['9,5,1', '9.5.1', '1,000.5', '9 5', '9.5kg', '1e1', '0x10', 'Infinity', '.', ''])(
  '“%s” is no number',
  (text) => {
    expect(parseNumber(text)).toBeNaN();
  },
);

test.each(['١١٫٤', '۱۱.۴', '１１.４', '１１．４', '११,४'])('“%s” is 11.4', (text) =>
  expect(parseNumber(text)).toBe(11.4),
);

test.each(
  'arab arabext beng deva fullwide gujr guru khmr knda laoo mlym mymr orya tamldec telu thai tibt adlm'.split(
    ' ',
  ),
)(
  'every digit of the %s script is read, and its thousands are not taken for decimals',
  (numberingSystem) => {
    const typed = (number, useGrouping) =>
      number.toLocaleString('en', { numberingSystem, useGrouping });
    expect(parseNumber(typed(12345678.09, false))).toBe(12345678.09);
    expect([typed(30, false), typed(1000, true)].map(parseWhole)).toEqual([30, NaN]);
  },
);

test('a weight under 5 kg shows its second decimal', () => {
  expect([0.64, 3.2, 4.99, 4.999, 5.04].map((kg) => formatMeasure(kg, 'kg'))).toEqual([
    '0.64 kg',
    '3.20 kg',
    '4.99 kg',
    '5.0 kg',
    '5.0 kg',
  ]);
  expect(formatNumber(toShown(0.64, 'kg'))).toBe('0.64');
});

test('a thousands separator is not read as a decimal comma in a whole number', () => {
  expect(['1,000', '30,0', '30'].map(parseWhole)).toEqual([NaN, 30, 30]);
});

test('limits are shown rounded inward, and one step past them is refused', () => {
  expect(['kg', 'lb', 'km', 'mi'].map(describeLimits)).toEqual([
    '0.5 to 120.0 kg',
    '1.1 to 264.5 lb',
    '0.0 to 50.0 km',
    '0.0 to 31.0 mi',
  ]);
  for (const [text, unit] of [
    ['1.0', 'lb'],
    ['264.6', 'lb'],
    ['120.005', 'kg'],
    ['31.1', 'mi'],
    ['-0.0001', 'km'],
  ]) {
    expect(readMeasure(text, unit).error).toMatch(/^Must be from/);
  }
  expect(readMeasure('0.495', 'kg')).toEqual({ value: 0.5 });
});

test('halves round up, as on paper', () => {
  expect(readMeasure('1.005', 'kg').value).toBe(1.01);
  expect(formatMeasure(9.95, 'kg')).toBe('10.0 kg');
});

test.each([
  ['US', 'lb', 'mi'],
  ['GB', 'kg', 'mi'],
  ['DE', 'kg', 'km'],
  ['', 'kg', 'km'],
])('region “%s” starts with %s and %s', (region, weightUnit, distanceUnit) => {
  expect(defaultSettings(region)).toEqual({
    weightUnit,
    distanceUnit,
    leadDays: 3,
    missedCare: null,
    reminderHour: 9,
  });
});
