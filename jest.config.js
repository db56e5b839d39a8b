const reactNativePreset = require('@react-native/jest-preset');

const NEEDS_BABEL = [
  '@?react-native',
  '@react-navigation',
  'lucide-react-native',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  testTimeout: 120_000,
  // Browser tests run Chromium beside each worker.
  maxWorkers: '50%',
  projects: [
    {
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/browser/support/globalSetup.js',
      globalTeardown: '<rootDir>/test/browser/support/globalTeardown.js',
    },
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/{screens,adapters}/**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: {...reactNativePreset.transform, '\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [`node_modules/(?!${NEEDS_BABEL.join('|')})`],
    },
    {
      displayName: 'pdf',
      testMatch: ['<rootDir>/test/pdf/**/*.test.ts'],
    },
  ],
};
