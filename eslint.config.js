const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const features = readdirSync(`${__dirname}/src/components/screens`);
const react = ['react', 'react-dom', '@react-navigation/*'];
const device = ['expo', 'expo-*', '!expo-status-bar'];

/** Keeps each rank of folders in `parent` from importing those before it. A rank may be a list. */
const oneWay = (parent, ...ranks) => {
  const paths = (folders) => folders.flat().map((folder) => `${parent}/${folder}`);
  return ranks.slice(1).map((rank, index) => ({
    target: paths([rank]),
    from: paths(ranks.slice(0, index + 1)),
    message: `Imports in ${parent} run ${ranks.join(' → ')}.`,
  }));
};

const zones = [
  ...oneWay('src', 'components', 'services', 'utils', 'config'),
  ...oneWay('src/components', 'app', 'screens', 'shared', 'ui'),
  ...oneWay('src/services', ['backup', 'journal'], ['database', 'device']),
  ...oneWay(
    'src/utils',
    ['documents', 'backup', 'forms'],
    'agenda',
    ['care', 'prescriptions', 'weight'],
    'formats',
    'model',
    'basics',
  ),
  {
    target: 'src/!(services)/!(backup|formats)/**',
    from: 'src/utils/formats',
    message: 'Only the migrations and the backup code know of earlier formats.',
  },
  { target: 'src/services/journal', from: 'src/utils/formats' },
  { target: 'src/utils/formats', from: 'src/config', message: 'An earlier format is frozen.' },
  {
    target: 'src/utils/formats',
    from: 'src/utils/model',
    except: ['./lists.ts'],
    message: 'An earlier format is frozen.',
  },
  ...oneWay('src/utils', 'care', 'prescriptions'),
  ...oneWay('src/utils', 'prescriptions', 'care'),
  ...features.map((feature) => ({
    target: `src/components/screens/${feature}`,
    from: 'src/components/screens',
    except: [`./${feature}`],
    message: 'What two screens share belongs in components/shared.',
  })),
  { target: 'src/components', from: 'src/services/database', message: 'Ask services/journal.' },
  {
    target: 'src/components/ui',
    from: ['src/services/journal', 'src/services/backup'],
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
    ignores: ['**/*.test.*'],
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
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // It misses what expo-notifications exports with a star. The type checker does its job.
      'import/namespace': 'off',
    },
  },
  forbid('components', device, 'A service owns each device call.'),
  forbid('services', react, 'React stays in components.'),
  forbid('{utils,config}', [...react, 'react-native*', 'expo*'], 'No React or device here.'),
  {
    files: ['*.js', '{bench,scripts,tests}/**', '**/*.test.*'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
