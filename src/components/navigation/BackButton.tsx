import { useNavigation } from '@react-navigation/native';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touch } from '../ui/Touch';
import { useColors } from '../ui/useColors';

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
