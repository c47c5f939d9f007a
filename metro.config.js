const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/app/styles/global.css',
  // NativeWind's default of 14 would shrink Tailwind's spacing scale on the phone.
  inlineRem: 16,
});
