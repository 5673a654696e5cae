const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects[0],
  displayName: 'reference',
  rootDir: '../..',
  roots: ['<rootDir>/test/reference'],
  testPathIgnorePatterns: [],
  globalSetup: '<rootDir>/test/reference/requireReferenceDirectory.js',
  testTimeout,
};
