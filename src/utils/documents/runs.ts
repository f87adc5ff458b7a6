import { CARE_TYPES } from '@/config/care';
import { LIMITS } from '@/config/limits';
import { groupsOf } from '@/utils/basics/collections';
import { dayOf, daysBetween, type Day } from '@/utils/basics/dates';
import type { CareRecord } from '@/utils/model/care';
import { productOf, seriesKey, type CareKind } from '@/utils/model/careKind';

/** The care records that differ only in when they were given. Years of a daily pill are a few of these. */
export type LikeCare = CareKind &
  Pick<CareRecord, 'dose' | 'lot' | 'clinic' | 'notes' | 'prescriptionId'> & {
    /** The time that they answer or, failing that, 'am' or 'pm', if either is known. */
    partOfDay: string | null;
    /** Each record's place in the Log, which starts with its day. */
    positions: string[];
  };

type Given = { care: LikeCare; position: string };

/** Like doses that follow one another in their series. `kinds` are those that it is made of. */
export type Run = { from: Day; last: Given; count: number; kinds: LikeCare[] };

/** A gap ends a run when it is longer than this many of the series' usual gaps, and than this many days. */
const LONG_GAP = { usualGaps: 2.5, days: 3 };

/** Two days' doses, so that one missed dose doesn't hide a pattern. */
const LOOK_AHEAD = 2 * LIMITS.doseTimes;

const inOrder = (a: Given, b: Given) => (a.position < b.position ? -1 : 1);

/** Routine care only: a vet needs the date of each vaccine, test and visit. */
const canShareRow = ({ type, notes, lot }: LikeCare) =>
  (type === 'medication' || type === 'grooming' || CARE_TYPES[type].preventive) && !notes && !lot;

/** Whether a run takes in care of a kind that it hasn't met. `ahead` are the next few doses. */
function admits({ last, kinds, count }: Run, care: LikeCare, ahead: Given[]): boolean {
  if (!canShareRow(last.care) || !canShareRow(care)) return false;
  if (last.care.clinic !== care.clinic) return false;
  if (productOf(last.care) !== productOf(care)) return false;
  const atSameTime = kinds.find(({ partOfDay }) => partOfDay === care.partOfDay);
  if (atSameTime) return atSameTime.dose === care.dose;
  if (kinds.every(({ dose }) => dose === care.dose)) return true;

  // Morning and evening may differ from the run's first day on, if each comes again.
  const comesAgain = (kind: LikeCare) => kind.partOfDay && ahead.some((one) => one.care === kind);
  return count === kinds.length && [...kinds, care].every(comesAgain);
}

/** The days between each dose and the one before. */
function gapsOf(doses: Given[]): number[] {
  let before = '';
  return doses.map(({ position }) => {
    const day = dayOf(position);
    const gap = before && before !== day ? daysBetween(before, day) : 0;
    before = day;
    return gap;
  });
}

function runsOfSeries(kinds: LikeCare[]): Run[] {
  const doses = kinds
    .flatMap((care) => care.positions.map((position) => ({ care, position })))
    .sort(inOrder);
  const gaps = gapsOf(doses);
  const sorted = Uint32Array.from(gaps.filter(Boolean)).sort();
  const usual = sorted[Math.floor((sorted.length - 1) / 2)] ?? 0;
  const longest = Math.max(usual * LONG_GAP.usualGaps, LONG_GAP.days);

  const runs: Run[] = [];
  doses.forEach((dose, index) => {
    const { care, position } = dose;
    const run = (gaps[index] ?? 0) <= longest ? runs.at(-1) : undefined;
    const isMet = run?.kinds.includes(care) && canShareRow(care);
    if (run && (isMet || admits(run, care, doses.slice(index + 1, index + 1 + LOOK_AHEAD)))) {
      run.last = dose;
      run.count++;
      if (!isMet) run.kinds.push(care);
    } else runs.push({ from: dayOf(position), last: dose, count: 1, kinds: [care] });
  });
  return runs;
}

/** Shortens one dog's care to runs. The one that ends latest comes first. */
export const runsOf = (care: LikeCare[]): Run[] =>
  [...groupsOf(care, seriesKey).values()]
    .flatMap(runsOfSeries)
    .sort((a, b) => inOrder(b.last, a.last));
