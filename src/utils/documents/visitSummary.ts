import type { DayRange } from '@/utils/basics/dates';
import { formatSpan, plural } from '@/utils/basics/text';
import type { CareRecord } from '@/utils/model/care';
import type { CheckIn, Settings } from '@/utils/model/records';
import type { WeightPoint } from '@/utils/weight/chart';
import { careRows } from './careRows';
import { careTable } from './careTable';
import { checkInHistory } from './checkIns';
import { firstPage, type Present } from './firstPage';
import { counted, markup, section } from './html';
import { page, type Subject } from './page';
import { photoPages, type PhotoPages } from './photoPages';
import { walkNotes, walkTotals, type WalkGroup, type WalkNotes } from './walks';
import { weightTrend } from './weightTrend';

/** What lies within the range. Check-ins run newest first, and the rest oldest first. */
type History = {
  range: DayRange;
  care: CareRecord[];
  weights: WeightPoint[];
  checkIns: CheckIn[];
  walks: WalkGroup[];
  notedWalks: WalkNotes;
  photos: PhotoPages;
};

export function visitSummary(
  subject: Subject,
  present: Present,
  history: History,
  { weightUnit, distanceUnit }: Settings,
) {
  const { dog } = subject;
  const { range, care, weights, checkIns, walks, notedWalks, photos } = history;
  const rows = careRows(care, present.medicines, range, subject.asOf.day);
  const title = rows.length > 1 ? `Care records (${plural(rows.length, 'row')})` : 'Care records';
  return page(
    'Visit summary',
    subject,
    firstPage(subject, present, weightUnit),
    markup`<h2>History, ${formatSpan(range.from, range.to)}</h2>`,
    section(counted('Weight trend', weights), weightTrend(weights, dog, weightUnit)),
    checkInHistory(checkIns, range, subject),
    section(title, careTable(rows, present.medicines, subject)),
    section('Walk totals', walkTotals(walks, distanceUnit)),
    walkNotes('Notes on walks', notedWalks, subject),
    photoPages(photos, dog),
  );
}
