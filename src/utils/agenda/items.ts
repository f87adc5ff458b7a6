import { byText, isSame } from '@/utils/basics/collections';
import { AFTER_ALL, type WallTime } from '@/utils/basics/dates';
import { hasUnknownInterval } from '@/utils/care/intervals';
import { isRoutine, reminderOf, type Series } from '@/utils/care/reminder';
import type { CareRecord, Due } from '@/utils/model/care';
import { careTitle, seriesId } from '@/utils/model/careKind';
import type { Dog } from '@/utils/model/records';
import {
  isAheadOfUnlogged,
  isOnOffer,
  nextDose,
  type DueDose,
} from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { minuteDue, minuteOf } from '@/utils/prescriptions/wallClock';

/** All that can fall due. */
export type Schedule = { series: Series[]; medicines: Medicine[] };

type Common = {
  id: string;
  name: string;
  dog: Dog;
  latest: CareRecord | null;
  misdated: CareRecord | null;
};

export type CareItem = Common & { kind: 'care'; series: Series; due: Due | null };
export type MedicineItem = Common & { kind: 'medicine'; medicine: Medicine; due: DueDose | null };

/** A series or a prescription with its reminder. `due` is null where there is none. */
export type AgendaItem = CareItem | MedicineItem;

export function careItem(series: Series, dog: Dog): CareItem {
  const { latest, misdated } = series;
  const day = dog.archivedOn ? null : reminderOf(series);
  const due = day ? { day, time: null } : null;
  const [id, name] = [seriesId(latest), careTitle(latest)];
  return { kind: 'care', id, name, dog, latest, misdated, series, due };
}

export function medicineItem(medicine: Medicine, dog: Dog, now: WallTime): MedicineItem {
  const { prescription, latest, misdated } = medicine;
  const { id, name, state } = prescription;
  const due = dog.archivedOn || state !== 'reminding' ? null : nextDose(medicine, now);
  return { kind: 'medicine', id, name, dog, latest, misdated, medicine, due };
}

/** An item that is `held` stays as it was shown, though never past the time of its next dose. */
function asHeld(item: AgendaItem, held: AgendaItem[], now: WallTime): AgendaItem {
  const shown = held.find(({ id }) => id === item.id);
  const isNextDue = item.due?.time && minuteDue(item.due) <= minuteOf(now);
  return shown && (!isNextDue || isSame(item.due, shown.due)) ? shown : item;
}

/** The series and prescriptions of these dogs, soonest first, and those with no reminder last. */
export function agendaOf(
  { series, medicines }: Schedule,
  dogs: Dog[],
  now: WallTime,
  held: AgendaItem[] = [],
) {
  const dogById = new Map(dogs.map((dog) => [dog.id, dog]));
  const items: AgendaItem[] = [];
  for (const medicine of medicines) {
    const dog = dogById.get(medicine.prescription.dogId);
    if (dog) items.push(medicineItem(medicine, dog, now));
  }
  for (const one of series) {
    const dog = dogById.get(one.latest.dogId);
    if (dog) items.push(careItem(one, dog));
  }
  return items
    .map((item) => asHeld(item, held, now))
    .sort(byText(({ due }) => (due ? `${due.day} ${due.time ?? AFTER_ALL}` : AFTER_ALL)));
}

/** What Done does: log the dose that the row shows, or open what the row does. Null where it isn't offered. */
export function doneOf(item: AgendaItem, now: WallTime): 'log' | 'open' | null {
  if (!item.due) return null;
  if (item.kind === 'medicine') {
    const { medicine, due } = item;
    if (!isOnOffer(due, minuteOf(now))) return null;
    const isUnsure = medicine.prescription.amountsToCheck || isAheadOfUnlogged(medicine, due, now);
    return isUnsure ? 'open' : 'log';
  }
  if (!isRoutine(item.series, now.day)) return null;
  return hasUnknownInterval(item.series.latest) ? 'open' : 'log';
}
