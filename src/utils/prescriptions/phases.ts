import { addInterval, countIntervals, dayOf, type Day } from '../basics/dates';
import type { Dose } from '../model/care';
import type { AsNeededStep, IntervalStep, Step, TimedStep } from '../model/prescription';
import { minuteGiven, type Medicine } from './medicine';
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

export type IntervalPhase = Span & {
  kind: 'interval';
  step: IntervalStep;
  logged: Dose[];
  /** The day that the interval gives the next dose, and the day that it is due. Null once over. */
  next: { ownDay: Day; day: Day } | null;
  remaining: number;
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

/** `doses` are those that answered a day and that no earlier step has taken. */
function intervalPhase(
  step: IntervalStep,
  start: number,
  doses: Dose[],
  today: Day,
): IntervalPhase {
  const { end, repeat, moved } = step;
  const length = end && 'length' in end ? end.length : Infinity;
  const lastDay = end && 'until' in end ? dayOf(end.until) : null;
  const logged = doses
    .filter(({ answers }) => !lastDay || String(answers) <= lastDay)
    .slice(0, length);
  const latest = logged.at(-1);
  const ownDay = latest ? addInterval(latest.dateGiven, repeat) : dayAt(start);
  const day = moved?.from === ownDay && moved.to > (latest?.dateGiven ?? '') ? moved.to : ownDay;
  const known = { kind: 'interval' as const, step, start, logged };

  if (logged.length === length || (lastDay && day > lastDay)) {
    // A last dose that was skipped still marks where the next step starts.
    const isSkipped = day !== ownDay && logged.length < length;
    const last = latest && !isSkipped ? minuteGiven(latest) : midnightOf(ownDay) + DAY / 2;
    return { ...known, next: null, remaining: 0, last };
  }

  const next = { ownDay, day };
  if (!end) return { ...known, next, remaining: Infinity, last: Infinity };
  const soonest = day > today ? day : today;
  const remaining = lastDay ? 1 + countIntervals(soonest, lastDay, repeat) : length - logged.length;
  const finalDay = addInterval(soonest, repeat, remaining - 1);
  // 999 doses, years apart, run off the calendar.
  return { ...known, next, remaining, last: midnightOf(finalDay) + DAY / 2 || Infinity };
}

function asNeededPhase(step: AsNeededStep, start: number): AsNeededPhase {
  const { end } = step;
  if (!end) return { kind: 'asNeeded', step, start, last: Infinity };
  const last =
    'until' in end ? toMinute(end.until) : midnightOf(dayAt(start)) + end.length * DAY - 1;
  return { kind: 'asNeeded', step, start, last };
}

/** Each step starts where it says, or else after the last dose of the step before. */
export function phasesOf({ prescription, doses }: Medicine, today: Day): Phase[] {
  const phases: Phase[] = [];
  let unclaimed = doses.filter(({ answers }) => answers !== null && answers === dayOf(answers));
  for (const step of prescription.steps) {
    const after = phases.at(-1)?.last ?? Infinity;
    if (!step.start && after === Infinity) break;
    const start = step.start ? toMinute(step.start) : startAfter(step, after);
    if (step.start) unclaimed = unclaimed.filter(({ answers }) => String(answers) >= dayAt(start));

    if (step.kind === 'times') phases.push(timedPhase(step, start));
    else if (step.kind === 'asNeeded') phases.push(asNeededPhase(step, start));
    else {
      const phase = intervalPhase(step, start, unclaimed, today);
      unclaimed = unclaimed.filter((dose) => !phase.logged.includes(dose));
      phases.push(phase);
    }
  }
  return phases;
}
