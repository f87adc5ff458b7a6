import { CARE_TYPES } from '../../config/care';
import { daysBetween, timeOf } from '../basics/dates';
import { groupsOf } from '../basics/groups';
import type { CareRecord } from '../model/care';
import { productOf, seriesKey } from '../model/careKind';

/** Like doses that follow one another in their series. `amounts` are by the part of the day. */
export type Run = {
  first: CareRecord;
  last: CareRecord;
  count: number;
  amounts: Map<string, string | null>;
};

/** A gap ends a run when it is longer than this many of the series' usual gaps, and than this many days. */
const LONG_GAP = { usualGaps: 2.5, days: 3 };

/** Routine care only: a vet needs the date of each vaccine, test and visit. */
const canShareRow = ({ type, notes, lot }: CareRecord) =>
  (type === 'medication' || type === 'grooming' || CARE_TYPES[type].preventive) && !notes && !lot;

/** The time that a dose answers or, failing that, its half of the day. */
function partOfDay({ answers, timeGiven }: CareRecord): string {
  const timeDue = answers && timeOf(answers);
  if (timeDue || !timeGiven) return timeDue || '';
  return timeGiven < '12:00' ? 'before noon' : 'from noon on';
}

/** Morning and evening may differ, as long as each stays what it was on the run's first day. */
function continues({ last, amounts, count }: Run, dose: CareRecord): boolean {
  if (!canShareRow(last) || !canShareRow(dose)) return false;
  if (last.clinic !== dose.clinic || productOf(last) !== productOf(dose)) return false;
  const when = partOfDay(dose);
  if (amounts.has(when)) return amounts.get(when) === dose.dose;
  const isFirstRound = when !== '' && count === amounts.size && !amounts.has('');
  return isFirstRound || [...amounts.values()].every((amount) => amount === dose.dose);
}

function runsOfSeries(doses: CareRecord[]): Run[] {
  const gaps = doses.map(({ dateGiven }, index) =>
    daysBetween(doses[index - 1]?.dateGiven ?? dateGiven, dateGiven),
  );
  const sorted = gaps.filter((gap) => gap > 0).sort((a, b) => a - b);
  const usual = sorted[Math.floor((sorted.length - 1) / 2)] ?? 0;
  const longest = Math.max(usual * LONG_GAP.usualGaps, LONG_GAP.days);
  const runs: Run[] = [];
  doses.forEach((dose, index) => {
    const run = runs.at(-1);
    if (run && continues(run, dose) && (gaps[index] ?? 0) <= longest) {
      run.last = dose;
      run.count++;
      run.amounts.set(partOfDay(dose), dose.dose);
    } else
      runs.push({
        first: dose,
        last: dose,
        count: 1,
        amounts: new Map([[partOfDay(dose), dose.dose]]),
      });
  });
  return runs;
}

/** Shortens one dog's care, given oldest first, to runs. The one that ends latest comes first. */
export function runsOf(care: CareRecord[]): Run[] {
  const series = groupsOf(care, seriesKey);
  const runs = new Map([...series.values()].flatMap(runsOfSeries).map((run) => [run.last, run]));
  return care.flatMap((record) => runs.get(record) ?? []).reverse();
}
