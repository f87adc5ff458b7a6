import type { Unit } from '@/config/units';
import { formatSpan, type DayRange } from '@/utils/basics/dates';
import { formatCount, formatMinutes, plural } from '@/utils/basics/text';
import { formatNumber, round, toShown } from '@/utils/basics/units';
import type { Settings } from '@/utils/model/records';
import type { WeightPoint } from '@/utils/weight/chart';
import { careTable } from './careTable';
import { checkInHistory, type CheckInHistory } from './checkIns';
import { firstPage, type Present } from './firstPage';
import { facts, markup, paragraph, section } from './html';
import { page, type Subject } from './page';
import { photoPages, type PhotoPages } from './photoPages';
import type { LikeCare } from './runs';
import { weightTrend } from './weightTrend';

/** The walks of one distance, or of none. */
export type WalkGroup = { km: number | null; count: number; minutes: number };

/** What lies within the range. Weights run oldest first. */
type History = {
  range: DayRange;
  care: LikeCare[];
  weights: WeightPoint[];
  checkIns: CheckInHistory;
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
  const distance = round(
    sum(({ km, count }) => toShown(km ?? 0, unit) * count),
    2,
  );
  return facts({
    Walks: formatCount(walks),
    'Total time': formatMinutes(sum(({ minutes }) => minutes)),
    'Total distance':
      measured === 0
        ? 'Not recorded'
        : [
            `${formatNumber(distance).replace(/^\d+/, (whole) => formatCount(+whole))} ${unit}`,
            measured < walks && ` (recorded on ${plural(measured, 'walk')})`,
          ],
  });
}

export const visitSummary = (
  subject: Subject,
  present: Present,
  { range, care, weights, checkIns, walks, photos }: History,
  { weightUnit, distanceUnit, hour12 }: Settings & { hour12: boolean },
) =>
  page(
    'Visit summary',
    subject,
    firstPage(subject, present, weightUnit, hour12),
    markup`<h2>History, ${formatSpan(range.from, range.to)}</h2>`,
    section('Weight trend', weightTrend(weights, subject.dog, weightUnit)),
    checkInHistory(checkIns, range, subject),
    section('Care records', careTable(care, hour12)),
    section('Walk totals', walkTotals(walks, distanceUnit)),
    photoPages(photos, subject.dog),
  );
