import { DOSE_WINDOW } from '@/config/limits';
import { addInterval, type Day } from '@/utils/basics/dates';
import { intervalDose, pendingInterval, type DueDose } from './dueDoses';
import { dueTimesAround, isLogged, isUnanswered, type DueTime } from './dueTimes';
import type { Medicine } from './medicine';
import { phasesOf, type Phase } from './phases';
import { DAY, dayAt, HOUR, later, midnightOf, minuteOf } from './wallClock';

type Given = { day: Day; time: string | null };

/** The due doses that a dose could answer, in order. A null `likeliest` makes it an extra dose. */
export type Answers = { choices: DueDose[]; likeliest: DueDose | null };

/** Which of the due times on either side of `minute` a dose then was meant for. */
function likelierOf(medicine: Medicine, minute: number, previous?: DueTime, next?: DueTime) {
  // With no later time to take its place, a course's last one is owed for a day.
  const isOwed = previous && (next || minute - previous.minute < DAY);
  const owed = isOwed && isUnanswered(medicine, previous) ? previous : null;
  if (!next) return owed;

  const wait = next.minute - minute;
  const isNextNearer = wait <= (previous ? minute - previous.minute : DAY / 2);
  if (!isNextNearer) return owed;
  if (isLogged(medicine, next)) return null;
  if (!isUnanswered(medicine, next)) return owed;
  return owed && wait > DOSE_WINDOW.hoursBefore * HOUR ? owed : next;
}

/** The choices are the time before, one more from the last 24 hours, and the next. */
function answersAtTime(medicine: Medicine, times: DueTime[], minute: number): Answers {
  const [previous, beforeThat] = times.filter((due) => due.minute <= minute).reverse();
  const next = times.find((due) => due.minute > minute);
  const recent = beforeThat && minute - beforeThat.minute < DAY ? beforeThat : undefined;
  return {
    choices: [recent, previous, next].flatMap((due) =>
      due && !isLogged(medicine, due) ? due : [],
    ),
    likeliest: likelierOf(medicine, minute, previous, next),
  };
}

function answersOnDay(medicine: Medicine, times: DueTime[], day: Day): Answers {
  const choices = times.filter((due) => due.day === day && !isLogged(medicine, due));
  return { choices, likeliest: choices.find((due) => isUnanswered(medicine, due)) ?? null };
}

/** The next dose at intervals, or on a day before the latest, one that was given and not logged. */
function answerAtIntervals({ doses }: Medicine, phases: Phase[], day: Day): DueDose | null {
  const phase = pendingInterval(phases);
  const due = phase && intervalDose(phase);
  if (!due) return null;
  const latest = phase.logged.at(-1);
  if (latest ? day > latest.dateGiven : addInterval(day, phase.step.repeat) > due.day) return due;
  const isForgotten =
    day >= dayAt(phase.start) && phase.logged.every(({ dateGiven }) => dateGiven !== day);
  if (!isForgotten) return null;
  // A Change of amount since then has left no trace but in the doses.
  const before = doses.filter(({ dateGiven }) => dateGiven < day).at(-1);
  const amount = before && phase.logged.includes(before) ? before.dose : due.amount;
  return { ...due, day, amount, answers: later(day, phase.answersFrom) };
}

/** What a dose given at a moment, or at an unknown time of a day, could be the answer to. */
export function answersFor(medicine: Medicine, { day, time }: Given, today: Day): Answers {
  const phases = phasesOf(medicine, today);
  const times = dueTimesAround(medicine.prescription, phases, day);
  const timed = time
    ? answersAtTime(medicine, times, minuteOf({ day, time }))
    : answersOnDay(medicine, times, day);

  // A dose taken as needed is not the first of the step that follows.
  const underWay = phases.find(({ last }) => last >= midnightOf(day));
  const isAhead = timed.likeliest !== null && timed.likeliest.day > day;
  if (underWay?.kind === 'asNeeded' && isAhead) return { ...timed, likeliest: null };

  const atIntervals = answerAtIntervals(medicine, phases, day);
  if (!atIntervals) return timed;
  return { choices: [...timed.choices, atIntervals], likeliest: timed.likeliest ?? atIntervals };
}
