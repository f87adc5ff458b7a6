import {
  CARE_TYPES,
  COURSE_GAP,
  COURSE_INTERVALS_UNDER,
  COURSE_RULES,
  SHORT_INTERVALS_UNDER,
  SUBTYPES,
  type Repeat,
} from '@/config/care';
import { isSame } from '@/utils/basics/collections';
import { addInterval, type Day } from '@/utils/basics/dates';
import type { Care } from '@/utils/model/care';
import { isSameName } from '@/utils/model/careKind';

/** What a suggested interval depends on, apart from the record. `firstDay` is its series' first dose's. */
type Background = { birthDate: Day | null; firstDay: Day | null };

type Kind = Pick<Care, 'type' | 'subtype'>;
type Given = Kind & Pick<Care, 'dateGiven' | 'inCourse'>;

export type Interval = {
  repeat: Repeat | null;
  /** `puppyLimit` is the year that a puppy's dose counts for, whatever the vaccine's duration. */
  basis: 'usual' | 'course' | 'puppyLimit' | 'owner';
};

export const rulesOf = ({ type, subtype }: Kind) =>
  COURSE_RULES.filter(({ care }) =>
    subtype ? care === subtype || care === SUBTYPES[subtype].vaccine : care === type,
  );

export const isUnder = (age: Repeat, day: Day, birthDate: Day | null) =>
  birthDate !== null && day < addInterval(birthDate, age);

const isCourseInterval = ({ type }: Kind, { every, unit }: Repeat) =>
  type === 'vaccine' && every < COURSE_INTERVALS_UNDER[unit];

export function suggestedInterval(dose: Given, { birthDate, firstDay }: Background): Interval {
  const { type, subtype, dateGiven, inCourse } = dose;
  const rule = rulesOf(dose).find(({ under, firstDoseOnly, isLimit }) => {
    const isYoung = isUnder(under, dateGiven, birthDate);
    if (isLimit) return isYoung;
    if (firstDoseOnly) return dateGiven <= (firstDay ?? dateGiven) && (inCourse ?? isYoung);
    return isYoung && inCourse !== false;
  });
  if (rule) return { repeat: rule.repeat, basis: rule.isLimit ? 'puppyLimit' : 'course' };
  return { repeat: (subtype ? SUBTYPES[subtype] : CARE_TYPES[type]).repeat, basis: 'usual' };
}

/** The owner's interval for a record, or else the suggested one. */
export function intervalOf(dose: Given & Pick<Care, 'repeat'>, background: Background): Interval {
  const { repeat } = dose;
  if (!repeat) return suggestedInterval(dose, background);
  return { repeat, basis: isCourseInterval(dose, repeat) ? 'course' : 'owner' };
}

/** The owner's interval that a new dose takes from the one `before` it. A course's ends with the course. */
export function carriedInterval(dose: Given, before: Care | undefined, background: Background) {
  const repeat = before?.repeat ?? null;
  if (!before || !repeat) return null;
  const isAfterGap = dose.dateGiven >= addInterval(before.dateGiven, COURSE_GAP);
  if (!isCourseInterval(dose, repeat))
    return isAfterGap && repeat.every < SHORT_INTERVALS_UNDER[repeat.unit] ? null : repeat;
  if (isAfterGap) return null;
  // Where no rule can tell when the course ends, it runs until the owner marks its last dose.
  const hasKnownEnd = rulesOf(dose).some(
    ({ isLimit, firstDoseOnly }) => !isLimit && (firstDoseOnly || background.birthDate !== null),
  );
  const goesOn = hasKnownEnd
    ? suggestedInterval(dose, background).basis === 'course'
    : dose.inCourse !== false;
  return goesOn ? repeat : null;
}

/** Works out a record's next-due date, unless the owner has set or cleared it. */
export function withNextDue(record: Care, background: Background): Care {
  if (record.nextDueOverridden) return record;
  const { repeat } = intervalOf(record, background);
  return { ...record, nextDue: repeat && addInterval(record.dateGiven, repeat) };
}

export const backgroundOf = (
  doses: readonly Pick<Care, 'dateGiven'>[],
  birthDate: Day | null,
): Background => ({
  birthDate,
  firstDay: doses.map(({ dateGiven }) => dateGiven).sort()[0] ?? null,
});

/** All of a series' records, with the dates that go by age or by its first dose worked out again. */
export function withSuggestedDates(doses: readonly Care[], birthDate: Day | null): Care[] {
  const background = backgroundOf(doses, birthDate);
  return doses.map((dose) =>
    dose.repeat || rulesOf(dose).length === 0 ? dose : withNextDue(dose, background),
  );
}

/** For a record that becomes another vaccine. It keeps a date that it had, and else takes the suggestion. */
export function keepingDate(record: Care, background: Background): Care {
  const suggested = withNextDue({ ...record, nextDueOverridden: false }, background);
  if (record.nextDue === null && !record.repeat) return suggested;
  return suggested.nextDue === record.nextDue ? record : { ...record, nextDueOverridden: true };
}

/** The owner set or cleared its date, and gave no interval. The usual one may be quite wrong for it. */
export const hasUnknownInterval = ({ nextDueOverridden, repeat }: Care) =>
  nextDueOverridden && !repeat;

/**
 * Whether a preventive goes from the product of `previous` to another, and either has an interval of its
 * own. `others` are the rest of its series, in the order given.
 */
export function changesProduct(record: Care, previous: Care | undefined, others: Care[]): boolean {
  const { preventive, repeat: usual } = CARE_TYPES[record.type];
  const { product } = record;
  if (!preventive || !product || !previous?.product || isSameName(product, previous.product))
    return false;
  const lastOfProduct = others.filter((one) => isSameName(one.product ?? '', product)).at(-1);
  return [previous, lastOfProduct].some(
    (one) => one && (hasUnknownInterval(one) || (one.repeat && !isSame(one.repeat, usual))),
  );
}
