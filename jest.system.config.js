const [iosProject] = require('./jest.config').projects;

module.exports = {
  ...iosProject,
  displayName: 'system',
  testMatch: ['<rootDir>/test/system/*.test.ts'],
  testTimeout: 600_000,
};
