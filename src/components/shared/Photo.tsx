import { Image } from 'react-native';

export type PhotoProps = { uri: string; size: number };

export const Photo = ({ uri, size }: PhotoProps) => (
  <Image
    aria-hidden
    source={{ uri }}
    style={{ width: size, height: size, borderRadius: size / 2 }}
  />
);
