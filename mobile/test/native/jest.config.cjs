const UNTRANSPILED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@reduxjs/toolkit',
  'immer',
  'p-limit',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];

const project = (platform) => ({
  rootDir: `${__dirname}/../..`,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/native/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/native/nativeModules.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  moduleNameMapper: {
    // Only the Node builds of these two reach a real server.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
});

module.exports = { rootDir: '../..', projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
