const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'core'),
  displayName: 'release',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/release/*.test.ts'],
  testTimeout: 900_000,
  maxWorkers: 2,
};
