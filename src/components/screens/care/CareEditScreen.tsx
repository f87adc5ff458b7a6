import { useCallback } from 'react';
import type { DogScreenProps } from '@/components/shared/routes';
import { NEVER, useQuery } from '@/components/shared/useQuery';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { readCareHistory } from '@/services/journal/care';
import { otherVaccineNames, searchable } from '@/utils/forms/suggestions';
import { CareForm } from './CareForm';

async function readBackground(dogId: string, storedId?: string) {
  const { clinics, ...history } = await readCareHistory(dogId, storedId);
  return {
    history,
    names: searchable(otherVaccineNames(history.records.values())),
    clinics: searchable(clinics),
  };
}

export function CareEditScreen(props: DogScreenProps<'EditCare'>) {
  const { dogId } = props;
  const storedId = props.stored?.id;
  const query = useQuery(
    useCallback(() => readBackground(dogId, storedId), [dogId, storedId]),
    NEVER,
  );
  return query.data ? <CareForm {...props} {...query.data} /> : <LoadingScreen query={query} />;
}
