import { FINE } from '../../config/choices';
import type { Day } from '../../utils/basics/dates';
import type { CheckIn, Dog } from '../../utils/model/records';
import { read } from '../database/connection';
import { currentDay } from '../device/clock';
import { newIdentity } from '../device/identity';
import { selectCheckIns } from './checkIns';
import { deleteEntries, saveEntries } from './dailyEntries';
import { selectSchedule } from './schedule';

/** All that can fall due for these dogs, and today's check-ins. */
export const readHome = (dogs: Dog[], today: Day) =>
  read(async (db) => ({
    ...(await selectSchedule(
      db,
      dogs.map(({ id }) => id),
      today,
    )),
    checkIns: await selectCheckIns(db, null, today),
  }));

/** Checks in each of `dogs` that has no check-in today, and gives the way to undo it. */
export async function checkInAllFine(dogs: Dog[]) {
  const date = currentDay();
  const done = new Set(
    (await read((db) => selectCheckIns(db, null, date))).map(({ dogId }) => dogId),
  );
  const checkIns = dogs
    .filter(({ id }) => !done.has(id))
    .map((dog): CheckIn => ({ id: newIdentity().id, dogId: dog.id, date, ...FINE, note: null }));
  await saveEntries('checkIns', checkIns);
  const ids = checkIns.map(({ id }) => id);
  return { count: ids.length, undo: () => deleteEntries('checkIns', ids) };
}
