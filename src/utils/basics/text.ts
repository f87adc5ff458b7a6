export const formatCount = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const plural = (count: number, noun: string) =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Left-to-right marks stop a Hebrew or Arabic name from drawing the digits after it to its other side. */
const fenced = (text: string) => (RIGHT_TO_LEFT.test(text) ? `\u200e${text}\u200e` : text);

/** Joins the parts that are there with a middle dot. */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.flatMap((part) => (part ? [fenced(part)] : [])).join(' · ');

export const tidy = (text: string) => text.trim().replace(/\s+/g, ' ');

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
