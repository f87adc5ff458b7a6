import { View } from 'react-native';
import { usePortraitUri } from '@/components/shared/photos/PhotosProvider';
import { Icon } from '@/components/ui/Icon';
import { Hint, Text } from '@/components/ui/Text';
import { layout, useColors } from '@/components/ui/theme';
import { initialOf } from '@/utils/model/dogText';
import type { Dog } from '@/utils/model/records';
import { RoundImage } from './RoundImage';

/** A round photo, or failing that an initial. It is decoration: the name is always beside it. */
export function Avatar({ uri, name, size }: { uri?: string | null; name: string; size: number }) {
  const colors = useColors();
  if (uri) return <RoundImage uri={uri} size={size} />;
  const initial = initialOf({ name });
  return (
    <View
      aria-hidden
      style={[layout.round, { width: size, height: size, backgroundColor: colors.portrait }]}
    >
      {initial ? (
        <Text
          type="strong"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="paw" size={size / 2} />
      )}
    </View>
  );
}

export const DogAvatar = ({ dog, size = 40 }: { dog: Dog; size?: number }) => (
  <Avatar uri={usePortraitUri(dog.id)} name={dog.name} size={size} />
);

/** The title of a screen, and the dog that it is about. */
export const DogHeading = ({ dog, title }: { dog: Dog; title: string }) => (
  <>
    <DogAvatar dog={dog} />
    <View style={layout.fill}>
      <Text type="heading">{title}</Text>
      <Hint>{dog.name}</Hint>
    </View>
  </>
);
