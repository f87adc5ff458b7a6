import { OFFERED_CONTACTS } from '@/config/limits';
import { entryDay, entryName } from '@/utils/agenda/entryText';
import type { Day } from '@/utils/basics/dates';
import { formatDay } from '@/utils/basics/text';
import { breedOf } from '@/utils/model/dogText';
import { dogSchema, type Dog, type Entry } from '@/utils/model/records';
import { checkRecord, textOrNull, type Identity } from './check';
import { entryDateError, IN_THE_FUTURE } from './days';

export const dogDraft = (dog?: Dog) => ({
  name: dog?.name ?? '',
  breedId: dog?.breedId ?? null,
  breedName: dog?.breedName ?? '',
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

/** `firstEntry` is the earliest in the dog's journal. */
type Context = Identity & { today: Day; stored?: Dog; firstEntry?: Entry };

/** A stored birth date is let through, so that the rest of the dog can be corrected. */
function birthDateError(birthDate: Day | null, { today, stored, firstEntry }: Context) {
  if (!birthDate || birthDate === stored?.birthDate) return undefined;
  if (birthDate > today) return IN_THE_FUTURE;
  if (firstEntry && birthDate > entryDay(firstEntry)) {
    return `Can’t be after the first entry: ${entryName(firstEntry)} on ${formatDay(entryDay(firstEntry))}.`;
  }
  return stored?.archivedOn && birthDate > stored.archivedOn
    ? `Can’t be after the last day with you, ${formatDay(stored.archivedOn)}.`
    : undefined;
}

export function checkDog(draft: ReturnType<typeof dogDraft>, context: Context) {
  const { id, createdAt, stored } = context;
  const breedName = breedOf(draft) ? null : textOrNull(draft.breedName);
  return checkRecord(
    dogSchema,
    {
      id,
      createdAt,
      ...stored,
      ...draft,
      name: draft.name.trim(),
      // A typed name replaces the id of a breed that this version doesn't know.
      breedId: breedName ? null : draft.breedId,
      breedName,
      allergies: textOrNull(draft.allergies),
      contacts: textOrNull(draft.contacts),
    },
    { birthDate: birthDateError(draft.birthDate, context) },
  );
}

/** The contacts that a new dog may take: the last few that differ, each with a dog that has it. */
export const contactsToOffer = (dogs: Dog[]) =>
  [...new Map(dogs.flatMap((dog) => (dog.contacts ? [[dog.contacts, dog] as const] : [])))].slice(
    -OFFERED_CONTACTS,
  );

export function checkArchive({ archivedOn }: { archivedOn: Day }, dog: Dog, today: Day) {
  const error = entryDateError(archivedOn, { dog, today });
  return checkRecord(dogSchema, { ...dog, archivedOn }, { archivedOn: error });
}
