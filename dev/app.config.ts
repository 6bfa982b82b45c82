// ─── Dev: the app's own identity; a development build is made from the root project ───

import type { ExpoConfig } from 'expo/config';

import app from '../app.json';

const { name, slug, scheme, version, platforms, userInterfaceStyle, web } = app.expo;

export default {
  name,
  slug,
  scheme,
  version,
  platforms,
  userInterfaceStyle,
  web: { favicon: `../${web.favicon}` },
} as ExpoConfig;
