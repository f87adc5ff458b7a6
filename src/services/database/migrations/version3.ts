import type { Connection } from '@/services/database/statements';
import { replacePlans } from './version3Care';

const DOGS = `
  ALTER TABLE dogs ADD breedName TEXT;
  ALTER TABLE dogs ADD birthEstimated INTEGER NOT NULL DEFAULT 0;
`;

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

/** Gives dogs two more details, lets care records have photos, and brings in prescriptions. */
export async function toVersion3(db: Connection): Promise<void> {
  await db.execAsync(DOGS + PHOTOS);
  await replacePlans(db);
}
