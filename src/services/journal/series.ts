import type { SQLiteBindValue } from 'expo-sqlite';
import type { Day } from '../../utils/basics/dates';
import { groupsOf } from '../../utils/basics/groups';
import { recentDays, toSeries, type Series } from '../../utils/care/series';
import { read, type Db } from '../database/connection';
import { entryTables, plansTable, type Row } from '../database/tables';

const care = entryTables.careRecords;

export const NEWEST_FIRST = 'ORDER BY dateGiven DESC, timeGiven DESC, createdAt DESC, seq DESC';

/** SQL for the records in the series of the row named `outer`. */
export const inSeries = (outer: string) =>
  `careRecords AS peer WHERE peer.dogId = ${outer}.dogId AND peer.seriesKey = ${outer}.seriesKey`;

/** SQL that picks the plans of one dog, or of all that are not archived. It takes the dog's id, or null. */
export const plansOf = (dogId: string | null) =>
  dogId ? 'plans.dogId = ?' : 'plans.dogId IN (SELECT id FROM dogs WHERE archivedOn IS ?)';

/**
 * The series of the plans that `where` picks, leaving out the record `without`. Each costs a few
 * steps along an index, however long its history.
 */
export async function selectSeriesWhere(
  db: Db,
  where: string,
  values: SQLiteBindValue[],
  today: Day,
  without = '',
): Promise<Series[]> {
  const days = recentDays(today);
  const peers = `${inSeries('plans')} AND peer.id <> ?`;
  const plans = await db.getAllAsync<Row & { id: string; seriesKey: string; firstDay: Day }>(
    `SELECT *, (SELECT dateGiven FROM ${peers} ORDER BY dateGiven LIMIT 1) AS firstDay
     FROM plans WHERE ${where} ORDER BY seq`,
    [without, ...values],
  );
  const picked = JSON.stringify(plans.map(({ seq }) => seq));
  const isPicked = 'plans.seq IN (SELECT value FROM json_each(?))';
  const records = await db.getAllAsync<Row & { dogId: string; seriesKey: string }>(
    `SELECT seriesKey, ${care.fields.join()} FROM careRecords WHERE seq IN (
       SELECT (SELECT seq FROM ${peers} AND dateGiven <= ? ${NEWEST_FIRST} LIMIT 1) FROM plans WHERE ${isPicked}
       UNION ALL
       SELECT peer.seq FROM plans CROSS JOIN ${peers} AND dateGiven >= ? AND ${isPicked}
     ) ORDER BY seq`,
    [without, days.to, picked, without, days.from, picked],
  );
  const doses = groupsOf(records, (row) => `${row.dogId} ${row.seriesKey}`);
  return plans.flatMap((row) => {
    const own = doses.get(row.id)?.map(care.fromRow);
    const known = { key: row.seriesKey, plan: plansTable.fromRow(row), firstDay: row.firstDay };
    return own ? toSeries(known, own, days) : [];
  });
}

/** The series of one dog, or of all that are not archived. */
export const selectSeries = (db: Db, dogId: string | null, today: Day, without?: string) =>
  selectSeriesWhere(db, plansOf(dogId), [dogId], today, without);

export const readSeries = (dogId: string, today: Day) =>
  read((db) => selectSeries(db, dogId, today));
