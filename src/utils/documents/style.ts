import { PAPER } from '@/config/units';
import { LABEL_SIZE } from '@/utils/weight/chart';

const [INK, MUTED, RULE, ACCENT, OVERDUE] = ['#1a1a1a', '#4d4d4d', '#c4c4c4', '#653873', '#ae231b'];

const SHEET = `
* { box-sizing: border-box; }
body { margin: 0; color: ${INK}; font: 9pt/1.25 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; overflow-wrap: anywhere; }
header, h2 { padding-bottom: 4pt; border-bottom: 2pt solid ${ACCENT}; }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; }
header b, h2 { font-size: 14pt; color: ${ACCENT}; white-space: nowrap; }
h1 { margin: 0 0 2pt; font-size: 20pt; line-height: 1.15; }
h2 { margin: 22pt 0 0; }
h3 { margin: 8pt 0 2pt; font-size: 11pt; }
h2, h3, .lead { break-after: avoid; page-break-after: avoid; }
tbody, dl, svg { break-inside: avoid; page-break-inside: avoid; }
p { margin: 0 0 3pt; }
dt, small, th { color: ${MUTED}; font-size: 8pt; }
small { display: inline-block; font-weight: 400; }
dl { display: flex; flex-wrap: wrap; gap: 3pt 22pt; margin: 0; }
dd { margin: 0; font-weight: 600; }
.identity { display: flex; align-items: center; gap: 12pt; margin: 8pt 0; }
.identity img { flex: none; width: 54pt; height: 54pt; border-radius: 50%; object-fit: cover; }
.panels { display: flex; gap: 8pt; }
.panels > div { flex: auto; min-width: 30%; padding: 5pt 8pt; border: 0.5pt solid ${MUTED}; border-radius: 4pt; }
.panels h3 { margin: 0 0 1pt; font-size: 9pt; }
.panels bdi { display: block; white-space: pre-wrap; }
.panels > .alert { border: 2pt solid ${INK}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
thead { border-bottom: 1pt solid ${INK}; }
tbody { border-bottom: 0.5pt solid ${RULE}; }
th, td { padding: 1.5pt 6pt 1.5pt 0; text-align: left; vertical-align: baseline; }
td bdi { white-space: pre-wrap; }
.direction { padding-left: 10pt; text-indent: -10pt; }
.urgent bdi { font-weight: 700; }
.note { padding: 0 0 3pt; }
.note div { padding-left: 6pt; border-left: 2pt solid ${RULE}; }
.flag { padding: 0 2pt; border: 1pt solid; border-radius: 2pt; color: ${OVERDUE}; font-size: 8pt; font-weight: 700; white-space: nowrap; }
.inline h3 { display: inline-block; margin-right: 8pt; }
.halves { columns: 2; column-gap: 18pt; }
/* The photo's page is sized by its width, to fit A4 and Letter at whatever scale a phone prints. */
figure { display: flex; flex-direction: column; gap: 4pt; aspect-ratio: 100 / 132; margin: 0; overflow: hidden; break-before: page; page-break-before: always; break-inside: avoid; page-break-inside: avoid; }
figure img { flex: 1 1 0; min-height: 0; width: 100%; object-fit: contain; object-position: top; }
svg { display: block; width: 100%; margin: 4pt 0 10pt; font-size: ${LABEL_SIZE}px; }
svg text { fill: ${MUTED}; }
svg rect { fill: #eee4f1; }
svg path { stroke: ${RULE}; stroke-width: 0.7; }
svg polyline { fill: none; stroke: ${ACCENT}; stroke-width: 2; stroke-linejoin: round; }
svg circle { fill: ${ACCENT}; }
`;

/** The documents' CSS, with the dog's name at the foot of every page. */
export function style(name: string): string {
  // Each character is a CSS escape, so none can end the string or the style.
  const escaped = [...name].map((character) => `\\${character.codePointAt(0)?.toString(16)}`);
  return `${SHEET}@page { margin: ${PAPER.margin}pt; font: 8pt Roboto, Arial, sans-serif; color: ${MUTED};
@bottom-left { content: "${escaped.join('')}"; }
@bottom-right { content: "Page " counter(page) " of " counter(pages); } }`;
}
