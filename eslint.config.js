const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const UI = ['screens', 'components', 'navigation'];

/** Imports run one way: screens → application → services and content → domain. */
const layer = (name, forbidden, packages = []) => ({
  files: [`src/${name}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [...forbidden.map((other) => `**/${other}/**`), ...packages] },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores(['dist', '**/.cache', '**/.expo', 'ios', 'android', 'test-results']),
  expo,
  { rules: { 'import/no-named-as-default-member': 'off', 'import/no-named-as-default': 'off' } },
  layer(
    'domain',
    [...UI, 'application', 'services', 'content', 'i18n', 'theme'],
    ['react', 'react-*', 'expo', 'expo-*', 'zustand'],
  ),
  layer('content', [...UI, 'application', 'services']),
  layer('services', [...UI, 'application']),
  layer('application', UI),
  layer('components', ['screens', 'services']),
  layer('screens', ['services']),
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
]);
