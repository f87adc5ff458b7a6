import { DAYS_AHEAD } from '@/config/limits';
import {
  addDays,
  dayOf,
  earlier,
  firstOccurrenceAfter,
  later,
  type Day,
  type WallTime,
} from '@/utils/basics/dates';
import { isMisdated } from '@/utils/model/care';
import type { Prescription } from '@/utils/model/prescription';
import {
  dueTimesBetween,
  isPaused,
  isTimed,
  missedDoses,
  nextDose,
  pendingInterval,
} from './dueDoses';
import type { Medicine } from './medicine';
import { afterPause, lastDayOf, phasesOf } from './phases';
import { DAY, dayAt, minuteOf, momentAt, momentOf } from './wallClock';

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

/** Adds due times to those that are skipped, and forgets any that no flight can bring back onto Home. */
function withSkipped(prescription: Prescription, times: string[], today: Day): Prescription {
  const all = [...prescription.skipped, ...times];
  return { ...prescription, skipped: all.filter((one) => one >= addDays(today, -DAYS_AHEAD)) };
}

/** Leaves out the next dose. */
export function skipped(medicine: Medicine, now: WallTime): Prescription {
  const due = nextDose(medicine, now);
  if (!due) return medicine.prescription;
  const phase = dueInterval(medicine, now);
  if (!phase) return withSkipped(medicine.prescription, [due.answers], now.day);
  const countedFrom = phase.latest?.dateGiven ?? dayAt(phase.start);
  const to = firstOccurrenceAfter(later(due.day, now.day), countedFrom, phase.step.repeat);
  return movedTo(medicine, to, now);
}

/** The day on which a running pause ends. One that a wrong clock dated ahead is not running. */
export const pausedUntil = ({ pause }: Prescription, now: WallTime) =>
  pause && pause.to > momentOf(now) && !isMisdated(dayOf(pause.from), now.day)
    ? dayOf(pause.to)
    : null;

/** Nothing is due from the dose on offer until the morning of `day`. */
export function paused(medicine: Medicine, day: Day, now: WallTime): Prescription {
  const { prescription } = medicine;
  const to = `${day}T00:00`;
  const from = earlier(momentOf(now), nextDose(medicine, now)?.answers ?? to);
  if (prescription.pause && pausedUntil(prescription, now))
    return { ...prescription, pause: { from: earlier(prescription.pause.from, from), to } };

  // There is room for one pause, so the last doses of one that is over stay left out as skips.
  const near = dueTimesBetween(
    phasesOf(medicine, now.day),
    minuteOf(now) - DAY,
    minuteOf(now) + DAY,
  );
  const leftOut = near.filter((due) => isPaused(medicine, due)).map(({ answers }) => answers);
  return { ...withSkipped(prescription, leftOut, now.day), pause: { from, to } };
}

/** For when reminders begin again. Nothing was due meanwhile, so the last day's times become a pause. */
export function withNoneMissed(medicine: Medicine, now: WallTime): Prescription {
  const { prescription } = medicine;
  const last = missedDoses(medicine, now).at(-1);
  if (!last) return prescription;
  const running = pausedUntil(prescription, now) && prescription.pause?.to;
  const pause = { from: momentAt(minuteOf(now) - DAY), to: running || momentAt(last.minute + 1) };
  return { ...prescription, pause };
}

/** Undoes Stop reminding or, failing that, a pause, skips and a moved date. Null if none applies. */
export function resumed(medicine: Medicine, now: WallTime): Prescription | null {
  const { prescription } = medicine;
  const { state, pause } = prescription;
  if (state === 'unknown') return null;
  if (state !== 'reminding')
    return { ...withNoneMissed(medicine, now), state: 'reminding', finishedOn: null };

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
