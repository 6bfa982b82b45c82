// ─── Push: alerts and wake-ups in gorush's form ──────────────────────────────

import { getUnixTime } from 'date-fns/getUnixTime';

import { callUuid } from '#domain/callUuid';
import { ALERT_CHANNEL, type Alert, type PushRegistration, type WakeUp } from '#domain/push';
import { settings } from '../core/settings';

export interface GorushNotification {
  /** Always one, because the reply masks tokens and can be matched only by `notif_id`. */
  tokens: [string];
  platform: typeof IOS | typeof ANDROID;
  priority: 'high';
  /** expo-notifications hands an app whatever is under `body`. */
  data: { body: Pick<Alert, 'target'> } | (WakeUp & { uuid?: string });
  notif_id?: string;
  title?: string;
  message?: string;
  sound?: string;
  /** iOS only: on Android it would broadcast to a topic of that name. */
  topic?: string;
  push_type?: 'alert' | 'voip';
  collapse_id?: string;
  expiration?: number;
  android?: { priority: 'high'; ttl?: string; notification?: Record<string, string> };
}

const IOS = 1;
const ANDROID = 2;

/** A wake-up that arrives after the caller has gone would ring for nobody. */
const WAKE_UP_LIFE_SEC = 10;

/** Both gateways refuse a payload over 4 KB. */
const LONGEST_TEXT = 180;

function shortened(text: string): string {
  const characters = [...text];
  return characters.length > LONGEST_TEXT ? `${characters.slice(0, LONGEST_TEXT).join('')}…` : text;
}

/** A second alert with the same `deliveryId` replaces the first on the phone. */
export function alertNotification(
  { platform, token }: PushRegistration,
  { title, body, target }: Alert,
  deliveryId: string,
): GorushNotification {
  const common = {
    tokens: [token] as [string],
    priority: 'high' as const,
    title: shortened(title),
    message: shortened(body),
    sound: 'default',
    data: { body: { target } },
  };
  if (platform === 'android') {
    const notification = { tag: deliveryId, channel_id: ALERT_CHANNEL };
    return { ...common, platform: ANDROID, android: { priority: 'high', notification } };
  }
  const topic = settings().IOS_BUNDLE_ID;
  return { ...common, platform: IOS, topic, push_type: 'alert', collapse_id: deliveryId };
}

/** Undefined for an iPhone that has given no PushKit token. */
export function wakeUpNotification(
  { platform, token, voipToken }: PushRegistration,
  wakeUp: WakeUp,
): GorushNotification | undefined {
  const common = { priority: 'high' as const, data: wakeUp };
  if (platform === 'android') {
    const android = { priority: 'high' as const, ttl: `${WAKE_UP_LIFE_SEC}s` };
    return { ...common, tokens: [token], platform: ANDROID, android };
  }
  if (!voipToken) return undefined;
  return {
    ...common,
    tokens: [voipToken],
    // Native code reports the call to CallKit under this id, before JavaScript has started.
    data: { ...wakeUp, uuid: callUuid(wakeUp.callId) },
    platform: IOS,
    topic: `${settings().IOS_BUNDLE_ID}.voip`,
    push_type: 'voip',
    expiration: getUnixTime(Date.now()) + WAKE_UP_LIFE_SEC,
  };
}
