// A directory of src/ may not import the directories listed for it.
const FORBIDDEN_LAYERS = {
  screens: ['platform'],
  components: ['platform', 'screens'],
  stores: ['platform', 'screens', 'components'],
  platform: ['screens', 'components', 'stores'],
  storage: ['platform', 'screens', 'components', 'stores', 'api'],
  api: ['platform', 'screens', 'components', 'stores', 'storage'],
  '{domain,i18n,theme,utils}': [
    'platform',
    'screens',
    'components',
    'stores',
    'storage',
    'api',
  ],
};

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_HERMES_GLOBALS = [
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'WebAssembly',
  'Worker',
];
const MISSING_HERMES_PROPERTIES = [
  {object: 'Array', property: 'fromAsync'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Locale'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Math', property: 'sumPrecise'},
  {object: 'Object', property: 'groupBy'},
  {object: 'RegExp', property: 'escape'},
  {object: 'Uint8Array', property: 'fromBase64'},
  {property: 'toBase64'},
  {property: 'toSorted'},
];

function buildLayerOverride([layer, forbiddenLayers]) {
  const group = [...forbiddenLayers, 'dev', 'test'].map(
    directory => `**/../${directory}/**`,
  );
  return {
    files: [`src/${layer}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{group, message: 'See docs/architecture.md#layers.'}],
          paths: [
            'react-native-web',
            'react-dom',
            {
              name: 'lucide-react-native',
              message: 'Import from icons/*: Metro does not tree-shake.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  globals: {TextDecoder: 'readonly', TextEncoder: 'readonly'},
  ignorePatterns: ['/android/', '/ios/', '/server/', 'build/', '*.d.ts'],
  rules: {
    'no-undef': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    // `observer(function Name() {})` repeats the name for React's tools.
    'no-shadow': ['error', {ignoreOnInitialization: true}],
    // React Navigation's options take render functions.
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    ...Object.entries(FORBIDDEN_LAYERS).map(buildLayerOverride),
    {
      files: ['index.js', 'src/**', 'modules/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-properties': [
          'error',
          ...MISSING_HERMES_PROPERTIES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-globals': [
          'error',
          ...MISSING_HERMES_GLOBALS.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'Hand browser stand-ins in from dev/ instead.',
          },
          {selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE},
        ],
      },
    },
    {
      files: ['src/**/*.web.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {selector: 'Program', message: 'Browser stand-ins belong in dev/.'},
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'benchmarks/**', 'scripts/**'],
      env: {browser: true, node: true},
    },
    {
      files: ['*.config.js', 'test/**', '__tests__/**'],
      env: {jest: true, node: true},
    },
  ],
};
