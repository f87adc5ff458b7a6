import { CARE_TYPES, SUBTYPES, VACCINES } from '../../../config/care';
import { choicesOf } from '../../../utils/choices';
import { subtypesOf, withInterval, withType, type CareDraft } from '../../../utils/forms/care';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { PickerField } from '../../ui/fields/PickerField';

type Props = { draft: CareDraft; update: (change: Partial<CareDraft>) => void };

/** The type of care and, for a vaccine, which one and how long it lasts. */
export function CareKindFields({ draft: { type, subtype }, update }: Props) {
  const vaccine = subtype && SUBTYPES[subtype].vaccine;
  const terms = vaccine ? subtypesOf(vaccine) : [];
  return (
    <>
      <PickerField
        label="Type"
        choices={choicesOf(CARE_TYPES)}
        value={type}
        onChange={(next) => update(withType(next))}
      />
      {vaccine && (
        <PickerField
          label="Which vaccine"
          choices={choicesOf(VACCINES)}
          value={vaccine}
          onChange={(next) => update(withType(type, subtypesOf(next)[0]))}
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
          onChange={(next) => update({ subtype: next, ...withInterval(undefined) })}
        />
      )}
    </>
  );
}
