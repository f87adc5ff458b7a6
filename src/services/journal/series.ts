import type { Day } from '../../utils/dates';
import { groupsOf } from '../../utils/groups';
import { recentDays, toSeries, type Series } from '../../utils/plans';
import { read, type Db } from '../database/connection';
import { entryTables, plansTable, type Row } from '../database/tables';

const care = entryTables.careRecords;

export const NEWEST_FIRST = 'ORDER BY dateGiven DESC, timeGiven DESC, createdAt DESC, seq DESC';

/** SQL for the records in the series of the row named `outer`. */
export const inSeries = (outer: string) =>
  `careRecords AS peer WHERE peer.dogId = ${outer}.dogId AND peer.seriesKey = ${outer}.seriesKey`;

/** `key` narrows to one series, and `without` names a record to leave out. */
type Narrowing = { key?: string; without?: string };

/**
 * The series of one dog, or of all that are not archived. Each costs a few steps along an index,
 * however long its history.
 */
export async function selectSeries(
  db: Db,
  dogId: string | null,
  today: Day,
  { key, without = '' }: Narrowing = {},
): Promise<Series[]> {
  const days = recentDays(today);
  const scope = [
    dogId ? 'plans.dogId = ?' : 'plans.dogId IN (SELECT id FROM dogs WHERE archivedOn IS NULL)',
    ...(key ? ['plans.seriesKey = ?'] : []),
  ].join(' AND ');
  const scoped = [dogId ?? [], key ?? []].flat();
  const peers = `${inSeries('plans')} AND peer.id <> ?`;

  const plans = await db.getAllAsync<Row & { id: string; seriesKey: string; firstDay: Day }>(
    `SELECT *, (SELECT min(dateGiven) FROM ${inSeries('plans')} ${without && 'AND peer.id <> ?'}) AS firstDay
     FROM plans WHERE ${scope} ORDER BY seq`,
    without ? [without, ...scoped] : scoped,
  );
  const records = await db.getAllAsync<Row & { dogId: string; seriesKey: string }>(
    `SELECT seriesKey, ${care.fields.join()} FROM careRecords WHERE seq IN (
       SELECT (SELECT seq FROM ${peers} AND dateGiven <= ? ${NEWEST_FIRST} LIMIT 1) FROM plans WHERE ${scope}
       UNION ALL
       SELECT peer.seq FROM plans CROSS JOIN ${peers} AND dateGiven >= ? AND ${scope}
     ) ORDER BY seq`,
    [without, days.to, ...scoped, without, days.from, ...scoped],
  );
  const doses = groupsOf(records, (row) => `${row.dogId} ${row.seriesKey}`);
  return plans.flatMap((row) => {
    const own = doses.get(row.id)?.map(care.fromRow);
    const known = { key: row.seriesKey, plan: plansTable.fromRow(row), firstDay: row.firstDay };
    return own ? toSeries(known, own, days) : [];
  });
}

export const readSeries = (dogId: string, today: Day) =>
  read((db) => selectSeries(db, dogId, today));
