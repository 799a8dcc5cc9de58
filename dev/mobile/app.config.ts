import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Halfsies',
  slug: 'halfsies',
  scheme: 'halfsies',
  userInterfaceStyle: 'dark',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
