import type { DogScreenProps } from '../../shared/routes';
import { LoadingScreen } from '../../ui/LoadingScreen';
import { PrescriptionForm } from './PrescriptionForm';
import { useMedicineContext } from './useMedicineContext';

export function PrescriptionEditScreen(props: DogScreenProps<'EditPrescription'>) {
  const query = useMedicineContext(props.dogId);
  return query.data ? (
    <PrescriptionForm {...props} {...query.data} />
  ) : (
    <LoadingScreen query={query} />
  );
}
