import { dayOf, type Day } from '@/utils/basics/dates';
import type { Dose } from '@/utils/model/care';
import { byTimeGiven } from '@/utils/model/doseOrder';
import { answersFor } from './answers';
import type { Medicine } from './medicine';

/** Doses of another prescription as this one's. Those since its own latest answer the times that they can. */
export function adoptedBy(medicine: Medicine, doses: Dose[], today: Day): Dose[] {
  const { id, name, steps } = medicine.prescription;
  const since = medicine.latest?.dateGiven ?? dayOf(steps[0]?.start ?? today);
  const adopting = { ...medicine, doses: [...medicine.doses] };
  return [...doses].sort(byTimeGiven).map((dose) => {
    const extra = { ...dose, product: name, prescriptionId: id, answers: null };
    if (dose.dateGiven < since) return extra;
    const given = { day: dose.dateGiven, time: dose.timeGiven };
    const answers = answersFor(adopting, given, today).likeliest?.answers ?? null;
    adopting.doses.push({ ...extra, answers });
    return { ...extra, answers };
  });
}
