import { askMedication } from '@/components/shared/askMedication';
import { SuggestingField } from '@/components/shared/SuggestingField';
import { useOpen } from '@/components/shared/useOpen';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { PickerField } from '@/components/ui/fields/PickerField';
import { useTask } from '@/components/ui/useTask';
import { CARE_TYPES, DURATIONS, SUBTYPES, VACCINES, type CareType } from '@/config/care';
import { choicesOf } from '@/utils/basics/choices';
import { withDuration, withType, withVaccine } from '@/utils/forms/care/draft';
import type { Suggestions } from '@/utils/forms/suggestions';
import { careTitle, subtypesOf } from '@/utils/model/careKind';
import type { CareFormProps } from './careForm';

const ALL_TYPES = choicesOf(CARE_TYPES);
const SCHEDULED_TYPES = ALL_TYPES.filter(({ value }) => value !== 'medication');
const VACCINE_CHOICES = [{ value: null, label: 'Choose…' }, ...choicesOf(VACCINES)];

type Props = CareFormProps & { dogId: string; isNew: boolean; names: Suggestions };

/** The type of care and, for a vaccine, which one. Medication leads to forms of its own. */
export function CareKindFields({ form, dogId, isNew, names }: Props) {
  const { draft, checked, update } = form;
  const { replace } = useOpen();
  const task = useTask();

  function chooseType(type: CareType) {
    if (type !== 'medication') return update(withType(draft, type));
    void task.run(async () => {
      const { dateGiven, clinic } = checked.record;
      const destination = await askMedication(dogId, { dateGiven, clinic });
      if (destination) replace(destination);
    }, 'The prescriptions couldn’t be read.');
  }

  const isListed = checked.record.subtype !== 'other';
  return (
    <>
      <PickerField
        label="Type"
        choices={isNew ? ALL_TYPES : SCHEDULED_TYPES}
        value={draft.type}
        onChange={chooseType}
      />
      {draft.type === 'vaccine' && (
        <PickerField
          label="Which vaccine"
          choices={VACCINE_CHOICES}
          {...form.field('vaccine')}
          onChange={(vaccine) => update(withVaccine(vaccine))}
        />
      )}
      {draft.vaccine === 'other' && (
        <SuggestingField
          label="Name"
          hint={
            isListed
              ? `That is a listed vaccine, so it is saved as ${careTitle(checked.record)}.`
              : undefined
          }
          used={names}
          {...form.field('product')}
        />
      )}
    </>
  );
}

/** How long a vaccine lasts, where it comes in more than one kind. A dose of a starting course lasts for neither. */
export function DurationField({ form: { checked, update } }: CareFormProps) {
  const { record, interval } = checked;
  const subtypes =
    record.subtype && interval.basis !== 'course'
      ? subtypesOf(SUBTYPES[record.subtype].vaccine)
      : [];
  if (subtypes.length < 2) return null;
  return (
    <ChoiceField
      label="Duration"
      choices={subtypes.map((value) => ({ value, label: DURATIONS[value] ?? '' }))}
      // With the owner's interval in use, neither applies, and either can be chosen in its place.
      value={record.repeat ? null : record.subtype}
      onChange={(subtype) => subtype && update(withDuration(subtype))}
    />
  );
}
