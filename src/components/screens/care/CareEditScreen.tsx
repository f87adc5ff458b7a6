import { useCallback, useState } from 'react';
import {
  deleteCare,
  readCareOverview,
  saveCare,
  stopReminding,
} from '../../../services/journal/care';
import { newIdentity } from '../../../services/device/identity';
import {
  checkCare,
  namesInUse,
  newCareDraft,
  storedCareDraft,
  withType,
  type CareContext,
} from '../../../utils/forms/care';
import type { CareRecord } from '../../../utils/records';
import { careTitle, needsName } from '../../../utils/series';
import { DogHeading } from '../../shared/DogHeading';
import { useJournal } from '../../shared/JournalProvider';
import { LoadingScreen } from '../../ui/LoadingScreen';
import type { DogScreenProps } from '../../shared/routes';
import { DateField } from '../../ui/fields/DateField';
import { TextField } from '../../ui/fields/TextField';
import { deletion, FormScreen, type ConfirmedAction } from '../../ui/FormScreen';
import { useForm } from '../../ui/useForm';
import { NEVER, useQuery } from '../../shared/useQuery';
import { CareKindFields } from './CareKindFields';
import { NameField } from './NameField';
import { ScheduleFields } from './ScheduleFields';

type Props = DogScreenProps<'EditCare'>;

const stopping = (last: CareRecord): ConfirmedAction => ({
  label: 'Stop reminding',
  title: `Stop reminding about ${careTitle(last)}?`,
  message: 'No new record is saved. Earlier ones stay in the history.',
  action: 'Stop',
  done: 'Reminder stopped',
  run: () => stopReminding(last),
  besideSave: true,
});

function CareForm({
  dog,
  stored,
  last,
  type,
  ...overview
}: Props & Pick<CareContext, 'latest' | 'vaccines'>) {
  const { today } = useJournal();
  const [identity] = useState(newIdentity);
  const form = useForm(
    stored
      ? storedCareDraft(stored)
      : { ...newCareDraft(today, last), ...(type && withType(type)) },
    (draft) => checkCare(draft, { ...identity, ...overview, today, dog, stored }),
  );
  const { draft, checked } = form;
  const named = needsName(draft);
  const dose = <TextField label="Dose" autoCapitalize="none" {...form.field('dose')} />;

  return (
    <FormScreen
      heading={<DogHeading dog={dog} title={stored ? 'Edit care' : 'Add care'} />}
      form={form}
      save={saveCare}
      outcome={checked.outcome}
      confirmedAction={
        stored ? deletion('record', () => deleteCare(stored)) : last && stopping(last)
      }
    >
      <CareKindFields draft={draft} update={form.update} />
      {named && (
        <>
          <NameField names={namesInUse(draft, overview.latest)} {...form.field('product')} />
          {dose}
        </>
      )}
      <DateField label="Date given" max={today} {...form.field('dateGiven')} />
      <ScheduleFields form={form} />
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
      <TextField label="Clinic" autoCapitalize="words" {...form.field('clinic')} />
      <TextField label="Notes" multiline {...form.field('notes')} />
    </FormScreen>
  );
}

export function CareEditScreen(props: Props) {
  const { dogId } = props;
  const overview = useQuery(
    useCallback(() => readCareOverview(dogId), [dogId]),
    NEVER,
  );
  return overview.data ? (
    <CareForm {...props} {...overview.data} />
  ) : (
    <LoadingScreen query={overview} />
  );
}
