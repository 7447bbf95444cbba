module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/{rules,functions,queries,sync}/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.build', '<rootDir>/dist', '<rootDir>/functions/lib'],
  globalSetup: '<rootDir>/test/emulators/jestSetup.ts',
  globalTeardown: '<rootDir>/test/emulators/jestTeardown.ts',
  testTimeout: 120_000,
  maxWorkers: 1,
};
