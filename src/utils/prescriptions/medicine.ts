import { LOOK_BACK } from '@/config/limits';
import {
  addDays,
  addInterval,
  AFTER_ALL,
  dayOf,
  daysBetween,
  earlier,
  toMoment,
  type Day,
  type DayRange,
  type WallTime,
} from '@/utils/basics/dates';
import { dueOf, inOrderGiven, NO_NEXT_DUE, type Dose } from '@/utils/model/care';
import type { Prescription, Step } from '@/utils/model/prescription';
import { DAY, minuteOf } from './wallClock';

/** A prescription, and as many of its doses as what is due depends on. */
export type Medicine = {
  prescription: Prescription;
  /** In the order given. A dose dated well ahead of today is not among them. */
  doses: Dose[];
  latest: Dose | null;
  misdated: Dose | null;
};

/** `doses` include the latest, and all that `historyNeeded` names. */
export function toMedicine(prescription: Prescription, doses: Dose[], today: Day): Medicine {
  const { given, misdated } = inOrderGiven(doses, today);
  return { prescription, doses: given, latest: given.at(-1) ?? null, misdated };
}

export const withSteps = (medicine: Medicine, steps: Step[]): Medicine => ({
  ...medicine,
  prescription: { ...medicine.prescription, steps },
});

/** How many days away another dose can bear on one of this step: the one before it, or one too near. */
function reachOf(step: Step, day: Day): number {
  if (step.kind === 'interval') return daysBetween(day, addInterval(day, step.repeat)) / 2;
  return step.kind === 'times' ? step.everyDays : 0;
}

/** The days whose doses bear on one of `day`, or on what wasn't logged in the week before it. */
export function daysAround({ steps }: Prescription, day: Day): DayRange {
  const reach = Math.ceil(Math.max(LOOK_BACK.days, ...steps.map((step) => reachOf(step, day))));
  return { from: addDays(day, -reach), to: addDays(day, reach) };
}

/**
 * The index of the last step with a start of its own. Those before it have their own dates too, and only
 * one at set times can still have doses ahead.
 */
export const lastChangeOf = ({ steps }: Prescription) =>
  steps.map(({ start }) => start !== null).lastIndexOf(true);

/**
 * The doses that what is due depends on: all that are given or due from `from` on and, at intervals,
 * the latest that answers a day from `intervalsFrom` up to `intervalsTo`. A step at intervals that ends
 * needs all its own and, if a Change made it, the one before them that it counts from.
 */
export function historyNeeded(prescription: Prescription, today: Day) {
  const { steps } = prescription;
  const lastChange = lastChangeOf(prescription);
  const intervals = steps.slice(lastChange).filter(({ kind }) => kind === 'interval');
  const start = dayOf(steps[lastChange]?.start ?? today);
  const recent = daysAround(prescription, today).from;
  const continues = steps[lastChange - 1]?.kind === 'interval' && intervals[0]?.start;
  const ends = intervals.some(({ end }) => end);
  return {
    from: ends ? earlier(start, recent) : recent,
    intervalsFrom: intervals.length === 0 ? null : continues ? '' : start,
    intervalsTo: ends && continues ? start : AFTER_ALL,
  };
}

/** A dose with no time is taken to have been given when it was due, or else at noon. */
export function minuteGiven({ dateGiven, timeGiven, answers }: Dose): number {
  const timeDue = answers?.startsWith(dateGiven) && dueOf(answers).time;
  return minuteOf({ day: dateGiven, time: timeGiven ?? (timeDue || '12:00') });
}

/** Those of the last 24 hours. */
export const dosesOfLastDay = ({ doses }: Medicine, now: WallTime) =>
  doses.filter((dose) => minuteOf(now) - minuteGiven(dose) < DAY);

/** A dose with a time keeps the instant of it, which after a flight is all that tells how long ago it was. */
export const withInstant = (dose: Dose): Dose =>
  dose.timeGiven
    ? { ...dose, createdAt: toMoment(dose.dateGiven, dose.timeGiven).toISOString() }
    : dose;

/** The last day of one that the owner has ended. Earlier releases didn't store it. */
export const finishedDay = ({ prescription: { state, finishedOn, steps }, latest }: Medicine) =>
  state === 'finished' ? (finishedOn ?? latest?.dateGiven ?? dayOf(steps[0]?.start ?? '')) : null;

/** A dose of a prescription with nothing to note. */
export const doseOf = (
  { id, dogId, name }: Prescription,
  given: Pick<Dose, 'id' | 'createdAt' | 'dateGiven' | 'timeGiven'>,
  { amount, answers }: { amount: string | null; answers: string | null },
): Dose =>
  withInstant({
    ...given,
    dogId,
    type: 'medication',
    subtype: null,
    product: name,
    dose: amount,
    lot: null,
    clinic: null,
    notes: '',
    ...NO_NEXT_DUE,
    prescriptionId: id,
    answers,
  });
