// Dogs' portraits and photos of care records: how they are picked, stored and read.
import { LIMITS, type PhotoKind } from '@/config/limits';
import { read } from '@/services/database/connection';
import { unlessDamaged } from '@/services/database/damage';
import { selectNumber } from '@/services/database/statements';
import { AMONG, photosTable, type Db } from '@/services/database/tables';
import { photoDigest } from '@/services/device/crypto';
import { pickJpeg } from '@/services/device/photoPicker';
import { Refusal } from '@/utils/basics/refusal';
import type { PhotoLabel } from '@/utils/documents/photoPages';
import type { CareRecord } from '@/utils/model/care';
import type { Photo } from '@/utils/model/records';

export type NewPhoto = Pick<Photo, 'id' | 'base64'>;

/** What a form did to its photos. `removed` has the ids of stored ones. */
export type PhotoChange = { added: NewPhoto[]; removed: string[] };

async function checkRoom(db: Db, added: string[], removed: string[]): Promise<void> {
  const others = `SELECT total(size) FROM photos WHERE NOT ${AMONG}`;
  const kept = await selectNumber(db, others, JSON.stringify(removed));
  const size = added.reduce((sum, base64) => sum + base64.length, kept ?? 0);
  if (size > LIMITS.allPhotosBytes) {
    throw new Refusal(
      `A backup holds ${LIMITS.allPhotosBytes / 1e6} MB of photos, and there is no room for another. Remove one that you no longer need.`,
    );
  }
}

/** A JPEG from the library that there is room for after `unsaved`. Null when the owner cancels. */
export async function pickPhoto(kind: PhotoKind, unsaved: PhotoChange): Promise<string | null> {
  const picked = await pickJpeg(kind);
  if (!picked) return null;
  const added = [...unsaved.added.map(({ base64 }) => base64), picked];
  await read((db) => checkRoom(db, added, unsaved.removed));
  return picked;
}

async function addPhoto(db: Db, photo: Omit<Photo, 'digest'>): Promise<void> {
  await checkRoom(db, [photo.base64], []);
  await photosTable.save(db, { ...photo, digest: await photoDigest(photo.base64) });
}

/** For the transaction that saves `record`, once its row is there. It must announce `photos`. */
export async function putPhotos(db: Db, record: CareRecord, { added, removed }: PhotoChange) {
  const { id: recordId, dogId } = record;
  await db.runAsync(`DELETE FROM photos WHERE ${AMONG}`, [JSON.stringify(removed)]);
  const kept = await db.getAllAsync('SELECT id FROM photos WHERE recordId = ?', [recordId]);
  if (kept.length + added.length > LIMITS.photosPerRecord) {
    throw new Refusal(`A record holds up to ${LIMITS.photosPerRecord} photos.`);
  }
  for (const { id, base64 } of added) await addPhoto(db, { id, dogId, recordId, base64 });
}

/** Null removes the dog's portrait. */
export async function putPortrait(db: Db, dogId: string, base64: string | null): Promise<void> {
  await db.runAsync('DELETE FROM photos WHERE recordId IS NULL AND dogId = ?', [dogId]);
  if (base64) await addPhoto(db, { id: dogId, dogId, recordId: null, base64 });
}

/** In the order added. The plus keeps SQLite to the index, and away from the pictures' pages. */
export const selectPhotoLabels = (db: Db) =>
  db.getAllAsync<PhotoLabel>('SELECT id, dogId, recordId, digest, size FROM photos ORDER BY +seq');

/** A photo's JPEG in base64, or null if it is damaged or gone. */
export async function selectJpeg(db: Db, { id, digest }: PhotoLabel): Promise<string | null> {
  const row = await db
    .getFirstAsync<{ base64: string }>('SELECT base64 FROM photos WHERE id = ?', [id])
    .catch(unlessDamaged);
  return row && (await photoDigest(String(row.base64))) === digest ? row.base64 : null;
}
