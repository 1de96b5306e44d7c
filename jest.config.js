// These packages ship ES modules or JSX.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@rneui',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  '@mapbox/tilebelt',
  'geojson-vt',
  'kdbush',
  'supercluster',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test'],
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    'react-native-gesture-handler/jestSetup',
    './test/setup.js',
  ],
  setupFilesAfterEnv: ['./test/configureQueries.js'],
  // The default leaves one core free, which on two cores means no parallel tests.
  maxWorkers: '100%',
  testTimeout: 120000,
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};
