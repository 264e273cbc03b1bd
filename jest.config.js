const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@likashefqet',
  'd3-dsv',
  'exifr',
];

const sharedOptions = {
  moduleNameMapper: { '\\.jsondata$': '<rootDir>/test/setup/assetId.ts', '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build', '<rootDir>/dist'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { plugins: ['dynamic-import-node'], caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

/** `*.test.ts` runs in plain Node; `*.test.tsx` and the device services run with React Native's preset. */
module.exports = {
  // With a cold cache, the first screen test of a worker also transforms the whole app.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/device/', '<rootDir>/test/sync/'],
      setupFiles: ['<rootDir>/test/setup/seedPropertyTests.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/mockNativeLibraries.ts'],
    },
  ],
};
