import type { RoundImageProps } from './RoundImage';

// react-native-web's Image renders three times before it shows anything, which a list pays for on each row.
export const RoundImage = ({ uri, size }: RoundImageProps) => (
  <img
    alt=""
    src={uri}
    width={size}
    height={size}
    decoding="async"
    style={{ flex: 'none', borderRadius: '50%', objectFit: 'cover' }}
  />
);
