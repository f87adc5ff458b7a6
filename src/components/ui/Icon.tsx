import { View } from 'react-native';
import { ICONS, type IconName } from '../../config/icons';
import type { ColorRole } from '../../config/theme';
import { layout } from './layout';
import { LineDrawing } from './LineDrawing';
import { useColors } from './useColors';

type Props = { name: IconName; color?: ColorRole; size?: number };

export const Icon = ({ name, color = 'accent', size = 24 }: Props) => (
  <LineDrawing path={ICONS[name]} stroke={useColors()[color]} size={size} />
);

export function RoundIcon({ name, size = 40 }: Omit<Props, 'color'>) {
  const colors = useColors();
  return (
    <View style={[layout.round, { width: size, height: size, backgroundColor: colors.accentSoft }]}>
      <Icon name={name} size={size * 0.55} />
    </View>
  );
}
