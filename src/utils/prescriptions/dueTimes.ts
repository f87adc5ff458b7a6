import { DOSE_WINDOW } from '@/config/limits';
import type { Day } from '@/utils/basics/dates';
import type { Medicine } from './medicine';
import type { Phase, TimedPhase } from './phases';
import { HOUR, momentAt, wallTimeAt } from './wallClock';

// The due times of steps at set times, and what has become of each.

export type DueTime = {
  day: Day;
  time: string;
  amount: string | null;
  /** What a dose stores to answer it. */
  answers: string;
  minute: number;
  offerEnds: number;
  /** The gap from the step's time before, in minutes. */
  spacing: number;
};

export const LONGEST_OFFER = DOSE_WINDOW.hoursAfter * HOUR;

/** A dose is on offer until halfway to the next, for at most 12 hours. */
export const endOfOffer = (minute: number, next: number) =>
  minute + Math.min((next - minute) / 2, LONGEST_OFFER);

/** When the dose after a slot is due. `following` is the phase after this one. */
function minuteAfter({ timetable, end }: TimedPhase, slot: number, following?: Phase): number {
  const own = timetable.minuteOf(slot + 1);
  if (slot !== end - 1 || following?.kind !== 'times') return own;
  // A Change must not put a dose that has lapsed on offer again.
  return following.step.start ? Math.min(own, following.start) : following.start;
}

export function dueTimeOf(phase: TimedPhase, slot: number, following?: Phase): DueTime {
  const minute = phase.timetable.minuteOf(slot);
  const answers = momentAt(minute);
  return {
    ...wallTimeAt(minute),
    amount: phase.timetable.amountOf(slot),
    answers,
    minute,
    spacing: phase.timetable.spacingBefore(slot),
    offerEnds: endOfOffer(minute, minuteAfter(phase, slot, following)),
  };
}

export const firstSlotFrom = ({ first, timetable }: TimedPhase, minute: number) =>
  Math.max(first, timetable.slotFrom(minute));

/** The due times from the minute `from` on, logged or not. Endless if the last step is ongoing. */
export function* dueTimesFrom(phases: Phase[], from: number): Generator<DueTime, undefined> {
  for (const [index, phase] of phases.entries()) {
    // What follows a step at intervals has no dates until that step's doses are logged.
    if (phase.kind === 'interval' && phase.next) return;
    if (phase.kind !== 'times') continue;
    for (let slot = firstSlotFrom(phase, from); slot < phase.end; slot++) {
      yield dueTimeOf(phase, slot, phases[index + 1]);
    }
  }
}

/** The due times from the minute `from` up to, but not including, `to`. */
export function dueTimesBetween(phases: Phase[], from: number, to: number): DueTime[] {
  const times: DueTime[] = [];
  for (const due of dueTimesFrom(phases, from)) {
    if (due.minute >= to) break;
    times.push(due);
  }
  return times;
}

export const isLogged = ({ doses }: Medicine, due: Pick<DueTime, 'answers'>) =>
  doses.some(({ answers }) => answers === due.answers);

export const isSkipped = ({ prescription }: Medicine, { answers }: DueTime) =>
  prescription.skipped.includes(answers);

/** The due times that were skipped, and not given after all. */
export const skippedTimes = (medicine: Medicine) =>
  medicine.prescription.skipped.filter((answers) => !isLogged(medicine, { answers }));

export const isPaused = ({ prescription: { pause } }: Medicine, { answers }: DueTime) =>
  pause !== null && answers >= pause.from && answers < pause.to;

export const isUnanswered = (medicine: Medicine, due: DueTime) =>
  !isLogged(medicine, due) && !isSkipped(medicine, due) && !isPaused(medicine, due);
