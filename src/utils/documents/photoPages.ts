// The photos of papers that a document ends with.
import { PRINTING } from '@/config/limits';
import { groupsOf } from '@/utils/basics/collections';
import { formatDay } from '@/utils/basics/dates';
import { formatCount, plural } from '@/utils/basics/text';
import type { CareRecord } from '@/utils/model/care';
import { photoUri } from '@/utils/model/dogText';
import type { Dog } from '@/utils/model/records';
import { titleCell } from './cells';
import { markup, ownerText, paragraph, section } from './html';

/** One picture, and the records that it is on. */
type Sheet<Photo> = { photo: Photo; records: CareRecord[] };

/** A photo is its JPEG in base64, or null if it is damaged. `leftOut` counts those with no room. */
export type PhotoPages = { sheets: Sheet<string | null>[]; leftOut: number };

type Label = { dogId: string; recordId: string | null; digest: string; size: number };

/** The photos of `records`, in their order. A picture that is on several comes once. */
export function sheetsOf<Photo extends Label>(records: CareRecord[], photos: Photo[]) {
  const byRecord = groupsOf(photos, ({ recordId }) => recordId ?? '');
  const uses = records.flatMap(
    (record) => byRecord.get(record.id)?.map((photo, rank) => ({ photo, record, rank })) ?? [],
  );
  return [...groupsOf(uses, ({ photo }) => photo.digest).values()].map((same) => ({
    photo: same[0].photo,
    records: [...new Set(same.map(({ record }) => record))],
    /** 0 for a record's first photo, 1 for its second. */
    rank: Math.min(...same.map(({ rank }) => rank)),
  }));
}

/** Those that a phone can print beside `taken` bytes. Each record's first comes before any second. */
export function printable<One extends Sheet<Label> & { rank: number }>(sheets: One[], taken = 0) {
  let room = PRINTING.photoBytes - taken;
  const byRank = [...sheets].sort((a, b) => a.rank - b.rank);
  const fitting = new Set(byRank.filter(({ photo }) => (room -= photo.size) >= 0));
  return sheets.filter((sheet) => fitting.has(sheet));
}

/** More would take the caption's room from the photo. */
const MOST_NAMED = 4;

const nameRecords = (records: CareRecord[]) => [
  records
    .slice(0, MOST_NAMED)
    .map((record, index) => [
      index > 0 && '; ',
      titleCell(record),
      ', ',
      formatDay(record.dateGiven),
    ]),
  records.length > MOST_NAMED && ` and ${formatCount(records.length - MOST_NAMED)} more`,
];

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
