import { addDays, dayOf, daysBetween, type Day } from '@/utils/basics/dates';
import * as v2 from './rulesOfVersion2';
import type { CareRecordV2, PlanV2 } from './version2';
import type { MarksV3, PrescriptionV3, StepV3 } from './version3';

export type GivenV2 = Omit<CareRecordV2, 'lot' | 'clinic' | 'notes'>;

type Doses = [GivenV2, ...GivenV2[]];

/** A series' records in the order given, and the one that 0.2.0 took for the latest. */
function readSeriesV2(doses: Doses, birthDate: Day | null, today: Day) {
  const sorted = [...doses].sort(v2.byTimeGiven);
  const given = sorted.filter(({ dateGiven }) => !v2.isMisdated(dateGiven, today));
  const latest = given.at(-1) ?? sorted.at(-1) ?? doses[0];
  const firstDay = doses.reduce((day, { dateGiven }) => (dateGiven < day ? dateGiven : day), '~');
  return { given, latest, background: { birthDate, firstDay } };
}

/** A record keeps its date, and takes the plan's interval if that gave it or the next dose is to have it. */
function ownInterval(old: GivenV2, isLatest: boolean, plan: PlanV2, background: v2.Background) {
  const owners = v2.ownersInterval(old, plan, background);
  const repeat = isLatest || v2.dayAfter(old, owners) === old.nextDue ? owners : null;
  const nextDueOverridden =
    old.nextDueOverridden ||
    old.nextDue !== v2.dayAfter(old, repeat ?? v2.suggestedInterval(old, background));
  const isSuggested = !repeat && !nextDueOverridden;
  const isLimited =
    isSuggested &&
    old.subtype === 'dhpp_3yr' &&
    v2.isPuppy(old, background) &&
    !v2.courseInterval(old, background);
  return {
    id: old.id,
    repeat,
    nextDueOverridden,
    nextDue: isLimited ? v2.dayAfter(old, v2.YEARLY) : old.nextDue,
  };
}

/** Hands a plan's interval to the series' records, and turns the rest of it into marks. */
export function careToVersion3(doses: Doses, plan: PlanV2, birthDate: Day | null, today: Day) {
  const { latest, background } = readSeriesV2(doses, birthDate, today);
  const due = v2.dueDay(latest, plan, background);
  const from = ownInterval(latest, true, plan, background).nextDue;
  const on = plan.movedOn && plan.movedOn > latest.dateGiven ? plan.movedOn : latest.dateGiven;
  const marks: MarksV3 = {
    moved: due !== null && due !== latest.nextDue ? { from, to: due, on } : null,
    stoppedAfter: plan.stopped ? latest.dateGiven : null,
  };
  return { marks, changes: doses.map((old) => ownInterval(old, old === latest, plan, background)) };
}

type SeriesV2 = ReturnType<typeof readSeriesV2>;

/** `answers` gives each dose's due time or day by its id. */
type Upgraded = { steps: StepV3[]; answers?: Map<string, string>; amountsToCheck?: boolean };

const endOf = ({ lastDay }: PlanV2) => (lastDay ? { until: `${lastDay}T23:59` } : null);

/** How far from a due time a dose was given, in minutes. One with no time is further than any. */
const gapOf = ({ dateGiven, timeGiven }: GivenV2, due: string) =>
  timeGiven
    ? Math.abs(Date.parse(`${dateGiven}T${timeGiven}Z`) - Date.parse(`${due}Z`)) / 60_000
    : 9999;

const nearest = ({ dateGiven, timeGiven }: GivenV2, times: string[]) =>
  timeGiven && v2.nearestDueTime(dateGiven, timeGiven, times);

/** The closest of a time's doses answers it. One with no time takes its day's earliest free one. */
function answeredTimes(doses: GivenV2[], times: string[]) {
  const answered = new Map<string, GivenV2>();
  for (const dose of doses) {
    const due = nearest(dose, times);
    const rival = due && answered.get(due);
    if (due && (!rival || gapOf(dose, due) < gapOf(rival, due))) answered.set(due, dose);
  }
  for (const dose of doses.filter(({ timeGiven }) => !timeGiven)) {
    const free = times.map((time) => `${dose.dateGiven}T${time}`).find((due) => !answered.has(due));
    if (free) answered.set(free, dose);
  }
  return answered;
}

function atSetTimes(given: GivenV2[], plan: PlanV2, today: Day): Upgraded {
  const answered = answeredTimes(given, plan.times);
  const answers = new Map([...answered].map(([due, { id }]) => [id, due]));
  const dueTimes = [...answered.keys()].sort();
  // The week is the medication's last, so an amount from an earlier course is never taken on trust.
  const weekStart = addDays(dayOf(dueTimes.at(-1) ?? today), -6);
  const placed = given.map((dose) => ({
    dose,
    due: answers.get(dose.id) ?? nearest(dose, plan.times) ?? '',
  }));

  const amounts = plan.times.map((time) => {
    const own = placed.filter(({ due }) => due.endsWith(time));
    const recent = own.filter(({ due }) => due >= weekStart);
    // The amount is the closest dose's. Of those within an hour, it is the latest's.
    const distance = ({ dose, due }: (typeof own)[number]) => Math.max(60, gapOf(dose, due));
    const [closest] = [...(recent[0] ? recent : own)]
      .reverse()
      .sort((a, b) => distance(a) - distance(b));
    const amount = closest?.dose.dose ?? null;
    const isSteady = amount && recent[0] && recent.every(({ dose }) => dose.dose === amount);
    return { time, amount, isSteady };
  });
  const times = amounts.map(({ time, amount }) => ({ time, amount }));
  const [start = `${today}T00:00`] = dueTimes;
  return {
    steps: [{ kind: 'times', everyDays: 1, times, start, end: endOf(plan) }],
    answers,
    amountsToCheck: amounts.some(({ isSteady }) => !isSteady),
  };
}

function stepsOf(doses: Doses, series: SeriesV2, plan: PlanV2, today: Day): Upgraded {
  const { given, latest, background } = series;
  if (plan.rhythm === 'daily') return atSetTimes(given, plan, today);

  const { repeat, lastDay } = plan;
  const [amount, end] = [latest.dose, endOf(plan)];
  const start = `${background.firstDay}T00:00`;
  const due = v2.dueDay(latest, plan, background);
  if (plan.rhythm === 'asNeeded') return { steps: [{ kind: 'asNeeded', amount, start, end }] };
  if (!due) return { steps: [] };
  const step = { kind: 'interval', amount, moved: null, start: `${due}T00:00` } as const;
  if (!repeat) {
    // Only Skip goes by this interval.
    const every = Math.min(daysBetween(latest.dateGiven, due), 999);
    return { steps: [{ ...step, repeat: { every, unit: 'days' }, end: { length: 1 } }] };
  }
  const from = v2.dayAfter(latest, repeat);
  const moved = due === from ? null : { from, to: due, on: plan.movedOn ?? latest.dateGiven };
  // A step has no dose past its last day to move, so one brought forward from there starts it.
  const isBroughtIn = lastDay !== null && due <= lastDay && String(from) > lastDay;
  return {
    steps: [{ ...step, repeat, ...(!isBroughtIn && { moved, start }), end }],
    answers: new Map(doses.map(({ id, dateGiven }) => [id, dateGiven])),
  };
}

function stateOf({ finished, lastDay, stopped }: PlanV2, today: Day): PrescriptionV3['state'] {
  if (finished || (lastDay !== null && lastDay < today)) return 'finished';
  if (finished === null) return 'unknown';
  return stopped ? 'silent' : 'reminding';
}

/** Version 2 didn't store where a pause began. Just after midnight, it could be the night before. */
function pauseOf({ rhythm, movedTo, movedOn }: PlanV2, today: Day): PrescriptionV3['pause'] {
  if (rhythm !== 'daily' || movedTo === null) return null;
  const firstDay = addDays(movedOn && movedOn < today ? movedOn : today, -1);
  return firstDay < movedTo ? { from: `${firstDay}T00:00`, to: `${movedTo}T00:00` } : null;
}

/**
 * The prescription that a medication's plan becomes, and what each of its doses answers. It takes
 * the id of its first record, so a database and its backup upgrade alike.
 */
export function medicationToVersion3(doses: Doses, plan: PlanV2, today: Day) {
  const series = readSeriesV2(doses, null, today);
  const state = stateOf(plan, today);
  const {
    steps,
    answers,
    amountsToCheck = false,
  }: Upgraded = state === 'unknown' ? { steps: [] } : stepsOf(doses, series, plan, today);
  const prescription: PrescriptionV3 = {
    id: doses[0].id,
    dogId: plan.dogId,
    name: series.latest.product ?? '',
    instructions: null,
    steps,
    state,
    pause: state === 'unknown' ? null : pauseOf(plan, today),
    skipped: [],
    amountsToCheck,
  };
  const changes = doses.map(({ id }) => ({
    id,
    prescriptionId: prescription.id,
    answers: answers?.get(id) ?? null,
  }));
  return { prescription, changes };
}
