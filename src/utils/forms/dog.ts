import type { Day } from '../dates';
import { dogSchema, type Dog } from '../records';
import { checkRecord, futureError } from './check';

export const dogDraft = (dog?: Dog) => ({
  name: dog?.name ?? '',
  breedId: dog?.breedId ?? null,
  sex: dog?.sex ?? 'unknown',
  birthDate: dog?.birthDate ?? null,
  neutered: dog?.neutered ?? false,
  microchip: dog?.microchip ?? '',
  /** A new photo, null to remove it, or undefined to leave it as it is. */
  photo: undefined as string | null | undefined,
});

type Context = { id: string; createdAt: string; today: Day; stored?: Dog };

export const checkDog = (
  draft: ReturnType<typeof dogDraft>,
  { today, stored, ...identity }: Context,
) =>
  checkRecord(
    dogSchema,
    { ...identity, ...stored, ...draft, name: draft.name.trim() },
    { birthDate: futureError(draft.birthDate, today, stored?.birthDate) },
  );
