import * as z from 'zod/mini';
import { addInterval, type Day, type DayRange } from '@/utils/basics/dates';
import { daySchema } from '@/utils/model/fields';
import { checkRecord, futureError } from './check';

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
