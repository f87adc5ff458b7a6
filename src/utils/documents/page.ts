import { PAPER } from '../../config/units';
import { formatDay, type Day } from '../dates';
import { breedName, describeAge, describeSex, photoUri } from '../dogs';
import { isOverdue } from '../due';
import type { CareRecord, Dog } from '../records';
import { tidy } from '../text';
import { markup, type Content } from './html';

export type Subject = { dog: Dog; photo: string | null; today: Day };
/** `name` is the file's, without its extension. */
export type Paper = { name: string; html: string };

const STYLE = `
@page { margin: ${PAPER.margin}pt; }
* { box-sizing: border-box; }
body { margin: 0; color: #1a1a1a; font: 9.5pt/1.35 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; padding-bottom: 6pt; border-bottom: 2pt solid #653873; }
header b { font-size: 15pt; color: #653873; white-space: nowrap; }
header span { text-align: right; }
.identity { display: flex; align-items: center; gap: 14pt; margin-top: 14pt; }
.identity img { flex: none; width: 68pt; height: 68pt; border-radius: 50%; object-fit: cover; }
h1 { margin: 0 0 4pt; font-size: 22pt; line-height: 1.15; }
h2 { margin: 16pt 0 4pt; font-size: 12pt; break-after: avoid; page-break-after: avoid; }
p { margin: 0 0 4pt; }
h2 + p { break-after: avoid; }
dl { display: flex; flex-wrap: wrap; gap: 4pt 24pt; margin: 0; }
dd { margin: 0; font-weight: 600; }
dt, small, th, header span { color: #4d4d4d; font-size: 8.5pt; }
small { display: block; font-weight: 400; white-space: pre-wrap; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 3.5pt 8pt 3.5pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid #c4c4c4; }
th { border-bottom: 1pt solid #1a1a1a; }
td { white-space: pre-wrap; }
.flag { display: inline-block; padding: 0 3pt; border: 1pt solid; border-radius: 2pt; color: #ae231b; font-weight: 700; }
`;

/** The owner's words, set apart so that right-to-left text cannot reorder what is around it. */
export const own = (text: string | null) => (text ? markup`<bdi>${text}</bdi>` : null);

export const small = (content: Content) => (content ? markup`<small>${content}</small>` : null);

export const section = (title: string, ...content: Content[]) =>
  markup`<h2>${title}</h2>${content}`;

export const paragraph = (text: string) => markup`<p>${text}</p>`;

/** `columns` maps each heading to its share of the width, in percent. */
export const table = (columns: Record<string, number>, rows: Content[][], whenEmpty = '') =>
  rows.length === 0
    ? paragraph(whenEmpty)
    : markup`<table><thead><tr>${Object.entries(columns).map(
        ([heading, width]) => markup`<th style="width:${width}%">${heading}</th>`,
      )}</tr></thead><tbody>${rows.map(
        (cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`,
      )}</tbody></table>`;

export const facts = (entries: Record<string, Content>) =>
  markup`<dl>${Object.entries(entries).map(
    ([name, value]) => value && markup`<div><dt>${name}</dt><dd>${value}</dd></div>`,
  )}</dl>`;

export const dueCell = (record: CareRecord, today: Day): Content =>
  record.nextDue
    ? [
        formatDay(record.nextDue),
        isOverdue(record, today) && markup` <span class="flag">Overdue</span>`,
      ]
    : 'No due date recorded';

/** Leaves out ASCII punctuation and direction marks, which file systems and URIs treat as syntax. */
const fileSafe = (name: string) =>
  tidy(name.replace(/[^\w'\u00a0-\uffff-]|[\u202a-\u202e\u2066-\u2069]/g, ' ')) || 'Dog';

/** Names the dog on every page. Each character is a CSS escape, so none can end the string or the style. */
function footer(name: string) {
  const escaped = [...name]
    .map((character) => `\\${character.codePointAt(0)?.toString(16)}`)
    .join('');
  return `@page { font: 8pt Roboto, Arial, sans-serif; color: #4d4d4d;
@bottom-left { content: "${escaped}"; }
@bottom-right { content: "Page " counter(page) " of " counter(pages); } }`;
}

export function page(title: string, { dog, photo, today }: Subject, ...body: Content[]): Paper {
  const name = `${fileSafe(dog.name)} - ${title} - ${formatDay(today)}`;
  const age = describeAge(dog, today);
  const identity = facts({
    Breed: breedName(dog),
    Sex: describeSex(dog),
    Born: dog.birthDate && [formatDay(dog.birthDate), age && ` (${age})`],
    Microchip: dog.microchip ?? 'Not recorded',
  });
  const html = markup`<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${name}</title><style>${{ markup: STYLE + footer(dog.name) }}</style></head><body>
<header><b>${title}</b><span>Made ${formatDay(today)}<br>Owner-kept record, not a veterinary certificate</span></header>
<div class="identity">${photo && markup`<img alt="" src="${photoUri(photo)}">`}<div><h1>${own(dog.name)}</h1>${identity}</div></div>
${body}</body></html>`;
  return { name, html: html.markup };
}
