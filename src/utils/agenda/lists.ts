import { CARE_TYPES } from '@/config/care';
import { COMING_UP_DAYS } from '@/config/limits';
import { addDays, daysBetween, type WallTime } from '@/utils/basics/dates';
import { asNeededStep, missedDoses } from '@/utils/prescriptions/dueDoses';
import { dosesOfLastDay } from '@/utils/prescriptions/medicine';
import { isByTonight, isOverdue } from './dueText';
import { doneOf, type AgendaItem, type MedicineItem } from './items';

/** Whether a medicine with nothing due today still has something to say of the last days. */
function isTodays(item: MedicineItem, now: WallTime): boolean {
  const { medicine } = item;
  const { latest } = medicine;
  if (asNeededStep(medicine, now)) return dosesOfLastDay(medicine, now).length > 0;
  if (medicine.prescription.state !== 'reminding') return false;
  return (
    latest?.dateGiven === now.day || missedDoses(medicine, now).length > 0 || !!doneOf(item, now)
  );
}

/** Home's lists. A dose at set times is never under Overdue: it lapses when the next draws near. */
export function groupAgenda(items: AgendaItem[], now: WallTime) {
  const horizon = addDays(now.day, COMING_UP_DAYS);
  const list = (): AgendaItem[] => [];
  const lists = { overdue: list(), today: list(), comingUp: list(), later: list() };
  for (const item of items) {
    const { due } = item;
    if (due && isByTonight(due, now.day))
      lists[isOverdue(due, now.day) ? 'overdue' : 'today'].push(item);
    else if (item.kind === 'medicine' && isTodays(item, now)) lists.today.push(item);
    else if (due) lists[due.day <= horizon ? 'comingUp' : 'later'].push(item);
  }
  return { ...lists, misdated: items.filter(({ misdated }) => misdated) };
}

/** Whether it is a reason to offer more than one reminder: a monthly preventive, or anything overdue. */
export function isEasyToMiss(item: AgendaItem, now: WallTime): boolean {
  if (!item.due || item.due.time) return false;
  if (item.due.day < now.day) return true;
  if (item.kind !== 'care' || !CARE_TYPES[item.series.latest.type].preventive) return false;
  const { dateGiven, nextDue } = item.series.latest;
  return nextDue !== null && daysBetween(dateGiven, nextDue) <= 31;
}
