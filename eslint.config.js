const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Each layer may import only the layers after it. */
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['theme', 'utils', 'constants', 'types'],
].map((layer) => layer.map((directory) => `./frontend/${directory}`));

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: APP_LAYERS.slice(0, index + 1).flat(),
  message: 'Imports go app → components → hooks → stores → services → utils, constants, types.',
}));

const repositoryZones = [
  { target: './frontend', from: './dev', message: 'The app must work with dev/ deleted.' },
  { target: ['./frontend', './dev'], from: ['./tests', './benchmarks'] },
];

const platformZone = {
  target: [...APP_LAYERS.flat(), './frontend/GatelineApp.tsx'],
  from: './frontend/services/platform',
  message: 'Only entry points import platform adapters. Use the Dependencies object.',
};

const MISSING_IN_HERMES = 'Hermes does not implement this, although Node and browsers do.';
const hermesRestrictions = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES }));

function restrictPaths(zones) {
  return { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/{.expo,.venv,build,dist}/',
    'frontend/{android,ios}/',
    '{playwright-report,test-results}/',
    '**/*.generated.ts',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      ...restrictPaths([...repositoryZones, ...layerZones, platformZone]),
      // tsc reports the same errors without parsing every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        { groups: ['builtin', 'external', ['parent', 'sibling', 'index']] },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['frontend/services/platform/**'],
    rules: restrictPaths([...repositoryZones, ...layerZones]),
  },
  {
    files: ['frontend/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...hermesRestrictions] },
  },
  {
    files: ['frontend/services/**'],
    ignores: ['frontend/services/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|react-native.*|@react-native.*|expo|expo-.*|zustand)(/|$)',
              message: 'Services also run in the background task and in Node, without React.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    // A Playwright fixture must destructure its first parameter, and its `use` is not a React hook.
    files: ['tests/e2e/**', 'tests/screenshots/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
