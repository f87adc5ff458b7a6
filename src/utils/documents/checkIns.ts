import { RATINGS, STOOLS } from '@/config/choices';
import { isException } from '@/utils/agenda/entryText';
import { daysBetween, formatDay, type Day, type DayRange } from '@/utils/basics/dates';
import { formatCount, plural } from '@/utils/basics/text';
import type { CheckIn, Dog } from '@/utils/model/records';
import { dateCell } from './cells';
import { bold, lead, ownerText, paragraph, section, table } from './html';
import type { Subject } from './page';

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

/** The days of all of a range's check-ins, and the exceptions and those with a note, newest first. */
export type CheckInHistory = { days: Day[]; ofNote: CheckIn[] };

/** Counts only the days of the dog's life, so that those before its birth do not read as missed. */
function describeCoverage(
  checkedIn: Day[],
  range: DayRange,
  { birthDate, birthEstimated, archivedOn }: Dog,
) {
  const from = birthDate && birthDate > range.from ? birthDate : range.from;
  const to = archivedOn && archivedOn < range.to ? archivedOn : range.to;
  if (from > to) return null;
  const made = checkedIn.filter((day) => day >= from && day <= to).length;
  const days = daysBetween(from, to) + 1;
  return [
    'A check-in was made on ',
    bold(`${formatCount(made)} of ${plural(days, 'day')}`),
    from !== range.from && (birthEstimated ? ' since the estimated birth' : ' since birth'),
    to !== range.to && ` up to ${formatDay(to)}`,
    made < days ? '. Nothing is known of days without one.' : '.',
  ];
}

export function checkInHistory(
  { days, ofNote }: CheckInHistory,
  range: DayRange,
  { dog, today }: Subject,
) {
  const coverage = describeCoverage(days, range, dog);
  if (days.length === 0) {
    return section('Check-ins', paragraph(coverage ?? 'No check-in was made in this period.'));
  }
  const noted = ofNote.filter((checkIn) => !isException(checkIn));
  return [
    section(
      'Check-in exceptions',
      lead(coverage),
      checkInTable(
        ofNote.filter(isException),
        today,
        'No check-in was rated as low appetite, low energy or diarrhea.',
      ),
    ),
    noted.length > 0 && section('Other check-in notes', checkInTable(noted, today)),
  ];
}
