import { dayOf, formatSpan, formatTime } from '@/utils/basics/dates';
import { dotted, formatCount } from '@/utils/basics/text';
import { kindOf, productOf } from '@/utils/model/careKind';
import { lotAside, titleCell } from './cells';
import { aside, ownerText, table } from './html';
import { runsOf, type LikeCare, type Run } from './runs';

const HALVES: Record<string, string> = { am: 'before noon', pm: 'from noon on' };

/** "8 units at 08:00" above "6 units at 20:00", or the one amount that all of a run's doses had. */
function describeAmounts({ kinds, last }: Run, hour12: boolean) {
  if (kinds.every(({ dose }) => dose === last.care.dose)) return last.care.dose;
  return [...new Map(kinds.map(({ partOfDay, dose }) => [String(partOfDay), dose]))]
    .sort()
    .map(([part, dose]) => {
      const when = HALVES[part] ?? `at ${formatTime(part, hour12)}`;
      return `${dose ?? 'Amount not recorded'} ${when}`;
    })
    .join('\n');
}

/** One dog's care, newest first, with like doses in one row. */
export const careTable = (all: LikeCare[], hour12: boolean) =>
  table(
    { Date: 25, Care: 23, Times: 7, 'Product, dose and lot': 24, Clinic: 21 },
    runsOf(all).map((run) => {
      const { care, position } = run.last;
      return {
        cells: [
          formatSpan(run.from, dayOf(position)),
          [titleCell(care), aside(kindOf(care))],
          formatCount(run.count),
          [ownerText(dotted(productOf(care), describeAmounts(run, hour12))), lotAside(care)],
          ownerText(care.clinic),
        ],
        note: care.notes,
      };
    }),
    'No care was logged in this period.',
  );
