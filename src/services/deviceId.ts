// ─── Service: this installation's random id ──────────────────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const KEY = 'deviceId';

let loading: Promise<string> | undefined;

async function load(): Promise<string> {
  const id = (await AsyncStorage.getItem(KEY)) ?? randomUUID();
  await AsyncStorage.setItem(KEY, id);
  return id;
}

/** Names both its SIP account and its push registration. */
export function deviceId(): Promise<string> {
  loading ??= load();
  return loading;
}
