import { FINE } from '@/config/choices';
import { read, write } from '@/services/database/connection';
import {
  AMONG,
  dogsTable,
  entryTables,
  prescriptionsTable,
  type Db,
} from '@/services/database/tables';
import { currentDay, currentTime } from '@/services/device/clock';
import { newIdentity } from '@/services/device/crypto';
import { agendaOf, type AgendaItem, type CareItem, type Schedule } from '@/utils/agenda/items';
import type { Day } from '@/utils/basics/dates';
import { Refusal } from '@/utils/basics/refusal';
import { reminderOf, repeatedDose } from '@/utils/care/reminder';
import type { Due } from '@/utils/model/care';
import { seriesId } from '@/utils/model/careKind';
import type { CheckIn, Dog } from '@/utils/model/records';
import { deleteEntries, saveEntries } from './dailyEntries';
import { logDose, NO_LONGER_DUE, type Confirm } from './doses';
import { selectMedicines } from './prescriptions';
import { putMarks, selectSeries } from './series';

/** All that can fall due for these dogs. */
export async function selectSchedule(db: Db, dogIds: string[], today: Day): Promise<Schedule> {
  const [series, medicines] = await Promise.all([
    selectSeries(db, dogIds, today),
    selectMedicines(db, dogIds, today),
  ]);
  return { series, medicines };
}

export const readSchedule = (dogId: string, today: Day) =>
  read((db) => selectSchedule(db, [dogId], today));

/** The reminders of these dogs, by the id of the record that each follows. */
export async function selectReminders(db: Db, dogIds: string[]): Promise<Map<string, Due>> {
  if (dogIds.length === 0) return new Map();
  const now = currentTime();
  const [schedule, dogs] = await Promise.all([
    selectSchedule(db, dogIds, now.day),
    dogsTable.select(db, `WHERE ${AMONG}`, JSON.stringify(dogIds)),
  ]);
  const items = agendaOf(schedule, dogs, now);
  return new Map(
    items.flatMap(({ latest, due }) => (latest && due ? [[latest.id, due] as const] : [])),
  );
}

/** Stores what an action has made of a series' marks or of a prescription. No record is touched. */
export const saveReminder = (item: AgendaItem) =>
  write(['careRecords'], (db) =>
    item.kind === 'care'
      ? putMarks(db, item.series.latest, item.series.marks)
      : prescriptionsTable.save(db, item.medicine.prescription),
  );

/** Records, as given today, the care that a row on Home showed, unless that is no longer due, as on a second tap. */
const logCare = ({ id, dog, due }: CareItem) =>
  write(['careRecords'], async (db) => {
    const today = currentDay();
    const all = await selectSeries(db, [dog.id], today);
    const series = all.find(({ latest }) => seriesId(latest) === id);
    if (!series || reminderOf(series) !== due?.day) throw new Refusal(NO_LONGER_DUE);
    const record = { ...repeatedDose(series, dog.birthDate, today), ...newIdentity() };
    await entryTables.careRecords.save(db, record);
    return record;
  });

/** Done: records the dose that a row shows, as given now. Null if the owner says no to `confirm`. */
export const logDone = async (item: AgendaItem, confirm: Confirm) =>
  item.kind === 'care'
    ? logCare(item)
    : item.due && logDose(item.id, item.due, 'Just now', confirm);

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
