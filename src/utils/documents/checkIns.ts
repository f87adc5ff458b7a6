import { RATINGS, STOOLS } from '@/config/choices';
import { isException } from '@/utils/agenda/entryText';
import { daysBetween, type Day, type DayRange } from '@/utils/basics/dates';
import { formatCount, plural } from '@/utils/basics/text';
import type { CheckIn, Dog } from '@/utils/model/records';
import { bold, counted, lead, ownerText, paragraph, section, table } from './html';
import { dateCell, type Subject } from './page';

/** What fits on two lines of the last column. A longer note takes the page's width. */
const SHORT_NOTE = 120;

export const checkInTable = (checkIns: CheckIn[], today: Day, whenEmpty?: string) =>
  table(
    { Date: 13, Appetite: 9, Energy: 9, Stool: 11, Note: 58 },
    checkIns.map(({ date, appetite, energy, stool, note }) => {
      const isShort = note !== null && note.length <= SHORT_NOTE;
      return {
        cells: [
          dateCell(date, today),
          ...[appetite, energy].map((rating) =>
            rating === 1 ? bold(RATINGS[1]) : RATINGS[rating],
          ),
          stool === 'diarrhea' ? bold(STOOLS[stool]) : STOOLS[stool],
          isShort && ownerText(note),
        ],
        note: isShort ? null : note,
      };
    }),
    whenEmpty,
  );

/** Counts only the days of the dog's life, so that those before its birth do not read as missed. */
function describeCoverage(checkIns: CheckIn[], range: DayRange, dog: Dog) {
  const { birthDate, birthEstimated } = dog;
  const from = birthDate && birthDate > range.from ? birthDate : range.from;
  const { to } = range;
  if (from > to) return null;
  const made = checkIns.filter(({ date }) => date >= from && date <= to).length;
  const days = daysBetween(from, to) + 1;
  return [
    'A check-in was made on ',
    bold(`${formatCount(made)} of ${plural(days, 'day')}`),
    from !== range.from && (birthEstimated ? ' since the estimated birth' : ' since birth'),
    made < days ? '. Nothing is known of days without one.' : '.',
  ];
}

/** Neither is an exception, but many days of them are not a dog that is well. */
export function describeStools(checkIns: CheckIn[]) {
  const counts = (['soft', 'none'] as const).flatMap((kind) => {
    const { length } = checkIns.filter(({ stool }) => stool === kind);
    return length > 0
      ? `${kind === 'soft' ? 'Soft' : 'No'} stool on ${plural(length, 'day')}.`
      : [];
  });
  return counts.join(' ');
}

/** `checkIns` are all of the range's, newest first. */
export function checkInHistory(checkIns: CheckIn[], range: DayRange, { dog, today }: Subject) {
  const coverage = describeCoverage(checkIns, range, dog);
  if (checkIns.length === 0) {
    return section('Check-ins', paragraph(coverage ?? 'No check-in was made in this period.'));
  }
  const exceptions = checkIns.filter(isException);
  const noted = checkIns.filter((checkIn) => checkIn.note && !isException(checkIn));
  const none = 'No check-in was rated as low appetite, low energy or diarrhea.';
  const list = checkInTable(exceptions, today, none);
  return [
    section(
      counted('Check-in exceptions', exceptions),
      lead(coverage, ' ', bold(describeStools(checkIns))),
      list,
    ),
    noted.length > 0 && section(counted('Other check-in notes', noted), checkInTable(noted, today)),
  ];
}
