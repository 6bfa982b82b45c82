// ─── Service: what the device stores for one user ────────────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'user:';

/** Anything stored under such a key is wiped at sign-out, and before another user signs in. */
export function userStorageKey(userId: string, name: string): string {
  return `${PREFIX}${userId}:${name}`;
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** By the rest of their keys. A damaged entry is left out, so that it cannot hold up the others. */
export async function storedUnder<Value>(prefix: string): Promise<Record<string, Value>> {
  const stored = await AsyncStorage.multiGet(await keysUnder(prefix));
  const entries = stored.flatMap(([key, json]): [string, Value][] => {
    try {
      return [[key.slice(prefix.length), JSON.parse(json ?? '')]];
    } catch {
      return [];
    }
  });
  return Object.fromEntries(entries);
}

export async function wipeUnder(prefix: string, spared?: string): Promise<void> {
  const wiped = (await keysUnder(prefix)).filter((key) => !(spared && key.startsWith(spared)));
  await Promise.all(wiped.map((key) => AsyncStorage.removeItem(key)));
}

export function wipeUserStorage({ except }: { except?: string } = {}): Promise<void> {
  return wipeUnder(PREFIX, except && userStorageKey(except, ''));
}
