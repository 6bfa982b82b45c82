// ─── Test: the PushService on an iPhone, against stand-ins for the native modules ───

import * as Notifications from 'expo-notifications';
import VoipPush from 'react-native-voip-push-notification';

import { useSessionStore } from '#src/stores/sessionStore';
import { devicePushService } from '../devicePushService';

jest.useFakeTimers();
jest.mock('expo-task-manager', () => ({}));
jest.mock('react-native-voip-push-notification', () => ({
  RNVoipPushRemoteNotificationsRegisteredEvent: 'registered',
  addEventListener: jest.fn(),
  registerVoipToken: jest.fn(),
}));
jest.mock('expo-notifications', () => {
  const content = {
    title: 'New fax',
    body: null,
    data: { target: { opens: 'fax', faxId: 'one' } },
  };
  return {
    AndroidImportance: {},
    addNotificationReceivedListener: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    getLastNotificationResponse: () => ({ notification: { request: { content } } }),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: false }),
    requestPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: async () => ({ data: 'apns-token' }),
  };
});

const WAKE_UP = { callId: '1700000000.1', callerNumber: '+441134960482', callerName: 'Pennine' };

function fromPushKit(event: string, payload: unknown) {
  const { calls } = jest.mocked(VoipPush.addEventListener).mock;
  calls.find(([name]) => name === event)![1](payload as never);
}

test('a handler hears of the tap that launched the app, and not of a push it cannot open', () => {
  const handler = jest.fn();
  devicePushService.onReceive(handler);
  const [[receive]] = jest.mocked(Notifications.addNotificationReceivedListener).mock.calls;
  receive({ request: { content: { data: { target: { opens: 'elsewhere' } } } } } as never);

  const alert = { title: 'New fax', body: '', target: { opens: 'fax', faxId: 'one' } };
  expect(handler.mock.calls).toEqual([[{ kind: 'alert', tapped: true, alert }]]);
});

test('calls work with alerts denied, and what PushKit said before launch is not lost', async () => {
  const handler = jest.fn();
  devicePushService.onReceive(handler);
  fromPushKit('didLoadWithEvents', [
    { name: 'registered', data: 'voip-token' },
    { name: 'received', data: { ...WAKE_UP, aps: {} } },
  ]);

  expect(handler).toHaveBeenLastCalledWith({ kind: 'wakeUp', wakeUp: WAKE_UP });
  expect(await devicePushService.register()).toEqual({
    platform: 'ios',
    token: 'apns-token',
    voipToken: 'voip-token',
  });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('alerts stay in the tray until their user signs out', () => {
  useSessionStore.setState({ phase: 'signedIn' });
  expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
  useSessionStore.setState({ phase: 'signedOut' });
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
