import { write } from '@/services/database/connection';
import { entryTables, prescriptionsTable, type Db } from '@/services/database/tables';
import { currentTime } from '@/services/device/clock';
import { asListedCare, isListed, type Listed } from '@/utils/forms/listedCare';
import type { PrescriptionSave } from '@/utils/forms/prescription/check';
import { isDose, NO_MARKS } from '@/utils/model/care';
import { seriesKey } from '@/utils/model/careKind';
import { byTimeGiven } from '@/utils/model/doseOrder';
import type { Prescription } from '@/utils/model/prescription';
import { withNoneMissed } from '@/utils/prescriptions/actions';
import { isCurrent } from '@/utils/prescriptions/dueDoses';
import { selectMedicine, selectMedicines } from './medicines';
import { putMarks, selectBirthDate, selectDosesOf, settleSeries } from './series';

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
async function listDoses(db: Db, { id, dogId, steps, state }: Prescription, listed: Listed) {
  const step = steps.at(-1);
  const repeat = step?.kind === 'interval' ? step.repeat : null;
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
export async function resumePrescriptions(db: Db, dogId: string): Promise<void> {
  const now = currentTime();
  const medicines = await selectMedicines(db, [dogId], now.day);
  for (const medicine of medicines)
    await prescriptionsTable.save(db, withNoneMissed(medicine, now));
}
