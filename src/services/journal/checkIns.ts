import type { Day } from '../../utils/basics/dates';
import { read } from '../database/connection';
import { entryTables } from '../database/tables';

export async function readCheckIn(dogId: string, day: Day) {
  const [checkIn] = await read((db) =>
    entryTables.checkIns.select(db, 'WHERE dogId = ? AND date = ?', dogId, day),
  );
  return checkIn;
}
