// ─── Release: the pushes that wake a sleeping app for a call ─────────────────

import { registerTaskAsync, type NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import VoipPush from 'react-native-voip-push-notification';

import type { WakeUp } from '#domain/push';
import { wakeUpSchema } from '#domain/schemas/push';
import { nextPublication } from '#src/services/calling/phone';
import { isOnCall, useCallStore } from '#src/stores/callStore';

interface WakeUpSource {
  /** PushKit's token on iOS; null on Android, whose calls use the ordinary token. */
  voipToken(): Promise<string | null>;
}

type Receive = (payload: unknown) => void;

const WAKE_UP_TASK = 'wake-up';

const TOKEN_WAIT_MS = 5000;

function after(ms: number): Promise<null> {
  return new Promise((resolve) => setTimeout(() => resolve(null), ms));
}

/** A call that has just gone still counts: its INVITE may yet come, and must be turned down. */
function hasCalls(): boolean {
  return isOnCall() || useCallStore.getState().departed.length > 0;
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
    if ('data' in message) receive(message.data);
    // In an app that has no window, all JavaScript is shut down 2 s after this task ends.
    while (hasCalls()) await nextPublication();
  });
  return { voipToken: () => registerTaskAsync(WAKE_UP_TASK) };
}

/** Must run while the bundle loads, since a push may be why the app was started. */
export function listenForWakeUps(onWakeUp: (wakeUp: WakeUp) => void): WakeUpSource {
  function receive(payload: unknown): void {
    const { success, data } = wakeUpSchema.safeParse(payload);
    if (success) onWakeUp(data);
  }
  return Platform.OS === 'ios' ? listenToPushKit(receive) : listenToDataMessages(receive);
}
