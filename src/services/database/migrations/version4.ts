import type { Connection } from '@/services/database/statements';
import { defineTable } from '@/services/database/tables';
import { prescriptionToVersion4 } from '@/utils/formats/toVersion4';
import { prescriptionV3 } from '@/utils/formats/version3';
import { updateRows } from './eachSeries';

/** A walk sorts among its day's care, by its time. */
const WALKS = `
  DROP INDEX walksByDog;
  DROP INDEX walksByPosition;
  ALTER TABLE walks DROP position;
  ALTER TABLE walks ADD position TEXT AS (printf('%s 4 %s w%09d', day, substr(startedAt, 12, 5), seq));
  CREATE INDEX walksByDog ON walks (dogId, position);
  CREATE INDEX walksByPosition ON walks (position);
`;

/** Lets a prescription have chosen weekdays, and say when it was finished. */
export async function toVersion4(db: Connection): Promise<void> {
  const old = await defineTable('prescriptions', prescriptionV3).select(db, '');
  await updateRows(db, 'prescriptions', 'steps, state, pause', old.map(prescriptionToVersion4));
  await db.execAsync(`ALTER TABLE prescriptions ADD finishedOn TEXT; ${WALKS}`);
}
