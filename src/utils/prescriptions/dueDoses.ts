import { DOSE_WINDOW, LOOK_BACK } from '@/config/limits';
import { dayOf, timeOf, type Day, type WallTime } from '@/utils/basics/dates';
import { dueOf, isMisdated } from '@/utils/model/care';
import { isSameName } from '@/utils/model/careKind';
import type { Medicine } from './medicine';
import { phasesOf, type IntervalPhase, type Phase, type TimedPhase } from './phases';
import { DAY, HOUR, midnightOf, minuteOf, momentAt, toMinute } from './wallClock';

// The doses that a prescription calls for, and what has become of each.

/** A dose that a prescription calls for. Logging it stores `answers`. One at intervals has no time. */
export type DueDose = { day: Day; time: string | null; amount: string | null; answers: string };

type DueTime = DueDose & {
  time: string;
  minute: number;
  offerEnds: number;
  /** The gap from the step's time before, in minutes. */
  spacing: number;
};

export const LONGEST_OFFER = DOSE_WINDOW.hoursAfter * HOUR;

/** A dose is on offer until halfway to the next, for at most 12 hours. */
const endOfOffer = (minute: number, next: number) =>
  minute + Math.min((next - minute) / 2, LONGEST_OFFER);

/** When the dose after a slot is due. `following` is the phase after this one. */
function minuteAfter({ timetable, end }: TimedPhase, slot: number, following?: Phase): number {
  const own = timetable.dueAt(slot + 1);
  if (slot !== end - 1 || following?.kind !== 'times') return own;
  // A Change must not put a dose that has lapsed on offer again.
  return following.step.start ? Math.min(own, following.start) : following.start;
}

function dueTimeOf(phase: TimedPhase, slot: number, following?: Phase): DueTime {
  const minute = phase.timetable.dueAt(slot);
  const answers = momentAt(minute);
  return {
    day: dayOf(answers),
    time: timeOf(answers),
    amount: phase.timetable.amountOf(slot),
    answers,
    minute,
    spacing: phase.timetable.spacingBefore(slot),
    offerEnds: endOfOffer(minute, minuteAfter(phase, slot, following)),
  };
}

export const firstSlotFrom = ({ first, timetable }: TimedPhase, minute: number) =>
  Math.max(first, timetable.slotFrom(minute));

const hasTime = (phase: Phase, minute: number) =>
  phase.kind === 'times' &&
  minute <= phase.last &&
  phase.timetable.dueAt(firstSlotFrom(phase, minute)) === minute;

/** The due times from the minute `from` on, logged or not. Endless if the last step is ongoing. */
export function* dueTimesFrom(
  phases: Phase[],
  from: number,
  to = Infinity,
): Generator<DueTime, undefined> {
  for (const [index, phase] of phases.entries()) {
    // What follows a step at intervals has no dates until that step's doses are logged.
    if (phase.kind === 'interval' && phase.next) return;
    if (phase.kind !== 'times' || phase.last < from || phase.start >= to) continue;
    // If such a dose is dated early, the steps on both sides overlap. A time that they share is due once.
    const overlapped = phases.slice(0, index).filter(({ last }) => last >= phase.start);
    for (let slot = firstSlotFrom(phase, from); slot < phase.end; slot++) {
      const due = dueTimeOf(phase, slot, phases[index + 1]);
      if (due.minute >= to) break;
      if (!overlapped.some((one) => hasTime(one, due.minute))) yield due;
    }
  }
}

/** The due times from the minute `from` up to, but not including, `to`. */
export const dueTimesBetween = (phases: Phase[], from: number, to: number) => [
  ...dueTimesFrom(phases, from, to),
];

export const isLogged = ({ doses }: Medicine, due: Pick<DueTime, 'answers'>) =>
  doses.some(({ answers }) => answers === due.answers);

export const isSkipped = ({ prescription }: Medicine, { answers }: DueTime) =>
  prescription.skipped.includes(answers);

/** The due times that were skipped, and not given after all. */
export const skippedTimes = (medicine: Medicine) =>
  medicine.prescription.skipped.filter((answers) => !isLogged(medicine, { answers }));

export const isPaused = ({ prescription: { pause } }: Medicine, { answers }: DueTime) =>
  pause !== null && answers >= pause.from && answers < pause.to;

const isUnanswered = (medicine: Medicine, due: DueTime) =>
  !isLogged(medicine, due) && !isSkipped(medicine, due) && !isPaused(medicine, due);

export const isTimed = (dose: DueDose): dose is DueTime => dose.time !== null;

export const pendingInterval = (phases: Phase[]) =>
  phases.find((phase): phase is IntervalPhase => phase.kind === 'interval' && phase.next !== null);

/** The next dose at intervals, if there is one. */
export function intervalDose(phases: Phase[]): DueDose | null {
  const phase = pendingInterval(phases);
  if (!phase?.next) return null;
  const { day, answers } = phase.next;
  return { day, time: null, amount: phase.step.amount, answers };
}

/** The dose that `answers` names, if the prescription calls for it and it isn't logged. */
export function unloggedDose(medicine: Medicine, answers: string, today: Day): DueDose | null {
  const phases = phasesOf(medicine, today);
  const due = dueOf(answers).time
    ? !isLogged(medicine, { answers }) &&
      dueTimesBetween(phases, toMinute(answers), toMinute(answers) + 1)[0]
    : intervalDose(phases);
  return due && due.answers === answers ? due : null;
}

/** Whether it is no longer too early for Done. */
export const isOnOffer = (due: DueDose, minute: number) =>
  minute >= (isTimed(due) ? due.minute - DOSE_WINDOW.hoursBefore * HOUR : midnightOf(due.day));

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
  const due = intervalDose(phases);
  if (due) yield due;
}

export const nextDose = (medicine: Medicine, now: WallTime) =>
  openDoses(medicine, now).next().value ?? null;

/** The due times of the last week that lapsed unanswered. Those before the latest pause are let go. */
export function missedDoses(medicine: Medicine, now: WallTime): DueTime[] {
  const minute = minuteOf(now);
  const { pause } = medicine.prescription;
  const resumed = pause && !isMisdated(dayOf(pause.from), now.day) ? toMinute(pause.to) : -Infinity;
  const from = Math.max(minute - LOOK_BACK.days * DAY + 1, resumed);
  return dueTimesBetween(phasesOf(medicine, now.day), from, minute).filter(
    (due) => due.offerEnds <= minute && isUnanswered(medicine, due),
  );
}

/** Whether a dose's time is still to come while the one before is unlogged, so that either could be meant. */
export function isAheadOfUnlogged(medicine: Medicine, due: DueDose, now: WallTime): boolean {
  if (!isTimed(due) || due.minute <= minuteOf(now)) return false;
  const phases = phasesOf(medicine, now.day);
  const before = dueTimesBetween(phases, due.minute - Math.max(due.spacing, DAY), due.minute).at(
    -1,
  );
  return before !== undefined && isUnanswered(medicine, before);
}

/** The first of a phase's times that is on offer and neither logged nor skipped. It may be past its end. */
function firstOpenSlot(medicine: Medicine, phase: TimedPhase, now: WallTime, next?: Phase) {
  const minute = minuteOf(now);
  const isOver = (due: DueTime) =>
    due.offerEnds <= minute || isLogged(medicine, due) || isSkipped(medicine, due);
  let slot = firstSlotFrom(phase, minute - LONGEST_OFFER);
  while (isOver(dueTimeOf(phase, slot, next))) slot++;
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

/** Another prescription that is current and has this name. */
export const currentNamesake = (
  medicines: Medicine[],
  { id, name }: { id?: string; name: string },
  now: WallTime,
) =>
  medicines.find(
    (one) =>
      one.prescription.id !== id && isSameName(one.prescription.name, name) && isCurrent(one, now),
  )?.prescription;
