import type { Unit } from '../../config/units';
import type { Day } from '../basics/dates';
import { weightSchema, type Dog, type Weight } from '../model/records';
import { checkRecord, entryDateError, measureText, readMeasure } from './check';

type Context = { id: string; dog: Dog; today: Day; unit: Unit; stored?: Weight };

export const weightDraft = ({ today, unit, stored }: Context) => ({
  date: stored?.date ?? today,
  kg: measureText(stored?.kg, unit),
});

export function checkWeight(
  draft: ReturnType<typeof weightDraft>,
  { id, dog, today, unit, stored }: Context,
) {
  const kg = readMeasure(draft.kg, unit, stored?.kg);
  return checkRecord(
    weightSchema,
    { id, dogId: dog.id, ...stored, date: draft.date, kg: kg.value },
    { date: entryDateError(draft.date, { today, dog, stored: stored?.date }), kg: kg.error },
  );
}
