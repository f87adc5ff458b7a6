import { formatDay, type Day } from '../dates';
import type { CareRecord } from '../records';
import { careTitle, productOf } from '../series';
import { markup } from './html';
import { dueCell, own, page, section, small, table, type Subject } from './page';

/** With no `today`, the doses are past ones and have no due date, so that they do not look lapsed. */
export const vaccineTable = (doses: CareRecord[], today?: Day) =>
  table(
    {
      Vaccine: 21,
      'Date given': 14,
      'Product and lot': today ? 21 : 43,
      ...(today && { 'Next due': 22 }),
      Clinic: 22,
    },
    doses.map((dose) => [
      markup`<b>${own(careTitle(dose))}</b>`,
      formatDay(dose.dateGiven),
      [own(productOf(dose)), small(dose.lot && ['Lot ', own(dose.lot)])],
      ...(today ? [dueCell(dose, today)] : []),
      own(dose.clinic),
    ]),
    'No vaccines recorded.',
  );

/** `latest` has the latest record of each series, and `vaccines` every dose, newest first. */
export function vaccinationCard(subject: Subject, latest: CareRecord[], vaccines: CareRecord[]) {
  const latestIds = new Set(latest.map(({ id }) => id));
  const recent = vaccines.filter(({ id }) => latestIds.has(id));
  const earlier = vaccines.filter(({ id }) => !latestIds.has(id));
  return page(
    'Vaccination card',
    subject,
    section('Most recent doses', vaccineTable(recent, subject.today)),
    earlier.length > 0 && section('Earlier doses', vaccineTable(earlier)),
  );
}
