import { SUGGESTIONS } from '../../config/limits';
import { addDays, toWallTime, type Day } from '../../utils/basics/dates';
import { isExtraDose } from '../../utils/care/doseTimes';
import { dueOf, isRoutineDose, type Due } from '../../utils/care/reminder';
import type { CareSave } from '../../utils/forms/care/check';
import { afterNewDose, backgroundOf, type Series } from '../../utils/care/series';
import type { CareRecord } from '../../utils/model/care';
import type { Dog } from '../../utils/model/records';
import { Refusal } from '../../utils/basics/refusal';
import { schedule } from '../../utils/care/intervals';
import { seriesKey } from '../../utils/model/careKind';
import { read, write, type Db } from '../database/connection';
import { entryTables, plansTable } from '../database/tables';
import { newIdentity } from '../device/identity';
import { reschedule } from './dueDates';
import { putPhotos, type PhotoChange } from './photos';
import { moveRecords, putPlanChange, selectPlan } from './plans';
import { selectSeries, selectSeriesWhere } from './series';

const care = entryTables.careRecords;

/** Most recent first. The query hops along the index from one clinic to the next. */
async function selectClinics(db: Db): Promise<string[]> {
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

/** What the care form needs. The series are as they would be without `stored`, the record being edited. */
export const readCareContext = (dogId: string, today: Day, stored?: CareRecord) =>
  read(async (db) => ({
    series: await selectSeries(db, dogId, today, stored?.id),
    storedPlan: stored && (await selectPlan(db, stored)),
    clinics: await selectClinics(db),
  }));

/** Whether a dose would be a second one that its series does not call for. */
export const readIsExtraDose = ({ record, plan, renames }: CareSave) =>
  read(async (db) => {
    const others = await care.select(
      db,
      'WHERE dogId = ? AND seriesKey IN (?, ?) AND dateGiven BETWEEN ? AND ?',
      record.dogId,
      seriesKey(record),
      renames ?? null,
      addDays(record.dateGiven, -1),
      addDays(record.dateGiven, 1),
    );
    return isExtraDose(record, others, plan.times);
  });

export const saveCare = ({ record, plan, renames }: CareSave, photos?: PhotoChange) =>
  write(photos ? ['careRecords', 'photos'] : ['careRecords'], async (db) => {
    const [{ dogId }, key] = [record, seriesKey(record)];
    const [before] = await care.select(db, 'WHERE id = ?', record.id);
    const isRetimed =
      JSON.stringify((await selectPlan(db, plan))?.repeat) !== JSON.stringify(plan.repeat);
    if (renames) await moveRecords(db, dogId, renames, record);
    await care.save(db, record);
    if (photos) await putPhotos(db, record, photos);
    await plansTable.save(db, plan);
    await reschedule(db, dogId, key, isRetimed || !!renames);
    const left = renames ?? (before && seriesKey(before));
    if (left && left !== key) await reschedule(db, dogId, left);
  });

async function remove(db: Db, record: CareRecord): Promise<void> {
  await db.runAsync('DELETE FROM careRecords WHERE id = ?', [record.id]);
  await reschedule(db, record.dogId, seriesKey(record));
}

export const deleteCare = (record: CareRecord) =>
  write(['careRecords', 'photos'], (db) => remove(db, record));

/**
 * Records, as given now, the dose that a row on Home showed as `due`, and returns the way to undo
 * it. If that dose is no longer the one that is due, as on a second tap, nothing is recorded.
 */
export async function logDose({ key, plan }: Series, due: Due, dog: Dog) {
  const now = toWallTime(new Date());
  const identity = newIdentity();
  await write(['careRecords'], async (db) => {
    const [series] = await selectSeriesWhere(
      db,
      'dogId = ? AND seriesKey = ?',
      [dog.id, key],
      now.day,
    );
    const current = series && dueOf(series, dog, now);
    const isSame = current?.day === due.day && current.time === due.time;
    if (!series || !isSame || !isRoutineDose(series, due, dog, now)) {
      throw new Refusal('That dose is no longer the one that is due.');
    }
    const record = {
      ...series.latest,
      ...identity,
      dateGiven: now.day,
      timeGiven: due.time && now.time,
      lot: null,
      notes: '',
      inCourse: null,
      nextDueOverridden: false,
    };
    await care.save(db, schedule(record, series.plan, backgroundOf(series, dog)));
    if (series.plan.movedTo) await plansTable.save(db, afterNewDose(series.plan));
  });
  return () =>
    write(['careRecords'], async (db) => {
      const [record] = await care.select(db, 'WHERE id = ?', identity.id);
      if (!record) return;
      await remove(db, record);
      await putPlanChange(db, plan, { movedTo: plan.movedTo, movedOn: plan.movedOn });
    });
}
