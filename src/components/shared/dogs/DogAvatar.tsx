import { View } from 'react-native';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { usePortraitUri } from '@/components/shared/photos/usePhotos';
import { Hint, layout, Text } from '@/components/ui/themed';
import { colorOf, initialOf, photoUri } from '@/utils/model/dogText';
import type { Dog } from '@/utils/model/records';
import { Portrait } from './Portrait';

/** `draft` is what the dog's form holds, in place of what is stored. */
type Props = { dog: Pick<Dog, 'id' | 'name'>; size?: number; draft?: string | null };

export function DogAvatar({ dog, size = 40, draft }: Props) {
  const stored = usePortraitUri(dog.id);
  return (
    <Portrait
      uri={draft === undefined ? stored : draft && photoUri(draft)}
      initial={initialOf(dog)}
      size={size}
      colors={colorOf(dog.id, useJournal().dogs)}
    />
  );
}

/** The title of a screen, and any dog that it is about. */
export const DogHeading = ({ dog, title }: { dog?: Dog; title: string }) => (
  <>
    {dog && <DogAvatar dog={dog} />}
    <View style={layout.fill}>
      <Text type="heading">{title}</Text>
      {dog && <Hint>{dog.name}</Hint>}
    </View>
  </>
);
