import { LotField, SuggestingField } from '@/components/shared/care/fields';
import { Button } from '@/components/ui/Button';
import { OneOfField, PickerField } from '@/components/ui/fields/choices';
import { TextField } from '@/components/ui/fields/Field';
import { Folded } from '@/components/ui/fields/Folded';
import { Text } from '@/components/ui/themed';
import type { Form } from '@/components/ui/useForm';
import { isPast } from '@/utils/agenda/dueText';
import type { Clock } from '@/utils/basics/dates';
import {
  EXTRA_DOSE,
  labelDoses,
  withHome,
  type CheckedDose,
  type DoseDraft,
} from '@/utils/forms/dose';
import { homesFor } from '@/utils/forms/listedCare';
import type { Due } from '@/utils/model/care';
import { nextDose } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { doubtAbout, isOnOffer } from '@/utils/prescriptions/whichDose';

type FormProps = { form: Form<DoseDraft, CheckedDose>; now: Clock };

const DOUBTS = {
  amounts:
    'The amounts were taken from earlier doses. Compare them with the label under Change, and Save.',
  misdated: 'A dose is dated in the future. Check that this one hasn’t been given.',
  unlogged: 'The dose before isn’t logged. Say which one this is.',
  recent: 'Another dose was given or logged a short while ago. Check that this one is due.',
};

/** What to know before giving a dose, and why Done didn't log it. */
export function PrescribedNotes({ medicine, now }: { medicine: Medicine; now: Clock }) {
  const { instructions, amountsToCheck } = medicine.prescription;
  const due = nextDose(medicine, now);
  const doubt = due && (amountsToCheck || isOnOffer(due, now)) && doubtAbout(medicine, due, now);
  return (
    <>
      {doubt && (
        <Text type="label" color="caution">
          {DOUBTS[doubt]}
        </Text>
      )}
      {instructions && <Text>{instructions}</Text>}
    </>
  );
}

type WhichProps = FormProps & { onTime: (due: Due) => void };

export function WhichDoseField({ form, now, onTime }: WhichProps) {
  const { choices, chosen, isOpen, dose } = form.checked;
  if (choices.length === 0) return null;
  const isOnTime =
    dose.dateGiven === chosen?.day && (!chosen.time || dose.timeGiven === chosen.time);
  return (
    <>
      <OneOfField
        label="Which dose"
        choices={labelDoses(choices, now)}
        {...form.field('which')}
        value={chosen?.answers ?? (isOpen ? null : EXTRA_DOSE)}
      />
      {chosen && !isOnTime && isPast(chosen, now) && (
        <Button icon="clock" label="On time" onPress={() => onTime(chosen)} />
      )}
    </>
  );
}

/** With null `medicines`, the dose's prescription is settled. */
type DetailProps = FormProps & { clinics: string[]; medicines: Medicine[] | null };

export function DoseDetailFields({ form, clinics, medicines, now }: DetailProps) {
  const { clean, checked, update } = form;
  const isNeeded = (['lot', 'clinic', 'notes'] as const).some(
    (name) => clean[name] || checked.errors[name],
  );
  return (
    <Folded
      label="More"
      summary={`${medicines ? 'prescription, ' : ''}lot, clinic and notes`}
      isNeeded={isNeeded}
    >
      {medicines && (
        <PickerField
          label="Belongs to"
          choices={[{ value: null, label: 'No prescription' }, ...homesFor(medicines, now)]}
          value={form.draft.belongsTo}
          onChange={(belongsTo) => update(withHome(clean, belongsTo))}
        />
      )}
      <LotField {...form.field('lot')} />
      <SuggestingField label="Clinic" used={clinics} {...form.field('clinic')} />
      <TextField label="Notes" multiline {...form.field('notes')} />
    </Folded>
  );
}
