import type { Destination } from '@/components/shared/routes';
import { ask } from '@/components/ui/dialogs';
import { Row } from '@/components/ui/Row';
import { RoundIcon } from '@/components/ui/themed';
import { currentTime } from '@/services/device/clock';
import { readMedicines } from '@/services/journal/prescriptions';
import type { Visit } from '@/utils/forms/dose';
import { isCurrent } from '@/utils/prescriptions/dueDoses';

/** Asks what medication to add: a dose of a current prescription, a new prescription or a single dose. */
export async function askMedication(dogId: string, visit?: Visit) {
  const now = currentTime();
  const current = (await readMedicines(dogId, now.day)).filter((medicine) =>
    isCurrent(medicine, now),
  );
  return ask<Destination>({ title: 'Medication' }, (answer) => (
    <>
      {current.map(({ prescription: { id, name } }) => (
        <Row
          key={id}
          leading={<RoundIcon name="medicine" />}
          title={name}
          details={['Log a dose']}
          onPress={() => answer(['Doses', { dogId, prescriptionId: id }])}
        />
      ))}
      <Row
        leading={<RoundIcon name="bell" />}
        title="New prescription"
        details={['What the vet asked for, with reminders']}
        onPress={() => answer(['EditPrescription', { dogId }])}
      />
      <Row
        leading={<RoundIcon name="careRecords" />}
        title="Single dose"
        details={['Given once, such as an injection at the clinic']}
        onPress={() => answer(['EditDose', { dogId, visit }])}
      />
    </>
  ));
}
