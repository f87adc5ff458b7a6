const light = {
  ground: '#FBF7F4',
  block: '#F2EAE7',
  input: '#FFFFFF',
  outline: '#93858D',
  rule: '#E3D8D6',
  text: '#2B2129',
  muted: '#665962',
  accent: '#653873',
  onAccent: '#FFFFFF',
  accentSoft: '#EADCEC',
  band: '#E0CBE4',
  overdue: '#AE231B',
  overdueSoft: '#FBE6E2',
  caution: '#7A4A00',
  cautionSoft: '#FAEBCB',
  scrim: '#1B161A99',
};

const dark: typeof light = {
  ground: '#1B161A',
  block: '#2A2228',
  input: '#241D23',
  outline: '#85777F',
  rule: '#3D333B',
  text: '#F3EAEF',
  muted: '#BDAFB8',
  accent: '#DDB4E6',
  onAccent: '#33133B',
  accentSoft: '#43304A',
  band: '#533A5C',
  overdue: '#FFB0A5',
  overdueSoft: '#42211F',
  caution: '#F2C572',
  cautionSoft: '#3A2E1A',
  scrim: '#000000B3',
};

export const COLORS = { light, dark };
export type ColorRole = keyof typeof light;

/** Each dog has the next of these behind its initial. None is near the accent or the red. */
export const DOG_COLORS = [
  { ground: '#0B6E75', ink: light.onAccent },
  { ground: '#F2B84B', ink: light.text },
  { ground: '#2F5FB3', ink: light.onAccent },
  { ground: '#9BCB6B', ink: light.text },
  { ground: '#7A5A42', ink: light.onAccent },
  { ground: '#A9D3F0', ink: light.text },
] as const;

export const TYPE = {
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19 },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

export const RADIUS = { block: 20, input: 14, round: 999 } as const;
export const GUTTER = 16;
export const TOUCH = 44;
/** In a wider window, the app stays this wide. */
export const PHONE_WIDTH = 480;

/** For what react-native-web does not style itself: the browser's inputs and SVG text. */
export const WEB_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif';
