import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '{backend,mobile}/tests/**', 'e2e/**'];

/** Imports run one way. Each entry lists what a layer may not import. */
const layer = (files, forbidden) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [{ regex: forbidden.join('|'), message: 'Imports run one way: see docs/architecture.md.' }],
      },
    ],
  },
});
const folders = (...names) => `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`;
const SQL = '^(kysely|better-sqlite3|pg)(/|$)';
const NOT_ON_SERVER = ['^@ymd/mobile', '(^|/)testing/'];
const NOT_ON_PHONE = [
  '^@ymd/backend',
  '(^|/)testing/',
  '^@react-navigation/',
  '^lucide-react-native$',
  '^node:',
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/test-results/',
    'data*/',
    'mobile/{ios,android}/',
    '**/*-env.d.ts',
  ]),
  { files: ['mobile/**/*.{js,ts,tsx}'], extends: [expo] },
  {
    // The type checker resolves imports, and does it once.
    files: ['mobile/**'],
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.js'], extends: [js.configs.recommended], rules: { 'no-undef': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [js.configs.recommended, tseslint.configs.recommended],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['backend/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // Hermes lacks these, although tests on Node have them.
    files: ['core/src/**', 'mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'crypto'],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'supportedValuesOf'].map((property) => ({
          object: 'Intl',
          property,
        })),
        { property: 'toSorted' },
      ],
    },
  },
  layer(['core/src/**'], ['^@ymd/', '^node:', '^react', '(^|/)testing/', SQL]),
  layer(['backend/src/**'], [...NOT_ON_SERVER, SQL]),
  layer(['backend/src/routes/**'], [...NOT_ON_SERVER, SQL, folders('db', 'cli')]),
  layer(
    ['backend/src/services/**'],
    [...NOT_ON_SERVER, SQL, '^fastify', folders('routes', 'middleware', 'cli')],
  ),
  layer(['backend/src/db/**'], [...NOT_ON_SERVER, folders('routes', 'middleware', 'cli', 'services')]),
  layer(['mobile/app/**'], NOT_ON_PHONE),
  layer(['mobile/components/**'], [...NOT_ON_PHONE, folders('app')]),
  layer(['mobile/hooks/**'], [...NOT_ON_PHONE, folders('app', 'components')]),
  layer(
    ['mobile/{stores,services,lib,constants,locales}/**'],
    [...NOT_ON_PHONE, folders('app', 'components', 'hooks')],
  ),
);
