import {
  addInterval,
  daysBetween,
  formatDay,
  formatTime,
  monthsBetween,
  type Day,
  type WallTime,
} from '@/utils/basics/dates';
import { plural } from '@/utils/basics/text';
import { isStopped } from '@/utils/care/reminder';
import type { CareRecord, Due } from '@/utils/model/care';
import { pausedUntil } from '@/utils/prescriptions/actions';
import { isCurrent, phasesAhead } from '@/utils/prescriptions/dueDoses';
import type { AgendaItem } from './items';

/** In days, and from two months on in months or years, rounded to the nearest. */
function describeSpan(from: Day, to: Day): string {
  const whole = monthsBetween(from, to);
  if (whole < 2) return plural(daysBetween(from, to), 'day');
  const daysOver = daysBetween(addInterval(from, { every: whole, unit: 'months' }), to);
  const months = whole + +(daysOver > 15);
  return months < 24
    ? plural(months, 'month')
    : plural(Math.round((whole + daysOver / 31) / 12), 'year');
}

const nearDay = (day: Day, today: Day) =>
  ['yesterday', 'today', 'tomorrow'][daysBetween(today, day) + 1];

export const isLate = ({ day, time }: Due, now: WallTime) =>
  day < now.day || (day === now.day && time !== null && time < now.time);

/** "08:00", "08:00 yesterday", "08:00 on 12 Jan 2027", or with no time, "today" or "12 Jan 2027". */
export function describeWhen({ day, time }: Due, today: Day, hour12: boolean): string {
  const near = nearDay(day, today);
  if (!time) return near ?? formatDay(day);
  const clock = formatTime(time, hour12);
  return day === today ? clock : `${clock} ${near ?? `on ${formatDay(day)}`}`;
}

/** "3 days overdue", "Due tomorrow", "Due at 20:00". */
export function describeDue(due: Due, now: WallTime, hour12: boolean): string {
  const { day, time } = due;
  if (time)
    return `${isLate(due, now) ? 'Was due' : 'Due'} at ${describeWhen(due, now.day, hour12)}`;
  if (day < now.day) return `${describeSpan(day, now.day)} overdue`;
  return `Due ${nearDay(day, now.day) ?? `in ${describeSpan(now.day, day)}`}`;
}

export const describeGiven = ({ dateGiven, timeGiven }: CareRecord, today: Day, hour12: boolean) =>
  `Last given ${timeGiven ? 'at ' : ''}${describeWhen({ day: dateGiven, time: timeGiven }, today, hour12)}`;

/** Why something has no reminder. */
export function describeIdle(item: AgendaItem, now: WallTime): string {
  if (item.kind === 'care')
    return isStopped(item.series) ? 'Reminders stopped' : 'No further reminder';
  const { medicine } = item;
  const { state } = medicine.prescription;
  if (state === 'unknown') return 'Not known if still taken';
  if (!isCurrent(medicine, now)) return 'Finished';
  if (phasesAhead(medicine, now)[0]?.kind === 'asNeeded') return 'As needed';
  if (state === 'silent') return 'Reminders stopped';
  return pausedUntil(medicine.prescription, now)
    ? 'No dose after the pause'
    : 'No further reminder';
}

export const describeNextDue = ({ day, time }: Due, hour12: boolean) =>
  `Next due ${formatDay(day)}${time ? ` at ${formatTime(time, hour12)}` : ''}`;

/** What a series or a prescription does next, for the line beside Save and for toasts. */
export const describeNext = (item: AgendaItem, now: WallTime, hour12: boolean) =>
  item.due ? describeNextDue(item.due, hour12) : describeIdle(item, now);
