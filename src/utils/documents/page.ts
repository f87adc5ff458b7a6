import { PAGE_ONE } from '@/config/limits';
import { addDays, type Clock, type Day, type WallTime } from '@/utils/basics/dates';
import { formatDay, formatTime, tidy } from '@/utils/basics/text';
import { isMisdated, type CareRecord } from '@/utils/model/care';
import { careTitle } from '@/utils/model/careKind';
import { breedName, describeAge, describeSex, photoUri } from '@/utils/model/dogText';
import type { Dog } from '@/utils/model/records';
import { aside, bold, facts, flag, markup, ownerText, type Content } from './html';
import { style } from './style';

/** `asOf` is now or, for an archived dog, the end of its last day. */
export type Subject = { dog: Dog; photo: string | null; today: Day; asOf: Clock };

/** `name` is the file's, without its extension. */
export type Paper = { name: string; html: string };

/** From this day on, what happened is on the summary's first page. */
export const firstRecentDay = ({ day }: WallTime) => addDays(day, -PAGE_ONE.careDays);

const NOT_RECORDED = 'Not recorded';

/** Leaves out ASCII punctuation and direction marks, which file systems and URIs treat as syntax. */
export const fileSafe = (name: string) =>
  tidy(name.replace(/[^\w'\u00a0-\uffff-]|[\u202a-\u202e\u2066-\u2069]/g, ' ')) || 'Dog';

function identity({ dog, photo, today }: Subject) {
  const age = describeAge(dog, today);
  const ageDay = dog.archivedOn && ` on ${formatDay(dog.archivedOn)}`;
  const born = dog.birthDate
    ? [formatDay(dog.birthDate), age && [' (', age, ageDay, ')']]
    : NOT_RECORDED;
  const details = facts({
    Breed: ownerText(breedName(dog)),
    Sex: describeSex(dog),
    ...(dog.birthEstimated ? { Age: age ? [age, ageDay] : NOT_RECORDED } : { Born: born }),
    Microchip: dog.microchip ?? NOT_RECORDED,
  });
  const portrait = photo && markup`<img alt="" src="${photoUri(photo)}">`;
  return markup`<div class="identity">${portrait}<div><h1>${ownerText(dog.name)}</h1>${details}</div></div>`;
}

const panel = (title: string, text: string | null, className = '') =>
  markup`<div class="${text && className}"><h3>${title}</h3>${ownerText(text) ?? NOT_RECORDED}</div>`;

export function page(title: string, subject: Subject, ...body: Content[]): Paper {
  const { dog, today } = subject;
  const name = `${fileSafe(dog.name)} - ${title} - ${formatDay(today)}`;
  const html = markup`<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${name}</title><style>${{ markup: style(dog.name) }}</style></head><body>
<header><b>${title}</b><small>Made ${formatDay(today)}${dog.archivedOn && `, as of ${formatDay(dog.archivedOn)}`} · Owner-kept record, not a veterinary certificate</small></header>
${identity(subject)}
<div class="panels">${panel('Allergies and conditions', dog.allergies, 'alert')}${panel('Contacts and ID', dog.contacts)}</div>
${body}</body></html>`;
  return { name, html: html.markup };
}

// How dates and care read in a table, the same in both documents.

/** A day well ahead of today is flagged, so that it is not taken for something that happened. */
export const dateCell = (day: Day, today: Day) => [
  formatDay(day),
  isMisdated(day, today) && flag('Future date'),
];

export const titleCell = (care: CareRecord) => bold(ownerText(careTitle(care)));

export const lotAside = ({ lot }: Pick<CareRecord, 'lot'>) =>
  aside(lot && ['Lot ', ownerText(lot)]);

/** The record's own date. Moving or stopping a reminder does not make a dose last longer. */
export function dueCell({ dateGiven, nextDue }: CareRecord, { today, asOf }: Subject) {
  if (isMisdated(dateGiven, today)) return 'Not known';
  return nextDue
    ? [formatDay(nextDue), nextDue < asOf.day && flag('Overdue')]
    : 'No due date recorded';
}

export const formatWhen = (day: Day, time: string | null, { hour12 }: Clock) =>
  time ? `${formatDay(day)}, ${formatTime(time, hour12)}` : formatDay(day);
