import { askMedication } from '@/components/shared/care/askMedication';
import { LotField, SuggestingField } from '@/components/shared/care/fields';
import { replace } from '@/components/shared/routes';
import { ChoiceField, OneOfField, PickerField } from '@/components/ui/fields/choices';
import { TextField } from '@/components/ui/fields/Field';
import { Folded } from '@/components/ui/fields/Folded';
import { useTask } from '@/components/ui/tasks';
import type { Form } from '@/components/ui/useForm';
import {
  CARE_TYPES,
  DURATIONS,
  SUBTYPES,
  VACCINES,
  WITH_LEPTOSPIROSIS,
  type CareType,
} from '@/config/care';
import { choicesOf } from '@/utils/basics/collections';
import { dotted, linesOf, listed } from '@/utils/basics/text';
import type { CareHistory, CheckedCare } from '@/utils/forms/care/check';
import { withInterval, withType, withVaccine, type CareDraft } from '@/utils/forms/care/draft';
import { otherVaccineNames } from '@/utils/forms/suggestions';
import { careTitle, isSameName, subtypesOf } from '@/utils/model/careKind';

/** What each group of the care form's fields is given. */
export type CareFormProps = { form: Form<CareDraft, CheckedCare> };

const ALL_TYPES = choicesOf(CARE_TYPES);
const SCHEDULED_TYPES = ALL_TYPES.filter(({ value }) => value !== 'medication');

type Props = CareFormProps & { dogId: string; isNew: boolean; history: CareHistory };

/** The type of care and, for a vaccine, which one. Medication leads to forms of its own. */
export function CareKindFields({ form, dogId, isNew, history }: Props) {
  const { draft, checked, update } = form;
  const task = useTask();

  function chooseType(type: CareType) {
    if (type !== 'medication') return update(withType(draft, type));
    void task.run(async () => {
      const { dateGiven, clinic } = checked.record;
      const destination = await askMedication(dogId, { dateGiven, clinic });
      if (destination) replace(destination);
    }, 'The prescriptions couldn’t be read.');
  }

  const hasLepto = WITH_LEPTOSPIROSIS.some((name) => isSameName(name, draft.name));
  const listedAs = linesOf(
    checked.record.subtype !== 'other' &&
      `That is a listed vaccine, so it is saved as ${careTitle(checked.record)}.`,
    hasLepto &&
      'The L is leptospirosis, which this doesn’t record. Add that too, as a vaccine of its own.',
  );
  return (
    <>
      <PickerField
        label="Type"
        choices={isNew ? ALL_TYPES : SCHEDULED_TYPES}
        value={draft.type}
        onChange={chooseType}
      />
      {draft.type === 'vaccine' && (
        <OneOfField
          label="Which vaccine"
          choices={choicesOf(VACCINES)}
          {...form.field('vaccine')}
          onChange={(vaccine) => update(withVaccine(draft, vaccine))}
        />
      )}
      {draft.vaccine === 'other' && (
        <SuggestingField
          label="Name"
          hint={listedAs || undefined}
          used={otherVaccineNames(history.records.values())}
          {...form.field('name')}
          {...form.status('product', draft.name)}
        />
      )}
    </>
  );
}

/** How long a vaccine lasts, where it comes in more than one kind. A dose of a starting course lasts for neither. */
export function DurationField({ form: { draft, checked, update } }: CareFormProps) {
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
      onChange={(duration) => update({ duration, ...withInterval(draft, { by: 'suggestion' }) })}
    />
  );
}

type Detail = 'product' | 'dose' | 'lot' | 'clinic' | 'notes';

/** The details that a type of care shows at once, and those that it folds away. `clean` is the form as it opened. */
function detailsOf(
  { type, vaccine }: CareDraft,
  clean: CareDraft,
): Record<'shown' | 'folded', Detail[]> {
  const ofProduct: Detail[] = vaccine === 'other' ? ['dose', 'lot'] : ['product', 'dose', 'lot'];
  if (type === 'vaccine') return { shown: [], folded: [...ofProduct, 'clinic', 'notes'] };
  if (CARE_TYPES[type].preventive)
    return { shown: ['product', 'dose'], folded: ['lot', 'clinic', 'notes'] };
  // A visit has none of these, unless an earlier release stored them.
  const folded = ofProduct.filter(
    (name) => type !== 'vet_visit' || (clean.type === type && clean[name]),
  );
  return { shown: ['clinic', 'notes'], folded };
}

/** `isWanted` opens them all, for an owner who is copying out papers. */
type DetailProps = CareFormProps & { clinics: string[]; isWanted: boolean };

export function DetailFields({ form, clinics, isWanted }: DetailProps) {
  const { draft, clean, checked } = form;
  const { shown, folded } = detailsOf(draft, clean);
  const needsShowing = (name: Detail) =>
    checked.errors[name] || (clean[name] && (name === 'lot' || name === 'notes'));
  const fields = {
    product: (
      <TextField key="product" label="Product" autoCapitalize="words" {...form.field('product')} />
    ),
    dose: <TextField key="dose" label="Dose" autoCapitalize="none" {...form.field('dose')} />,
    lot: <LotField key="lot" {...form.field('lot')} />,
    clinic: (
      <SuggestingField key="clinic" label="Clinic" used={clinics} {...form.field('clinic')} />
    ),
    notes: <TextField key="notes" label="Notes" multiline {...form.field('notes')} />,
  };
  return (
    <>
      {shown.map((name) => fields[name])}
      {folded.length > 0 && (
        <Folded
          label="More"
          summary={dotted(...folded.map((name) => draft[name])) || listed(folded)}
          isNeeded={isWanted || folded.some(needsShowing)}
        >
          {folded.map((name) => fields[name])}
        </Folded>
      )}
    </>
  );
}
