// ─── Calling: the line's login, in the phone's keychain ──────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppLine } from '#domain/api/calls';
import { keepSecret, readSecret } from '../keychain';
import { userStorageKey } from '../userStorage';

export function storeLogin(userId: string, login: AppLine): Promise<void> {
  return keepSecret('sipLogin', userId, login);
}

/** Before 0.2.0 it was kept in ordinary storage. */
async function moveToKeychain(userId: string): Promise<void> {
  const key = userStorageKey(userId, 'line');
  const json = await AsyncStorage.getItem(key);
  if (!json) return;
  await storeLogin(userId, JSON.parse(json));
  await AsyncStorage.removeItem(key);
}

export async function storedLogin(userId: string): Promise<AppLine | undefined> {
  await moveToKeychain(userId);
  return readSecret<AppLine>('sipLogin', userId);
}
