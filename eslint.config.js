import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];
const PHONE_CODE = ['core/src/**', 'packages/{database,sync}/src/**', 'app/src/**'];
const NOT_ON_PHONES = ['**/*.web.{ts,tsx}', 'packages/database/src/node.ts', ...TESTS];

/** Each layer, with what it must not import. */
const zone = (target, ...from) => ({ target, from, message: 'Imports run only downwards.' });
const LAYERS = [
  zone('core/src', 'app', 'packages'),
  zone('packages/database/src', 'app', 'packages/sync', 'packages/server'),
  zone('packages/sync/src', 'app', 'packages/server'),
  zone('packages/server/src', 'app', 'packages/database', 'packages/sync'),
  zone('app/src', 'app/web', 'packages/server'),
  zone(
    ['components', 'device', 'locales', 'store', 'theme'].map(folder => `app/src/${folder}`),
    'app/src/features',
    'app/src/navigation',
  ),
];

const hermesLacks = 'Hermes lacks this.';
const MISSING_ON_HERMES = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'Temporal', 'crypto'].map(name => ({
      name,
      message: hermesLacks,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'formatToParts'].flatMap(property =>
      property === 'groupBy'
        ? ['Object', 'Map'].map(object => ({ object, property, message: hermesLacks }))
        : { property, message: hermesLacks },
    ),
    ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
      property => ({
        object: 'Intl',
        property,
        message: hermesLacks,
      }),
    ),
  ],
};

export default typescript.config(
  { ignores: ['dist', 'app/android', 'app/ios', '**/.cache'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX, 'import-sort': importSort },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: LAYERS }],
      'import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@expiry/'], ['^\\.']] },
      ],
    },
  },
  { files: PHONE_CODE, ignores: NOT_ON_PHONES, rules: MISSING_ON_HERMES },
  {
    files: ['core/src/**', 'packages/*/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*'] }] },
  },
  { files: ['app/{src,web}/**'], ...reactHooks.configs.flat.recommended },
  {
    files: ['app/*.js', 'app/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
);
