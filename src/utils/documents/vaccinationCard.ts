import { formatDay } from '@/utils/basics/text';
import type { Series } from '@/utils/care/reminder';
import { isMisdated, type CareRecord } from '@/utils/model/care';
import { productOf } from '@/utils/model/careKind';
import { counted, ownerText, section, table } from './html';
import { dateCell, dueCell, lotAside, page, titleCell, type Subject } from './page';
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

const latestOf = (series: Series[]) =>
  series.map(({ latest }) => latest).filter(({ type }) => type === 'vaccine');

/** The most recent dose of each vaccine, newest first. */
export function latestVaccines(title: string, series: Series[], subject: Subject) {
  const doses = latestOf(series).sort((a, b) => b.dateGiven.localeCompare(a.dateGiven));
  return section(counted(title, doses), vaccineTable(doses, subject, { withDue: true }));
}

/** The doses whose photos end the card. One certificate often covers all the vaccines of a visit. */
export function certifiedDoses(series: Series[], vaccines: CareRecord[]) {
  const latest = latestOf(series);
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
    doses.length > 0 &&
    section(counted(title, doses), vaccineTable(doses, subject, { withDue: false }));
  const past = others.filter((dose) => !isAhead(dose));
  const ahead = archivedOn ? `Doses dated after ${formatDay(archivedOn)}` : 'Dates to check';
  return page(
    'Vaccination card',
    subject,
    latestVaccines('Most recent doses', series, subject),
    history('Earlier doses', past),
    history(ahead, others.filter(isAhead)),
    photoPages(photos, subject.dog),
  );
}
