import { CARE_TYPES, COURSE_RULES, SUBTYPES, type Repeat } from '../../config/care';
import { addInterval, type Day } from '../basics/dates';
import type { CareRecord, Plan } from '../model/care';

/** What an interval depends on, apart from the record and its plan. `firstDay` is the series' first. */
type Background = { birthDate: Day | null; firstDay: Day | null };

type Dose = Pick<CareRecord, 'type' | 'subtype' | 'dateGiven' | 'inCourse'>;
type Kind = Pick<Dose, 'type' | 'subtype'>;

/** `limit` is a puppy's rabies. A course that the owner times is still a `course`. */
export type Interval = { repeat: Repeat | null; basis: 'adult' | 'course' | 'limit' | 'owner' };

export const rulesOf = ({ type, subtype }: Kind) =>
  COURSE_RULES.filter(({ care }) => care === (subtype ? SUBTYPES[subtype].vaccine : type));

export const isUnder = (age: Repeat, day: Day, birthDate: Day | null) =>
  birthDate !== null && day < addInterval(birthDate, age);

export const isCourseInterval = ({ type }: Kind, repeat: Repeat | null) =>
  type === 'vaccine' && (repeat?.unit === 'days' || repeat?.unit === 'weeks');

export function suggestedInterval(dose: Dose, { birthDate, firstDay }: Background): Interval {
  const { type, subtype, dateGiven, inCourse } = dose;
  const rule = rulesOf(dose).find(({ under, firstDoseOnly, isLimit }) => {
    const isYoung = isUnder(under, dateGiven, birthDate);
    if (isLimit) return isYoung;
    if (firstDoseOnly) return dateGiven <= (firstDay ?? dateGiven) && (inCourse ?? isYoung);
    return isYoung && inCourse !== false;
  });
  if (rule) return { repeat: rule.repeat, basis: rule.isLimit ? 'limit' : 'course' };
  return { repeat: (subtype ? SUBTYPES[subtype] : CARE_TYPES[type]).repeat, basis: 'adult' };
}

/** The interval that follows a dose: the owner's, unless it belongs to a course that has ended. */
export function intervalAfter(
  dose: Dose,
  { repeat }: Pick<Plan, 'repeat'>,
  background: Background,
): Interval {
  if (repeat && !isCourseInterval(dose, repeat)) return { repeat, basis: 'owner' };
  const suggested = suggestedInterval(dose, background);
  if (!repeat) return suggested;
  // Where no rule can tell when the course ends, it runs until the owner marks its last dose.
  const rulesEndIt = rulesOf(dose).some(
    ({ isLimit, firstDoseOnly }) => !isLimit && (firstDoseOnly || background.birthDate !== null),
  );
  const goesOn = dose.inCourse ?? (suggested.basis === 'course' || !rulesEndIt);
  return goesOn ? { repeat, basis: 'course' } : suggested;
}

export function dueAfter(dose: Dose, plan: Pick<Plan, 'repeat'>, background: Background) {
  const { repeat } = intervalAfter(dose, plan, background);
  return repeat && addInterval(dose.dateGiven, repeat);
}

/** Works out a record's next-due date, unless the owner has set or cleared it. */
export const schedule = (record: CareRecord, plan: Pick<Plan, 'repeat'>, background: Background) =>
  record.nextDueOverridden ? record : { ...record, nextDue: dueAfter(record, plan, background) };
