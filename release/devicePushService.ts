// ─── Release: the PushService, on APNs and FCM device tokens ─────────────────

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ALERT_CHANNEL } from '#domain/push';
import { pushTargetSchema } from '#domain/schemas/push';
import { permissionIn } from '#src/services/permissions/permission';
import { newPushHub } from '#src/services/push/pushHub';
import type { PushService, ReceivedPush } from '#src/services/push/pushService';
import { useSessionStore } from '#src/stores/sessionStore';
import { listenForWakeUps } from './wakeUps';

const hub = newPushHub();
const wakeUps = listenForWakeUps((wakeUp) => hub.fire({ kind: 'wakeUp', wakeUp }));

function deliver(
  { request }: Notifications.Notification,
  tapped: boolean,
  handler: (push: ReceivedPush) => void,
): void {
  const { title, body, data } = request.content;
  const target = pushTargetSchema.safeParse(data?.target).data;
  if (!target) return;
  handler({ kind: 'alert', alert: { title: title ?? '', body: body ?? '', target }, tapped });
}

// With no notification handler set, the system shows nothing in the foreground: the app's toast does.
Notifications.addNotificationReceivedListener((notification) =>
  deliver(notification, false, hub.fire),
);
Notifications.addNotificationResponseReceivedListener(({ notification }) =>
  deliver(notification, true, hub.fire),
);

const launchTap = Notifications.getLastNotificationResponse();
Notifications.clearLastNotificationResponse();

// Alerts hold names and messages, which the phone's next user must not find in its tray.
useSessionStore.subscribe(({ phase }) => {
  if (phase === 'signedOut') void Notifications.dismissAllNotificationsAsync();
});

async function ensureAlertChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
    name: 'Messages and missed calls',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const devicePushService: PushService = {
  async register() {
    await ensureAlertChannel();
    // Calls must ring even where alerts are denied, so the tokens are wanted either way.
    const [{ data: token }, voipToken] = await Promise.all([
      Notifications.getDevicePushTokenAsync(),
      wakeUps.voipToken(),
    ]);
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token, voipToken };
  },

  /** Handlers are added at launch, and each is told of the tap that caused it. */
  onReceive(handler) {
    if (launchTap) deliver(launchTap.notification, true, handler);
    return hub.onReceive(handler);
  },

  async getPermission() {
    return permissionIn(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android asks only once there is a channel.
    await ensureAlertChannel();
    await Notifications.requestPermissionsAsync();
  },
};
