const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapedRoot = __dirname.replace(/[^\w/]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro would otherwise crawl and watch the Python environment and the test output.
  resolver: {
    blockList: [
      new RegExp(`^${escapedRoot}/(server/\\.|out/|benchmarks/peers/)`),
    ],
  },
});
