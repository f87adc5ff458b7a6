import * as z from 'zod/mini';
import { LIMITS } from '../../config/limits';
import { careSchema, planSchema, type Plan } from '../model/care';
import {
  checkInSchema,
  dogSchema,
  photoSchema,
  settingsSchema,
  walkSchema,
  weightSchema,
  type Dog,
  type Entries,
  type EntryKind,
  type Photo,
  type Settings,
} from '../model/records';
import { Refusal } from '../basics/refusal';
import {
  careV1,
  checkInV1,
  dogV1,
  optional,
  photoV1,
  settingsV1,
  walkV1,
  weightV1,
  type CareRecordV1,
} from '../model/version1';
import { careV2, dogV2, planV2, settingsV2 } from '../model/version2';
import { upgradeCare } from '../care/fromVersion1';

export const BACKUP_HEADER = { format: 'dog-journal-backup', schemaVersion: 3 } as const;

/** A version 1 file has no digest. */
type Portrait = { photoBase64: string | null; photoSha256?: string | null };

export type Backup = { [K in EntryKind]: Entries[K][] } & {
  exportedAt: string;
  settings: Settings;
  dogs: Dog[];
  /** One from a version 1 file has no digest yet. */
  photos: (Omit<Photo, 'digest'> & { digest?: string })[];
  plans: Plan[];
};

export const NOUNS = {
  dogs: 'dog',
  careRecords: 'care record',
  plans: 'care plan',
  weights: 'weight',
  checkIns: 'check-in',
  walks: 'walk',
  photos: 'photo',
};

export type ListName = keyof typeof NOUNS;
export type Fields = Record<string, unknown>;
export type Schema = z.ZodMiniType<Fields> & { shape: z.core.$ZodShape };

/** One version of the file. A database of the same version has a table for each schema. */
export type Version = {
  settings: Schema;
  /** A dog as it is stored, without its photo. */
  dog: Schema;
  lists: Partial<Record<ListName, Schema>>;
  /** Where a key may be left out, a misspelt one reads as empty. */
  needsEveryKey: boolean;
  /** Brings a file that has passed its checks up to the latest version. */
  upgrade: (file: Fields) => Backup;
};

const photo = { photoBase64: optional(photoV1.shape.base64) };
const daily = { weights: weightV1, checkIns: checkInV1, walks: walkV1 };

function fromVersion2(file: Fields): Backup {
  const old = file as Omit<Backup, 'dogs'> & { dogs: (Dog & Portrait)[] };
  const photos: Backup['photos'] = [];
  const dogs = old.dogs.map(({ photoBase64: base64, photoSha256: digest, ...dog }) => {
    if (base64 ? digest === null : digest)
      throw new Refusal(`The photo of ${dog.name} is damaged.`);
    if (base64)
      photos.push({
        id: dog.id,
        dogId: dog.id,
        recordId: null,
        digest: digest ?? undefined,
        base64,
      });
    return { ...dog, breedName: null, birthEstimated: false };
  });
  return { ...old, dogs, photos };
}

export const VERSIONS: Partial<Record<number, Version>> = {
  1: {
    settings: settingsV1,
    dog: dogV1,
    lists: { dogs: z.extend(dogV1, photo), careRecords: careV1, ...daily },
    needsEveryKey: false,
    upgrade(file) {
      const old = file as Omit<Backup, 'careRecords'> & { careRecords: CareRecordV1[] };
      return fromVersion2({
        ...old,
        ...upgradeCare(old.dogs, old.careRecords),
        settings: { ...old.settings, missedCare: 'once' },
        dogs: old.dogs.map((dog) => ({
          ...dog,
          allergies: null,
          contacts: null,
          archivedOn: null,
        })),
      });
    },
  },
  2: {
    settings: settingsV2,
    dog: dogV2,
    lists: {
      dogs: z.extend(dogV2, { ...photo, photoSha256: z.nullable(z.string()) }),
      careRecords: careV2,
      plans: planV2,
      ...daily,
    },
    needsEveryKey: true,
    upgrade: fromVersion2,
  },
  3: {
    settings: settingsSchema,
    dog: dogSchema,
    lists: {
      dogs: dogSchema,
      careRecords: careSchema,
      plans: planSchema,
      weights: weightSchema,
      checkIns: checkInSchema,
      walks: walkSchema,
      photos: photoSchema,
    },
    needsEveryKey: true,
    upgrade: (file) => file as Backup,
  },
};

export const listsOf = (version: Version) => Object.entries(version.lists) as [ListName, Schema][];

export const TOO_LARGE = `larger than ${LIMITS.backupBytes / 1e6} MB, the most that a backup can hold`;

export function checkBackupSize(bytes: number): void {
  if (bytes > LIMITS.backupBytes) throw new Refusal(`It is ${TOO_LARGE}.`);
}
