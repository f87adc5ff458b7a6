import type { Day } from '../dates';
import { checkInSchema, type CheckIn } from '../records';
import { checkRecord, futureError, textOrNull } from './check';

type Context = { id: string; dogId: string; today: Day; stored?: CheckIn };

export const checkInDraft = (date: Day, stored?: CheckIn) => ({
  date,
  appetite: stored?.appetite ?? 3,
  energy: stored?.energy ?? 3,
  stool: stored?.stool ?? 'normal',
  note: stored?.note ?? '',
});

export const checkCheckIn = (
  draft: ReturnType<typeof checkInDraft>,
  { today, stored, ...identity }: Context,
) =>
  checkRecord(
    checkInSchema,
    { ...identity, ...stored, ...draft, note: textOrNull(draft.note) },
    { date: futureError(draft.date, today, stored?.date) },
  );
