import { dotted, foldText, formatMinutes, plural } from './text';

test('a right-to-left name cannot reorder the date beside it', () => {
  expect(dotted('לולה', null, '2 Jan 2027')).toBe('\u200eלולה\u200e · 2 Jan 2027');
  expect(dotted('Zoë', false, '2 Jan 2027')).toBe('Zoë · 2 Jan 2027');
});

test('counts and durations read naturally', () => {
  expect([plural(1, 'dog'), plural(1234567, 'record')]).toEqual(['1 dog', '1,234,567 records']);
  expect([59, 60, 125].map(formatMinutes)).toEqual(['59 min', '1 h', '2 h 5 min']);
});

test.each([
  ['ΕΜΕΤΟΣ', 'εμετός'],
  ['σπασμοσ', 'σπασμός'],
  ['İSHAL', 'ishal'],
  ['KIZARIKLIK', 'kızarıklık'],
  ['STRAẞE', 'Strasse'],
  ['straße', 'STRASSE'],
  ['FIE\u0300VRE', 'fi\u00e8vre'],
  ['РВОТА', 'рвота'],
  ['didn’t  “eat”', 'DIDN\'T\n"eat"'],
  ['50 \u00b5g', '50\u00a0\u03bcg'],
  ['구토'.normalize('NFD'), '구토'],
])('a search takes %j for %j', (one, other) => expect(foldText(one)).toBe(foldText(other)));

test('a search keeps apart the syllables that a mark or a last letter changes', () => {
  expect(foldText('ば')).not.toContain(foldText('は'));
  expect(foldText('간')).not.toContain(foldText('가'));
});
