import { keysOf } from '../basics/choices';
import type { Dog } from '../model/records';
import { plural } from '../basics/text';
import { NOUNS } from './format';

const LOSABLE = { ...NOUNS, photos: 'photo' };

/** How many of each kind a backup of a damaged journal lacks. Null is an unknown number. */
export type Losses = Partial<Record<keyof typeof LOSABLE | 'settings', number | null>>;

const STAND_IN = 'Unknown dog';

/** Takes the records of a dog whose own row can't be read. */
export const standInDog = (id: string, index: number, createdAt: string): Dog => ({
  id,
  name: `${STAND_IN} ${index + 1}`,
  breedId: null,
  breedName: null,
  sex: 'unknown',
  birthDate: null,
  birthEstimated: false,
  neutered: false,
  microchip: null,
  allergies: null,
  contacts: null,
  archivedOn: null,
  createdAt,
});

/** Null when nothing is missing. */
export function describeLosses(losses: Losses): string | null {
  const parts = keysOf(LOSABLE).flatMap((kind) => {
    const count = losses[kind];
    if (count === undefined) return [];
    const what = count === null ? `some ${LOSABLE[kind]}s` : plural(count, LOSABLE[kind]);
    return kind === 'dogs' ? `the details of ${what}` : what;
  });
  if ('settings' in losses) parts.push('your settings');
  if (parts.length === 0) return null;
  return [
    `Your journal is damaged. The backup holds all that could be read. Missing: ${parts.join(', ')}.`,
    'dogs' in losses && `Their records are under “${STAND_IN}”.`,
    'plans' in losses && 'After restoring, check each dog’s Schedule.',
    'Restore this backup, or an earlier one, to mend the journal.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** A restore failed after it had given up a damaged journal. */
export class JournalRemoved extends Error {
  constructor(readonly reason: unknown) {
    super('The damaged journal was removed.');
  }
}
