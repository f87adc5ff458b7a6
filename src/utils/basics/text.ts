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
