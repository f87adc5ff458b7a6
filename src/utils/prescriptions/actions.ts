import { LIMITS } from '@/config/limits';
import {
  addDays,
  dayAfterSkip,
  dayOf,
  earlier,
  later,
  type Day,
  type WallTime,
} from '@/utils/basics/dates';
import { isMisdated } from '@/utils/model/care';
import type { Prescription } from '@/utils/model/prescription';
import {
  dueTimesBetween,
  isTimed,
  missedDoses,
  nextDose,
  pendingInterval,
  type DueDose,
} from './dueDoses';
import type { Medicine } from './medicine';
import { afterPause, lastDayOf, phasesOf } from './phases';
import { dayAt, momentAt, momentOf, toMinute } from './wallClock';

// What Skip, Change date, Pause and Resume make of a prescription. None of them touches a dose.

/** The step at intervals whose dose is the next one, if it is. */
function dueInterval(medicine: Medicine, now: WallTime) {
  const due = nextDose(medicine, now);
  return due && !isTimed(due) ? pendingInterval(phasesOf(medicine, now.day)) : undefined;
}

/** The days to which the next dose at intervals can be moved. Null if there are none. */
export function daysToMoveTo(medicine: Medicine, now: WallTime) {
  const phase = dueInterval(medicine, now);
  if (!phase) return null;
  const soonest = medicine.latest ? later(addDays(medicine.latest.dateGiven, 1), now.day) : now.day;
  const min = afterPause(soonest, phase.pause, now.day);
  const max = lastDayOf(phase.step) ?? undefined;
  return max && max < min ? null : { min, max };
}

export function movedTo(medicine: Medicine, to: Day, now: WallTime): Prescription {
  const { prescription } = medicine;
  const phase = pendingInterval(phasesOf(medicine, now.day));
  if (!phase?.next) return prescription;
  const step = { ...phase.step, moved: { from: phase.next.ownDay, to, on: now.day } };
  const steps = prescription.steps.map((one) => (one === phase.step ? step : one));
  return { ...prescription, steps };
}

/** Adds due times to those that are skipped, of which there is room for the latest. */
function withSkipped(prescription: Prescription, times: string[]): Prescription {
  const all = [...new Set([...prescription.skipped, ...times])].sort();
  return { ...prescription, skipped: all.slice(-LIMITS.skippedDoses) };
}

/** Leaves out one dose. */
export function skipped(medicine: Medicine, due: DueDose, now: WallTime): Prescription {
  const phase = !isTimed(due) && pendingInterval(phasesOf(medicine, now.day));
  if (!phase) return withSkipped(medicine.prescription, [due.answers]);
  const countedFrom = phase.latest?.dateGiven ?? dayAt(phase.start);
  return movedTo(medicine, dayAfterSkip(due.day, now.day, countedFrom, phase.step.repeat), now);
}

/** The day on which a running pause ends. One that a wrong clock dated ahead is not running. */
export const pausedUntil = ({ pause }: Prescription, now: WallTime) =>
  pause && pause.to > momentOf(now) && !isMisdated(dayOf(pause.from), now.day)
    ? dayOf(pause.to)
    : null;

/** There is room for one pause, so what an earlier one left out stays left out, as skips. */
function withPause(medicine: Medicine, from: string, to: string, today: Day): Prescription {
  const { prescription } = medicine;
  const { from: began = from, to: ended = from } = prescription.pause ?? {};
  const phases = phasesOf(medicine, today);
  const leftOut = dueTimesBetween(phases, toMinute(began), toMinute(earlier(ended, from)));
  const times = leftOut.map(({ answers }) => answers);
  return { ...withSkipped(prescription, times), pause: { from, to } };
}

/** Nothing is due from the dose on offer until the morning of `day`. */
export function paused(medicine: Medicine, day: Day, now: WallTime): Prescription {
  const { prescription } = medicine;
  const to = `${day}T00:00`;
  const running = pausedUntil(prescription, now) && prescription.pause?.from;
  const from = earlier(momentOf(now), running || (nextDose(medicine, now)?.answers ?? to));
  return withPause(medicine, from, to, now.day);
}

/**
 * For when reminders begin again. The time since `endedOn` becomes a pause. If it never ended, and only
 * the reminders did, a pause of one minute with no dose in it marks where Home starts to count again.
 */
export function withNoneMissed(medicine: Medicine, endedOn: Day | null, now: WallTime) {
  const last = missedDoses(medicine, now).at(-1);
  if (!last) return medicine.prescription;
  const afterLast = momentAt(last.minute + 1);
  const from = endedOn ? earlier(`${endedOn}T00:00`, afterLast) : afterLast;
  return withPause(medicine, from, momentAt(last.minute + 2), now.day);
}

/** Undoes Stop reminding or, failing that, a pause, skips and a moved date. Null if none applies. */
export function resumed(medicine: Medicine, now: WallTime): Prescription | null {
  const { prescription } = medicine;
  const { state, pause } = prescription;
  if (state === 'unknown') return null;
  if (state !== 'reminding')
    return {
      ...withNoneMissed(medicine, prescription.finishedOn, now),
      state: 'reminding',
      finishedOn: null,
    };

  const isPausedNow = pausedUntil(prescription, now) !== null;
  const steps = prescription.steps.map((step) =>
    step.kind === 'interval' ? { ...step, moved: null } : step,
  );
  const bare = { ...prescription, steps, pause: isPausedNow ? null : pause, skipped: [] };
  const due = nextDose({ ...medicine, prescription: bare }, now);
  const shown = nextDose(medicine, now);
  if (!isPausedNow && due?.answers === shown?.answers && due?.day === shown?.day) return null;

  // What was left out before that dose stays left out, and doesn't read as missed.
  const since = due && isTimed(due) ? due.answers : momentOf(now);
  const to = earlier(since, momentOf(now));
  const ended = pause && pause.from < to ? { from: pause.from, to } : null;
  return {
    ...bare,
    skipped: prescription.skipped.filter((one) => one < since),
    pause: isPausedNow ? ended : pause,
  };
}
