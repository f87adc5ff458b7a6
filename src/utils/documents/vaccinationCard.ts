import { formatDay } from '@/utils/basics/dates';
import type { Series } from '@/utils/care/reminder';
import type { CareRecord } from '@/utils/model/care';
import { productOf } from '@/utils/model/careKind';
import { isMisdated } from '@/utils/model/doseOrder';
import { dateCell, dueCell, lotAside, titleCell } from './cells';
import { ownerText, section, table } from './html';
import { page, type Subject } from './page';
import { photoPages, type PhotoPages } from './photoPages';

/** Only a vaccine's latest dose shows a due date, so that the others do not look lapsed. */
const vaccineTable = (doses: CareRecord[], subject: Subject, { withDue }: { withDue: boolean }) =>
  table(
    {
      Vaccine: 19,
      'Date given': 13,
      'Product and lot': withDue ? 25 : 45,
      ...(withDue && { 'Next due': 20 }),
      Clinic: 23,
    },
    doses.map((dose) => ({
      cells: [
        titleCell(dose),
        dateCell(dose.dateGiven, subject.today),
        [ownerText(productOf(dose)), lotAside(dose)],
        ...(withDue ? [dueCell(dose, subject)] : []),
        ownerText(dose.clinic),
      ],
    })),
    'No vaccines recorded.',
  );

/** The most recent dose of each vaccine, newest first. */
export const latestVaccines = (series: Series[], subject: Subject) =>
  vaccineTable(
    series
      .map(({ latest }) => latest)
      .filter(({ type }) => type === 'vaccine')
      .sort((a, b) => b.dateGiven.localeCompare(a.dateGiven)),
    subject,
    { withDue: true },
  );

/** The doses whose photos end the card. One certificate often covers all the vaccines of a visit. */
export function certifiedDoses(series: Series[], vaccines: CareRecord[]) {
  const latest = series.map((one) => one.latest).filter(({ type }) => type === 'vaccine');
  return vaccines.filter((dose) => latest.some(({ dateGiven }) => dateGiven === dose.dateGiven));
}

/** `vaccines` has every dose, newest first. */
export function vaccinationCard(
  subject: Subject,
  series: Series[],
  vaccines: CareRecord[],
  photos: PhotoPages,
) {
  const { archivedOn } = subject.dog;
  const isAhead = ({ dateGiven }: CareRecord) =>
    archivedOn ? dateGiven > archivedOn : isMisdated(dateGiven, subject.today);
  const others = vaccines.filter(({ id }) => !series.some(({ latest }) => latest.id === id));
  const history = (title: string, doses: CareRecord[]) =>
    doses.length > 0 && section(title, vaccineTable(doses, subject, { withDue: false }));
  return page(
    'Vaccination card',
    subject,
    section('Most recent doses', latestVaccines(series, subject)),
    history(
      'Earlier doses',
      others.filter((dose) => !isAhead(dose)),
    ),
    history(
      archivedOn ? `Doses dated after ${formatDay(archivedOn)}` : 'Dates to check',
      others.filter(isAhead),
    ),
    photoPages(photos, subject.dog),
  );
}
