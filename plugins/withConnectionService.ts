// ─── Plugin: amends the Android services that callkeep's plugin declares ─────

import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const AMENDMENTS = {
  'io.wazo.callkeep.VoiceConnectionService': { 'android:label': '@string/app_name' },
  // Only this app starts it.
  'io.wazo.callkeep.RNCallKeepBackgroundMessagingService': { 'android:exported': 'false' },
};

const withConnectionService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const services = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).service;
    for (const [name, attributes] of Object.entries(AMENDMENTS)) {
      const service = services?.find(({ $ }) => $['android:name'] === name);
      if (!service) throw new Error(`${name} is missing. List this plugin before callkeep's.`);
      Object.assign(service.$, attributes);
    }
    return mod;
  });

export default withConnectionService;
