const { projects, testTimeout } = require('../../jest.config');

if (!process.env.REFERENCE_DIRECTORY) {
  throw new Error('REFERENCE_DIRECTORY must name the directory that holds the reference files');
}

module.exports = {
  ...projects[0],
  displayName: 'reference',
  rootDir: '../..',
  roots: ['<rootDir>/test/reference'],
  testPathIgnorePatterns: [],
  testTimeout,
};
