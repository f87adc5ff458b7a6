import { useNavigation } from '@react-navigation/native';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touch } from './Touch';
import { useColors } from './useColors';

export function BackButton() {
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <Touch
      aria-label="Back"
      onPress={() => navigation.goBack()}
      style={[layout.round, { backgroundColor: colors.block }]}
    >
      <Icon name="back" size={22} />
    </Touch>
  );
}
