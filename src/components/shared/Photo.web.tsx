import type { PhotoProps } from './Photo';

// react-native-web's Image renders three times before it shows anything, which a list pays for on each row.
export const Photo = ({ uri, size }: PhotoProps) => (
  <img
    alt=""
    src={uri}
    width={size}
    height={size}
    decoding="async"
    style={{ flex: 'none', borderRadius: '50%', objectFit: 'cover' }}
  />
);
