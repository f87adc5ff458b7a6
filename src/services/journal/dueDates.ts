import type { Day } from '../../utils/basics/dates';
import { recentDays } from '../../utils/care/series';
import { rulesOf, schedule } from '../../utils/care/intervals';
import { seriesKey } from '../../utils/model/careKind';
import type { Db } from '../database/connection';
import { entryTables, plansTable, type Row } from '../database/tables';
import { currentDay } from '../device/clock';
import { inSeries, NEWEST_FIRST } from './series';

const care = entryTables.careRecords;

export const IN_SERIES = 'WHERE dogId = ? AND seriesKey = ?';

/**
 * Works out again the next-due dates in a series that the owner has not set, and removes the plan
 * of one that has no records left. Only a vaccine's dates depend on its other doses, so otherwise
 * the latest is enough, unless `whole` says that something has changed for all of them.
 */
export async function reschedule(db: Db, dogId: string, key: string, whole = false) {
  const row = await db.getFirstAsync<Row & { birthDate: Day | null; firstDay: Day | null }>(
    `SELECT *, (SELECT birthDate FROM dogs WHERE id = plans.dogId) AS birthDate,
       (SELECT min(dateGiven) FROM ${inSeries('plans')}) AS firstDay
     FROM plans ${IN_SERIES}`,
    [dogId, key],
  );
  if (!row?.firstDay)
    return void (await db.runAsync(`DELETE FROM plans ${IN_SERIES}`, [dogId, key]));

  const plan = plansTable.fromRow(row);
  const records = await (whole || plan.type === 'vaccine'
    ? care.select(db, IN_SERIES, dogId, key)
    : care.select(
        db,
        `${IN_SERIES} AND dateGiven <= ? ${NEWEST_FIRST} LIMIT 1`,
        dogId,
        key,
        recentDays(currentDay()).to,
      ));
  const changed = records.flatMap((before) => {
    const after = schedule(before, plan, row);
    return after.nextDue === before.nextDue ? [] : after;
  });
  await care.save(db, changed);
}

/** After a change of birth date, for the care whose intervals go by age. */
export async function rescheduleCare(db: Db, dogId: string): Promise<void> {
  for (const plan of await plansTable.select(db, 'WHERE dogId = ?', dogId)) {
    if (rulesOf(plan).length > 0) await reschedule(db, dogId, seriesKey(plan), true);
  }
}
