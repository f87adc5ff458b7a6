import { LIMITS } from '@/config/limits';
import { addInterval, countIntervals, dayOf, later, type Day } from '@/utils/basics/dates';
import type { Dose } from '@/utils/model/care';
import {
  lengthOf,
  untilOf,
  type IntervalStep,
  type Prescription,
  type Step,
} from '@/utils/model/prescription';
import { minuteGiven } from './medicine';
import { dayAt, noonOf } from './wallClock';

/** Where a step lies. */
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

const END_OF_CALENDAR = `${LIMITS.years.max}-12-31`;

export const lastDayOf = (step: Step): Day | null => untilOf(step)?.slice(0, 10) ?? null;

/** A dose that would be due or overdue during a pause is due on the day that it ends. */
export const afterPause = (day: Day, pause: Bounds['pause'], today: Day) =>
  pause && later(day, today) >= dayOf(pause.from) ? later(day, dayOf(pause.to)) : day;

function nextAfter(
  latest: Dose | undefined,
  step: IntervalStep,
  bounds: Bounds,
  today: Day,
): NextDose {
  const { repeat, moved } = step;
  const ownDay = latest ? addInterval(latest.dateGiven, repeat) : dayAt(bounds.start);
  const isMoved = moved?.from === ownDay && moved.to > (latest?.dateGiven ?? '');
  const day = afterPause(isMoved ? moved.to : ownDay, bounds.pause, today);
  return { ownDay, day, answers: later(ownDay, bounds.answersFrom) };
}

/** `doses` are those that answer a day and that no earlier step has taken. */
export function intervalPhase(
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
