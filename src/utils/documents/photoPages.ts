// The photos of papers that a document ends with.
import { PRINTING } from '@/config/limits';
import { groupsOf } from '@/utils/basics/collections';
import { formatCount, formatDay, plural } from '@/utils/basics/text';
import type { CareRecord } from '@/utils/model/care';
import { photoUri } from '@/utils/model/dogText';
import type { Dog, Photo } from '@/utils/model/records';
import { markup, ownerText, paragraph, section } from './html';
import { titleCell } from './page';

/** One picture, and the records that it is on. */
type Sheet = { photo: string | null; records: CareRecord[] };

/** A photo is its JPEG in base64, or null if it is damaged. `leftOut` counts those with no room. */
export type PhotoPages = { sheets: Sheet[]; leftOut: number };

/** All of a photo but its picture. */
export type PhotoLabel = Omit<Photo, 'base64'> & { size: number };

/**
 * Those of a dog's `photos` that a document has room for, in the order of `records`. A picture that is
 * on several comes once, and each record's first comes before any second.
 */
export function choosePhotos(records: CareRecord[], photos: PhotoLabel[], most = Infinity) {
  const byRecord = groupsOf(photos, ({ recordId }) => recordId ?? '');
  const uses = records.flatMap(
    (record) => byRecord.get(record.id)?.map((photo, rank) => ({ photo, record, rank })) ?? [],
  );
  const all = [...groupsOf(uses, ({ photo }) => photo.digest).values()].map((same) => ({
    photo: same[0].photo,
    records: [...new Set(same.map(({ record }) => record))],
    rank: Math.min(...same.map(({ rank }) => rank)),
  }));
  let room = PRINTING.photoBytes - (byRecord.get('')?.[0].size ?? 0);
  const byRank = all.slice(0, most).sort((a, b) => a.rank - b.rank);
  const fitting = new Set(byRank.filter(({ photo }) => (room -= photo.size) >= 0));
  return { sheets: all.filter((sheet) => fitting.has(sheet)), leftOut: all.length - fitting.size };
}

/** More would take the caption's room from the photo. */
const MOST_NAMED = 4;

function nameRecords(records: CareRecord[]) {
  const names = records
    .slice(0, MOST_NAMED)
    .map((one, at) => [at > 0 && '; ', titleCell(one), ', ', formatDay(one.dateGiven)]);
  const more = records.length - MOST_NAMED;
  return [names, more > 0 && ` and ${formatCount(more)} more`];
}

export function photoPages({ sheets, leftOut }: PhotoPages, dog: Dog) {
  const notes = sheets
    .filter(({ photo }) => photo === null)
    .map(({ records }) => paragraph('A photo could not be read: ', nameRecords(records), '.'));
  if (leftOut > 0) {
    const are = leftOut === 1 ? 'is' : 'are';
    notes.push(paragraph(`${plural(leftOut, 'more photo')} ${are} left out, for lack of room.`));
  }
  return [
    notes.length > 0 && section('Photos', notes),
    sheets.map(
      ({ photo, records }) =>
        photo &&
        markup`<figure><figcaption>${ownerText(dog.name)} · ${nameRecords(records)}</figcaption><img alt="" src="${photoUri(photo)}"></figure>`,
    ),
  ];
}
