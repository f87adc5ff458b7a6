import { LotField, SuggestingField } from '@/components/shared/care/fields';
import { PickerField } from '@/components/ui/fields/choices';
import { TextField } from '@/components/ui/fields/Field';
import { Folded } from '@/components/ui/fields/Folded';
import type { Form } from '@/components/ui/useForm';
import type { Clock } from '@/utils/basics/dates';
import type { CheckedDose, DoseDraft } from '@/utils/forms/dose';
import { homesFor } from '@/utils/forms/listedCare';
import type { Medicine } from '@/utils/prescriptions/medicine';

type Props = {
  form: Form<DoseDraft, CheckedDose>;
  clinics: string[];
  /** Null where the dose's prescription is settled. */
  medicines: Medicine[] | null;
  now: Clock;
};

export function DoseDetailFields({ form, clinics, medicines, now }: Props) {
  const { clean, checked } = form;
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
          {...form.field('belongsTo')}
        />
      )}
      <LotField {...form.field('lot')} />
      <SuggestingField label="Clinic" used={clinics} {...form.field('clinic')} />
      <TextField label="Notes" multiline {...form.field('notes')} />
    </Folded>
  );
}
