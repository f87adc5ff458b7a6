import { formatSpan, formatTime } from '../basics/dates';
import { dotted, formatCount } from '../basics/text';
import type { CareRecord } from '../model/care';
import { kindOf, productOf } from '../model/careKind';
import { lotAside, titleCell } from './cells';
import { aside, ownerText, table } from './parts';
import { runsOf, type Run } from './runs';

/** "8 units at 08:00, 6 units at 20:00", or the one amount that all of a run's doses had. */
function describeAmounts({ amounts, last }: Run, hour12: boolean) {
  if (new Set(amounts.values()).size === 1) return last.dose;
  return [...amounts]
    .sort()
    .map(([when, amount]) =>
      `${amount ?? 'Amount not recorded'} ${when.includes(':') ? `at ${formatTime(when, hour12)}` : when}`.trim(),
    )
    .join(', ');
}

/** One dog's care, given oldest first, with like doses in one row. */
export const careTable = (care: CareRecord[], hour12: boolean) =>
  table(
    { Date: 25, Care: 24, Times: 7, 'Product, dose and lot': 22, Clinic: 22 },
    runsOf(care).map((run) => {
      const { first, last, count } = run;
      return {
        cells: [
          formatSpan(first.dateGiven, last.dateGiven),
          [titleCell(last), aside(kindOf(last))],
          formatCount(count),
          [ownerText(dotted(productOf(last), describeAmounts(run, hour12))), lotAside(last)],
          ownerText(last.clinic),
        ],
        note: last.notes,
      };
    }),
    'No care was logged in this period.',
  );
