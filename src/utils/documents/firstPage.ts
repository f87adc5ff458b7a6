import { CARE_TYPES, type CareType } from '@/config/care';
import { PAGE_ONE } from '@/config/limits';
import type { Unit } from '@/config/units';
import type { Schedule } from '@/utils/agenda/items';
import { describeRepeat, formatDay } from '@/utils/basics/dates';
import { isStopped, reminderOf, statedRepeat, type Series } from '@/utils/care/reminder';
import { productOf } from '@/utils/model/careKind';
import type { CheckIn } from '@/utils/model/records';
import { isCurrent } from '@/utils/prescriptions/dueDoses';
import type { WeightPoint } from '@/utils/weight/chart';
import { describeChange, formatWeight, weightLabel } from '@/utils/weight/guidance';
import { careTable } from './careTable';
import { dateCell, dueCell, titleCell } from './cells';
import { checkInTable } from './checkIns';
import { aside, bold, markup, ownerText, section, table } from './html';
import type { Subject } from './page';
import { currentPrescriptions, unknownMedications } from './prescriptions';
import type { LikeCare } from './runs';
import { latestVaccines } from './vaccinationCard';

/** How the dog is now, whatever the range. */
export type Present = Schedule & {
  /** The last two, newest first. */
  weights: WeightPoint[];
  /** Newest first. */
  checkInsOfNote: CheckIn[];
  /** Of the last two weeks. */
  recentCare: LikeCare[];
};

const TREATMENTS: CareType[] = [
  'medication',
  'heartworm_treatment',
  'vet_visit',
  'checkup',
  'dental',
];

function recentTreatment({ recentCare, medicines }: Present, { asOf }: Subject, hour12: boolean) {
  const current = medicines
    .filter((medicine) => isCurrent(medicine, asOf))
    .map(({ prescription }) => prescription.id);
  const others = recentCare.filter(
    ({ type, prescriptionId }) =>
      TREATMENTS.includes(type) && !current.includes(prescriptionId ?? ''),
  );
  const title = `Other medication, treatment and visits, last ${PAGE_ONE.careDays} days`;
  return others.length > 0 && section(title, careTable(others, hour12));
}

function preventiveRow(series: Series, subject: Subject) {
  const { latest, misdated } = series;
  const { dog, today } = subject;
  const stopped = isStopped(series);
  const repeat = !stopped && statedRepeat(series, dog.birthDate);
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
  return rows.length > 0 && section('Preventives', table(columns, rows));
}

function latestWeight([last, before]: WeightPoint[], { dog, today }: Subject, unit: Unit) {
  if (!last) return 'Not known';
  return [
    bold(formatWeight(last.kg, dog, unit)),
    ' on ',
    dateCell(last.date, today),
    before && ` (${describeChange(before.kg, last.kg, dog, unit)} since ${formatDay(before.date)})`,
    aside(weightLabel(last, dog)),
  ];
}

/** The most urgent comes first, so that only the least urgent can spill onto a second page. */
export function firstPage(subject: Subject, present: Present, unit: Unit, hour12: boolean) {
  const { series, medicines, weights, checkInsOfNote } = present;
  return [
    checkInsOfNote.length > 0 &&
      section(
        `Latest check-ins of note, last ${PAGE_ONE.checkInDays} days`,
        markup`<div class="urgent">${checkInTable(checkInsOfNote, subject.today)}</div>`,
      ),
    currentPrescriptions(medicines, subject, hour12),
    recentTreatment(present, subject, hour12),
    markup`<div class="inline">${section('Latest weight', ' ', latestWeight(weights, subject, unit))}</div>`,
    preventives(series, subject),
    section('Latest vaccines', latestVaccines(series, subject)),
    unknownMedications(medicines, subject, hour12),
  ];
}
