import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Halfsies',
  slug: 'halfsies',
  scheme: 'halfsies',
  userInterfaceStyle: 'dark',
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
