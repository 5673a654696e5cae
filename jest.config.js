const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testPathIgnorePatterns: ['<rootDir>/test/reference/'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist/'],
};

const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.(ts|m?js)$': 'babel-jest' },
  transformIgnorePatterns: ['/node_modules/(?!(@noble|d3-|internmap|react-native-base64))'],
};

const createScreenProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  // Metro uses this entry; the package's compiled entry needs a native module that Jest lacks.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@noble|d3-|internmap|react-error-boundary))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  projects: [logicProject, createScreenProject('ios'), createScreenProject('android')],
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
