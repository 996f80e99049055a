// Libraries that publish untranspiled or ES module code.
const transpiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@rnw-community',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'i18n-js',
  'make-plural',
  'color',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transform: {
    '\\.[cm]?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${transpiled.join('|')})`],
});

const buildSettings = { displayName: 'config', testMatch: ['<rootDir>/app.config.test.ts'] };

module.exports = { projects: [project('ios'), project('android'), buildSettings], testTimeout: 180_000 };
