import { StyleSheet } from 'react-native';
import { DogAvatar } from '@/components/shared/DogAvatar';
import { Chip } from '@/components/ui/Chip';
import { Field, type InputProps } from '@/components/ui/fields/Field';
import { layout } from '@/components/ui/layout';
import { LazyList } from '@/components/ui/LazyList';
import type { Dog } from '@/utils/model/records';

// Three rows and a half, so that a longer list shows that it scrolls.
const styles = StyleSheet.create({ list: { maxHeight: 172 } });

/** Which of `dogs` went on a walk, by id. */
export function WalkersField({ dogs, ...field }: InputProps<string[]> & { dogs: Dog[] }) {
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
