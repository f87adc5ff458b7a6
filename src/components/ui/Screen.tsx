import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/config/theme';
import { Box, Icon, layout, Text, Touch, useColors } from './themed';
import { ToastPlace } from './Toast';

type Props = {
  header?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Whether the tab bar lies below, and so keeps the content clear of the home bar. */
  inTabs?: boolean;
  /** Whether the header has nothing to press, so that a toast may take its place and hide no row. */
  plainHeader?: boolean;
  children: ReactNode;
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: 8, minHeight: 60 },
  // With large text, what is beside a title drops to a line of its own.
  title: { flexWrap: 'wrap', columnGap: GUTTER, rowGap: 4 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 8 },
  toastAbove: { flex: 1, marginVertical: -8 },
  toastBelow: { marginHorizontal: GUTTER, marginVertical: 6 },
  edge: { borderTopWidth: 1 },
});

export function Screen({ header, footer, inTabs, plainHeader, children }: Props) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Box
      ground="ground"
      style={[layout.fill, { paddingTop: top, paddingBottom: inTabs ? 0 : bottom }]}
    >
      {header && (
        <View style={[layout.row, styles.header]}>
          {plainHeader ? <ToastPlace style={styles.toastAbove}>{header}</ToastPlace> : header}
        </View>
      )}
      <View style={layout.fill}>{children}</View>
      {!plainHeader && <ToastPlace style={styles.toastBelow} />}
      {(footer || inTabs) && (
        <View style={[styles.edge, !!footer && styles.footer, { borderColor: colors.rule }]}>
          {footer}
        </View>
      )}
    </Box>
  );
}

type TabProps = Pick<Props, 'footer' | 'children'> & { title: string; besideTitle?: ReactNode };

export const TabScreen = ({ title, besideTitle, ...rest }: TabProps) => (
  <Screen
    inTabs
    plainHeader={!besideTitle}
    header={
      <View style={[layout.fill, layout.row, styles.title]}>
        <Text type="title">{title}</Text>
        {besideTitle}
      </View>
    }
    {...rest}
  />
);

/** The scrolling body of a screen. */
export const Page = ({ children }: { children: ReactNode }) => (
  <ScrollView contentContainerStyle={layout.page}>{children}</ScrollView>
);

export const BackButton = () => (
  <Touch aria-label="Back" ground="block" onPress={useNavigation().goBack} style={layout.round}>
    <Icon name="back" size={22} />
  </Touch>
);
