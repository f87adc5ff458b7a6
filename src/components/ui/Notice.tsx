import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '../../config/icons';
import { Button } from './Button';
import { RoundIcon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './useColors';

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

/** Stands in for what a query has not delivered. A failed read never passes for an empty list. */
export function Pending({ query }: { query: { failed: boolean; retry: () => void } }) {
  const colors = useColors();
  if (!query.failed)
    return <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.notice} />;
  return (
    <Notice
      icon="alert"
      title="This couldn’t be read"
      message="Your records have not been changed."
    >
      <Button label="Retry" onPress={query.retry} />
    </Notice>
  );
}
