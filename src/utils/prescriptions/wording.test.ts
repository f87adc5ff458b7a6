import {
  aMedicine,
  at,
  daily,
  lasting,
  twiceDaily,
  until,
  weekly,
} from '../../../tests/support/medicines';
import { asNeeded, atTimes } from '../../../tests/support/records';
import { phasesOf } from './phases';
import { briefInstructions, describeCount, describePhase } from './wording';

const now = at('01-05T08:00');
const phaseOf = (step, doses?, start = '01-05') =>
  phasesOf(aMedicine(start, [step], doses), now.day)[0];

test.each([
  [twiceDaily(), '8 at 8 AM · 6 at 8 PM'],
  [
    atTimes({ '08:00': '20 mg', '20:30': '20 mg' }, lasting(6)),
    '20 mg · 8 AM, 8:30 PM · to 10 Jan',
  ],
  [atTimes({ '21:00': null }, { everyDays: 2 }), 'every 2 days · 9 PM · from 5 Jan'],
  [
    daily('08:00', { weekdays: [1, 3, 5], ...lasting(7) }),
    '1 · Mon, Wed, Fri · 8 AM · 6 Jan to 11 Jan',
  ],
  [weekly(lasting(2)), 'w · every week · 2 to go'],
  [weekly(lasting(1)), 'w · once'],
  [asNeeded('1 tablet', lasting(3)), '1 tablet · as needed · to 7 Jan'],
])('a step reads like its label %#', (step, words) => {
  expect(describePhase(phaseOf(step), { ...now, hour12: true }).replaceAll('\u00a0', ' ')).toBe(
    words,
  );
});

test('on paper it also says how often, the year and the last dose’s time', () => {
  expect(describePhase(phaseOf(twiceDaily(lasting(10))), now, true)).toBe(
    '8 at 08:00 · 6 at 20:00 · every day · to 14 Jan 2027 at 20:00',
  );
});

test.each([
  [twiceDaily(), [], 'From 5 Jan 2027 at 08:00, with no end.'],
  [twiceDaily(lasting(10)), [], '20 doses, from 5 Jan 2027 at 08:00 to 14 Jan 2027 at 20:00.'],
  [daily('08:00', lasting(1)), [], '1 dose, on 5 Jan 2027 at 08:00.'],
  [asNeeded('1', lasting(3)), [], 'From 5 Jan 2027 to 7 Jan 2027.'],
  [weekly(lasting(4)), [], '4 doses, from 5 Jan 2027 to 26 Jan 2027.'],
  [weekly(lasting(4)), ['01-05'], '3 doses, from 12 Jan 2027 to 26 Jan 2027.'],
  [weekly(lasting(1)), ['01-05'], 'No more doses.'],
  [weekly(until('01-20')), ['01-05'], '2 doses, from 12 Jan 2027 to 19 Jan 2027.'],
  [weekly(until('01-06')), ['01-05'], 'No more doses.'],
  [weekly(), ['01-05'], 'From 12 Jan 2027, with no end.'],
])('the form shows the count and the last dose %#', (step, doses, words) => {
  expect(describeCount([phaseOf(step, doses)], 0, false)).toBe(words);
});

test('the count of a step that starts in the evening leaves that morning out', () => {
  expect(describeCount([phaseOf(twiceDaily(lasting(1)), [], '01-05T20:00')], 0, false)).toMatch(
    /^2 doses/,
  );
});

test.each([
  [null, null],
  [' With\nfood ', 'With food'],
  ['🦴'.repeat(60), '🦴'.repeat(60)],
  ['🦴'.repeat(61), `${'🦴'.repeat(60)}…`],
])('instructions are shortened to one line of whole characters %#', (instructions, brief) => {
  expect(briefInstructions({ instructions })).toBe(brief);
});

test('a step at intervals names the last day that the owner gave, however late its doses are', () => {
  const phase = phaseOf(weekly(until('2026-03-31')), ['2026-03-01'], '2026-03-01');
  expect(describePhase(phase, now)).toBe('w · every week · to 31 Mar 2026');
});
