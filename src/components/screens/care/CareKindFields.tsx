import { CARE_TYPES, SUBTYPES, VACCINES } from '../../../config/care';
import { choicesOf } from '../../../utils/basics/choices';
import { subtypesOf, withKind, withRepeat } from '../../../utils/forms/care/draft';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { PickerField } from '../../ui/fields/PickerField';
import type { CareFormProps } from './careForm';

const TYPE_CHOICES = choicesOf(CARE_TYPES);
const VACCINE_CHOICES = choicesOf(VACCINES);

/** The type of care and, for a vaccine, which one and how long it lasts. */
export function CareKindFields({ form: { draft, checked, update } }: CareFormProps) {
  const { type, subtype } = draft;
  const vaccine = subtype && SUBTYPES[subtype].vaccine;
  // While a starting course runs, the dose lasts for neither.
  const isCourse = [checked.suggested.basis, checked.interval.basis].includes('course');
  const terms = vaccine && !isCourse ? subtypesOf(vaccine) : [];
  return (
    <>
      <PickerField
        label="Type"
        choices={TYPE_CHOICES}
        value={type}
        onChange={(next) => update(withKind(draft, next))}
      />
      {vaccine && (
        <PickerField
          label="Which vaccine"
          choices={VACCINE_CHOICES}
          value={vaccine}
          onChange={(next) => update(withKind(draft, type, next))}
        />
      )}
      {terms.length > 1 && (
        <ChoiceField
          label="Duration"
          choices={terms.map((value) => ({
            value,
            label: `${SUBTYPES[value].repeat?.every}-year`,
          }))}
          value={subtype}
          onChange={(next) => update({ subtype: next, ...withRepeat(null) })}
        />
      )}
    </>
  );
}
