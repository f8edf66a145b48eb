const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Directories of mobile/, from the top layer down. A layer imports only from the layers below it. */
const MOBILE_LAYERS = [
  ['app'],
  ['features'],
  ['components'],
  ['hooks'],
  ['services', 'store'],
  ['theme', 'utils', 'types'],
];

const getMobilePaths = (directories) => directories.map((directory) => `./mobile/${directory}`);

const layerZones = MOBILE_LAYERS.slice(1).map((layer, index) => ({
  target: getMobilePaths(layer),
  from: getMobilePaths(MOBILE_LAYERS.slice(0, index + 1).flat()),
}));

const importZones = [
  ...layerZones,
  { target: './mobile/components', from: './mobile/services' },
  { target: './mobile', from: ['./relay', './dev', './tests'] },
  { target: './relay', from: ['./mobile', './dev', './tests'] },
  { target: './core', from: ['./mobile', './relay', './dev', './tests'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '{mobile,dev}/{ios,android}', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@forthright/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|png)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-nested-ternary': 'error',
    },
  },
  {
    // Jest hoists mock factories above the imports, so they load modules with require.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
