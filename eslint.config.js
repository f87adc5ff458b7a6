const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const layers = ['components', 'services', 'utils', 'config'];
const react = ['react', 'react-dom', '@react-navigation/*'];
const device = ['expo-*', '!expo-status-bar'];

const forbid = (folder, group, message) => ({
  files: [`src/${folder}/**`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [{ name: 'date-fns', message: 'Import date-fns function by function.' }],
        patterns: [{ group, message }],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.cache'] },
  expo,
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: layers.slice(1).map((layer, index) => ({
            target: `src/${layer}`,
            from: layers.slice(0, index + 1).map((above) => `src/${above}`),
            message: `Imports run ${layers.join(' → ')}.`,
          })),
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
          property,
          message: 'Not every Hermes has this.',
        })),
      ],
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  forbid('components', device, 'A service owns each device call.'),
  forbid('services', react, 'React stays in components.'),
  forbid('{utils,config}', [...react, 'react-native*', 'expo*'], 'No React or device here.'),
  {
    files: ['*.js', '{bench,plugins,scripts,tests}/**', '**/*.test.*'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
