import { RATINGS, STOOLS } from '../../config/choices';
import type { Unit } from '../../config/units';
import { daysBetween, formatDay, type DayRange } from '../dates';
import type { CareRecord, CheckIn, Dog, Settings } from '../records';
import { careTitle, kindOf, productOf } from '../series';
import { dotted, formatCount, formatMinutes, plural } from '../text';
import { formatMeasure } from '../units';
import type { WeightPoint } from '../weightChart';
import {
  breedRange,
  describeChange,
  describeRange,
  GUIDANCE_NOTE,
  weightLabel,
} from '../weightGuidance';
import { markup } from './html';
import { dueCell, facts, own, page, paragraph, section, small, table, type Subject } from './page';
import { vaccineTable } from './vaccinationCard';

/** `measured` counts the walks that have a distance. */
export type WalkTotals = { count: number; minutes: number; measured: number; km: number };

/** All but `latest` lie within the range. Weights run oldest first, and the rest newest first. */
export type Visit = {
  range: DayRange;
  latest: CareRecord[];
  care: CareRecord[];
  weights: WeightPoint[];
  checkInDays: number;
  exceptions: CheckIn[];
  walks: WalkTotals;
};

const describeCoverage = ({ range, checkInDays }: Visit) =>
  `${formatCount(checkInDays)} of ${plural(daysBetween(range.from, range.to) + 1, 'day')}`;

function glance(visit: Visit, dog: Dog, { weightUnit }: Settings) {
  const { weights, exceptions, care } = visit;
  const [first, last] = [weights[0], weights.at(-1)];
  const change =
    first &&
    last &&
    first !== last &&
    `${describeChange(first.kg, last.kg, weightUnit)} since ${formatDay(first.date)}`;
  return facts({
    'Latest weight': last
      ? [
          `${formatMeasure(last.kg, weightUnit)} on ${formatDay(last.date)}`,
          small(dotted(weightLabel(last, dog, weightUnit), change)),
        ]
      : 'None recorded',
    'Check-ins': [
      describeCoverage(visit),
      small(
        visit.checkInDays > 0 &&
          dotted(
            plural(exceptions.length, 'exception'),
            exceptions[0] && `last ${formatDay(exceptions[0].date)}`,
          ),
      ),
    ],

    'Care records': formatCount(care.length),
  });
}

const medicationTable = (medications: CareRecord[], { today }: Subject) =>
  table(
    { Medication: 21, 'Last given': 14, Dose: 21, 'Next due': 22, Interval: 22 },
    medications.map((record) => [
      markup`<b>${own(record.product)}</b>`,
      formatDay(record.dateGiven),
      own(record.dose),
      dueCell(record, today),
      null,
    ]),
    'No current medications recorded.',
  );

const careTable = (care: CareRecord[]) =>
  table(
    { Date: 14, Care: 20, 'Product, dose and lot': 20, Clinic: 22, Notes: 24 },
    care.map((record) => [
      formatDay(record.dateGiven),
      [own(careTitle(record)), small(kindOf(record))],
      [own(dotted(productOf(record), record.dose)), small(record.lot && ['Lot ', own(record.lot)])],
      own(record.clinic),
      own(record.notes),
    ]),
    'No care recorded in this period.',
  );

function weightTrend(weights: WeightPoint[], dog: Dog, unit: Unit) {
  const range = breedRange(dog);
  const rows = weights.map((weight, index) => {
    const before = weights[index - 1];
    return [
      formatDay(weight.date),
      formatMeasure(weight.kg, unit),
      before && describeChange(before.kg, weight.kg, unit),
      weightLabel(weight, dog, unit),
    ];
  });
  return [
    weights.length > 0 && paragraph(`${describeRange(range, unit)} ${range ? GUIDANCE_NOTE : ''}`),
    table(
      { Date: 14, Weight: 22, Change: 22, Guidance: 42 },
      rows.reverse(),
      'No weights recorded in this period.',
    ),
  ];
}

const exceptionTable = (visit: Visit) => [
  paragraph(
    `A check-in was made on ${describeCoverage(visit)}. Nothing is known of days without one.`,
  ),
  visit.checkInDays > 0 &&
    table(
      { Date: 14, Appetite: 11, Energy: 11, Stool: 12, Note: 52 },
      visit.exceptions.map(({ date, appetite, energy, stool, note }) => [
        formatDay(date),
        ...[appetite, energy].map((rating) =>
          rating === 1 ? markup`<b>${RATINGS[1]}</b>` : RATINGS[rating],
        ),
        stool === 'diarrhea' ? markup`<b>${STOOLS[stool]}</b>` : STOOLS[stool],
        own(note),
      ]),
      'No check-in showed low appetite, low energy or diarrhea.',
    ),
];

const walkTotals = ({ count, minutes, measured, km }: WalkTotals, unit: Unit) =>
  count === 0
    ? paragraph('No walks recorded in this period.')
    : facts({
        Walks: formatCount(count),
        'Total time': formatMinutes(minutes),
        'Total distance':
          measured === 0
            ? 'Not recorded'
            : [
                formatMeasure(km, unit),
                measured < count && ` (recorded on ${plural(measured, 'walk')})`,
              ],
      });

export function visitSummary(subject: Subject, visit: Visit, settings: Settings) {
  const { range, latest } = visit;
  const vaccines = latest.filter(({ type }) => type === 'vaccine');
  const medications = latest.filter(({ type, nextDue }) => type === 'medication' && nextDue);
  return page(
    'Visit summary',
    subject,
    section(
      `${formatDay(range.from)} to ${formatDay(range.to)}`,
      glance(visit, subject.dog, settings),
    ),
    section('Latest vaccines', vaccineTable(vaccines, subject.today)),
    section('Current medications', medicationTable(medications, subject)),
    section('Walk totals', walkTotals(visit.walks, settings.distanceUnit)),
    section('Check-in exceptions', exceptionTable(visit)),
    section('Care records', careTable(visit.care)),
    section('Weight trend', weightTrend(visit.weights, subject.dog, settings.weightUnit)),
  );
}
