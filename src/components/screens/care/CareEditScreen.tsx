import { useCallback } from 'react';
import { currentDay } from '../../../services/device/clock';
import { readCareContext } from '../../../services/journal/care';
import type { CareRecord } from '../../../utils/model/care';
import { namesInUse, searchable } from '../../../utils/forms/suggestions';
import type { DogScreenProps } from '../../shared/routes';
import { NEVER, useQuery } from '../../shared/useQuery';
import { LoadingScreen } from '../../ui/LoadingScreen';
import { CareForm } from './CareForm';

async function readBackground(dogId: string, stored?: CareRecord) {
  const { series, storedPlan, clinics } = await readCareContext(dogId, currentDay(), stored);
  return {
    storedPlan,
    series: new Map(series.map((one) => [one.key, one])),
    used: {
      medication: searchable(namesInUse(series, 'medication')),
      vaccine: searchable(namesInUse(series, 'vaccine')),
      clinic: searchable(clinics),
    },
  };
}

export function CareEditScreen(props: DogScreenProps<'EditCare'>) {
  const { dogId, stored } = props;
  const query = useQuery(
    useCallback(() => readBackground(dogId, stored), [dogId, stored]),
    NEVER,
  );
  return query.data ? <CareForm {...props} {...query.data} /> : <LoadingScreen query={query} />;
}
