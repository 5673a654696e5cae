const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const VIEW_LAYERS = ['navigation', 'screens', 'components', 'theme', 'i18n'];

/** The directories of src/ that each layer must not import. */
const FORBIDDEN_LAYERS = {
  domain: [...VIEW_LAYERS, 'state', 'operations', 'storage', 'link', 'msp'],
  msp: [...VIEW_LAYERS, 'state', 'operations', 'storage', 'link'],
  link: [...VIEW_LAYERS, 'state', 'operations', 'storage'],
  storage: [...VIEW_LAYERS, 'state', 'operations', 'link'],
  operations: [...VIEW_LAYERS, 'state'],
  state: VIEW_LAYERS,
  components: ['navigation', 'screens'],
};

const importZones = [
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
  })),
  { target: './src', from: ['./dev', './test', './scripts'] },
  { target: ['./src/!(platform)/**', './src/*.{ts,tsx}', './dev/**'], from: './src/platform' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '.cache/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  {
    // The type checker already verifies these.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // Module augmentation needs such interfaces.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/{domain,msp,link,storage,operations}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '!react-native-base64', 'zustand', 'expo', 'expo-*'] },
      ],
    },
  },
]);
