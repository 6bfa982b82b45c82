// ─── Screen: signed in, with no extension yet ────────────────────────────────

import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Doorway } from '../../components/session/Doorway';
import { Button } from '../../components/ui/Button';
import { useAccount } from '../../context/AccountContext';
import { useSignOut } from '../../hooks/session/useSignOut';

export function AwaitingExtensionScreen(): ReactNode {
  const { user, company } = useAccount();
  const openLink = useLinkTo();
  const signOut = useSignOut();
  const signOutButton = (
    <Button look="glass" label="Sign out" busy={signOut.busy} onPress={signOut.run} />
  );

  if (user.role === 'admin') {
    return (
      <Doorway
        title={`Set up ${company.name}`}
        hint="You have no extension yet. In Admin you can give yourself one, and invite your team."
      >
        <Button icon="business-outline" label="Open Admin" onPress={() => openLink('/admin')} />
        {signOutButton}
      </Doorway>
    );
  }
  return (
    <Doorway
      title="Ask your admin to assign an extension"
      hint={`You’re signed in to ${company.name} as ${user.email}. Your phone opens here as soon as you have one.`}
    >
      {signOutButton}
    </Doorway>
  );
}
