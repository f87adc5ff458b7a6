import type { DogScreenProps } from '@/components/shared/routes';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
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
