const reactNativeConfig = require('@react-native/eslint-config/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const UI_LAYERS = ['screens', 'navigation', 'hooks', 'components', 'theme', 'i18n'];

/** Imports point one way: screens → store → services → db, api, platform → domain. */
const FORBIDDEN_LAYERS = {
  domain: [...UI_LAYERS, 'store', 'services', 'db', 'api', 'platform'],
  platform: [...UI_LAYERS, 'store', 'services', 'db', 'api'],
  api: [...UI_LAYERS, 'store', 'services', 'db'],
  db: [...UI_LAYERS, 'store', 'services', 'api'],
  services: [...UI_LAYERS, 'store'],
  store: [...UI_LAYERS, 'db', 'api'],
  theme: ['screens', 'navigation', 'hooks', 'components', 'store', 'services', 'db', 'api'],
  i18n: ['screens', 'navigation', 'hooks', 'components', 'store', 'services', 'db', 'api'],
  components: ['screens', 'navigation', 'hooks', 'store', 'services', 'db', 'api'],
  hooks: ['screens', 'services', 'db', 'api'],
  navigation: ['services', 'db', 'api'],
  screens: ['services', 'db', 'api'],
};

const SOURCE_IMPORT_RESTRICTIONS = [
  {regex: '^(@|(\\.\\./)+)(dev|test)/', message: 'src/ must not import dev/ or test/.'},
  {regex: '^(node:|react-dom|react-native-web)', message: 'src/ runs on phones only.'},
  {regex: '^@platform/native', message: 'Native adapters are injected by index.js.'},
];

function createLayerConfig([layer, forbiddenLayers]) {
  const patterns = [
    ...SOURCE_IMPORT_RESTRICTIONS,
    {
      regex: `^(@|(\\.\\./)+)(${forbiddenLayers.join('|')})(/|$)`,
      message: `src/${layer} must not import this layer.`,
    },
  ];
  if (['domain', 'db', 'api', 'services'].includes(layer)) {
    patterns.push({regex: '^react', message: `src/${layer} must not import React.`});
  }
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'server', '**/*.generated.ts']),
  reactNativeConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: {projectService: true, tsconfigRootDir: __dirname},
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
      'no-restricted-imports': ['error', {patterns: SOURCE_IMPORT_RESTRICTIONS}],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'TextDecoder', 'structuredClone', 'document', 'localStorage', 'window'].map(
          name => ({name, message: HERMES_MESSAGE}),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'formatToParts'},
          {property: 'toSorted'},
          {object: 'AbortSignal', property: 'timeout'},
          {object: 'Intl', property: 'DisplayNames'},
          {object: 'Intl', property: 'PluralRules'},
          {object: 'Intl', property: 'RelativeTimeFormat'},
          {object: 'Map', property: 'groupBy'},
          {object: 'Object', property: 'groupBy'},
        ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
      ],
    },
  },
  Object.entries(FORBIDDEN_LAYERS).map(createLayerConfig),
);
