const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pmtiles', 'pbf');

module.exports = withNativeWind(config, {
  input: './src/app/styles/global.css',
  // NativeWind's default of 14 would shrink Tailwind's spacing scale on the phone.
  inlineRem: 16,
});
