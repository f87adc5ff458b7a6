import * as z from 'zod/mini';
import { addInterval, formatDay, type Day, type DayRange } from '@/utils/basics/dates';
import { daySchema } from '@/utils/model/fields';
import { checkRecord, futureError } from './check';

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
