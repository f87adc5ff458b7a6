import { DOSE_WINDOW, END_OF_NIGHT } from '@/config/limits';
import {
  addDays,
  addInterval,
  daysBetween,
  monthsBetween,
  type Clock,
  type Day,
  type WallTime,
} from '@/utils/basics/dates';
import { formatDay, formatNearDay, formatTime, plural } from '@/utils/basics/text';
import { isStopped } from '@/utils/care/reminder';
import type { CareRecord, Due } from '@/utils/model/care';
import { isGiven } from '@/utils/model/careKind';
import { pausedUntil } from '@/utils/prescriptions/actions';
import { asNeededStep, isCurrent } from '@/utils/prescriptions/dueDoses';
import { HOUR, minuteOf } from '@/utils/prescriptions/wallClock';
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

export const nearDay = (day: Day, today: Day) =>
  ['yesterday', 'today', 'tomorrow'][daysBetween(today, day) + 1];

/** Whether its day is over, or its time was more than `hours` ago. */
export const isPast = ({ day, time }: Due, now: WallTime, hours = 0) =>
  time ? minuteOf(now) > minuteOf({ day, time }) + hours * HOUR : day < now.day;

export const isLate = (due: Due, now: WallTime) => isPast(due, now, DOSE_WINDOW.hoursOfGrace);

/** Whether it is due by the end of the night that follows today. */
export const isByTonight = ({ day, time }: Due, today: Day) =>
  day <= today || (time !== null && time < END_OF_NIGHT && day === addDays(today, 1));

/** "08:00", "08:00 yesterday", "08:00 on 12 Jan", or with no time, "today" or "12 Jan". */
export function describeWhen({ day, time }: Due, now: Omit<Clock, 'time'>): string {
  const near = nearDay(day, now.day);
  if (!time) return near ?? formatNearDay(day, now.day);
  const clock = formatTime(time, now.hour12);
  return day === now.day ? clock : `${clock} ${near ?? `on ${formatNearDay(day, now.day)}`}`;
}

export const describeAt = (due: Due, now: Omit<Clock, 'time'>) =>
  `${due.time ? 'at ' : ''}${describeWhen(due, now)}`;

/** "3 days overdue", "Due tomorrow", "Due at 20:00". */
export function describeDue(due: Due, now: Clock): string {
  const { day, time } = due;
  if (time) return `${isLate(due, now) ? 'Was due' : 'Due'} at ${describeWhen(due, now)}`;
  if (day < now.day) return `${describeSpan(day, now.day)} overdue`;
  return `Due ${nearDay(day, now.day) ?? `in ${describeSpan(now.day, day)}`}`;
}

export function describeGiven({ type, dateGiven: day, timeGiven: time }: CareRecord, now: Clock) {
  return `Last ${isGiven(type) ? 'given' : 'logged'} ${describeAt({ day, time }, now)}`;
}

/** Why something has no reminder. */
export function describeIdle(item: AgendaItem, now: WallTime): string {
  if (item.kind === 'care')
    return isStopped(item.series) ? 'Reminders stopped' : 'No further reminder';
  const { medicine } = item;
  const { state } = medicine.prescription;
  if (state === 'unknown') return 'Not known if still taken';
  if (!isCurrent(medicine, now)) return 'Finished';
  if (asNeededStep(medicine, now)) return 'As needed';
  if (state === 'silent') return 'Reminders stopped';
  return pausedUntil(medicine.prescription, now)
    ? 'No dose after the pause'
    : 'No further reminder';
}

/** Only a day can be overdue. A dose at a set time lapses instead. */
export const isOverdue = ({ day, time }: Due, today: Day) => !time && day < today;

function describeNextDue(due: Due, { day: today, hour12 }: Clock): string {
  const time = due.time ? ` at ${formatTime(due.time, hour12)}` : '';
  return `${isOverdue(due, today) ? 'Overdue since' : 'Next due'} ${formatDay(due.day)}${time}`;
}

/** What a series or a prescription does next, for the line beside Save and for toasts. */
export const describeNext = (item: AgendaItem, now: Clock) =>
  item.due ? describeNextDue(item.due, now) : describeIdle(item, now);
