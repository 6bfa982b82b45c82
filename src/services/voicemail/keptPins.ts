// ─── Service: this user's box PINs, in the phone's keychain ──────────────────

import { keepSecret, readSecret } from '../keychain';

/** `setAt` tells whether another member or device has changed the PIN since. */
export interface KeptPin {
  pin: string;
  setAt: number;
}

interface Keyring {
  byBox: Record<string, KeptPin>;
}

export async function keptPins(userId: string): Promise<Keyring['byBox']> {
  return (await readSecret<Keyring>('voicemailPins', userId))?.byBox ?? {};
}

export async function keepPin(userId: string, boxId: string, kept: KeptPin): Promise<void> {
  const keyring: Keyring = { byBox: { ...(await keptPins(userId)), [boxId]: kept } };
  await keepSecret('voicemailPins', userId, keyring);
}
