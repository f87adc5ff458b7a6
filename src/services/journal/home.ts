import { FINE } from '@/config/choices';
import { read } from '@/services/database/connection';
import { entryTables } from '@/services/database/tables';
import { selectTogether } from '@/services/database/together';
import { currentDay } from '@/services/device/clock';
import { newIdentity } from '@/services/device/identity';
import type { Day } from '@/utils/basics/dates';
import type { CheckIn, Dog } from '@/utils/model/records';
import { deleteEntries, saveEntries } from './dailyEntries';
import { selectSchedule } from './schedule';

// Naming the dogs keeps SQLite on its index of a dog's days.
const checkInsOn = (day: Day) => ({
  checkIns: entryTables.checkIns.where('dogId IN (SELECT id FROM dogs) AND date = ?', day),
});

/** All that can fall due for these dogs, and today's check-ins. */
export function readHome(dogs: Dog[], today: Day) {
  const dogIds = dogs.map(({ id }) => id);
  return read((db) => selectSchedule(db, dogIds, today, checkInsOn(today)));
}

/** Checks in each of `dogs` that has no check-in today, and gives the way to undo it. */
export async function checkInAllFine(dogs: Dog[]) {
  const date = currentDay();
  const today = await read((db) => selectTogether(db, checkInsOn(date)));
  const done = new Set(today.checkIns.map(({ dogId }) => dogId));
  const checkIns = dogs
    .filter(({ id }) => !done.has(id))
    .map((dog): CheckIn => ({ id: newIdentity().id, dogId: dog.id, date, ...FINE, note: null }));
  await saveEntries('checkIns', checkIns);
  const ids = checkIns.map(({ id }) => id);
  return { count: ids.length, undo: () => deleteEntries('checkIns', ids) };
}
