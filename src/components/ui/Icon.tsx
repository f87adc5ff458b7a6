import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICONS, type IconName } from '@/config/icons';
import type { ColorRole } from '@/config/theme';
import { layout, useColors } from './theme';

type Props = { name: IconName; color?: ColorRole; size?: number };

export function Icon({ name, color = 'accent', size = 24 }: Props) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={layout.rigid}>
      <Path
        d={ICONS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function RoundIcon({ name, size = 40 }: Omit<Props, 'color'>) {
  const colors = useColors();
  return (
    <View style={[layout.round, { width: size, height: size, backgroundColor: colors.accentSoft }]}>
      <Icon name={name} size={size * 0.55} />
    </View>
  );
}
