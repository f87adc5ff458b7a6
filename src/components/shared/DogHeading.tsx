import { View } from 'react-native';
import type { Dog } from '../../utils/model/records';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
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
