// ─── Service: one user's secrets, in the phone's keychain ────────────────────

import * as SecureStore from 'expo-secure-store';

/** A keychain cannot be listed, so everything that is kept there is named here. */
const KEYS = ['voicemailPins', 'sipLogin'] as const;

type Key = (typeof KEYS)[number];
type Owned<Secret> = Secret & { userId: string };

/** A call wakes the app while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function read<Secret>(key: Key): Promise<Owned<Secret> | undefined> {
  if (!(await SecureStore.isAvailableAsync())) return undefined;
  // The server has the original of each, so a keychain that cannot be read must not stop a sign-in.
  const json = await SecureStore.getItemAsync(key, OPTIONS).catch(() => null);
  return json ? JSON.parse(json) : undefined;
}

export async function readSecret<Secret>(key: Key, userId: string): Promise<Secret | undefined> {
  const secret = await read<Secret>(key);
  return secret?.userId === userId ? secret : undefined;
}

/** A browser has no keychain, and keeps nothing. */
export async function keepSecret(key: Key, userId: string, secret: object): Promise<void> {
  if (!(await SecureStore.isAvailableAsync())) return;
  await SecureStore.setItemAsync(key, JSON.stringify({ ...secret, userId }), OPTIONS);
}

export async function wipeKeychain(exceptUserId?: string): Promise<void> {
  async function wipe(key: Key): Promise<void> {
    const secret = await read<object>(key);
    if (secret && secret.userId !== exceptUserId) await SecureStore.deleteItemAsync(key, OPTIONS);
  }
  await Promise.all(KEYS.map(wipe));
}
