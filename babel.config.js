const PRESET = 'module:@react-native/babel-preset';

// Metro defers a named import until its first use, but not a default import.
const deferImports = isDeferred => [
  [PRESET, { lazyImportExportTransform: isDeferred }],
];

// These files re-export a whole library, which would otherwise load at launch.
const LIBRARY_INDEX_PATTERN =
  /(@rneui[\\/]themed|react-native-web)[\\/]dist[\\/](config[\\/])?index\.js$/;

module.exports = {
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      test: filename => LIBRARY_INDEX_PATTERN.test(filename),
      presets: deferImports(() => true),
    },
    { test: './src/Domain', presets: deferImports(name => name === 'proj4') },
  ],
};
