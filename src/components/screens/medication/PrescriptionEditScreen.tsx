import { useState } from 'react';
import { SuggestingField } from '@/components/shared/care/fields';
import { confirmSecond } from '@/components/shared/care/useRecordForm';
import { FormScreen } from '@/components/shared/FormScreen';
import { useNow } from '@/components/shared/journal/JournalProvider';
import { useQuery } from '@/components/shared/journal/useQuery';
import { replace, type DogScreenProps } from '@/components/shared/routes';
import { Button } from '@/components/ui/Button';
import { askAmong } from '@/components/ui/dialogs';
import { TextField } from '@/components/ui/fields/Field';
import { Folded } from '@/components/ui/fields/Folded';
import { LoadingScreen } from '@/components/ui/Pending';
import { Text } from '@/components/ui/themed';
import { useForm } from '@/components/ui/useForm';
import { newIdentity } from '@/services/device/crypto';
import {
  deletePrescription,
  moveDoses,
  readMedicineContext,
  savePrescription,
  type MedicineContext,
} from '@/services/journal/prescriptions';
import { askForExactAlarms } from '@/services/journal/reminders';
import { describeGiven, describeNext, describeWhen } from '@/utils/agenda/dueText';
import { medicineItem } from '@/utils/agenda/items';
import { dotted, linesOf } from '@/utils/basics/text';
import { describeDose, describeRecording } from '@/utils/forms/outcome';
import { checkPrescription, type PrescriptionSave } from '@/utils/forms/prescription/check';
import {
  againDraft,
  changeDraft,
  newPrescriptionDraft,
  withNextStep,
} from '@/utils/forms/prescription/draft';
import { isSameName } from '@/utils/model/careKind';
import { isCurrent, isFinished } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { minuteOf } from '@/utils/prescriptions/wallClock';
import { describeCount } from '@/utils/prescriptions/wording';
import { FirstDoseField, StartFields } from './StartFields';
import { StepFields } from './StepFields';

/** A new prescription can give way to the other, and a stored one can join it. */
const askAboutTwin = (name: string, isStored: boolean) =>
  askAmong<'open' | 'join' | 'keep'>(
    {
      title: `${name} already has a prescription`,
      message: isStored
        ? 'Joining moves this one’s doses there. That one keeps its steps, and this one is removed.'
        : 'If the vet has changed it, change that one. Two would both remind you.',
    },
    { ...(isStored ? { Join: 'join' } : { 'Open that one': 'open' }), 'Keep both': 'keep' },
  );

const askWhetherCovered = (when: string, amount: string | null) =>
  askAmong(
    {
      title: `Does the change cover the dose of ${when}?`,
      message: `That dose isn’t logged${amount ? `, and was to be ${amount}` : ''}.`,
      isOpen: true,
    },
    { 'Yes, from that dose': true, 'No, from the next': false },
  );

function PrescriptionForm(props: DogScreenProps<'EditPrescription'> & MedicineContext) {
  const { dog, prescriptionId, againId, medicines, names } = props;
  const now = useNow();
  const [{ id }] = useState(newIdentity);
  const [doseIdentity] = useState(newIdentity);
  const [openedAt] = useState(now);
  const [medicine, earlier] = [prescriptionId, againId].map((wanted) =>
    medicines.find(({ prescription }) => prescription.id === wanted),
  );
  const context = { id, doseIdentity, dog, now, stored: medicine && { medicine, openedAt } };
  const blank = earlier ? againDraft(earlier, now.day) : newPrescriptionDraft(now.day);
  const form = useForm(medicine ? changeDraft(medicine, openedAt) : blank, (draft) =>
    checkPrescription(draft, context),
  );
  const { draft, checked } = form;
  const { after, given, phases, inQuestion } = checked;
  const lastStep = draft.steps.at(-1);
  const isOver = medicine && isFinished(medicine, openedAt);
  const from = draft.start === 'underWay' ? minuteOf(now) + 1 : (phases[0]?.start ?? 0);

  function nextOf(saved: Medicine) {
    const item = medicineItem(saved, dog, now);
    return dotted(describeNext(item, now), item.due?.amount);
  }

  /** Another prescription that has the name that this one is given. Only a current one rivals a new one. */
  function twinNamed(name: string) {
    if (medicine && isSameName(medicine.prescription.name, name)) return undefined;
    const twins = medicines.filter(({ prescription }) => isSameName(prescription.name, name));
    return twins.find((twin) => isCurrent(twin, now)) ?? (medicine && twins.at(-1));
  }

  async function save({ prescription: { name } }: PrescriptionSave) {
    const twin = twinNamed(name);
    const choice = twin ? await askAboutTwin(twin.prescription.name, !!medicine) : 'keep';
    if (twin && choice === 'open')
      replace(['EditPrescription', { dogId: dog.id, prescriptionId: twin.prescription.id }]);
    if (twin && medicine && choice === 'join') {
      await moveDoses(medicine.prescription, twin.prescription.id);
      return `Joined to ${twin.prescription.name}`;
    }
    if (choice !== 'keep' || (given && !(await confirmSecond(given, undefined, now.day))))
      return false;

    const covers = inQuestion
      ? await askWhetherCovered(describeWhen(inQuestion, now), inQuestion.amount)
      : null;
    if (covers === undefined) return false;
    const final = checkPrescription({ ...draft, covers }, context);
    if (!final.value || !final.after) return false;
    await savePrescription(final.value);
    if (draft.steps.some(({ kind }) => kind === 'times')) void askForExactAlarms();
    return `Saved ${name}. ${nextOf(final.after)}`;
  }

  return (
    <FormScreen
      title={medicine ? 'Change prescription' : earlier ? 'Prescribe again' : 'New prescription'}
      dog={dog}
      form={form}
      save={save}
      outcome={linesOf(
        after && given && describeRecording(given, now.day, describeDose(given, now)),
        after && lastStep && lastStep.end !== 'ongoing' && describeCount(phases, from, now.hour12),
        after && !inQuestion && nextOf(after),
      )}
      deletion={
        medicine && {
          noun: 'prescription',
          run: () => deletePrescription(medicine.prescription.id),
          warning: 'Its reminders end. The doses that were given stay in the history. ',
        }
      }
    >
      {earlier?.latest && <Text>{describeGiven(earlier.latest, now)}.</Text>}
      <SuggestingField label="Name" used={medicine ? [] : names} {...form.field('name')} />
      {draft.steps.map((_, index) => (
        <StepFields key={index} form={form} index={index} from={from}>
          {index === 0 && draft.start === 'underWay' && (
            <FirstDoseField form={form} now={now} lastDose={medicine?.latest} />
          )}
        </StepFields>
      ))}
      {isOver ? (
        <Button
          label="Prescribe again"
          onPress={() => replace(['EditPrescription', { dogId: dog.id, againId: prescriptionId }])}
        />
      ) : (
        lastStep?.end !== 'ongoing' && (
          <Button
            icon="add"
            label={lastStep ? 'Then…' : 'Say how it is given'}
            onPress={() =>
              form.update({ steps: withNextStep(draft, medicine?.latest?.dose ?? '') })
            }
          />
        )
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
  const query = useQuery(readMedicineContext, [props.dogId]);
  if (!query.data) return <LoadingScreen query={query} />;
  return <PrescriptionForm {...props} {...query.data} />;
}
