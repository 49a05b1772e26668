import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const FRONTEND = ['@otn/frontend', '**/frontend/**', '@/**'];
const BACKEND = ['@otn/backend', '**/backend/**'];
const GUIDANCE = ['@otn/guidance', '**/guidance/src/**'];
const PLATFORM = ['react', 'react-*', 'expo', 'expo-*', 'node:*'];

const forbid = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group, message: 'Imports run one way: frontend, backend → guidance → domain.' },
        ],
      },
    ],
  },
});

export default defineConfig([
  { ignores: ['**/dist', '**/.expo', 'data', 'frontend/{android,ios}', '**/expo-env.d.ts'] },
  { files: ['frontend/**'], extends: [expo] },
  { ignores: ['frontend/**'], extends: [typescript.configs.recommended] },
  {
    files: ['frontend/**'],
    // The type checker resolves imports, and knows the platform twins.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  forbid(['frontend/{app,src}/**'], BACKEND),
  forbid(['backend/src/**'], FRONTEND),
  forbid(['packages/guidance/src/**'], [...FRONTEND, ...BACKEND, ...PLATFORM]),
  forbid(['packages/domain/src/**'], [...FRONTEND, ...BACKEND, ...GUIDANCE, ...PLATFORM]),
  {
    files: ['packages/guidance/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        'Date',
        'performance',
        'setTimeout',
        'setInterval',
        'fetch',
      ],
    },
  },
  prettier,
]);
