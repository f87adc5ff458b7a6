import { useCallback } from 'react';
import { NEVER, useQuery } from '@/components/shared/journal/useQuery';
import { currentDay } from '@/services/device/clock';
import { readMedicineContext } from '@/services/journal/medicines';
import type { Day } from '@/utils/basics/dates';
import { searchable } from '@/utils/forms/suggestions';

async function readContext(dogId: string, day?: Day, withoutId?: string) {
  const { medicines, names, clinics } = await readMedicineContext(
    dogId,
    currentDay(),
    day ? { day, withoutId } : undefined,
  );
  return { medicines, names: searchable(names), clinics: searchable(clinics) };
}

export type MedicineContext = Awaited<ReturnType<typeof readContext>>;

/** A dog's prescriptions for a form. A dose's form gives its `day`, and the id of the dose that it edits. */
export const useMedicineContext = (dogId: string, day?: Day, withoutId?: string) =>
  useQuery(
    useCallback(() => readContext(dogId, day, withoutId), [dogId, day, withoutId]),
    NEVER,
  );
