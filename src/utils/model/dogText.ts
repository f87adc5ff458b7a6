import { BREEDS, MIXED_BREED } from '@/config/breeds';
import { SEXES } from '@/config/choices';
import { DOG_COLORS } from '@/config/theme';
import { daysBetween, monthsBetween, type Day } from '@/utils/basics/dates';
import { describeMonths, formatDay, plural } from '@/utils/basics/text';
import type { Dog } from './records';

export const breedOf = ({ breedId }: Pick<Dog, 'breedId'>) =>
  BREEDS.find((breed) => breed.id === breedId);

export const breedName = (dog: Dog) => breedOf(dog)?.name ?? dog.breedName ?? MIXED_BREED;

export function describeSex({ sex, neutered }: Dog): string | null {
  if (sex === 'unknown') return neutered ? 'Neutered' : null;
  return neutered ? `${SEXES[sex]}, neutered` : SEXES[sex];
}

/** In weeks while a puppy's course runs, then in months, and in years from two on. */
function ageOn(day: Day, birthDate: Day): string {
  const days = daysBetween(birthDate, day);
  if (days < 7) return plural(days, 'day');
  if (days < 17 * 7) return plural(Math.floor(days / 7), 'week');
  return describeMonths(monthsBetween(birthDate, day));
}

/** Archiving stops it. */
export function describeAge({ birthDate, birthEstimated, archivedOn }: Dog, today: Day) {
  const until = archivedOn ?? today;
  if (birthDate === null || birthDate > until) return null;
  const age = ageOn(until, birthDate);
  return birthEstimated ? `about ${age}` : age;
}

export const describeArchive = ({ archivedOn }: Dog) =>
  archivedOn && `Archived · ${formatDay(archivedOn)}`;

export const initialOf = ({ name }: Pick<Dog, 'name'>) => ([...name.trim()][0] ?? '').toUpperCase();

export const photoUri = (base64: string) => `data:image/jpeg;base64,${base64}`;

/** By the order in which dogs were added, so that no two in a household of six are alike. */
export function colorOf(dogId: string, dogs: Dog[]) {
  const index = dogs.findIndex(({ id }) => id === dogId);
  return DOG_COLORS[(index < 0 ? dogs.length : index) % DOG_COLORS.length] ?? DOG_COLORS[0];
}
