import { CARE_TYPES } from '@/config/care';
import { ENTRY_KINDS } from '@/config/choices';
import { formatDay, type Day } from '@/utils/basics/dates';
import { foldText } from '@/utils/basics/text';
import { careTitle } from '@/utils/model/careKind';
import type { Entries, EntryKind } from '@/utils/model/records';
import { describeCheckIn } from './entryText';

/** The fields that decide whether a search finds an entry. */
export const SEARCHED = {
  careRecords: ['type', 'subtype', 'product', 'dateGiven', 'nextDue', 'clinic', 'lot', 'notes'],
  weights: [],
  checkIns: ['appetite', 'energy', 'stool', 'note'],
  walks: ['notes'],
} as const;

export type Searched = {
  [K in EntryKind]: {
    kind: K;
    record: Pick<Entries[K], (typeof SEARCHED)[K][number] & keyof Entries[K]>;
  };
}[EntryKind];

/** How many entries there are, and the days of the earliest and the latest. */
export type Tally = { count: number; first: Day; last: Day };

function textsOf({ kind, record }: Searched) {
  switch (kind) {
    case 'careRecords': {
      const { type, product, clinic, lot, notes } = record;
      return [careTitle(record), CARE_TYPES[type].label, product, clinic, lot, notes];
    }
    case 'weights':
      return [ENTRY_KINDS.weights];
    case 'checkIns':
      return [ENTRY_KINDS.checkIns, describeCheckIn(record), record.note];
    case 'walks':
      return [ENTRY_KINDS.walks, record.notes];
  }
}

/** What a folded query is looked for in. No query holds a line break, so none spans two texts. */
export const searchableText = (entry: Searched) =>
  textsOf(entry)
    .map((text) => (text ? foldText(text) : ''))
    .join('\n');

/** Null if there is nothing to add up. */
export const addTallies = (tallies: Tally[]) =>
  tallies.reduce<Tally | null>(
    (sum, { count, first, last }) => ({
      count: count + (sum?.count ?? 0),
      first: sum && sum.first < first ? sum.first : first,
      last: sum && sum.last > last ? sum.last : last,
    }),
    null,
  );

export const describeDays = ({ first, last }: Tally) =>
  first === last ? `On ${formatDay(first)}` : `First ${formatDay(first)} · Last ${formatDay(last)}`;
