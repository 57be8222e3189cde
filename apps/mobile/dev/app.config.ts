import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

/** Expo Go and the browser preview apply no native configuration, so the plugins are left out. */
const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  icon: `../${expo.icon}`,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: `../${expo.icon}` },
};

export default config;
