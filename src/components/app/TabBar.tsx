import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import type { TabRoutes } from '@/components/shared/routes';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { layout, useColors } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';

const ICON_OF = { Home: 'home', Log: 'log', Dogs: 'paw', Settings: 'settings' } as const;

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: { width: 56, height: 30 },
});

/** Unlike the stock bar, it has no fixed height, so it grows with large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom, backgroundColor: colors.ground }]}
    >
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
            <View
              style={[
                layout.round,
                styles.pill,
                { backgroundColor: selected ? colors.accentSoft : colors.ground },
              ]}
            >
              <Icon name={ICON_OF[name as keyof TabRoutes]} color={color} size={22} />
            </View>
            <Text type="tab" color={color} maxFontSizeMultiplier={1.5}>
              {name}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
