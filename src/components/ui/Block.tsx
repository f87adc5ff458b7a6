import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/config/icons';
import { GUTTER, RADIUS } from '@/config/theme';
import { Box, Hint, Icon, layout, RoundIcon, Text } from './themed';

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.block, padding: GUTTER, gap: 12 },
  notice: { alignItems: 'center', gap: 8, paddingVertical: 28, paddingHorizontal: 16 },
  actions: { marginTop: 8 },
  banner: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    borderRadius: RADIUS.block,
    paddingHorizontal: 12,
  },
  words: { flexGrow: 1, flexBasis: 150, paddingVertical: 10 },
});

export const Block = ({ children }: { children: ReactNode }) => (
  <Box ground="block" style={styles.block}>
    {children}
  </Box>
);

export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <View style={{ gap: 12 }}>
    <Text type="heading">{title}</Text>
    {children}
  </View>
);

type Props = { icon: IconName; title: string; message: string; children?: ReactNode };

/** An empty or failed state, and what to do next. */
export const Notice = ({ icon, title, message, children }: Props) => (
  <View style={styles.notice}>
    <RoundIcon name={icon} size={64} />
    <Text type="heading" style={layout.centered}>
      {title}
    </Text>
    <Text color="muted" style={layout.centered}>
      {message}
    </Text>
    {children && <View style={[layout.stack, styles.actions]}>{children}</View>}
  </View>
);

type BannerProps = { icon?: IconName; title: string; reason?: string; children?: ReactNode };

/** One line where it fits: a few words, and what can be done. */
export const Banner = ({ icon, title, reason, children }: BannerProps) => (
  <Box ground="block" style={[layout.wrap, styles.banner]}>
    {icon && <Icon name={icon} color="caution" size={20} />}
    <Hint style={styles.words}>
      <Text type="label">{title}</Text>
      {reason && ` ${reason}`}
    </Hint>
    {children}
  </Box>
);
