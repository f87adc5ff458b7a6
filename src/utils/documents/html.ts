import { formatCount } from '@/utils/basics/text';

/** Markup that is safe to print as it is. */
type Html = { markup: string };
export type Content = Html | string | number | null | undefined | false | Content[];

function render(content: Content): string {
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === null || content === undefined || content === false) return '';
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose values are escaped unless they are markup themselves. */
export const markup = (parts: TemplateStringsArray, ...values: Content[]): Html => ({
  markup: parts.reduce((all, part, index) => all + render(values[index - 1]) + part),
});

// What both documents are built from. The classes are in style.ts.

/** The owner's words, set apart so that right-to-left text cannot reorder what is around it. */
export const ownerText = (text: string | null) => (text ? markup`<bdi>${text}</bdi>` : null);

export const bold = (content: Content) => markup`<b>${content}</b>`;

/** Lesser detail, on the same line where it fits. */
export const aside = (content: Content) => (content ? markup` <small>${content}</small>` : null);

/** A warning in a frame, which stands out without colour too. */
export const flag = (text: string) => markup` <span class="flag">${text}</span>`;

export const section = (title: string, ...content: Content[]) =>
  markup`<h3>${title}</h3>${content}`;

/** A list that is cut short or runs over a page must not look complete, so its title says how long it is. */
export function counted(title: string, { length }: unknown[], total = length): string {
  if (total > length) return `${title} (last ${length} of ${formatCount(total)})`;
  return length > 1 ? `${title} (${formatCount(length)})` : title;
}

export const paragraph = (...content: Content[]) => markup`<p>${content}</p>`;

/** A paragraph that stays on the page of what it introduces. */
export const lead = (...content: Content[]) => markup`<p class="lead">${content}</p>`;

/** A row's `note` goes below its cells, across the page. */
type Row = { cells: Content[]; note?: string | null };

/** `columns` maps each heading to its share of the width. One that is empty all the way down is left out. */
export function table(columns: Record<string, number>, allRows: Row[], whenEmpty = '') {
  if (allRows.length === 0) return paragraph(whenEmpty);
  const shown = Object.entries(columns)
    .map(([heading, width], index) => ({ heading, width, index }))
    .filter(({ index }) => allRows.some(({ cells }) => render(cells[index])));
  const total = shown.reduce((sum, { width }) => sum + width, 0);
  const headings = shown.map(
    ({ heading, width }) =>
      markup`<th style="width:${Math.round((100 * width) / total)}%">${heading}</th>`,
  );
  const rows = allRows.map((row) => ({
    ...row,
    cells: shown.map(({ index }) => row.cells[index]),
  }));
  // A row and its note share a tbody, so that a page does not end between them.
  const bodies = rows.map(({ cells, note }) => {
    const below =
      note &&
      markup`<tr><td class="note" colspan="${cells.length}"><div>${ownerText(note)}</div></td></tr>`;
    return markup`<tbody><tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>${below}</tbody>`;
  });
  return markup`<table><thead><tr>${headings}</tr></thead>${bodies}</table>`;
}

export const facts = (entries: Record<string, Content>) =>
  markup`<dl>${Object.entries(entries).map(
    ([name, value]) => value && markup`<div><dt>${name}</dt><dd>${value}</dd></div>`,
  )}</dl>`;
