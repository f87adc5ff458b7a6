import type { Unit } from '@/config/units';
import type { DayRange } from '@/utils/basics/dates';
import { formatCount, formatMinutes, formatSpan, plural } from '@/utils/basics/text';
import { formatNumber, round, toShown } from '@/utils/basics/units';
import type { CareRecord } from '@/utils/model/care';
import type { CheckIn, Settings } from '@/utils/model/records';
import type { WeightPoint } from '@/utils/weight/chart';
import { careRows, careTable } from './careHistory';
import { checkInHistory } from './checkIns';
import { firstPage, type Present } from './firstPage';
import { counted, facts, markup, paragraph, section } from './html';
import { page, type Subject } from './page';
import { photoPages, type PhotoPages } from './photoPages';
import { weightTrend } from './weightTrend';

/** The walks of one distance, or of none. */
export type WalkGroup = { km: number | null; count: number; minutes: number };

/** What lies within the range. Check-ins run newest first, and the rest oldest first. */
type History = {
  range: DayRange;
  care: CareRecord[];
  weights: WeightPoint[];
  checkIns: CheckIn[];
  walks: WalkGroup[];
  photos: PhotoPages;
};

function walkTotals(groups: WalkGroup[], unit: Unit) {
  const sum = (of: (group: WalkGroup) => number) =>
    groups.reduce((total, group) => total + of(group), 0);
  const walks = sum(({ count }) => count);
  if (walks === 0) return paragraph('No walk was logged in this period.');
  const measured = sum(({ km, count }) => (km === null ? 0 : count));
  // Each distance is rounded as the Log shows it, so that the total is the one an owner would add up.
  const distance = sum(({ km, count }) => toShown(km ?? 0, unit) * count);
  const total = formatNumber(round(distance, 2)).replace(/^\d+/, (whole) => formatCount(+whole));
  const share = measured < walks ? ` (recorded on ${plural(measured, 'walk')})` : '';
  return facts({
    Walks: formatCount(walks),
    'Total time': formatMinutes(sum(({ minutes }) => minutes)),
    'Total distance': measured === 0 ? 'Not recorded' : `${total} ${unit}${share}`,
  });
}

export function visitSummary(
  subject: Subject,
  present: Present,
  history: History,
  { weightUnit, distanceUnit }: Settings,
) {
  const { dog } = subject;
  const { range, care, weights, checkIns, walks, photos } = history;
  const rows = careRows(care, present.medicines, range, subject.asOf.day);
  const title = rows.length > 1 ? `Care records (${plural(rows.length, 'row')})` : 'Care records';
  return page(
    'Visit summary',
    subject,
    firstPage(subject, present, weightUnit),
    markup`<h2>History, ${formatSpan(range.from, range.to)}</h2>`,
    section(counted('Weight trend', weights), weightTrend(weights, dog, weightUnit)),
    checkInHistory(checkIns, range, subject),
    section(title, careTable(rows, subject)),
    section('Walk totals', walkTotals(walks, distanceUnit)),
    photoPages(photos, dog),
  );
}
