// ─── Release: the pushes that wake a sleeping app for a call ─────────────────

import { registerTaskAsync, type NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import VoipPush from 'react-native-voip-push-notification';

import type { WakeUp } from '#domain/push';
import { wakeUpSchema } from '#domain/schemas/push';

interface WakeUpSource {
  /** PushKit's token on iOS; null on Android, whose calls use the ordinary token. */
  voipToken(): Promise<string | null>;
}

type Receive = (payload: unknown) => boolean;

const WAKE_UP_TASK = 'wake-up';

/** Android may stop a headless app when its task ends, so the task outlasts the wait to be rung. */
const STAY_AWAKE_MS = 15_000;
const TOKEN_WAIT_MS = 5000;

function after(ms: number): Promise<null> {
  return new Promise((resolve) => setTimeout(() => resolve(null), ms));
}

function listenToPushKit(receive: Receive): WakeUpSource {
  const token = new Promise<string>((resolve) => {
    // What arrived before JavaScript had started is handed to the first listener, so this goes first.
    VoipPush.addEventListener('didLoadWithEvents', (events) => {
      for (const event of events) {
        if (event.name === VoipPush.RNVoipPushRemoteNotificationsRegisteredEvent)
          resolve(event.data);
        else receive(event.data);
      }
    });
    VoipPush.addEventListener('register', resolve);
    VoipPush.addEventListener('notification', receive);
    VoipPush.registerVoipToken();
  });
  return { voipToken: () => Promise.race([token, after(TOKEN_WAIT_MS)]) };
}

function listenToDataMessages(receive: Receive): WakeUpSource {
  defineTask<NotificationTaskPayload>(WAKE_UP_TASK, async ({ data: message }) => {
    if ('data' in message && receive(message.data)) await after(STAY_AWAKE_MS);
  });
  return { voipToken: () => registerTaskAsync(WAKE_UP_TASK) };
}

/** Must run while the bundle loads, since a push may be why the app was started. */
export function listenForWakeUps(onWakeUp: (wakeUp: WakeUp) => void): WakeUpSource {
  function receive(payload: unknown): boolean {
    const { success, data } = wakeUpSchema.safeParse(payload);
    if (success) onWakeUp(data);
    return success;
  }
  return Platform.OS === 'ios' ? listenToPushKit(receive) : listenToDataMessages(receive);
}
