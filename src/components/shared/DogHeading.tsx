import { View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Dog } from '@/utils/model/records';
import { DogAvatar } from './DogAvatar';

/** The title of a screen, and the dog that it is about. */
export const DogHeading = ({ dog, title }: { dog: Dog; title: string }) => (
  <>
    <DogAvatar dog={dog} />
    <View style={layout.fill}>
      <Text type="heading">{title}</Text>
      <Text type="detail" color="muted">
        {dog.name}
      </Text>
    </View>
  </>
);
