import { addDays, type Day } from '@/utils/basics/dates';
import { groupsOf } from '@/utils/basics/groups';
import { byTimeGiven, isMisdated } from '@/utils/model/doseOrder';
import { seriesKeyV1, type CareRecordV1 } from '@/utils/model/version1';
import type { PlanV2 } from '@/utils/model/version2';
import {
  dayAfter,
  isCourseInterval,
  isPuppy,
  isRabies,
  suggestedInterval,
  YEARLY,
} from './rulesOfVersion2';

export type GivenV1 = Omit<CareRecordV1, 'dose' | 'lot' | 'clinic' | 'notes'>;

const lastOf = (doses: GivenV1[]) =>
  doses.reduce((last, dose) => (byTimeGiven(last, dose) > 0 ? last : dose));

/** Passes over a dose that a wrong clock dated ahead, unless there is no other. */
function latestOf(doses: GivenV1[], today: Day) {
  const likely = doses.filter(({ dateGiven }) => !isMisdated(dateGiven, today));
  return lastOf(likely.length > 0 ? likely : doses);
}

/**
 * The record whose reminder the series goes on with. Version 2 joins spellings that version 1 kept
 * apart, and one of them that was running wins over a later one that wasn't.
 */
function leaderOf(doses: GivenV1[], today: Day): GivenV1 {
  const running = [...groupsOf(doses, seriesKeyV1).values()]
    .map(lastOf)
    .filter(({ nextDue }) => nextDue);
  return running.length > 0 ? latestOf(running, today) : lastOf(doses);
}

/** The leader's date. A reminder has to follow the last dose, so one that doesn't is counted from it. */
function joinedReminder(leader: GivenV1, latest: GivenV1): Day {
  if (leader.nextDue && leader.nextDue > latest.dateGiven) return leader.nextDue;
  return dayAfter(latest, leader.repeat) ?? addDays(latest.dateGiven, 1);
}

/** Takes the records of what is one series in version 2. Gives its plan, and what changes in each. */
export function seriesToVersion2(doses: GivenV1[], birthDate: Day | null, today: Day) {
  const [latest, leader] = [latestOf(doses, today), leaderOf(doses, today)];
  const isOvertaken = leader !== latest && !isMisdated(leader.dateGiven, today);
  const repeat = leader.repeatOverridden ? leader.repeat : null;
  const firstDay = doses.reduce((day, { dateGiven }) => (dateGiven < day ? dateGiven : day), '~');
  const background = { birthDate, firstDay };

  const changes = doses.map((old) => {
    const inCourse = (old.repeatOverridden && isCourseInterval(old, old.repeat)) || null;
    // A date that came from another interval of the owner's stays theirs.
    const nextDueOverridden =
      old.nextDueOverridden ||
      (old.repeatOverridden && (!repeat || JSON.stringify(old.repeat) !== JSON.stringify(repeat)));
    const given = { ...old, inCourse };
    const isLimited =
      !nextDueOverridden && !old.repeatOverridden && isRabies(given) && isPuppy(given, background);
    return {
      id: old.id,
      inCourse,
      nextDueOverridden,
      nextDue: isLimited ? dayAfter(old, YEARLY) : old.nextDue,
    };
  });

  const { dogId, type, subtype, product } = leader;
  const isMedication = type === 'medication';
  const isRunning = leader.nextDue !== null;
  const couldRepeat =
    (repeat ?? suggestedInterval({ ...latest, inCourse: null }, background)) !== null;
  const plan: PlanV2 = {
    dogId,
    type,
    subtype,
    product: isMedication || subtype === 'other' ? product : null,
    repeat,
    movedTo: isOvertaken ? joinedReminder(leader, latest) : null,
    movedOn: isOvertaken ? latest.dateGiven : null,
    stopped: !isRunning && couldRepeat,
    rhythm: isMedication && repeat ? 'interval' : null,
    times: [],
    lastDay: null,
    finished: isMedication && isRunning ? false : null,
  };
  return { plan, changes };
}
