import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/config/icons';
import { RoundIcon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

type Props = { icon: IconName; title: string; message: string; children?: ReactNode };

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: 8, paddingVertical: 28, paddingHorizontal: 16 },
  actions: { marginTop: 8 },
});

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
