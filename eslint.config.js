import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const DEV_IMPORTS = ['@throughline/dev', '**/dev/**'];
const APP_IMPORTS = ['@throughline/mobile', '**/mobile/**'];
const SERVER_IMPORTS = ['@throughline/server', '**/server/**'];

/** Imports point one way: dev → mobile, server → domain; in the app, views → components, hooks → sync, store → api. */
function restrictImports(files, group) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message: 'This import points against the layer order.' }] },
      ],
    },
  };
}

function restrictAppImports(directories, higherLayers) {
  return restrictImports(`mobile/src/${directories}/**`, [
    ...DEV_IMPORTS,
    ...SERVER_IMPORTS,
    ...higherLayers.map((layer) => `**/${layer}/**`),
  ]);
}

const HERMES_RESTRICTIONS = [
  'MemberExpression[property.name=/^(toSorted|formatToParts)$/]',
  'MemberExpression[object.name="crypto"]',
  'MemberExpression[object.name="Intl"][property.name=/^(RelativeTimeFormat|PluralRules|ListFormat|DisplayNames|Segmenter|supportedValuesOf)$/]',
  'Property[key.name="notation"][value.value="compact"]',
].map((selector) => ({ selector, message: 'Hermes does not implement this API on both platforms.' }));

const COLOR_RESTRICTION = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
  message: 'Use a colour from the theme.',
};

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { process: 'readonly', module: 'readonly', require: 'readonly' } },
    plugins: { 'import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'no-duplicate-imports': 'error',
      'import-sort/imports': ['error', { groups: [['^node:', '^@?\\w', '^\\.']] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [...TEST_FILES, '**/*.config.js'],
    rules: { 'no-empty-pattern': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS] },
  },
  {
    files: ['mobile/**'],
    ignores: [...TEST_FILES, 'mobile/src/theme/**', 'mobile/app.config.ts'],
    rules: {
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS, COLOR_RESTRICTION],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', 'location'],
    },
  },
  restrictImports('domain/**', [...DEV_IMPORTS, ...APP_IMPORTS, ...SERVER_IMPORTS, 'node:*']),
  restrictImports('server/**', [...DEV_IMPORTS, ...APP_IMPORTS]),
  restrictImports('mobile/**', [...DEV_IMPORTS, ...SERVER_IMPORTS]),
  restrictAppImports('{components,hooks}', ['views']),
  restrictAppImports('{sync,store,utils}', ['views', 'components', 'hooks']),
  restrictAppImports('api', ['views', 'components', 'hooks', 'sync', 'store']),
);
