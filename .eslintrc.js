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
          {object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE},
          {object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE},
          {object: 'Intl', property: 'Locale', message: HERMES_MESSAGE},
          {
            object: 'Intl',
            property: 'RelativeTimeFormat',
            message: HERMES_MESSAGE,
          },
          {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
          {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
          {property: 'toSorted', message: HERMES_MESSAGE},
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'Hand browser stand-ins in from dev/ instead.',
          },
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
