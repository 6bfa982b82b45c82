// ─── Release: the Firebase project that the app is built for ─────────────────

import type { BackendOptions } from '#src/config/backend';

export function readFirebaseOptions(): BackendOptions {
  // Expo fills in each of these at build time, and only where it is spelled out in full.
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
  const missing = Object.entries(settings).flatMap(([name, value]) => (value ? [] : name));
  if (missing.length > 0) throw new Error(`Set ${missing.join(' and ')}, then build again.`);

  return {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    region: process.env.EXPO_PUBLIC_FIREBASE_REGION || undefined,
  };
}
