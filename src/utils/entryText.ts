import { RATINGS, STOOLS } from '../config/choices';
import { dayOf, formatDay, timeOf, type Day } from './dates';
import type { CheckIn, Dog, Entry, Settings } from './records';
import { careTitle, kindOf, productOf } from './series';
import { dotted, formatMinutes } from './text';
import { formatMeasure } from './units';
import { weightLabel } from './weightGuidance';

export const describeCheckIn = ({ appetite, energy, stool }: CheckIn) =>
  dotted(`Appetite ${RATINGS[appetite]}`, `Energy ${RATINGS[energy]}`, `Stool ${STOOLS[stool]}`);

export function entryDay({ kind, record }: Entry): Day {
  if (kind === 'careRecords') return record.dateGiven;
  return kind === 'walks' ? dayOf(record.startedAt) : record.date;
}

/** The lines of an entry in a list. Only the latest record of a series shows its next-due date. */
export function describeEntry(
  { kind, record, isLatest }: Entry & { isLatest: boolean },
  dog: Dog,
  { weightUnit, distanceUnit }: Settings,
): { title: string; detail: string | null; due?: string | null; note?: string | null } {
  switch (kind) {
    case 'careRecords': {
      const due = isLatest && record.nextDue ? `Next due ${formatDay(record.nextDue)}` : null;
      const detail = dotted(kindOf(record), productOf(record), record.dose);
      return { title: careTitle(record), detail, due, note: record.notes };
    }
    case 'weights':
      return {
        title: formatMeasure(record.kg, weightUnit),
        detail: weightLabel(record, dog, weightUnit),
      };
    case 'checkIns':
      return { title: 'Check-in', detail: describeCheckIn(record), note: record.note };
    case 'walks': {
      const distance = record.distanceKm !== null && formatMeasure(record.distanceKm, distanceUnit);
      const detail = dotted(timeOf(record.startedAt), formatMinutes(record.durationMin), distance);
      return { title: 'Walk', detail, note: record.notes };
    }
  }
}
