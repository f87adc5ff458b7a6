import * as z from 'zod/mini';
import { LIMITS } from '../../config/limits';
import {
  careSchema,
  checkInSchema,
  dogSchema,
  photoSchema,
  planSchema,
  settingsSchema,
  walkSchema,
  weightSchema,
  type Dog,
  type Entries,
  type EntryKind,
  type Plan,
  type Settings,
} from '../model/records';
import { Refusal } from '../basics/refusal';
import {
  careSchemaV1,
  dogSchemaV1,
  settingsSchemaV1,
  upgradeCare,
  type CareRecordV1,
} from '../care/fromVersion1';

export const BACKUP_HEADER = { format: 'dog-journal-backup', schemaVersion: 2 } as const;

/** A version 1 file has no digest. */
type Photo = { photoBase64: string | null; photoSha256?: string | null };

export type Backup = { [K in EntryKind]: Entries[K][] } & {
  exportedAt: string;
  settings: Settings;
  dogs: (Dog & Photo)[];
  plans: Plan[];
};

export const NOUNS = {
  dogs: 'dog',
  careRecords: 'care record',
  plans: 'care plan',
  weights: 'weight',
  checkIns: 'check-in',
  walks: 'walk',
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

const photo = { photoBase64: photoSchema };
const daily = { weights: weightSchema, checkIns: checkInSchema, walks: walkSchema };

export const VERSIONS: Partial<Record<number, Version>> = {
  1: {
    settings: settingsSchemaV1,
    dog: dogSchemaV1,
    lists: { dogs: z.extend(dogSchemaV1, photo), careRecords: careSchemaV1, ...daily },
    needsEveryKey: false,
    upgrade(file) {
      const old = file as Omit<Backup, 'careRecords'> & { careRecords: CareRecordV1[] };
      return {
        ...old,
        ...upgradeCare(old.dogs, old.careRecords),
        settings: { ...old.settings, missedCare: 'once' },
        dogs: old.dogs.map((dog) => ({
          ...dog,
          allergies: null,
          contacts: null,
          archivedOn: null,
        })),
      };
    },
  },
  2: {
    settings: settingsSchema,
    dog: dogSchema,
    lists: {
      dogs: z.extend(dogSchema, { ...photo, photoSha256: z.nullable(z.string()) }),
      careRecords: careSchema,
      plans: planSchema,
      ...daily,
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
