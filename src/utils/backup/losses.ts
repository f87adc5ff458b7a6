import { plural } from '@/utils/basics/text';
import { STAND_IN } from './standIns';

/** How many of each kind a backup lacks, by the kind's noun. Null is an unknown number. */
export type Losses = Map<string, number | null>;

function describeLoss([noun, count]: [string, number | null]) {
  if (noun === 'settings') return 'your settings';
  const what = count === null ? `some ${noun}s` : plural(count, noun);
  return noun === 'dog' ? `the details of ${what}` : what;
}

/** What to tell the owner about the backup of a damaged journal. */
export const describeLosses = (losses: Losses, hasStandIns: boolean) =>
  [
    'Your journal is damaged. The backup holds all that could be read.',
    losses.size > 0
      ? `Missing: ${[...losses].map(describeLoss).join(', ')}.`
      : 'No record is known to be missing.',
    hasStandIns && `Their records are under “${STAND_IN}”.`,
    'Restore this backup, or an earlier one, to mend the journal.',
    ['care plan', 'prescription', 'reminder mark'].some((noun) => losses.has(noun)) &&
      'Then check each dog’s Schedule.',
  ]
    .filter(Boolean)
    .join(' ');
