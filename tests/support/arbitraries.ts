import * as fc from 'fast-check';

/** The oracle for calendar arithmetic: UTC, which has no summer time. */
export const utcDay = (year, month, date) =>
  new Date(Date.UTC(year, month - 1, date)).toISOString().slice(0, 10);

export function daysLater(day, count) {
  const [year, month, date] = day.split('-').map(Number);
  return utcDay(year, month, date + count);
}

export const dayBetween = (from, to) =>
  fc
    .integer({ min: 0, max: (Date.parse(to) - Date.parse(from)) / 86_400_000 })
    .map((count) => daysLater(from, count));

export const AWKWARD_TEXT = [
  'O\'Malley "Bo"',
  '</script><b>&amp;',
  "'); DROP TABLE dogs;--",
  '🐶👩‍👩‍👧',
  'לולה',
  'كلبي',
  '小白',
  'Zoë',
  'a\\b%_?1',
];

export const typedText = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT),
  fc.string({ unit: 'grapheme', maxLength: 12 }),
);
