// ─── Service: this user's box PINs, in the phone's keychain ──────────────────

import * as SecureStore from 'expo-secure-store';

/** `setAt` tells whether another member or device has changed the PIN since. */
export interface KeptPin {
  pin: string;
  setAt: number;
}

interface Keyring {
  userId: string;
  byBox: Record<string, KeptPin>;
}

const KEY = 'voicemailPins';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A browser has no keychain, so there a PIN is never kept. */
async function readKeyring(): Promise<Keyring | null> {
  if (!(await SecureStore.isAvailableAsync())) return null;
  // A keychain that cannot be read costs only the reminder, and must not stop a sign-in.
  const json = await SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null);
  return json ? JSON.parse(json) : null;
}

export async function keptPins(userId: string): Promise<Keyring['byBox']> {
  const keyring = await readKeyring();
  return keyring?.userId === userId ? keyring.byBox : {};
}

export async function keepPin(userId: string, boxId: string, kept: KeptPin): Promise<void> {
  if (!(await SecureStore.isAvailableAsync())) return;
  const keyring: Keyring = { userId, byBox: { ...(await keptPins(userId)), [boxId]: kept } };
  await SecureStore.setItemAsync(KEY, JSON.stringify(keyring), OPTIONS);
}

export async function wipeKeptPins(exceptUserId?: string): Promise<void> {
  const keyring = await readKeyring();
  if (keyring && keyring.userId !== exceptUserId) await SecureStore.deleteItemAsync(KEY, OPTIONS);
}
