import { SUGGESTIONS } from '@/config/limits';
import { announce } from '@/services/changes';
import { writeAsking } from '@/services/database/asking';
import { read } from '@/services/database/connection';
import { entryTables, marksTable, within, WITHIN, type Db } from '@/services/database/tables';
import { currentDay } from '@/services/device/clock';
import { groupsOf } from '@/utils/basics/collections';
import { Refusal } from '@/utils/basics/refusal';
import { endedReminder, type Series } from '@/utils/care/reminder';
import { dueOf, isDose, type Care, type CareRecord, type Dose } from '@/utils/model/care';
import { seriesKey } from '@/utils/model/careKind';
import { putPhotos, type PhotoChange } from './photos';
import { renameSeries, selectCare, selectSeriesOf, settleSeries } from './series';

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
  const day = within(dogId, { from: dateGiven, to: dateGiven });
  const others = await read((db) => careRecords.select(db, `${WITHIN} AND id <> ?`, ...day, id));
  return others.some((other) => seriesKey(other) === seriesKey(record));
}

async function checkUnanswered(db: Db, { id, prescriptionId, answers }: CareRecord) {
  // At intervals, an early dose can make the next fall due on the day that it answered.
  if (!answers || !dueOf(answers).time) return;
  const rival = 'WHERE prescriptionId = ? AND answers = ? AND id <> ?';
  const [other] = await careRecords.select(db, rival, prescriptionId, answers, id);
  if (other) throw new Refusal('Another dose is already logged for that time.');
}

const NAMESAKES =
  'WHERE dogId = ? AND type = ? AND seriesKey = ? AND prescriptionId IS NULL AND id <> ?';

/** The other records of an "other" vaccine, or the other single doses, that have this one's name. */
const selectNamesakes = async <T extends CareRecord>(db: Db, record: T) =>
  (await careRecords.select(
    db,
    NAMESAKES,
    record.dogId,
    record.type,
    seriesKey(record),
    record.id,
  )) as T[];

export const readNamesakes = (record: CareRecord) => read((db) => selectNamesakes(db, record));

async function renameAll(db: Db, from: CareRecord, to: CareRecord) {
  if (isDose(from) && isDose(to)) {
    const renamed = (dose: Dose) => ({ ...dose, product: to.product });
    await careRecords.save(db, (await selectNamesakes(db, from)).map(renamed));
  } else if (!isDose(from) && !isDose(to))
    await renameSeries(db, from, await selectNamesakes(db, from), to);
}

/** Is given the latest record of a series whose reminder would end. */
type ConfirmEnding = (care: Care) => Promise<boolean>;

const unasked: ConfirmEnding = async () => true;

/** Notes the reminders that a write may end. Call what it returns once that is made, to ask about any that did. */
async function watchReminders(db: Db, stored: CareRecord | undefined, saved?: CareRecord) {
  const watched = [stored, saved].flatMap((record) => (record && !isDose(record) ? record : []));
  async function selectAll() {
    const all: Series[] = [];
    for (const care of watched) all.push(...(await selectSeriesOf(db, care, currentDay())));
    return all;
  }
  const before = await selectAll();
  return async (ask: (care: Care) => void) => {
    const ended = endedReminder(before, await selectAll(), saved && watched.at(-1));
    if (ended) ask(ended);
  };
}

/** With `renamesAll`, the records that shared its name take its new one. Null if the owner backed out. */
export const saveRecord = (
  record: CareRecord,
  photos?: PhotoChange,
  renamesAll = false,
  confirm = unasked,
) =>
  writeAsking(photos ? ['careRecords', 'photos'] : ['careRecords'], confirm, async (db, ask) => {
    const before = await careRecords.get(db, record.id);
    const checkReminders = await watchReminders(db, before, record);
    await checkUnanswered(db, record);
    if (before && renamesAll) await renameAll(db, before, record);
    await careRecords.save(db, record);
    if (photos) await putPhotos(db, record, photos);
    if (!isDose(record)) await settleSeries(db, record);
    if (before && !isDose(before) && seriesKey(before) !== seriesKey(record))
      await settleSeries(db, before);
    await checkReminders(ask);
  });

/**
 * Resolves to whether that moved a suggested reminder, as the loss of a first dose can. Null if the
 * owner backed out.
 */
export async function deleteRecord(id: string, confirm = unasked): Promise<boolean | null> {
  const deleted = await writeAsking(['careRecords'], confirm, async (db, ask) => {
    const record = await careRecords.get(db, id);
    const checkReminders = await watchReminders(db, record);
    const photos = await db.getAllAsync('DELETE FROM photos WHERE recordId = ? RETURNING id', [id]);
    await careRecords.remove(db, id);
    const hasMoved = !!record && !isDose(record) && (await settleSeries(db, record));
    await checkReminders(ask);
    return { hadPhotos: photos.length > 0, hasMoved };
  });
  if (deleted?.hadPhotos) announce(['photos']);
  return deleted && deleted.hasMoved;
}
