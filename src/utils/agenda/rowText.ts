import { addDays, type Clock, type Day, type WallTime } from '@/utils/basics/dates';
import {
  describeRepeat,
  dotted,
  formatNearDay,
  formatTime,
  linesOf,
  present,
} from '@/utils/basics/text';
import { moveOf, repeatOf } from '@/utils/care/reminder';
import type { CareRecord } from '@/utils/model/care';
import { productOf } from '@/utils/model/careKind';
import { pausedUntil } from '@/utils/prescriptions/actions';
import {
  asNeededStep,
  isCurrent,
  missedDoses,
  pendingInterval,
  phasesAhead,
} from '@/utils/prescriptions/dueDoses';
import { dosesOfLastDay } from '@/utils/prescriptions/medicine';
import { briefInstructions, describePhase } from '@/utils/prescriptions/wording';
import { describeDue, describeGiven, describeIdle, isByTonight, isLate } from './dueText';
import { doneOf, type AgendaItem, type MedicineItem } from './items';

/** A row of Home or Schedule. Each string is a phrase, which is not to be broken across lines. */
export type RowText = {
  name: string;
  /** The product, and how much to give. */
  what: string;
  when: string;
  aside: string | null;
  /** `due` is to be given now, and `given` has nothing left today. */
  status: 'late' | 'due' | 'ahead' | 'given';
  warning: string | null;
  lines: string[];
};

export const CHECK_THE_AMOUNTS = 'Check the amounts';

function rowOf(item: AgendaItem, now: Clock): RowText {
  const { name, due } = item;
  const isNow = due && (due.time ? doneOf(item, now) : due.day === now.day);
  return {
    name,
    what: '',
    when: due ? describeDue(due, now) : describeIdle(item, now),
    aside: due && !due.time && due.day !== now.day ? formatNearDay(due.day, now.day) : null,
    status: due && isLate(due, now) ? 'late' : isNow ? 'due' : 'ahead',
    warning: null,
    lines: [],
  };
}

function describePause({ medicine }: MedicineItem, now: WallTime) {
  const until = pausedUntil(medicine.prescription, now);
  return until && `Paused until ${formatNearDay(until, now.day)}`;
}

function warningOf({ medicine }: MedicineItem, now: Clock) {
  if (medicine.prescription.amountsToCheck) return CHECK_THE_AMOUNTS;
  const { length } = missedDoses(medicine, now);
  return length > 0 ? `${length} not logged` : null;
}

/** Its amount isn't beside its name, where it would read as the one to give. */
function asGiven(row: RowText, { dose, timeGiven }: CareRecord, aside: string | null, now: Clock) {
  const time = timeGiven ? `at ${formatTime(timeGiven, now.hour12)}` : 'today';
  const when = `${dose ? `${dose} given` : 'Given'} ${time}`;
  return { ...row, what: '', status: 'given' as const, when, aside };
}

const describeNextDay = (day: Day, today: Day) => `Next ${formatNearDay(day, today)}`;

function medicineOnHome(item: MedicineItem, now: Clock): RowText {
  const { medicine, due, latest } = item;
  const row = { ...rowOf(item, now), warning: warningOf(item, now) };
  const lines = present(describePause(item, now) ?? briefInstructions(medicine.prescription));
  const asNeeded = asNeededStep(medicine, now);
  if (asNeeded) {
    const when = `As needed, ${dosesOfLastDay(medicine, now).length} in 24 hours`;
    const aside = latest && describeGiven(latest, now);
    return { ...row, what: asNeeded.amount ?? '', when, aside, lines };
  }
  const todays = latest?.dateGiven === now.day ? latest : null;
  if (todays && !row.warning && row.status === 'ahead' && !(due && isByTonight(due, now.day))) {
    const isDaily = due?.day === addDays(now.day, 1);
    const aside = !due ? row.when : isDaily ? null : describeNextDay(due.day, now.day);
    return asGiven(row, todays, aside, now);
  }
  const last = doneOf(item, now) !== 'log' && todays;
  return {
    ...row,
    what: due?.amount ?? '',
    aside: last ? describeGiven(last, now) : row.aside,
    lines,
  };
}

/** Two lines, and a third only for one warning and the start of the instructions. */
export function describeOnHome(item: AgendaItem, now: Clock): RowText {
  if (item.kind === 'medicine') return medicineOnHome(item, now);
  const { latest } = item.series;
  return { ...rowOf(item, now), what: dotted(productOf(latest), latest.dose) };
}

/** The row of `item` once Done has answered it with `record`. */
export function describeAnswered(item: AgendaItem, record: CareRecord, now: Clock): RowText {
  const next = record.nextDue && describeNextDay(record.nextDue, now.day);
  return asGiven(describeOnHome(item, now), record, next, now);
}

const describeMove = (from: Day | null, today: Day) =>
  from ? `Moved from ${formatNearDay(from, today)}` : 'Date set by you';

/** How it is given, a step to a line, and what is moved, paused or stopped. */
export function describeOnSchedule(item: AgendaItem, now: Clock): RowText {
  const row = rowOf(item, now);
  if (item.kind === 'care') {
    const { series, dog, due } = item;
    const { latest } = series;
    const move = due && moveOf(series);
    // A vaccine's name and date say how long it lasts.
    const repeat = latest.type === 'vaccine' ? latest.repeat : repeatOf(series, dog.birthDate);
    const rhythm = dotted(repeat && describeRepeat(repeat), describeGiven(latest, now));
    return {
      ...row,
      what: productOf(latest) ?? '',
      lines: present(move && describeMove(move.from, now.day), rhythm),
    };
  }
  const { medicine, due, latest } = item;
  const phases = isCurrent(medicine, now) ? phasesAhead(medicine, now) : [];
  const next = due && !due.time ? pendingInterval(phases)?.next : null;
  return {
    ...row,
    warning: phases[0] && medicine.prescription.amountsToCheck ? CHECK_THE_AMOUNTS : null,
    lines: present(
      describePause(item, now) ??
        (next && next.day !== next.ownDay && describeMove(next.ownDay, now.day)),
      ...phases.map((phase) => describePhase(phase, now)),
      !phases[0] && latest && describeGiven(latest, now),
    ),
  };
}

/** How it is given, and why nothing is due if it isn't. */
export function describeOnDoses(item: MedicineItem, now: Clock): string {
  const { medicine, due } = item;
  const phases = isCurrent(medicine, now) ? phasesAhead(medicine, now) : [];
  return linesOf(
    describePause(item, now) ?? (!due && !asNeededStep(medicine, now) && describeIdle(item, now)),
    ...phases.map((phase) => describePhase(phase, now)),
  );
}
