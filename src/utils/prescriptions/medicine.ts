import { addDays, dayOf, type Day, type DayRange } from '../basics/dates';
import { NO_NEXT_DUE, type Dose } from '../model/care';
import { inOrderGiven } from '../model/doseOrder';
import type { Prescription } from '../model/prescription';
import { minuteOf } from './wallClock';

/** A prescription, and as many of its doses as what is due depends on. */
export type Medicine = {
  prescription: Prescription;
  /** In the order given. A dose dated well ahead of today is not among them. */
  doses: Dose[];
  latest: Dose | null;
  misdated: Dose | null;
};

/** `doses` include the latest, and every one that answers a due time since `historyNeededFrom`. */
export function toMedicine(prescription: Prescription, doses: Dose[], today: Day): Medicine {
  const { given, misdated } = inOrderGiven(doses, today);
  return { prescription, doses: given, latest: given.at(-1) ?? null, misdated };
}

/** The day from which logged doses have to be counted to tell where a step at intervals ends. */
export function historyNeededFrom({ steps }: Prescription): Day | null {
  const isCounted = steps.some(({ kind, end }) => kind === 'interval' && end !== null);
  const start = steps.flatMap((step) => step.start ?? []).at(-1);
  return isCounted && start ? dayOf(start) : null;
}

/** The days that hold the two due times before a day and the two after it. */
export function daysAround({ steps }: Prescription, day: Day): DayRange {
  const reach =
    1 + 2 * Math.max(1, ...steps.map((step) => (step.kind === 'times' ? step.everyDays : 1)));
  return { from: addDays(day, -reach), to: addDays(day, reach) };
}

/** A dose with no time is taken to have been given when it was due, or else at noon. */
export function minuteGiven({ dateGiven, timeGiven, answers }: Dose): number {
  const timeDue = answers?.startsWith(dateGiven) && answers.slice(11);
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
