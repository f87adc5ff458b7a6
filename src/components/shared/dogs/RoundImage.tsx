import { Image } from 'react-native';

export type RoundImageProps = { uri: string; size: number };

export const RoundImage = ({ uri, size }: RoundImageProps) => (
  <Image
    aria-hidden
    source={{ uri }}
    style={{ width: size, height: size, borderRadius: size / 2 }}
  />
);
