import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Box, Icon, layout, Text, Touch } from '@/components/ui/themed';

const ICON_OF = { Home: 'home', Log: 'log', Dogs: 'paw', Settings: 'settings' } as const;

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: { width: 56, height: 30 },
});

/** Unlike the stock bar, it has no fixed height, so it grows with large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const color = selected ? 'accent' : 'muted';
        return (
          <Touch
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={selected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (!selected) navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <Box ground={selected ? 'accentSoft' : 'ground'} style={[layout.round, styles.pill]}>
              <Icon name={ICON_OF[name as keyof typeof ICON_OF]} color={color} size={22} />
            </Box>
            <Text type="tab" color={color} maxFontSizeMultiplier={1.5}>
              {name}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
