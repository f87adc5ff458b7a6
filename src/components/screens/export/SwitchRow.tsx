import { Switch, View } from 'react-native';
import { Hint, Text } from '@/components/ui/Text';
import { layout, useColors } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';

type Props = { label: string; hint: string; value: boolean; onChange: (value: boolean) => void };

/** The whole row is the control, and the system's switch only shows its state. */
export function SwitchRow({ label, hint, value, onChange }: Props) {
  const colors = useColors();
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <Text type="strong">{label}</Text>
        <Hint>{hint}</Hint>
      </View>
      <View aria-hidden style={{ pointerEvents: 'none' }} {...{ inert: true }}>
        <Switch
          value={value}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.accentSoft}
          {...{ activeThumbColor: colors.accentSoft }}
        />
      </View>
    </Touch>
  );
}
