import type { Unit } from '@/config/units';
import { dayOf, timeOf } from '@/utils/basics/dates';
import { formatCount, formatMinutes, plural } from '@/utils/basics/text';
import { formatNumber, round, toShown } from '@/utils/basics/units';
import type { Walk } from '@/utils/model/records';
import { counted, facts, ownerText, paragraph, section, table } from './html';
import { formatWhen, type Subject } from './page';

/** The walks of one distance, or of none. */
export type WalkGroup = { km: number | null; count: number; minutes: number };

/** The latest few of `total` walks that have a note, newest first. */
export type WalkNotes = { latest: Pick<Walk, 'startedAt' | 'notes'>[]; total: number };

export function walkTotals(groups: WalkGroup[], unit: Unit) {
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

export function walkNotes(title: string, { latest, total }: WalkNotes, { asOf }: Subject) {
  const rows = latest.map(({ startedAt, notes }) => ({
    cells: [formatWhen(dayOf(startedAt), timeOf(startedAt), asOf), ownerText(notes)],
  }));
  return total > 0 && section(counted(title, rows, total), table({ Date: 21, Note: 79 }, rows));
}
