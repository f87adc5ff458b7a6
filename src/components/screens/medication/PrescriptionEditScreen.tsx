import { useState } from 'react';
import { SuggestingField } from '@/components/shared/care/fields';
import { confirmSecond } from '@/components/shared/care/useRecordForm';
import { FormScreen } from '@/components/shared/FormScreen';
import { useNow } from '@/components/shared/journal/JournalProvider';
import { useQuery } from '@/components/shared/journal/useQuery';
import { replace, type Destination, type DogScreenProps } from '@/components/shared/routes';
import { Banner } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { askAmong, confirm } from '@/components/ui/dialogs';
import { Field, TextField } from '@/components/ui/fields/Field';
import { Folded } from '@/components/ui/fields/Folded';
import { LoadingScreen } from '@/components/ui/Pending';
import { Text } from '@/components/ui/themed';
import { useForm } from '@/components/ui/useForm';
import { newIdentity } from '@/services/device/crypto';
import {
  deletePrescription,
  readMedicineContext,
  savePrescription,
  type MedicineContext,
} from '@/services/journal/prescriptions';
import { askForExactAlarms } from '@/services/journal/reminders';
import { describeGiven, describeNext } from '@/utils/agenda/dueText';
import { medicineItem } from '@/utils/agenda/items';
import { dotted, linesOf } from '@/utils/basics/text';
import { describeDose, describeRecording } from '@/utils/forms/outcome';
import { checkPrescription, type PrescriptionSave } from '@/utils/forms/prescription/check';
import {
  againDraft,
  changeDraft,
  newPrescriptionDraft,
  withNextStep,
  withoutChange,
} from '@/utils/forms/prescription/draft';
import { describeHandOver, questionAboutHandOver } from '@/utils/forms/prescription/outcome';
import { isSameName } from '@/utils/model/careKind';
import { currentNamesake, isFinished, nextDose, phasesAhead } from '@/utils/prescriptions/dueDoses';
import { openingOf } from '@/utils/prescriptions/opening';
import { minuteDue, minuteOf } from '@/utils/prescriptions/wallClock';
import { describeCount } from '@/utils/prescriptions/wording';
import { HandOverFields, StartFields } from './StartFields';
import { StepFields } from './StepFields';

const askAboutTwin = (name: string) =>
  askAmong<'open' | 'keep'>(
    {
      title: `${name} already has a prescription`,
      message: 'If the vet has changed it, change that one. Two would both remind you.',
    },
    { 'Open that one': 'open', 'Keep both': 'keep' },
  );

/** A new one is drawn before the others are read. It needs them only to suggest names, and at Save. */
const UNREAD: MedicineContext = { medicines: [], names: [], clinics: [] };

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
  const { after, given, phases, handOver } = checked;
  const lastStep = draft.steps.at(-1);
  const isOver = medicine && isFinished(medicine, openedAt);
  const isUnderWay = draft.start === 'underWay';
  const opening = medicine && isUnderWay ? openingOf(medicine, openedAt) : undefined;

  const item = after && medicineItem(after, dog, now);
  const next = item && dotted(describeNext(item, now), item.due?.amount);
  const nextDue = after && nextDose(after, now);
  const soonest = nextDue?.time ? minuteDue(nextDue) : minuteOf(now) + 1;
  const from = isUnderWay ? soonest : (phases[0]?.start ?? 0);
  const hasCount = lastStep && (lastStep.end !== 'ongoing' || draft.steps.length > 1);
  // The hand-over may name the next dose already.
  const isNamed = [handOver?.lastOld, handOver?.firstNew].some(
    (side) => side && item?.due && side.minute === minuteDue(item.due),
  );

  async function save(value: PrescriptionSave): Promise<Destination | string | false> {
    if (medicines === UNREAD.medicines) return false;
    const { name } = value.prescription;
    const isNamedAnew = !(medicine && isSameName(medicine.prescription.name, name));
    const twin = isNamedAnew && currentNamesake(medicines, { name }, now);
    const choice = twin ? await askAboutTwin(twin.name) : 'keep';
    if (twin && choice === 'open')
      return ['EditPrescription', { dogId: dog.id, prescriptionId: twin.id }];
    const question = handOver && questionAboutHandOver(handOver, now);
    const isConfirmed =
      choice === 'keep' &&
      (!given || (await confirmSecond(given, undefined, now.day))) &&
      (!question ||
        (await confirm({ ...question, cancel: 'Keep editing', isOpen: true }, 'Save it')));
    if (!isConfirmed) return false;
    await savePrescription(value);
    if (draft.steps.some(({ kind }) => kind === 'times')) void askForExactAlarms();
    return `Saved ${name}. ${next}`;
  }

  return (
    <FormScreen
      title={medicine ? 'Change prescription' : earlier ? 'Prescribe again' : 'New prescription'}
      dog={dog}
      form={form}
      save={save}
      outcome={linesOf(
        after && given && describeRecording(given, now.day, describeDose(given, now)),
        after && handOver && describeHandOver(handOver, now),
        after &&
          hasCount &&
          describeCount(isUnderWay ? phasesAhead(after, now) : phases, from, now.hour12),
        !isNamed && next,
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
      {checked.errors.steps && <Field label="Steps" {...form.status('steps')} />}
      {opening?.replaced && (
        <Banner title="This change hasn’t begun">
          <Button
            kind="plain"
            label="Undo it"
            onPress={() => form.update(withoutChange(draft, opening.phase.step))}
          />
        </Banner>
      )}
      {draft.steps.map((_, index) =>
        index === 0 && opening ? (
          <StepFields
            key={index}
            form={form}
            index={index}
            from={from}
            stored={opening.replaced?.phase ?? opening.phase}
          >
            <HandOverFields form={form} now={now} />
          </StepFields>
        ) : (
          <StepFields key={index} form={form} index={index} from={from} />
        ),
      )}
      {isOver ? (
        <Button
          label="Prescribe again"
          onPress={() => replace(['EditPrescription', { dogId: dog.id, againId: prescriptionId }])}
        />
      ) : (
        (lastStep ? lastStep.end !== 'ongoing' : !medicine?.prescription.steps[0]) && (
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
  const isBlank = !props.prescriptionId && !props.againId && !query.failed;
  const context = query.data ?? (isBlank && UNREAD);
  return context ? <PrescriptionForm {...props} {...context} /> : <LoadingScreen query={query} />;
}
