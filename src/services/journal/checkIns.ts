import { read } from '@/services/database/connection';
import { entryTables } from '@/services/database/tables';
import type { Day } from '@/utils/basics/dates';

export async function readCheckIn(dogId: string, day: Day) {
  const [checkIn] = await read((db) =>
    entryTables.checkIns.select(db, 'WHERE dogId = ? AND date = ?', dogId, day),
  );
  return checkIn;
}
