// How dates and care read in a table, the same in both documents.
import { formatDay, formatTime, type Day } from '@/utils/basics/dates';
import type { CareRecord } from '@/utils/model/care';
import { careTitle } from '@/utils/model/careKind';
import { isMisdated } from '@/utils/model/doseOrder';
import { aside, bold, flag, ownerText } from './html';
import type { Subject } from './page';

/** A day well ahead of today is flagged, so that it is not taken for something that happened. */
export const dateCell = (day: Day, today: Day) => [
  formatDay(day),
  isMisdated(day, today) && flag('Future date'),
];

export const titleCell = (care: CareRecord) => bold(ownerText(careTitle(care)));

export const lotAside = ({ lot }: Pick<CareRecord, 'lot'>) =>
  aside(lot && ['Lot ', ownerText(lot)]);

/** The record's own date. Moving or stopping a reminder does not make a dose last longer. */
export function dueCell({ dateGiven, nextDue }: CareRecord, { today, asOf }: Subject) {
  if (isMisdated(dateGiven, today)) return 'Not known';
  return nextDue
    ? [formatDay(nextDue), nextDue < asOf.day && flag('Overdue')]
    : 'No due date recorded';
}

export const formatWhen = (day: Day, time: string | null, hour12: boolean) =>
  time ? `${formatDay(day)}, ${formatTime(time, hour12)}` : formatDay(day);
