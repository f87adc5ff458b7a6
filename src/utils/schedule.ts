import { CARE_TYPES, PUPPY_RULES, SUBTYPES, type Repeat } from '../config/care';
import { addInterval, type Day } from './dates';
import type { CareRecord } from './records';

/** What a default interval depends on, apart from the record itself. */
type Background = { birthDate: Day | null; firstDose: Day | null };

export function defaultRepeat(
  { type, subtype, dateGiven }: Pick<CareRecord, 'type' | 'subtype' | 'dateGiven'>,
  { birthDate, firstDose }: Background,
): Repeat | null {
  const care = subtype ? SUBTYPES[subtype].vaccine : type;
  const isFirstDose = firstDose === null || dateGiven <= firstDose;
  const puppyRule = PUPPY_RULES.find(
    (rule) =>
      rule.care === care &&
      birthDate !== null &&
      (isFirstDose || !rule.firstDoseOnly) &&
      dateGiven < addInterval(birthDate, rule.under),
  );
  return (puppyRule ?? (subtype ? SUBTYPES[subtype] : CARE_TYPES[type])).repeat;
}

/** Works out the interval and the next-due date, except where the owner has set them. */
export function schedule(record: CareRecord, background: Background): CareRecord {
  const repeat = record.repeatOverridden ? record.repeat : defaultRepeat(record, background);
  if (record.nextDueOverridden) return { ...record, repeat };
  return { ...record, repeat, nextDue: repeat && addInterval(record.dateGiven, repeat) };
}
