import { OFFERED_CONTACTS } from '../../config/limits';
import type { Day } from '../basics/dates';
import { dogSchema, type Dog } from '../model/records';
import { checkRecord, entryDateError, futureError, textOrNull } from './check';

export const dogDraft = (dog?: Dog) => ({
  name: dog?.name ?? '',
  breedId: dog?.breedId ?? null,
  breedName: dog?.breedName ?? null,
  sex: dog?.sex ?? 'unknown',
  birthDate: dog?.birthDate ?? null,
  birthEstimated: dog?.birthEstimated ?? false,
  neutered: dog?.neutered ?? false,
  microchip: dog?.microchip ?? '',
  allergies: dog?.allergies ?? '',
  contacts: dog?.contacts ?? '',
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
    {
      ...identity,
      ...stored,
      ...draft,
      name: draft.name.trim(),
      allergies: textOrNull(draft.allergies),
      contacts: textOrNull(draft.contacts),
    },
    { birthDate: futureError(draft.birthDate, today, stored?.birthDate) },
  );

/** The contacts that a new dog may take: the last few that differ, each with a dog that has it. */
export const contactsToOffer = (dogs: Dog[]) =>
  [...new Map(dogs.flatMap((dog) => (dog.contacts ? [[dog.contacts, dog] as const] : [])))].slice(
    -OFFERED_CONTACTS,
  );

export const checkArchive = (
  { archivedOn }: { archivedOn: Day },
  context: { dog: Dog; today: Day },
) =>
  checkRecord(
    dogSchema,
    { ...context.dog, archivedOn },
    { archivedOn: entryDateError(archivedOn, context) },
  );
