import { dayOf, timeOf, type Day, type WallTime } from '@/utils/basics/dates';
import type { Due } from '@/utils/model/care';

// Due times go by the clock on the wall, counted here in minutes. Every day has as many as the
// next, so neither summer time nor travel moves a due time or repeats one.

export const HOUR = 60;
export const DAY = 24 * HOUR;

export const minutesIntoDay = (time: string) => +time.slice(0, 2) * HOUR + +time.slice(3, 5);

/** `moment` is YYYY-MM-DDTHH:MM. */
export const toMinute = (moment: string) => Date.parse(`${moment}Z`) / 60_000;

export const momentOf = ({ day, time }: WallTime) => `${day}T${time}`;

export const minuteOf = (wallTime: WallTime) => toMinute(momentOf(wallTime));

export const midnightOf = (day: Day) => toMinute(`${day}T00:00`);

export const momentAt = (minute: number) => new Date(minute * 60_000).toISOString().slice(0, 16);

export function wallTimeAt(minute: number): WallTime {
  const moment = momentAt(minute);
  return { day: dayOf(moment), time: timeOf(moment) };
}

export const dayAt = (minute: number): Day => dayOf(momentAt(minute));

export const startOfDay = (minute: number) => Math.floor(minute / DAY) * DAY;

export const noonOf = (day: Day) => midnightOf(day) + DAY / 2;

/** A dose at intervals is due on a day, and is taken to be due at its noon. */
export const minuteDue = ({ day, time }: Due) => (time ? minuteOf({ day, time }) : noonOf(day));
