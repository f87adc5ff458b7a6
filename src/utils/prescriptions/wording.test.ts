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
  [twiceDaily(), '8 at 08:00 and 6 at 20:00, every day'],
  [
    atTimes({ '08:00': '5 mg', '20:00': '5 mg' }, lasting(10)),
    '5 mg every day at 08:00 and 20:00, until 14 Jan 2027 at 20:00',
  ],
  [atTimes({ '21:00': null }, { everyDays: 2 }), 'Every 2 days at 21:00, from 5 Jan 2027'],
  [weekly(lasting(2)), 'w every week, 2 doses to go, until about 12 Jan 2027'],
  [weekly(lasting(1)), 'w once, 1 dose to go, until about 5 Jan 2027'],
  [asNeeded('1 tablet', lasting(3)), '1 tablet as needed, until 7 Jan 2027'],
])('a step reads as a vet would write it %#', (step, words) => {
  expect(describePhase(phaseOf(step), 0, now, false)).toBe(words);
});

test('a later step says so, and one at intervals promises no start', () => {
  expect(describePhase(phaseOf(weekly(), [], '02-01'), 1, now, false)).toBe('Then: w every week');
});

test.each([
  [twiceDaily(), [], 'From 5 Jan 2027 at 08:00.'],
  [twiceDaily(lasting(10)), [], '20 doses, from 5 Jan 2027 at 08:00 to 14 Jan 2027 at 20:00.'],
  [daily('08:00', lasting(1)), [], '1 dose, on 5 Jan 2027 at 08:00.'],
  [asNeeded('1', lasting(3)), [], 'From 5 Jan 2027 to 7 Jan 2027.'],
  [weekly(lasting(4)), [], '4 doses, from 5 Jan 2027 to 26 Jan 2027.'],
  [weekly(lasting(4)), ['01-05'], '1 dose logged. 3 more, the last on 26 Jan 2027.'],
  [weekly(lasting(1)), ['01-05'], '1 dose logged.'],
  [weekly(until('01-20')), ['01-05'], '2 more, the last on 19 Jan 2027.'],
  [weekly(until('01-06')), ['01-05'], 'No more doses.'],
  [weekly(), ['01-05'], 'The next on 12 Jan 2027.'],
])('the form shows the count and the last dose %#', (step, doses, words) => {
  expect(describeCount(phaseOf(step, doses), false)).toBe(words);
});

test('the count of a step that starts in the evening leaves that morning out', () => {
  expect(describeCount(phaseOf(twiceDaily(lasting(1)), [], '01-05T20:00'), false)).toMatch(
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
  expect(describePhase(phase, 0, now, false)).toBe('w every week, 1 dose to go, until 31 Mar 2026');
});
