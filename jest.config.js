/** Packages that ship untranspiled source or ES modules only. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'expo',
  'immer',
  'kdbush',
  'react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/app'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/domain/testing/seedPropertyTests.ts'],
  setupFilesAfterEnv: [
    '<rootDir>/app/testing/setUpLibraries.ts',
    '<rootDir>/app/testing/failOnWarning.ts',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  testTimeout: 60_000,
};
