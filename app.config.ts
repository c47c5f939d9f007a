import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.wayfolk';

const config: ExpoConfig = {
  name: 'Wayfolk',
  slug: 'wayfolk',
  version: '1.0.0',
  scheme: 'wayfolk',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
};

export default config;
