import { CARE_TYPES, type CareType } from '@/config/care';
import { PAGE_ONE } from '@/config/limits';
import type { Unit } from '@/config/units';
import { isOfNote } from '@/utils/agenda/entryText';
import type { Schedule } from '@/utils/agenda/items';
import { addDays, type WallTime } from '@/utils/basics/dates';
import { describeRepeat, formatDay } from '@/utils/basics/text';
import { isStopped, reminderOf, repeatOf, type Series } from '@/utils/care/reminder';
import type { CareRecord } from '@/utils/model/care';
import { productOf } from '@/utils/model/careKind';
import type { CheckIn } from '@/utils/model/records';
import { isCurrent, isFinished } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { phasesOf } from '@/utils/prescriptions/phases';
import type { WeightPoint } from '@/utils/weight/chart';
import { describeChange, formatWeight, weightLabel } from '@/utils/weight/guidance';
import { careRows, careTable, daysRun } from './careHistory';
import { checkInTable } from './checkIns';
import { aside, bold, counted, markup, ownerText, section, table } from './html';
import { dateCell, dueCell, titleCell, type Subject } from './page';
import { currentPrescriptions, unknownMedications } from './prescriptions';
import { latestVaccines } from './vaccinationCard';

/** How the dog is now, whatever the range. */
export type Present = Schedule & {
  /** The last two, newest first. */
  weights: WeightPoint[];
  /** Of the last month, newest first. */
  checkIns: CheckIn[];
  /** In the order given: the last two weeks' care, and all the doses of `endedLately`. */
  recentCare: CareRecord[];
};

const TREATMENTS: CareType[] = [
  'medication',
  'heartworm_treatment',
  'vet_visit',
  'checkup',
  'dental',
];

export const firstRecentDay = ({ day }: WallTime) => addDays(day, -PAGE_ONE.careDays);

export const endedLately = (medicines: Medicine[], asOf: WallTime) =>
  medicines.filter(
    (medicine) =>
      isFinished(medicine, asOf) &&
      phasesOf(medicine, asOf.day).some(
        (phase) => daysRun(medicine, phase, asOf.day).to >= firstRecentDay(asOf),
      ),
  );

function recentTreatment({ recentCare, medicines }: Present, subject: Subject) {
  const { asOf } = subject;
  const current = medicines
    .filter((one) => isCurrent(one, asOf))
    .map(({ prescription }) => prescription.id);
  const records = recentCare.filter(
    ({ type, notes, prescriptionId }) =>
      notes || (TREATMENTS.includes(type) && !current.includes(prescriptionId ?? '')),
  );
  const all = careRows(records, endedLately(medicines, asOf), { from: '', to: asOf.day }, asOf.day);
  const rows = all.filter(({ to }) => to >= firstRecentDay(asOf));
  const title = `Last ${PAGE_ONE.careDays} days: other medication, notes, treatment and visits`;
  return rows.length > 0 && section(counted(title, rows), careTable(rows, subject));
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
  const { series, medicines, weights, checkIns } = present;
  const ofNote = checkIns.filter(isOfNote).slice(0, PAGE_ONE.checkIns);
  return [
    markup`<div class="inline">${section('Latest weight', ' ', latestWeight(weights, subject, unit))}</div>`,
    ofNote.length > 0 &&
      section(
        `Latest check-ins of note, last ${PAGE_ONE.checkInDays} days`,
        markup`<div class="urgent">${checkInTable(ofNote, subject.today)}</div>`,
      ),
    currentPrescriptions(medicines, subject),
    recentTreatment(present, subject),
    preventives(series, subject),
    latestVaccines('Latest vaccines', series, subject),
    unknownMedications(medicines, subject),
  ];
}
