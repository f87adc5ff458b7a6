// How a step is cut in two, so that what was due before a Change stays as it was, and how it is made whole again.
import { later, type Day } from '@/utils/basics/dates';
import { untilOf, type Step } from '@/utils/model/prescription';
import { firstSlotFrom } from './dueDoses';
import { lastChangeOf, type Medicine } from './medicine';
import {
  lastDayIn,
  lastDayOf,
  phasesOf,
  type IntervalPhase,
  type Phase,
  type TimedPhase,
} from './phases';
import { timetableOf } from './timetable';
import { DAY, midnightOf, momentAt, toMinute } from './wallClock';

/** A step's end at a minute, which is Infinity for none. */
export const endAt = (minute: number) => (minute < Infinity ? { until: momentAt(minute) } : null);

/** The last day that a step's doses were given on or answered. Empty if it has none. */
export const lastDayLogged = ({ logged }: IntervalPhase) =>
  logged.flatMap(({ dateGiven, answers }) => [dateGiven, String(answers)]).reduce(later, '');

/** As much of a phase as there is by the minute `cut`, as a step that depends on no other. */
function partOf(phase: Phase, cut: number): Step[] {
  if (phase.kind === 'interval') {
    const [first] = phase.logged.map(({ answers }) => `${answers}T00:00`).sort();
    const end = { until: `${lastDayLogged(phase)}T23:59` };
    return first ? [{ ...phase.step, moved: null, start: phase.step.start ?? first, end }] : [];
  }
  let last = Math.min(phase.last, cut);
  if (phase.kind === 'times') last = phase.timetable.dueAt(phase.timetable.slotFrom(last + 1) - 1);
  return last < phase.start
    ? []
    : [{ ...phase.step, start: momentAt(phase.start), end: endAt(last) }];
}

/** The steps through the one at `index`, with that one cut at the minute `cut`. */
export function stepsThrough(medicine: Medicine, index: number, cut: number, today: Day): Step[] {
  const lastChange = lastChangeOf(medicine.prescription);
  return phasesOf(medicine, today)
    .slice(0, index + 1)
    .flatMap((phase, at) =>
      // An earlier Change has closed it, and its doses are no longer read.
      phase.kind === 'interval' && at < lastChange
        ? phase.step
        : partOf(phase, at < index ? Infinity : cut),
    );
}

/**
 * The last minute of a `step` that takes over from `phase` after the minute `cut`, and starts at `start`.
 * Given as often, it has as many doses as were left. Otherwise it has the whole last day, and at least one dose.
 */
export function lastMinuteTakenOver(phase: Phase, cut: number, step: Step, start: number): number {
  if (phase.last === Infinity) return Infinity;
  if (phase.kind === 'times' && step.kind === 'times') {
    const { dueAt, slotFrom, dosesADay } = timetableOf(step, start);
    const left = phase.end - firstSlotFrom(phase, cut + 1);
    if (dosesADay === phase.timetable.dosesADay) return dueAt(slotFrom(start) + left - 1);
  }
  return Math.max(start, midnightOf(lastDayOf(phase.step) ?? lastDayIn(phase)) + DAY - 1);
}

// To undo a Change, the old step takes over again from the new. That can give it a few doses too many,
// as when it had ended in the morning of its last day. So a step that was cut keeps their number: its
// `until` lies one minute after its last dose, and another for each. No due time is that near.

/** The slot before which `kept` would end, if it took over again from `next`. */
function endTakenBack(kept: TimedPhase, next: Phase): number {
  const { dueAt, slotFrom } = kept.timetable;
  const last = lastMinuteTakenOver(next, next.start - 1, kept.step, dueAt(kept.end));
  return last < Infinity ? slotFrom(last + 1) : Infinity;
}

/** The part of `whole` that is `kept` before `next`, marked so that `uncut` can give back the rest. */
export function markedAsCut(whole: TimedPhase, kept: TimedPhase, next: Phase): Step {
  const left = whole.end - firstSlotFrom(whole, kept.last + 1);
  const tooMany = left < Infinity ? Math.max(0, endTakenBack(kept, next) - kept.end - left) : 0;
  const mark = kept.last + 1 + tooMany;
  return mark < kept.timetable.dueAt(kept.end) ? { ...kept.step, end: endAt(mark) } : kept.step;
}

/** The step that was cut to `kept` for `next`. Null if it wasn't cut, but ran its course. */
export function uncut(kept: TimedPhase, next: Phase): Step | null {
  const tooMany = toMinute(untilOf(kept.step) ?? momentAt(kept.last)) - kept.last - 1;
  const end = endTakenBack(kept, next) - tooMany;
  if (tooMany < 0 || end <= kept.end) return null;
  const last = end < Infinity ? kept.timetable.dueAt(end - 1) : Infinity;
  return { ...kept.step, end: endAt(last) };
}
