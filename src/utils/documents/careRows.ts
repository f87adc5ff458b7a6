// Shortens a dog's care to rows: one for each step of a prescription, and one for each run of like doses.
import { CARE_TYPES } from '@/config/care';
import { byText, groupsOf } from '@/utils/basics/collections';
import { daysBetween, earlier, later, type Day, type DayRange } from '@/utils/basics/dates';
import type { CareRecord, Dose } from '@/utils/model/care';
import { finishedDay, type Medicine } from '@/utils/prescriptions/medicine';
import { lastDayIn, phasesOf, type Phase } from '@/utils/prescriptions/phases';
import { dayAt } from '@/utils/prescriptions/wallClock';
import { phaseFinder } from './stepOfDose';

/** `records` are in the order given. Only a step's row can have none. */
export type CareRow = DayRange & {
  records: CareRecord[];
  step?: { medicine: Medicine; phase: Phase };
  /** Whether its doses count in a step's row too. */
  isInStep?: boolean;
};

/** A gap ends a run when it is longer than this many of the usual gaps, and than this many days. */
const LONG_GAP = { usualGaps: 2.5, days: 3 };

/** Routine care only: a vet needs the date of each vaccine, test and visit. */
const canShareRow = ({ type, notes, lot }: CareRecord) =>
  (type === 'medication' || type === 'grooming' || CARE_TYPES[type].preventive) && !notes && !lot;

/** The days that a step is known to have run by `today`. It never did if `from` is after `to`. */
export function daysRun(medicine: Medicine, phase: Phase, today: Day): DayRange {
  const ends = [
    today,
    finishedDay(medicine) ?? today,
    phase.last < Infinity ? lastDayIn(phase) : today,
  ];
  return { from: dayAt(phase.start), to: ends.reduce(earlier) };
}

/** A lot or a clinic, if all of some records have the same. */
export function sharedBy(records: CareRecord[], field: 'lot' | 'clinic') {
  const value = records[0]?.[field] ?? null;
  return value && records.every((record) => record[field] === value) ? value : null;
}

/** Parts records that differ only in when they were given, wherever there is a long gap. */
function runsOf(like: CareRecord[]): CareRow[] {
  const gaps = like.map(({ dateGiven }, at) =>
    daysBetween(like[at - 1]?.dateGiven ?? dateGiven, dateGiven),
  );
  const sorted = Uint32Array.from(gaps.filter(Boolean)).sort();
  const usual = sorted[Math.floor((sorted.length - 1) / 2)] ?? 0;
  const longest = Math.max(usual * LONG_GAP.usualGaps, LONG_GAP.days);
  const starts = gaps.flatMap((gap, at) => (at === 0 || gap > longest ? at : []));
  return starts.map((start, at) => {
    const records = like.slice(start, starts[at + 1]);
    return { from: records[0]?.dateGiven ?? '', to: records.at(-1)?.dateGiven ?? '', records };
  });
}

function likenessOf(record: CareRecord) {
  const { id, type, product, dose, clinic, prescriptionId } = record;
  return canShareRow(record) ? JSON.stringify([type, product, dose, clinic, prescriptionId]) : id;
}

const likeRows = (records: CareRecord[]) =>
  [...groupsOf(records, likenessOf).values()].flatMap(runsOf);

/** A step's row, and one more for each of its doses that has something of its own. */
function stepRows(
  step: Required<CareRow>['step'],
  records: CareRecord[],
  range: DayRange,
  today: Day,
): CareRow[] {
  const run = daysRun(step.medicine, step.phase, today);
  const [from, to] = [later(run.from, range.from), earlier(run.to, range.to)];
  const given = [records[0], records.at(-1)].flatMap((record) => record?.dateGiven ?? []);
  const days = [...(from <= to ? [from, to] : []), ...given];
  if (days.length === 0) return [];
  const [lot, clinic] = [sharedBy(records, 'lot'), sharedBy(records, 'clinic')];
  const apart = records.filter((dose) => dose.notes || dose.lot !== lot || dose.clinic !== clinic);
  return [
    { from: days.reduce(earlier), to: days.reduce(later), records, step },
    ...likeRows(apart).map((row) => ({ ...row, isInStep: true })),
  ];
}

/** `records` are a range's, in the order given. Each counts in one row, and the one that ends latest comes first. */
export function careRows(
  records: CareRecord[],
  medicines: Medicine[],
  range: DayRange,
  today: Day,
) {
  const steps = new Map<Phase, { medicine: Medicine; doses: CareRecord[] }>();
  const finders = new Map<string | null, (dose: Dose) => Phase | undefined>();
  for (const medicine of medicines) {
    const phases = phasesOf(medicine, today);
    finders.set(medicine.prescription.id, phaseFinder(phases));
    for (const phase of phases) steps.set(phase, { medicine, doses: [] });
  }
  const rest: CareRecord[] = [];
  for (const record of records) {
    const phase = finders.get(record.prescriptionId)?.(record as Dose);
    ((phase && steps.get(phase)?.doses) ?? rest).push(record);
  }
  const rows = [...steps].flatMap(([phase, { medicine, doses }]) =>
    stepRows({ medicine, phase }, doses, range, today),
  );
  const order = ({ from, to, records: own }: CareRow) =>
    `${to} ${from} ${own.at(-1)?.timeGiven ?? ''}`;
  return [...rows, ...likeRows(rest)].sort(byText(order)).reverse();
}
