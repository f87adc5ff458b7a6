import type { Repeat } from '@/config/care';
import { NEAR_DAYS } from '@/config/limits';
import { daysBetween, type Day } from './dates';

export const formatCount = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const plural = (count: number, noun: string) =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Left-to-right marks stop a Hebrew or Arabic name from drawing the digits after it to its other side. */
const fenced = (text: string) => (RIGHT_TO_LEFT.test(text) ? `\u200e${text}\u200e` : text);

type Part = string | null | undefined | false;

export const present = (...parts: Part[]) => parts.flatMap((part) => part || []);

/** Joins the parts that are there with a middle dot. */
export const dotted = (...parts: Part[]) =>
  present(...parts)
    .map(fenced)
    .join(' · ');

export const linesOf = (...parts: Part[]) => present(...parts).join('\n');

/** A control's name, from the words on it. */
export const spoken = (...parts: Part[]) => present(...parts).join(', ');

export const tidy = (text: string) => text.trim().replace(/\s+/g, ' ');

/** Keyboards differ in the shape of their apostrophes and dashes. */
export const plainPunctuation = (text: string) =>
  text
    .replace(/[`\u00b4\u02bc\u2018\u2019\u201b\u2032]/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-');

/**
 * Text as a search compares it: without letter case, the shape of quotes, or accents, which Greek
 * capitals drop. Going down and then up makes ẞ, ß and ss alike, as well as ς and σ, and ı and i.
 */
export const foldText = (text: string) =>
  tidy(
    plainPunctuation(text)
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[\u201c-\u201e]/g, '"')
      .toLowerCase()
      .toUpperCase()
      .normalize('NFC'),
  );

export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 ? `${formatCount(hours)} h ${minutes % 60} min` : `${formatCount(hours)} h`;
}

/** "A, B and C". */
export const listed = (items: string[]) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join();

/** In whole years from two on. */
export const describeMonths = (months: number) =>
  months < 24 ? plural(months, 'month') : plural(Math.floor(months / 12), 'year');

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export const formatMonth = (day: Day) => `${MONTHS[+day.slice(5, 7) - 1]} ${day.slice(0, 4)}`;

export const formatDay = (day: Day) => `${+day.slice(8, 10)} ${formatMonth(day)}`;

/** Without its year, where that goes without saying. */
export const formatNearDay = (day: Day, today: Day) =>
  Math.abs(daysBetween(today, day)) <= NEAR_DAYS ? formatDay(day).slice(0, -5) : formatDay(day);

export const formatSpan = (from: Day, to: Day) =>
  from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;

export const formatHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

/** HH:MM as the phone's clock shows it. */
export function formatTime(time: string, hour12: boolean): string {
  const hour = +time.slice(0, 2);
  return hour12 ? `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}` : time;
}

export const describeRepeat = ({ every, unit }: Repeat) =>
  every === 1 ? `Every ${unit.slice(0, -1)}` : `Every ${every} ${unit}`;
