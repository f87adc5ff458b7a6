import { addInterval, daysBetween } from '@/utils/basics/dates';
import type { Step, TimedStep } from '@/utils/model/prescription';
import { DAY, dayAt, midnightOf, minutesIntoDay, startOfDay } from './wallClock';

/** The wall clock's day 0, 1 January 1970, was a Thursday. */
const mondayOf = (day: number) => day - ((((day + 3) % 7) + 7) % 7);

/**
 * The due times of a step at set times, without its start or end. Each has a number, its slot, with
 * 0 for the first on the day of `anchor` or, on weekdays, in its week.
 */
export function timetableOf({ times, everyDays, weekdays }: TimedStep, anchor: number) {
  const anchorDay = Math.floor(anchor / DAY);
  const midnight = (weekdays ? mondayOf(anchorDay) : anchorDay) * DAY;
  const cycle = (weekdays ? 7 : everyDays) * DAY;
  const offsets = (weekdays ?? [1]).flatMap((day) =>
    times.map(({ time }) => (day - 1) * DAY + minutesIntoDay(time)),
  );
  const perCycle = offsets.length;

  const dueAt = (slot: number) =>
    midnight + Math.floor(slot / perCycle) * cycle + (offsets.at(slot % perCycle) ?? 0);

  /** The first that is at `minute` or later. */
  function slotFrom(minute: number) {
    let slot = Math.floor((minute - midnight) / cycle) * perCycle;
    while (dueAt(slot) < minute) slot++;
    return slot;
  }

  return {
    dueAt,
    slotFrom,
    firstFrom: (minute: number) => dueAt(slotFrom(minute)),
    spacingBefore: (slot: number) => dueAt(slot) - dueAt(slot - 1),
    amountOf: (slot: number) => times.at(slot % times.length)?.amount ?? null,
    dosesADay: (perCycle * DAY) / cycle,
  };
}

export type Timetable = ReturnType<typeof timetableOf>;

/** The gaps between a step's doses around the minute `near`, in minutes. One as needed has none. */
export function usualGaps(step: Step, near: number): number[] {
  if (step.kind === 'asNeeded') return [];
  if (step.kind === 'interval')
    return [daysBetween(dayAt(near), addInterval(dayAt(near), step.repeat)) * DAY];
  const { spacingBefore } = timetableOf(step, near);
  const length = step.times.length * (step.weekdays?.length ?? 1);
  return Array.from({ length }, (_, slot) => spacingBefore(slot));
}

export const isDaily = (step: Step) =>
  step.kind === 'times' && step.everyDays === 1 && !step.weekdays;

/** For a step that has yet to start: one given every few days can start on any. */
export const timesToStart = (step: TimedStep) => timetableOf({ ...step, everyDays: 1 }, 0);

/** When a step starts that starts at `minute`: at the next of its times, or on that day. */
export const nextStart = (step: Step, minute: number) =>
  step.kind === 'times' ? timesToStart(step).firstFrom(minute) : startOfDay(minute);

/** How many of a step's times of day are at the time of `minute` or later. */
const timesLeftInDay = (step: Step | undefined, minute: number) =>
  step?.kind === 'times'
    ? step.times.filter(({ time }) => minutesIntoDay(time) >= minute - startOfDay(minute)).length
    : 0;

/** When a step starts that follows a dose at `minute`, the last of the step `before`. */
export function startAfter(step: Step, minute: number, before?: Step): number {
  if (step.kind === 'asNeeded') return minute + 1;
  if (step.kind === 'interval') return midnightOf(addInterval(dayAt(minute), step.repeat));
  const { dueAt, slotFrom, firstFrom, spacingBefore } = timetableOf(step, minute);
  const nextDay = startOfDay(minute) + DAY;
  if (!isDaily(step)) return firstFrom(nextDay);

  // The day of that dose gets no more doses than the step before has in a day.
  const room = Math.max(0, timesLeftInDay(before, minute) - 1);
  const crowdsDay = (slot: number) => slot < slotFrom(nextDay) - room;
  const isTooSoon = (slot: number) => dueAt(slot) - minute < spacingBefore(slot) / 2;
  let slot = slotFrom(minute);
  while (crowdsDay(slot) || isTooSoon(slot)) slot++;
  return dueAt(slot);
}
