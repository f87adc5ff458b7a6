import { DogHeading } from '@/components/shared/DogHeading';
import { useJournal } from '@/components/shared/JournalProvider';
import type { Routes } from '@/components/shared/routes';
import { Choices } from '@/components/ui/fields/ChoiceField';
import { DateField } from '@/components/ui/fields/DateField';
import { Field } from '@/components/ui/fields/Field';
import { TextField, TextInputBox } from '@/components/ui/fields/TextField';
import { deletion, FormScreen } from '@/components/ui/FormScreen';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/components/ui/useForm';
import { COMMON_WALK_MINUTES } from '@/config/limits';
import { newIdentity } from '@/services/device/identity';
import { deleteEntries, deleteEntry, saveEntries } from '@/services/journal/dailyEntries';
import { formatMinutes, plural } from '@/utils/basics/text';
import { checkWalks, walkCandidates, walkDraft } from '@/utils/forms/walk';
import type { Walk } from '@/utils/model/records';
import { WalkersField } from './WalkersField';

const DURATIONS = COMMON_WALK_MINUTES.map((minutes) => ({
  value: String(minutes),
  label: formatMinutes(minutes),
}));

export function WalkEditScreen({ dogId, stored }: Routes['EditWalk']) {
  const journal = useJournal();
  const unit = journal.settings.distanceUnit;
  const dogs = walkCandidates(journal, dogId, stored);
  const sole = dogs.length === 1 ? dogs[0] : undefined;
  const context = () => ({ dogs, stored, unit, now: new Date() });
  const form = useForm(walkDraft(context(), sole?.id ?? dogId), (draft) =>
    checkWalks(draft, context()),
  );
  const title = stored ? 'Edit walk' : 'Add walk';
  const duration = { label: 'Duration (minutes)', ...form.field('durationMin') };

  async function save(walks: Omit<Walk, 'id'>[]) {
    const records = walks.map((walk) => ({ ...walk, id: stored?.id ?? newIdentity().id }));
    await saveEntries('walks', records);
    if (records.length === 1) return 'Saved';
    const ids = records.map(({ id }) => id);
    return {
      done: `Saved for ${plural(ids.length, 'dog')}`,
      undo: () => deleteEntries('walks', ids),
    };
  }

  return (
    <FormScreen
      heading={
        sole ? (
          <DogHeading dog={sole} title={title} />
        ) : (
          <Text type="heading" style={layout.fill}>
            {title}
          </Text>
        )
      }
      form={form}
      save={save}
      confirmedAction={stored && deletion('walk', () => deleteEntry('walks', stored.id))}
    >
      {!sole && <WalkersField label="Who went?" dogs={dogs} {...form.field('dogIds')} />}
      <Field {...duration}>
        <Choices {...duration} label="Common durations" choices={DURATIONS} />
        <TextInputBox {...duration} inputMode="numeric" />
      </Field>
      <TextField
        label={`Distance (${unit})`}
        hint="Optional."
        inputMode="decimal"
        {...form.field('distanceKm')}
      />
      <DateField label="Date" max={journal.today} {...form.field('date')} />
      <DateField label="Time" mode="time" {...form.field('time')} />
      <TextField label="Notes" multiline {...form.field('notes')} />
    </FormScreen>
  );
}
