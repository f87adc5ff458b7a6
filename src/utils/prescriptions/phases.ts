import { LIMITS } from '@/config/limits';
import { addDays, addInterval, countIntervals, dayOf, later, type Day } from '@/utils/basics/dates';
import { dueOf, type Dose } from '@/utils/model/care';
import {
  lengthOf,
  untilOf,
  type AsNeededStep,
  type IntervalStep,
  type Prescription,
  type Step,
  type TimedStep,
} from '@/utils/model/prescription';
import { lastChangeOf, minuteGiven, type Medicine } from './medicine';
import { startAfter, timetableOf, type Timetable } from './timetable';
import { DAY, dayAt, noonOf, startOfDay, toMinute } from './wallClock';

// A phase is a step with its place on the calendar worked out.

/** In minutes. `last` is the last dose's, as far as it can be foreseen, and Infinity if ongoing. */
type Span = { start: number; last: number };

/** Its due times are the timetable's slots from `first` up to, but not including, `end`. */
export type TimedPhase = Span & {
  kind: 'times';
  step: TimedStep;
  timetable: Timetable;
  first: number;
  end: number;
};

type AsNeededPhase = Span & { kind: 'asNeeded'; step: AsNeededStep };

/** Where a step at intervals lies. */
type Bounds = {
  start: number;
  /** A dose is the step's own only if it answers a day from this one on. */
  answersFrom: Day;
  pause: Prescription['pause'];
  /** A Change has ended it, whatever is logged. */
  isClosed: boolean;
  /** A Change cut it from the step at intervals before, whose last dose it counts from. */
  continues: boolean;
};

/** `ownDay` is the day that the interval gives, and `day` is where Skip, Change date or a pause put it. */
type NextDose = { ownDay: Day; day: Day; answers: Day };

export type IntervalPhase = Bounds & {
  kind: 'interval';
  step: IntervalStep;
  /** All of its doses if the step has an end, and else at least the latest. */
  logged: Dose[];
  /** The dose that the next is counted from. */
  latest: Dose | undefined;
  /** Null once it is over. */
  next: NextDose | null;
  remaining: number;
  last: number;
};

export type Phase = TimedPhase | IntervalPhase | AsNeededPhase;

const END_OF_CALENDAR = `${LIMITS.years.max}-12-31`;

export const lastDayOf = (step: Step): Day | null => untilOf(step)?.slice(0, 10) ?? null;

/** A dose that would be due or overdue during a pause is due on the day that it ends. */
export const afterPause = (day: Day, pause: Bounds['pause'], today: Day) =>
  pause && later(day, today) >= dayOf(pause.from) ? later(day, dayOf(pause.to)) : day;

function nextAfter(latest: Dose | undefined, step: IntervalStep, bounds: Bounds, today: Day) {
  const { repeat, moved } = step;
  const ownDay = latest ? addInterval(latest.dateGiven, repeat) : dayAt(bounds.start);
  const isMoved = moved?.from === ownDay && moved.to > (latest?.dateGiven ?? '');
  const day = afterPause(isMoved ? moved.to : ownDay, bounds.pause, today);
  return { ownDay, day, answers: later(ownDay, bounds.answersFrom) };
}

/** `doses` are those that answer a day and that no earlier step has taken. */
function intervalPhase(
  step: IntervalStep,
  bounds: Bounds,
  doses: Dose[],
  today: Day,
): IntervalPhase {
  const { repeat } = step;
  const length = lengthOf(step) ?? Infinity;
  const lastDay = lastDayOf(step);
  const isPastEnd = (day: Day) => lastDay !== null && day > lastDay;
  const isEarlier = ({ answers }: Dose) => String(answers) < bounds.answersFrom;
  const logged = doses
    .filter((dose) => !bounds.isClosed && !isEarlier(dose) && !isPastEnd(String(dose.answers)))
    .slice(0, length);
  const latest = doses
    .filter((dose) => dose === logged.at(-1) || (bounds.continues && isEarlier(dose)))
    .at(-1);
  const next = nextAfter(latest, step, bounds, today);
  const phase = { kind: 'interval' as const, step, ...bounds, logged, latest };
  const over = { ...phase, next: null, remaining: 0 };

  if (bounds.isClosed) return { ...over, last: noonOf(lastDay ?? bounds.answersFrom) };
  if (logged.length === length || isPastEnd(next.answers))
    return { ...over, last: latest ? minuteGiven(latest) : noonOf(next.ownDay) };
  // A last dose that was skipped still marks where the next step starts.
  if (isPastEnd(next.day)) return { ...over, last: noonOf(next.ownDay) };

  const soonest = later(next.day, today);
  const fitting = 1 + countIntervals(soonest, lastDay ?? END_OF_CALENDAR, repeat);
  const remaining = lastDay ? fitting : length - logged.length;
  const last = remaining > fitting ? Infinity : noonOf(addInterval(soonest, repeat, remaining - 1));
  return { ...phase, next, remaining, last };
}

export function timedPhase(step: TimedStep, from: number): TimedPhase {
  const timetable = timetableOf(step, from);
  const first = timetable.slotFrom(from);
  const start = timetable.dueAt(first);
  if (!step.end)
    return { kind: 'times', step, timetable, first, start, end: Infinity, last: Infinity };
  // A length counts whole days' doses, whichever of the first day's it starts with.
  const countIn = (days: number) =>
    timetable.slotFrom(startOfDay(start) + days * DAY) - timetable.slotFrom(startOfDay(start));
  const end =
    'length' in step.end
      ? first + countIn(step.end.length)
      : Math.max(first, timetable.slotFrom(toMinute(step.end.until) + 1));
  return { kind: 'times', step, timetable, first, start, end, last: timetable.dueAt(end - 1) };
}

function asNeededPhase(step: AsNeededStep, start: number): AsNeededPhase {
  const { end } = step;
  if (!end) return { kind: 'asNeeded', step, start, last: Infinity };
  const last = 'until' in end ? toMinute(end.until) : startOfDay(start) + end.length * DAY - 1;
  return { kind: 'asNeeded', step, start, last };
}

export function hasNoDose(phase: Phase): boolean {
  if (phase.kind === 'times') return phase.end === phase.first;
  return phase.kind === 'interval' ? !phase.next && !phase.latest : phase.last < phase.start;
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
    const start = step.start ? toMinute(step.start) : startAfter(step, after, before?.step);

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

/** The phase in which a minute lies: the last that has started by then, or else the first. */
export const phaseAt = (phases: Phase[], minute: number) =>
  phases.filter(({ start }) => start <= minute).at(-1) ?? phases[0];
