import type { WallTime } from '../basics/dates';
import type { Step, TimedStep } from '../model/prescription';
import { firstOpenSlot, phasesAhead, timedDose } from './dueDoses';
import { minuteGiven, type Medicine } from './medicine';
import { phasesOf, startAfter, type Phase, type TimedPhase } from './phases';
import { timetableOf } from './timetable';
import { midnightOf, minuteOf, momentAt } from './wallClock';

/** When a step starts if it starts now: at the next of its times, or today. */
export function nextStart(step: Step, now: WallTime): number {
  if (step.kind !== 'times') return midnightOf(now.day);
  const daily = timetableOf({ ...step, everyDays: 1 }, minuteOf(now));
  return daily.minuteOf(daily.slotFrom(minuteOf(now)));
}

/** When a step starts whose first dose was given at `given`: at the nearest of its times, or that day. */
export function startOfGiven(step: Step, given: WallTime): number {
  if (step.kind !== 'times') return midnightOf(given.day);
  const daily = timetableOf({ ...step, everyDays: 1 }, minuteOf(given));
  return daily.minuteOf(daily.slotAfterDose(minuteOf(given)) - 1);
}

/** Where a Change takes hold: the step under way, or the last if none is. */
function placeOfChange(medicine: Medicine, now: WallTime) {
  const phases = phasesOf(medicine, now.day);
  const index = phases.length - Math.max(1, phasesAhead(medicine, now).length);
  const phase = phases[index];
  const cut =
    phase?.kind === 'times' ? firstOpenSlot(medicine, phase, minuteOf(now), phases[index + 1]) : 0;
  return { phases, index, phase, cut };
}

/** A step's end as a moment, so that it stays where it is when the step starts afresh. */
function fixedEnd({ step, timetable, end }: TimedPhase): Step['end'] {
  if (!step.end || 'until' in step.end) return step.end;
  const halfwayToNext = (timetable.minuteOf(end - 1) + timetable.minuteOf(end)) / 2;
  return { until: momentAt(Math.ceil(halfwayToNext) - 1) };
}

/** The steps that a Change can alter. `hasBegun` is false until a dose has been given or gone by. */
export function changeableSteps(medicine: Medicine, now: WallTime) {
  const { index, phase, cut } = placeOfChange(medicine, now);
  const steps = medicine.prescription.steps.slice(index);
  const isUnderWay = phase?.kind === 'times' && cut > phase.first;
  if (isUnderWay) steps[0] = { ...phase.step, end: fixedEnd(phase) };
  return { steps, hasBegun: isUnderWay || index > 0 || medicine.latest !== null };
}

const rhythmOf = ({ everyDays, times }: TimedStep) =>
  `${everyDays} ${times.map(({ time }) => time)}`;

/** The first of new times that is still on offer, and half its spacing after what came before. */
function startOfNewTimes(step: TimedStep, anchor: number, lastDose: number, now: WallTime): number {
  const timetable = timetableOf(step, anchor);
  let slot = timetable.slotAfterDose(lastDose);
  slot = Math.max(slot, timetable.slotFrom(minuteOf(now)) - 1);
  const { offerEnds } = timedDose({ timetable, end: Infinity }, slot);
  return timetable.minuteOf(offerEnds > minuteOf(now) ? slot : slot + 1);
}

function startOfChange(medicine: Medicine, step: Step, now: WallTime): number {
  const { phase, cut } = placeOfChange(medicine, now);
  const old = phase?.kind === 'times' ? phase : undefined;
  const lastGiven = medicine.latest ? minuteGiven(medicine.latest) : -Infinity;
  if (old && step.kind === 'times' && rhythmOf(old.step) === rhythmOf(step)) {
    return old.timetable.minuteOf(cut);
  }
  if (step.kind === 'times' && old?.step.everyDays === step.everyDays) {
    const lastDose = Math.max(lastGiven, old.timetable.minuteOf(cut - 1));
    return startOfNewTimes(step, old.timetable.minuteOf(cut), lastDose, now);
  }
  const soonest = nextStart(step, now);
  if (lastGiven === -Infinity || step.kind === 'asNeeded') return soonest;
  if (step.kind === 'times' && step.everyDays === 1) {
    const lastDose = Math.max(
      lastGiven,
      old && cut > old.first ? old.timetable.minuteOf(cut - 1) : -Infinity,
    );
    return startOfNewTimes(step, lastDose, lastDose, now);
  }
  return Math.max(soonest, startAfter(step, lastGiven));
}

/** What was due at set times in a phase before the slot `cut`, as a step that depends on no other. */
function pastOf(phase: Phase, cut = Infinity): Step[] {
  if (phase.kind !== 'times') return [];
  const end = Math.min(phase.end, cut);
  if (end <= phase.first) return [];
  const until = momentAt(phase.timetable.minuteOf(end - 1));
  return [{ ...phase.step, start: momentAt(phase.start), end: { until } }];
}

/**
 * A prescription's steps once `head` and `later` have replaced its `changeableSteps`. A step at set
 * times is cut at its first open dose. The others have no past but their doses, and change in place.
 */
export function changedSteps(medicine: Medicine, head: Step, later: Step[], now: WallTime): Step[] {
  const { steps } = medicine.prescription;
  const { phases, index, phase, cut } = placeOfChange(medicine, now);
  const old = phase?.step;
  if (old && old.kind === head.kind && old.kind !== 'times') {
    const isMoveKept =
      old.kind === 'interval' &&
      head.kind === 'interval' &&
      JSON.stringify(old.repeat) === JSON.stringify(head.repeat);
    return [
      ...steps.slice(0, index),
      { ...head, start: old.start, ...(isMoveKept && { moved: old.moved }) },
      ...later,
    ];
  }
  const past = phases
    .slice(0, index + 1)
    .flatMap((one) => pastOf(one, one === phase ? cut : undefined));
  return [...past, { ...head, start: momentAt(startOfChange(medicine, head, now)) }, ...later];
}
