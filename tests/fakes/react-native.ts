// The little of React Native that services use, for running them in plain Node.
export const Platform = { OS: 'android' };
export const AppState = { addEventListener: () => ({ remove() {} }) };
export const Linking = { openSettings: async () => {} };
