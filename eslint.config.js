const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** Highest first. A layer imports only itself and the layers after it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['store', 'db', 'platform'],
  ['theme', 'constants', 'domain', 'utils'],
];

const TEST_FILES = ['**/__tests__/**/*.{ts,tsx}', 'test/**/*.{ts,tsx}'];

const getLayerPaths = (layers) => layers.flat().map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getLayerPaths([layer]),
  from: getLayerPaths(LAYERS.slice(0, index + 1)),
  message: 'A layer imports only lower layers.',
}));

module.exports = defineConfig(
  { ignores: ['**/dist', '**/.expo', 'build', 'android', 'ios', 'src/db/migrations'] },
  js.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  { files: ['**/*.js'], languageOptions: { sourceType: 'commonjs', globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    extends: [typescript.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // tsc does not check tests.
    files: TEST_FILES,
    languageOptions: {
      globals: {
        ...globals.jest,
        ...globals.node,
        ...globals.browser,
        simulator: false,
        appDependencies: false,
      },
    },
    rules: { 'no-undef': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./index.ts', './src'],
              from: ['./dev', './test', './bench', './scripts'],
              message: 'Production code imports no development code.',
            },
            {
              target: ['./src/*.tsx', './src/!(platform)/**', './src/platform/*.ts'],
              from: './src/platform/native',
              message: 'Only entries and tests import native adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{navigation,screens,components,hooks}/**/*.{ts,tsx}'],
    // The guard is mounted above the services, and changes only at a tap.
    ignores: ['src/hooks/useStore.ts', 'src/components/controls/DoubleTapGuard.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...Object.entries({ zustand: 'useStore', react: 'useSyncExternalStore' }).map(
          ([name, hookName]) => ({
            name,
            importNames: [hookName],
            message: 'It renders in the background. Use hooks/useStore.',
          }),
        ),
      ],
    },
  },
  {
    files: ['src/{services,store,db,domain,utils}/**/*.ts', 'src/platform/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo)', message: 'This layer runs without React and Expo.' },
          ],
        },
      ],
    },
  },
);
