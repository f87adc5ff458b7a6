import type { WallTime } from '@/utils/basics/dates';
import type { IntervalStep, Step, TimedStep } from '@/utils/model/prescription';
import { pausedUntil } from './actions';
import { firstOpenSlot, phasesAhead } from './dueDoses';
import { endOfOffer } from './dueTimes';
import type { IntervalPhase } from './intervalPhase';
import { minuteGiven, type Medicine } from './medicine';
import { phasesOf, startAfter, type TimedPhase } from './phases';
import { nextStart } from './start';
import { timetableOf, type Timetable } from './timetable';
import { minuteOf, momentAt } from './wallClock';

// A Change cuts a step at set times in two, so that what was due before stays as it was. The other
// kinds have no past but their doses, and change in place.

/**
 * Where a Change takes hold: in the step under way, or the last if none is. At set times, `cut` is
 * the slot of the first unlogged dose on offer, which Resume may bring back, and `open` passes over skips.
 */
function placeOfChange(medicine: Medicine, now: WallTime) {
  const phases = phasesOf(medicine, now.day);
  const index = phases.length - Math.max(1, phasesAhead(medicine, now).length);
  const [phase, following] = phases.slice(index);
  const place = { before: phases.slice(0, index), phase };
  if (phase?.kind !== 'times') return { ...place, timed: null };
  const unskipped = { ...medicine, prescription: { ...medicine.prescription, skipped: [] } };
  const cut = firstOpenSlot(unskipped, phase, now, following);
  const open = firstOpenSlot(medicine, phase, now, following);
  return { ...place, timed: { ...phase, cut, open } };
}

type Place = ReturnType<typeof placeOfChange>;

/** A step's end as a moment, so that it stays where it is when the step starts afresh. */
function fixedEnd({ step, timetable, end }: TimedPhase): Step['end'] {
  if (!step.end || 'until' in step.end) return step.end;
  const halfwayToNext = (timetable.minuteOf(end - 1) + timetable.minuteOf(end)) / 2;
  return { until: momentAt(Math.ceil(halfwayToNext) - 1) };
}

/** The steps that a Change can alter. `hasBegun` is false until a dose is given, moved or gone by. */
export function changeableSteps(medicine: Medicine, now: WallTime) {
  const { before, phase, timed } = placeOfChange(medicine, now);
  const steps = medicine.prescription.steps.slice(before.length);
  const isUnderWay = timed !== null && timed.cut > timed.first;
  if (isUnderWay) steps[0] = { ...timed.step, end: fixedEnd(timed) };
  const isMoved = phase?.kind === 'interval' && phase.step.moved !== null;
  return {
    steps,
    hasBegun: isUnderWay || isMoved || before.length > 0 || medicine.latest !== null,
  };
}

/** What was due at set times before the Change. */
function pastPhases({ before, timed }: Place): TimedPhase[] {
  const cutShort = timed ? [{ ...timed, end: Math.min(timed.end, timed.cut) }] : [];
  return [...before, ...cutShort].flatMap((phase) =>
    phase.kind === 'times' && phase.end > phase.first ? phase : [],
  );
}

const lastDue = ({ timetable, end }: TimedPhase) => timetable.minuteOf(end - 1);

/** A past phase as a step that depends on no other. */
const toPastStep = (phase: TimedPhase): Step => ({
  ...phase.step,
  start: momentAt(phase.start),
  end: { until: momentAt(lastDue(phase)) },
});

/** The first of new times that is half its spacing after `lastDose`, and still on offer or, in a pause, ahead. */
function startOfNewTimes(
  { prescription }: Medicine,
  timetable: Timetable,
  lastDose: number,
  now: WallTime,
): number {
  const minute = minuteOf(now);
  const slot = Math.max(timetable.slotAfterDose(lastDose), timetable.slotFrom(minute) - 1);
  const [first, second] = [timetable.minuteOf(slot), timetable.minuteOf(slot + 1)];
  const isOpen = pausedUntil(prescription, now)
    ? first >= minute
    : endOfOffer(first, second) > minute;
  return isOpen ? first : second;
}

const timesOf = ({ times }: TimedStep) => times.map(({ time }) => time).join();

function startOfChange(medicine: Medicine, place: Place, step: Step, now: WallTime): number {
  const { timed } = place;
  const lastGiven = medicine.latest ? minuteGiven(medicine.latest) : -Infinity;
  const lastDose = Math.max(lastGiven, ...pastPhases(place).map(lastDue));

  if (step.kind === 'times' && step.everyDays === timed?.step.everyDays) {
    if (timesOf(step) === timesOf(timed.step)) return timed.timetable.minuteOf(timed.cut);
    const onSameDays = timetableOf(step, timed.timetable.minuteOf(timed.cut));
    const lastOver = timed.timetable.minuteOf(timed.open - 1);
    return startOfNewTimes(medicine, onSameDays, Math.max(lastDose, lastOver), now);
  }
  if (lastDose === -Infinity || step.kind === 'asNeeded') return nextStart(step, now);
  if (step.kind === 'times' && step.everyDays === 1)
    return startOfNewTimes(medicine, timetableOf(step, lastDose), lastDose, now);
  return Math.max(nextStart(step, now), startAfter(step, lastDose));
}

const hasLength = ({ end }: Step) => end !== null && 'length' in end;

const isSameInterval = ({ repeat }: IntervalStep, old: IntervalStep) =>
  repeat.every === old.repeat.every && repeat.unit === old.repeat.unit;

/** The latest dose as a step that is over. The step after it then follows that dose, also once corrected. */
function latestAsStep({ step, logged }: IntervalPhase): Step | null {
  const day = logged.at(-1)?.answers;
  if (!day) return null;
  const { length } = logged.filter(({ answers }) => answers && answers >= day);
  return { ...step, moved: null, start: `${day}T00:00`, end: { length } };
}

/** A prescription's steps once `head` and `later` have replaced its `changeableSteps`. */
export function changedSteps(medicine: Medicine, head: Step, later: Step[], now: WallTime): Step[] {
  const place = placeOfChange(medicine, now);
  const { before, phase } = place;
  const past = pastPhases(place).map(toPastStep);
  const startingAt = (start: number) => [...past, { ...head, start: momentAt(start) }, ...later];
  const afresh = () => startingAt(startOfChange(medicine, place, head, now));
  const inPlace = (step: Step) => [
    ...before.map((one) => one.step),
    { ...step, start: phase?.step.start ?? null },
    ...later,
  ];
  // A length that the step didn't have counts from the Change.
  const gainsLength = phase && hasLength(head) && !hasLength(phase.step);

  if (head.kind === 'asNeeded' && phase?.kind === 'asNeeded')
    return gainsLength ? startingAt(Math.max(phase.start, nextStart(head, now))) : inPlace(head);
  if (head.kind !== 'interval' || phase?.kind !== 'interval') return afresh();

  // Skip and Change date outlast a Change that leaves the interval alone.
  const isAsOften = isSameInterval(head, phase.step);
  const step = isAsOften ? { ...head, moved: phase.step.moved } : head;
  const latest = latestAsStep(phase);
  if (latest && gainsLength) return [...past, latest, { ...step, start: null }, ...later];
  // An earlier Change put its first day one of the old intervals after the last dose.
  const wasPlaced = !latest && phase.step.start && (medicine.latest || past.length > 0);
  return wasPlaced && !isAsOften ? afresh() : inPlace(step);
}
