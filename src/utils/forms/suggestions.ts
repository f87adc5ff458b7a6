import { SUGGESTIONS } from '@/config/limits';
import type { Care } from '@/utils/model/care';
import { foldName } from '@/utils/model/careKind';
import { byTimeGiven } from '@/utils/model/doseOrder';

export type Suggestions = { name: string; folded: string }[];

/** The few of `names` that hold what has been typed, in their order. */
export function narrow(names: Suggestions, typed: string): string[] {
  const wanted = foldName(typed);
  const found: string[] = [];
  for (const { name, folded } of names) {
    if (folded.includes(wanted) && found.push(name) === SUGGESTIONS) break;
  }
  return found;
}

/** Folds each name once, so that a keystroke only compares. */
export const searchable = (names: string[]) =>
  names.map((name) => ({ name, folded: foldName(name) }));

/** The names of a dog's "other" vaccines, the most recently given first. */
export const otherVaccineNames = (series: Iterable<Care[]>) =>
  [...series]
    .flatMap((doses) =>
      doses[0]?.subtype === 'other' ? [...doses].sort(byTimeGiven).slice(-1) : [],
    )
    .sort((a, b) => byTimeGiven(b, a))
    .flatMap(({ product }) => product ?? []);
