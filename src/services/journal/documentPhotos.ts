// The photos in a document. Damage to one, or to their list, never stops it.
import { unlessDamaged } from '@/services/database/damage';
import type { Db } from '@/services/database/statements';
import { AMONG, entryTables, WITHIN } from '@/services/database/tables';
import { printable, sheetsOf, type PhotoPages } from '@/utils/documents/photoPages';
import type { CareRecord } from '@/utils/model/care';
import { selectJpeg, selectPhotoLabels } from './photos';

const selectLabels = async (db: Db) => (await selectPhotoLabels(db).catch(unlessDamaged)) ?? [];

export async function selectPortrait(db: Db, dogId: string): Promise<string | null> {
  const label = (await selectLabels(db)).find((one) => one.dogId === dogId && !one.recordId);
  return label ? selectJpeg(db, label) : null;
}

/** The records in a range that have a photo, newest first. */
export const selectPhotographed = async (db: Db, inRange: string[]) =>
  entryTables.careRecords.select(
    db,
    `${WITHIN} AND seq IN (SELECT seq FROM careRecords WHERE ${AMONG})
     ORDER BY position DESC`,
    ...inRange,
    JSON.stringify((await selectLabels(db)).map(({ recordId }) => recordId)),
  );

/** The first `most` photos of `records`. */
export async function selectPhotoPages(
  db: Db,
  records: CareRecord[],
  most = Infinity,
): Promise<PhotoPages> {
  const labels = await selectLabels(db);
  const all = sheetsOf(records, labels);
  const portrait = labels.find(({ dogId, recordId }) => dogId === records[0]?.dogId && !recordId);
  const sheets = [];
  for (const sheet of printable(all.slice(0, most), portrait?.size)) {
    sheets.push({ ...sheet, photo: await selectJpeg(db, sheet.photo) });
  }
  return { sheets, leftOut: all.length - sheets.length };
}
