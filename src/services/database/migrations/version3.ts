import { Damaged } from '@/services/database/damage';
import type { Connection } from '@/services/database/statements';
import { defineTable, type SqlRow } from '@/services/database/tables';
import { currentDay } from '@/services/device/clock';
import type { Day } from '@/utils/basics/dates';
import { careToVersion3, medicationToVersion3, type GivenV2 } from '@/utils/formats/toVersion3';
import { planV2, seriesIdV2, type PlanV2 } from '@/utils/formats/version2';
import { standInPlan } from '@/utils/formats/versions';
import { changeCare, eachBatchOfSeries, insertRows } from './eachSeries';

const ADD = `
  ALTER TABLE dogs ADD breedName TEXT;
  ALTER TABLE dogs ADD birthEstimated INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE prescriptions (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    dogId TEXT NOT NULL REFERENCES dogs (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    instructions TEXT,
    steps TEXT NOT NULL,
    state TEXT NOT NULL,
    pause TEXT,
    skipped TEXT NOT NULL,
    amountsToCheck INTEGER NOT NULL
  );
  CREATE INDEX prescriptionsByDog ON prescriptions (dogId);

  CREATE TABLE marks (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    dogId TEXT NOT NULL REFERENCES dogs (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    subtype TEXT,
    product TEXT,
    moved TEXT,
    stoppedAfter TEXT
  );
  CREATE INDEX marksByDog ON marks (dogId);

  ALTER TABLE careRecords ADD repeat TEXT;
  ALTER TABLE careRecords ADD prescriptionId TEXT REFERENCES prescriptions (id);
  ALTER TABLE careRecords ADD answers TEXT;

  -- A day's care sorts by the time given, where it has one.
  DROP INDEX careByType;
  DROP INDEX careByDog;
  DROP INDEX careByPosition;
  ALTER TABLE careRecords DROP position;
  ALTER TABLE careRecords ADD position TEXT AS (printf('%s 4 %5s %09d', dateGiven, timeGiven, seq));

  -- Null had no meaning yet. Now it is an owner who has still to choose.
  ALTER TABLE settings RENAME missedCare TO missedCareV2;
  ALTER TABLE settings ADD missedCare TEXT;
  UPDATE settings SET missedCare = nullif(missedCareV2, 'once');
  ALTER TABLE settings DROP missedCareV2;
`;

const FINISH = `
  DROP TABLE plans;
  DROP INDEX careBySeries;
  UPDATE careRecords SET inCourse = NULL, nextDue = NULL, nextDueOverridden = 0
    WHERE type = 'medication' AND (inCourse NOT NULL OR nextDue NOT NULL OR nextDueOverridden);
  CREATE INDEX careByType ON careRecords (dogId, type, position);
  CREATE INDEX careByDog ON careRecords (dogId, position);
  CREATE INDEX careByPosition ON careRecords (position);
  CREATE INDEX careBySeries ON careRecords (dogId, seriesKey, dateGiven, timeGiven, createdAt)
    WHERE type <> 'medication';
  CREATE INDEX dosesByTime ON careRecords (prescriptionId, dateGiven, timeGiven, createdAt)
    WHERE prescriptionId IS NOT NULL;
  CREATE INDEX dosesByAnswer ON careRecords (prescriptionId, answers) WHERE answers IS NOT NULL;
  CREATE INDEX singleDoses ON careRecords (dogId, dateGiven)
    WHERE type = 'medication' AND prescriptionId IS NULL;
`;

const GIVEN =
  'id, type, subtype, product, dateGiven, timeGiven, dose, inCourse, nextDue, nextDueOverridden, createdAt';

const PRESCRIPTION = 'id, dogId, name, steps, state, pause, skipped, amountsToCheck';

type GivenRow = GivenV2 & { birthDate: Day | null; seriesKey: string };

const plansTable = defineTable('plans', planV2);

/** A plan that can't be read may have held a reminder, so the owner has to be told. */
function toPlan(row: SqlRow): PlanV2 {
  try {
    return planV2.parse(plansTable.fromRow(row));
  } catch {
    throw new Damaged();
  }
}

async function upgradeBatch(db: Connection, batch: [GivenRow, ...GivenRow[]][], today: Day) {
  const idOf = ([{ dogId, seriesKey }]: (typeof batch)[number]) => `${dogId} ${seriesKey}`;
  const rows = await db.getAllAsync<SqlRow>(
    'SELECT * FROM plans WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(batch.map(idOf))],
  );
  const plans = new Map(rows.map((row) => [row.id, toPlan(row)]));
  const care = [];
  const medications = [];
  for (const doses of batch) {
    const plan = plans.get(idOf(doses)) ?? planV2.parse(standInPlan(doses[0]));
    // SQLite has no booleans, and gives them back as 0 and 1.
    for (const dose of doses) dose.inCourse = dose.inCourse === null ? null : !!dose.inCourse;
    if (plan.type !== 'medication') {
      care.push({ plan, ...careToVersion3(doses, plan, doses[0].birthDate, today) });
    } else if (plan.rhythm !== 'once') medications.push(medicationToVersion3(doses, plan, today));
  }

  const marks = care
    .filter((one) => one.marks.moved || one.marks.stoppedAfter)
    .map((one) => ({ ...one.plan, ...one.marks, id: seriesIdV2(one.plan) }));
  const prescriptions = medications.map(({ prescription }) => prescription);
  await insertRows(db, 'marks', 'id, dogId, type, subtype, product, moved, stoppedAfter', marks);
  await insertRows(db, 'prescriptions', PRESCRIPTION, prescriptions);
  await changeCare(db, 'repeat, nextDue, nextDueOverridden', care);
  await changeCare(db, 'prescriptionId, answers', medications);
}

const PHOTOS = `
  ALTER TABLE photos RENAME TO portraits;
  CREATE TABLE photos (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    dogId TEXT NOT NULL REFERENCES dogs (id) ON DELETE CASCADE,
    recordId TEXT REFERENCES careRecords (id) ON DELETE CASCADE,
    digest TEXT NOT NULL,
    size INTEGER NOT NULL,
    base64 TEXT NOT NULL -- Last, so that no other column lies behind it.
  );
  INSERT INTO photos (id, dogId, digest, size, base64)
    SELECT id, id, digest, length(base64), base64 FROM portraits ORDER BY rowid;
  DROP TABLE portraits;
  CREATE INDEX photosByRecord ON photos (recordId, dogId, id, digest, size);
  CREATE UNIQUE INDEX onePortrait ON photos (dogId) WHERE recordId IS NULL;
`;

/** Care records get photos and own their intervals, series get marks, and medications become prescriptions. */
export async function toVersion3(db: Connection): Promise<void> {
  const today = currentDay();
  await db.execAsync(PHOTOS + ADD);
  await eachBatchOfSeries<GivenRow>(db, GIVEN, (batch) => upgradeBatch(db, batch, today));
  await db.execAsync(FINISH);
}
