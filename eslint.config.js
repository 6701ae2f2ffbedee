import { builtinModules } from 'node:module';
import expoConfig from 'eslint-config-expo/flat.js';
import unusedImports from 'eslint-plugin-unused-imports';
import { defineConfig, globalIgnores } from 'eslint/config';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const wholeLibraries = {
  regex: '^(lucide-react-native|date-fns|zod)$',
  message:
    'The root of this library bloats the first page: import one icon, one function or zod/mini.',
};

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'frontend/{android,ios}', 'test-results']),
  expoConfig,
  {
    plugins: { 'unused-imports': unusedImports },
    settings: {
      'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } },
      // Reading every library's source would make the cycle check take minutes.
      'import/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/no-unused-vars': 'off',
      'unused-imports/no-unused-imports': 'error',
      'unused-imports/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    // Jest's mocks are hoisted, so they load what they need with `require`.
    files: TESTS,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      ...forbid(wholeLibraries, {
        regex: `^(node:|react|expo|@/|@smart-trainer/|(${builtinModules.join('|')})$)`,
        message: 'core is plain logic: no React, Node or platform modules.',
      }),
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'process',
        'Buffer',
        'fetch',
        'setTimeout',
        'setInterval',
        'performance',
      ],
    },
  },
  {
    files: ['frontend/**'],
    ignores: TESTS,
    rules: forbid(wholeLibraries, { regex: '(^|/)backend(/|$)', message: 'Share through core.' }),
  },
  {
    files: ['backend/**'],
    ignores: TESTS,
    rules: forbid({ regex: '(^|/)frontend(/|$)', message: 'Share through core.' }),
  },
  {
    // Outside the app, `use` is Playwright's and `process.env` is Node's own.
    ignores: ['frontend/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
]);
