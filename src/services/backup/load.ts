import { ENTRY_KINDS } from '@/config/choices';
import { selectNumber } from '@/services/database/statements';
import { defineTable, type Db } from '@/services/database/tables';
import { photoDigest } from '@/services/device/crypto';
import { placeOf } from '@/utils/backup/faults';
import { idOf } from '@/utils/backup/partial';
import { readRecords, type Progress } from '@/utils/backup/read';
import type { Bytes } from '@/utils/backup/scan';
import { Refusal } from '@/utils/basics/refusal';
import type { Version } from '@/utils/formats/versions';
import type { Fields, List } from '@/utils/model/lists';

// A file's records go into empty tables, where each one's row number is its place in its list. The
// database then checks how they refer to each other, so that nothing has to be kept in memory.

const usedTwice = (place: string) => `The id of ${place} is used twice.`;

async function insert(db: Db, name: string, list: List, records: Fields[], before: number) {
  await defineTable(name, list.schema, list.derived).add(db, records);
  if ((await selectNumber(db, 'SELECT changes()')) === records.length) return;

  const added = await db.getAllAsync<{ id: string }>(
    `SELECT id FROM ${name} WHERE rowid > ? ORDER BY rowid`,
    [before],
  );
  const index = records.findIndex((record, at) => idOf(list, record) !== added[at]?.id);
  const refused = records[index] as Fields;
  const place = placeOf(list, before + index + 1);
  const twin = await selectNumber(
    db,
    `SELECT rowid FROM ${name} WHERE id = ?`,
    idOf(list, refused),
  );
  if (list.quota && !twin) throw new Refusal(list.quota.fault(refused));
  if (twin && list.derived?.id) {
    throw new Refusal(`The same care has both ${placeOf(list, twin)} and ${place}.`);
  }
  throw new Refusal(usedTwice(place));
}

async function checkDigests(photos: Fields[], list: List, before: number) {
  for (const [index, { base64, digest }] of photos.entries()) {
    if (digest !== (await photoDigest(String(base64)))) {
      throw new Refusal(`The picture in ${placeOf(list, before + index + 1)} is damaged.`);
    }
  }
}

async function insertPortraits(db: Db, schema: List['schema'], dogs: Fields[]) {
  for (const { id, name, photoBase64: base64, photoSha256: digest } of dogs) {
    if (digest !== undefined && digest !== (base64 && (await photoDigest(String(base64))))) {
      throw new Refusal(`The photo of ${name} is damaged.`);
    }
    if (base64) await defineTable('photos', schema).put(db, [{ id, base64, digest }]);
  }
}

async function checkLinks(db: Db, { lists }: Version) {
  /** In `fault`, # stands for the record. */
  async function refuseFirst(name: string, condition: string, fault: string) {
    const sql = `SELECT rowid FROM ${name} AS one WHERE ${condition} ORDER BY +rowid LIMIT 1`;
    const number = await selectNumber(db, sql);
    if (number) throw new Refusal(fault.replace('#', placeOf(lists[name] as List, number)));
  }
  const sameDog = (table: string, condition: string) =>
    `EXISTS (SELECT 1 FROM ${table} WHERE ${condition} AND dogId = one.dogId)`;

  const kinds = Object.keys(ENTRY_KINDS);
  for (const [name, { links = {} }] of Object.entries(lists)) {
    if (name === 'dogs') continue;
    await refuseFirst(
      name,
      'dogId NOT IN (SELECT id FROM dogs)',
      'The dog of # is not in the file.',
    );
    for (const [field, { to }] of Object.entries(links)) {
      await refuseFirst(
        name,
        `${field} NOT NULL AND NOT ${sameDog(to, `id = one.${field}`)}`,
        `The ${lists[to]?.noun} of # is not in the file, or is another dog’s.`,
      );
    }
    // The Log mixes the kinds of entry, and tells them apart by id.
    for (const other of name in ENTRY_KINDS ? kinds.slice(0, kinds.indexOf(name)) : []) {
      await refuseFirst(name, `id IN (SELECT id FROM ${other})`, usedTwice('#'));
    }
  }

  if (lists.plans) {
    const without = (table: string) => `NOT ${sameDog(table, 'seriesKey = one.seriesKey')}`;
    await refuseFirst('careRecords', without('plans'), 'There is no care plan for #.');
    await refuseFirst('plans', without('careRecords'), 'There is no care record for #.');
  }
  const quota = lists.photos?.quota;
  if (!quota) return;
  const fullest = await db.getFirstAsync<Fields & { count: number }>(
    'SELECT recordId, dogId, count(*) AS count FROM photos GROUP BY recordId, dogId ORDER BY count DESC LIMIT 1',
  );
  if (fullest && fullest.count > quota.most(fullest)) throw new Refusal(quota.fault(fullest));
}

/** Fills a new database of the file's version, or throws a Refusal. Resolves to what it says of itself. */
export async function loadBackup(db: Db, file: Bytes, version: Version, progress: Progress) {
  const { settings, ...origin } = await readRecords(
    file,
    version,
    async (name, list, records, before) => {
      if (name === 'photos') await checkDigests(records, list, before);
      await insert(db, name, list, records, before);
      if (name === 'dogs' && version.portraits)
        await insertPortraits(db, version.portraits.photo, records);
    },
    progress,
  );
  await defineTable('settings', version.settings, { id: () => 1 }).put(db, [settings]);
  await checkLinks(db, version);
  return origin;
}
