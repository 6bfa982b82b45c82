// ─── Plugin: turns on the foreground service that Android needs to share a screen ───

import {
  AndroidConfig,
  CodeGenerator,
  withDangerousMod,
  withMainApplication,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const PERMISSION = 'android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION';

const withService: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc:
        '    com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().enableMediaProjectionService = true',
      tag: 'screen-sharing',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });

/** The service looks its icon up by this name. expo-notifications makes the icon itself. */
const withServiceIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const alias = { $: { name: 'ic_notification' }, _: '@drawable/notification_icon' };
      await XML.writeXMLAsync({
        path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/values/screen_sharing.xml`,
        xml: { resources: { drawable: [alias] } },
      });
      return mod;
    },
  ]);

const withScreenSharing: ConfigPlugin = (config) =>
  withPlugins(AndroidConfig.Permissions.withPermissions(config, [PERMISSION]), [
    withService,
    withServiceIcon,
  ]);

export default withScreenSharing;
