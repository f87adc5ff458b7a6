import { CARE_TYPES } from '../../config/care';
import type { Unit } from '../../config/units';
import { formatDay, formatTime } from '../basics/dates';
import { describeRhythm, medicationState, type Series } from '../care/series';
import type { CheckIn } from '../model/records';
import { productOf } from '../model/careKind';
import type { WeightPoint } from '../weight/chart';
import { describeChange, formatWeight, weightLabel } from '../weight/guidance';
import { dateCell, dueCell, titleCell } from './cells';
import { checkInTable } from './checkIns';
import { markup, type Content } from './html';
import type { Subject } from './page';
import { aside, bold, lead, ownerText, paragraph, section, table } from './parts';
import { latestVaccines } from './vaccinationCard';

/** How the dog is now, whatever the range. `weights`, the last two, and `checkInsOfNote` run newest first. */
export type Present = { series: Series[]; weights: WeightPoint[]; checkInsOfNote: CheckIn[] };

const nameCell = ({ latest }: Series) => [titleCell(latest), aside(ownerText(productOf(latest)))];

function medicines(series: Series[], { dog, today }: Subject, hour12: boolean) {
  const inState = (state: ReturnType<typeof medicationState>) =>
    series.filter(
      ({ plan }) => plan.type === 'medication' && medicationState(plan, today) === state,
    );
  const preventives = series.filter(({ plan }) => CARE_TYPES[plan.type].preventive);
  const unknown = inState('unknown');

  const current = inState('current');
  const courseTable = (list: Series[], heading: string, ahead: (one: Series) => Content) =>
    table(
      { Name: 22, Dose: 12, 'How often': 29, 'Last logged': 18, [heading]: 19 },
      list.map((one) => ({
        cells: [
          nameCell(one),
          ownerText(one.latest.dose),
          describeRhythm(one, dog, hour12),
          lastLogged(one),
          ahead(one),
        ],
      })),
    );
  const lastLogged = ({ latest, misdated }: Series) => [
    dateCell(latest.dateGiven, today),
    aside(latest.timeGiven && formatTime(latest.timeGiven, hour12)),
    misdated && misdated.id !== latest.id && aside(['Also ', dateCell(misdated.dateGiven, today)]),
  ];
  return [
    section(
      'Current medications',
      current.length > 0
        ? courseTable(current, 'Until', ({ plan }) =>
            plan.lastDay ? formatDay(plan.lastDay) : 'No end date',
          )
        : paragraph(
            'No medication is marked as current in this journal.',
            unknown.length > 0 && ' See below for those that may be.',
          ),
    ),
    preventives.length > 0 &&
      section(
        'Preventives',
        courseTable(preventives, 'Next due', ({ latest }) => dueCell(latest, today)),
      ),
    unknown.length > 0 &&
      section(
        'Medications of unknown state',
        lead('The journal does not say whether these are still given. Ask the owner.'),
        table(
          { Name: 22, Dose: 41, 'Last logged': 37 },
          unknown.map((one) => ({
            cells: [nameCell(one), ownerText(one.latest.dose), lastLogged(one)],
            note: one.latest.notes,
          })),
        ),
      ),
  ];
}

function latestWeight([last, before]: WeightPoint[], { dog, today }: Subject, unit: Unit) {
  if (!last) return 'No weight has been entered in this journal.';
  return [
    bold(formatWeight(last.kg, dog, unit)),
    ' on ',
    dateCell(last.date, today),
    before && ` (${describeChange(before.kg, last.kg, dog, unit)} since ${formatDay(before.date)})`,
    aside(weightLabel(last, dog)),
  ];
}

export const firstPage = (
  subject: Subject,
  { series, weights, checkInsOfNote }: Present,
  unit: Unit,
  hour12: boolean,
) => [
  medicines(series, subject, hour12),
  section('Latest vaccines', latestVaccines(series, subject.today)),
  markup`<div class="inline">${section('Latest weight', ' ', latestWeight(weights, subject, unit))}</div>`,
  checkInsOfNote.length > 0 &&
    section('Most recent check-ins of note', checkInTable(checkInsOfNote, subject.today)),
];
