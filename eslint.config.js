import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';
import { importRules, TESTS } from './eslint.imports.js';

const EMPTY_CATCH = {
  selector:
    "CallExpression[callee.property.name='catch'] > ArrowFunctionExpression > BlockStatement[body.length=0]",
  message: 'Pass the failure to lib/log.',
};
const BARE_QUERY = {
  selector: 'CallExpression[callee.name=/^use(Query|InfiniteQuery|Mutation)$/]',
  message: 'A query or mutation is a named hook under hooks/.',
};
const STRAY_SPACE = {
  selector:
    "JSXElement[openingElement.name.name=/^(View|Stack|Row|Card)$/] > JSXExpressionContainer > Literal[value=' ']",
  message: 'A phone refuses text outside a Text.',
};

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
  {
    files: ['frontend/{app,src}/**'],
    rules: {
      'no-empty': 'error',
      'no-console': 'error',
      'no-restricted-syntax': ['error', EMPTY_CATCH, BARE_QUERY, STRAY_SPACE],
    },
  },
  {
    files: ['frontend/src/**/hooks/**'],
    rules: { 'no-restricted-syntax': ['error', EMPTY_CATCH] },
  },
  { files: ['frontend/src/lib/log.ts'], rules: { 'no-console': 'off' } },
  ...importRules,
  prettier,
]);
