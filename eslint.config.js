import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const native = ['app/**', 'packages/theme/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', '.data', 'test-results', 'playwright-report']),
  { files: native, extends: [expo] },
  { files: ['**/*.{ts,tsx,js,mjs,cjs}'], ignores: native, extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: native,
    // TypeScript and the import check already cover these, in a fraction of the time.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright reads a fixture's needs from its first parameter, also when it has none.
      'no-empty-pattern': 'off',
    },
  },
);
