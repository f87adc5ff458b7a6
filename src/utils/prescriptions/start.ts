import { DOSE_WINDOW } from '@/config/limits';
import type { WallTime } from '@/utils/basics/dates';
import type { Step, TimedStep } from '@/utils/model/prescription';
import { timetableOf } from './timetable';
import { HOUR, midnightOf, minuteOf } from './wallClock';

// When a prescription's first step starts.

const onAnyDay = (step: TimedStep, minute: number) =>
  timetableOf({ ...step, everyDays: 1 }, minute);

/** If it starts now: at the next of its times, or today. */
export function nextStart(step: Step, now: WallTime): number {
  if (step.kind !== 'times') return midnightOf(now.day);
  const timetable = onAnyDay(step, minuteOf(now));
  return timetable.minuteOf(timetable.slotFrom(minuteOf(now)));
}

/**
 * If its first dose was already `given`: on that day, or at the last of that day's times unless the
 * next is on offer. Before the day's first time it is the nearest, so that no dose follows too soon.
 */
export function startOfGiven(step: Step, given: WallTime): number {
  if (step.kind !== 'times') return midnightOf(given.day);
  const timetable = onAnyDay(step, minuteOf(given));
  const nearest = timetable.slotAfterDose(minuteOf(given)) - 1;
  const isTooEarly = timetable.minuteOf(nearest) - minuteOf(given) > DOSE_WINDOW.hoursBefore * HOUR;
  return timetable.minuteOf(isTooEarly && nearest > 0 ? nearest - 1 : nearest);
}
