// ─── Plugin: e-mailed links open the app ─────────────────────────────────────

import type { ExpoConfig } from 'expo/config';
import type { ConfigPlugin } from 'expo/config-plugins';

/** The paths that the server e-mails. The rest, such as the web's own sign-in, stay in a browser. */
const LINKED_PATHS = ['/admin/reports', '/meeting/', '/password', '/voicemail/'];

/** The files in /.well-known by which the web build vouches for the apps, where their signers are set. */
export function wellKnownFiles(
  { ios, android }: Pick<ExpoConfig, 'ios' | 'android'>,
  { APPLE_TEAM_ID, ANDROID_CERTIFICATE_SHA256 }: Record<string, string | undefined>,
): Record<string, object> {
  const files: Record<string, object> = {};
  if (APPLE_TEAM_ID) {
    const appIDs = [`${APPLE_TEAM_ID}.${ios?.bundleIdentifier}`];
    const components = LINKED_PATHS.map((path) => ({ '/': `${path}*` }));
    files['apple-app-site-association'] = { applinks: { details: [{ appIDs, components }] } };
  }
  if (ANDROID_CERTIFICATE_SHA256) {
    const target = {
      namespace: 'android_app',
      package_name: android?.package,
      sha256_cert_fingerprints: ANDROID_CERTIFICATE_SHA256.toUpperCase().split(/\s*,\s*/),
    };
    files['assetlinks.json'] = [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ];
  }
  return files;
}

const withAppLinks: ConfigPlugin = (config) => {
  if (!process.env.APP_URL) return config;
  const { hostname: host } = new URL(process.env.APP_URL);
  const { associatedDomains = [] } = config.ios ?? {};
  const { intentFilters = [] } = config.android ?? {};
  const filter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [...associatedDomains, `applinks:${host}`] },
    android: { ...config.android, intentFilters: [...intentFilters, filter] },
  };
};

export default withAppLinks;
