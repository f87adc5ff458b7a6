import type { Repeat } from '@/config/care';
import { parseWhole } from '@/utils/basics/units';
import { repeatSchema } from '@/utils/model/care';

/** An interval as typed. */
export type RepeatDraft = { every: string; unit: Repeat['unit'] };

export const repeatDraft = ({ every, unit }: Repeat): RepeatDraft => ({
  every: String(every),
  unit,
});

/** A count of days, doses or intervals. */
export function readCount(text: string): { count: number; error?: string } {
  const count = parseWhole(text);
  return { count, error: repeatSchema.shape.every.safeParse(count).error?.issues[0]?.message };
}

export function readRepeat({ every, unit }: RepeatDraft) {
  const { count, error } = readCount(every);
  return { repeat: error ? null : { every: count, unit }, error };
}
