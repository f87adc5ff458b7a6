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
  settingsSchema,
  walkSchema,
  weightSchema,
  type Dog,
  type Entries,
  type EntryKind,
  type Settings,
} from './records';
import { Refusal } from './refusal';
import { formatCount } from './text';

export const BACKUP_HEADER = { format: 'dog-journal-backup', schemaVersion: 1 } as const;

export type Backup = { [K in EntryKind]: Entries[K][] } & {
  exportedAt: string;
  dogs: (Dog & { photoBase64: string | null })[];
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

const FIELD_NAMES: Partial<Record<PropertyKey, string>> = {
  kg: 'weight',
  durationMin: 'duration',
  distanceKm: 'distance',
  photoBase64: 'photo',
  checkIns: 'check-ins',
};

const fieldName = (key: PropertyKey) =>
  FIELD_NAMES[key] ?? String(key).replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

/** Names the first thing that is wrong with a value that failed its schema. */
function refuse(place: string, schema: z.ZodMiniType, value: unknown): never {
  const issue = schema.safeParse(value, {
    reportInput: true,
    error: () => 'Is not a value that the app knows.',
  }).error?.issues[0];
  const where = [place, issue?.path.map(fieldName).join(' ')].filter(Boolean).join(', ');
  throw new Refusal(`${where}: ${issue?.input === undefined ? 'Is missing.' : issue.message}`);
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
    throw new Refusal('It is not a backup, or it was damaged or cut short.');
  }
  if (file?.format !== BACKUP_HEADER.format)
    throw new Refusal('It is not a Dog Health Journal backup.');
  if (file.schemaVersion !== BACKUP_HEADER.schemaVersion) {
    throw new Refusal(
      typeof file.schemaVersion === 'number' && file.schemaVersion > BACKUP_HEADER.schemaVersion
        ? 'It was made by a newer version of the app. Update the app, then try again.'
        : 'Its version number is missing or damaged.',
    );
  }
  return outline.safeParse(file).data ?? refuse('Backup', outline, file);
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
    const { noun, schema } = LISTS[name];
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
  return file as Backup;
}
