import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { Destination } from './routes';

/** Opens a screen over the one in view, or in its place. */
export function useOpen() {
  const navigation = useNavigation();
  return {
    open: ([name, params]: Destination) =>
      navigation.dispatch(CommonActions.navigate(name, params)),
    replace: ([name, params]: Destination) =>
      navigation.dispatch(StackActions.replace(name, params)),
  };
}
