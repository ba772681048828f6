// The default zone has daylight saving and a date that differs from UTC's every evening.
process.env.TZ ??= 'America/New_York';

/** Name prefixes of the packages that publish JSX, Flow or ES modules for React Native. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

const BABEL_CALLER = { name: 'metro', bundler: 'jest', platform: 'ios' };

module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/tests/build/'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  // With an empty cache, a file's first render also transforms React Native's lazy modules.
  testTimeout: 120_000,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro resolves this entry to its source; the CommonJS build loses its worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // As in Metro, React Compiler runs on the project's source and not on packages.
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { ...BABEL_CALLER, supportsReactCompiler: true } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};
