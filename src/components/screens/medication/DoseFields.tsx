import { LotField, SuggestingField } from '@/components/shared/care/fields';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { useOpen } from '@/components/shared/routes';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { Folded } from '@/components/ui/fields/Folded';
import { PickerField } from '@/components/ui/fields/PickerField';
import { TextField } from '@/components/ui/fields/TextField';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Form } from '@/components/ui/useForm';
import { describeWhen } from '@/utils/agenda/dueText';
import { CHECK_THE_AMOUNTS } from '@/utils/agenda/rowText';
import type { Day, WallTime } from '@/utils/basics/dates';
import { byOwner, moved, type CheckedDose, type DoseDraft } from '@/utils/forms/dose';
import { homesFor } from '@/utils/forms/listedCare';
import type { Suggestions } from '@/utils/forms/suggestions';
import type { Prescription } from '@/utils/model/prescription';
import type { Medicine } from '@/utils/prescriptions/medicine';

type FormProps = { form: Form<DoseDraft, CheckedDose> };

/** What to know before giving a dose. */
export function PrescribedNotes({ prescription }: { prescription: Prescription }) {
  const { replace } = useOpen();
  const { id, dogId, instructions, amountsToCheck } = prescription;
  return (
    <>
      {amountsToCheck && (
        <Row
          leading={null}
          tone="caution"
          title={CHECK_THE_AMOUNTS}
          details={['They were taken from earlier doses. Compare them with the label, and Save.']}
          onPress={() => replace(['EditPrescription', { dogId, prescriptionId: id }])}
        />
      )}
      {instructions && <Text>{instructions}</Text>}
    </>
  );
}

export function WhichDoseField({ form, today }: FormProps & { today: Day }) {
  const { hour12 } = useJournal();
  const { choices, dose } = form.checked;
  if (choices.length === 0) return null;
  const due = choices.map((choice) => ({
    value: choice.answers,
    label: `${choice.time ? '' : 'Due '}${describeWhen(choice, today, hour12)}`,
  }));
  return (
    <ChoiceField
      label="Which dose"
      choices={[...due, { value: null, label: 'Extra dose' }]}
      value={dose.answers}
      onChange={(answers) => form.update({ answers: byOwner(answers) })}
    />
  );
}

/** With null `medicines`, the dose's prescription is settled. */
export function DoseDetailFields({
  form,
  clinics,
  medicines,
  now,
}: FormProps & { clinics: Suggestions; medicines: Medicine[] | null; now: WallTime }) {
  const { clean, checked, update } = form;
  const { errors } = checked;
  return (
    <Folded
      label="More"
      summary={`${medicines ? 'prescription, ' : ''}lot, clinic and notes`}
      isNeeded={
        !!(clean.lot || clean.clinic || clean.notes || errors.lot || errors.clinic || errors.notes)
      }
    >
      {medicines && (
        <PickerField
          label="Belongs to"
          choices={[{ value: null, label: 'No prescription' }, ...homesFor(medicines, now)]}
          value={form.draft.belongsTo}
          onChange={(belongsTo) => update(moved(form, { belongsTo }))}
        />
      )}
      <LotField {...form.field('lot')} />
      <SuggestingField label="Clinic" used={clinics} {...form.field('clinic')} />
      <TextField label="Notes" multiline {...form.field('notes')} />
    </Folded>
  );
}
