// ─── Config: adds to app.json what the phone builds need ─────────────────────

import type { ConfigContext, ExpoConfig } from 'expo/config';

const microphonePermission = 'Dialfinch uses the microphone for calls, meetings and greetings.';
const cameraPermission = 'Dialfinch uses the camera for video meetings and photos that you send.';
const photosPermission = 'Dialfinch attaches the photos and videos that you choose.';
const contactsPermission =
  'Dialfinch shows your contacts’ names on calls and lets you ring them from your business number. None leaves this phone unless you copy it to Customers.';
const savedPhotosPermission = 'Dialfinch saves the photos and videos that you choose to keep.';
const localNetworkPermission =
  'Dialfinch connects calls and meetings directly when the other end is on the same network.';

const MOST_SHARED_FILES = 10;
const FAXABLE_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
];

/** Libraries ask for these, and the app does not use them. */
const UNUSED_PERMISSIONS = [
  'BIND_TELECOM_CONNECTION_SERVICE',
  'CALL_PHONE',
  'READ_PHONE_NUMBERS',
  'READ_PHONE_STATE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
];

const PLUGINS: ExpoConfig['plugins'] = [
  // A later plugin's changes are made first, so these two come before the ones that they amend.
  './plugins/withVoipPush.ts',
  './plugins/withConnectionService.ts',
  '@config-plugins/react-native-callkeep',
  ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
  './plugins/withScreenSharing.ts',
  './plugins/withRoomyStorage.ts',
  './plugins/withAppLinks.ts',
  // Self-managed calls came with Android 8. iOS 27 ends at launch an app that has no scenes.
  ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } }],
  ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
  ['expo-contacts', { contactsPermission }],
  ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
  [
    'expo-notifications',
    { defaultChannel: 'alerts', icon: './assets/notification-icon.png', color: '#1879BD' },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-sharing',
    {
      ios: {
        enabled: true,
        activationRule: {
          supportsFileWithMaxCount: MOST_SHARED_FILES,
          supportsImageWithMaxCount: MOST_SHARED_FILES,
        },
      },
      android: {
        enabled: true,
        singleShareMimeTypes: FAXABLE_TYPES,
        multipleShareMimeTypes: FAXABLE_TYPES,
      },
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/logo.png',
      imageWidth: 140,
      backgroundColor: '#C5E8F7',
      dark: { backgroundColor: '#0F0C29' },
    },
  ],
  'expo-document-picker',
  'expo-localization',
  'expo-video',
  'expo-web-browser',
  'react-native-compressor',
  '@react-native-community/datetimepicker',
];

export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    plugins: PLUGINS,
    ios: {
      ...config.ios,
      // It uses only standard encryption: TLS, and WebRTC's DTLS-SRTP.
      config: { usesNonExemptEncryption: false, ...config.ios?.config },
      infoPlist: {
        NSLocalNetworkUsageDescription: localNetworkPermission,
        NSPhotoLibraryAddUsageDescription: savedPhotosPermission,
        ...config.ios?.infoPlist,
      },
    },
    android: {
      ...config.android,
      // A restored backup would give a second phone this one's device id and SIP login.
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    },
  };
}
