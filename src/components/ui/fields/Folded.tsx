import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Hint, Icon, layout, Text, Touch } from '@/components/ui/themed';

type Props = {
  label: string;
  summary: string;
  hint?: string;
  isNeeded?: boolean;
  children: ReactNode;
};

/** One line in place of fields that are usually left alone. They open on a tap, or once they are needed. */
export function Folded({ label, summary, hint, isNeeded = false, children }: Props) {
  const [isOpen, setOpen] = useState(isNeeded);
  if (isNeeded && !isOpen) setOpen(true);
  if (isOpen) return children;
  return (
    <Touch
      aria-label={`${label}: ${summary}`}
      aria-expanded={false}
      onPress={() => setOpen(true)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <Text>
          <Text type="label">{label}: </Text>
          {summary}
        </Text>
        {hint && <Hint>{hint}</Hint>}
      </View>
      <Icon name="down" />
    </Touch>
  );
}
