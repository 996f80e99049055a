import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Burger',
  slug: 'burger-ordering',
  version: '1.0.0',
  scheme: 'burger',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [['expo-localization', { supportsRTL: true, supportedLocales: ['ar', 'en'] }]],
};

export default config;
