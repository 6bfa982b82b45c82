// ─── Context: the signed-in account ──────────────────────────────────────────

import { createContext, use } from 'react';

import type { Account } from '../stores/sessionStore';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount needs a signed-in user.');
  return account;
}
