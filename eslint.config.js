// ─── Config: lint rules and import boundaries ────────────────────────────────

const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const folders = (...names) => ({
  regex: `^(\\./|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Imports run one way: see docs/architecture.md.',
});
const BACKEND_CLIENTS = {
  regex: '^(firebase|jssip)(/|$)',
  message: 'Only src/services and src/config talk to Firebase or JsSIP.',
};
const PLATFORMS = {
  regex: '^(react|expo|firebase|node:)',
  message: 'domain/ is pure: no React, Expo, Firebase or Node.',
};
const OUTSIDE_APP = ['dev', 'release', 'functions', 'test'];
const TESTS = ['**/__tests__/**', 'test/**'];

const boundary = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const banned = (files, ignores, selector, message) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-syntax': ['error', { selector, message }] },
});

const banner = {
  create: (context) => ({
    Program(node) {
      if (!context.sourceCode.text.startsWith('// ─── ')) {
        context.report({ node, message: 'Open the file with a one-line banner.' });
      }
    },
  }),
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'dev/.data', 'test/.output']),
  expo,
  {
    plugins: { dialfinch: { rules: { banner } } },
    rules: {
      'dialfinch/banner': 'error',
      // The compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['src/**', 'domain/**', 'functions/src/**'], rules: { 'no-console': 'error' } },
  boundary(['domain/**'], folders(...OUTSIDE_APP, 'src'), PLATFORMS),
  boundary(['functions/**'], folders('dev', 'release', 'test')),
  boundary(['index.ts', 'release/**'], folders('dev', 'functions', 'test')),
  boundary(['App.tsx', 'launch.ts', 'src/**'], folders(...OUTSIDE_APP), BACKEND_CLIENTS),
  boundary(['src/{components,hooks}/**'], folders(...OUTSIDE_APP, 'screens'), BACKEND_CLIENTS),
  boundary(
    ['src/{stores,utils,theme}/**'],
    folders(...OUTSIDE_APP, 'screens', 'components', 'hooks'),
    BACKEND_CLIENTS,
  ),
  boundary(['src/{services,config}/**'], folders(...OUTSIDE_APP, 'screens', 'components', 'hooks')),
  banned(
    ['domain/**'],
    [],
    "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
    'domain/ has no clock: take the time as an argument.',
  ),
  banned(
    ['functions/**'],
    ['functions/src/core/database.ts'],
    'CallExpression[callee.property.name=/^(where|orderBy)$/]',
    'Declare the query in domain/queries, so that it gets its index.',
  ),
]);
