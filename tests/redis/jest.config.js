const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'redis',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/redis/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout,
};
