import { SUGGESTIONS } from '../../config/limits';
import type { Series } from '../care/series';
import { foldName, type CareKind } from '../model/careKind';

/** The few of `names` that hold what has been typed, in their order. */
export function narrow(names: { name: string; folded: string }[], typed: string): string[] {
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

/** The names of a dog's medications or of its other vaccines, the most recently given first. */
export const namesInUse = (all: Series[], type: CareKind['type']) =>
  all
    .filter(({ plan }) => plan.type === type && plan.product)
    .map(({ latest }) => ({ name: latest.product ?? '', at: latest.dateGiven + latest.createdAt }))
    .sort((a, b) => (a.at < b.at ? 1 : -1))
    .map(({ name }) => name);
