import { addDays, addInterval, type Day } from '@/utils/basics/dates';
import { dueOf } from '@/utils/model/care';
import type { AsNeededStep, Step, TimedStep } from '@/utils/model/prescription';
import { intervalPhase, lastDayOf, type IntervalPhase } from './intervalPhase';
import type { Medicine } from './medicine';
import { timetableOf, type Timetable } from './timetable';
import { DAY, dayAt, midnightOf, toMinute } from './wallClock';

// A phase is a step with its place on the calendar worked out.

/** In minutes. `last` is the last dose's, as far as it can be foreseen, and Infinity if ongoing. */
type Span = { start: number; last: number };

/** Its due times are the timetable's from `first` up to, but not including, `end`. */
export type TimedPhase = Span & {
  kind: 'times';
  step: TimedStep;
  timetable: Timetable;
  first: number;
  end: number;
};

type AsNeededPhase = Span & { kind: 'asNeeded'; step: AsNeededStep };

export type Phase = TimedPhase | IntervalPhase | AsNeededPhase;

/** When a step starts that follows a dose at `minute`. */
export function startAfter(step: Step, minute: number): number {
  if (step.kind === 'asNeeded') return minute + 1;
  if (step.kind === 'interval') return midnightOf(addInterval(dayAt(minute), step.repeat));
  const timetable = timetableOf(step, minute);
  const slot = step.everyDays === 1 ? timetable.slotAfterDose(minute) : step.times.length;
  return timetable.minuteOf(slot);
}

function timedPhase(step: TimedStep, from: number): TimedPhase {
  const timetable = timetableOf(step, from);
  const first = timetable.slotFrom(from);
  const start = timetable.minuteOf(first);
  if (!step.end)
    return { kind: 'times', step, timetable, first, start, end: Infinity, last: Infinity };
  const end =
    'length' in step.end
      ? first + timetable.countIn(step.end.length)
      : Math.max(first, timetable.slotFrom(toMinute(step.end.until) + 1));
  return { kind: 'times', step, timetable, first, start, end, last: timetable.minuteOf(end - 1) };
}

function asNeededPhase(step: AsNeededStep, start: number): AsNeededPhase {
  const { end } = step;
  if (!end) return { kind: 'asNeeded', step, start, last: Infinity };
  const last =
    'until' in end ? toMinute(end.until) : midnightOf(dayAt(start)) + end.length * DAY - 1;
  return { kind: 'asNeeded', step, start, last };
}

/** The first day that a step's doses can answer, which keeps them apart from those of the steps before. */
function answersFrom(step: Step, start: number, before: Phase | undefined): Day {
  if (step.start || !before) return dayAt(start);
  if (before.kind !== 'interval') return addDays(dayAt(before.last), 1);
  const lastDay = lastDayOf(before.step);
  return lastDay ? addDays(lastDay, 1) : before.answersFrom;
}

/** Each step starts where it says, or else after the last dose of the step before. */
export function phasesOf({ prescription, doses }: Medicine, today: Day): Phase[] {
  const phases: Phase[] = [];
  let unclaimed = doses.filter(({ answers }) => answers !== null && !dueOf(answers).time);
  for (const step of prescription.steps) {
    const before = phases.at(-1);
    const after = before?.last ?? Infinity;
    if (!step.start && after === Infinity) break;
    const start = step.start ? toMinute(step.start) : startAfter(step, after);

    if (step.kind === 'times') phases.push(timedPhase(step, start));
    else if (step.kind === 'asNeeded') phases.push(asNeededPhase(step, start));
    else {
      const bounds = {
        start,
        answersFrom: answersFrom(step, start, before),
        pause: prescription.pause,
      };
      const phase = intervalPhase(step, bounds, unclaimed, today);
      const claimed = new Set(phase.logged);
      unclaimed = unclaimed.filter((dose) => !claimed.has(dose));
      phases.push(phase);
    }
  }
  return phases;
}
