import { FINE } from '../../config/choices';
import { PAGE_SIZE } from '../../config/limits';
import type { Day } from '../../utils/basics/dates';
import { recentDays } from '../../utils/care/series';
import type { CheckIn, Dog } from '../../utils/model/records';
import { read } from '../database/connection';
import { currentDay } from '../device/clock';
import { newIdentity } from '../device/identity';
import { selectCheckIns } from './checkIns';
import { deleteEntries, saveEntries } from './dailyEntries';
import { inSeries, NEWEST_FIRST, plansOf, selectSeriesWhere } from './series';

/**
 * A day before which a plan's reminder can't be: empty where only `dueOf` can tell, and null where
 * it has none. It only spares Home the reading of series that it would not show.
 */
const EARLIEST = `(
  SELECT CASE
    WHEN dateGiven > ? THEN ''
    WHEN stopped OR finished OR lastDay < ? OR rhythm IN ('once', 'asNeeded') THEN NULL
    WHEN plans.type = 'medication' AND finished IS NULL THEN NULL
    WHEN rhythm = 'daily' THEN ''
    ELSE coalesce(movedTo, nextDue, '')
  END FROM ${inSeries('plans')} ${NEWEST_FIRST} LIMIT 1)`;

/**
 * Today's check-ins, every series that may be due by today, and the `ahead` soonest after it, for
 * one dog or for all.
 */
export const readHome = (dogId: string | null, today: Day, ahead = PAGE_SIZE) =>
  read(async (db) => ({
    series: await selectSeriesWhere(
      db,
      `seq IN (
         WITH dated AS MATERIALIZED (SELECT seq, ${EARLIEST} AS day FROM plans WHERE ${plansOf(dogId)})
         SELECT seq FROM dated WHERE day <= ? UNION ALL
         SELECT seq FROM (SELECT seq FROM dated WHERE day > ? ORDER BY day, seq LIMIT ?))`,
      [recentDays(today).to, today, dogId, today, today, ahead],
      today,
    ),
    checkIns: await selectCheckIns(db, dogId, today),
  }));

/** Checks in each of `dogs` that has no check-in today, and gives the way to undo it. */
export async function checkInAllFine(dogs: Dog[]) {
  const date = currentDay();
  const done = new Set(
    (await read((db) => selectCheckIns(db, null, date))).map(({ dogId }) => dogId),
  );
  const checkIns = dogs
    .filter(({ id }) => !done.has(id))
    .map((dog): CheckIn => ({ id: newIdentity().id, dogId: dog.id, date, ...FINE, note: null }));
  await saveEntries('checkIns', checkIns);
  const ids = checkIns.map(({ id }) => id);
  return { count: ids.length, undo: () => deleteEntries('checkIns', ids) };
}
