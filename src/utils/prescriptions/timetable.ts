import { addInterval } from '@/utils/basics/dates';
import type { Step, TimedStep } from '@/utils/model/prescription';
import { DAY, dayAt, midnightOf, minutesIntoDay, startOfDay } from './wallClock';

/** The wall clock's day 0, 1 January 1970, was a Thursday. */
const mondayOf = (day: number) => day - ((((day + 3) % 7) + 7) % 7);

/**
 * The due times of a step at set times, without its start or end. They are numbered in order, with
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

  const minuteOf = (slot: number) =>
    midnight + Math.floor(slot / perCycle) * cycle + (offsets.at(slot % perCycle) ?? 0);

  /** The first that is at `minute` or later. */
  function slotFrom(minute: number) {
    let slot = Math.floor((minute - midnight) / cycle) * perCycle;
    while (minuteOf(slot) < minute) slot++;
    return slot;
  }

  return {
    minuteOf,
    slotFrom,
    firstFrom: (minute: number) => minuteOf(slotFrom(minute)),
    spacingBefore: (slot: number) => minuteOf(slot) - minuteOf(slot - 1),
    amountOf: (slot: number) => times.at(slot % times.length)?.amount ?? null,
    dosesADay: (perCycle * DAY) / cycle,
  };
}

export type Timetable = ReturnType<typeof timetableOf>;

/** For a step that has yet to start: one given every few days can start on any. */
export const timesToStart = (step: TimedStep) => timetableOf({ ...step, everyDays: 1 }, 0);

/** When a step starts that starts at `minute`: at the next of its times, or on that day. */
export const nextStart = (step: Step, minute: number) =>
  step.kind === 'times' ? timesToStart(step).firstFrom(minute) : startOfDay(minute);

/** When a step starts that follows a dose at `minute`. */
export function startAfter(step: Step, minute: number): number {
  if (step.kind === 'asNeeded') return minute + 1;
  if (step.kind === 'interval') return midnightOf(addInterval(dayAt(minute), step.repeat));
  const { minuteOf, slotFrom, firstFrom, spacingBefore } = timetableOf(step, minute);
  if (step.weekdays || step.everyDays > 1) return firstFrom(startOfDay(minute) + DAY);
  const slot = slotFrom(minute);
  return minuteOf(minuteOf(slot) - minute < spacingBefore(slot) / 2 ? slot + 1 : slot);
}
