import { byText } from '@/utils/basics/collections';
import { addDays, addInterval, type Day } from '@/utils/basics/dates';
import type { CareRecordV2, PlanV2 } from './version2';

// How release 0.2.0 read what it stored. Frozen, so that an upgrade can keep what the owner was shown.

type Repeat = NonNullable<PlanV2['repeat']>;
type Given = Pick<CareRecordV2, 'type' | 'subtype' | 'dateGiven' | 'inCourse'>;
export type Background = { birthDate: Day | null; firstDay: Day };

const every = (count: number, unit: Repeat['unit']): Repeat => ({ every: count, unit });
export const YEARLY = every(1, 'years');

const USUAL: Partial<Record<string, Repeat>> = {
  rabies_1yr: YEARLY,
  rabies_3yr: every(3, 'years'),
  dhpp: YEARLY,
  dhpp_3yr: every(3, 'years'),
  bordetella: every(6, 'months'),
  leptospirosis: YEARLY,
  lyme: YEARLY,
  influenza: YEARLY,
  heartworm_dose: every(1, 'months'),
  heartworm_test: YEARLY,
  flea_tick: every(1, 'months'),
  deworming: every(3, 'months'),
  dental: YEARLY,
  checkup: YEARLY,
};

const isUnder = (age: Repeat, { dateGiven }: Given, { birthDate }: Background) =>
  birthDate !== null && dateGiven < addInterval(birthDate, age);

export const isPuppy = (dose: Given, background: Background) => isUnder(YEARLY, dose, background);

const isDhpp = ({ subtype }: Given) => subtype === 'dhpp' || subtype === 'dhpp_3yr';
export const isRabies = ({ subtype }: Given) =>
  subtype === 'rabies_1yr' || subtype === 'rabies_3yr';
const hasTwoDoseCourse = ({ subtype }: Given) =>
  ['leptospirosis', 'lyme', 'influenza'].includes(String(subtype));

export function courseInterval(dose: Given, background: Background): Repeat | null {
  if (hasTwoDoseCourse(dose)) {
    const isFirstEver =
      dose.dateGiven <= background.firstDay && (dose.inCourse ?? isPuppy(dose, background));
    return isFirstEver ? every(3, 'weeks') : null;
  }
  if (dose.inCourse === false) return null;
  if (isDhpp(dose) && isUnder(every(16, 'weeks'), dose, background)) return every(3, 'weeks');
  if (dose.type !== 'deworming') return null;
  if (isUnder(every(12, 'weeks'), dose, background)) return every(2, 'weeks');
  return isUnder(every(6, 'months'), dose, background) ? every(1, 'months') : null;
}

export function suggestedInterval(dose: Given, background: Background): Repeat | null {
  if (isRabies(dose) && isPuppy(dose, background)) return YEARLY;
  return courseInterval(dose, background) ?? USUAL[dose.subtype ?? dose.type] ?? null;
}

export const isCourseInterval = ({ type }: Pick<Given, 'type'>, repeat: Repeat | null) =>
  type === 'vaccine' && (repeat?.unit === 'days' || repeat?.unit === 'weeks');

/** The plan's interval, unless it belongs to a course that had ended by this dose. */
export function ownersInterval(dose: Given, { repeat }: PlanV2, background: Background) {
  if (!isCourseInterval(dose, repeat)) return repeat;
  const hasKnownEnd = hasTwoDoseCourse(dose) || (isDhpp(dose) && background.birthDate !== null);
  const goesOn = dose.inCourse ?? (!hasKnownEnd || courseInterval(dose, background) !== null);
  return goesOn ? repeat : null;
}

export const dayAfter = ({ dateGiven }: Pick<Given, 'dateGiven'>, repeat: Repeat | null) =>
  repeat && addInterval(dateGiven, repeat);

/** The day that a series was due, or would have been once resumed. */
export function dueDay(
  latest: Given & Pick<CareRecordV2, 'nextDue'>,
  plan: PlanV2,
  background: Background,
) {
  if (plan.movedTo !== null && plan.movedTo > latest.dateGiven) return plan.movedTo;
  const repeat = ownersInterval(latest, plan, background) ?? suggestedInterval(latest, background);
  return latest.nextDue ?? dayAfter(latest, repeat);
}

const minutesOf = (time: string) => +time.slice(0, 2) * 60 + +time.slice(3, 5);

/** The time that a dose answered: the nearest that day, or across midnight until 04:00. */
export function nearestDueTime(day: Day, time: string, times: string[]): string {
  const near = [
    ...(time < '04:00' ? times.slice(-1) : []).map((at) => ({ days: -1, at })),
    ...times.map((at) => ({ days: 0, at })),
    ...times.filter((at) => at < '04:00').map((at) => ({ days: 1, at })),
  ];
  const gapTo = ({ days, at }: (typeof near)[number]) =>
    Math.abs(days * 1440 + minutesOf(at) - minutesOf(time));
  const { days, at } = near.reduce((best, one) => (gapTo(one) < gapTo(best) ? one : best));
  return `${days ? addDays(day, days) : day}T${at}`;
}

type Dated = { dateGiven: Day; timeGiven?: string | null; createdAt: string };

export const byTimeGiven = byText(
  (one: Dated) => `${one.dateGiven} ${one.timeGiven ?? ''} ${one.createdAt}`,
);

export const isMisdated = (day: Day, today: Day) => day > today && day > addDays(today, 2);
