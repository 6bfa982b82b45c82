// ─── Plugin: an iPhone reports a VoIP push to CallKit before JavaScript starts ───

import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  CodeGenerator,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const BACKGROUND_MODES = ['audio', 'voip'];
const HEADERS = ['RNCallKeep.h', 'RNVoipPushNotificationManager.h'];

/** Puts `newSrc` above the anchor's line. A second run replaces it; a missing anchor throws. */
function insertAbove(src: string, anchor: RegExp, tag: string, newSrc: string): string {
  return CodeGenerator.mergeContents({ src, newSrc, tag, anchor, offset: 0, comment: '//' })
    .contents;
}

const withPushDelegate: ConfigPlugin = (config) =>
  withAppDelegate(config, async (mod) => {
    const swift = await readFile(
      join(mod.modRequest.projectRoot, 'plugins/VoipPush.swift'),
      'utf8',
    );
    const extended = insertAbove(mod.modResults.contents, /^@main/, 'voip-push', swift);
    mod.modResults.contents = insertAbove(
      extended,
      /let delegate = ReactNativeDelegate\(\)/,
      'voip-launch',
      '    listenForCalls()',
    );
    return mod;
  });

const withBridgedHeaders: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const { platformProjectRoot, projectName } = mod.modRequest;
      const path = join(platformProjectRoot, `${projectName}/${projectName}-Bridging-Header.h`);
      const imports = HEADERS.map((header) => `#import "${header}"`).join('\n');
      await writeFile(path, insertAbove(await readFile(path, 'utf8'), /^/, 'voip-push', imports));
      return mod;
    },
  ]);

const withBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    // This replaces the modes that libraries add, since App Review refuses any that go unused.
    mod.modResults.UIBackgroundModes = BACKGROUND_MODES;
    return mod;
  });

const withVoipPush: ConfigPlugin = (config) =>
  withPlugins(config, [withPushDelegate, withBridgedHeaders, withBackgroundModes]);

export default withVoipPush;
