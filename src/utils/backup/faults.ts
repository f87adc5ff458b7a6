import type * as z from 'zod/mini';
import { Refusal } from '@/utils/basics/refusal';
import { formatCount } from '@/utils/basics/text';
import type { List } from '@/utils/model/lists';

const FIELD_NAMES: Partial<Record<PropertyKey, string>> = {
  kg: 'weight',
  durationMin: 'duration',
  distanceKm: 'distance',
  base64: 'picture',
  photoBase64: 'photo',
  photoSha256: 'photo’s digest',
  nextDue: 'next due date',
  startedAt: 'start',
  createdAt: 'time of entry',
  exportedAt: 'time of export',
};

const EXAMPLES: Partial<Record<string, string>> = {
  date: ' Write it like 2024-03-10.',
  datetime: ' Write it like 2024-03-10T20:25.',
  timestamp: ' Write it like 2024-03-10T20:25:00-08:00.',
};

const fieldName = (key: PropertyKey) =>
  FIELD_NAMES[key] ?? String(key).replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

/** Counting from 1. */
export const placeOf = ({ noun }: List, number: number) => `${noun} ${formatCount(number)}`;

export const missing = (place: string, key: PropertyKey) =>
  new Refusal(`In ${place}, “${String(key)}” is missing.`);

/** Names the first thing that is wrong with a value that failed its schema. `place` is like "walk 4". */
export function faultIn(place: string, schema: z.ZodMiniType, value: unknown): Refusal {
  const options = { reportInput: true, error: () => 'Is not one that the app knows.' };
  const [issue] = schema.safeParse(value, options).error?.issues ?? [];
  const path = issue?.path.filter((key) => typeof key === 'string') ?? [];
  if (!issue || path.length === 0)
    return new Refusal(`There is no record where ${place} should be.`);

  const { input, message, code } = issue;
  if (input === undefined && code !== 'custom') return missing(place, path.join(' '));
  const field = `In ${place}, the ${path.map(fieldName).join(' ')}`;
  if (input === null && code !== 'custom') return new Refusal(`${field} is empty.`);

  const isShort = typeof input === 'string' ? input.length <= 40 : typeof input !== 'object';
  const subject = isShort && input !== undefined ? `${field} ${JSON.stringify(input)}` : field;
  // Only timestamps, whose names end in "At", have a time zone.
  const isTimestamp = path.at(-1)?.endsWith('At');
  const example =
    (code === 'invalid_format' && EXAMPLES[isTimestamp ? 'timestamp' : issue.format]) || '';
  // The schemas' messages are written to stand under a field, and most leave out their subject.
  return new Refusal(
    /^(Must|Is|Has) /.test(message)
      ? `${subject} ${message.replace(/^./, (first) => first.toLowerCase())}${example}`
      : `${subject} is wrong. ${message}`,
  );
}
