// How dates and care read in a table, the same in both documents.
import { formatDay, type Day } from '../basics/dates';
import { recentDays } from '../care/series';
import type { CareRecord } from '../model/care';
import { careTitle } from '../model/careKind';
import { aside, bold, flag, ownerText } from './parts';

export const isMisdated = (day: Day, today: Day) => day > recentDays(today).to;

/** A day well ahead of today is flagged, so that it is not taken for something that happened. */
export const dateCell = (day: Day, today: Day) => [
  formatDay(day),
  isMisdated(day, today) && flag('Future date'),
];

export const titleCell = (record: CareRecord) => bold(ownerText(careTitle(record)));

export const lotAside = ({ lot }: CareRecord) => aside(lot && ['Lot ', ownerText(lot)]);

/** The record's own date. Moving or stopping a reminder does not make a dose last longer. */
export function dueCell({ dateGiven, nextDue }: CareRecord, today: Day) {
  if (isMisdated(dateGiven, today)) return 'Not known';
  return nextDue
    ? [formatDay(nextDue), nextDue < today && flag('Overdue')]
    : 'No due date recorded';
}
