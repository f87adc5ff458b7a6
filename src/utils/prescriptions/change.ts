// What Change does to a prescription that has begun. It cuts the step under way in two, so that what
// was due or given stays as it was, and nothing new falls due before now.
import { isSame } from '@/utils/basics/collections';
import { addDays, later, type Day, type WallTime } from '@/utils/basics/dates';
import { dueOf } from '@/utils/model/care';
import { amountAt, endsBeforeStart, lengthOf, type Step } from '@/utils/model/prescription';
import { movedTo } from './actions';
import {
  firstSlotFrom,
  isTimed,
  nextDose,
  pendingInterval,
  phasesAhead,
  type DueDose,
} from './dueDoses';
import { lastChangeOf, minuteGiven, type Medicine } from './medicine';
import { lastDayIn, phasesOf, type IntervalPhase, type Phase } from './phases';
import { nextStart, startAfter, timetableOf } from './timetable';
import { DAY, dayAt, midnightOf, minuteOf, momentAt, momentOf, toMinute } from './wallClock';

/** Until then, Change edits everything in place. */
export function hasBegun(medicine: Medicine, now: WallTime): boolean {
  const { prescription, latest } = medicine;
  const [first] = phasesOf(medicine, now.day);
  if (!first) return false;
  const age = minuteOf(now) - first.start;
  const isMoved = first.kind === 'interval' && first.step.moved !== null;
  const hasDose = latest !== null && (age >= 0 || latest.answers !== null);
  return age >= DAY || hasDose || isMoved || lastChangeOf(prescription) > 0;
}

/** The phase that a Change edits, and its index. One whose last time has come gives way to the next. */
export function underWay(medicine: Medicine, now: WallTime) {
  const ahead = phasesAhead(medicine, now);
  const isSpent = ({ kind, last }: Phase) => kind === 'times' && last <= minuteOf(now);
  const phase = ahead.find((one) => !isSpent(one)) ?? ahead.at(-1);
  return phase && { phase, index: medicine.prescription.steps.indexOf(phase.step) };
}

/** A Change: the phase under way, and the step that the owner has made of it. */
export type Revision = {
  medicine: Medicine;
  phase: Phase;
  index: number;
  step: Step;
  now: WallTime;
};

const rhythmOf = (step: Step) =>
  step.kind === 'times'
    ? [step.everyDays, step.weekdays, step.times.map(({ time }) => time)]
    : step.kind;

const amountsOf = (step: Step) => (step.kind === 'times' ? step.times : step.amount);

const intervalIn = (step: Step) => step.kind === 'interval' && step.repeat;

const alters = (part: (step: Step) => unknown, { phase, step }: Revision) =>
  !isSame(part(step), part(phase.step));

// What the owner is asked

/** Now or, if a dose was logged ahead of its time, that time. */
function lastMinuteFixed({ medicine, now }: Revision): number {
  const answered = medicine.doses.map(({ answers }) =>
    answers && dueOf(answers).time ? answers : '',
  );
  return toMinute(answered.reduce(later, momentOf(now)));
}

/** With new times, days or kind, the next two doses, of which the owner picks the first new one. */
export function firstNewDoses(revision: Revision): number[] {
  const { medicine, phase, step, now } = revision;
  if (step.kind === 'asNeeded' || !alters(rhythmOf, revision)) return [];
  const lastDose = medicine.latest ? minuteGiven(medicine.latest) : minuteOf(now);
  if (step.kind === 'interval') {
    const soonest = midnightOf(now.day) + (medicine.latest?.dateGiven === now.day ? DAY : 0);
    return [soonest, Math.max(startAfter(step, lastDose), soonest + DAY)];
  }
  // Where doses are days apart, the second keeps to the old days, or else counts from the last dose.
  const soonest = nextStart(step, lastMinuteFixed(revision) + 1);
  const keepsDays = phase.kind === 'times' && phase.step.everyDays === step.everyDays;
  return [soonest, timetableOf(step, keepsDays ? phase.start : lastDose).firstFrom(soonest + 1)];
}

/** The dose on offer whose time has come, if the Change would give it another amount. */
export function doseInQuestion(revision: Revision): DueDose | null {
  const { medicine, phase, step, now } = revision;
  const due = nextDose(medicine, now);
  if (!due || alters(rhythmOf, revision) || medicine.prescription.amountsToCheck) return null;
  const hasCome = isTimed(due)
    ? due.minute >= phase.start && due.minute <= minuteOf(now)
    : due.day <= now.day;
  const isOwn = isTimed(due) === (step.kind === 'times') && step.kind !== 'asNeeded';
  return hasCome && isOwn && amountAt(step, due.time) !== due.amount ? due : null;
}

// What stays as it was

const until = (minute: number) => ({ until: momentAt(minute) });

/** The last day that a step's doses were given on or answered. Empty if it has none. */
const lastDayLogged = ({ logged }: IntervalPhase) =>
  logged.flatMap(({ dateGiven, answers }) => [dateGiven, String(answers)]).reduce(later, '');

/** As much of a phase as there was by the minute `through`, as a step that depends on no other. */
function pastOf(phase: Phase, through: number): Step[] {
  if (phase.kind === 'interval') {
    const [first] = phase.logged.map(({ answers }) => `${answers}T00:00`).sort();
    const end = { until: `${lastDayLogged(phase)}T23:59` };
    return first ? [{ ...phase.step, moved: null, start: phase.step.start ?? first, end }] : [];
  }
  let last = Math.min(phase.last, through);
  if (phase.kind === 'times')
    last = phase.timetable.minuteOf(phase.timetable.slotFrom(last + 1) - 1);
  return last < phase.start
    ? []
    : [{ ...phase.step, start: momentAt(phase.start), end: until(last) }];
}

/** The first `count` steps, with the last of them cut at the minute `through`. */
function pastSteps(medicine: Medicine, count: number, through: number, today: Day): Step[] {
  const lastChange = lastChangeOf(medicine.prescription);
  return phasesOf(medicine, today)
    .slice(0, count)
    .flatMap((phase, at) =>
      at < lastChange ? phase.step : pastOf(phase, at < count - 1 ? Infinity : through),
    );
}

// What follows

/** Null where the owner is not asked. With `keepsEnd`, the end was not touched. */
type Decisions = { firstDose: number | null; covers: boolean | null; keepsEnd: boolean };

/** The doses that were left or, if it is now given more or less often, its whole last day. */
function endOfNewRhythm({ phase, step }: Revision, cut: number, start: number): Step['end'] {
  if (phase.last === Infinity) return null;
  if (phase.kind === 'times' && step.kind === 'times') {
    const { minuteOf, slotFrom, dosesADay } = timetableOf(step, start);
    const left = phase.end - firstSlotFrom(phase, cut + 1);
    if (dosesADay === phase.timetable.dosesADay) return until(minuteOf(slotFrom(start) + left - 1));
  }
  return { until: `${lastDayIn(phase)}T23:59` };
}

function withNewRhythm(revision: Revision, { firstDose, keepsEnd }: Decisions): Step[] {
  const { medicine, phase, index, step, now } = revision;
  const start = firstDose ?? minuteOf(now);
  const cut = phase.kind === 'times' ? lastMinuteFixed(revision) : minuteOf(now) - 1;
  const end = keepsEnd ? endOfNewRhythm(revision, cut, start) : step.end;
  return [
    ...pastSteps(medicine, index + 1, cut, now.day),
    { ...step, start: momentAt(start), end },
  ];
}

/** With the same times, days and kind: `step` from where its new amount or interval takes hold. */
function withNewAmount(revision: Revision, { covers, keepsEnd }: Decisions): Step[] {
  const { medicine, phase, index, now } = revision;
  const { steps, amountsToCheck } = medicine.prescription;
  const step = {
    ...revision.step,
    start: phase.step.start,
    ...(keepsEnd && { end: phase.step.end }),
  };
  const isNew = alters(amountsOf, revision) || alters(intervalIn, revision);
  const past = (through: number) => pastSteps(medicine, index + 1, through, now.day);

  if (phase.kind !== 'interval' || step.kind !== 'interval') {
    const due = covers && nextDose(medicine, now);
    const from = due ? toMinute(due.answers) : minuteOf(now) + +(phase.kind === 'times');
    const start = phase.kind === 'times' ? phase.timetable.firstFrom(from) : from;
    // Amounts that an upgrade guessed are being corrected, not changed.
    if (!isNew || amountsToCheck || start <= phase.start) return [...steps.slice(0, index), step];
    const end = keepsEnd && phase.last < Infinity ? until(phase.last) : step.end;
    return [...past(start - 1), { ...step, start: momentAt(start), end }];
  }

  const isCut = isNew && phase.logged.length > 0;
  const before = isCut ? past(Infinity) : steps.slice(0, index);
  const start = isCut ? `${addDays(lastDayLogged(phase), 1)}T00:00` : step.start;
  const length = lengthOf(step);
  const less = (doses: number) => (length ? { length: length - doses } : step.end);
  const done = isCut ? phase.logged.length : 0;
  if (covers === false) {
    const dueDose = { ...phase.step, start, end: { length: 1 } };
    return [...before, dueDose, { ...step, start: null, end: less(done + 1) }];
  }
  // Skip and Change date outlast a Change that leaves the interval alone.
  const moved = alters(intervalIn, revision) ? null : phase.step.moved;
  return [...before, { ...step, start, moved, end: less(done) }];
}

const isEmpty = (step: Step) => endsBeforeStart(step) || (lengthOf(step) ?? 1) < 1;

/** All of the prescription's steps, once `step` and `following` have replaced those still to come. */
export function changedSteps(revision: Revision, following: Step[], decisions: Decisions): Step[] {
  const { medicine, now } = revision;
  const head = alters(rhythmOf, revision)
    ? withNewRhythm(revision, decisions)
    : withNewAmount(revision, decisions).filter((step) => !isEmpty(step));
  const steps = [...head, ...following];
  const changed = { ...medicine, prescription: { ...medicine.prescription, steps } };
  const phases = phasesOf(changed, now.day);

  // A step that was cut short, or a shorter interval, must not put the next dose in the past.
  const next = phases[head.length];
  if (next?.kind === 'times' && next.start <= minuteOf(now)) {
    const start = momentAt(nextStart(next.step, minuteOf(now) + 1));
    const past = pastSteps(changed, head.length, Infinity, now.day);
    return [...past, { ...next.step, start }, ...following.slice(1)];
  }
  const [was, is] = [phasesOf(medicine, now.day), phases].map(
    (all) => pendingInterval(all)?.next?.day,
  );
  const picked = revision.step.kind === 'interval' && decisions.firstDose;
  const wanted = picked ? dayAt(picked) : is && is !== was && later(is, now.day);
  return wanted && wanted !== is ? movedTo(changed, wanted, now).steps : steps;
}
