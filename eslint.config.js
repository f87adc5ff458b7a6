const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const layers = ['components', 'services', 'utils', 'config'];
const components = ['app', 'screens', 'shared', 'ui'].map((folder) => `components/${folder}`);
const features = readdirSync(`${__dirname}/src/components/screens`);
const react = ['react', 'react-dom', '@react-navigation/*'];
const device = ['expo', 'expo-*', '!expo-status-bar'];

/** Keeps each of `folders` from importing those before it. */
const oneWay = (folders) =>
  folders.slice(1).map((folder, index) => ({
    target: `src/${folder}`,
    from: folders.slice(0, index + 1).map((above) => `src/${above}`),
    message: `Imports run ${folders.join(' → ')}.`,
  }));

const zones = [
  ...oneWay(layers),
  ...oneWay(components),
  ...features.map((feature) => ({
    target: `src/components/screens/${feature}`,
    from: 'src/components/screens',
    except: [`./${feature}`],
    message: 'What two screens share belongs in components/shared.',
  })),
  {
    target: ['src/services/database', 'src/services/device'],
    from: 'src/services/journal',
    message: 'Imports run services/journal → database and device.',
  },
  { target: 'src/components', from: 'src/services/database', message: 'Ask services/journal.' },
  {
    target: 'src/components/ui',
    from: 'src/services/journal',
    message: 'ui knows nothing of dogs.',
  },
];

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
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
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
