// ─── Screen: signed in, while the account is loading or missing ──────────────

import type { ReactNode } from 'react';

import { Pending } from '../../components/list/Pending';
import { Scroller } from '../../components/page/Scroller';
import { Sky } from '../../components/page/Sky';
import { EmergencyButton } from '../../components/session/EmergencyButton';
import { Button } from '../../components/ui/Button';
import { useLiveAccount } from '../../hooks/session/useLiveAccount';
import { useSignOut } from '../../hooks/session/useSignOut';

export function NoAccountScreen({ userId }: { userId: string }): ReactNode {
  const status = useLiveAccount(userId);
  const signOut = useSignOut();
  return (
    <Sky>
      <Scroller centred>
        <Pending
          status={status.isShutOut ? { ...status, failure: undefined } : status}
          empty={{
            icon: 'lock-closed-outline',
            title: 'This device has no access',
            hint: 'Sign out and in again. If that doesn’t help, ask your admin.',
          }}
        />
        <Button look="glass" label="Sign out" busy={signOut.busy} onPress={signOut.run} />
        <EmergencyButton />
      </Scroller>
    </Sky>
  );
}
