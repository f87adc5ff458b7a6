import { useState } from 'react';
import { SuggestingField } from '@/components/shared/care/fields';
import { confirmSecond } from '@/components/shared/care/useRecordForm';
import { DogHeading } from '@/components/shared/dogs/DogAvatar';
import { useJournal, useNow } from '@/components/shared/journal/JournalProvider';
import { useOpen, type DogScreenProps } from '@/components/shared/routes';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialogs';
import { Folded } from '@/components/ui/fields/Folded';
import { TextField } from '@/components/ui/fields/TextField';
import { deletion, FormScreen } from '@/components/ui/FormScreen';
import { LoadingScreen } from '@/components/ui/Pending';
import { useForm } from '@/components/ui/useForm';
import { newIdentity } from '@/services/device/crypto';
import { deletePrescription, savePrescription } from '@/services/journal/prescriptions';
import { askForExactAlarms } from '@/services/journal/reminders';
import { describeNext } from '@/utils/agenda/dueText';
import { medicineItem } from '@/utils/agenda/items';
import { dotted } from '@/utils/basics/text';
import { describeDose, describeRecording, linesOf } from '@/utils/forms/outcome';
import { checkPrescription, type PrescriptionSave } from '@/utils/forms/prescription/check';
import { changeDraft, NEW_PRESCRIPTION, withNextStep } from '@/utils/forms/prescription/draft';
import { isSameName } from '@/utils/model/careKind';
import type { Prescription } from '@/utils/model/prescription';
import { isCurrent } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { StartFields } from './StartFields';
import { StepFields } from './StepFields';
import { useMedicineContext, type MedicineContext } from './useMedicineContext';

const askAboutTwin = (name: string) =>
  ask<'open' | 'save'>(
    {
      title: `${name} already has a prescription`,
      message: 'If the vet has changed it, change that one. Two would both remind you.',
    },
    (answer) => (
      <>
        <Button label="Open that one" onPress={() => answer('open')} />
        <Button kind="soft" label="Keep both" onPress={() => answer('save')} />
      </>
    ),
  );

const askWhetherItRestarts = (name: string) =>
  ask<Prescription['state']>(
    { title: `${name} is finished`, message: 'Does it start again, with reminders?' },
    (answer) => (
      <>
        <Button label="Start again" onPress={() => answer('reminding')} />
        <Button kind="soft" label="Keep it finished" onPress={() => answer('finished')} />
      </>
    ),
  );

function PrescriptionForm({
  dog,
  prescriptionId,
  medicines,
  names,
}: DogScreenProps<'EditPrescription'> & MedicineContext) {
  const { replace } = useOpen();
  const { hour12 } = useJournal();
  const now = useNow();
  const [{ id, doseIdentity, openedAt }] = useState(() => ({
    id: newIdentity().id,
    doseIdentity: newIdentity(),
    openedAt: now,
  }));
  const medicine = medicines.find(({ prescription }) => prescription.id === prescriptionId);
  const stored = medicine && { medicine, openedAt };
  const form = useForm(medicine ? changeDraft(medicine, openedAt) : NEW_PRESCRIPTION, (draft) =>
    checkPrescription(draft, { id, doseIdentity, dog, now, stored }),
  );
  const { draft, checked } = form;
  const { after, firstDose } = checked;
  const lastStep = draft.steps.at(-1);

  function nextOf(saved: Medicine) {
    const item = medicineItem(saved, dog, now);
    return dotted(describeNext(item, now, hour12), item.due?.amount);
  }

  async function save(value: PrescriptionSave) {
    const { name } = value.prescription;
    const isNamedAnew = !medicine || !isSameName(medicine.prescription.name, name);
    const twin =
      isNamedAnew &&
      medicines.find((other) => isSameName(other.prescription.name, name) && isCurrent(other, now));
    const choice = twin ? await askAboutTwin(twin.prescription.name) : 'save';
    if (twin && choice === 'open') {
      replace(['EditPrescription', { dogId: dog.id, prescriptionId: twin.prescription.id }]);
    }
    if (choice !== 'save') return false;
    if (firstDose && !(await confirmSecond(firstDose, undefined, now.day))) return false;
    const state = checked.mayRestart ? await askWhetherItRestarts(name) : value.prescription.state;
    if (!state) return false;
    const prescription = { ...value.prescription, state };
    await savePrescription({ ...value, prescription });
    if (state !== 'finished' && draft.steps.some(({ kind }) => kind === 'times'))
      void askForExactAlarms();
    return `Saved ${name}. ${after && nextOf({ ...after, prescription })}`;
  }

  return (
    <FormScreen
      heading={
        <DogHeading dog={dog} title={medicine ? 'Change prescription' : 'New prescription'} />
      }
      form={form}
      save={save}
      outcome={linesOf(
        after &&
          firstDose &&
          describeRecording(firstDose, now.day, describeDose(firstDose, now.day, hour12)),
        after && nextOf(after),
      )}
      confirmedAction={
        medicine && {
          ...deletion('prescription', () => deletePrescription(medicine.prescription.id)),
          message: 'Its reminders end. The doses that were given stay in the history.',
        }
      }
    >
      <SuggestingField label="Name" used={medicine ? [] : names} {...form.field('name')} />
      {draft.steps.map((_, index) => (
        <StepFields key={index} form={form} index={index} />
      ))}
      {lastStep?.end.by !== 'ongoing' && (
        <Button
          kind="soft"
          icon="add"
          label={lastStep ? 'Then…' : 'Say how it is given'}
          onPress={() => form.update(withNextStep(draft, medicine?.latest?.dose ?? ''))}
        />
      )}
      <StartFields form={form} now={now} />
      <Folded
        label="Instructions"
        summary="such as “with food”"
        isNeeded={draft.instructions !== ''}
      >
        <TextField label="Instructions" multiline {...form.field('instructions')} />
      </Folded>
      {medicine?.latest && (
        <Button
          kind="soft"
          label="Move its doses"
          onPress={() =>
            replace(['MoveDoses', { dogId: dog.id, prescription: medicine.prescription }])
          }
        />
      )}
    </FormScreen>
  );
}

export function PrescriptionEditScreen(props: DogScreenProps<'EditPrescription'>) {
  const query = useMedicineContext(props.dogId);
  return query.data ? (
    <PrescriptionForm {...props} {...query.data} />
  ) : (
    <LoadingScreen query={query} />
  );
}
