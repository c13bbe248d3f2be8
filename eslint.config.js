const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEV_CODE = { group: ['**/dev/**', '**/test/**', '**/bench/**'], message: 'The app imports no dev or test code.' };
const ADAPTERS = { group: ['**/adapters/**'], message: 'Only an entry point imports an adapter.' };
const UI_AND_SERVICES = {
  regex: '^(react|expo|@expo|@react-|zustand)|/(features|navigation|screens|services|shell|store|theme|ui)/',
  message: 'src/lib is plain TypeScript: no React, Expo, service or UI import.',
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
  restrictImports(['index.ts', 'src/services/adapters/**'], [DEV_CODE]),
  { ...restrictImports(['App.tsx', 'src/**'], [DEV_CODE, ADAPTERS]), ignores: ['src/services/adapters/**'] },
  restrictImports(['src/lib/**'], [DEV_CODE, ADAPTERS, UI_AND_SERVICES]),
]);
