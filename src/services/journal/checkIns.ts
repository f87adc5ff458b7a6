import type { Day, DayRange } from '../../utils/dates';
import { read, type Db } from '../database/connection';
import { entryTables, within, WITHIN } from '../database/tables';

/** One day's check-ins, of one dog or of all. */
export const selectCheckIns = (db: Db, dogId: string | null, day: Day) =>
  dogId
    ? entryTables.checkIns.select(db, 'WHERE dogId = ? AND date = ?', dogId, day)
    : entryTables.checkIns.select(db, 'WHERE dogId IN (SELECT id FROM dogs) AND date = ?', day);

export const readCheckIn = async (dogId: string, day: Day) =>
  (await read((db) => selectCheckIns(db, dogId, day)))[0];

/** On how many days of a range a check-in was made, and those that a vet should hear of. */
export async function selectCheckInReport(db: Db, dogId: string, range: DayRange) {
  const values = within(dogId, range);
  const total = await db.getFirstAsync<{ days: number }>(
    `SELECT count(*) AS days FROM checkIns ${WITHIN}`,
    values,
  );
  const exceptions = await entryTables.checkIns.select(
    db,
    `${WITHIN} AND (appetite = 1 OR energy = 1 OR stool = 'diarrhea') ORDER BY position DESC`,
    ...values,
  );
  return { checkInDays: total?.days ?? 0, exceptions };
}
