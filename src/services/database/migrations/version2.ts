import { BATCH_SIZE } from '@/config/limits';
import type { Connection } from '@/services/database/statements';
import { defineTable } from '@/services/database/tables';
import { currentDay } from '@/services/device/clock';
import { photoDigest } from '@/services/device/crypto';
import { seriesToVersion2, type GivenV1 } from '@/utils/formats/toVersion2';
import { photoV1, type KindV1 } from '@/utils/formats/version1';
import { seriesIdV2, seriesKeyV2 } from '@/utils/formats/version2';
import { changeCare, eachBatchOfSeries, insertRows, updateRows } from './eachSeries';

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

const INDEX = `
  CREATE INDEX careBySeries ON careRecords (dogId, seriesKey, dateGiven, timeGiven, createdAt);
`;

const FINISH = `
  ALTER TABLE careRecords DROP repeat;
  ALTER TABLE careRecords DROP repeatOverridden;
`;

const GIVEN =
  'id, type, subtype, product, dateGiven, repeat, repeatOverridden, nextDue, nextDueOverridden, createdAt';
const PLAN =
  'id, dogId, seriesKey, type, subtype, product, repeat, movedTo, movedOn, stopped, rhythm, finished';

/** Version 2 takes more spellings for one name. */
async function joinNames(db: Connection): Promise<void> {
  for (let after = 0; after < Infinity;) {
    const rows = await db.getAllAsync<KindV1 & { seq: number; id: string }>(
      `SELECT seq, id, type, subtype, product FROM careRecords
       WHERE seq > ? AND (type = 'medication' OR subtype = 'other') ORDER BY seq LIMIT ?`,
      [after, BATCH_SIZE],
    );
    const changes = rows.map((row) => ({ id: row.id, seriesKey: seriesKeyV2(row) }));
    await updateRows(db, 'careRecords', 'seriesKey', changes);
    after = rows.at(-1)?.seq ?? Infinity;
  }
}

const planCare = (db: Connection) =>
  eachBatchOfSeries<GivenV1 & { birthDate: string | null }>(db, GIVEN, async (batch) => {
    const upgraded = batch.map((doses) => {
      for (const dose of doses) dose.repeat = JSON.parse(String(dose.repeat));
      return seriesToVersion2(doses, doses[0].birthDate, currentDay());
    });
    const plans = upgraded.map(({ plan }) => ({
      ...plan,
      id: seriesIdV2(plan),
      seriesKey: seriesKeyV2(plan),
    }));
    await insertRows(db, 'plans', PLAN, plans);
    await changeCare(db, 'inCourse, nextDue, nextDueOverridden', upgraded);
  });

async function digestPhotos(db: Connection): Promise<void> {
  for (const { id } of await db.getAllAsync<{ id: string }>('SELECT id FROM photos')) {
    const photo = await defineTable('photos', photoV1).get(db, id);
    const digest = await photoDigest(photo?.base64 ?? '');
    await db.runAsync('UPDATE photos SET digest = ? WHERE id = ?', [digest, id]);
  }
}

/** Gives each series a plan and each photo its digest. */
export async function toVersion2(db: Connection): Promise<void> {
  await db.execAsync(ADD);
  await joinNames(db);
  await db.execAsync(INDEX);
  await planCare(db);
  await digestPhotos(db);
  await db.execAsync(FINISH);
}
