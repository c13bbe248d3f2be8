const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setUpJest.ts'],
  // make-plural ships only ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(make-plural|')),
  // Looking up globals through Jest's sandbox dominates the simulated nights.
  sandboxInjectedGlobals: ['Math'],
  testTimeout: 60_000,
};
