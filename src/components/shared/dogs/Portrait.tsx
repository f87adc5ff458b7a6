import { Image, View } from 'react-native';
import { layout, Text } from '@/components/ui/themed';

export type PortraitProps = {
  uri?: string | null;
  initial: string;
  size: number;
  colors: { ground: string; ink: string };
};

/** A round photo, or failing that an initial. The name is always beside it. */
export function Portrait({ uri, initial, size, colors }: PortraitProps) {
  const frame = [layout.round, { width: size, height: size }];
  if (uri) return <Image aria-hidden source={{ uri }} style={frame} />;
  return (
    <View aria-hidden style={[frame, { backgroundColor: colors.ground }]}>
      <Text
        type="strong"
        allowFontScaling={false}
        style={{ color: colors.ink, fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}
