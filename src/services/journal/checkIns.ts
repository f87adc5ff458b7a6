import type { Day } from '../../utils/basics/dates';
import { read, type Db } from '../database/connection';
import { entryTables } from '../database/tables';

/** One day's check-ins, of one dog or of all. */
export const selectCheckIns = (db: Db, dogId: string | null, day: Day) =>
  dogId
    ? entryTables.checkIns.select(db, 'WHERE dogId = ? AND date = ?', dogId, day)
    : entryTables.checkIns.select(db, 'WHERE dogId IN (SELECT id FROM dogs) AND date = ?', day);

export const readCheckIn = async (dogId: string, day: Day) =>
  (await read((db) => selectCheckIns(db, dogId, day)))[0];
