import { CARE_TYPES } from '../../config/care';
import { EARLY_DOSE_MINUTES } from '../../config/limits';
import {
  addDays,
  addInterval,
  daysBetween,
  formatDay,
  formatTime,
  monthsBetween,
  type Day,
  type WallTime,
} from '../basics/dates';
import { minutesOf, missedTimes, nearestSlot, openSlots, slotKey } from './doseTimes';
import { backgroundOf, intervalOf, isReminding, medicationState, type Series } from './series';
import type { Dog } from '../model/records';
import { dueAfter } from './intervals';
import { describeMonths, plural } from '../basics/text';

/** When a series is next due. Only a medication given every day has a time. */
export type Due = { day: Day; time: string | null };

type DogDates = Pick<Dog, 'birthDate' | 'archivedOn'>;

/** The reminder of a series. Home, the notifications and the line beside Save all ask here. */
export function dueOf(series: Series, dog: DogDates, now: WallTime): Due | null {
  const { plan, latest, misdated } = series;
  if (dog.archivedOn || !isReminding(plan, now.day)) return null;
  if (plan.rhythm === 'daily') return openSlots(series, now).next().value ?? null;
  if (latest === misdated || plan.rhythm === 'asNeeded') return null;
  const day =
    plan.movedTo !== null && plan.movedTo > latest.dateGiven
      ? plan.movedTo
      : // A resumed series whose latest date was cleared goes by its interval.
        (latest.nextDue ?? dueAfter(latest, plan, backgroundOf(series, dog)));
  return day !== null && day <= (plan.lastDay ?? day) ? { day, time: null } : null;
}

/** A time is late only on its own day: a dose that was not logged never holds up the next. */
export const isLate = ({ day, time }: Due, now: WallTime) =>
  time === null ? day < now.day : day === now.day && time < now.time;

/** Whether a dose given now is plainly the one that is due, so that one tap may record it. */
export function isRoutineDose(series: Series, due: Due, dog: DogDates, now: WallTime): boolean {
  const { plan, misdated } = series;
  if (misdated || (plan.type !== 'medication' && !CARE_TYPES[plan.type].preventive)) return false;
  if (due.time === null) return due.day <= now.day && intervalOf(series, dog).repeat !== null;
  if (slotKey(nearestSlot(now, plan.times)) !== slotKey({ day: due.day, time: due.time }))
    return false;
  const wait = daysBetween(now.day, due.day) * 24 * 60 + minutesOf(due.time) - minutesOf(now.time);
  return wait <= EARLY_DOSE_MINUTES || missedTimes(series, now).length === 0;
}

/** Where Skip would put the reminder: the first occurrence after both it and today. */
export function skippedDay(series: Series, due: Due, dog: DogDates, today: Day): Day | null {
  // Skipping last night's dose after midnight must not silence today's.
  if (due.time) return addDays(due.day, 1);
  const { repeat } = intervalOf(series, dog);
  if (!repeat || series.plan.type === 'vaccine') return null;
  for (let count = 1; ; count++) {
    const day = addInterval(due.day, { ...repeat, every: repeat.every * count });
    if (day > today) return day;
  }
}

function describeSpan(from: Day, to: Day): string {
  const months = monthsBetween(from, to);
  return months < 2 ? plural(daysBetween(from, to), 'day') : describeMonths(months);
}

/** "3 days overdue", "due tomorrow", "due at 20:00". */
export function describeDue(due: Due, now: WallTime, hour12: boolean): string {
  const { day } = due;
  const nearDay = ['yesterday', 'today', 'tomorrow'][daysBetween(now.day, day) + 1];
  if (due.time) {
    const time = formatTime(due.time, hour12);
    if (isLate(due, now)) return `overdue since ${time}`;
    return day === now.day ? `due at ${time}` : `due ${nearDay ?? formatDay(day)} at ${time}`;
  }
  if (day < now.day) return `${describeSpan(day, now.day)} overdue`;
  return `due ${nearDay ?? `in ${describeSpan(now.day, day)}`}`;
}

/** What a series does next, in a sentence. */
export function describeNext(
  series: Series,
  dog: DogDates,
  now: WallTime,
  hour12: boolean,
): string {
  const due = dueOf(series, dog, now);
  if (due) {
    return `Next due ${formatDay(due.day)}${due.time ? ` at ${formatTime(due.time, hour12)}` : ''}`;
  }
  const { plan } = series;
  const state = plan.type === 'medication' ? medicationState(plan, now.day) : 'current';
  if (state === 'unknown') return 'Not known if still taken';
  if (state === 'ended' && plan.rhythm !== 'once') return 'Finished';
  return plan.stopped && state === 'current' ? 'Reminders stopped' : 'No further reminder';
}
