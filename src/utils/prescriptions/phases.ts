import { addDays, type Day } from '@/utils/basics/dates';
import { dueOf } from '@/utils/model/care';
import type { AsNeededStep, Step, TimedStep } from '@/utils/model/prescription';
import { intervalPhase, lastDayOf, type IntervalPhase } from './intervalPhase';
import { lastChangeOf, type Medicine } from './medicine';
import { startAfter, timetableOf, type Timetable } from './timetable';
import { DAY, dayAt, startOfDay, toMinute } from './wallClock';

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

function timedPhase(step: TimedStep, from: number): TimedPhase {
  const timetable = timetableOf(step, from);
  const first = timetable.slotFrom(from);
  const start = timetable.minuteOf(first);
  if (!step.end)
    return { kind: 'times', step, timetable, first, start, end: Infinity, last: Infinity };
  // A length counts whole days' doses, whichever of the first day's it starts with.
  const countIn = (days: number) =>
    timetable.slotFrom(startOfDay(start) + days * DAY) - timetable.slotFrom(startOfDay(start));
  const end =
    'length' in step.end
      ? first + countIn(step.end.length)
      : Math.max(first, timetable.slotFrom(toMinute(step.end.until) + 1));
  return { kind: 'times', step, timetable, first, start, end, last: timetable.minuteOf(end - 1) };
}

function asNeededPhase(step: AsNeededStep, start: number): AsNeededPhase {
  const { end } = step;
  if (!end) return { kind: 'asNeeded', step, start, last: Infinity };
  const last = 'until' in end ? toMinute(end.until) : startOfDay(start) + end.length * DAY - 1;
  return { kind: 'asNeeded', step, start, last };
}

/** The last day of a phase that has an end. */
export const lastDayIn = (phase: Phase): Day =>
  (phase.kind === 'interval' && lastDayOf(phase.step)) || dayAt(phase.last);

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
  const lastChange = lastChangeOf(prescription);
  for (const [index, step] of prescription.steps.entries()) {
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
        isClosed: index < lastChange,
        continues: step.start !== null && before?.kind === 'interval',
      };
      const phase = intervalPhase(step, bounds, unclaimed, today);
      const claimed = new Set(phase.logged);
      unclaimed = unclaimed.filter((dose) => !claimed.has(dose));
      phases.push(phase);
    }
  }
  return phases;
}
