import type { Day } from '@/utils/basics/dates';
import type { Care, Marks } from '@/utils/model/care';
import { inOrderGiven } from '@/utils/model/doseOrder';

/** One thing given to one dog: as much of it as its reminder depends on. */
export type Series = {
  /** It passes over a dose dated well ahead of today, unless there is no other. */
  latest: Care;
  misdated: Care | null;
  marks: Marks;
};

/** `doses` include the last, and the last that is not misdated. */
export function toSeries(doses: readonly [Care, ...Care[]], marks: Marks, today: Day): Series {
  const { given, misdated } = inOrderGiven(doses, today);
  return { latest: given.at(-1) ?? misdated ?? doses[0], misdated, marks };
}
