import type { Day } from '../../utils/dates';
import type { CheckIn, Dog } from '../../utils/records';
import { read } from '../database/connection';
import { currentDay } from '../device/clock';
import { newIdentity } from '../device/identity';
import { selectCheckIns } from './checkIns';
import { deleteEntries, saveEntries } from './dailyEntries';
import { selectSeries } from './series';

/** The series and today's check-ins, for one dog or for all. */
export const readHome = (dogId: string | null, today: Day) =>
  read(async (db) => ({
    series: await selectSeries(db, dogId, today),
    checkIns: await selectCheckIns(db, dogId, today),
  }));

const FINE = { appetite: 3, energy: 3, stool: 'normal', note: null } as const;

/** Checks in each of `dogs` that has no check-in today, and gives the way to undo it. */
export async function checkInAllFine(dogs: Dog[]) {
  const date = currentDay();
  const done = new Set(
    (await read((db) => selectCheckIns(db, null, date))).map(({ dogId }) => dogId),
  );
  const checkIns = dogs
    .filter(({ id }) => !done.has(id))
    .map((dog): CheckIn => ({ id: newIdentity().id, dogId: dog.id, date, ...FINE }));
  await saveEntries('checkIns', checkIns);
  const ids = checkIns.map(({ id }) => id);
  return { count: ids.length, undo: () => deleteEntries('checkIns', ids) };
}
