import { SUGGESTIONS } from '@/config/limits';
import { byTimeGiven, type Care } from '@/utils/model/care';
import { foldName } from '@/utils/model/careKind';

/** The few of `names` that hold what has been typed, in their order. */
export function narrow(names: string[], typed: string): string[] {
  const wanted = foldName(typed);
  return names.filter((name) => foldName(name).includes(wanted)).slice(0, SUGGESTIONS);
}

/** The names of a dog's "other" vaccines, the most recently given first. */
export const otherVaccineNames = (series: Iterable<Care[]>) =>
  [...series]
    .flatMap((doses) =>
      doses[0]?.subtype === 'other' ? [...doses].sort(byTimeGiven).slice(-1) : [],
    )
    .sort((a, b) => byTimeGiven(b, a))
    .flatMap(({ product }) => product ?? []);
