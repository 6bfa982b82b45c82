// ─── Service: what the device stores for one user ────────────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'user:';

/** Anything stored under such a key is wiped at sign-out, and before another user signs in. */
export function userStorageKey(userId: string, name: string): string {
  return `${PREFIX}${userId}:${name}`;
}

export async function wipeUserStorage({ except }: { except?: string } = {}): Promise<void> {
  const spared = except && userStorageKey(except, '');
  const keys = await AsyncStorage.getAllKeys();
  const wiped = keys.filter((key) => key.startsWith(PREFIX) && !(spared && key.startsWith(spared)));
  await Promise.all(wiped.map((key) => AsyncStorage.removeItem(key)));
}
