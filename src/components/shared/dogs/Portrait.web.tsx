import { WEB_FONT } from '@/config/theme';
import type { PortraitProps } from './Portrait';

/** As a picture, the initial is no part of the words that a control is called by. */
const drawing = ({ initial, colors }: PortraitProps) =>
  `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><text x="50" y="65" text-anchor="middle"
      fill="${colors.ink}" style='font: 600 44px ${WEB_FONT}'>&#${initial.codePointAt(0) ?? 32};</text></svg>`,
  )}`;

// react-native-web's Image renders three times before it shows anything, which a list pays for on each row.
export const Portrait = (props: PortraitProps) => (
  <img
    alt=""
    src={props.uri ?? drawing(props)}
    width={props.size}
    height={props.size}
    decoding="async"
    style={{
      flex: 'none',
      borderRadius: '50%',
      objectFit: 'cover',
      background: props.colors.ground,
    }}
  />
);
