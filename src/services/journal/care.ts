import { isDue } from '../../utils/due';
import type { CareRecord } from '../../utils/records';
import { schedule } from '../../utils/schedule';
import { seriesKey } from '../../utils/series';
import { read, write, type Db } from '../database/connection';
import { entryTables, type Row } from '../database/tables';

const care = entryTables.careRecords;

/** SQL for the `seq` of the latest record in the series of the row named `outer`. */
export const latestInSeries = (outer: string) => `(
  SELECT seq FROM careRecords AS peer
  WHERE peer.dogId = ${outer}.dogId AND peer.seriesKey = ${outer}.seriesKey
  ORDER BY dateGiven DESC, createdAt DESC, seq DESC LIMIT 1)`;

/**
 * The latest record of each series, of one dog or of all, soonest due first. The query hops along
 * the index from one series to the next, so its cost does not grow with the history.
 */
export const selectLatestCare = (db: Db, dogId: string | null) =>
  care.select(
    db,
    `WHERE seq IN (
       WITH RECURSIVE series (dogId, seriesKey) AS (
         SELECT id, '' FROM dogs ${dogId ? 'WHERE id = ?' : ''}
         UNION ALL
         SELECT dogId, (SELECT min(seriesKey) FROM careRecords AS later
                        WHERE later.dogId = series.dogId AND later.seriesKey > series.seriesKey)
         FROM series WHERE seriesKey IS NOT NULL
       )
       SELECT ${latestInSeries('series')} FROM series
     ) ORDER BY nextDue NULLS LAST, seq`,
    ...(dogId ? [dogId] : []),
  );

export const selectDue = async (db: Db, dogId: string | null) =>
  (await selectLatestCare(db, dogId)).filter(isDue);

/** A dog's latest records and all of its vaccines, newest first: what the care form and the card need. */
export const selectCareOverview = async (db: Db, dogId: string) => ({
  latest: await selectLatestCare(db, dogId),
  vaccines: await care.select(
    db,
    "WHERE dogId = ? AND type = 'vaccine' ORDER BY position DESC",
    dogId,
  ),
});

export const readCareOverview = (dogId: string) => read((db) => selectCareOverview(db, dogId));

/** Works out again each default interval and its due date, in one series of a dog or in all. */
export async function rescheduleCare(db: Db, dogId: string, key?: string): Promise<void> {
  const rows = await db.getAllAsync<Row & { birthDate: string | null; firstDose: string }>(
    `SELECT *, (SELECT birthDate FROM dogs WHERE id = record.dogId) AS birthDate,
       (SELECT min(dateGiven) FROM careRecords
        WHERE dogId = record.dogId AND seriesKey = record.seriesKey) AS firstDose
     FROM careRecords AS record
     WHERE dogId = ? ${key ? 'AND seriesKey = ?' : ''} AND NOT repeatOverridden`,
    key ? [dogId, key] : [dogId],
  );
  for (const row of rows) {
    const before = care.fromRow(row);
    const after = schedule(before, row);
    if (JSON.stringify(after) !== JSON.stringify(before)) await care.save(db, after);
  }
}

export const saveCare = (record: CareRecord) =>
  write(['careRecords'], async (db) => {
    const before = await care.select(db, 'WHERE id = ?', record.id);
    // This settles a record with the owner's own interval. A default one depends on its series.
    await care.save(db, schedule(record, { birthDate: null, firstDose: null }));
    for (const key of new Set([record, ...before].map(seriesKey))) {
      await rescheduleCare(db, record.dogId, key);
    }
  });

export const deleteCare = (record: CareRecord) =>
  write(['careRecords'], async (db) => {
    await db.runAsync('DELETE FROM careRecords WHERE id = ?', [record.id]);
    await rescheduleCare(db, record.dogId, seriesKey(record));
  });

/** Clears the next-due date of a series' latest record. No older record takes over. */
export const stopReminding = (latest: CareRecord) =>
  write(['careRecords'], (db) =>
    db.runAsync('UPDATE careRecords SET nextDue = NULL, nextDueOverridden = 1 WHERE id = ?', [
      latest.id,
    ]),
  );
