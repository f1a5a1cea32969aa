/* global __dirname */
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Imports run one way, from the top floor down. */
const FLOORS = [
  'navigators',
  'screens',
  'components',
  'navigation',
  'application',
  'services',
  'content',
  'domain',
];
const INTERFACE = ['navigators', 'screens', 'components', 'navigation'];
/** Any floor above the domain may use these. */
const SHARED = ['i18n', 'theme'];

const above = (floor) => FLOORS.slice(0, FLOORS.indexOf(floor));

/** The rule judges the file that an import resolves to, however its path is written. */
const forbid = (targets, sources, message) => ({
  target: targets.map((folder) => `src/${folder}`),
  from: sources.map((folder) => `src/${folder}`),
  message,
});

const zones = [
  ...FLOORS.slice(1).map((floor) => forbid([floor], above(floor), 'Imports run only downwards.')),
  forbid(INTERFACE, ['services'], 'The interface reaches the services through the application.'),
  forbid(['domain'], SHARED, 'The domain holds no wording and no look.'),
  ...SHARED.map((folder) =>
    forbid(
      [folder],
      [...above('domain'), ...SHARED.filter((other) => other !== folder)],
      'Wording and theme import only the domain.',
    ),
  ),
];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.cache', '**/.expo', 'ios', 'android', 'test-results']),
  expo,
  { rules: { 'import/no-named-as-default-member': 'off', 'import/no-named-as-default': 'off' } },
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // It takes most of the run, and tsc checks the same for the source.
      'import/namespace': 'off',
    },
  },
  {
    files: ['src/{application,services}/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand)([-/]|$)' }] },
      ],
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
]);
