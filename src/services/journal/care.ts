import { SUGGESTIONS } from '@/config/limits';
import { read, write, type Db } from '@/services/database/connection';
import { entryTables, marksTable, WITHIN, within } from '@/services/database/tables';
import { timeOf } from '@/utils/basics/dates';
import { groupsOf } from '@/utils/basics/groups';
import { Refusal } from '@/utils/basics/refusal';
import { isDose, type CareRecord } from '@/utils/model/care';
import { seriesKey } from '@/utils/model/careKind';
import { putPhotos, type PhotoChange } from './photos';
import { selectCare, settleSeries } from './series';

const { careRecords } = entryTables;

/** Most recent first. The query hops along the index from one clinic to the next. */
export async function selectClinics(db: Db): Promise<string[]> {
  const rows = await db.getAllAsync<{ name: string }>(
    `WITH RECURSIVE clinics (name) AS (
       SELECT '' UNION ALL
       SELECT (SELECT min(clinic) FROM careRecords WHERE clinic > name) FROM clinics WHERE name IS NOT NULL
     )
     SELECT name FROM clinics WHERE name > ''
     ORDER BY (SELECT max(dateGiven) FROM careRecords WHERE clinic = name) DESC LIMIT ?`,
    [SUGGESTIONS * 10],
  );
  return rows.map(({ name }) => name);
}

/** What the care form needs, leaving out the record being edited. */
export const readCareHistory = (dogId: string, storedId = '') =>
  read(async (db) => {
    const [records, marks, clinics] = await Promise.all([
      selectCare(db, 'dogId = ? AND id <> ? ORDER BY seriesKey', dogId, storedId),
      marksTable.select(db, 'WHERE dogId = ?', dogId),
      selectClinics(db),
    ]);
    return {
      records: groupsOf(records, seriesKey),
      marks: new Map(marks.map((one) => [seriesKey(one), one])),
      clinics,
    };
  });

/** Whether the same care, or a medication of the same name, has another record on this one's day. */
export async function readIsSecond(record: CareRecord): Promise<boolean> {
  const { id, dogId, dateGiven } = record;
  const others = await read((db) =>
    careRecords.select(
      db,
      `${WITHIN} AND id <> ?`,
      ...within(dogId, { from: dateGiven, to: dateGiven }),
      id,
    ),
  );
  return others.some((other) => seriesKey(other) === seriesKey(record));
}

async function checkUnanswered(db: Db, { id, prescriptionId, answers }: CareRecord) {
  // At intervals, an early dose can make the next fall due on the day that it answered.
  if (!answers || !timeOf(answers)) return;
  const [other] = await careRecords.select(
    db,
    'WHERE prescriptionId = ? AND answers = ? AND id <> ?',
    prescriptionId,
    answers,
    id,
  );
  if (other) throw new Refusal('Another dose is already logged for that time.');
}

export const saveRecord = (record: CareRecord, photos?: PhotoChange) =>
  write(photos ? ['careRecords', 'photos'] : ['careRecords'], async (db) => {
    const [before] = await careRecords.select(db, 'WHERE id = ?', record.id);
    await checkUnanswered(db, record);
    await careRecords.save(db, record);
    if (photos) await putPhotos(db, record, photos);
    if (!isDose(record)) await settleSeries(db, record);
    if (before && !isDose(before) && seriesKey(before) !== seriesKey(record))
      await settleSeries(db, before);
  });

export const deleteRecord = (id: string) =>
  write(['careRecords', 'photos'], async (db) => {
    const [record] = await careRecords.select(db, 'WHERE id = ?', id);
    await db.runAsync('DELETE FROM careRecords WHERE id = ?', [id]);
    if (record && !isDose(record)) await settleSeries(db, record);
  });
