import {
  dayOf,
  describeRepeat,
  formatDay,
  formatTime,
  timeOf,
  type WallTime,
} from '@/utils/basics/dates';
import { listed } from '@/utils/basics/text';
import { moveOf, repeatOf } from '@/utils/care/reminder';
import { productOf } from '@/utils/model/careKind';
import { pausedUntil } from '@/utils/prescriptions/actions';
import { missedDoses, pendingInterval, phasesAhead } from '@/utils/prescriptions/dueDoses';
import { skippedTimes } from '@/utils/prescriptions/dueTimes';
import { briefInstructions, describePhase } from '@/utils/prescriptions/wording';
import { describeDue, describeGiven, describeIdle, describeWhen, isLate } from './dueText';
import type { AgendaItem, MedicineItem } from './items';

/** A row of Home or Schedule. Each string is a phrase, which is not to be broken across lines. */
export type RowText = {
  name: string;
  /** The product and how much. */
  what: string[];
  when: string;
  date: string | null;
  isLate: boolean;
  details: string[];
  warnings: string[];
};

const present = (...phrases: (string | null | undefined | false)[]) =>
  phrases.flatMap((phrase) => phrase || []);

function headOf(item: AgendaItem, now: WallTime, hour12: boolean) {
  const { name, due } = item;
  return {
    name,
    when: due ? describeDue(due, now, hour12) : describeIdle(item, now),
    date: due && !due.time && due.day !== now.day ? formatDay(due.day) : null,
    isLate: due !== null && isLate(due, now),
  };
}

function describePause({ medicine }: MedicineItem, now: WallTime) {
  const until = pausedUntil(medicine.prescription, now);
  return until && `Paused until ${formatDay(until)}`;
}

/** Under a dose that is due on another day, a time alone would read as that day's. */
function describeLatest({ latest, due }: AgendaItem, { day }: WallTime, hour12: boolean) {
  if (!latest) return null;
  const needsDay = latest.timeGiven && latest.dateGiven === day && due && due.day !== day;
  return `${describeGiven(latest, day, hour12)}${needsDay ? ' today' : ''}`;
}

export const CHECK_THE_AMOUNTS = 'Check the amounts';

/** A row of Home: the dose that is next, and what has become of the last ones. */
export function describeOnHome(item: AgendaItem, now: WallTime, hour12: boolean): RowText {
  const head = headOf(item, now, hour12);
  if (item.kind === 'care') {
    const { latest } = item.series;
    return { ...head, what: present(productOf(latest), latest.dose), details: [], warnings: [] };
  }
  const { medicine, due } = item;
  const step = phasesAhead(medicine, now)[0]?.step;
  const { prescription } = medicine;
  const missed = missedDoses(medicine, now).map((dose) => describeWhen(dose, now.day, hour12));
  const skipped = skippedTimes(medicine)
    .filter((moment) => dayOf(moment) === now.day)
    .map((moment) => formatTime(timeOf(moment), hour12));
  return {
    ...head,
    what: present(step?.kind === 'asNeeded' ? step.amount : due?.amount),
    details: present(
      briefInstructions(prescription),
      describePause(item, now),
      describeLatest(item, now, hour12),
      skipped.length > 0 && `${listed(skipped)} skipped`,
    ),
    warnings: present(
      missed.length > 0 && `${listed(missed)} not logged`,
      prescription.amountsToCheck && CHECK_THE_AMOUNTS,
    ),
  };
}

const describeMove = (from: string | null | undefined) =>
  from ? `Moved from ${formatDay(from)}` : 'Date set by you';

/** A row of Schedule: how it is given, and what is moved, paused or stopped. */
export function describeOnSchedule(item: AgendaItem, now: WallTime, hour12: boolean): RowText {
  const head = headOf(item, now, hour12);
  const given = describeLatest(item, now, hour12);
  if (item.kind === 'care') {
    const { series, dog, due } = item;
    const { latest } = series;
    const move = due && moveOf(series);
    // A vaccine's name and date say how long it lasts.
    const repeat = latest.type === 'vaccine' ? latest.repeat : repeatOf(series, dog.birthDate);
    return {
      ...head,
      what: present(productOf(latest)),
      details: present(move && describeMove(move.from), repeat && describeRepeat(repeat), given),
      warnings: [],
    };
  }
  const { prescription } = item.medicine;
  const phases = prescription.state === 'finished' ? [] : phasesAhead(item.medicine, now);
  const steps = phases.map((phase) => describePhase(phase, now, hour12));
  const next = item.due && !item.due.time ? pendingInterval(phases)?.next : null;
  const isMoved = next && next.day !== next.ownDay;
  return {
    ...head,
    what: [],
    details: present(
      isMoved && describeMove(next.ownDay),
      describePause(item, now),
      ...steps,
      briefInstructions(prescription),
      given,
    ),
    warnings: present(phases.length > 0 && prescription.amountsToCheck && CHECK_THE_AMOUNTS),
  };
}
