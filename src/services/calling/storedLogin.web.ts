// ─── Calling: the line's login in a browser, which has no keychain ───────────

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppLine } from '#domain/api/calls';
import { userStorageKey } from '../userStorage';

export function storeLogin(userId: string, login: AppLine): Promise<void> {
  return AsyncStorage.setItem(userStorageKey(userId, 'line'), JSON.stringify(login));
}

export async function storedLogin(userId: string): Promise<AppLine | undefined> {
  const json = await AsyncStorage.getItem(userStorageKey(userId, 'line'));
  return json ? JSON.parse(json) : undefined;
}
