import { add } from 'date-fns/add';
import { formatISO } from 'date-fns/formatISO';
import type { Repeat } from '@/config/care';

/** A calendar date, YYYY-MM-DD, with no time zone. Days compare as text. */
export type Day = string;
/** As text, it sorts after every day, time and position. */
export const AFTER_ALL = '~';

/** Both ends are included. */
export type DayRange = { from: Day; to: Day };

/** A day and its HH:MM, as a clock on the wall shows them. */
export type WallTime = { day: Day; time: string };

/** The present, and whether the phone shows times with AM and PM. */
export type Clock = WallTime & { hour12: boolean };

export const toDay = (moment: Date): Day => formatISO(moment, { representation: 'date' });

export const toTime = (moment: Date) => formatISO(moment, { representation: 'time' }).slice(0, 5);

export const toWallTime = (moment: Date): WallTime => ({
  day: toDay(moment),
  time: toTime(moment),
});

/** The local moment at HH:MM on a day. Noon is clear of every change to and from summer time. */
export function toMoment(day: Day, time = '12:00'): Date {
  const [year, month, date] = [+day.slice(0, 4), +day.slice(5, 7), +day.slice(8, 10)];
  return new Date(year, month - 1, date, +time.slice(0, 2), +time.slice(3, 5));
}

/** A local time as an instant. One that the clocks skip comes as soon as they have. */
export function firstMomentFrom(day: Day, time: string): Date {
  let moment = toMoment(day, time);
  while (toTime(moment) !== time) {
    const earlier = new Date(+moment - 60_000);
    if (`${toDay(earlier)} ${toTime(earlier)}` < `${day} ${time}`) break;
    moment = earlier;
  }
  return moment;
}

/** Months and years stop at the month's end: 31 Jan plus a month is 28 or 29 Feb. */
export const addInterval = (day: Day, { every, unit }: Repeat, times = 1): Day =>
  toDay(add(toMoment(day), { [unit]: every * times }));

export const addDays = (day: Day, every: number) => addInterval(day, { every, unit: 'days' });

/** How many whole intervals fit between one day and another. */
export function countIntervals(from: Day, to: Day, { every, unit }: Repeat): number {
  const span =
    unit === 'days' || unit === 'weeks' ? daysBetween(from, to) : monthsBetween(from, to);
  return Math.max(0, Math.floor(span / every / { days: 1, weeks: 7, months: 1, years: 12 }[unit]));
}

/**
 * Where Skip goes from the day `shown`: the first that is a whole number of intervals after `from`,
 * after today, and at least half an interval on.
 */
export function dayAfterSkip(shown: Day, today: Day, from: Day, repeat: Repeat): Day {
  const half = Math.ceil(daysBetween(shown, addInterval(shown, repeat)) / 2);
  const passed = later(today, addDays(shown, half - 1));
  return addInterval(from, repeat, countIntervals(from, passed, repeat) + 1);
}

/** A bare date parses as UTC, where every day is as long as the next. */
export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / 86_400_000;

/** The whole months from one day to a later one. */
export function monthsBetween(from: Day, to: Day): number {
  const monthOf = (day: Day) => +day.slice(0, 4) * 12 + +day.slice(5, 7);
  const begun = monthOf(to) - monthOf(from);
  return addInterval(from, { every: begun, unit: 'months' }) > to ? begun - 1 : begun;
}

/** The local UTC offset at a time of a day: "-08:00" or "Z". */
export const offsetAt = (day: Day, time: string) => formatISO(toMoment(day, time)).slice(19);

/** A timestamp's day, time and offset as written, wherever it is read. */
export const dayOf = (timestamp: string): Day => timestamp.slice(0, 10);
export const timeOf = (timestamp: string) => timestamp.slice(11, 16);
export const offsetOf = (timestamp: string) =>
  timestamp.endsWith('Z') ? 'Z' : timestamp.slice(-6);

/** Of two days or two moments. */
export const later = (one: string, other: string) => (one > other ? one : other);
export const earlier = (one: string, other: string) => (one < other ? one : other);
