import { COMING_UP_DAYS } from '../config/limits';
import { addDays, daysBetween, type Day } from './dates';
import type { CareRecord } from './records';
import { plural } from './text';

/** The latest record of a series that has a next-due date: the app's whole idea of a reminder. */
export type DueRecord = CareRecord & { nextDue: Day };

export const isDue = (record: CareRecord): record is DueRecord => record.nextDue !== null;

export const isOverdue = ({ nextDue }: CareRecord, today: Day) =>
  nextDue !== null && nextDue < today;

/** Splits due records, keeping their order. */
export function groupDue(due: DueRecord[], today: Day) {
  const horizon = addDays(today, COMING_UP_DAYS);
  return {
    overdue: due.filter((record) => isOverdue(record, today)),
    comingUp: due.filter((record) => !isOverdue(record, today) && record.nextDue <= horizon),
    later: due.filter((record) => record.nextDue > horizon),
  };
}

export function describeDue(nextDue: Day, today: Day): string {
  const days = daysBetween(today, nextDue);
  if (days < 0) return `${plural(-days, 'day')} overdue`;
  return ['due today', 'due tomorrow'][days] ?? `due in ${days} days`;
}
