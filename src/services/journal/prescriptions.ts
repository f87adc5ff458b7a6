import { write } from '@/services/database/connection';
import type { Db } from '@/services/database/statements';
import { entryTables, prescriptionsTable } from '@/services/database/tables';
import { currentDay, currentTime } from '@/services/device/clock';
import { asListedCare, isListed, type Listed } from '@/utils/forms/listedCare';
import type { PrescriptionSave } from '@/utils/forms/prescription/check';
import { NO_MARKS, type Dose } from '@/utils/model/care';
import { seriesKey } from '@/utils/model/careKind';
import { byTimeGiven } from '@/utils/model/doseOrder';
import type { Prescription } from '@/utils/model/prescription';
import { adoptedBy } from '@/utils/prescriptions/adoption';
import { isCurrent } from '@/utils/prescriptions/dueDoses';
import { selectMedicine } from './medicines';
import { putMarks, selectBirthDate, selectCare, settleSeries } from './series';

const { careRecords } = entryTables;

/** A corrected name applies to the doses too. Nothing else about them changes. */
export const savePrescription = ({ prescription, firstDose }: PrescriptionSave) =>
  write(['careRecords'], async (db) => {
    const { id, name } = prescription;
    const [before] = await prescriptionsTable.select(db, 'WHERE id = ?', id);
    await prescriptionsTable.save(db, prescription);
    if (firstDose) await careRecords.save(db, firstDose);
    if (before && before.name !== name) {
      const key = seriesKey({ type: 'medication', subtype: null, product: name });
      await db.runAsync(
        'UPDATE careRecords SET product = ?, seriesKey = ? WHERE prescriptionId = ?',
        [name, key, id],
      );
    }
  });

async function remove(db: Db, id: string): Promise<void> {
  await db.runAsync(
    'UPDATE careRecords SET prescriptionId = NULL, answers = NULL WHERE prescriptionId = ?',
    [id],
  );
  await db.runAsync('DELETE FROM prescriptions WHERE id = ?', [id]);
}

/** Its doses stay, with no prescription. */
export const deletePrescription = (id: string) => write(['careRecords'], (db) => remove(db, id));

/** The doses keep the prescription's interval, and a new series is stopped if the prescription was, or is over. */
async function listDoses(
  db: Db,
  { id, dogId, steps, state }: Prescription,
  doses: Dose[],
  listed: Listed,
) {
  const step = steps.at(-1);
  const repeat = step?.kind === 'interval' ? step.repeat : null;
  const birthDate = await selectBirthDate(db, dogId);
  const records = doses
    .map((dose) => asListedCare(dose, listed, birthDate, repeat))
    .sort(byTimeGiven);
  const latest = records.at(-1);
  if (!latest) return;
  const [joined] = await selectCare(
    db,
    'dogId = ? AND seriesKey = ? LIMIT 1',
    dogId,
    seriesKey(latest),
  );
  const now = currentTime();
  const medicine = await selectMedicine(db, id, now.day);
  const isRunning = state === 'reminding' && medicine && isCurrent(medicine, now);
  await careRecords.save(db, records);
  if (!joined && !isRunning)
    await putMarks(db, latest, { ...NO_MARKS, stoppedAfter: latest.dateGiven });
  await settleSeries(db, latest);
}

/** Gives up a prescription, and hands its doses to the one with the id `to`, or makes them that listed care. */
export const moveDoses = (prescription: Prescription, to: string) =>
  write(['careRecords'], async (db) => {
    const today = currentDay();
    const doses = (await careRecords.select(
      db,
      'WHERE prescriptionId = ? ORDER BY seq',
      prescription.id,
    )) as Dose[];
    // The doses can answer times from the day of its own latest, so that day's must be known.
    const day = (await selectMedicine(db, to, today))?.latest?.dateGiven ?? today;
    const target = await selectMedicine(db, to, today, { day });
    if (target) await careRecords.save(db, adoptedBy(target, doses, today));
    else if (isListed(to)) await listDoses(db, prescription, doses, to);
    await remove(db, prescription.id);
  });
