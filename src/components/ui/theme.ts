import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, GUTTER, PHONE_WIDTH, RADIUS } from '@/config/theme';

export const ColorsContext = createContext(COLORS.light);

export const useColors = () => useContext(ColorsContext);

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: PHONE_WIDTH, alignSelf: 'center' },
  grow: { flexGrow: 1 },
  rigid: { flexShrink: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stack: { gap: 8 },
  page: { padding: GUTTER, paddingTop: 8, gap: 20 },
  fields: { gap: 14 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  centered: { textAlign: 'center' },
});
