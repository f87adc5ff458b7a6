import * as z from 'zod/mini';
import { formatDay, type Day } from '@/utils/basics/dates';
import { daySchema } from '@/utils/model/fields';
import { checkRecord } from './check';

const schema = z.object({ day: daySchema });

/** Checks the day chosen for Change date or Pause. */
export function checkPutOff({ day }: { day: Day }, { min, max }: { min: Day; max?: Day }) {
  const tooEarly = day && day < min ? `Can’t be before ${formatDay(min)}.` : undefined;
  const tooLate = max && day > max ? `Can’t be after the last day, ${formatDay(max)}.` : undefined;
  return checkRecord(schema, { day }, { day: tooEarly ?? tooLate });
}
