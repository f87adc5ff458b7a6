import { useState } from 'react';
import { confirmDose } from '@/components/shared/care/confirmDose';
import { SuggestingField } from '@/components/shared/care/fields';
import { confirmSecond, useRecordForm } from '@/components/shared/care/useRecordForm';
import { FormScreen } from '@/components/shared/FormScreen';
import { useNow } from '@/components/shared/journal/JournalProvider';
import { useQuery } from '@/components/shared/journal/useQuery';
import { PhotosField } from '@/components/shared/photos/PhotosField';
import { replace, type Destination, type DogScreenProps } from '@/components/shared/routes';
import { Button } from '@/components/ui/Button';
import { askAmong } from '@/components/ui/dialogs';
import { DateField } from '@/components/ui/fields/DateField';
import { Pair, TextField } from '@/components/ui/fields/Field';
import { LoadingScreen } from '@/components/ui/Pending';
import { Text } from '@/components/ui/themed';
import { useForm } from '@/components/ui/useForm';
import { currentDay } from '@/services/device/clock';
import { newIdentity } from '@/services/device/crypto';
import { readMedicineContext, type MedicineContext } from '@/services/journal/prescriptions';
import { describeMoment } from '@/utils/agenda/doseText';
import { describeNext } from '@/utils/agenda/dueText';
import { medicineItem } from '@/utils/agenda/items';
import type { Day } from '@/utils/basics/dates';
import { dotted, linesOf, present } from '@/utils/basics/text';
import { dayError } from '@/utils/forms/days';
import { checkDose, doseDraft, otherDoseOf, type CheckedDose } from '@/utils/forms/dose';
import { describeDose, describeRecording } from '@/utils/forms/outcome';
import { dueOf } from '@/utils/model/care';
import { careTitle, isSameName } from '@/utils/model/careKind';
import { currentNamesake } from '@/utils/prescriptions/dueDoses';
import { DoseDetailFields } from './DoseDetailFields';

type Props = DogScreenProps<'EditDose'> & MedicineContext & { onDay: (day: Day) => void };

const askWhetherPrescribed = (name: string, isStored: boolean) =>
  askAmong(
    { title: `${name} has a prescription`, message: 'Is this one of its doses?', isOpen: true },
    {
      [isStored ? 'Yes, move it there' : 'Yes, open its doses']: true,
      'No, a separate dose': false,
    },
  );

function DoseForm(props: Props) {
  const { dog, stored, prescriptionId, medicines, names, clinics, onDay } = props;
  const now = useNow();
  const [identity] = useState(newIdentity);
  const [openedAt] = useState(now);
  const context = { ...props, ...identity, now, openedAt };
  const form = useForm(doseDraft(context), (draft) => checkDose(draft, context));
  const { photos, edited, save: store, removal } = useRecordForm(form, stored);
  const { draft, checked, update } = form;
  const { dose, value } = checked;

  const opened = medicines.find(({ prescription }) => prescription.id === prescriptionId);
  const answered = dose.answers ? dueOf(dose.answers) : null;
  const due = props.due ?? (answered?.time ? answered : null);
  const which = due
    ? `The dose due ${describeMoment(due, now)}`
    : opened && otherDoseOf(opened, openedAt);
  const nextOf = ({ after }: CheckedDose) =>
    after && describeNext(medicineItem(after, dog, now), now);

  async function saveChecked(final: CheckedDose) {
    const { value: record, doubts } = final;
    if (!record) return false;
    const isConfirmed = record.prescriptionId
      ? doubts.length === 0 || (await confirmDose(final))
      : await confirmSecond(record, stored, now.day);
    const saved = present(`Saved ${careTitle(record)}`, nextOf(final)).join('. ');
    return isConfirmed && (await store(record)) && saved;
  }

  /** A single dose with the name of a current prescription may well be one of its doses. */
  async function save(): Promise<Destination | string | false> {
    const isNamedAnew = !draft.belongsTo && !(stored && isSameName(stored.product, dose.product));
    const match = isNamedAnew && currentNamesake(medicines, { name: dose.product }, now);
    if (!match) return saveChecked(checked);
    const isPrescribed = await askWhetherPrescribed(match.name, !!stored);
    if (!isPrescribed) return isPrescribed === false && saveChecked(checked);
    return stored
      ? saveChecked(checkDose({ ...draft, belongsTo: match.id }, context))
      : ['Doses', { dogId: dog.id, prescriptionId: match.id }];
  }

  function chooseDay(dateGiven: Day) {
    update({ dateGiven });
    if (!dayError(dateGiven)) onDay(dateGiven);
  }

  const ownId = stored?.prescriptionId;
  const name = opened?.prescription.name ?? 'Single dose';
  return (
    <FormScreen
      title={stored ? dotted('Edit dose', dose.prescriptionId && dose.product) : name}
      dog={dog}
      form={{ edited, submit: form.submit }}
      save={save}
      outcome={linesOf(
        value && !stored && describeRecording(value, now.day, describeDose(value, now)),
        nextOf(checked),
      )}
      deletion={removal}
    >
      {which && <Text type="strong">{which}</Text>}
      {opened?.prescription.instructions && <Text>{opened.prescription.instructions}</Text>}
      {!dose.prescriptionId && (
        <SuggestingField label="Name" used={names} {...form.field('product')} />
      )}
      <TextField
        label="Amount"
        autoCapitalize="none"
        {...form.status('dose', checked.amount)}
        value={checked.amount}
        onChange={(amount) => update({ amount })}
      />
      <Pair>
        <DateField
          label="Date given"
          max={now.day}
          {...form.field('dateGiven')}
          onChange={chooseDay}
        />
        <DateField
          label="Time given"
          mode="time"
          {...form.status('timeGiven', dose.timeGiven)}
          value={dose.timeGiven}
          onChange={(timeGiven) => update({ timeGiven })}
        />
      </Pair>
      <DoseDetailFields
        form={form}
        clinics={clinics}
        medicines={opened ? null : medicines}
        now={now}
      />
      <PhotosField dog={dog} photos={photos} />
      {ownId && (
        <Button
          label="Open its prescription"
          onPress={() => replace(['EditPrescription', { dogId: dog.id, prescriptionId: ownId }])}
        />
      )}
    </FormScreen>
  );
}

export function DoseEditScreen(props: DogScreenProps<'EditDose'>) {
  const { dogId, stored, due, visit } = props;
  // The guard needs the doses around the day that the form shows.
  const [day, setDay] = useState((stored ?? visit)?.dateGiven ?? due?.day ?? currentDay());
  const query = useQuery(readMedicineContext, [dogId, { day, withoutId: stored?.id }]);
  if (!query.data) return <LoadingScreen query={query} />;
  return <DoseForm {...props} {...query.data} onDay={setDay} />;
}
