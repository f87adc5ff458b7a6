import { BACKUP_HEADER, listsOf, VERSIONS, type Fields } from '../../utils/backup/format';
import { seriesOf } from '../../utils/backup/links';
import { standInDog } from '../../utils/backup/losses';
import { createWriter } from '../../utils/backup/write';
import { blankPlan } from '../../utils/care/series';
import type { CareRecord } from '../../utils/model/care';
import { photoSchema } from '../../utils/model/records';
import { photoV1 } from '../../utils/model/version1';
import { photoV2 } from '../../utils/model/version2';
import { defaultSettings } from '../../utils/model/defaultSettings';
import type { Db } from '../database/connection';
import { Damaged } from '../database/damage';
import { createReader } from '../database/salvage';
import { photoDigest } from '../device/digest';
import { phoneRegion } from '../device/region';

/** Is told the share of the work that is done, from 0 to 1. */
export type Progress = (share: number) => void;

export const unreadable = () =>
  new Damaged('The journal is damaged, and none of it can be read. Restore an earlier backup.');

/**
 * The bytes of a backup of all that can be read, in the database's own version. What the rest
 * depends on is stood in for, so the file always restores.
 */
export async function selectBackup(db: Db, schemaVersion: number, progress: Progress) {
  const version = VERSIONS[schemaVersion];
  if (!version) throw unreadable();
  const exportedAt = new Date().toISOString();
  const names = listsOf(version).map(([name]) => name);
  const reader = await createReader(
    db,
    ['settings', ...new Set([...names, 'photos' as const])],
    progress,
  );
  const writer = createWriter(names);

  const owners = new Set<string>();
  const series = new Map<string, Fields>();
  for (const [name, schema] of listsOf(version)) {
    if (name === 'dogs' || name === 'plans' || name === 'photos') continue;
    await reader.each(name, schema, (records) => {
      for (const record of records) {
        owners.add(String(record.dogId));
        if (name === 'careRecords') series.set(seriesOf(record), record);
      }
      writer.add(name, records);
    });
  }

  if (version.lists.plans) {
    const plans = await reader.all('plans', version.lists.plans);
    // Deleting a key also tells whether the series has a record.
    const kept = plans.filter((plan) => series.delete(seriesOf(plan)));
    const blanks = [...series.values()].map((record) => blankPlan(record as CareRecord));
    if (blanks.length > 0) reader.losses.plans = blanks.length;
    writer.add('plans', [...kept, ...blanks]);
  }

  const photos = new Map<unknown, Fields>();
  const hasDigests = schemaVersion > 1;
  for (const photo of await reader.all(
    'photos',
    schemaVersion > 2 ? photoSchema : hasDigests ? photoV2 : photoV1,
  )) {
    const { id, base64, digest } = photo;
    if (hasDigests && digest !== (await photoDigest(String(base64)))) reader.lose('photos');
    else if (version.lists.photos) {
      owners.add(String(photo.dogId));
      writer.add('photos', [photo]);
    } else photos.set(id, { photoBase64: base64, photoSha256: digest });
  }

  const dogs = await reader.all('dogs', version.dog);
  for (const { id } of dogs) owners.delete(String(id));
  const standIns = [...owners].map((id, index) => standInDog(id, index, exportedAt));
  if (standIns.length > 0) reader.losses.dogs ??= standIns.length;
  for (const dog of [...dogs, ...standIns]) {
    const none = !version.lists.photos && {
      photoBase64: null,
      photoSha256: hasDigests ? null : undefined,
    };
    writer.add('dogs', [{ ...version.dog.parse(dog), ...(photos.get(dog.id) ?? none) }]);
  }

  const [stored] = await reader.all('settings', version.settings);
  const settings = stored ?? version.settings.parse(defaultSettings(phoneRegion()));
  const { losses } = reader;
  if (dogs.length + standIns.length === 0 && Object.keys(losses).length > 0) throw unreadable();
  const parts = writer.finish({ ...BACKUP_HEADER, schemaVersion, exportedAt, settings });
  return { parts, losses, exportedAt };
}
