import type { ExpoConfig } from 'expo/config';

// slug and scheme match the root config, so that a development build can open this project.
const config: ExpoConfig = {
  name: 'Tuckbox',
  slug: 'tuckbox',
  scheme: 'tuckbox',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/images/icon.png' },
};

export default config;
