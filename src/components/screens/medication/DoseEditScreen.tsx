import { useState } from 'react';
import type { DogScreenProps } from '@/components/shared/routes';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { currentDay } from '@/services/device/clock';
import { DoseForm } from './DoseForm';
import { useMedicineContext } from './useMedicineContext';

export function DoseEditScreen(props: DogScreenProps<'EditDose'>) {
  const { dogId, stored, visit } = props;
  // Which due times are free is read for the day that the form shows.
  const [day, setDay] = useState((stored ?? visit)?.dateGiven ?? currentDay());
  const query = useMedicineContext(dogId, day, stored?.id);
  return query.data ? (
    <DoseForm {...props} {...query.data} onDay={setDay} />
  ) : (
    <LoadingScreen query={query} />
  );
}
