import { useState } from 'react';
import { SuggestingField } from '@/components/shared/care/fields';
import { confirmSecond, useRecordForm } from '@/components/shared/care/useRecordForm';
import { DogHeading } from '@/components/shared/dogs/DogAvatar';
import { useJournal, useNow } from '@/components/shared/journal/JournalProvider';
import { PhotosField } from '@/components/shared/photos/PhotosField';
import { LastDose } from '@/components/shared/reminders/actions';
import type { DogScreenProps } from '@/components/shared/routes';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialogs';
import { DateField } from '@/components/ui/fields/DateField';
import { Pair } from '@/components/ui/fields/Field';
import { TextField } from '@/components/ui/fields/TextField';
import { deletion, FormScreen } from '@/components/ui/FormScreen';
import { LoadingScreen } from '@/components/ui/Pending';
import { useForm } from '@/components/ui/useForm';
import { currentDay } from '@/services/device/clock';
import { newIdentity } from '@/services/device/crypto';
import { deleteRecord } from '@/services/journal/care';
import { describeNext } from '@/utils/agenda/dueText';
import { medicineItem } from '@/utils/agenda/items';
import type { Day } from '@/utils/basics/dates';
import { dotted } from '@/utils/basics/text';
import {
  byOwner,
  checkDose,
  moved,
  newDoseDraft,
  storedDoseDraft,
  withDateGiven,
  type CheckedDose,
} from '@/utils/forms/dose';
import { describeDose, describeRecording, linesOf } from '@/utils/forms/outcome';
import { careTitle, isSameName } from '@/utils/model/careKind';
import { daySchema } from '@/utils/model/fields';
import { isCurrent } from '@/utils/prescriptions/dueDoses';
import { DoseDetailFields, PrescribedNotes, WhichDoseField } from './DoseFields';
import { useMedicineContext, type MedicineContext } from './useMedicineContext';

type Props = DogScreenProps<'EditDose'> & MedicineContext & { onDay: (day: Day) => void };

const askWhetherPrescribed = (name: string) =>
  ask<boolean>(
    { title: `${name} has a prescription`, message: 'Is this one of its doses?' },
    (answer) => (
      <>
        <Button label="Yes, one of its doses" onPress={() => answer(true)} />
        <Button kind="soft" label="No, a separate dose" onPress={() => answer(false)} />
      </>
    ),
  );

function DoseForm(props: Props) {
  const { dog, stored, prescriptionId, visit, medicines, names, clinics, onDay } = props;
  const { hour12 } = useJournal();
  const now = useNow();
  const [identity] = useState(newIdentity);
  const [openedAt] = useState(now);
  const context = { ...identity, now, openedAt, dog, medicines, stored };
  const form = useForm(
    stored ? storedDoseDraft(stored) : newDoseDraft(now.day, prescriptionId ?? null, visit),
    (draft) => checkDose(draft, context),
  );
  const { photos, edited, save: store, mayLeave } = useRecordForm(form, stored?.id);
  const { draft, checked, update } = form;
  const { dose, value } = checked;
  const opened = medicines.find(({ prescription }) => prescription.id === prescriptionId);

  const nextOf = ({ after }: CheckedDose) =>
    after && describeNext(medicineItem(after, dog, now), now, hour12);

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
    const joined = moved(form, { belongsTo: match.prescription.id });
    return checkDose({ ...joined, dose: byOwner(checked.amount) }, context);
  }

  async function save() {
    const final = await settle();
    const record = final?.value;
    if (!record) return false;
    // One that answers a time, or is given as needed, is expected to share its day.
    const isExpected =
      final.isAsNeeded ||
      final.choices.some(({ time, answers }) => time && answers === record.answers);
    if (!isExpected && !(await confirmSecond(record, stored, now.day))) return false;
    return (
      (await store(record)) &&
      [`Saved ${careTitle(record)}`, nextOf(final)].filter(Boolean).join('. ')
    );
  }

  function chooseDay(dateGiven: Day) {
    update(withDateGiven(form, dateGiven));
    if (daySchema.safeParse(dateGiven).success) onDay(dateGiven);
  }

  return (
    <FormScreen
      heading={
        <DogHeading
          dog={dog}
          title={
            stored
              ? dotted('Edit dose', dose.prescriptionId && dose.product)
              : (opened?.prescription.name ?? 'Single dose')
          }
        />
      }
      form={{ edited, submit: form.submit }}
      save={save}
      outcome={linesOf(
        value && !stored && describeRecording(value, now.day, describeDose(value, now.day, hour12)),
        nextOf(checked),
      )}
      confirmedAction={stored && deletion('dose', () => deleteRecord(stored.id))}
    >
      {opened && <LastDose item={medicineItem(opened, dog, now)} now={now} mayLeave={mayLeave} />}
      {opened && <PrescribedNotes prescription={opened.prescription} />}
      {!dose.prescriptionId && (
        <SuggestingField label="Name" used={names} {...form.field('product')} />
      )}
      <WhichDoseField form={form} today={now.day} />
      <TextField
        label="Amount"
        autoCapitalize="none"
        {...form.status('dose', checked.amount)}
        value={checked.amount}
        onChange={(amount) => update({ dose: byOwner(amount) })}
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
          onChange={(time) => update({ timeGiven: byOwner(time || null) })}
        />
      </Pair>
      <DoseDetailFields
        form={form}
        clinics={clinics}
        medicines={opened ? null : medicines}
        now={now}
      />
      <PhotosField dog={dog} photos={photos} />
    </FormScreen>
  );
}

export function DoseEditScreen(props: DogScreenProps<'EditDose'>) {
  const { dogId, stored, visit } = props;
  // Which due times are free is read for the day that the form shows.
  const [day, setDay] = useState((stored ?? visit)?.dateGiven ?? currentDay());
  const query = useMedicineContext(dogId, day, stored?.id);
  return query.data ? (
    <DoseForm {...props} {...query.data} onDay={setDay} />
  ) : (
    <LoadingScreen query={query} />
  );
}
