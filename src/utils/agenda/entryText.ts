import { RATINGS, STOOLS } from '../../config/choices';
import { dayOf, formatDay, formatTime, timeOf, type Day } from '../basics/dates';
import type { CheckIn, Dog, Entry, Settings } from '../model/records';
import { careTitle, kindOf, productOf } from '../model/careKind';
import { dotted, formatMinutes } from '../basics/text';
import { formatMeasure } from '../basics/units';
import { weightLabel } from '../weight/guidance';

/** No-break spaces keep each value on the line of its name. */
export const describeCheckIn = ({ appetite, energy, stool }: CheckIn) =>
  dotted(
    `Appetite\u00a0${RATINGS[appetite]}`,
    `Energy\u00a0${RATINGS[energy]}`,
    `Stool\u00a0${STOOLS[stool]}`,
  );

export function entryDay({ kind, record }: Entry): Day {
  if (kind === 'careRecords') return record.dateGiven;
  return kind === 'walks' ? dayOf(record.startedAt) : record.date;
}

/** The lines of an entry in a list. A next-due date shows only where the reminder follows it. */
export function describeEntry(
  { kind, record, isReminded }: Entry & { isReminded: boolean },
  dog: Dog,
  { weightUnit, distanceUnit }: Settings,
  hour12: boolean,
): { title: string; detail: string | null; due?: string | null; note?: string | null } {
  switch (kind) {
    case 'careRecords': {
      const due = isReminded && record.nextDue ? `Next due ${formatDay(record.nextDue)}` : null;
      const time = record.timeGiven && formatTime(record.timeGiven, hour12);
      const detail = dotted(kindOf(record), productOf(record), record.dose, time);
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
      const detail = dotted(
        formatTime(timeOf(record.startedAt), hour12),
        formatMinutes(record.durationMin),
        distance,
      );
      return { title: 'Walk', detail, note: record.notes };
    }
  }
}
