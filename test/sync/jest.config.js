/** Run through `npm run test:sync`, which starts the emulators. */
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/sync'],
  testEnvironment: 'node',
  testTimeout: 120_000,
  setupFiles: ['<rootDir>/test/setup/seedPropertyTests.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The build that Metro selects for a phone.
    '^@firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js',
  },
  transform: { '\\.(m?js|ts)$': 'babel-jest' },
  transformIgnorePatterns: ['/node_modules/(?!@peculiar|asn1js)'],
};
