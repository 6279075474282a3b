const UNTRANSPILED_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@sentry|@gorhom|@noble|nativewind|color|standard-navigation|uuid|yoga-layout';

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test/screens'],
  testEnvironment: '<rootDir>/test/screens/support/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/screens/support/noStyles.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES})`],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/screens/support/compileStyles.js',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '512MB',
};
