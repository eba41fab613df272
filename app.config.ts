import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Sonaneko',
  slug: 'sonaneko',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
