const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@formatjs',
  '@gorhom',
  '@noble',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

/** The tests of code that differs by platform. All others run under the iOS preset only. */
const PLATFORM_TEST_PATTERN = '<rootDir>/test/{app,services/device}/**/*.test.{ts,tsx}';

function createProject(platform, testPattern) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: [testPattern],
    resolver: 'react-native-worklets/jest/resolver',
    roots: ['app', 'dev', 'src', 'test'].map((directory) => `<rootDir>/${directory}`),
    setupFiles: ['<rootDir>/test/support/hermesGlobals.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Jest misreads the wildcard patterns in this package's `exports`.
      '^chrono-node/(en|de)$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1',
      // expo-router's test helper installs this mock, which lacks `isWorkletFunction`.
      '^react-native-reanimated/mock$': '<rootDir>/test/support/reanimated.js',
    },
  };
}

module.exports = {
  projects: [
    createProject('ios', '<rootDir>/test/**/*.test.{ts,tsx}'),
    createProject('android', PLATFORM_TEST_PATTERN),
  ],
  maxWorkers: '100%',
  testTimeout: 30_000,
};
