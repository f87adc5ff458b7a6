import { useState } from 'react';
import { currentDay } from '../../../services/device/clock';
import type { DogScreenProps } from '../../shared/routes';
import { LoadingScreen } from '../../ui/LoadingScreen';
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
