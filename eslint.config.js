const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', '**/testing/**', 'e2e/**'];
const DEV_IMPORTS = {
  regex: '(^|/)(dev|test|testing)/',
  message: 'Only dev/ and tests import dev or test code.',
};

/** Imports point one way: screens, hooks, store, lib, packages. */
function restrictLayer(files, forbiddenImports) {
  const patterns = forbiddenImports
    ? [DEV_IMPORTS, { regex: forbiddenImports, message: 'This import points up a layer.' }]
    : [DEV_IMPORTS];
  return {
    files: [files],
    ignores: [...TEST_FILES, 'apps/mobile/dev/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'apps/api', 'test-results', '**/*.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      // tsc checks what these check, and they parse every imported package again.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: TEST_FILES.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  restrictLayer('apps/mobile/**'),
  restrictLayer('apps/mobile/hooks/**', '^(@|\\.\\.)/(app|components)/'),
  restrictLayer('apps/mobile/store/**', '^(@|\\.\\.)/(app|components|hooks)/'),
  restrictLayer('apps/mobile/lib/**', '^(@|\\.\\./\\.\\.)/(app|components|hooks|store)/'),
  restrictLayer('packages/**', '^(@/|react|expo)|apps/mobile'),
]);
