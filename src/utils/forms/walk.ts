import * as z from 'zod/mini';
import type { Unit } from '@/config/units';
import { dayOf, offsetAt, offsetOf, timeOf, toDay, toTime } from '@/utils/basics/dates';
import { formatNumber, parseWhole, toShown } from '@/utils/basics/units';
import { walkSchema, type Dog, type Walk } from '@/utils/model/records';
import { checkRecord, readMeasure, textOrNull } from './check';
import { dayError, entryDateError, IN_THE_FUTURE } from './days';

type Context = { dogs: Dog[]; now: Date; unit: Unit; stored?: Walk };

/** What the walks of dogs that went together have in common. */
const outingSchema = z.omit(walkSchema, { id: true, dogId: true });

/** The dogs that the form offers, the given one first. A stored walk, or an archived dog's, is that dog's alone. */
export function walkCandidates(
  { dogs, activeDogs }: Record<'dogs' | 'activeDogs', Dog[]>,
  dogId?: string,
  stored?: Walk,
): Dog[] {
  const given = dogs.find(({ id }) => id === dogId);
  if (!given) return activeDogs;
  if (stored || !activeDogs.includes(given)) return [given];
  return [given, ...activeDogs.filter((dog) => dog !== given)];
}

const distanceText = ({ stored, unit }: Pick<Context, 'stored' | 'unit'>) =>
  stored && stored.distanceKm !== null ? formatNumber(toShown(stored.distanceKm, unit)) : '';

export const walkDraft = ({ now, unit, stored }: Context, dogId?: string) => ({
  dogIds: dogId ? [dogId] : [],
  durationMin: String(stored?.durationMin ?? ''),
  distanceKm: distanceText({ unit, stored }),
  date: stored ? dayOf(stored.startedAt) : toDay(now),
  time: stored ? timeOf(stored.startedAt) : toTime(now),
  notes: stored?.notes ?? '',
});
type Draft = ReturnType<typeof walkDraft>;

/**
 * A walk logged in another zone keeps that zone's offset, unless that would put it in the future.
 * Any other takes the offset of its new time, which summer time may have changed.
 */
function stamp({ date, time }: Draft, now: Date, before?: string) {
  const at = (offset: string) => `${date}T${time}:00${offset}`;
  const elsewhere = before && offsetOf(before) !== offsetAt(dayOf(before), timeOf(before));
  return elsewhere && new Date(at(offsetOf(before))) <= now
    ? at(offsetOf(before))
    : at(offsetAt(date, time));
}

function readStart(draft: Draft, { dogs, now, stored }: Context) {
  const { date, time, dogIds } = draft;
  const before = stored?.startedAt;
  if (before && dayOf(before) === date && timeOf(before) === time) return { value: before };
  const days = { today: toDay(now), stored: before && dayOf(before) };
  const dateError =
    dayError(date) ??
    dogs
      .filter(({ id }) => dogIds.includes(id))
      .map((dog) => entryDateError(date, { ...days, dog }))
      .find(Boolean);
  if (dateError) return { errors: { date: dateError } };
  if (!time) return { errors: { time: 'A time is needed.' } };
  const value = stamp(draft, now, before);
  return { value, errors: { time: new Date(value) > now ? IN_THE_FUTURE : undefined } };
}

/** One walk for each chosen dog, still without its id. */
export function checkWalks(draft: Draft, context: Context) {
  const { unit, stored } = context;
  const start = readStart(draft, context);
  // Text that was not edited keeps the stored value.
  const isAsStored = draft.distanceKm === distanceText(context);
  const distance =
    !isAsStored && draft.distanceKm.trim() ? readMeasure(draft.distanceKm, unit) : null;
  const { value, errors } = checkRecord(
    outingSchema,
    {
      startedAt: start.value,
      durationMin: parseWhole(draft.durationMin),
      distanceKm: (isAsStored ? stored?.distanceKm : distance?.value) ?? null,
      notes: textOrNull(draft.notes),
    },
    {
      ...start.errors,
      dogIds: draft.dogIds.length === 0 ? 'Choose at least one dog.' : undefined,
      distanceKm: distance?.error,
    },
  );
  return { value: value && draft.dogIds.map((dogId) => ({ ...value, dogId })), errors };
}
