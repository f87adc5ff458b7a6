import { byText } from '@/utils/basics/collections';
import type { WallTime } from '@/utils/basics/dates';
import { hasUnknownInterval } from '@/utils/care/intervals';
import { isRoutine, reminderOf, type Series } from '@/utils/care/reminder';
import type { CareRecord, Due } from '@/utils/model/care';
import { careTitle, seriesId } from '@/utils/model/careKind';
import type { Dog } from '@/utils/model/records';
import { nextDose, type DueDose } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { doubtAbout, isOnOffer } from '@/utils/prescriptions/whichDose';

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

/** The series and prescriptions of these dogs, soonest first, and those with no reminder last. */
export function agendaOf({ series, medicines }: Schedule, dogs: Dog[], now: WallTime) {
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
  return items.sort(byText(({ due }) => (due ? `${due.day} ${due.time ?? '~'}` : '~')));
}

/** What Done does: log the dose that the row shows, or open its form. Null where it isn't offered. */
export function doneOf(item: AgendaItem, now: WallTime): 'log' | 'form' | null {
  if (!item.due) return null;
  if (item.kind === 'medicine') {
    if (!isOnOffer(item.due, now)) return null;
    return doubtAbout(item.medicine, item.due, now) ? 'form' : 'log';
  }
  if (!isRoutine(item.series, now.day)) return null;
  return hasUnknownInterval(item.series.latest) ? 'form' : 'log';
}
