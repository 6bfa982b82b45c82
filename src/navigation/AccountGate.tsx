// ─── Navigation: loads the account, then shows the app ───────────────────────

import { useEffect, useLayoutEffect, type ReactNode } from 'react';

import { AccountContext } from '../context/AccountContext';
import { useLiveAccount } from '../hooks/session/useLiveAccount';
import { useSignInCheck } from '../hooks/session/useSignInCheck';
import { NoAccountScreen } from '../screens/session/NoAccountScreen';
import { enqueue } from '../services/sendQueue/sendQueue';
import { useSessionStore } from '../stores/sessionStore';
import { showFailure } from '../stores/toastStore';
import { SignedInNavigator } from './SignedInNavigator';

export function AccountGate({ userId }: { userId: string }): ReactNode {
  const { account, isShutOut } = useLiveAccount(userId);
  useSignInCheck(isShutOut);
  const invited = Boolean(account?.user.invitedAt);

  useLayoutEffect(() => {
    useSessionStore.setState({ account });
  }, [account]);

  useEffect(() => {
    if (!invited) return;
    enqueue('operation', { name: 'acceptInvitation', input: {} }, { lane: 'account' }).catch(
      showFailure,
    );
  }, [invited]);

  if (!account) return <NoAccountScreen userId={userId} />;
  return (
    <AccountContext value={account}>
      <SignedInNavigator isAdmin={account.user.role === 'admin'} />
    </AccountContext>
  );
}
