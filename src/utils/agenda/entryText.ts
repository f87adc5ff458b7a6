import { ENTRY_KINDS, FINE, RATINGS } from '@/config/choices';
import { dayOf, timeOf, type Day } from '@/utils/basics/dates';
import { dotted, formatMinutes, formatTime } from '@/utils/basics/text';
import { formatMeasure } from '@/utils/basics/units';
import type { Due } from '@/utils/model/care';
import { careTitle, kindOf, productOf } from '@/utils/model/careKind';
import type { CheckIn, Dog, Entry, Settings } from '@/utils/model/records';
import { formatWeight, weightLabel } from '@/utils/weight/guidance';
import { describeAt, isOverdue } from './dueText';

type Findings = Pick<CheckIn, 'appetite' | 'energy' | 'stool' | 'note'>;

const STOOL_FINDINGS = { normal: null, soft: 'Soft stool', diarrhea: 'Diarrhea', none: 'No stool' };

/** No-break spaces keep a finding on one line. */
const findingsOf = ({ appetite, energy, stool }: Findings) =>
  [
    appetite !== FINE.appetite && `${RATINGS[appetite]} appetite`,
    energy !== FINE.energy && `${RATINGS[energy]} energy`,
    STOOL_FINDINGS[stool],
  ].map((finding) => finding && finding.replace(' ', '\u00a0'));

/** Names only what is not fine. A day with a note is not called fine, whatever its ratings. */
export const describeCheckIn = (checkIn: Findings) =>
  dotted(...findingsOf(checkIn)) || (checkIn.note ? null : 'All fine');

/** What a search can find. An OK appetite beside low energy must not pass for "low appetite". */
export const searchableFindings = (checkIn: Findings) =>
  findingsOf(checkIn).some(Boolean)
    ? dotted(...findingsOf(checkIn).filter((finding) => finding && !finding.startsWith(RATINGS[2])))
    : describeCheckIn(checkIn);

/** What a vet would want to hear of. */
export const isException = ({ appetite, energy, stool }: Findings) =>
  appetite === 1 || energy === 1 || stool === 'diarrhea';

export const isOfNote = (checkIn: Findings) => !!checkIn.note || isException(checkIn);

export function entryDay({ kind, record }: Entry): Day {
  if (kind === 'careRecords') return record.dateGiven;
  return kind === 'walks' ? dayOf(record.startedAt) : record.date;
}

export const entryName = ({ kind, record }: Entry) =>
  kind === 'careRecords' ? careTitle(record) : ENTRY_KINDS[kind];

/** The lines of an entry in a list. `nextDue` is the reminder that follows from it. */
export function describeEntry(
  { kind, record, nextDue }: Entry & { nextDue?: Due },
  dog: Dog,
  { settings, today, hour12 }: { settings: Settings; today: Day; hour12: boolean },
): { title: string; detail: string | null; due?: string | null; note?: string | null } {
  switch (kind) {
    case 'careRecords': {
      const lead = nextDue && isOverdue(nextDue, today) ? 'Overdue since' : 'Next due';
      const due = nextDue && `${lead} ${describeAt(nextDue, { day: today, hour12 })}`;
      const time = record.timeGiven && formatTime(record.timeGiven, hour12);
      const detail = dotted(kindOf(record), productOf(record), record.dose, time);
      return { title: careTitle(record), detail, due, note: record.notes };
    }
    case 'weights':
      return {
        title: formatWeight(record.kg, dog, settings.weightUnit),
        detail: weightLabel(record, dog),
      };
    case 'checkIns':
      return { title: ENTRY_KINDS.checkIns, detail: describeCheckIn(record), note: record.note };
    case 'walks': {
      const { startedAt, durationMin, distanceKm, notes } = record;
      const distance = distanceKm !== null && formatMeasure(distanceKm, settings.distanceUnit);
      const start = formatTime(timeOf(startedAt), hour12);
      const detail = dotted(start, formatMinutes(durationMin), distance);
      return { title: ENTRY_KINDS.walks, detail, note: notes };
    }
  }
}

/** What a search looks through that a row otherwise leaves out. */
export const describeSource = ({ kind, record }: Entry) =>
  kind === 'careRecords' ? dotted(record.clinic, record.lot && `Lot\u00a0${record.lot}`) : null;
