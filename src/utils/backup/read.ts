import * as z from 'zod/mini';
import { instantSchema } from '../model/fields';
import { Refusal } from '../basics/refusal';
import { faultIn, missing, placeOf } from './faults';
import {
  BACKUP_HEADER,
  checkBackupSize,
  listsOf,
  VERSIONS,
  type Backup,
  type Fields,
  type Schema,
  type Version,
} from './format';
import { createLinkCheck } from './links';
import { NOT_A_BACKUP, scan, type Bytes } from './scan';

const exportSchema = z.object({ exportedAt: instantSchema });

/** Reads only as far as the two keys that say how to read the rest. The app writes them first. */
async function readVersion(file: Bytes): Promise<Version> {
  const head = new Map<string, unknown>();
  await scan(file, {
    member: (key, value) => head.set(key, value),
    isDone: () => head.has('format') && head.has('schemaVersion'),
  });
  if (head.get('format') !== BACKUP_HEADER.format) throw new Refusal(NOT_A_BACKUP);
  const given = head.get('schemaVersion');
  const number = typeof given === 'number' ? given : 0;
  const version = VERSIONS[number];
  if (version) return version;
  throw new Refusal(
    number > BACKUP_HEADER.schemaVersion
      ? 'It was made by a newer version of the app. Update the app, then try again.'
      : 'Its version number is missing or damaged.',
  );
}

/** Checks all of a file and returns its contents in the latest version, or throws a Refusal with the cause. */
export async function readBackup(file: Bytes, progress: (share: number) => void): Promise<Backup> {
  checkBackupSize(file.size);
  const version = await readVersion(file);
  const links = createLinkCheck('plans' in version.lists);

  function checker(schema: Schema) {
    const required = version.needsEveryKey ? Object.keys(schema.shape) : [];
    return (value: unknown, place: () => string): Fields => {
      if (typeof value === 'object' && value !== null && !Array.isArray(value)) {
        for (const key of required) if (!(key in value)) throw missing(place(), key);
      }
      const { data } = schema.safeParse(value);
      if (!data) throw faultIn(place(), schema, value);
      return data;
    };
  }

  const members = new Map<string, unknown>();
  const lists = new Map(
    listsOf(version).map(([name, schema]) => [
      name as string,
      { name, check: checker(schema), records: [] as Fields[] },
    ]),
  );
  await scan(file, {
    progress,
    member: (key, value) => members.set(key, value),
    item(key, value, index) {
      const list = lists.get(key);
      if (!list) return;
      const record = list.check(value, () => placeOf(list.name, index));
      links.add(list.name, record, index);
      list.records.push(record);
    },
  });

  const head = Object.fromEntries(members);
  if (!head.settings) throw missing('the file', 'settings');
  const contents = {
    ...checker(exportSchema)(head, () => 'the file'),
    settings: checker(version.settings)(head.settings, () => 'the settings'),
  } as Fields;
  for (const { name, records } of lists.values()) {
    if (!Array.isArray(head[name])) throw missing('the file', name);
    contents[name] = records;
  }
  links.finish();
  return version.upgrade(contents);
}
