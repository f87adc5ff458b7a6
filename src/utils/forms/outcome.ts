import { CARE_TYPES } from '../../config/care';
import { formatDay, type Day } from '../basics/dates';
import type { CareRecord } from '../model/care';
import { careTitle } from '../model/careKind';

/** Says that Save records something as given. `what` is its name, unless more is known. */
export function describeRecording(
  record: CareRecord,
  today: Day,
  what = careTitle(record),
): string {
  const { type, dateGiven } = record;
  const isGiven = type === 'vaccine' || type === 'medication' || CARE_TYPES[type].preventive;
  const when = dateGiven === today ? 'today' : `on ${formatDay(dateGiven)}`;
  return `Save records ${what} as ${isGiven ? 'given' : 'done'} ${when}.`;
}

/** The lines beside Save. */
export const linesOf = (...lines: (string | null | undefined | false)[]) =>
  lines.filter(Boolean).join('\n');
