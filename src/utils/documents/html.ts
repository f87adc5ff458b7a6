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
