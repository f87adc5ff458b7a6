import { addDays, daysBetween, type Day } from '../../basics/dates';
import type { Prescription, Step, TimedStep } from '../prescription';
import type { PlanV2 } from '../version2';
import { readSeriesV2, type GivenV2 } from './careToVersion3';
import { dayAfter, dueDay, nearestDueTime } from './rulesOfVersion2';

type Doses = [GivenV2, ...GivenV2[]];

/** `answers` gives each dose's due time or day by its id. */
type Upgraded = { steps: Step[]; answers: Map<string, string>; amountsToCheck: boolean };

const endOf = ({ lastDay }: PlanV2) => (lastDay ? { until: `${lastDay}T23:59` } : null);

/** The first dose to answer a time has it. One with no time takes its day's earliest free one. */
function answeredTimes(doses: GivenV2[], times: string[]): Map<string, GivenV2> {
  const answered = new Map<string, GivenV2>();
  for (const dose of doses) {
    const due = dose.timeGiven && nearestDueTime(dose.dateGiven, dose.timeGiven, times);
    if (due && !answered.has(due)) answered.set(due, dose);
  }
  for (const dose of doses.filter(({ timeGiven }) => !timeGiven)) {
    const free = times.map((time) => `${dose.dateGiven}T${time}`).find((due) => !answered.has(due));
    if (free) answered.set(free, dose);
  }
  return answered;
}

/** The amount last given at a time, and whether it had been the same for a week. */
function amountAt(time: string, answered: Map<string, GivenV2>) {
  const dueTimes = [...answered.keys()].filter((due) => due.endsWith(time)).sort();
  const last = dueTimes.at(-1);
  const amount = (last && answered.get(last)?.dose) || null;
  if (!last || !amount) return { time, amount, isSteady: false };
  const weekStart = addDays(last.slice(0, 10), -6);
  const isSteady = dueTimes.every((due) => due < weekStart || answered.get(due)?.dose === amount);
  return { time, amount, isSteady };
}

function atSetTimes(given: GivenV2[], plan: PlanV2, today: Day): Upgraded {
  const answered = answeredTimes(given, plan.times);
  const amounts = plan.times.map((time) => amountAt(time, answered));
  const times = amounts.map(({ time, amount }) => ({ time, amount })) as TimedStep['times'];
  const [start = `${today}T00:00`] = [...answered.keys()].sort();
  return {
    steps: [{ kind: 'times', everyDays: 1, times, start, end: endOf(plan) }],
    answers: new Map([...answered].map(([due, { id }]) => [id, due])),
    amountsToCheck: amounts.some(({ isSteady }) => !isSteady),
  };
}

function stepsOf(doses: Doses, plan: PlanV2, today: Day): Upgraded {
  const { given, latest, background } = readSeriesV2(doses, null, today);
  if (plan.rhythm === 'daily') return atSetTimes(given, plan, today);

  const amount = latest.dose;
  const start = `${background.firstDay}T00:00`;
  const due = dueDay(latest, plan, background);
  const upgraded: Upgraded = { steps: [], answers: new Map(), amountsToCheck: false };
  if (plan.rhythm === 'asNeeded') {
    upgraded.steps.push({ kind: 'asNeeded', amount, start, end: endOf(plan) });
  } else if (plan.repeat && due) {
    const from = dayAfter(latest, plan.repeat);
    const moved = due === from ? null : { from, to: due, on: plan.movedOn ?? latest.dateGiven };
    upgraded.steps.push({
      kind: 'interval',
      repeat: plan.repeat,
      amount,
      moved,
      start,
      end: endOf(plan),
    });
    upgraded.answers = new Map(doses.map(({ id, dateGiven }) => [id, dateGiven]));
  } else if (due) {
    // Only Skip goes by this interval.
    const repeat = {
      every: Math.min(daysBetween(latest.dateGiven, due), 999),
      unit: 'days',
    } as const;
    upgraded.steps.push({
      kind: 'interval',
      repeat,
      amount,
      moved: null,
      start: `${due}T00:00`,
      end: { length: 1 },
    });
  }
  return upgraded;
}

function stateOf({ finished, lastDay, stopped }: PlanV2, today: Day): Prescription['state'] {
  if (finished || (lastDay !== null && lastDay < today)) return 'finished';
  if (finished === null) return 'unknown';
  return stopped ? 'silent' : 'reminding';
}

/** The prescription that a medication's plan becomes, and what each of its doses answers. */
export function medicationToVersion3(doses: Doses, plan: PlanV2, id: string, today: Day) {
  const state = stateOf(plan, today);
  const { steps, answers, amountsToCheck } = stepsOf(doses, plan, today);
  const isKnown = state !== 'unknown';
  const { movedTo, movedOn } = plan;
  const isPaused = isKnown && plan.rhythm === 'daily' && movedTo !== null;
  const prescription: Prescription = {
    id,
    dogId: plan.dogId,
    name: readSeriesV2(doses, null, today).latest.product ?? '',
    instructions: null,
    steps: isKnown ? steps : [],
    state,
    pause: isPaused
      ? { from: `${addDays(movedOn ?? today, -1)}T00:00`, to: `${movedTo}T00:00` }
      : null,
    skipped: [],
    amountsToCheck: amountsToCheck && isKnown && state !== 'finished',
  };
  const changes = doses.map((dose) => ({
    id: dose.id,
    prescriptionId: id,
    answers: (isKnown && answers.get(dose.id)) || null,
  }));
  return { prescription, changes };
}
