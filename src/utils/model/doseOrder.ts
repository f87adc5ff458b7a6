import { DAYS_AHEAD } from '@/config/limits';
import { byText } from '@/utils/basics/collections';
import { addDays, type Day } from '@/utils/basics/dates';

type Dated = { dateGiven: Day; timeGiven?: string | null; createdAt: string };

/** By the day and time given, so that a morning's dose typed in at night is not the latest. */
export const byTimeGiven = byText(
  (one: Dated) => `${one.dateGiven} ${one.timeGiven ?? ''} ${one.createdAt}`,
);

/** A record dated after this day was made by a wrong clock. */
export const lastLikelyDay = (today: Day) => addDays(today, DAYS_AHEAD);

export const isMisdated = (day: Day, today: Day) => day > today && day > lastLikelyDay(today);

/** Sorts doses, and sets aside the last of any that a wrong clock dated well ahead of today. */
export function inOrderGiven<T extends Dated>(doses: readonly T[], today: Day) {
  const sorted = [...doses].sort(byTimeGiven);
  const isLikely = ({ dateGiven }: T) => !isMisdated(dateGiven, today);
  const last = sorted.at(-1);
  return { given: sorted.filter(isLikely), misdated: last && !isLikely(last) ? last : null };
}
