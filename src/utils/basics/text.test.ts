import { dotted, formatMinutes, plural } from './text';

test('a right-to-left name cannot reorder the date beside it', () => {
  expect(dotted('לולה', null, '2 Jan 2027')).toBe('\u200eלולה\u200e · 2 Jan 2027');
  expect(dotted('Zoë', false, '2 Jan 2027')).toBe('Zoë · 2 Jan 2027');
});

test('counts and durations read naturally', () => {
  expect([plural(1, 'dog'), plural(1234567, 'record')]).toEqual(['1 dog', '1,234,567 records']);
  expect([59, 60, 125].map(formatMinutes)).toEqual(['59 min', '1 h', '2 h 5 min']);
});
