import { useState } from 'react';
import { SuggestingField } from '@/components/shared/care/fields';
import { confirmSecond, useRecordForm } from '@/components/shared/care/useRecordForm';
import { FormScreen } from '@/components/shared/FormScreen';
import { useNow } from '@/components/shared/journal/JournalProvider';
import { useQuery } from '@/components/shared/journal/useQuery';
import { PhotosField } from '@/components/shared/photos/PhotosField';
import { LastDose } from '@/components/shared/reminders/actions';
import { replace, type DogScreenProps } from '@/components/shared/routes';
import { Button } from '@/components/ui/Button';
import { askAmong } from '@/components/ui/dialogs';
import { DateField } from '@/components/ui/fields/DateField';
import { Pair, TextField } from '@/components/ui/fields/Field';
import { LoadingScreen } from '@/components/ui/Pending';
import { useForm } from '@/components/ui/useForm';
import { currentDay } from '@/services/device/clock';
import { newIdentity } from '@/services/device/crypto';
import { readMedicineContext, type MedicineContext } from '@/services/journal/prescriptions';
import { describeNext } from '@/utils/agenda/dueText';
import { medicineItem } from '@/utils/agenda/items';
import type { Day } from '@/utils/basics/dates';
import { dotted, linesOf } from '@/utils/basics/text';
import { dayError } from '@/utils/forms/days';
import {
  checkDose,
  labelDoses,
  newDoseDraft,
  storedDoseDraft,
  withDateGiven,
  withHome,
  type CheckedDose,
} from '@/utils/forms/dose';
import { describeDose, describeRecording } from '@/utils/forms/outcome';
import type { Due } from '@/utils/model/care';
import { careTitle, isSameName } from '@/utils/model/careKind';
import { isCurrent } from '@/utils/prescriptions/dueDoses';
import { DoseDetailFields, PrescribedNotes, WhichDoseField } from './DoseFields';

type Props = DogScreenProps<'EditDose'> & MedicineContext & { onDay: (day: Day) => void };

const askWhetherPrescribed = (name: string) =>
  askAmong(
    { title: `${name} has a prescription`, message: 'Is this one of its doses?', isOpen: true },
    { 'Yes, one of its doses': true, 'No, a separate dose': false },
  );

function DoseForm(props: Props) {
  const { dog, stored, prescriptionId, visit, medicines, names, clinics, onDay } = props;
  const now = useNow();
  const [identity] = useState(newIdentity);
  const [openedAt] = useState(now);
  const context = { ...identity, now, openedAt, dog, medicines, stored };
  const opened = medicines.find(({ prescription }) => prescription.id === prescriptionId);
  const form = useForm(
    stored ? storedDoseDraft(stored) : newDoseDraft(openedAt, opened, visit),
    (draft) => checkDose(draft, context),
  );
  const { photos, edited, save: store, mayLeave, removal } = useRecordForm(form, stored);
  const { draft, checked, update } = form;
  const { dose, value } = checked;

  const name = opened?.prescription.name ?? 'Single dose';
  const nextOf = ({ after }: CheckedDose) =>
    after && describeNext(medicineItem(after, dog, now), now);

  /** A single dose with the name of a current prescription may well be one of its doses. */
  async function settle() {
    const isNamedAnew =
      draft.belongsTo === null && !(stored && isSameName(stored.product, dose.product));
    const match = medicines.find(
      (one) => isSameName(one.prescription.name, dose.product) && isCurrent(one, now),
    );
    if (!isNamedAnew || !match) return checked;
    const isPrescribed = await askWhetherPrescribed(match.prescription.name);
    if (isPrescribed === undefined) return null;
    if (!isPrescribed) return checked;
    // The amount stays as the owner saw it, even if that is blank.
    const joined = {
      ...draft,
      ...withHome(form.clean, match.prescription.id),
      amount: checked.amount,
    };
    const settled = checkDose(joined, context);
    if (!settled.isOpen) return settled;
    const doses = labelDoses(settled.choices, now).map(
      ({ label, value }) => [label, value] as const,
    );
    const which = await askAmong({ title: 'Which dose?', isOpen: true }, Object.fromEntries(doses));
    return which ? checkDose({ ...joined, which }, context) : null;
  }

  async function save() {
    const final = await settle();
    const record = final?.value;
    if (!record) return false;
    if (!final.isExpected && !(await confirmSecond(record, stored, now.day))) return false;
    return (
      (await store(record)) &&
      [`Saved ${careTitle(record)}`, nextOf(final)].filter(Boolean).join('. ')
    );
  }

  function chooseDay(dateGiven: Day) {
    update(withDateGiven(draft, dateGiven));
    if (!dayError(dateGiven)) onDay(dateGiven);
  }

  function setOnTime({ day, time }: Due) {
    chooseDay(day);
    update({ timeGiven: time ?? '' });
  }

  const ownId = stored?.prescriptionId;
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
      {opened && <LastDose item={medicineItem(opened, dog, now)} now={now} mayLeave={mayLeave} />}
      {opened && <PrescribedNotes medicine={opened} now={now} />}
      {!dose.prescriptionId && (
        <SuggestingField label="Name" used={names} {...form.field('product')} />
      )}
      <WhichDoseField form={form} now={now} onTime={setOnTime} />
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
  const { dogId, stored, visit } = props;
  // Which due times are free is read for the day that the form shows.
  const [day, setDay] = useState((stored ?? visit)?.dateGiven ?? currentDay());
  const query = useQuery(readMedicineContext, [dogId, { day, withoutId: stored?.id }]);
  if (!query.data) return <LoadingScreen query={query} />;
  return <DoseForm {...props} {...query.data} onDay={setDay} />;
}
