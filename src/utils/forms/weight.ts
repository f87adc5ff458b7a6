import type { Unit } from '@/config/units';
import type { Day } from '@/utils/basics/dates';
import { weightSchema, type Dog, type Weight } from '@/utils/model/records';
import { weightFigure } from '@/utils/weight/guidance';
import { checkRecord, readMeasure } from './check';
import { entryDateError } from './days';

type Context = { id: string; dog: Dog; today: Day; unit: Unit; stored?: Weight };

export const weightDraft = ({ dog, today, unit, stored }: Context) => ({
  date: stored?.date ?? today,
  kg: stored ? weightFigure(stored.kg, dog, unit) : '',
});

export function checkWeight(draft: ReturnType<typeof weightDraft>, context: Context) {
  const { id, dog, today, unit, stored } = context;
  const unedited = stored && draft.kg === weightFigure(stored.kg, dog, unit);
  const kg = unedited ? { value: stored.kg, error: undefined } : readMeasure(draft.kg, unit);
  return checkRecord(
    weightSchema,
    { id, dogId: dog.id, ...stored, date: draft.date, kg: kg.value },
    { date: entryDateError(draft.date, { today, dog, stored: stored?.date }), kg: kg.error },
  );
}
