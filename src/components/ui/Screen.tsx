import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../config/theme';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './useColors';

type Props = {
  header?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Whether the tab bar lies below, and so keeps the content clear of the home bar. */
  inTabs?: boolean;
  children: ReactNode;
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: 8, minHeight: 60 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 8 },
  edge: { borderTopWidth: 1 },
});

export function Screen({ header, footer, inTabs, children }: Props) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        layout.fill,
        { backgroundColor: colors.ground, paddingTop: top, paddingBottom: inTabs ? 0 : bottom },
      ]}
    >
      {header && <View style={[layout.row, styles.header]}>{header}</View>}
      <View style={layout.fill}>{children}</View>
      {(footer || inTabs) && (
        <View style={[styles.edge, !!footer && styles.footer, { borderColor: colors.rule }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

export const TabScreen = ({
  title,
  ...rest
}: Pick<Props, 'footer' | 'children'> & { title: string }) => (
  <Screen inTabs header={<Text type="title">{title}</Text>} {...rest} />
);

/** The scrolling body of a screen. */
export const Page = ({ children }: { children: ReactNode }) => (
  <ScrollView contentContainerStyle={layout.page}>{children}</ScrollView>
);
