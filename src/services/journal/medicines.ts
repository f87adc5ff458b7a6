import { SUGGESTIONS } from '@/config/limits';
import { read } from '@/services/database/connection';
import { entryTables, prescriptionsTable, type Db } from '@/services/database/tables';
import { currentDay } from '@/services/device/clock';
import { groupsOf } from '@/utils/basics/collections';
import type { Day } from '@/utils/basics/dates';
import type { Dose } from '@/utils/model/care';
import { lastLikelyDay } from '@/utils/model/doseOrder';
import type { Prescription } from '@/utils/model/prescription';
import { daysAround, historyNeeded, toMedicine } from '@/utils/prescriptions/medicine';
import { selectClinics } from './care';
import { LATEST, OF_DOGS } from './series';

/** For a dose's form: the day that it is about, and the dose itself, which is left out. */
type Focus = { day: Day; withoutId?: string };

const ANSWERS_A_DAY = "answers NOT LIKE '%T%'";

/** Each prescription with the doses that its reminder depends on. That is a few, however long its history. */
async function withDoses(db: Db, prescriptions: Prescription[], today: Day, focus?: Focus) {
  if (prescriptions.length === 0) return [];
  const ranges = prescriptions.flatMap((prescription) => {
    const { id } = prescription;
    return [
      { id, to: '~', ...historyNeeded(prescription, today) },
      ...(focus ? [{ id, day: focus.day, ...daysAround(prescription, focus.day) }] : []),
    ];
  });
  const ofOne = 'careRecords WHERE prescriptionId = owner AND id <> excluded';
  const aroundDay = `UNION ALL SELECT seq FROM wanted CROSS JOIN ${ofOne} AND dateGiven = day`;
  // The plus keeps SQLite on the index that is in order. EXISTS spares it a search that finds nothing.
  const doses = await entryTables.careRecords.select(
    db,
    `WHERE seq IN (
       WITH wanted (owner, since, until, intervalsFrom, day, excluded, likely) AS MATERIALIZED (
         SELECT value ->> 'id', value ->> 'from', value ->> 'to', value ->> 'intervalsFrom', value ->> 'day', ?, ?
         FROM json_each(?))
       SELECT seq FROM wanted CROSS JOIN ${ofOne} AND answers BETWEEN since AND until
       ${focus ? aroundDay : ''}
       UNION ALL SELECT (SELECT seq FROM ${ofOne} ${LATEST}) FROM wanted
       UNION ALL SELECT (SELECT seq FROM ${ofOne} AND dateGiven <= likely ${LATEST}) FROM wanted
       UNION ALL SELECT (
         SELECT seq FROM ${ofOne} AND dateGiven <= likely AND +answers >= intervalsFrom AND ${ANSWERS_A_DAY} ${LATEST})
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

export async function selectMedicine(db: Db, id: string, today: Day) {
  const prescription = await prescriptionsTable.get(db, id);
  return prescription && (await withDoses(db, [prescription], today))[0];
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
