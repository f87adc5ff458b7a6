import { groupsOf } from '../basics/groups';
import { blankPlan, laterDose } from './series';
import type { CareRecord, Plan } from '../model/care';
import type { Dog } from '../model/records';
import type { CareRecordV1 } from '../model/version1';
import { isCourseInterval, schedule, suggestedInterval } from './intervals';
import { needsName, seriesId } from '../model/careKind';
import { tidy } from '../basics/text';

// The one way from version 1 to version 2, for databases and backups alike.

type Doses = [CareRecordV1, ...CareRecordV1[]];

/**
 * The record whose interval the series goes on at: its latest. Where the wider name rule joins a
 * running series to a later dose that was saved with no interval, it is the running one's.
 */
function leadingRecord(doses: Doses): CareRecordV1 {
  const latest = doses.reduce(laterDose);
  if (!needsName(latest) || latest.repeatOverridden || latest.nextDueOverridden) return latest;
  const spellings = groupsOf(doses, ({ product }) =>
    tidy(product ?? '')
      .normalize('NFC')
      .toLowerCase(),
  );
  const running = [...spellings.values()]
    .map((spelling) => spelling.reduce(laterDose))
    .filter(({ repeat, nextDue }) => repeat && nextDue);
  return running.length > 0 ? running.reduce(laterDose) : latest;
}

function upgradeSeries(doses: Doses, birthDate: string | null) {
  const latest = doses.reduce(laterDose);
  const leader = leadingRecord(doses);
  const repeat = leader.repeatOverridden ? leader.repeat : null;
  const plan: Plan = { ...blankPlan(leader), repeat };
  const firstDay = doses.reduce((day, { dateGiven }) => (dateGiven < day ? dateGiven : day), '~');
  const background = { birthDate, firstDay };

  const records = doses.map((old) => {
    const { repeat: ownRepeat, repeatOverridden, ...kept } = old;
    const record: CareRecord = {
      ...kept,
      timeGiven: null,
      inCourse: (repeatOverridden && isCourseInterval(old, ownRepeat)) || null,
      // A date that came from another interval of the owner's stays theirs.
      nextDueOverridden:
        !!old.nextDueOverridden ||
        (!!repeatOverridden && (!repeat || JSON.stringify(ownRepeat) !== JSON.stringify(repeat))),
    };
    const isPuppyRabies =
      !repeatOverridden && suggestedInterval(record, background).basis === 'limit';
    if (isPuppyRabies) return schedule(record, blankPlan(record), background);
    return old === latest && old !== leader ? schedule(record, plan, background) : record;
  });

  if (leader.nextDue === null) {
    plan.stopped = !!(
      repeat ?? suggestedInterval({ ...latest, inCourse: null }, background).repeat
    );
  }
  if (plan.type === 'medication') {
    plan.rhythm = repeat && 'interval';
    plan.finished = leader.nextDue === null ? null : false;
  }
  return { plan, records };
}

/** Takes care records in their order of entry, and gives them back in it, with a plan for each series. */
export function upgradeCare(dogs: Pick<Dog, 'id' | 'birthDate'>[], care: CareRecordV1[]) {
  const birthDates = new Map(dogs.map(({ id, birthDate }) => [id, birthDate]));
  const upgraded = new Map<string, CareRecord>();
  const plans: Plan[] = [];
  for (const doses of groupsOf(care, seriesId).values()) {
    const { plan, records } = upgradeSeries(doses, birthDates.get(doses[0].dogId) ?? null);
    plans.push(plan);
    for (const record of records) upgraded.set(record.id, record);
  }
  return { careRecords: care.flatMap(({ id }) => upgraded.get(id) ?? []), plans };
}
