import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';
import { boundaries } from './scripts/lib/eslint-boundaries.js';
import { codesOnly, messages } from './scripts/lib/eslint-messages.js';

const SOURCE = ['{packages,apps}/*/src/**/*.{ts,tsx}', 'apps/mobile/index.ts'];
const TOOLS = ['scripts/**/*.ts', 'packages/*/scripts/**/*.ts', 'bench/main.ts', 'bench/harness/*.ts'];
const TESTS = ['{packages,apps}/*/test/**/*.{ts,tsx}', 'test/**/*.ts', 'bench/{suites,support}/**/*.ts'];
const ALL_TYPED = [...SOURCE, ...TOOLS, ...TESTS];

export default defineConfig(
  globalIgnores([
    '**/{dist,generated,test-results,.cache,.expo}',
    'apps/mobile/{ios,android,public/maplibre}',
  ]),
  js.configs.recommended,
  ts.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ALL_TYPED,
    ignores: ['**/*.d.ts'],
    languageOptions: {
      parserOptions: {
        tsconfigRootDir: import.meta.dirname,
        project: ['tsconfig.json', 'apps/mobile/tsconfig.json', 'tsconfig.tests.json'],
      },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          allowForKnownSafeCalls: [
            { from: 'package', package: 'node:test', name: ['test', 'it', 'describe', 'suite'] },
          ],
        },
      ],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
    },
  },
  // The type of a Drizzle column is its definition, and cannot be written shorter.
  {
    files: [...SOURCE, ...TOOLS],
    ignores: ['**/schema.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: SOURCE,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['apps/mobile/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/{config,metro}/*.js', 'apps/mobile/test/native/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  boundaries,
  messages,
  codesOnly,
);
