import { Damaged, isSound } from '@/services/database/damage';
import { countRows, salvage } from '@/services/database/salvage';
import type { Db } from '@/services/database/tables';
import { phoneRegion } from '@/services/device/region';
import { photoDigest } from '@/services/device/crypto';
import { findVersion, FORMAT } from '@/utils/backup/format';
import { createSieve, describeLosses, idOf, standInDog, type Losses } from '@/utils/backup/partial';
import type { Progress } from '@/utils/backup/read';
import { createWriter, type Append } from '@/utils/backup/write';
import { standInPlan } from '@/utils/formats/versions';
import type { Fields, List } from '@/utils/model/lists';
import { defaultSettings } from '@/utils/model/records';

export const unreadable = () =>
  new Damaged('The journal is damaged, and none of it can be read. Restore an earlier backup.');

/** A photo of version 1 has no digest. */
async function intactPhotos(photos: Fields[]) {
  const digests = await Promise.all(photos.map(({ base64 }) => photoDigest(String(base64))));
  return photos.filter(({ digest }, index) => digest === undefined || digest === digests[index]);
}

/** Reads tables as far as they can be read and restored, and keeps count of the rest. */
async function createReader(db: Db, tables: string[], progress: Progress) {
  const source = { db, isSound: await isSound(db) };
  const counts = new Map<string, number | undefined>();
  for (const table of tables) counts.set(table, await countRows(db, table));
  const total = [...counts.values()].reduce<number>((sum, count) => sum + (count ?? 0), 0);
  const sieveFor = createSieve();
  const losses: Losses = new Map();
  let done = 0;
  let isAltered = false;

  async function each(name: string, list: List, take: (records: Fields[]) => unknown) {
    const sift = sieveFor(name, list);
    const before = done;
    const isWhole = await salvage(source, name, list.schema, async (found) => {
      const intact = name === 'photos' ? await intactPhotos(found) : found;
      const records = intact.map(sift).filter((record) => record !== null);
      isAltered ||= found.some((record, index) => record !== records[index]);
      await take(records);
      progress((done += records.length) / Math.max(total, done, 1));
    });
    const lost = (counts.get(name) ?? 0) - (done - before);
    if (lost > 0) losses.set(list.noun, lost);
    else if (!isWhole) losses.set(list.noun, null);
  }

  async function all(name: string, list: List) {
    const found: Fields[] = [];
    await each(name, list, (records) => found.push(...records));
    return found;
  }

  return { each, all, losses, isWhole: () => source.isSound && !isAltered && losses.size === 0 };
}

/**
 * Writes a backup of all that can be read, in the database's own version. What the rest depends on
 * is stood in for, so the file always restores. `missing` is null if it is whole.
 */
export async function writeBackup(
  db: Db,
  schemaVersion: number,
  append: Append,
  progress: Progress,
) {
  const version = findVersion(schemaVersion);
  if (!version) throw unreadable();
  const { dogs: dogList, ...lists } = version.lists;
  const tables = new Set(['settings', 'photos', ...Object.keys(version.lists)]);
  const reader = await createReader(db, [...tables], progress);
  const writer = createWriter(append);
  const exportedAt = new Date().toISOString();

  const [stored] = await reader.all('settings', { noun: 'settings', schema: version.settings });
  const defaults = { ...defaultSettings(phoneRegion()), missedCare: 'once' };
  const settings = stored ?? version.settings.parse(defaults);
  await writer.begin({ format: FORMAT, schemaVersion, exportedAt, settings });

  const owners = new Set<unknown>();
  const unplanned = new Map<string, Fields>();
  const { plans, ...others } = lists;
  for (const [name, list] of Object.entries(others)) {
    await writer.list(name, (add) =>
      reader.each(name, list, (records) => {
        for (const record of records) {
          owners.add(record.dogId);
          if (plans && name === 'careRecords') unplanned.set(idOf(plans, record), record);
        }
        return add(records);
      }),
    );
  }

  if (plans) {
    // Deleting a key also tells whether the series has a record.
    const kept = (await reader.all('plans', plans)).filter((plan) =>
      unplanned.delete(idOf(plans, plan)),
    );
    const blanks = [...unplanned.values()].map((record) => plans.schema.parse(standInPlan(record)));
    if (blanks.length > 0) reader.losses.set(plans.noun, blanks.length);
    await writer.list('plans', (add) => add([...kept, ...blanks]));
  }

  // The dogs come last, since only now is it known which of them need a stand-in.
  const dogs = await reader.all('dogs', dogList);
  for (const { id } of dogs) owners.delete(id);
  const standIns = [...owners].map((id, index) => standInDog(String(id), index, exportedAt));
  if (standIns.length > 0 && !reader.losses.get('dog')) reader.losses.set('dog', standIns.length);

  const { portraits } = version;
  const photos = portraits
    ? await reader.all('photos', { noun: 'photo', schema: portraits.photo })
    : [];
  await writer.list('dogs', async (add) => {
    for (const dog of [...dogs, ...standIns]) {
      const { base64 = null, digest = null } = photos.find(({ id }) => id === dog.id) ?? {};
      const schema = portraits?.dog ?? dogList.schema;
      await add([schema.parse({ ...dog, photoBase64: base64, photoSha256: digest })]);
    }
  });
  await writer.end(reader.isWhole());

  if (reader.isWhole()) return { exportedAt, missing: null };
  if (dogs.length + standIns.length === 0) throw unreadable();
  return { exportedAt, missing: describeLosses(reader.losses, standIns.length > 0) };
}
