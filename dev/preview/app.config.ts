import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

const config: ExpoConfig = {
  name: 'Wayfolk',
  slug: 'wayfolk-preview',
  version,
  userInterfaceStyle: 'automatic',
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
