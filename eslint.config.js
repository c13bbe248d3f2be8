const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEV_CODE = { group: ['**/dev/**', '**/test/**', '**/bench/**'], message: 'The app imports no dev or test code.' };
const ADAPTERS = { group: ['**/adapters/**'], message: 'Only an entry point imports an adapter.' };
const UI_AND_SERVICES = {
  regex: '^(react|expo|@expo|@react-|zustand)|/(features|navigation|screens|services|shell|store|theme|ui)/',
  message: 'src/lib is plain TypeScript: no React, Expo, service or UI import.',
};

const MAPBOX = {
  group: ['**/mapbox/*', '@rnmapbox/*'],
  message: 'Only an entry point imports features/chart/mapbox, and only that directory imports the Mapbox SDK.',
};
const FEATURES = {
  regex: '/(features|navigation|screens|shell|ui)/',
  message: 'A service imports no feature, screen or UI component.',
};

// Node and Chromium have these built-ins, so neither the tests nor the preview would fail on them.
const NOT_IN_HERMES = 'Hermes lacks this built-in on at least one platform.';
const MISSING_GLOBALS = [
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
  'crypto',
];
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
};
const MISSING_METHODS = ['toSorted', 'formatRange', 'formatRangeToParts'];
const ITERATOR_HELPER_CALL =
  'CallExpression[callee.property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
  '[callee.object.callee.property.name=/^(entries|keys|values|matchAll)$/]' +
  ':not([callee.object.callee.object.name="Object"])';

const HERMES_RULES = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message: NOT_IN_HERMES }))],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: NOT_IN_HERMES })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message: NOT_IN_HERMES })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: ITERATOR_HELPER_CALL, message: 'Hermes lacks iterator helpers: spread the iterator into an array.' },
  ],
};

const restrictImports = (files, patterns) => ({ files, rules: { 'no-restricted-imports': ['error', { patterns }] } });

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'dist', '**/.expo', 'coverage', 'test-results', 'playwright-report'] },
  expoConfig,
  {
    files: ['index.ts', 'App.tsx', '{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  { files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'], rules: HERMES_RULES },
  // A later entry replaces the patterns of an earlier one.
  restrictImports(['App.tsx', 'src/**'], [DEV_CODE, ADAPTERS, MAPBOX]),
  restrictImports(['index.ts'], [DEV_CODE]),
  restrictImports(['src/features/chart/mapbox/**'], [DEV_CODE, ADAPTERS]),
  restrictImports(['src/services/**'], [DEV_CODE, ADAPTERS, MAPBOX, FEATURES]),
  restrictImports(['src/services/adapters/**'], [DEV_CODE, MAPBOX, FEATURES]),
  restrictImports(['src/lib/**'], [DEV_CODE, ADAPTERS, MAPBOX, UI_AND_SERVICES]),
]);
