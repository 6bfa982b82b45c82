// ─── Store: who is signed in ─────────────────────────────────────────────────

import { create } from 'zustand';

import type { Company } from '#domain/model/company';
import type { Extension } from '#domain/model/extension';
import type { SignOutCause } from '#domain/model/signIn';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';

export interface Account {
  user: User;
  company: Company;
  extension: Extension | null;
}

/** `revoked` is Firebase's doing, and it does not say why. */
export type SignOutReason = SignOutCause | 'removed' | 'revoked';

interface SessionState {
  phase: 'starting' | 'signedOut' | 'signedIn';
  userId: string | null;
  account: Account | null;
  /** Why the last user was signed out, unless they asked for it. */
  signOutReason: SignOutReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  phase: 'starting',
  userId: null,
  account: null,
  signOutReason: null,
}));

/** For services. Components use `useAccount`. */
export function currentAccount(): Account {
  const { account } = useSessionStore.getState();
  if (!account) throw new Refusal('unauthenticated', 'Sign in to continue.');
  return account;
}
