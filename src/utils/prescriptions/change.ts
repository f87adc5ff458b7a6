// The steps that a Change leaves, once the owner has said where the old way ends and the new begins.
import { isSame } from '@/utils/basics/collections';
import { addDays, later } from '@/utils/basics/dates';
import {
  endsBeforeStart,
  lengthOf,
  type IntervalStep,
  type Step,
} from '@/utils/model/prescription';
import { movedTo } from './actions';
import { endAt, lastDayLogged, lastMinuteTakenOver, markedAsCut, stepsThrough } from './cut';
import { intervalDose } from './dueDoses';
import { keepsAmounts, timesOffered, type Revision } from './handOver';
import { withSteps, type Medicine } from './medicine';
import { hasNoDose, phasesOf, timedPhase, type IntervalPhase } from './phases';
import { dayAt, momentAt } from './wallClock';

/** The minute of the first new dose, and the last minute of the old way. */
type Meeting = { firstNew: number; cut: number };

/** A new last day holds for the old way too, since the first new dose may lie past the old one. */
export function withNewEnd(revision: Revision): Revision {
  const { medicine, phase, index, step } = revision;
  if (phase.kind !== 'times') return revision;
  const ended = timedPhase({ ...phase.step, end: step.end }, phase.start);
  const steps = medicine.prescription.steps.map((one, at) => (at === index ? ended.step : one));
  return { ...revision, medicine: withSteps(medicine, steps), phase: ended };
}

/** The old way up to the cut, and then the new from its first dose. */
function handedOver(revision: Revision, { firstNew, cut }: Meeting, keepsEnd: boolean): Step[] {
  const { medicine, phase, index, step, now } = revision;
  const end = keepsEnd ? endAt(lastMinuteTakenOver(phase, cut, step, firstNew)) : step.end;
  const past = stepsThrough(medicine, index, cut, now.day);
  const steps = [...past, { ...step, start: momentAt(firstNew), end }];
  const [kept, made] = phasesOf(withSteps(medicine, steps), now.day).slice(-2);
  if (phase.kind === 'times' && kept?.kind === 'times' && kept.start === phase.start && made)
    steps[past.length - 1] = markedAsCut(phase, kept, made);
  return steps;
}

/** A new amount or interval holds from the next dose that is logged. A number of doses counts the earlier ones. */
function fromNextLogged(revision: Revision, phase: IntervalPhase, step: IntervalStep): Step[] {
  const { medicine, index, now } = revision;
  const keepsInterval = isSame(step.repeat, phase.step.repeat);
  // Skip and Change date outlast a Change that leaves the interval alone.
  const moved = keepsInterval ? phase.step.moved : null;
  if (!phase.logged[0] || (keepsInterval && keepsAmounts(revision)))
    return [...medicine.prescription.steps.slice(0, index), { ...step, moved }];

  const past = stepsThrough(medicine, index, Infinity, now.day);
  const length = lengthOf(step);
  const end = length ? { length: length - phase.logged.length } : step.end;
  const rest = { ...step, start: `${addDays(lastDayLogged(phase), 1)}T00:00`, moved, end };
  return lengthOf(rest) === 0 || endsBeforeStart(rest) ? past : [...past, rest];
}

/** With no hand-over, the step stays where it is. */
function inPlace(revision: Revision, keepsEnd: boolean): Step[] {
  const { medicine, phase, index } = revision;
  const end = keepsEnd ? phase.step.end : revision.step.end;
  const step = { ...revision.step, start: phase.step.start, end };
  return phase.kind === 'interval' && step.kind === 'interval'
    ? fromNextLogged(revision, phase, step)
    : [...medicine.prescription.steps.slice(0, index), step];
}

/** A step that ends sooner must not leave the one at `index`, which follows it, with doses that have lapsed. */
function withNoneLapsed(
  { medicine, now, ...revision }: Revision,
  changed: Medicine,
  index: number,
) {
  const { steps } = changed.prescription;
  const [own, next] = phasesOf(changed, now.day).slice(index - 1);
  // The form refuses a step with no dose, so that must not be cut away here.
  if (!own || hasNoDose(own)) return changed;
  const was = phasesOf(medicine, now.day)[revision.index + 1];
  if (next?.kind !== 'times' || next.start === was?.start) return changed;
  const onAnyDay = timedPhase({ ...next.step, everyDays: 1, end: null }, next.start);
  const [start = next.start] = timesOffered(onAnyDay, -Infinity, now);
  if (start === next.start) return changed;
  const past = stepsThrough(changed, index - 1, Infinity, now.day);
  return withSteps(changed, [
    ...past,
    { ...next.step, start: momentAt(start) },
    ...steps.slice(index + 1),
  ]);
}

/** The next dose at intervals is on the day that the owner picked, and never newly overdue. */
function withIntervalDue(
  { medicine, step, now }: Revision,
  changed: Medicine,
  meeting: Meeting | null,
) {
  const [was, is] = [medicine, changed].map((one) => intervalDose(phasesOf(one, now.day))?.day);
  const picked = step.kind === 'interval' && meeting && dayAt(meeting.firstNew);
  const wanted = picked || (is && is !== was && later(is, now.day));
  return wanted && wanted !== is
    ? { ...changed, prescription: movedTo(changed, wanted, now) }
    : changed;
}

/** The prescription once the owner's step and `following` have replaced those still to come. */
export function afterChange(
  revision: Revision,
  following: Step[],
  meeting: Meeting | null,
  keepsEnd: boolean,
): Medicine {
  const head = meeting ? handedOver(revision, meeting, keepsEnd) : inPlace(revision, keepsEnd);
  const changed = withSteps(revision.medicine, [...head, ...following]);
  return withIntervalDue(revision, withNoneLapsed(revision, changed, head.length), meeting);
}
