// Shortens a dog's care to rows: one for each step of a prescription, and one for each run of like doses.
import { CARE_TYPES } from '@/config/care';
import { byText, groupsOf } from '@/utils/basics/collections';
import { dayOf, daysBetween, earlier, later, type Day, type DayRange } from '@/utils/basics/dates';
import { dotted, formatCount, formatSpan } from '@/utils/basics/text';
import { dueOf, isDose, type CareRecord, type Dose } from '@/utils/model/care';
import { kindOf, productOf } from '@/utils/model/careKind';
import { amountAt, lengthOf } from '@/utils/model/prescription';
import { isFinished } from '@/utils/prescriptions/dueDoses';
import { minuteGiven, type Medicine } from '@/utils/prescriptions/medicine';
import { lastDayIn, lastDayOf, phasesOf, type Phase } from '@/utils/prescriptions/phases';
import { dayAt, toMinute } from '@/utils/prescriptions/wallClock';
import { describeStep } from '@/utils/prescriptions/wording';
import { aside, bold, flag, ownerText, table } from './html';
import { formatWhen, lotAside, titleCell, type Subject } from './page';

/** `records` are in the order given. Only a step's row can have none. */
type CareRow = DayRange & {
  records: CareRecord[];
  step?: { medicine: Medicine; phase: Phase };
};

/** A gap ends a run when it is longer than this many of the usual gaps, and than this many days. */
const LONG_GAP = { usualGaps: 2.5, days: 3 };

/** Routine care only: a vet needs the date of each vaccine, test and visit. */
const canShareRow = ({ type, notes, lot }: CareRecord) =>
  (type === 'medication' || type === 'grooming' || CARE_TYPES[type].preventive) && !notes && !lot;

function spanOf(days: Day[]): DayRange {
  return { from: days.reduce(earlier, '~'), to: days.reduce(later, '') };
}

/** The days that a step is known to have run by `today`. It never did if `from` is after `to`. */
export function daysRun({ prescription, latest }: Medicine, phase: Phase, today: Day): DayRange {
  const { state, finishedOn, steps } = prescription;
  // Earlier releases didn't store when it was finished.
  const finished = finishedOn ?? latest?.dateGiven ?? dayOf(steps[0]?.start ?? today);
  const ends = [
    today,
    state === 'finished' ? finished : today,
    phase.last < Infinity ? lastDayIn(phase) : today,
  ];
  return { from: dayAt(phase.start), to: ends.reduce(earlier) };
}

/** Whether a dose was given as the step prescribes. */
function isOfStep(dose: Dose, phase: Phase): boolean {
  const { step, start, last } = phase;
  const due = dose.answers ? dueOf(dose.answers) : null;
  if (dose.dose !== amountAt(step, due?.time ?? null)) return false;
  if (phase.kind === 'interval') {
    if (!due || due.time) return false;
    if (lengthOf(step)) return phase.logged.some(({ id }) => id === dose.id);
    return due.day >= phase.answersFrom && due.day <= (lastDayOf(step) ?? '~');
  }
  const isOfKind = step.kind === 'times' ? step.times.some(({ time }) => time === due?.time) : !due;
  const minute = dose.answers && isOfKind ? toMinute(dose.answers) : minuteGiven(dose);
  return isOfKind && minute >= start && minute <= last;
}

function stepRows(medicine: Medicine, doses: Dose[], range: DayRange, today: Day): CareRow[] {
  const left = new Set(doses.filter(canShareRow));
  return phasesOf(medicine, today).flatMap((phase) => {
    const fitting = [...left].filter((dose) => isOfStep(dose, phase));
    const records = fitting.filter(({ clinic }) => clinic === fitting[0]?.clinic);
    for (const dose of records) left.delete(dose);
    const run = daysRun(medicine, phase, today);
    const [from, to] = [later(run.from, range.from), earlier(run.to, range.to)];
    const days = [...(from <= to ? [from, to] : []), ...records.map(({ dateGiven }) => dateGiven)];
    return days.length > 0 ? { ...spanOf(days), records, step: { medicine, phase } } : [];
  });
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
    return { ...spanOf(records.map(({ dateGiven }) => dateGiven)), records };
  });
}

function likenessOf(record: CareRecord) {
  const { id, type, product, dose, clinic, prescriptionId } = record;
  return canShareRow(record) ? JSON.stringify([type, product, dose, clinic, prescriptionId]) : id;
}

/** `records` are a range's, in the order given. Each is in one row, and the one that ends latest comes first. */
export function careRows(
  records: CareRecord[],
  medicines: Medicine[],
  range: DayRange,
  today: Day,
) {
  const doses = groupsOf(records.filter(isDose), ({ prescriptionId }) => String(prescriptionId));
  const steps = medicines.flatMap((one) =>
    stepRows(one, doses.get(one.prescription.id) ?? [], range, today),
  );
  const taken = new Set(steps.flatMap((row) => row.records));
  const rest = records.filter((record) => !taken.has(record));
  const order = ({ from, to, records: own }: CareRow) =>
    `${to} ${from} ${own.at(-1)?.timeGiven ?? ''}`;
  const runs = [...groupsOf(rest, likenessOf).values()].flatMap(runsOf);
  return [...steps, ...runs].sort(byText(order)).reverse();
}

function describeStepRow(row: Required<CareRow>, all: CareRow[], subject: Subject) {
  const { medicine, phase } = row.step;
  const { id, name, amountsToCheck } = medicine.prescription;
  const kind = isFinished(medicine, subject.asOf) ? 'Prescription, ended' : 'Prescription';
  const hasOthers = all.some(
    ({ step, records, from, to }) =>
      !step && records[0]?.prescriptionId === id && from <= row.to && to >= row.from,
  );
  return {
    title: [bold(ownerText(name)), aside(kind)],
    what: [
      ownerText(describeStep(phase.step, subject.asOf.hour12, true)),
      amountsToCheck && flag('Not confirmed'),
      row.records.length === 0 && flag(hasOthers ? 'no other dose logged' : 'no dose logged'),
    ],
  };
}

const describeLike = (care: CareRecord) => ({
  title: [titleCell(care), aside(kindOf(care))],
  what: [ownerText(dotted(productOf(care), care.dose)), lotAside(care)],
});

export const careTable = (rows: CareRow[], subject: Subject) =>
  table(
    { Date: 25, Care: 22, Logged: 7, 'Product, dose and lot': 31, Clinic: 15 },
    rows.map((row) => {
      const { from, to, step, records } = row;
      const [first, second] = records;
      const words = step
        ? describeStepRow({ ...row, step }, rows, subject)
        : first && describeLike(first);
      const time = !step && !second && first?.timeGiven;
      return {
        cells: [
          time ? formatWhen(from, time, subject.asOf) : formatSpan(from, to),
          words?.title,
          formatCount(records.length),
          words?.what,
          ownerText(first?.clinic ?? null),
        ],
        note: first?.notes,
      };
    }),
    'No care was logged in this period.',
  );
