import { read, write } from '@/services/database/connection';
import { AMONG, entryTables, WITHIN, within, type Db } from '@/services/database/tables';
import { currentDay } from '@/services/device/clock';
import type { Day, DayRange } from '@/utils/basics/dates';
import { lastLikelyDay } from '@/utils/model/care';
import type { CheckIn, Entries, EntryKind } from '@/utils/model/records';
import type { WeightPoint } from '@/utils/weight/chart';

/** Weights, check-ins and walks: the entries that affect no other. */
type DailyKind = Exclude<EntryKind, 'careRecords'>;

/** Saves all of the records, or none. */
export const saveEntries = <K extends DailyKind>(kind: K, records: readonly Entries[K][]) =>
  write([kind], (db) => entryTables[kind].save(db, records));

export const deleteEntries = (kind: DailyKind, ids: readonly string[]) =>
  write([kind], (db) => db.runAsync(`DELETE FROM ${kind} WHERE ${AMONG}`, [JSON.stringify(ids)]));

export const saveEntry = <K extends DailyKind>(kind: K, record: Entries[K]) =>
  saveEntries(kind, [record]);

export const deleteEntry = (kind: DailyKind, id: string) => deleteEntries(kind, [id]);

/** Saves a check-in that has taken in the one with the id `fromId`, which goes. */
export const joinCheckIns = (checkIn: CheckIn, fromId: string) =>
  write(['checkIns'], async (db) => {
    await entryTables.checkIns.remove(db, fromId);
    await entryTables.checkIns.save(db, checkIn);
  });

export async function readCheckIn(dogId: string, day: Day) {
  const [checkIn = null] = await read((db) =>
    entryTables.checkIns.select(db, 'WHERE dogId = ? AND date = ?', dogId, day),
  );
  return checkIn;
}

const ALL_DAYS: DayRange = { from: '0000-01-01', to: '9999-12-31' };

/** Oldest first. */
export const selectWeights = (db: Db, dogId: string, range: DayRange) =>
  db.getAllAsync<WeightPoint>(
    `SELECT date, kg FROM weights ${WITHIN} ORDER BY position`,
    within(dogId, range),
  );

export const readWeights = (dogId: string) => read((db) => selectWeights(db, dogId, ALL_DAYS));

/** Each dog's latest weight in kg, by its id. One that a wrong clock dated ahead doesn't count. */
export async function readLatestWeights(): Promise<Map<string, number | null>> {
  const rows = await read((db) =>
    db.getAllAsync<{ id: string; kg: number | null }>(
      `SELECT id, (
         SELECT kg FROM weights WHERE dogId = dogs.id AND position < coalesce(archivedOn, ?) || '~'
         ORDER BY position DESC LIMIT 1) AS kg FROM dogs`,
      [lastLikelyDay(currentDay())],
    ),
  );
  return new Map(rows.map(({ id, kg }) => [id, kg]));
}
