import * as z from 'zod/mini';
import { addInterval, type Day, type DayRange } from '@/utils/basics/dates';
import { formatDay } from '@/utils/basics/text';
import { daySchema } from '@/utils/model/fields';
import type { Dog } from '@/utils/model/records';
import { checkRecord } from './check';

/** For a day that is needed. */
export const dayError = (day: Day | null) =>
  day === null ? 'Choose a day.' : daySchema.safeParse(day).error?.issues[0]?.message;

export const IN_THE_FUTURE = 'Can’t be in the future.';

/** A stored day is let through: it may lie ahead after a flight over the date line. */
const futureError = (day: Day | null, today: Day, stored?: Day | null) =>
  day !== null && day > today && day !== stored ? IN_THE_FUTURE : undefined;

type EntryDateContext = { today: Day; dog: Dog; stored?: Day | null };

/** An entry lies between its dog's birth and today. A stored day is let through here too. */
export function entryDateError(day: Day, { today, dog, stored }: EntryDateContext) {
  const { name, birthDate, birthEstimated } = dog;
  if (dayError(day)) return dayError(day);
  if (day === stored || !birthDate || day >= birthDate) return futureError(day, today, stored);
  return birthEstimated
    ? `Can’t be before ${name}’s estimated birth date, ${formatDay(birthDate)}. Edit the dog to change that.`
    : `Can’t be before ${name} was born, on ${formatDay(birthDate)}.`;
}

const schema = z.object({ day: z.nullable(daySchema) });

/** Checks the day chosen for Change date or Pause. */
export function checkPutOff({ day }: { day: Day | null }, { min, max }: { min: Day; max?: Day }) {
  const tooEarly = day && day < min ? `Can’t be before ${formatDay(min)}.` : undefined;
  const tooLate =
    max && day && day > max ? `Can’t be after the last day, ${formatDay(max)}.` : undefined;
  return checkRecord(schema, { day }, { day: tooEarly ?? tooLate });
}

const rangeSchema = z.object({ from: daySchema, to: daySchema });

/** From this day a year ago, so that it takes in last year’s annual visit. */
export const defaultRange = (today: Day): DayRange => ({
  from: addInterval(today, { every: -12, unit: 'months' }),
  to: today,
});

export const checkRange = (range: DayRange, today: Day) =>
  checkRecord(rangeSchema, range, {
    from: range.to && range.from > range.to ? 'Can’t be after the end of the range.' : undefined,
    to: futureError(range.to, today),
  });
