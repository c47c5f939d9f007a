const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = join(__dirname, '../..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];

module.exports = withNativeWind(config, {
  input: join(repositoryRoot, 'src/app/styles/global.css'),
  disableTypeScriptGeneration: true,
});
