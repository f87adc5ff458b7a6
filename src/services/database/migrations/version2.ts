import type { Connection } from '../statements';
import { seriesKey } from '../../../utils/model/careKind';
import type { CareRecordV1 } from '../../../utils/model/version1';
import { upgradeCare } from '../../../utils/care/fromVersion1';
import { photoDigest } from '../../device/digest';

const ADD = `
  ALTER TABLE settings ADD missedCare TEXT NOT NULL DEFAULT 'once';

  ALTER TABLE dogs ADD allergies TEXT;
  ALTER TABLE dogs ADD contacts TEXT;
  ALTER TABLE dogs ADD archivedOn TEXT;

  ALTER TABLE photos ADD digest TEXT NOT NULL DEFAULT '';
  CREATE INDEX photoDigests ON photos (id, digest); -- Lists the photos without reading them.

  ALTER TABLE careRecords ADD timeGiven TEXT;
  ALTER TABLE careRecords ADD inCourse INTEGER;
  DROP INDEX careBySeries;
  CREATE INDEX careByClinic ON careRecords (clinic, dateGiven) WHERE clinic IS NOT NULL;

  CREATE TABLE plans (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    dogId TEXT NOT NULL REFERENCES dogs (id) ON DELETE CASCADE,
    seriesKey TEXT NOT NULL,
    type TEXT NOT NULL,
    subtype TEXT,
    product TEXT,
    repeat TEXT,
    movedTo TEXT,
    movedOn TEXT,
    stopped INTEGER NOT NULL,
    rhythm TEXT,
    times TEXT NOT NULL DEFAULT '[]',
    lastDay TEXT,
    finished INTEGER
  );
  CREATE INDEX plansBySeries ON plans (dogId, seriesKey);

  CREATE TABLE backupState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    madeAt TEXT,
    unbackedSince TEXT,
    lastEntryAt TEXT,
    putOffOn TEXT
  );
  -- Version 1 kept no record of backups, so none is assumed.
  INSERT INTO backupState (id, unbackedSince) SELECT 1, min(day) FROM (
    SELECT substr(createdAt, 1, 10) AS day FROM careRecords
    UNION ALL SELECT date FROM weights
    UNION ALL SELECT date FROM checkIns
    UNION ALL SELECT day FROM walks
  );
`;

const FINISH = `
  ALTER TABLE careRecords DROP repeat;
  ALTER TABLE careRecords DROP repeatOverridden;
  CREATE INDEX careBySeries ON careRecords (dogId, seriesKey, dateGiven, timeGiven, createdAt);
`;

const fromJson = (columns: string) => columns.replace(/\w+/g, "value ->> '$&'");
const CARE_COLUMNS = 'seriesKey, inCourse, nextDue, nextDueOverridden';
const PLAN_COLUMNS =
  'id, dogId, seriesKey, type, subtype, product, repeat, stopped, rhythm, finished';

async function planCare(db: Connection, dog: { id: string; birthDate: string | null }) {
  const rows = await db.getAllAsync<CareRecordV1>(
    'SELECT * FROM careRecords WHERE dogId = ? ORDER BY seq',
    [dog.id],
  );
  const { careRecords, plans } = upgradeCare(
    [dog],
    rows.map((row) => ({ ...row, repeat: JSON.parse(String(row.repeat)) })),
  );
  const changes = careRecords.map((record) => {
    const { id, inCourse, nextDue, nextDueOverridden } = record;
    return { id, inCourse, nextDue, nextDueOverridden, seriesKey: seriesKey(record) };
  });
  await db.runAsync(
    `UPDATE careRecords SET (${CARE_COLUMNS}) = (${fromJson(CARE_COLUMNS)})
     FROM json_each(?) WHERE careRecords.id = value ->> 'id'`,
    [JSON.stringify(changes)],
  );
  const keyed = plans.map((plan) => {
    const key = seriesKey(plan);
    return { ...plan, id: `${dog.id} ${key}`, seriesKey: key };
  });
  await db.runAsync(
    `INSERT INTO plans (${PLAN_COLUMNS}) SELECT ${fromJson(PLAN_COLUMNS)} FROM json_each(?)`,
    [JSON.stringify(keyed)],
  );
}

/** Gives each series a plan and each photo its digest. */
export async function toVersion2(db: Connection): Promise<void> {
  await db.execAsync(ADD);
  const dogs = await db.getAllAsync<{ id: string; birthDate: string | null }>(
    'SELECT id, birthDate FROM dogs ORDER BY seq',
  );
  for (const dog of dogs) {
    await planCare(db, dog);
    const photo = await db.getFirstAsync<{ base64: string }>(
      'SELECT base64 FROM photos WHERE id = ?',
      [dog.id],
    );
    if (!photo) continue;
    const digest = await photoDigest(photo.base64);
    await db.runAsync('UPDATE photos SET digest = ? WHERE id = ?', [digest, dog.id]);
  }
  await db.execAsync(FINISH);
}
