import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const TOOLING = {
  regex: '^(\\.{1,2}/)+(dev|test|bench)/|^@quorate/dev',
  message: 'The release holds nothing from dev, test or bench.',
};
const APP = { regex: '^@/|^(\\.\\./)+src/', message: 'Only the app imports the app.' };
const SERVER = {
  regex: '^(\\.{1,2}/)+server/|^@quorate/server',
  message: 'Reach the server over HTTP.',
};
const AXIOS = { regex: '^axios$', message: 'Go through the API interface.' };

const HERMES_UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'try' },
  { object: 'Iterator' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));
const ITERATOR_HELPER_CALL = {
  selector:
    "MemberExpression[property.name!='next'] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']",
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'dev/public',
    'android',
    'ios',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@/'], ['^\\.']] },
      ],
      'import-sort/exports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**', 'dev/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['src/**', 'core/**'], rules: { 'no-console': 'error' } },
  {
    files: ['src/**', 'core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_UNSUPPORTED_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL],
    },
  },
  { files: ['**/*.js', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  forbid(['core/**'], TOOLING, APP, SERVER),
  forbid(['server/**'], TOOLING, APP),
  forbid(['index.ts', 'src/**'], TOOLING, SERVER, AXIOS),
  forbid(['src/services/**'], TOOLING, SERVER),
  prettier
);
