// ─── Config: lint rules and import boundaries ────────────────────────────────

const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const ownRules = require('./scripts/lintRules');

const folders = (...names) => ({
  regex: `^(#|\\./|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Imports run one way: see docs/architecture.md.',
});
const BACKEND_CLIENTS = {
  regex: '^(firebase|jssip)(/|$)',
  message: 'Only src/services and src/config talk to Firebase or JsSIP.',
};
const QUEUE_STATE = {
  regex: '(?<!/model)/queueState$',
  message: 'Rows carry their unsent changes: use unsentOf.',
};
const PLATFORMS = {
  regex: '^(react|expo|firebase|node:)',
  message: 'domain/ is pure: no React, Expo, Firebase or Node.',
};
const SCHEMAS = {
  regex: '^zod$|/schemas/',
  allowTypeImports: true,
  message: 'The dialpad loads the model, and must not wait for zod.',
};
const OUTSIDE_APP = ['dev', 'release', 'functions', 'test'];
/** Each may import only from those after it. */
const CALL_FLOW_LAYERS = [
  'engine',
  'records',
  'features',
  'bridging',
  'routing',
  'ringing',
  'flow',
  'state',
];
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

const MISSING_FROM_HERMES = [
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'navigator', allowProperties: ['mediaDevices'] },
  { object: 'URL', property: 'createObjectURL' },
  ...['toSorted', 'groupBy', 'fromAsync', 'toArray', 'toBase64', 'throwIfAborted'].map(
    (property) => ({ property }),
  ),
  ...['union', 'intersection', 'difference', 'isSubsetOf'].map((property) => ({
    property,
    allowObjects: ['z'],
  })),
].map((member) => ({ ...member, message: 'A phone’s JavaScript lacks it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'dev/.data', 'test/.output']),
  expo,
  {
    plugins: { dialfinch: { rules: ownRules } },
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
  { files: ['*/**/*.{ts,tsx}'], rules: { 'dialfinch/top-folder-imports': 'error' } },
  // Each launch of the app has a fresh module registry, which only `require` can reach.
  { files: ['test/phone/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['src/**', 'domain/**', 'functions/src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['index.ts', 'launch.ts', 'App.tsx', '{src,domain,release,dev/client}/**'],
    // Only the server runs the last two.
    ignores: [...TESTS, '**/*.web.*', 'domain/callFlow/**', 'domain/destinationPolicy.ts'],
    rules: {
      'dialfinch/phone-globals': 'error',
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
    },
  },
  boundary(['domain/**'], folders(...OUTSIDE_APP, 'src'), PLATFORMS),
  boundary(['domain/{model,queries}/**'], folders(...OUTSIDE_APP, 'src'), PLATFORMS, SCHEMAS),
  ...CALL_FLOW_LAYERS.map((layer, depth) =>
    boundary(
      [`domain/callFlow/${layer}/**`],
      folders(...OUTSIDE_APP, 'src', ...CALL_FLOW_LAYERS.slice(0, depth)),
      PLATFORMS,
    ),
  ),
  boundary(['functions/**'], folders('dev', 'release', 'test')),
  boundary(['index.ts', 'release/**'], folders('dev', 'functions', 'test')),
  boundary(
    ['App.tsx', 'launch.ts', 'src/**'],
    folders(...OUTSIDE_APP),
    BACKEND_CLIENTS,
    QUEUE_STATE,
  ),
  boundary(
    ['src/{components,hooks}/**'],
    folders(...OUTSIDE_APP, 'screens'),
    BACKEND_CLIENTS,
    QUEUE_STATE,
  ),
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
