// Jest runs only the phone's screens. The rules and services are tested by Vitest.
const SCRIPTS = '\\.[jt]sx?$';
const PACKAGE_SCRIPTS = '/node_modules/.+\\.[jt]sx?$';

/** What Metro tells Expo's Babel preset, which then runs React Compiler outside node_modules. */
const babel = (platform, isNodeModule) => [
  'babel-jest',
  {
    presets: ['expo/internal/babel-preset'],
    plugins: ['./tests/screens/support/importAsRequire.js'],
    caller: { name: 'metro', bundler: 'jest', platform, isNodeModule, supportsReactCompiler: true },
  },
];

function project(platform) {
  const { watchPlugins, transform, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    // The first pattern that matches a file wins.
    transform: {
      [PACKAGE_SCRIPTS]: babel(platform, true),
      ...transform,
      [SCRIPTS]: babel(platform, false),
    },
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/screens/**/*.test.ts'],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/screens/support/setup.ts'],
    // The doubles and React wait on these. Set here, since Testing Library fakes timers anew as it loads.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] },
    cacheDirectory: '<rootDir>/.cache/jest',
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // With an empty cache a worker's first test compiles React Native, which more workers only repeat.
  maxWorkers: 2,
  testTimeout: 240_000,
};
