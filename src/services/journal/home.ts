import { FINE } from '@/config/choices';
import { read } from '@/services/database/connection';
import type { Db } from '@/services/database/statements';
import { entryTables } from '@/services/database/tables';
import { currentDay } from '@/services/device/clock';
import { newIdentity } from '@/services/device/crypto';
import type { Day } from '@/utils/basics/dates';
import type { CheckIn, Dog } from '@/utils/model/records';
import { deleteEntries, saveEntries } from './dailyEntries';
import { selectSchedule } from './schedule';

// Naming the dogs keeps SQLite on its index of a dog's days.
const selectCheckInsOn = (db: Db, day: Day) =>
  entryTables.checkIns.select(db, 'WHERE dogId IN (SELECT id FROM dogs) AND date = ?', day);

/** All that can fall due for these dogs, and today's check-ins. */
export const readHome = (dogs: Dog[], today: Day) =>
  read(async (db) => {
    const dogIds = dogs.map(({ id }) => id);
    const [schedule, checkIns] = await Promise.all([
      selectSchedule(db, dogIds, today),
      selectCheckInsOn(db, today),
    ]);
    return { ...schedule, checkIns };
  });

/** Checks in each of `dogs` that has no check-in today, and gives the way to undo it. */
export async function checkInAllFine(dogs: Dog[]) {
  const date = currentDay();
  const today = await read((db) => selectCheckInsOn(db, date));
  const done = new Set(today.map(({ dogId }) => dogId));
  const checkIns = dogs
    .filter(({ id }) => !done.has(id))
    .map((dog): CheckIn => ({ id: newIdentity().id, dogId: dog.id, date, ...FINE, note: null }));
  await saveEntries('checkIns', checkIns);
  const ids = checkIns.map(({ id }) => id);
  return { count: ids.length, undo: () => deleteEntries('checkIns', ids) };
}
