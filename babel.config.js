const PRESET = 'module:@react-native/babel-preset';

// These files re-export a whole library, which would otherwise load at launch.
const LIBRARY_INDEX_PATTERN =
  /(@rneui[\\/]themed|react-native-web)[\\/]dist[\\/](config[\\/])?index\.js$/;

module.exports = {
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      test: filename => LIBRARY_INDEX_PATTERN.test(filename),
      presets: [[PRESET, { lazyImportExportTransform: () => true }]],
    },
  ],
};
