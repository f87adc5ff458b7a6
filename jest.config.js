const { fakeModules } = require('./tests/support/bundleForNode');

const mapped = (modules) => ({
  ...Object.fromEntries(Object.entries(modules).map(([name, file]) => [`^${name}$`, file])),
  '^@/(.*)$': '<rootDir>/src/$1',
});
const { 'react-native': _, expo: __, ...expoFakes } = fakeModules;

const screens = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/screens/*.test.ts'],
  moduleNameMapper: mapped({
    ...expoFakes,
    '@react-native-community/datetimepicker': '<rootDir>/tests/fakes/datetimepicker.ts',
  }),
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation))',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/tests/support/setupScreens.ts',
    '<rootDir>/tests/support/setup.ts',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      // Before a release, `WHOLE=1` adds what takes minutes.
      testMatch: ['src', ...(process.env.WHOLE ? ['tests/release'] : [])].map(
        (folder) => `<rootDir>/${folder}/**/*.test.ts`,
      ),
      moduleNameMapper: mapped(fakeModules),
      setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    },
    screens('ios'),
    screens('android'),
  ],
};
