import { addDays, dayOf, firstOccurrenceAfter, type Day, type WallTime } from '../basics/dates';
import type { Prescription } from '../model/prescription';
import { isTimed, nextDose, pendingInterval } from './dueDoses';
import type { Medicine } from './medicine';
import { phasesOf } from './phases';
import { dayAt, DAY, minuteOf, momentAt } from './wallClock';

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
  const { end } = phase.step;
  const lastGiven = medicine.latest?.dateGiven ?? '';
  const min = lastGiven >= now.day ? addDays(lastGiven, 1) : now.day;
  const max = end && 'until' in end ? dayOf(end.until) : undefined;
  return max && max < min ? null : { min, max };
}

export function movedTo(medicine: Medicine, to: Day, now: WallTime): Prescription {
  const { prescription } = medicine;
  const phase = dueInterval(medicine, now);
  if (!phase?.next) return prescription;
  const step = { ...phase.step, moved: { from: phase.next.ownDay, to, on: now.day } };
  return {
    ...prescription,
    steps: prescription.steps.map((one) => (one === phase.step ? step : one)),
  };
}

/** Leaves out the next dose. */
export function skipped(medicine: Medicine, now: WallTime): Prescription {
  const { prescription } = medicine;
  const due = nextDose(medicine, now);
  if (!due) return prescription;
  const phase = dueInterval(medicine, now);
  if (!phase) {
    // Home looks back a day for doses that weren't logged, so an older skip no longer matters.
    const recent = prescription.skipped.filter((one) => one >= momentAt(minuteOf(now) - 2 * DAY));
    return { ...prescription, skipped: [...recent, due.answers] };
  }
  const countedFrom = phase.logged.at(-1)?.dateGiven ?? dayAt(phase.start);
  const after = due.day > now.day ? due.day : now.day;
  return movedTo(medicine, firstOccurrenceAfter(after, countedFrom, phase.step.repeat), now);
}

/** The day on which a pause that is still running ends. */
export const pausedUntil = ({ pause }: Prescription, now: WallTime) =>
  pause && pause.to > momentAt(minuteOf(now)) ? dayOf(pause.to) : null;

/** Leaves out every dose at set times, from the one on offer until the morning of `day`. */
export function paused(medicine: Medicine, day: Day, now: WallTime): Prescription {
  const { prescription } = medicine;
  const starts = [
    momentAt(minuteOf(now)),
    nextDose(medicine, now)?.answers,
    pausedUntil(prescription, now) && prescription.pause?.from,
  ];
  const [from = ''] = starts.flatMap((start) => start || []).sort();
  return { ...prescription, pause: { from, to: `${day}T00:00` } };
}

/** Undoes Stop reminding or, failing that, a pause, skips and a moved date. Null if none applies. */
export function resumed(medicine: Medicine, now: WallTime): Prescription | null {
  const { prescription } = medicine;
  const { state, pause, steps } = prescription;
  if (state === 'unknown') return null;
  if (state !== 'reminding') return { ...prescription, state: 'reminding' };

  const unmoved = steps.map((step) => (step.kind === 'interval' ? { ...step, moved: null } : step));
  const bare = { ...prescription, steps: unmoved, pause: null, skipped: [] };
  const due = nextDose({ ...medicine, prescription: bare }, now);
  const shown = nextDose(medicine, now);
  if (!due || (due.answers === shown?.answers && due.day === shown.day)) return null;
  // What was left out before that dose stays left out, and doesn't read as missed.
  const to = isTimed(due) ? due.answers : momentAt(minuteOf(now));
  return {
    ...bare,
    skipped: prescription.skipped.filter((one) => one < to),
    pause:
      pause && pause.from < to ? { from: pause.from, to: pause.to < to ? pause.to : to } : null,
  };
}
