import { NIGHT_ENDS } from '../../config/care';
import { addDays, type WallTime } from '../basics/dates';
import type { Series } from './series';
import type { CareRecord } from '../model/care';

// A slot is one of a medication's times on one day. All of it is by the wall clock, so a dose at
// 08:00 is the morning's in any time zone and on either side of summer time.

const MINUTES_A_DAY = 24 * 60;

export const minutesOf = (time: string) => +time.slice(0, 2) * 60 + +time.slice(3, 5);

export const slotKey = ({ day, time }: WallTime) => `${day} ${time}`;

/**
 * The slot that a dose answers: the nearest of that day's times, of the evening before until the
 * night ends, and of the small hours ahead, so that a midnight dose can be five minutes early.
 */
export function nearestSlot({ day, time }: WallTime, times: readonly string[]): WallTime {
  const near = [
    ...(time < NIGHT_ENDS ? times.slice(-1) : []).map((at) => ({ days: -1, at })),
    ...times.map((at) => ({ days: 0, at })),
    ...times.filter((at) => at < NIGHT_ENDS).map((at) => ({ days: 1, at })),
  ].map((slot) => ({
    ...slot,
    gap: Math.abs(slot.days * MINUTES_A_DAY + minutesOf(slot.at) - minutesOf(time)),
  }));
  const { days, at } = near.reduce((best, slot) => (slot.gap < best.gap ? slot : best));
  return { day: days ? addDays(day, days) : day, time: at };
}

type Dose = Pick<CareRecord, 'dateGiven' | 'timeGiven'>;

/** The keys of the slots that doses answer. A dose with no time takes its day's earliest free one. */
export function answeredSlots(doses: Dose[], times: readonly string[]): Set<string> {
  const answered = new Set<string>();
  for (const { dateGiven: day, timeGiven: time } of doses) {
    if (time) answered.add(slotKey(nearestSlot({ day, time }, times)));
  }
  for (const { dateGiven: day } of doses.filter(({ timeGiven }) => !timeGiven)) {
    const free = times.map((time) => slotKey({ day, time })).find((key) => !answered.has(key));
    if (free) answered.add(free);
  }
  return answered;
}

/** The slots still to be given, from the one nearest to `now`. Endless if there is no last day. */
export function* openSlots(
  { plan, recent }: Series,
  now: WallTime,
): Generator<WallTime, undefined> {
  const answered = answeredSlots(recent, plan.times);
  const nearest = nearestSlot(now, plan.times);
  let day = plan.movedTo !== null && plan.movedTo > nearest.day ? plan.movedTo : nearest.day;
  for (; day <= (plan.lastDay ?? day); day = addDays(day, 1)) {
    for (const time of plan.times) {
      const key = slotKey({ day, time });
      if (key >= slotKey(nearest) && !answered.has(key)) yield { day, time };
    }
  }
}

/** Today's times that went by with no dose. Those before a course's first dose were never due. */
export function missedTimes({ plan, recent, firstDay }: Series, now: WallTime): string[] {
  if (plan.movedTo !== null && plan.movedTo > now.day) return [];
  const answered = answeredSlots(recent, plan.times);
  const begun = firstDay < now.day ? '' : ([...answered].sort()[0] ?? '~');
  const nearest = slotKey(nearestSlot(now, plan.times));
  return plan.times.filter((time) => {
    const key = slotKey({ day: now.day, time });
    return key > begun && key < nearest && !answered.has(key);
  });
}

/** Whether a new dose would be a second one, among `others` of its day and the days beside it. */
export function isExtraDose(dose: Dose, others: Dose[], times: readonly string[]): boolean {
  if (times.length === 0) return others.some(({ dateGiven }) => dateGiven === dose.dateGiven);
  return answeredSlots([...others, dose], times).size === answeredSlots(others, times).size;
}
