const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setUpJest.ts'],
  // These packages ship only ES modules, or a font.
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(make-plural|@mdi|@rnmapbox|d3-|internmap|suncalc|'),
  ),
  // Looking up globals through Jest's sandbox dominates the simulated nights.
  sandboxInjectedGlobals: ['Math'],
  testTimeout: 60_000,
};
