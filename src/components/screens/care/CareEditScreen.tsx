import { useState } from 'react';
import { confirmSecond, useRecordForm } from '@/components/shared/care/useRecordForm';
import { FormScreen } from '@/components/shared/FormScreen';
import { useNow } from '@/components/shared/journal/JournalProvider';
import { useQuery } from '@/components/shared/journal/useQuery';
import { PhotosField } from '@/components/shared/photos/PhotosField';
import { navigationRef, replace, type DogScreenProps } from '@/components/shared/routes';
import { confirm } from '@/components/ui/dialogs';
import { DateField } from '@/components/ui/fields/DateField';
import { LoadingScreen } from '@/components/ui/Pending';
import { Text } from '@/components/ui/themed';
import { useForm } from '@/components/ui/useForm';
import { newIdentity } from '@/services/device/crypto';
import { readCareHistory } from '@/services/journal/care';
import { describeNext } from '@/utils/agenda/dueText';
import { careItem } from '@/utils/agenda/items';
import { dotted, linesOf } from '@/utils/basics/text';
import { checkCare, seriesIn, type CareHistory } from '@/utils/forms/care/check';
import { careDraft } from '@/utils/forms/care/draft';
import { describeRecording } from '@/utils/forms/outcome';
import type { Care } from '@/utils/model/care';
import { careTitle, isGiven, needsName, productOf } from '@/utils/model/careKind';
import { CareKindFields, DetailFields, DurationField } from './CareFields';
import { IntervalFields, NextDueField } from './IntervalFields';
import { LastDose } from './LastDose';

type Props = DogScreenProps<'EditCare'> & { history: CareHistory & { clinics: string[] } };

const UNREAD: Props['history'] = { records: new Map(), marks: new Map(), clinics: [] };

/** Asks before a change of type, or to an "other" vaccine, drops stored details. */
async function confirmRetyping(record: Care, stored?: Care) {
  if (!stored) return true;
  const lost = (['product', 'dose', 'lot'] as const).map((name) => !record[name] && stored[name]);
  const lostProduct = !productOf(record) && needsName(record) && productOf(stored);
  const dropped = stored.type === record.type ? lostProduct : dotted(...lost);
  const title = `Change it to ${careTitle(record)}?`;
  return (
    !dropped || confirm({ title, message: `These details will be dropped: ${dropped}` }, 'Change')
  );
}

function CareForm(props: Props) {
  const { dog, stored, last, after, history } = props;
  const now = useNow();
  const today = now.day;
  const [identity] = useState(newIdentity);
  const form = useForm(careDraft(props, today), (draft) =>
    checkCare(draft, { ...history, ...identity, today, dog, stored, last }),
  );
  const { photos, edited, save: store, mayLeave, removal } = useRecordForm(form, stored);
  const { record, series } = form.checked;
  const followed = last && seriesIn(history, last, today);
  const isIdle = after && !edited;

  const place = series && series.latest.id !== record.id ? 'Earlier record. ' : '';
  const next = series && `${place}${describeNext(careItem(series, dog), now)}`;
  const outcome = isIdle
    ? 'Nothing more is recorded. Save closes this form.'
    : linesOf(series && !stored && describeRecording(record, today), next);

  async function save(care: Care) {
    const isConfirmed =
      (await confirmRetyping(care, stored)) && (await confirmSecond(care, stored, today));
    const isUndated = form.draft.nextDue.by === 'none' && form.clean.nextDue.by !== 'none';
    return (
      isConfirmed &&
      (await store(care, isUndated)) &&
      `Saved ${careTitle(care)}${next ? `. ${next}` : ''}`
    );
  }

  function submit() {
    if (history === UNREAD) return null;
    if (!isIdle) return form.submit();
    navigationRef.goBack();
    return null;
  }

  const addAnother = (saved: Care) => replace(['EditCare', { dogId: dog.id, after: saved }]);
  const title = followed ? careTitle(record) : stored ? 'Edit care' : 'Add care';

  return (
    <FormScreen
      title={title}
      dog={dog}
      form={{ edited, submit }}
      save={save}
      outcome={outcome}
      another={stored ? undefined : { label: 'Save and add another', run: addAnother }}
      deletion={removal}
    >
      {after && (
        <Text type="label" color="accent" role="alert">
          Saved {careTitle(after)}. The date and clinic are kept.
        </Text>
      )}
      {followed ? (
        <LastDose item={careItem(followed, dog)} now={now} mayLeave={mayLeave} />
      ) : (
        <CareKindFields form={form} dogId={dog.id} isNew={!stored} history={history} />
      )}
      <DurationField form={form} />
      <DateField
        label={isGiven(record.type) ? 'Date given' : 'Date'}
        max={today}
        {...form.field('dateGiven')}
      />
      {!form.checked.errors.vaccine && (
        <>
          <IntervalFields form={form} />
          <NextDueField form={form} />
        </>
      )}
      <DetailFields
        key={form.draft.type}
        form={form}
        clinics={history.clinics}
        isWanted={!!(after?.lot || after?.product)}
      />
      <PhotosField dog={dog} photos={photos} />
    </FormScreen>
  );
}

export function CareEditScreen(props: DogScreenProps<'EditCare'>) {
  const { dogId, stored, last, after, type = after?.type ?? 'vaccine' } = props;
  const query = useQuery(readCareHistory, [dogId, stored?.id]);
  // Until a vaccine is chosen, the form shows nothing that depends on earlier records.
  const isBlank = !stored && !last && type === 'vaccine' && !query.failed;
  const history = query.data ?? (isBlank && UNREAD);
  return history ? <CareForm {...props} history={history} /> : <LoadingScreen query={query} />;
}
