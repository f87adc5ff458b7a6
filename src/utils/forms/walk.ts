import type { Unit } from '../../config/units';
import { dayOf, offsetAt, offsetOf, timeOf, toDay, toTime } from '../dates';
import { daySchema, walkSchema, type Walk } from '../records';
import { parseWhole } from '../units';
import {
  checkRecord,
  futureError,
  IN_THE_FUTURE,
  measureText,
  readMeasure,
  textOrNull,
} from './check';

type Context = { id: string; dogId: string; now: Date; unit: Unit; stored?: Walk };

export const walkDraft = ({ now, unit, stored }: Context) => ({
  date: stored ? dayOf(stored.startedAt) : toDay(now),
  time: stored ? timeOf(stored.startedAt) : toTime(now),
  durationMin: String(stored?.durationMin ?? ''),
  distanceKm: measureText(stored?.distanceKm, unit),
  notes: stored?.notes ?? '',
});
type Draft = ReturnType<typeof walkDraft>;

/** A stored walk keeps the offset where it was logged, wherever it is edited. */
function readStart({ date, time }: Draft, { now, stored }: Context) {
  const before = stored?.startedAt;
  if (before && dayOf(before) === date && timeOf(before) === time) return { value: before };
  const dateError =
    daySchema.safeParse(date).error?.issues[0]?.message ??
    futureError(date, toDay(now), before && dayOf(before));
  if (dateError) return { errors: { date: dateError } };
  if (!time) return { errors: { time: 'A time is needed.' } };
  const value = `${date}T${time}:00${before ? offsetOf(before) : offsetAt(date, time)}`;
  return { value, errors: { time: new Date(value) > now ? IN_THE_FUTURE : undefined } };
}

export function checkWalk(draft: Draft, context: Context) {
  const { id, dogId, unit, stored } = context;
  const start = readStart(draft, context);
  const distance = draft.distanceKm.trim()
    ? readMeasure(draft.distanceKm, unit, stored?.distanceKm)
    : null;
  return checkRecord(
    walkSchema,
    {
      id: stored?.id ?? id,
      dogId,
      startedAt: start.value,
      durationMin: parseWhole(draft.durationMin),
      distanceKm: distance?.value ?? null,
      notes: textOrNull(draft.notes),
    },
    { ...start.errors, distanceKm: distance?.error },
  );
}
