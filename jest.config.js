/** Packages that ship untranspiled ES modules or JSX. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/{src,test/upgrade}/**/*.test.{ts,tsx}'],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/mock-native-libraries.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/reset-storage.ts',
      '<rootDir>/test/support/collect-garbage.ts',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.(css|pmtiles|pbf)$': '<rootDir>/test/support/empty-asset.js',
      ...preset.moduleNameMapper,
      // The React Native builds of these packages need XMLHttpRequest or an ES module loader.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/support/start-server.js',
  globalTeardown: '<rootDir>/test/support/stop-server.js',
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
