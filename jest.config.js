const preset = require('@react-native/jest-preset');

// These packages ship JSX, TypeScript or ES modules.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@dr.pogodin',
  '@scure',
  '@?expo',
  'lucide-react-native',
  'mobx',
  'uuid',
];

const IOS_PROJECT = {
  displayName: 'ios',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/(server|build)/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup.js',
    '<rootDir>/test/editor/setup.js',
  ],
  transform: {...preset.transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};

const ANDROID_PROJECT = {
  ...IOS_PROJECT,
  displayName: 'android',
  haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
  testMatch: ['<rootDir>/__tests__/native/boot.test.js'],
};

module.exports = {
  projects: [IOS_PROJECT, ANDROID_PROJECT],
  // The first screen test of a run also compiles React Native's lazy modules.
  testTimeout: 120_000,
};
