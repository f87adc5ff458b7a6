import { SuggestingField } from '@/components/shared/SuggestingField';
import { Folded } from '@/components/ui/fields/Folded';
import { TextField } from '@/components/ui/fields/TextField';
import { CARE_TYPES } from '@/config/care';
import { dotted, listed } from '@/utils/basics/text';
import type { CareDraft } from '@/utils/forms/care/draft';
import type { Suggestions } from '@/utils/forms/suggestions';
import type { CareFormProps } from './careForm';

type Detail = 'product' | 'dose' | 'lot' | 'clinic' | 'notes';

/** The details that a type of care shows at once, and those that it folds away. `clean` is the form as it opened. */
function detailsOf(
  { type, vaccine }: CareDraft,
  clean: CareDraft,
): Record<'shown' | 'folded', Detail[]> {
  const ofProduct: Detail[] = ['product', 'dose', 'lot'];
  if (type === 'vaccine') {
    return {
      shown: [],
      folded: [...ofProduct.slice(vaccine === 'other' ? 1 : 0), 'clinic', 'notes'],
    };
  }
  if (CARE_TYPES[type].preventive)
    return { shown: ['product', 'dose'], folded: ['lot', 'clinic', 'notes'] };
  // A visit has none of these, unless an earlier release stored them.
  const folded = ofProduct.filter(
    (name) => type !== 'vet_visit' || (clean.type === type && clean[name]),
  );
  return { shown: ['clinic', 'notes'], folded };
}

/** `isWanted` opens them all, for an owner who is copying out papers. */
export function DetailFields({
  form,
  clinics,
  isWanted,
}: CareFormProps & { clinics: Suggestions; isWanted: boolean }) {
  const { draft, clean, checked } = form;
  const { shown, folded } = detailsOf(draft, clean);
  const fields = {
    product: (
      <TextField key="product" label="Product" autoCapitalize="words" {...form.field('product')} />
    ),
    dose: <TextField key="dose" label="Dose" autoCapitalize="none" {...form.field('dose')} />,
    lot: (
      <TextField
        key="lot"
        label="Lot number"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('lot')}
      />
    ),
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
          isNeeded={
            isWanted ||
            folded.some(
              (name) =>
                checked.errors[name] || (clean[name] && (name === 'lot' || name === 'notes')),
            )
          }
        >
          {folded.map((name) => fields[name])}
        </Folded>
      )}
    </>
  );
}
