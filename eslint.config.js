import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const TESTS = ['tests/**', '**/*.test.{ts,tsx}', '**/*.fixtures.ts'];
const PHONE_CODE = ['app/**/*.{ts,tsx}', 'dev/{phone,preview}/**/*.{ts,tsx}'];

/** Keeps a part of the product from importing the named folders and workspaces. */
function apartFrom(folder, others, packages = []) {
  const patterns = [
    { regex: `^(\\.\\./)+(${others.join('|')})/`, message: `${folder} stands without it.` },
    { group: [...others.map((other) => `@dutylane/${other}`), ...packages] },
  ];
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios']),
  js.configs.recommended,
  {
    files: PHONE_CODE,
    extends: [expo],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  typescript.configs.strict,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': ['error', { groups: [['^\\u0000', '^node:', '^@?\\w', '^\\.']] }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  apartFrom(
    'domain',
    ['app', 'server', 'dev', 'tests', 'bench'],
    ['node:*', 'react*', '@nestjs/*'],
  ),
  apartFrom('server', ['app', 'dev', 'tests', 'bench']),
  apartFrom('app', ['server', 'dev', 'tests', 'bench'], ['react-dom', 'react-native-web']),
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'app/src/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours belong in theme.ts.',
        },
      ],
    },
  },
);
