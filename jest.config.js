const untranspiledPackages = [
  '@?react-native[^/]*',
  '@formatjs',
  '@notifee',
  '@reduxjs',
  'immer',
  'intl-messageformat',
  'react-intl',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './test/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '/build/',
    '/test/browser/',
    '/test/bundle/',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  // The first screen test of a cold run also waits for Babel.
  testTimeout: 120000,
};
