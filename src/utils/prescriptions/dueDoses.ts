import type { Day, WallTime } from '@/utils/basics/dates';
import {
  dueTimeOf,
  dueTimesBetween,
  dueTimesFrom,
  firstSlotFrom,
  isLogged,
  isPaused,
  isSkipped,
  isUnanswered,
  LONGEST_OFFER,
  type DueTime,
} from './dueTimes';
import type { IntervalPhase } from './intervalPhase';
import type { Medicine } from './medicine';
import { phasesOf, type Phase, type TimedPhase } from './phases';
import { DAY, minuteOf, toMinute } from './wallClock';

/** A dose that a prescription calls for. Logging it stores `answers`. One at intervals has no time. */
export type DueDose = { day: Day; time: string | null; amount: string | null; answers: string };

export const isTimed = (dose: DueDose): dose is DueTime => dose.time !== null;

export const pendingInterval = (phases: Phase[]) =>
  phases.find((phase): phase is IntervalPhase => phase.kind === 'interval' && phase.next !== null);

export const intervalDose = ({ step, next }: IntervalPhase): DueDose | null =>
  next && { day: next.day, time: null, amount: step.amount, answers: next.answers };

/** Like `dueTimesFrom`, but it leaps over a pause, however long. */
function* unpausedFrom(medicine: Medicine, phases: Phase[], from: number) {
  const { pause } = medicine.prescription;
  for (const due of dueTimesFrom(phases, from)) {
    if (pause && isPaused(medicine, due)) return yield* dueTimesFrom(phases, toMinute(pause.to));
    yield due;
  }
}

/** The doses still to be given, from the one on offer. Everything that says what is due asks here. */
export function* openDoses(medicine: Medicine, now: WallTime): Generator<DueDose, undefined> {
  if (medicine.prescription.state === 'finished') return;
  const phases = phasesOf(medicine, now.day);
  const minute = minuteOf(now);
  for (const due of unpausedFrom(medicine, phases, minute - LONGEST_OFFER)) {
    if (due.offerEnds > minute && isUnanswered(medicine, due)) yield due;
  }
  const pending = pendingInterval(phases);
  const due = pending && intervalDose(pending);
  if (due) yield due;
}

export const nextDose = (medicine: Medicine, now: WallTime) =>
  openDoses(medicine, now).next().value ?? null;

/** The due times of the last 24 hours that went by with no dose. */
export function missedDoses(medicine: Medicine, now: WallTime): DueTime[] {
  const minute = minuteOf(now);
  return dueTimesBetween(phasesOf(medicine, now.day), minute - DAY + 1, minute).filter(
    (due) => due.offerEnds <= minute && isUnanswered(medicine, due),
  );
}

/** The first of a phase's times that is on offer and neither logged nor skipped. It may be past its end. */
export function firstOpenSlot(
  medicine: Medicine,
  phase: TimedPhase,
  now: WallTime,
  following?: Phase,
): number {
  const minute = minuteOf(now);
  const isOver = (due: DueTime) =>
    due.offerEnds <= minute || isLogged(medicine, due) || isSkipped(medicine, due);
  let slot = firstSlotFrom(phase, minute - LONGEST_OFFER);
  while (isOver(dueTimeOf(phase, slot, following))) slot++;
  return slot;
}

/** The phases that still call for a dose or allow one, the one under way first. A pause ends none. */
export function phasesAhead(medicine: Medicine, now: WallTime): Phase[] {
  const phases = phasesOf(medicine, now.day);
  const first = phases.findIndex((phase, index) => {
    if (phase.kind === 'interval') return phase.next !== null;
    if (phase.kind === 'asNeeded') return phase.last >= minuteOf(now);
    return firstOpenSlot(medicine, phase, now, phases[index + 1]) < phase.end;
  });
  return first < 0 ? [] : phases.slice(first);
}

/** Reminders have nothing to do with it. One with no step is current on the owner's word. */
export function isCurrent(medicine: Medicine, now: WallTime): boolean {
  const { state, steps } = medicine.prescription;
  if (state === 'finished' || state === 'unknown') return false;
  return steps.length === 0 || phasesAhead(medicine, now).length > 0;
}

/** The step under way, if that is given as needed. */
export function asNeededStep(medicine: Medicine, now: WallTime) {
  const step = phasesAhead(medicine, now)[0]?.step;
  return step?.kind === 'asNeeded' && isCurrent(medicine, now) ? step : null;
}

export const isFinished = (medicine: Medicine, now: WallTime) =>
  medicine.prescription.state !== 'unknown' && !isCurrent(medicine, now);
