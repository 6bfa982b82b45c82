// ─── Native fakes: puts them where the libraries look for them ───────────────

import { callService, notificationTasks, taskManager } from './androidServices';
import { callKeep, voipPush } from './callKeep';
import { device, expoModule, isIos, nativeModule } from './device';
import { mediaStreams } from './mediaStreams';
import { expoFetch, fileReader, networking, webSockets } from './network';
import { otherModules } from './otherModules';
import { peerConnections } from './peerConnections';
import { systemSettings } from './permissions';
import { asyncStorage, secureStore } from './storage';

/** The app needs these to be there, and no test looks at what they do. */
const SILENT_MODULES = [
  'Compressor',
  'InCallManager',
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
  'RNCWebViewModule',
  'RNGestureHandlerModule',
];

const PHONE_SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

// React Native's preset replaces these with versions that never send an event.
jest.dontMock('react-native/Libraries/AppState/AppState');
jest.dontMock('react-native/Libraries/Linking/Linking');
// Worklets need a second JavaScript runtime, for which their library ships this stand-in.
jest.doMock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

function reactNativeModules() {
  return {
    ...Object.fromEntries(SILENT_MODULES.map((name) => [name, nativeModule()])),
    AppState: nativeModule({
      getConstants: () => ({ initialAppState: device.hasWindow ? 'active' : 'background' }),
    }),
    FileReaderModule: fileReader,
    [isIos ? 'LinkingManager' : 'IntentAndroid']: nativeModule({
      openURL: async (url: string) => device.openedAddresses.push(url),
      openSettings: async () => systemSettings.shown.push('app settings'),
    }),
    Networking: networking(),
    PermissionsAndroid: {
      checkPermission: async () => true,
      requestPermission: async () => 'granted',
    },
    RNCAsyncStorage: asyncStorage,
    RNCNetInfo: nativeModule({
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    }),
    RNCallKeep: callKeep,
    RNVoipPushNotificationManager: isIos ? voipPush : undefined,
    WebRTCModule: nativeModule({ ...mediaStreams, ...peerConnections }),
    WebSocketModule: webSockets(),
  };
}

const EXPO_MODULES: Record<string, object> = {
  ...otherModules,
  ...(!isIos && { CallService: callService }),
  ExpoBackgroundNotificationTasksModule: notificationTasks,
  ExpoFetchModule: expoFetch(),
  ExpoSecureStore: secureStore,
  ExpoTaskManager: taskManager,
};

/** For a fresh module registry. */
export function installNativeModules() {
  const { Dimensions, NativeModules } = require('react-native');
  // The preset's screen is as large as a tablet's.
  Dimensions.set({ window: PHONE_SCREEN, screen: PHONE_SCREEN });
  for (const [name, value] of Object.entries(reactNativeModules())) {
    Object.defineProperty(NativeModules, name, { value, configurable: true });
  }

  const core = require('expo-modules-core');
  for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const findInPreset = core[finder];
    core[finder] = (name: string) => {
      // The preset would pass for Expo Go, which has no pushes.
      if (name === 'ExpoGo') return null;
      return EXPO_MODULES[name] ? expoModule(name, EXPO_MODULES[name]) : findInPreset(name);
    };
  }

  // The preset leaves out React Native's start-up, which would set these.
  globalThis.Blob = require('react-native/Libraries/Blob/Blob').default;
  globalThis.FileReader = require('react-native/Libraries/Blob/FileReader').default;
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  globalThis.WebSocket = require('react-native/Libraries/WebSocket/WebSocket').default;
  Object.assign(globalThis, { self: globalThis, navigator: { product: 'ReactNative' } });
}
