import { StyleSheet } from 'react-native';
import { DogAvatar } from '@/components/shared/dogs/DogAvatar';
import { FormScreen } from '@/components/shared/FormScreen';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import type { Routes } from '@/components/shared/routes';
import { Chip } from '@/components/ui/Chip';
import { Choices } from '@/components/ui/fields/choices';
import { DateField } from '@/components/ui/fields/DateField';
import { Field, TextField, TextInputBox, type InputProps } from '@/components/ui/fields/Field';
import { LazyList } from '@/components/ui/LazyList';
import { layout } from '@/components/ui/themed';
import { useForm } from '@/components/ui/useForm';
import { COMMON_WALK_MINUTES } from '@/config/limits';
import { newIdentity } from '@/services/device/crypto';
import { deleteEntries, deleteEntry, saveEntries } from '@/services/journal/dailyEntries';
import { formatMinutes, plural } from '@/utils/basics/text';
import { checkWalks, walkCandidates, walkDraft } from '@/utils/forms/walk';
import type { Dog, Walk } from '@/utils/model/records';

// Three rows and a half, so that a longer list shows that it scrolls.
const styles = StyleSheet.create({ list: { maxHeight: 172 } });

/** Which of `dogs` went on a walk, by id. */
function WalkersField({ dogs, ...field }: InputProps<string[]> & { dogs: Dog[] }) {
  const { label, value, onChange } = field;
  const everyone = value.length === dogs.length;
  // The ids keep the order of the dogs, so that the same choice is always the same value.
  const toggle = (dog: Dog) =>
    onChange(dogs.map(({ id }) => id).filter((id) => value.includes(id) !== (id === dog.id)));
  return (
    <Field {...field}>
      <LazyList
        role="group"
        aria-label={label}
        style={styles.list}
        contentContainerStyle={layout.chips}
        screenful={14}
        items={dogs}
        header={
          <Chip
            role="checkbox"
            label="All dogs"
            chosen={everyone}
            onPress={() => onChange(everyone ? [] : dogs.map(({ id }) => id))}
          />
        }
        renderItem={(dog) => (
          <Chip
            key={dog.id}
            role="checkbox"
            label={dog.name}
            leading={<DogAvatar dog={dog} size={32} />}
            chosen={value.includes(dog.id)}
            onPress={() => toggle(dog)}
          />
        )}
      />
    </Field>
  );
}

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
      title={stored ? 'Edit walk' : 'Add walk'}
      dog={sole}
      form={form}
      save={save}
      deletion={stored && { noun: 'walk', run: () => deleteEntry('walks', stored.id) }}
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
