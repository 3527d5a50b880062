const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A directory may import only from its own layer and the layers after it. */
const LAYERS = [
  ['app', 'routing'],
  ['features'],
  ['hooks', 'components'],
  ['db', 'i18n', 'services'],
  ['lacrosse'],
  ['lib', 'constants'],
];
const FEATURES = readdirSync(path.join(__dirname, 'src/features'));

const listPaths = (names) => names.map((name) => `./src/${name}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: listPaths(layer),
    from: listPaths(LAYERS.slice(0, index + 1).flat()),
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
  { target: listPaths(['app', 'routing', 'features', 'components']), from: './src/db' },
  { target: listPaths(LAYERS.flat()), from: './src/device' },
  { target: ['./src', './index.ts'], from: ['./dev', './test'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const UNSUPPORTED_PROPERTIES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const TEST_FILES = ['**/*.test.*', 'test/**', 'bench/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
        },
      ],
      // tsc reports the same errors, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
        },
      ],
    },
  },
  {
    files: ['src/{lacrosse,lib,db}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo)' }] }] },
  },
  {
    files: ['dev/index.ts', 'src/features/shell/AppProviders.tsx', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
