import * as z from 'zod/mini';
import { BACKUP_LIMITS } from '@/config/limits';
import { Refusal } from '@/utils/basics/refusal';
import { formatCount } from '@/utils/basics/text';
import type { Version } from '@/utils/formats/versions';
import { instantSchema } from '@/utils/model/fields';
import type { Fields, List, Schema } from '@/utils/model/lists';
import { faultIn, missing, placeOf } from './faults';
import {
  addTo,
  checkFileSize,
  excessOf,
  findVersion,
  FORMAT,
  NO_SIZE,
  VERSIONS,
  type Size,
} from './format';
import { scan, type Bytes } from './scan';

export type Progress = (share: number) => void;

/** Is given a list's records a few at a time, with the number of those that came before. */
type Take = (name: string, list: List, records: Fields[], before: number) => Promise<void>;

const exportSchema = z.object({ exportedAt: instantSchema });

/** Apart from the lists, these are all that is kept of a file. Unknown parts may be huge. */
const HEAD = ['format', 'schemaVersion', 'exportedAt', 'settings', 'partial'];

/** Whether a list is in any version after the one that is named. */
const isKnownList = (key: string, after = 0) =>
  VERSIONS.slice(after).some(({ lists }) => Object.hasOwn(lists, key));

function checkSize(size: Size): void {
  const excess = excessOf(size);
  if (excess) throw new Refusal(`It has more than ${excess}, the most that a backup can hold.`);
}

/** Reads only as far as the two keys that say how to read the rest. The app writes them first. */
export async function readVersion(file: Bytes): Promise<Version> {
  checkFileSize(file.size);
  if (file.size === 0) throw new Refusal('It is empty.');
  const head = new Map<string, unknown>();
  const isBackup = () => head.get('format') === FORMAT;
  let records = 0;
  await scan(file, {
    isLenient: true,
    isList: isKnownList,
    items: (_, values) => checkSize({ ...NO_SIZE, records: (records += values.length) }),
    member: (key, value) =>
      HEAD.includes(key) && head.set(key, value).has('format') && head.has('schemaVersion'),
  }).catch((error: unknown) => {
    // What is wrong with a file that is no backup is beside the point.
    if (isBackup() || !(error instanceof Refusal)) throw error;
  });
  if (!isBackup()) throw new Refusal('It is not a Dog Health Journal backup.');

  const number = head.get('schemaVersion');
  const version = findVersion(number);
  if (version) return version;
  throw new Refusal(
    typeof number === 'number' && number > VERSIONS.length
      ? 'It was made by a newer version of the app. Update the app, then try again.'
      : 'Its version number is missing or damaged.',
  );
}

function checker(schema: Schema, { number }: Version) {
  // Where a key may be left out, as in version 1, a misspelt one reads as empty.
  const required = number > 1 ? Object.keys(schema.shape) : [];
  return (value: unknown, place: () => string): Fields => {
    if (typeof value === 'object' && value !== null && !Array.isArray(value)) {
      for (const key of required) if (!(key in value)) throw missing(place(), key);
    }
    const { data } = schema.safeParse(value);
    if (!data) throw faultIn(place(), schema, value);
    return data;
  };
}

/** An upgrade takes a series at a time, so absurdly many would seem to hang, and a huge one to crash. */
function createSeriesCount() {
  const lengths = new Map<string, number>();
  const { series, seriesLength } = BACKUP_LIMITS.upgrade;
  const tooMany = (most: number, what: string) =>
    new Refusal(`It has more than ${formatCount(most)} ${what}, the most that can be upgraded.`);

  return (list: List, records: Fields[]) => {
    for (const record of records) {
      const key = `${record.dogId} ${list.derived?.seriesKey?.(record)}`;
      const length = (lengths.get(key) ?? 0) + 1;
      if (length > seriesLength) throw tooMany(seriesLength, 'records of one kind of care');
      if (lengths.set(key, length).size > series) throw tooMany(series, 'kinds of care');
    }
  };
}

/** Checks each record by itself and passes it to `take`, or throws a Refusal with the cause. */
export async function readRecords(file: Bytes, version: Version, take: Take, progress: Progress) {
  const head = new Map<string, unknown>();
  const counts = new Map<string, number>();
  const size = { ...NO_SIZE };
  const { number } = version;
  const countSeries = createSeriesCount();

  await scan(file, {
    isList(key) {
      const isOwn = Object.hasOwn(version.lists, key);
      if (!isOwn && isKnownList(key, number))
        throw new Refusal(`Its version number is wrong: version ${number} has no “${key}”.`);
      return isOwn;
    },
    member(key, value) {
      if (HEAD.includes(key)) head.set(key, value);
      else if (isKnownList(key)) head.set(key, Array.isArray(value));
    },
    async items(name, values, bytes) {
      const list = version.lists[name] as List;
      const before = counts.get(name) ?? 0;
      const check = checker((name === 'dogs' && version.portraits?.dog) || list.schema, version);
      const records = values.map((value, index) =>
        check(value, () => placeOf(list, before + index + 1)),
      );
      counts.set(name, before + records.length);
      addTo(size, name, records);
      checkSize({ ...size, bytes });
      if (name === 'careRecords' && number < 3) countSeries(list, records);
      await take(name, list, records, before);
      progress(bytes / file.size);
    },
  });
  checkSize({ ...size, bytes: file.size });

  if (!head.get('settings')) throw missing('the file', 'settings');
  for (const name of Object.keys(version.lists)) {
    if (!head.get(name)) throw missing('the file', name);
  }
  const { exportedAt } = checker(exportSchema, version)(Object.fromEntries(head), () => 'the file');
  const settings = checker(version.settings, version)(head.get('settings'), () => 'the settings');
  return { exportedAt: String(exportedAt), settings, isPartial: head.get('partial') === true };
}
