import { DOSE_WINDOW } from '../../config/limits';
import { dayOf, timeOf, type Day, type WallTime } from '../basics/dates';
import type { Prescription } from '../model/prescription';
import { minuteGiven, type Medicine } from './medicine';
import { phasesOf, type IntervalPhase, type Phase, type TimedPhase } from './phases';
import { DAY, HOUR, midnightOf, minuteOf, momentAt, toMinute } from './wallClock';

/** A dose that a prescription calls for. Logging it stores `answers`. One at intervals has no time. */
export type DueDose = { day: Day; time: string | null; amount: string | null; answers: string };

export type TimedDose = DueDose & {
  time: string;
  minute: number;
  /** Halfway to the next, or 12 hours on. */
  offerEnds: number;
};

const LONGEST_OFFER = DOSE_WINDOW.hoursAfter * HOUR;

export const isTimed = (dose: DueDose): dose is TimedDose => dose.time !== null;

/** `following` is the phase after this one. */
export function timedDose(
  { timetable, end }: Pick<TimedPhase, 'timetable' | 'end'>,
  slot: number,
  following?: Phase,
): TimedDose {
  const minute = timetable.minuteOf(slot);
  const isHandedOver = slot === end - 1 && following?.kind === 'times';
  const next = isHandedOver ? following.start : timetable.minuteOf(slot + 1);
  const answers = momentAt(minute);
  return {
    day: dayOf(answers),
    time: timeOf(answers),
    amount: timetable.amountOf(slot),
    answers,
    minute,
    offerEnds: minute + Math.min((next - minute) / 2, LONGEST_OFFER),
  };
}

/** The due times from the minute `from` on, logged or not. Endless if the last step is ongoing. */
function* timedDosesFrom(phases: Phase[], from: number): Generator<TimedDose, undefined> {
  for (const [index, phase] of phases.entries()) {
    // What follows a step at intervals has no dates until that step's doses are logged.
    if (phase.kind === 'interval' && phase.next) return;
    if (phase.kind !== 'times') continue;
    for (
      let slot = Math.max(phase.first, phase.timetable.slotFrom(from));
      slot < phase.end;
      slot++
    ) {
      yield timedDose(phase, slot, phases[index + 1]);
    }
  }
}

/** Up to `count` due times before the minute `to`, and as many from it on. */
export function timedDosesAround(phases: Phase[], to: number, count: number) {
  const before = phases.flatMap((phase, index) => {
    if (phase.kind !== 'times') return [];
    const end = Math.min(phase.end, phase.timetable.slotFrom(to));
    const first = Math.max(phase.first, end - count);
    return Array.from({ length: end - first }, (_, n) =>
      timedDose(phase, first + n, phases[index + 1]),
    );
  });
  const after: TimedDose[] = [];
  for (const dose of timedDosesFrom(phases, to)) if (after.push(dose) === count) break;
  return { before: before.slice(-count), after };
}

export const isLogged = ({ doses }: Medicine, due: DueDose) =>
  doses.some(({ answers }) => answers === due.answers);

export const isSkipped = ({ skipped }: Prescription, { answers }: DueDose) =>
  skipped.includes(answers);

const isPaused = ({ pause }: Prescription, { answers }: DueDose) =>
  pause !== null && answers >= pause.from && answers < pause.to;

/** Whether a due time has been neither logged, skipped nor paused. */
export const isUnanswered = (medicine: Medicine, due: DueDose) =>
  !isLogged(medicine, due) &&
  !isSkipped(medicine.prescription, due) &&
  !isPaused(medicine.prescription, due);

/** Like `timedDosesFrom`, but it leaps over a pause, however long. */
function* unpausedFrom(prescription: Prescription, phases: Phase[], from: number) {
  for (const dose of timedDosesFrom(phases, from)) {
    if (prescription.pause && isPaused(prescription, dose)) {
      return yield* timedDosesFrom(phases, toMinute(prescription.pause.to));
    }
    yield dose;
  }
}

export const pendingInterval = (phases: Phase[]) =>
  phases.find((phase): phase is IntervalPhase => phase.kind === 'interval' && phase.next !== null);

export function intervalDose({ step, next, start }: IntervalPhase): DueDose | null {
  if (!next) return null;
  // A dose counts for a step only if it answers one of that step's days.
  const firstDay = dayOf(momentAt(start));
  const answers = next.ownDay > firstDay ? next.ownDay : firstDay;
  return { day: next.day, time: null, amount: step.amount, answers };
}

/** The doses still to be given, from the one on offer. Everything that says what is due asks here. */
export function* openDoses(medicine: Medicine, now: WallTime): Generator<DueDose, undefined> {
  if (medicine.prescription.state === 'finished') return;
  const phases = phasesOf(medicine, now.day);
  const minute = minuteOf(now);
  for (const dose of unpausedFrom(medicine.prescription, phases, minute - LONGEST_OFFER)) {
    if (dose.offerEnds > minute && isUnanswered(medicine, dose)) yield dose;
  }
  const pending = pendingInterval(phases);
  const dose = pending && intervalDose(pending);
  if (dose) yield dose;
}

export const nextDose = (medicine: Medicine, now: WallTime) =>
  openDoses(medicine, now).next().value ?? null;

/** The due times of the last 24 hours that went by with no dose. */
export function missedDoses(medicine: Medicine, now: WallTime): TimedDose[] {
  const minute = minuteOf(now);
  const missed: TimedDose[] = [];
  for (const dose of timedDosesFrom(phasesOf(medicine, now.day), minute - DAY + 1)) {
    if (dose.offerEnds > minute) break;
    if (isUnanswered(medicine, dose)) missed.push(dose);
  }
  return missed;
}

/** The phases that still call for a dose or allow one, the one under way first. A pause ends none. */
export function phasesAhead(medicine: Medicine, now: WallTime): Phase[] {
  const phases = phasesOf(medicine, now.day);
  const minute = minuteOf(now);
  const first = phases.findIndex((phase, index) => {
    if (phase.kind === 'interval') return phase.next !== null;
    if (phase.kind === 'asNeeded') return phase.last >= minute;
    return firstOpenSlot(medicine, phase, minute, phases[index + 1]) < phase.end;
  });
  return first < 0 ? [] : phases.slice(first);
}

/** The first of a phase's times that is on offer and neither logged nor skipped. It may be past its end. */
export function firstOpenSlot(
  medicine: Medicine,
  phase: TimedPhase,
  minute: number,
  following?: Phase,
) {
  for (
    let slot = Math.max(phase.first, phase.timetable.slotFrom(minute - LONGEST_OFFER));
    ;
    slot++
  ) {
    const dose = timedDose(phase, slot, following);
    const isOver =
      dose.offerEnds <= minute ||
      isLogged(medicine, dose) ||
      isSkipped(medicine.prescription, dose);
    if (!isOver) return slot;
  }
}

/** Reminders have nothing to do with it. One with no step is current on the owner's word. */
export function isCurrent(medicine: Medicine, now: WallTime): boolean {
  const { state, steps } = medicine.prescription;
  if (state === 'finished' || state === 'unknown') return false;
  return steps.length === 0 || phasesAhead(medicine, now).length > 0;
}

/** What Done does for the next dose: log it, or open its form where one tap could be a mistake. */
export function doneAction(medicine: Medicine, due: DueDose, now: WallTime): 'log' | 'form' | null {
  const { prescription, latest } = medicine;
  const minute = minuteOf(now);
  const opens = isTimed(due) ? due.minute - DOSE_WINDOW.hoursBefore * HOUR : midnightOf(due.day);
  if (minute < opens) return null;
  if (prescription.amountsToCheck) return 'form';
  if (!isTimed(due)) return latest?.dateGiven === now.day ? 'form' : 'log';
  if (minute >= due.minute) return 'log';

  const [previous] = timedDosesAround(phasesOf(medicine, now.day), due.minute, 1).before;
  const isTooSoon = latest !== null && minute - minuteGiven(latest) < DOSE_WINDOW.hoursApart * HOUR;
  return isTooSoon || (previous && isUnanswered(medicine, previous)) ? 'form' : 'log';
}
