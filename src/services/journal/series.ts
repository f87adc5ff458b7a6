import type { SQLiteBindValue } from 'expo-sqlite';
import { dogsTable, entryTables, marksTable, type Db } from '@/services/database/tables';
import { groupsOf } from '@/utils/basics/collections';
import type { Day } from '@/utils/basics/dates';
import { backgroundOf, keepingDate, rulesOf, withSuggestedDates } from '@/utils/care/intervals';
import { toSeries, type Series } from '@/utils/care/reminder';
import { byTimeGiven, lastLikelyDay, NO_MARKS, type Care, type Marks } from '@/utils/model/care';
import { needsName, seriesId, seriesKey } from '@/utils/model/careKind';

const { careRecords } = entryTables;

export const LATEST = 'ORDER BY dateGiven DESC, timeGiven DESC, createdAt DESC, seq DESC LIMIT 1';

/** The index of series leaves medication out, and SQLite uses it only for a query that does too. */
const IS_CARE = "type <> 'medication'";

export const selectCare = async (db: Db, where: string, ...values: SQLiteBindValue[]) =>
  (await careRecords.select(db, `WHERE ${IS_CARE} AND ${where}`, ...values)) as Care[];

export const selectDosesOf = (db: Db, care: Care) =>
  selectCare(db, 'dogId = ? AND seriesKey = ? ORDER BY seq', care.dogId, seriesKey(care));

export const OF_DOGS = 'dogId IN (SELECT value FROM json_each(?))';

/** Each series of these dogs, read as its last record and the last that is not misdated. No new dose changes their order. */
export async function selectSeries(db: Db, dogIds: string[], today: Day): Promise<Series[]> {
  const dogs = JSON.stringify(dogIds);
  const [records, allMarks] = await Promise.all([
    selectCare(
      db,
      `seq IN (
         SELECT (SELECT seq FROM careRecords WHERE ${IS_CARE} AND dogId = dog AND seriesKey = name
                 AND dateGiven <= lastDay.value ${LATEST})
         FROM (SELECT DISTINCT dogId AS dog, seriesKey AS name FROM careRecords WHERE ${IS_CARE} AND ${OF_DOGS}),
           json_each(?) AS lastDay
       ) ORDER BY (SELECT seq FROM dogs WHERE id = dogId), seriesKey, seq`,
      dogs,
      JSON.stringify([lastLikelyDay(today), '~']),
    ),
    marksTable.select(db, `WHERE ${OF_DOGS}`, dogs),
  ]);
  const marks = new Map(allMarks.map((one) => [seriesId(one), one]));
  return Array.from(groupsOf(records, seriesId), ([id, doses]) =>
    toSeries(doses, marks.get(id) ?? NO_MARKS, today),
  );
}

/** The series that `care` is or was in, unless that has no record. One that is misdated is passed over. */
export async function selectSeriesOf(db: Db, care: Care, today: Day): Promise<Series[]> {
  const ofSeries = `dogId = ? AND seriesKey = ? AND dateGiven <= ? ${LATEST}`;
  const [latest] = await selectCare(
    db,
    ofSeries,
    care.dogId,
    seriesKey(care),
    lastLikelyDay(today),
  );
  const marks = latest && (await marksTable.get(db, seriesId(care)));
  return latest ? [toSeries([latest], marks ?? NO_MARKS, today)] : [];
}

export async function putMarks(db: Db, care: Care, { moved, stoppedAfter }: Marks) {
  const { dogId, type, subtype } = care;
  if (!moved && !stoppedAfter) return marksTable.remove(db, seriesId(care));
  const product = needsName(care) ? care.product : null;
  await marksTable.save(db, { dogId, type, subtype, product, moved, stoppedAfter });
}

/** Resolves to whether a reminder moved, which is when a series' latest record got another date. */
async function putSuggestedDates(db: Db, dogId: string, records: Care[]): Promise<boolean> {
  const birthDate = await selectBirthDate(db, dogId);
  let hasMoved = false;
  for (const doses of groupsOf(records.sort(byTimeGiven), seriesKey).values()) {
    const changed = withSuggestedDates(doses, birthDate).filter(
      ({ nextDue }, index) => nextDue !== doses[index]?.nextDue,
    );
    hasMoved ||= changed.at(-1)?.id === doses.at(-1)?.id;
    await careRecords.save(db, changed);
  }
  return hasMoved;
}

export const selectBirthDate = async (db: Db, dogId: string) =>
  (await dogsTable.get(db, dogId))?.birthDate ?? null;

/** After a change of birth date, for the care whose suggested dates go by age. */
export const suggestDatesAgain = async (db: Db, dogId: string) =>
  putSuggestedDates(db, dogId, await selectCare(db, 'dogId = ?', dogId));

/** After `care` has joined or left its series, whose first dose may now be another. Marks end with the series. */
export async function settleSeries(db: Db, care: Care): Promise<boolean> {
  await db.runAsync(
    `DELETE FROM marks WHERE id = ? AND NOT EXISTS (
       SELECT 1 FROM careRecords WHERE ${IS_CARE} AND dogId = ? AND seriesKey = ?)`,
    [seriesId(care), care.dogId, seriesKey(care)],
  );
  const goesByFirst = rulesOf(care).some(({ firstDoseOnly }) => firstDoseOnly);
  return goesByFirst && putSuggestedDates(db, care.dogId, await selectDosesOf(db, care));
}

/** Makes `namesakes` the vaccine that `to` is, before `to` is saved. A join drops both series' marks. */
export async function renameSeries(db: Db, from: Care, namesakes: Care[], to: Care) {
  const joined = seriesKey(to) === seriesKey(from) ? [] : await selectDosesOf(db, to);
  const birthDate = await selectBirthDate(db, to.dogId);
  const background = backgroundOf([to, ...namesakes, ...joined], birthDate);
  const { subtype, product } = to;
  const renamed = namesakes.map((dose) => keepingDate({ ...dose, subtype, product }, background));
  await careRecords.save(db, renamed);
  const marks = (await marksTable.get(db, seriesId(from))) ?? NO_MARKS;
  await putMarks(db, to, joined.length > 0 ? NO_MARKS : marks);
}
