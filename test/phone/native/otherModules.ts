// ─── Native fakes: the Expo modules for which jest-expo's own are not enough ───

import { createHash, randomFillSync, randomUUID } from 'node:crypto';

import { expo as manifest } from '../../../app.json';
import { device } from './device';
import { askFor, permissionOf } from './permissions';

/** What the system has handed to the app from other apps. */
export const handedOver = { link: null as string | null, files: [] as object[] };

const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });
const permissions = { getPermissionsAsync: granted, requestPermissionsAsync: granted };

class Player extends globalThis.expo.SharedObject {
  status = 'readyToPlay';
  play() {}
  pause() {}
  release() {}
}

export const otherModules = {
  ExpoAsset: {
    async downloadAsync() {
      const { File, Paths } = require('expo-file-system');
      const copy = new File(Paths.cache, randomUUID());
      copy.write('an asset');
      return copy.uri;
    },
  },
  ExpoAudio: {
    AudioPlayer: class extends Player {},
    AudioRecorder: class extends Player {},
    getRecordingPermissionsAsync: () => permissionOf('microphone'),
    requestRecordingPermissionsAsync: () => askFor('microphone'),
  },
  ExponentConstants: { executionEnvironment: 'bare', appOwnership: null, manifest },
  ExpoContactsNext: {
    ...permissions,
    Contact: class {
      static getAllDetails = async () => [];
    },
  },
  ExpoCrypto: {
    randomUUID: () => randomUUID(),
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
  },
  ExpoLinking: {
    getLinkingURL: () => handedOver.link,
    clearInitialURL: () => (handedOver.link = null),
  },
  ExpoNotificationChannelManager: {},
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: () => permissionOf('notifications'),
    requestPermissionsAsync: () => askFor('notifications'),
  },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoPushTokenManager: { getDevicePushTokenAsync: async () => device.pushToken },
  ExpoSharing: {
    getSharedPayloads: () => handedOver.files,
    getResolvedSharedPayloadsAsync: async () => handedOver.files,
    clearSharedPayloads: () => (handedOver.files = []),
  },
  ExpoVideo: { VideoPlayer: class extends Player {} },
};
