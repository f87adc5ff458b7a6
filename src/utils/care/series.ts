import { RHYTHMS, type Repeat } from '../../config/care';
import { DAYS_AHEAD } from '../../config/limits';
import { addDays, formatTime, type Day } from '../basics/dates';
import type { CareRecord, Plan } from '../model/care';
import type { Dog } from '../model/records';
import { intervalAfter } from './intervals';
import { needsName, seriesKey, type CareKind } from '../model/careKind';
import { listed } from '../basics/text';

/** A series' plan, and as many of its records as its reminder depends on. */
export type Series = {
  key: string;
  plan: Plan;
  /** It passes over a dose dated well ahead of today, unless there is no other. */
  latest: CareRecord;
  misdated: CareRecord | null;
  firstDay: Day;
  /** The doses from yesterday on. */
  recent: CareRecord[];
};

type Dated = Pick<CareRecord, 'dateGiven' | 'createdAt'> & { timeGiven?: string | null };

const orderOf = ({ dateGiven, timeGiven, createdAt }: Dated) =>
  `${dateGiven} ${timeGiven ?? ''} ${createdAt}`;

/** By the day and time given, so that a morning's dose typed in at night is not the latest. */
export const laterDose = <T extends Dated>(first: T, second: T) =>
  orderOf(first) > orderOf(second) ? first : second;

/** The days within which a dose is recent. One dated after them is misdated. */
export const recentDays = (today: Day) => ({
  from: addDays(today, -1),
  to: addDays(today, DAYS_AHEAD),
});

/** `doses`, of which there is at least one, include the latest and every recent one. */
export function toSeries(
  known: Pick<Series, 'key' | 'plan' | 'firstDay'>,
  doses: CareRecord[],
  { from, to }: ReturnType<typeof recentDays>,
): Series {
  const last = doses.reduce(laterDose);
  const given = doses.filter(({ dateGiven }) => dateGiven <= to);
  return {
    ...known,
    latest: given.length > 0 ? given.reduce(laterDose) : last,
    misdated: last.dateGiven > to ? last : null,
    recent: given.filter(({ dateGiven }) => dateGiven >= from),
  };
}

export const backgroundOf = ({ firstDay }: Series, { birthDate }: Pick<Dog, 'birthDate'>) => ({
  birthDate,
  firstDay,
});

export const intervalOf = (series: Series, dog: Pick<Dog, 'birthDate'>) =>
  intervalAfter(series.latest, series.plan, backgroundOf(series, dog));

export const NOT_MOVED = { movedTo: null, movedOn: null };

/** The plan of a series that the owner has said nothing about. */
export const blankPlan = (care: CareKind & { dogId: string }): Plan => ({
  dogId: care.dogId,
  type: care.type,
  subtype: care.subtype,
  product: needsName(care) ? care.product : null,
  repeat: null,
  ...NOT_MOVED,
  stopped: false,
  rhythm: null,
  times: [],
  lastDay: null,
  finished: null,
});

/** Reminders have nothing to do with it. */
export function medicationState({ rhythm, finished, lastDay }: Plan, today: Day) {
  if (rhythm === 'once' || finished || (lastDay !== null && lastDay < today)) return 'ended';
  return finished === null ? 'unknown' : 'current';
}

const isActive = (plan: Plan, today: Day) =>
  plan.type !== 'medication' || medicationState(plan, today) === 'current';

export const isReminding = (plan: Plan, today: Day) => !plan.stopped && isActive(plan, today);

/** A new latest dose meets a moved date, and resumes anything but a medication. */
export const afterNewDose = (plan: Plan): Plan => ({
  ...plan,
  ...NOT_MOVED,
  stopped: plan.stopped && plan.type === 'medication',
});

/** A plan under another name. As another type of care, it keeps its interval and whether it had ended. */
function renamed(plan: Plan, to: CareKind, today: Day): Plan {
  const blank = blankPlan({ ...to, dogId: plan.dogId });
  if (to.type === plan.type) return { ...plan, subtype: blank.subtype, product: blank.product };
  const { repeat, movedTo, movedOn, stopped, finished, lastDay } = plan;
  const hasEnded = finished || (lastDay !== null && lastDay < today);
  return { ...blank, repeat, movedTo, movedOn, stopped: stopped || hasEnded };
}

/**
 * The plan of `source` once it is called `to`. If that joins it to a `target`, a plan that
 * reminds wins, then one that is current, and between two alike, the one with the later dose.
 */
export function planAfterRename(
  source: Pick<Series, 'plan' | 'latest'>,
  to: CareKind,
  target: Series | undefined,
  today: Day,
): Plan {
  const moved = renamed(source.plan, to, today);
  if (!target || seriesKey(source.plan) === target.key) return moved;
  const reminds = (plan: Plan) =>
    isReminding(plan, today) && (!needsName(plan) || !!plan.repeat || plan.times.length > 0);
  const rank = (plan: Plan) => +reminds(plan) + +isActive(plan, today);
  const sourceIsLater = laterDose(target.latest, source.latest) === source.latest;
  const [later, earlier] = sourceIsLater ? [moved, target.plan] : [target.plan, moved];
  return rank(earlier) > rank(later) ? { ...earlier, ...NOT_MOVED } : later;
}

export const describeRepeat = ({ every, unit }: Repeat) =>
  every === 1 ? `Every ${unit.slice(0, -1)}` : `Every ${every} ${unit}`;

/** How often a series is given, or null where the journal doesn't know. */
export function describeRhythm(series: Series, dog: Pick<Dog, 'birthDate'>, hour12: boolean) {
  const { rhythm, times } = series.plan;
  if (rhythm === 'daily')
    return `Every day at ${listed(times.map((time) => formatTime(time, hour12)))}`;
  if (rhythm === 'once' || rhythm === 'asNeeded') return RHYTHMS[rhythm];
  const { repeat } = intervalOf(series, dog);
  return repeat && describeRepeat(repeat);
}
