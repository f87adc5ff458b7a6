import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { newIdentity } from '../../../services/device/identity';
import { deleteCare, saveCare } from '../../../services/journal/care';
import {
  checkCare,
  clinicOf,
  doseOf,
  type CareContext,
  type CareSave,
} from '../../../utils/forms/care/check';
import { newCareDraft, nextDoseDraft, storedCareDraft } from '../../../utils/forms/care/draft';
import { describeOutcome } from '../../../utils/forms/care/outcome';
import { careTitle, kindKey, needsName, seriesKey } from '../../../utils/model/careKind';
import type { searchable } from '../../../utils/forms/suggestions';
import { DogHeading } from '../../shared/DogHeading';
import { useJournal } from '../../shared/JournalProvider';
import type { DogScreenProps } from '../../shared/routes';
import { PhotosField } from '../../shared/PhotosField';
import { useNow } from '../../shared/useNow';
import { useRecordPhotos } from '../../shared/useRecordPhotos';
import { DateField } from '../../ui/fields/DateField';
import { TextField } from '../../ui/fields/TextField';
import { confirmDiscard, deletion, FormScreen } from '../../ui/FormScreen';
import { Text } from '../../ui/Text';
import { useForm } from '../../ui/useForm';
import { CareKindFields } from './CareKindFields';
import { IntervalFields } from './IntervalFields';
import { LastDose } from './LastDose';
import { MedicationFields } from './MedicationFields';
import { NextDueField } from './NextDueField';
import { askToRename, confirmSave } from './saveQuestions';
import { SuggestingField } from './SuggestingField';

type Props = DogScreenProps<'EditCare'> &
  Pick<CareContext, 'series' | 'storedPlan'> & {
    used: Record<'medication' | 'vaccine' | 'clinic', ReturnType<typeof searchable>>;
  };

export function CareForm({ dog, stored, storedPlan, last, type, after, series, used }: Props) {
  const navigation = useNavigation();
  const { hour12 } = useJournal();
  const now = useNow();
  const [identity] = useState(newIdentity);
  const context = { ...identity, now, dog, series, stored, storedPlan, last };
  const form = useForm(
    stored
      ? storedCareDraft(stored)
      : last
        ? nextDoseDraft(now, last)
        : {
            ...newCareDraft(now, after?.type ?? type),
            ...(after && { dateGiven: after.dateGiven, clinic: after.clinic ?? '' }),
          },
    (draft) => checkCare(draft, context),
  );
  const { draft, checked } = form;
  const photos = useRecordPhotos(stored?.id);
  const edited = form.edited || photos.edited;
  const { recording, next } = describeOutcome(checked, context, hour12);
  const followed = last && kindKey(last) === kindKey(draft) && series.get(seriesKey(last));

  async function save(typed: CareSave) {
    const photoChange = await photos.settle();
    if (photoChange === false) return false;
    const renames = !typed.renames || (await askToRename(typed, context));
    if (renames === undefined) return false;
    const answer = renames ? {} : { separateAs: seriesKey(typed.record) };
    if (!renames) form.update(answer);
    // Another series may have more to say first, such as how it is given.
    const answered = { ...draft, ...answer };
    const final = form.submit(answered);
    if (!final || !(await confirmSave(final, context))) return false;
    await saveCare(final, photoChange);
    return `Saved. ${describeOutcome(checkCare(answered, context), context, hour12).next}`;
  }

  async function mayLeave() {
    if (edited && !(await confirmDiscard())) return false;
    form.reset(form.clean);
    photos.reset();
    return true;
  }

  const addAnother = ({ record }: CareSave) =>
    navigation.dispatch(StackActions.replace('EditCare', { dogId: dog.id, after: record }));

  const { rhythm } = checked.plan;
  const named = needsName(draft);
  const isMedication = draft.type === 'medication';
  const dose = (
    <TextField
      label="Dose"
      autoCapitalize="none"
      {...form.field('dose')}
      value={doseOf(draft, context)}
    />
  );

  return (
    <FormScreen
      heading={<DogHeading dog={dog} title={stored ? 'Edit care' : 'Add care'} />}
      form={{ ...form, edited }}
      save={save}
      outcome={[recording, next].filter(Boolean).join('\n')}
      another={stored ? undefined : { label: 'Save and add another', run: addAnother }}
      confirmedAction={stored && deletion('record', () => deleteCare(stored))}
    >
      {after && (
        <Text type="label" color="accent" role="alert">
          Saved {careTitle(after)}. The date and clinic are kept.
        </Text>
      )}
      {followed && <LastDose series={followed} dog={dog} now={now} mayLeave={mayLeave} />}
      <CareKindFields form={form} />
      {named && (
        <>
          <SuggestingField
            label="Name"
            used={used[isMedication ? 'medication' : 'vaccine']}
            {...form.field('product')}
          />
          {dose}
        </>
      )}
      {isMedication && checked.isLatest && <MedicationFields form={form} dog={dog} />}
      <DateField label="Date given" max={now.day} {...form.field('dateGiven')} />
      {checked.asksTime && (
        <DateField
          label="Time given"
          mode="time"
          {...form.field('timeGiven')}
          value={draft.timeGiven || null}
        />
      )}
      {!checked.isLatest && (
        <Text type="detail" color="muted">
          There is a later dose. This one doesn’t change how often it is given.
        </Text>
      )}
      {!isMedication && checked.isLatest && <IntervalFields form={form} />}
      {(!isMedication || rhythm === 'interval' || (!rhythm && draft.nextDue !== undefined)) && (
        <NextDueField form={form} />
      )}
      {!named && (
        <>
          <TextField label="Product" autoCapitalize="words" {...form.field('product')} />
          {dose}
        </>
      )}
      <TextField
        label="Lot number"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('lot')}
      />
      <SuggestingField
        label="Clinic"
        used={used.clinic}
        {...form.field('clinic')}
        value={clinicOf(draft, last)}
      />
      <TextField label="Notes" multiline {...form.field('notes')} />
      <PhotosField dog={dog} photos={photos} />
    </FormScreen>
  );
}
