import { BACKUP_LIMITS, LIMITS } from '../../config/limits';
import { Refusal } from '../basics/refusal';
import { plural } from '../basics/text';
import { TOO_LARGE, type Fields, type ListName } from './format';

type Size = { bytes: number; records: number; photos: number; photoBytes: number };

/** Refuses to write a backup that could not be restored, and says what would make it fit. */
function checkFits({ bytes, records, photos, photoBytes }: Size): void {
  const excess = bytes - LIMITS.backupBytes;
  if (excess > photoBytes || records > BACKUP_LIMITS.records) {
    throw new Refusal(
      'The journal has more records than a backup can hold. Export the papers of a dog that you no longer need here, delete that dog, then try again.',
    );
  }
  if (excess > 0) {
    const toRemove = Math.ceil(excess / (photoBytes / photos));
    throw new Refusal(
      `Photos make it ${TOO_LARGE}. Remove about ${plural(toRemove, 'photo')} by editing those dogs, then try again.`,
    );
  }
}

/** Builds the file's bytes from lists that may be filled in any order. */
export function createWriter(names: ListName[]) {
  const encoder = new TextEncoder();
  const lists = new Map(names.map((name) => [name, [] as Uint8Array<ArrayBuffer>[]]));
  const size = { records: 0, photos: 0, photoBytes: 0 };

  function add(name: ListName, records: Fields[]) {
    const parts = lists.get(name);
    if (!parts || records.length === 0) return;
    size.records += records.length;
    for (const record of records) {
      const photoBase64 = record.base64 ?? record.photoBase64;
      if (typeof photoBase64 !== 'string') continue;
      size.photos++;
      size.photoBytes += photoBase64.length;
    }
    parts.push(encoder.encode((parts.length ? ',' : '') + JSON.stringify(records).slice(1, -1)));
  }

  function finish(head: Fields) {
    const parts = [encoder.encode(JSON.stringify(head).slice(0, -1))];
    for (const [name, list] of lists) {
      parts.push(encoder.encode(`,"${name}":[`), ...list, encoder.encode(']'));
    }
    parts.push(encoder.encode('}'));
    checkFits({ ...size, bytes: parts.reduce((sum, part) => sum + part.length, 0) });
    return parts;
  }

  return { add, finish };
}
