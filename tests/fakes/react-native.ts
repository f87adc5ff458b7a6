// The little of React Native that services use, for running them in plain Node.
import type * as Real from 'react-native';

export const Platform: Pick<typeof Real.Platform, 'OS'> = { OS: 'android' };
export const AppState = {
  addEventListener: (): Pick<Real.NativeEventSubscription, 'remove'> => ({ remove() {} }),
};
export const Linking: Pick<Real.Linking, 'openSettings'> = { openSettings: async () => {} };
