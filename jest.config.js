const UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@sentry|@gorhom|nativewind|color|standard-navigation|uuid';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test/screens'],
  testEnvironment: '<rootDir>/test/screens/support/environment.js',
  testTimeout: 120_000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/screens/support/noStyles.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED})`],
};
