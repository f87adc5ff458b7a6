import { CARE_TYPES } from '@/config/care';
import { ENTRY_KINDS } from '@/config/choices';
import { earlier, later, type Day } from '@/utils/basics/dates';
import { foldText, formatDay } from '@/utils/basics/text';
import { careTitle } from '@/utils/model/careKind';
import type { Entries, EntryKind } from '@/utils/model/records';
import { searchableFindings } from './entryText';

const TITLED = ['type', 'subtype', 'product', 'dateGiven', 'nextDue'] as const;

/** The fields that decide whether a search finds an entry. */
export const SEARCHED = {
  careRecords: [...TITLED, 'dose', 'clinic', 'lot', 'notes'],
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
      const { type, product, dose, clinic, lot, notes } = record;
      return [careTitle(record), CARE_TYPES[type].label, product, dose, clinic, lot, notes];
    }
    case 'weights':
      return [ENTRY_KINDS.weights];
    case 'checkIns':
      return [ENTRY_KINDS.checkIns, searchableFindings(record), record.note];
    case 'walks':
      return [ENTRY_KINDS.walks, record.notes];
  }
}

export const searchableText = (entry: Searched) => foldText(textsOf(entry).join(' '));

/** Thai, Lao, Tibetan, Burmese, Khmer, Japanese and Chinese put no space between words. */
const UNSPACED = /[\u0e00-\u109f\u1780-\u17ff\u2e80-\u9fff\uf900-\ufaff]/;

/** Signs, and scripts without spaces, have no class and so match anywhere. */
function classOf(character = '') {
  if (UNSPACED.test(character)) return null;
  if (/\p{N}/u.test(character)) return 'digit';
  return /[\p{L}\p{M}]/u.test(character) ? 'letter' : null;
}

function startsWord(word: string, text: string): boolean {
  const kind = classOf(word[0]);
  for (let at = text.indexOf(word); at >= 0; at = text.indexOf(word, at + 1))
    if (!kind || classOf(text[at - 1]) !== kind) return true;
  return false;
}

/** Tests a `searchableText`: each word typed, less one final s, must start one of its words. */
export function matcherOf(typed: string) {
  const words = foldText(typed)
    .replace(/(\d)(?=[A-Z])/g, '$1 ')
    .split(' ')
    .map((word) => word.replace(/(?<=.)[,.;:]+$/, '').replace(/(?<=.)S$/, ''));
  return (text: string) => words.every((word) => startsWord(word, text));
}

export const addTallies = (tallies: Tally[]): Tally => ({
  count: tallies.reduce((sum, { count }) => sum + count, 0),
  first: tallies.map(({ first }) => first).reduce(earlier),
  last: tallies.map(({ last }) => last).reduce(later),
});

export const describeDays = ({ first, last }: Tally) =>
  first === last ? `On ${formatDay(first)}` : `First ${formatDay(first)} · Last ${formatDay(last)}`;
