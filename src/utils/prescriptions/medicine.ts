import { addDays, dayOf, earlier, type Day, type DayRange } from '@/utils/basics/dates';
import { dueOf, inOrderGiven, NO_NEXT_DUE, type Dose } from '@/utils/model/care';
import type { Prescription } from '@/utils/model/prescription';
import { minuteOf } from './wallClock';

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

/** The days around `day` whose due times a dose on it could answer: two cycles each way. */
export function daysAround({ steps }: Prescription, day: Day): DayRange {
  const cycles = steps.map((step) =>
    step.kind !== 'times' ? 1 : step.weekdays ? 7 : step.everyDays,
  );
  const reach = 1 + 2 * Math.max(1, ...cycles);
  return { from: addDays(day, -reach), to: addDays(day, reach) };
}

/** The index of the last step with a start of its own. Those before it are over, and fixed. */
export const lastChangeOf = ({ steps }: Prescription) =>
  steps.map(({ start }) => start !== null).lastIndexOf(true);

/**
 * The doses that what is due depends on: all that answer a time from `from` on and, at intervals,
 * the latest that answers a day from `intervalsFrom` on. A step at intervals that ends needs all its own.
 */
export function historyNeeded(prescription: Prescription, today: Day) {
  const { steps } = prescription;
  const lastChange = lastChangeOf(prescription);
  const intervals = steps.slice(lastChange).filter(({ kind }) => kind === 'interval');
  const start = dayOf(steps[lastChange]?.start ?? today);
  const recent = daysAround(prescription, today).from;
  const continues = steps[lastChange - 1]?.kind === 'interval' && intervals[0]?.start;
  return {
    from: intervals.some(({ end }) => end) ? earlier(start, recent) : recent,
    intervalsFrom: intervals.length === 0 ? null : continues ? '' : start,
  };
}

/** A dose with no time is taken to have been given when it was due, or else at noon. */
export function minuteGiven({ dateGiven, timeGiven, answers }: Dose): number {
  const timeDue = answers?.startsWith(dateGiven) && dueOf(answers).time;
  return minuteOf({ day: dateGiven, time: timeGiven ?? (timeDue || '12:00') });
}

/** A dose of a prescription with nothing to note. */
export const doseOf = (
  { id, dogId, name }: Prescription,
  given: Pick<Dose, 'id' | 'createdAt' | 'dateGiven' | 'timeGiven'>,
  { amount, answers }: { amount: string | null; answers: string | null },
): Dose => ({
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
