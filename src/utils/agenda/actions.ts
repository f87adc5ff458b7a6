import { addDays, later, type Day, type WallTime } from '@/utils/basics/dates';
import { earliestMove, isStopped, movedMarks, skippedDay } from '@/utils/care/reminder';
import type { Marks } from '@/utils/model/care';
import type { Prescription } from '@/utils/model/prescription';
import { daysToMoveTo, movedTo, paused, pausedUntil, resumed } from '@/utils/prescriptions/actions';
import { isCurrent, isFinished } from '@/utils/prescriptions/dueDoses';
import { careItem, medicineItem, type AgendaItem, type CareItem, type MedicineItem } from './items';

/** Something to do to a reminder in place of logging a dose. `to` is the item as it would leave it. */
export type Action =
  | { name: 'Change date' | 'Pause' | 'Change' | 'Prescribe again' }
  | { name: 'Skip' | 'Resume' | 'Finished' | 'Still taking it'; to: AgendaItem }
  /** With `finished`, the owner is asked which of the two it is. */
  | { name: 'Stop reminding'; to: AgendaItem; finished?: AgendaItem };

type Offered = Action | false | null;

const withMarks = ({ series, dog }: CareItem, marks: Marks) => careItem({ ...series, marks }, dog);

const withPrescription = (item: MedicineItem, prescription: Prescription, now: WallTime) =>
  medicineItem({ ...item.medicine, prescription }, item.dog, now);

function careActions(item: CareItem, { day: today }: WallTime): Offered[] {
  const { series, dog, due } = item;
  const { latest, misdated, marks } = series;
  const stoppedAfter = (day: Day | null) => withMarks(item, { ...marks, stoppedAfter: day });
  const skipTo = skippedDay(series, dog.birthDate, today);
  return [
    !isStopped(series) && latest !== misdated && { name: 'Change date' },
    skipTo !== null && { name: 'Skip', to: withMarks(item, movedMarks(series, skipTo, today)) },
    due && { name: 'Stop reminding', to: stoppedAfter(latest.dateGiven) },
    isStopped(series) && { name: 'Resume', to: stoppedAfter(null) },
  ];
}

function medicineActions(item: MedicineItem, now: WallTime): Offered[] {
  const { medicine, due } = item;
  const { prescription } = medicine;
  const isUnknown = prescription.state === 'unknown';
  const inState = (state: Prescription['state']) => {
    const finishedOn = state === 'finished' && !isUnknown ? now.day : null;
    return withPrescription(item, { ...prescription, state, finishedOn }, now);
  };
  const undone = resumed(medicine, now);
  const afterResume = undone && withPrescription(item, undone, now);
  return [
    isFinished(medicine, now) && { name: 'Prescribe again' },
    { name: 'Change' },
    due && (due.time ? { name: 'Pause' } : daysToMoveTo(medicine, now) && { name: 'Change date' }),
    due && { name: 'Stop reminding', to: inState('silent'), finished: inState('finished') },
    afterResume && isCurrent(afterResume.medicine, now) && { name: 'Resume', to: afterResume },
    isUnknown && { name: 'Still taking it', to: inState('reminding') },
    !due &&
      (isUnknown || isCurrent(medicine, now)) && { name: 'Finished', to: inState('finished') },
  ];
}

/** What can be done to an item as it stands. None of it records a dose or changes one. */
export function actionsOf(item: AgendaItem, now: WallTime): Action[] {
  const offered = item.kind === 'care' ? careActions(item, now) : medicineActions(item, now);
  return offered.flatMap((action) => action || []);
}

/** The days that Change date or Pause can choose from. A new pause leaves out at least the next dose. */
export function daysOffered(item: AgendaItem, now: WallTime): { min: Day; max?: Day } {
  if (item.kind === 'care') return { min: earliestMove(item.series, now.day) };
  const { medicine, due } = item;
  const leftOut = due && !pausedUntil(medicine.prescription, now) ? due.day : now.day;
  return daysToMoveTo(medicine, now) ?? { min: addDays(later(leftOut, now.day), 1) };
}

/** An item once Change date has moved it to `day` or, at set times, once it is paused until then. */
export function putOff(item: AgendaItem, day: Day, now: WallTime): AgendaItem {
  if (item.kind === 'care') return withMarks(item, movedMarks(item.series, day, now.day));
  const change = item.due?.time ? paused : movedTo;
  return withPrescription(item, change(item.medicine, day, now), now);
}
