import * as z from 'zod/mini';
import { BATCH_SIZE, LIMITS } from '../config/limits';
import { keysOf } from './choices';
import { formatDay } from './dates';
import {
  careSchema,
  checkInSchema,
  dogSchema,
  instantSchema,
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
} from './records';
import { Refusal } from './refusal';
import { formatCount } from './text';
import {
  careSchemaV1,
  dogSchemaV1,
  settingsSchemaV1,
  upgradeCare,
  type CareRecordV1,
} from './version1';

export const BACKUP_HEADER = { format: 'dog-journal-backup', schemaVersion: 2 } as const;

export type Backup = { [K in EntryKind]: Entries[K][] } & {
  exportedAt: string;
  dogs: (Dog & { photoBase64: string | null })[];
  plans: Plan[];
  settings: Settings;
};

/** Dogs come first, since the other lists refer to them. */
const LISTS = {
  dogs: { noun: 'Dog', schema: z.extend(dogSchema, { photoBase64: photoSchema }) },
  careRecords: { noun: 'Care record', schema: careSchema },
  weights: { noun: 'Weight', schema: weightSchema },
  checkIns: { noun: 'Check-in', schema: checkInSchema },
  walks: { noun: 'Walk', schema: walkSchema },
};

const LISTS_V1 = {
  ...LISTS,
  dogs: { noun: 'Dog', schema: z.extend(dogSchemaV1, { photoBase64: photoSchema }) },
  careRecords: { noun: 'Care record', schema: careSchemaV1 },
};

const list = z.custom<unknown[]>(Array.isArray);
const outline = z.object({
  exportedAt: instantSchema,
  settings: settingsSchema,
  dogs: list,
  careRecords: list,
  weights: list,
  checkIns: list,
  walks: list,
});

const outlineV1 = z.extend(outline, { settings: settingsSchemaV1 });
const outlineV2 = z.extend(outline, { plans: z.array(planSchema) });

const FIELD_NAMES: Partial<Record<PropertyKey, string>> = {
  kg: 'weight',
  durationMin: 'duration',
  distanceKm: 'distance',
  photoBase64: 'photo',
  checkIns: 'check-ins',
};

const fieldName = (key: PropertyKey) =>
  FIELD_NAMES[key] ?? String(key).replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

const EXAMPLES: Partial<Record<string, string>> = {
  date: ' Write it like 2024-03-10.',
  datetime: ' Write it like 2024-03-10T20:25:00-08:00.',
};

/** Names the first thing that is wrong with a value that failed its schema. */
function refuse(place: string, schema: z.ZodMiniType, value: unknown): never {
  const options = { reportInput: true, error: () => 'Is not a value that the app knows.' };
  const [issue] = schema.safeParse(value, options).error?.issues ?? [];
  const where = [place, issue?.path.map(fieldName).join(' ')].filter(Boolean).join(', ');
  if (issue?.input === undefined) throw new Refusal(`${where}: Is missing.`);
  const { input, message } = issue;
  const isShort =
    typeof input === 'string' ? input.length <= 40 : input === null || typeof input !== 'object';
  const example = issue.code === 'invalid_format' && EXAMPLES[issue.format];
  throw new Refusal(
    `${where}${isShort ? ` ${JSON.stringify(input)}` : ''}: ${message}${example || ''}`,
  );
}

export function checkBackupSize(bytes: number): void {
  if (bytes > LIMITS.backupBytes) {
    throw new Refusal(
      `It is larger than ${LIMITS.backupBytes / 1e6} MB, the most that a backup can hold.`,
    );
  }
}

function parseOutline(text: string) {
  let file: Partial<Record<string, unknown>> | null;
  try {
    file = JSON.parse(text.trimStart()); // A byte order mark counts as white space here.
  } catch {
    throw new Refusal(
      /\S/.test(text)
        ? 'It is not valid JSON. It may be damaged, cut short or not a backup.'
        : 'It is empty.',
    );
  }
  if (file?.format !== BACKUP_HEADER.format)
    throw new Refusal('It is not a Dog Health Journal backup.');
  if (file.schemaVersion === 1)
    return outlineV1.safeParse(file).data ?? refuse('Backup', outlineV1, file);
  if (file.schemaVersion !== BACKUP_HEADER.schemaVersion) {
    throw new Refusal(
      typeof file.schemaVersion === 'number' && file.schemaVersion > BACKUP_HEADER.schemaVersion
        ? 'It was made by a newer version of the app. Update the app, then try again.'
        : 'Its version number is missing or damaged.',
    );
  }
  return outlineV2.safeParse(file).data ?? refuse('Backup', outlineV2, file);
}

/**
 * Checks the whole text of a backup and returns its contents, or throws a Refusal with the cause.
 * It yields the share that is done after each batch, so that the caller can let the screen move.
 */
export function* readBackup(text: string): Generator<number, Backup> {
  const file = parseOutline(text);
  const total = keysOf(LISTS).reduce((sum, name) => sum + file[name].length, 0);
  const ids = new Set<string>();
  const checkInDays = new Map<string, Set<string>>(); // by dog

  for (const name of keysOf(LISTS)) {
    const { noun, schema } = ('plans' in file ? LISTS : LISTS_V1)[name];
    const records = file[name];
    for (let index = 0; index < records.length; index++) {
      const place = () => `${noun} ${formatCount(index + 1)}`;
      const record =
        schema.safeParse(records[index]).data ?? refuse(place(), schema, records[index]);
      if (ids.has(record.id)) throw new Refusal(`${place()} has the same id as an earlier record.`);
      ids.add(record.id);

      if ('dogId' in record) {
        const days = checkInDays.get(record.dogId);
        if (!days) throw new Refusal(`${place()} belongs to a dog that is not in the file.`);
        if ('stool' in record) {
          if (days.has(record.date)) {
            throw new Refusal(`One dog has two check-ins on ${formatDay(record.date)}.`);
          }
          days.add(record.date);
        }
      } else {
        checkInDays.set(record.id, new Set());
      }

      // Replacing in place keeps one copy of the journal in memory.
      records[index] = record;
      if (ids.size % BATCH_SIZE === 0) yield ids.size / total;
    }
  }
  if ('plans' in file) return file as Backup;
  const old = file as unknown as Omit<Backup, 'careRecords'> & { careRecords: CareRecordV1[] };
  return {
    ...old,
    ...upgradeCare(old.dogs, old.careRecords),
    dogs: old.dogs.map((dog) => ({ ...dog, allergies: null, contacts: null, archivedOn: null })),
    settings: { ...old.settings, missedCare: 'once' },
  };
}
