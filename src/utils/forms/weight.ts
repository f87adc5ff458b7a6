import type { Unit } from '../../config/units';
import type { Day } from '../dates';
import { weightSchema, type Weight } from '../records';
import { checkRecord, futureError, measureText, readMeasure } from './check';

type Context = { id: string; dogId: string; today: Day; unit: Unit; stored?: Weight };

export const weightDraft = ({ today, unit, stored }: Context) => ({
  date: stored?.date ?? today,
  kg: measureText(stored?.kg, unit),
});

export function checkWeight(
  draft: ReturnType<typeof weightDraft>,
  { today, unit, stored, ...identity }: Context,
) {
  const kg = readMeasure(draft.kg, unit, stored?.kg);
  return checkRecord(
    weightSchema,
    { ...identity, ...stored, date: draft.date, kg: kg.value },
    { date: futureError(draft.date, today, stored?.date), kg: kg.error },
  );
}
