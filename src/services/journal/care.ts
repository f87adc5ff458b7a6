import { SUGGESTIONS } from '@/config/limits';
import { announce } from '@/services/changes';
import { read, write } from '@/services/database/connection';
import type { Db } from '@/services/database/statements';
import { entryTables, marksTable, WITHIN, within } from '@/services/database/tables';
import { groupsOf } from '@/utils/basics/collections';
import { Refusal } from '@/utils/basics/refusal';
import { dueOf, isDose, type CareRecord } from '@/utils/model/care';
import { seriesKey } from '@/utils/model/careKind';
import { putPhotos, type PhotoChange } from './photos';
import { selectCare, settleSeries } from './series';

const { careRecords } = entryTables;

/** Most recent first. */
export async function selectClinics(db: Db): Promise<string[]> {
  const rows = await db.getAllAsync<{ name: string }>(
    `SELECT clinic AS name FROM careRecords WHERE clinic > ''
     GROUP BY clinic ORDER BY max(dateGiven) DESC LIMIT ?`,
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
  if (!answers || !dueOf(answers).time) return;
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

export async function deleteRecord(id: string): Promise<void> {
  const hadPhotos = await write(['careRecords'], async (db) => {
    const [record] = await careRecords.select(db, 'WHERE id = ?', id);
    const photos = await db.getAllAsync('DELETE FROM photos WHERE recordId = ? RETURNING id', [id]);
    await db.runAsync('DELETE FROM careRecords WHERE id = ?', [id]);
    if (record && !isDose(record)) await settleSeries(db, record);
    return photos.length > 0;
  });
  if (hadPhotos) announce(['photos']);
}
