import { WEB_FONT } from '@/config/theme';
import type { PortraitProps } from './Portrait';

export function Portrait({ uri, initial, size, colors }: PortraitProps) {
  const frame = { flex: 'none', width: size, height: size, borderRadius: '50%' };
  // react-native-web's Image renders three times before it shows anything, which a list pays for on each row.
  if (uri)
    return <img alt="" src={uri} decoding="async" style={{ ...frame, objectFit: 'cover' }} />;
  // As a list's marker, the initial is no part of the words that a control is called by.
  const marker = { display: 'list-item', listStyle: `inside ${JSON.stringify(initial)}` };
  const font = `600 ${size * 0.44}px/${size}px ${WEB_FONT}`;
  const look = { font, textAlign: 'center', color: colors.ink, background: colors.ground } as const;
  return <div aria-hidden style={{ ...frame, ...marker, ...look }} />;
}
