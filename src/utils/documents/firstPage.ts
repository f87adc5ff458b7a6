import { CARE_TYPES, type CareType } from '@/config/care';
import { PAGE_ONE } from '@/config/limits';
import type { Unit } from '@/config/units';
import { isOfNote } from '@/utils/agenda/entryText';
import type { Schedule } from '@/utils/agenda/items';
import type { WallTime } from '@/utils/basics/dates';
import { describeRepeat, formatDay } from '@/utils/basics/text';
import { isStopped, reminderOf, repeatOf, type Series } from '@/utils/care/reminder';
import type { CareRecord } from '@/utils/model/care';
import { isGiven, productOf } from '@/utils/model/careKind';
import type { CheckIn } from '@/utils/model/records';
import { isFinished } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { phasesOf } from '@/utils/prescriptions/phases';
import type { WeightPoint } from '@/utils/weight/chart';
import { describeChange, formatWeight, weightLabel } from '@/utils/weight/guidance';
import { careRows, daysRun, type CareRow } from './careRows';
import { careTable } from './careTable';
import { checkInTable, describeStools } from './checkIns';
import { aside, bold, counted, markup, ownerText, section, table } from './html';
import { dateCell, dueCell, firstRecentDay, titleCell, type Subject } from './page';
import { currentPrescriptions, unknownMedications } from './prescriptions';
import { latestVaccines } from './vaccinationCard';
import { walkNotes, type WalkNotes } from './walks';

/** How the dog is now, whatever the range. */
export type Present = Schedule & {
  /** The last two, newest first. */
  weights: WeightPoint[];
  /** Of the last month, newest first. */
  checkIns: CheckIn[];
  /** In the order given: the last two weeks' care, and all the doses of `endedLately`. */
  recentCare: CareRecord[];
  notedWalks: WalkNotes;
};

const TREATMENTS: CareType[] = [
  'medication',
  'heartworm_treatment',
  'vet_visit',
  'checkup',
  'dental',
];

export const endedLately = (medicines: Medicine[], asOf: WallTime) =>
  medicines.filter(
    (medicine) =>
      isFinished(medicine, asOf) &&
      phasesOf(medicine, asOf.day).some(
        (phase) => daysRun(medicine, phase, asOf.day).to >= firstRecentDay(asOf),
      ),
  );

/** What isn't plain from the current prescriptions. A note on a dose or a walk comes before the rest. */
function lastFortnight({ recentCare, medicines, notedWalks }: Present, subject: Subject) {
  const { asOf } = subject;
  const ended = endedLately(medicines, asOf);
  const isTold = ({ step, records: [first], isInStep }: CareRow) =>
    step
      ? ended.includes(step.medicine)
      : first?.notes || (!isInStep && TREATMENTS.some((type) => type === first?.type));
  const rows = careRows(recentCare, medicines, { from: '', to: asOf.day }, asOf.day).filter(
    (row) => row.to >= firstRecentDay(asOf) && isTold(row),
  );
  const noted = rows.filter(
    ({ step, records: [first] }) => !step && first?.notes && isGiven(first.type),
  );
  const list = (title: string, some: CareRow[]) =>
    some.length > 0 && section(counted(title, some), careTable(some, ended, subject));
  const lately = `Last ${PAGE_ONE.careDays} days:`;
  return [
    list(`${lately} doses with a note`, noted),
    markup`<div class="urgent">${walkNotes(`${lately} notes on walks`, notedWalks, subject)}</div>`,
    list(
      `${lately} other medication, treatment and visits`,
      rows.filter((row) => !noted.includes(row)),
    ),
  ];
}

function checkInsOfNote(checkIns: CheckIn[], { today }: Subject) {
  const ofNote = checkIns.filter(isOfNote);
  const latest = ofNote.slice(0, PAGE_ONE.notes);
  const title = counted(
    `Last ${PAGE_ONE.checkInDays} days: check-ins of note`,
    latest,
    ofNote.length,
  );
  const stools = describeStools(checkIns);
  return (
    (latest.length > 0 || stools !== '') && [
      markup`<div class="inline">${section(title, ' ', stools)}</div>`,
      latest.length > 0 && markup`<div class="urgent">${checkInTable(latest, today)}</div>`,
    ]
  );
}

function preventiveRow(series: Series, subject: Subject) {
  const { latest, misdated } = series;
  const { dog, today } = subject;
  const stopped = isStopped(series);
  const repeat = !stopped && repeatOf(series, dog.birthDate);
  const reminder = reminderOf(series);
  const moved = reminder && reminder !== latest.nextDue && aside(`Moved to ${formatDay(reminder)}`);
  return {
    cells: [
      [titleCell(latest), aside(ownerText(productOf(latest)))],
      ownerText(latest.dose),
      repeat && describeRepeat(repeat),
      [
        dateCell(latest.dateGiven, today),
        misdated && misdated !== latest && aside(['Also ', dateCell(misdated.dateGiven, today)]),
      ],
      stopped ? 'Stopped' : [dueCell(latest, subject), moved],
    ],
  };
}

function preventives(all: Series[], subject: Subject) {
  const rows = all
    .filter(({ latest }) => CARE_TYPES[latest.type].preventive)
    .map((series) => preventiveRow(series, subject));
  const columns = { Name: 30, Dose: 14, 'How often': 17, 'Last logged': 17, 'Next due': 22 };
  return rows.length > 0 && section(counted('Preventives', rows), table(columns, rows));
}

function latestWeight([last, before]: WeightPoint[], { dog, today }: Subject, unit: Unit) {
  if (!last) return 'Not known';
  return [
    bold(formatWeight(last.kg, dog, unit)),
    // Vets dose by the kilogram.
    unit !== 'kg' && [' (', bold(formatWeight(last.kg, dog, 'kg')), ')'],
    ' on ',
    dateCell(last.date, today),
    before && ` (${describeChange(before.kg, last.kg, dog, unit)} since ${formatDay(before.date)})`,
    aside(weightLabel(last, dog)),
  ];
}

/** The most urgent comes first, so that only the least urgent can spill onto a second page. */
export function firstPage(subject: Subject, present: Present, unit: Unit) {
  const { series, medicines, weights, checkIns, recentCare } = present;
  return [
    markup`<div class="inline">${section('Latest weight', ' ', latestWeight(weights, subject, unit))}</div>`,
    checkInsOfNote(checkIns, subject),
    currentPrescriptions(medicines, recentCare, subject),
    lastFortnight(present, subject),
    preventives(series, subject),
    latestVaccines('Latest vaccines', series, subject),
    unknownMedications(medicines, subject),
  ];
}
