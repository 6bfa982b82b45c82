// ─── Guests: what this browser knows a guest by ──────────────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { GuestPass } from '#domain/api/guests';
import { secretIn } from '#domain/meetings/guestLink';

const BROWSER_KEY = 'guestKey';
const NAME_KEY = 'guestName';

export async function guestPass(): Promise<GuestPass> {
  const browserKey = (await AsyncStorage.getItem(BROWSER_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(BROWSER_KEY, browserKey);
  return { secret: secretIn(location.hash) ?? '', browserKey };
}

export async function lastGuestName(): Promise<string> {
  return (await AsyncStorage.getItem(NAME_KEY)) ?? '';
}

export function rememberGuestName(name: string): Promise<void> {
  return AsyncStorage.setItem(NAME_KEY, name);
}
