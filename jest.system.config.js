const [iosProject] = require('./jest.config').projects;

module.exports = {
  ...iosProject,
  displayName: 'system',
  testMatch: ['<rootDir>/test/system/*.test.ts'],
  // `jest.isolateModules` would share a storage mock that a setup file has already loaded.
  setupFilesAfterEnv: [],
  testTimeout: 1_500_000,
};
