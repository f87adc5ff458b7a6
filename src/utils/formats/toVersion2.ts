import { groupsOf } from '@/utils/basics/collections';
import { addDays, type Day } from '@/utils/basics/dates';
import * as v2 from './rulesOfVersion2';
import { seriesKeyV1, type CareRecordV1 } from './version1';
import type { PlanV2 } from './version2';

export type GivenV1 = Omit<CareRecordV1, 'dose' | 'lot' | 'clinic' | 'notes'>;

const lastOf = (doses: GivenV1[]) =>
  doses.reduce((last, dose) => (v2.byTimeGiven(last, dose) > 0 ? last : dose));

/** Passes over a dose that a wrong clock dated ahead, unless there is no other. */
function latestOf(doses: GivenV1[], today: Day) {
  const likely = doses.filter(({ dateGiven }) => !v2.isMisdated(dateGiven, today));
  return lastOf(likely.length > 0 ? likely : doses);
}

/**
 * The record whose reminder the series goes on with. Version 2 joins spellings that version 1 kept
 * apart, and one of them that was running wins over a later one that wasn't.
 */
function remindingOf(doses: GivenV1[], today: Day): GivenV1 {
  const running = [...groupsOf(doses, seriesKeyV1).values()]
    .map(lastOf)
    .filter(({ nextDue }) => nextDue);
  return running.length > 0 ? latestOf(running, today) : lastOf(doses);
}

/** When the joined series is due: on the running reminder's date or, if the last dose is later, an interval after that dose. */
function joinedReminder(reminding: GivenV1, latest: GivenV1): Day {
  if (reminding.nextDue && reminding.nextDue > latest.dateGiven) return reminding.nextDue;
  return v2.dayAfter(latest, reminding.repeat) ?? addDays(latest.dateGiven, 1);
}

/** Takes the records of what is one series in version 2. Gives its plan, and what changes in each. */
export function seriesToVersion2(doses: GivenV1[], birthDate: Day | null, today: Day) {
  const [latest, reminding] = [latestOf(doses, today), remindingOf(doses, today)];
  const isOvertaken = reminding !== latest && !v2.isMisdated(reminding.dateGiven, today);
  const repeat = reminding.repeatOverridden ? reminding.repeat : null;
  const firstDay = doses.reduce((day, { dateGiven }) => (dateGiven < day ? dateGiven : day), '~');
  const background = { birthDate, firstDay };

  const changes = doses.map((old) => {
    const inCourse = (old.repeatOverridden && v2.isCourseInterval(old, old.repeat)) || null;
    // A date that came from another interval of the owner's stays theirs.
    const nextDueOverridden =
      old.nextDueOverridden ||
      (old.repeatOverridden && (!repeat || JSON.stringify(old.repeat) !== JSON.stringify(repeat)));
    const given = { ...old, inCourse };
    const isLimited =
      !nextDueOverridden &&
      !old.repeatOverridden &&
      v2.isRabies(given) &&
      v2.isPuppy(given, background);
    return {
      id: old.id,
      inCourse,
      nextDueOverridden,
      nextDue: isLimited ? v2.dayAfter(old, v2.YEARLY) : old.nextDue,
    };
  });

  const { dogId, type, subtype, product } = reminding;
  const isMedication = type === 'medication';
  const isRunning = reminding.nextDue !== null;
  const couldRepeat =
    (repeat ?? v2.suggestedInterval({ ...latest, inCourse: null }, background)) !== null;
  const plan: PlanV2 = {
    dogId,
    type,
    subtype,
    product: isMedication || subtype === 'other' ? product : null,
    repeat,
    movedTo: isOvertaken ? joinedReminder(reminding, latest) : null,
    movedOn: isOvertaken ? latest.dateGiven : null,
    stopped: !isRunning && couldRepeat,
    rhythm: isMedication && repeat ? 'interval' : null,
    times: [],
    lastDay: null,
    finished: isMedication && isRunning ? false : null,
  };
  return { plan, changes };
}
