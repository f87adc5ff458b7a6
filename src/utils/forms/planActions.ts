import * as z from 'zod/mini';
import { CARE_TYPES, SUBTYPES, type CareType, type Subtype } from '../../config/care';
import { keysOf, type Choice } from '../basics/choices';
import { addDays, formatDay, type Day } from '../basics/dates';
import { planSchema } from '../model/care';
import { daySchema } from '../model/fields';
import { blankPlan, type Series } from '../care/series';
import type { CareKind } from '../model/careKind';
import { tidy } from '../basics/text';
import { checkRecord } from './check';

/** A reminder can be moved to today or later, and must follow the last dose. */
export const earliestMove = ({ latest, plan }: Series, today: Day) =>
  plan.rhythm !== 'daily' && latest.dateGiven >= today ? addDays(latest.dateGiven, 1) : today;

export function checkMove({ movedTo }: { movedTo: Day }, series: Series, today: Day) {
  const [earliest, { lastDay }] = [earliestMove(series, today), series.plan];
  const error =
    movedTo < earliest
      ? `Can’t be before ${formatDay(earliest)}.`
      : lastDay && movedTo > lastDay && `Can’t be after the last day, ${formatDay(lastDay)}.`;
  return checkRecord(
    z.object({ movedTo: daySchema }),
    { movedTo },
    { movedTo: (movedTo && error) || undefined },
  );
}

/** `listedAs` is a vaccine's subtype or a preventive's type, or null to keep a name of its own. */
export type RenameDraft = { product: string; listedAs: Subtype | CareType | null };

export const LISTED_CHOICES: Choice<RenameDraft['listedAs']>[] = [
  { value: null, label: 'A name of its own' },
  ...keysOf(CARE_TYPES)
    .filter((type) => CARE_TYPES[type].preventive)
    .map((value) => ({ value, label: CARE_TYPES[value].label })),
  ...keysOf(SUBTYPES)
    .filter((subtype) => subtype !== 'other')
    .map((value) => ({ value, label: SUBTYPES[value].label })),
];

const isSubtype = (value: string): value is Subtype => value in SUBTYPES;

export function checkRename({ product, listedAs }: RenameDraft, { plan }: Series) {
  const to: CareKind = !listedAs
    ? { ...plan, product: tidy(product) }
    : isSubtype(listedAs)
      ? { type: 'vaccine', subtype: listedAs, product: null }
      : { type: listedAs, subtype: null, product: null };
  return checkRecord(planSchema, blankPlan({ ...to, dogId: plan.dogId }), {});
}
