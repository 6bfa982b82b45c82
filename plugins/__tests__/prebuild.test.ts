// ─── Tests: the native projects that the app's configuration generates ───────

import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ALERT_CHANNEL } from '#domain/push';
import { EXPO_CLI, OFFLINE_EXPO } from '#scripts/expoCli';
import { fromRoot } from '#scripts/paths';
import { expo } from '../../app.json';
import { wellKnownFiles } from '../withAppLinks';

const SOURCES = ['app.json', 'app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const project = mkdtempSync(join(tmpdir(), 'dialfinch-prebuild-'));
const read = (path: string) => readFileSync(join(project, path), 'utf8');
const readManifest = () => AndroidConfig.Manifest.readAndroidManifestAsync(join(project, MANIFEST));

function run(program: string, ...options: string[]) {
  const env = { ...process.env, ...OFFLINE_EXPO, CI: '1', APP_URL: 'https://phone.example' };
  return execFileSync(process.execPath, [program, ...options], {
    cwd: project,
    env,
    stdio: 'pipe',
  });
}

beforeAll(() => {
  for (const name of SOURCES) cpSync(fromRoot(name), join(project, name), { recursive: true });
  symlinkSync(fromRoot('node_modules'), join(project, 'node_modules'));
  run(
    EXPO_CLI,
    'prebuild',
    '--no-install',
    '--template',
    fromRoot('node_modules/expo/template.tgz'),
  );
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('iOS', () => {
  test('CallKit and PushKit are ready before React Native starts', () => {
    const delegate = read('ios/Dialfinch/AppDelegate.swift');

    expect(delegate).toMatch(
      /didFinishLaunching.*\n {4}listenForCalls\(\).*ExpoReactNativeFactory\(/s,
    );
    expect(delegate).toMatch(/didReceiveIncomingPushWith.*RNCallKeep\.reportNewIncomingCall/s);
    expect(read('ios/Dialfinch/Dialfinch-Bridging-Header.h')).toContain(
      '#import "RNCallKeep.h"\n#import "RNVoipPushNotificationManager.h"',
    );
  });

  test('business calls stay out of the phone’s Recents', () => {
    expect(read('ios/Dialfinch/AppDelegate.swift')).toContain('"includesCallsInRecents": false');
  });

  test('it has a scene, and a push starts React Native without one', () => {
    expect(read('ios/Dialfinch/Info.plist')).toMatch(
      /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s,
    );
    const delegate = read('ios/Dialfinch/AppDelegate.swift');
    expect(delegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(delegate).toMatch(/func startJavaScript.*#if !DEBUG.*initializeReactHost/s);
    expect(delegate).toMatch(/reportNewIncomingCall.*\n {4}startJavaScript\(\)/s);
  });

  test('it runs in the background for calls alone', () => {
    const [modes] = /UIBackgroundModes.*?<\/array>/s.exec(read('ios/Dialfinch/Info.plist'))!;
    expect(modes.match(/(?<=<string>)[^<]+/g)).toEqual(['audio', 'voip']);
  });

  test('it asks for six permissions, each in the app’s own words', () => {
    const asked = [
      ...read('ios/Dialfinch/Info.plist').matchAll(
        /NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g,
      ),
    ];

    expect(asked.map(([, name]) => name).sort()).toEqual([
      'Camera',
      'Contacts',
      'LocalNetwork',
      'Microphone',
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]);
    expect(new Set(asked.map(([, , firstWord]) => firstWord))).toEqual(new Set(['Dialfinch']));
  });

  test('an iPad turns every way, and an iPhone stays upright', () => {
    const orientationsUnder = (key: string) =>
      new RegExp(`${key}</key>.*?</array>`, 's')
        .exec(read('ios/Dialfinch/Info.plist'))![0]
        .match(/(?<=<string>UIInterfaceOrientation)\w+/g);

    expect(orientationsUnder('UISupportedInterfaceOrientations')).toEqual(['Portrait']);
    expect(orientationsUnder('UISupportedInterfaceOrientations~ipad')).toHaveLength(4);
  });

  test('it declares its encryption', () => {
    expect(read('ios/Dialfinch/Info.plist')).toMatch(
      /ITSAppUsesNonExemptEncryption<\/key>\s*<false/,
    );
  });
});

describe('Android', () => {
  test('it neither reads the phone’s state nor writes contacts', async () => {
    const kept = (await readManifest()).manifest['uses-permission']!.filter(
      ({ $ }) => $['tools:node'] !== 'remove',
    ).map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(kept.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PROJECTION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_CONTACTS',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('sharing a screen has its foreground service, with an icon', () => {
    expect(read('android/app/src/main/java/com/dialfinch/app/MainApplication.kt')).toMatch(
      /super\.onCreate.*enableMediaProjectionService = true.*loadReactNative\(this/s,
    );
    expect(read('android/app/src/main/res/values/screen_sharing.xml')).toContain(
      '<drawable name="ic_notification">@drawable/notification_icon</drawable>',
    );
    expect(read('android/app/src/main/res/drawable-mdpi/notification_icon.png')).toContain('PNG');
  });

  test('only the system can reach the calling services, which bear the app’s name', async () => {
    const { service } = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
    const exported = service!
      .map(({ $ }) => $)
      .filter((each) => each['android:exported'] === 'true');

    expect(exported).toEqual([
      expect.objectContaining({
        'android:label': '@string/app_name',
        'android:permission': 'android.permission.BIND_TELECOM_CONNECTION_SERVICE',
      }),
    ]);
  });

  test('the call service and its hold on the lock screen are linked in', () => {
    const linked = run(
      require.resolve('expo/bin/autolinking'),
      'resolve',
      '-p',
      'android',
      '--json',
    );
    expect(String(linked)).toContain('com.dialfinch.callservice.CallServiceModule');
    expect(String(linked)).toContain('com.dialfinch.callservice.CallServicePackage');
  });

  test('the device’s store may grow past the library’s 6 MB', () => {
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
  });

  test('a tablet is free to rotate', () => {
    expect(read(MANIFEST)).not.toContain('screenOrientation="portrait"');
  });

  test('alerts bear the app’s own mark', () => {
    expect(read(MANIFEST)).toContain(
      'default_notification_icon" android:resource="@drawable/notification_icon"',
    );
    expect(read('android/app/src/main/res/drawable-xxxhdpi/notification_icon.png')).toContain(
      'PNG',
    );
  });

  test('it takes shared documents, and alerts on the server’s channel', () => {
    expect(read(MANIFEST)).toMatch(/SEND_MULTIPLE.*application\/pdf/s);
    expect(read(MANIFEST)).toContain(
      `default_notification_channel_id" android:value="${ALERT_CHANNEL}"`,
    );
  });
});

describe('e-mailed links', () => {
  test('both apps claim them', () => {
    expect(read('ios/Dialfinch/Dialfinch.entitlements')).toContain(
      '<string>applinks:phone.example</string>',
    );
    const [filter] = /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s.exec(
      read(MANIFEST),
    )!;
    for (const path of ['/meeting/', '/password', '/voicemail/']) {
      expect(filter).toContain(
        `android:scheme="https" android:host="phone.example" android:pathPrefix="${path}"`,
      );
    }
  });

  test('the web build vouches for the apps whose signers are set', () => {
    const signers = { APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERTIFICATE_SHA256: '0a:1b, 2C:3D' };
    const details = {
      appIDs: ['TEAM123456.com.dialfinch.app'],
      components: expect.arrayContaining([{ '/': '/meeting/*' }, { '/': '/password*' }]),
    };
    const target = {
      package_name: 'com.dialfinch.app',
      sha256_cert_fingerprints: ['0A:1B', '2C:3D'],
    };

    expect(wellKnownFiles(expo, {})).toEqual({});
    expect(wellKnownFiles(expo, signers)).toMatchObject({
      'apple-app-site-association': { applinks: { details: [details] } },
      'assetlinks.json': [{ target }],
    });
  });
});

test.each([
  ['the app’s own links', 'dialfinch'],
  ['the return from company sign-in', 'com.dialfinch.app'],
])('both platforms open %s', (_, scheme) => {
  expect(read(MANIFEST)).toContain(`<data android:scheme="${scheme}"/>`);
  const [urlTypes] = /CFBundleURLSchemes.*?<\/array>/s.exec(read('ios/Dialfinch/Info.plist'))!;
  expect(urlTypes).toContain(`<string>${scheme}</string>`);
});
