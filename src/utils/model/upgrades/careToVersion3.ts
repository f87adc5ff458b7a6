import type { Day } from '@/utils/basics/dates';
import type { Marks } from '@/utils/model/care';
import { inOrderGiven } from '@/utils/model/doseOrder';
import type { CareRecordV2, PlanV2 } from '@/utils/model/version2';
import {
  courseInterval,
  dayAfter,
  dueDay,
  isPuppy,
  ownersInterval,
  suggestedInterval,
  YEARLY,
  type Background,
} from './rulesOfVersion2';

export type GivenV2 = Omit<CareRecordV2, 'lot' | 'clinic' | 'notes'>;

/** A series' records in the order given, and the one that 0.2.0 took for the latest. */
export function readSeriesV2(doses: [GivenV2, ...GivenV2[]], birthDate: Day | null, today: Day) {
  const { given, misdated } = inOrderGiven(doses, today);
  const latest = given.at(-1) ?? misdated ?? doses[0];
  const firstDay = doses.reduce((day, { dateGiven }) => (dateGiven < day ? dateGiven : day), '~');
  return { given, latest, background: { birthDate, firstDay } };
}

/** A record keeps its date, and takes the plan's interval if that gave it or the next dose is to have it. */
function ownInterval(old: GivenV2, isLatest: boolean, plan: PlanV2, background: Background) {
  const owners = ownersInterval(old, plan, background);
  const repeat = isLatest || dayAfter(old, owners) === old.nextDue ? owners : null;
  const nextDueOverridden =
    old.nextDueOverridden ||
    old.nextDue !== dayAfter(old, repeat ?? suggestedInterval(old, background));
  const isSuggested = !repeat && !nextDueOverridden;
  const isLimited =
    isSuggested &&
    old.subtype === 'dhpp_3yr' &&
    isPuppy(old, background) &&
    !courseInterval(old, background);
  return {
    id: old.id,
    repeat,
    nextDueOverridden,
    nextDue: isLimited ? dayAfter(old, YEARLY) : old.nextDue,
  };
}

/** Hands a plan's interval to the series' records, and turns the rest of it into marks. */
export function careToVersion3(
  doses: [GivenV2, ...GivenV2[]],
  plan: PlanV2,
  birthDate: Day | null,
  today: Day,
) {
  const { latest, background } = readSeriesV2(doses, birthDate, today);
  const due = dueDay(latest, plan, background);
  const from = ownInterval(latest, true, plan, background).nextDue;
  const on = plan.movedOn && plan.movedOn > latest.dateGiven ? plan.movedOn : latest.dateGiven;
  const marks: Marks = {
    moved: due !== null && due !== latest.nextDue ? { from, to: due, on } : null,
    stoppedAfter: plan.stopped ? latest.dateGiven : null,
  };
  return { marks, changes: doses.map((old) => ownInterval(old, old === latest, plan, background)) };
}
