const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from the layers that follow it.
const LAYERS = ['dev', 'app', 'components', 'hooks', 'lib', 'constants'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

function restrictImports(files, forbiddenLayers) {
  const pattern = {
    regex: `^(@|\\.\\.?)(/\\.\\.)*/(${forbiddenLayers.join('|')})/`,
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['android', '**/build', 'ios', 'server', '**/.expo', 'lib/api/generated']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // React Navigation's global route types and Playwright's fixtures require these forms.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc performs these checks, and each of them parses every imported module.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['index.ts'], ['dev']),
  LAYERS.slice(1).map((layer, index) =>
    restrictImports([`${layer}/**`], LAYERS.slice(0, index + 1)),
  ),
]);
