// What Doses shows, and what one tap on it or on Home does.
import { LOOK_BACK } from '@/config/limits';
import { writeAsking } from '@/services/database/asking';
import { read, write } from '@/services/database/connection';
import { entryTables, prescriptionsTable, type Db } from '@/services/database/tables';
import { currentTime } from '@/services/device/clock';
import { newIdentity } from '@/services/device/crypto';
import { isSame } from '@/utils/basics/collections';
import { addDays, dayOf, earlier, type Day } from '@/utils/basics/dates';
import { Refusal } from '@/utils/basics/refusal';
import type { Dose } from '@/utils/model/care';
import { skipped } from '@/utils/prescriptions/actions';
import { firstDayShown } from '@/utils/prescriptions/doseLines';
import { unloggedDose, type DueDose } from '@/utils/prescriptions/dueDoses';
import { doubtsAbout, type Doubt } from '@/utils/prescriptions/guard';
import { doseOf } from '@/utils/prescriptions/medicine';
import { isDaily } from '@/utils/prescriptions/timetable';
import { selectMedicine } from './prescriptions';

/** The day of a prescription's `first` dose, and the day that its last `few` reach back to. */
const DAYS_GIVEN = `
  WITH own AS NOT MATERIALIZED (SELECT dateGiven FROM careRecords WHERE prescriptionId = ?)
  SELECT (SELECT min(dateGiven) FROM own) AS first,
    (SELECT min(dateGiven) FROM (SELECT dateGiven FROM own ORDER BY dateGiven DESC LIMIT ?)) AS few`;

/** A prescription with its doses of some `weeks`, which start on `from`. Null if it is gone. */
export const readDoses = (id: string, weeks: number, today: Day) =>
  read(async (db) => {
    const [recent, days] = await Promise.all([
      selectMedicine(db, id, today),
      db.getFirstAsync<Record<'first' | 'few', Day | null>>(DAYS_GIVEN, [
        id,
        LOOK_BACK.doses * weeks,
      ]),
    ]);
    if (!recent) return null;
    const { steps } = recent.prescription;
    const isSparse = steps.length === 0 || !steps.every(isDaily);
    const from = earlier(firstDayShown(recent, weeks, today), (isSparse && days?.few) || today);
    const isRead = from >= addDays(today, -LOOK_BACK.days);
    const medicine = isRead
      ? recent
      : await selectMedicine(db, id, today, { day: from, onward: true });
    const firstDay = earlier(dayOf(steps[0]?.start ?? today), days?.first ?? today);
    return { medicine: medicine ?? recent, from, hasEarlier: firstDay < from };
  });

export const NO_LONGER_DUE = 'That dose is no longer the one that is due.';

/** A prescription as the journal has it now, if `due` is still as it was shown. On a second tap it isn't. */
async function selectIfUnlogged(db: Db, id: string, due: DueDose, today: Day) {
  const medicine = await selectMedicine(
    db,
    id,
    today,
    due.day < today ? { day: due.day } : undefined,
  );
  if (medicine && isSame(unloggedDose(medicine, due.answers, today), due)) return medicine;
  throw new Refusal(NO_LONGER_DUE);
}

export type Confirm = (question: { dose: Dose; doubts: Doubt[] }) => Promise<boolean>;

/** Logs a dose with its prescribed amount. Null if the guard had a question, and `confirm` said no. */
export function logDose(
  prescriptionId: string,
  due: DueDose,
  how: 'Just now' | 'On time',
  confirm: Confirm,
) {
  const now = currentTime();
  const { day: dateGiven, time: timeGiven } = how === 'On time' ? due : now;
  return writeAsking(['careRecords'], confirm, async (db, ask) => {
    const medicine = await selectIfUnlogged(db, prescriptionId, due, now.day);
    const dose = doseOf(medicine.prescription, { ...newIdentity(), dateGiven, timeGiven }, due);
    const doubts = doubtsAbout(medicine, dose, now);
    if (doubts.length > 0) ask({ dose, doubts });
    await entryTables.careRecords.save(db, dose);
    return dose;
  });
}

/** Leaves a dose out, and gives the prescription as it was `before` and is `after` that. */
export const skipDose = (prescriptionId: string, due: DueDose) =>
  write(['careRecords'], async (db) => {
    const now = currentTime();
    const medicine = await selectIfUnlogged(db, prescriptionId, due, now.day);
    const after = skipped(medicine, due, now);
    await prescriptionsTable.save(db, after);
    return { before: medicine.prescription, after };
  });
