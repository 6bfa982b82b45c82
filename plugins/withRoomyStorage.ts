// ─── Plugin: room on Android for the stored lists and the send queue ─────────

import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage otherwise stops at 6 MB, which the stored lists alone can fill. */
const MOST_MEGABYTES = 200;

const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MOST_MEGABYTES),
    );
    return mod;
  });

export default withRoomyStorage;
