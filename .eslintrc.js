// Imports run one way. Each directory of src/ lists the directories it may import.
const SHARED_LAYERS = ['Domain', 'Utils'];
const ALLOWED_IMPORTS = {
  Component: ['Context', 'Control', 'Hooks', 'Redux', 'Themes'],
  Control: ['Context', 'Themes'],
  Hooks: ['Context', 'Redux'],
  Context: ['Themes'],
  Redux: ['Controller'],
  Controller: ['API', 'Database'],
  Device: [],
  API: [],
  Database: [],
  Themes: [],
  Domain: [],
  Utils: [],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);

const createLayerOverride = layer => {
  const allowedLayers = [layer, ...SHARED_LAYERS, ...ALLOWED_IMPORTS[layer]];
  const group = [...LAYERS, 'dev', 'test']
    .filter(directory => !allowedLayers.includes(directory))
    .map(directory => `**/../${directory}/*`);
  const message = `${layer} may import only ${allowedLayers.join(', ')}.`;
  const patterns = [{ group, message, caseSensitive: true }];
  return {
    files: [`src/${layer}/**`],
    excludedFiles: ['*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
};

// Jest and the browser have these built-ins, so only a phone would fail.
const message = 'Hermes does not have this built-in.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...[
      'structuredClone',
      'TextDecoder',
      'crypto',
      'WebAssembly',
      'Iterator',
    ].map(name => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'throwIfAborted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Array', property: 'fromAsync', message },
    { object: 'AbortSignal', property: 'timeout', message },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
      message,
    },
    {
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
      message: 'Hermes does not have iterator helpers.',
    },
  ],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  globals: { TextEncoder: 'readonly' },
  ignorePatterns: ['out/', 'coverage/', 'server/', '*.d.ts'],
  overrides: [
    ...LAYERS.map(createLayerOverride),
    { files: ['src/**'], excludedFiles: ['*.test.js'], rules: HERMES_RULES },
    { files: ['test/**', '*.test.js'], env: { jest: true, node: true } },
    { files: ['*.hermes.js'], globals: { print: 'readonly' } },
    {
      files: ['benchmarks/**', 'dev/**', 'e2e/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
  ],
};
