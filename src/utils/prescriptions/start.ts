import type { WallTime } from '../basics/dates';
import type { Step, TimedStep } from '../model/prescription';
import { timetableOf } from './timetable';
import { midnightOf, minuteOf } from './wallClock';

// When a prescription's first step starts.

const onAnyDay = (step: TimedStep, minute: number) =>
  timetableOf({ ...step, everyDays: 1 }, minute);

/** If it starts now: at the next of its times, or today. */
export function nextStart(step: Step, now: WallTime): number {
  if (step.kind !== 'times') return midnightOf(now.day);
  const timetable = onAnyDay(step, minuteOf(now));
  return timetable.minuteOf(timetable.slotFrom(minuteOf(now)));
}

/** If its first dose was already `given`: at the nearest of its times, or on that day. */
export function startOfGiven(step: Step, given: WallTime): number {
  if (step.kind !== 'times') return midnightOf(given.day);
  const timetable = onAnyDay(step, minuteOf(given));
  return timetable.minuteOf(timetable.slotAfterDose(minuteOf(given)) - 1);
}
