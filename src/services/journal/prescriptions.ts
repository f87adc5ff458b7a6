import { SUGGESTIONS } from '@/config/limits';
import { read, write } from '@/services/database/connection';
import { entryTables, prescriptionsTable, type Db } from '@/services/database/tables';
import { currentDay, currentTime } from '@/services/device/clock';
import { groupsOf } from '@/utils/basics/collections';
import { AFTER_ALL, type Day } from '@/utils/basics/dates';
import { asListedCare, isListed, repeatAsCare, type Listed } from '@/utils/forms/listedCare';
import type { PrescriptionSave } from '@/utils/forms/prescription/check';
import { byTimeGiven, isDose, lastLikelyDay, NO_MARKS, type Dose } from '@/utils/model/care';
import { seriesKey } from '@/utils/model/careKind';
import type { Prescription } from '@/utils/model/prescription';
import { withNoneMissed } from '@/utils/prescriptions/actions';
import { isCurrent } from '@/utils/prescriptions/dueDoses';
import { daysAround, historyNeeded, toMedicine } from '@/utils/prescriptions/medicine';
import { selectClinics } from './care';
import { LATEST, OF_DOGS, putMarks, selectBirthDate, selectDosesOf, settleSeries } from './series';

/** The doses to read besides: those around `day`, or with `onward` from it on, but for one that is being edited. */
type Focus = { day: Day; onward?: boolean; withoutId?: string };

const ANSWERS_A_DAY = "answers NOT LIKE '%T%'";

/** Each prescription with the doses that its reminder depends on. That is a few, however long its history. */
async function withDoses(db: Db, prescriptions: Prescription[], today: Day, focus?: Focus) {
  if (prescriptions.length === 0) return [];
  const ranges = prescriptions.flatMap((prescription) => {
    const { id } = prescription;
    const needed = { id, to: AFTER_ALL, ...historyNeeded(prescription, today) };
    if (!focus) return needed;
    const { from, to } = daysAround(prescription, focus.day);
    return [needed, { id, from, to: focus.onward ? AFTER_ALL : to + AFTER_ALL }];
  });
  const ofOne = 'careRecords WHERE prescriptionId = owner AND id <> excluded';
  // The plus keeps SQLite on the index that is in order. EXISTS spares it a search that finds nothing.
  const doses = await entryTables.careRecords.select(
    db,
    `WHERE seq IN (
       WITH wanted (owner, since, until, intervalsFrom, intervalsTo, excluded, likely) AS MATERIALIZED (
         SELECT value ->> 'id', value ->> 'from', value ->> 'to',
           value ->> 'intervalsFrom', value ->> 'intervalsTo', ?, ?
         FROM json_each(?))
       SELECT seq FROM wanted CROSS JOIN ${ofOne} AND answers BETWEEN since AND until
       UNION ALL SELECT seq FROM wanted CROSS JOIN ${ofOne} AND dateGiven BETWEEN since AND until
       UNION ALL SELECT (SELECT seq FROM ${ofOne} ${LATEST}) FROM wanted
       UNION ALL SELECT (SELECT seq FROM ${ofOne} AND dateGiven <= likely ${LATEST}) FROM wanted
       UNION ALL SELECT (
         SELECT seq FROM ${ofOne} AND dateGiven <= likely
           AND +answers >= intervalsFrom AND +answers < intervalsTo AND ${ANSWERS_A_DAY} ${LATEST})
       FROM wanted WHERE EXISTS (SELECT 1 FROM ${ofOne} AND answers >= intervalsFrom AND ${ANSWERS_A_DAY})
     ) ORDER BY seq`,
    focus?.withoutId ?? '',
    lastLikelyDay(today),
    JSON.stringify(ranges),
  );
  const byPrescription = groupsOf(doses as Dose[], ({ prescriptionId }) => String(prescriptionId));
  return prescriptions.map((one) => toMedicine(one, byPrescription.get(one.id) ?? [], today));
}

export async function selectMedicines(db: Db, dogIds: string[], today: Day, focus?: Focus) {
  const dogs = JSON.stringify(dogIds);
  const prescriptions = await prescriptionsTable.select(db, `WHERE ${OF_DOGS} ORDER BY seq`, dogs);
  return withDoses(db, prescriptions, today, focus);
}

export async function selectMedicine(db: Db, id: string, today: Day, focus?: Focus) {
  const prescription = await prescriptionsTable.get(db, id);
  return prescription && (await withDoses(db, [prescription], today, focus))[0];
}

export const readMedicines = (dogId: string, today: Day) =>
  read((db) => selectMedicines(db, [dogId], today));

/** What the forms of a dose and of a prescription need. `names` are those used before, the most recent first. */
export const readMedicineContext = (dogId: string, focus?: Focus) =>
  read(async (db) => {
    const [medicines, clinics, singles] = await Promise.all([
      selectMedicines(db, [dogId], currentDay(), focus),
      selectClinics(db),
      db.getAllAsync<{ product: string }>(
        `SELECT product FROM careRecords WHERE type = 'medication' AND prescriptionId IS NULL AND dogId = ?
         ORDER BY dateGiven DESC LIMIT ?`,
        [dogId, SUGGESTIONS * 100],
      ),
    ]);
    const prescribed = medicines.map(({ prescription }) => prescription.name).reverse();
    const names = [...new Set([...prescribed, ...singles.map(({ product }) => product)])];
    return { medicines, names, clinics };
  });

export type MedicineContext = Awaited<ReturnType<typeof readMedicineContext>>;

const { careRecords } = entryTables;

const nameDoses = (db: Db, { id, name }: Prescription) =>
  db.runAsync('UPDATE careRecords SET product = ?, seriesKey = ? WHERE prescriptionId = ?', [
    name,
    seriesKey({ type: 'medication', subtype: null, product: name }),
    id,
  ]);

/** A corrected name applies to the doses too. Nothing else about them changes. */
export const savePrescription = ({ prescription, firstDose }: PrescriptionSave) =>
  write(['careRecords'], async (db) => {
    const before = await prescriptionsTable.get(db, prescription.id);
    await prescriptionsTable.save(db, prescription);
    if (firstDose) await careRecords.save(db, firstDose);
    if (before && before.name !== prescription.name) await nameDoses(db, prescription);
  });

async function remove(db: Db, id: string): Promise<void> {
  await db.runAsync(
    'UPDATE careRecords SET prescriptionId = NULL, answers = NULL WHERE prescriptionId = ?',
    [id],
  );
  await prescriptionsTable.remove(db, id);
}

/** Its doses stay, with no prescription. */
export const deletePrescription = (id: string) => write(['careRecords'], (db) => remove(db, id));

/** The doses keep the prescription's interval, and a new series is stopped if the prescription was, or is over. */
async function listDoses(db: Db, prescription: Prescription, listed: Listed) {
  const { id, dogId, state } = prescription;
  const repeat = repeatAsCare(prescription);
  const birthDate = await selectBirthDate(db, dogId);
  const doses = await careRecords.select(db, 'WHERE prescriptionId = ? ORDER BY seq', id);
  const records = doses
    .filter(isDose)
    .map((dose) => asListedCare(dose, listed, birthDate, repeat))
    .sort(byTimeGiven);
  const latest = records.at(-1);
  if (!latest) return;
  const [joined] = await selectDosesOf(db, latest);
  const now = currentTime();
  const medicine = await selectMedicine(db, id, now.day);
  const isRunning = state === 'reminding' && medicine && isCurrent(medicine, now);
  await careRecords.save(db, records);
  if (!joined && !isRunning)
    await putMarks(db, latest, { ...NO_MARKS, stoppedAfter: latest.dateGiven });
  await settleSeries(db, latest);
}

/** A dose goes on answering its time, unless one of the other prescription's already does. */
async function joinDoses(db: Db, from: string, to: Prescription) {
  await db.runAsync(
    `UPDATE careRecords SET prescriptionId = ?, answers = CASE WHEN answers NOT IN (
       SELECT answers FROM careRecords WHERE prescriptionId = ? AND answers NOT NULL) THEN answers END
     WHERE prescriptionId = ?`,
    [to.id, to.id, from],
  );
  await nameDoses(db, to);
}

/** Gives up a prescription, and hands its doses to the one with the id `to`, or makes them that listed care. */
export const moveDoses = (prescription: Prescription, to: string) =>
  write(['careRecords'], async (db) => {
    const target = await prescriptionsTable.get(db, to);
    if (target) await joinDoses(db, prescription.id, target);
    else if (isListed(to)) await listDoses(db, prescription, to);
    await remove(db, prescription.id);
  });

/** For a dog that is brought back: nothing was due while it was archived. */
export async function resumePrescriptions(db: Db, dogId: string, archivedOn: Day) {
  const now = currentTime();
  const medicines = await selectMedicines(db, [dogId], now.day);
  for (const medicine of medicines)
    await prescriptionsTable.save(db, withNoneMissed(medicine, archivedOn, now));
}
