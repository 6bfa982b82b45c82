// ─── Admin: ending all of a person's sign-ins ────────────────────────────────

import type { ReactNode } from 'react';

import type { User } from '#domain/model/user';
import { useAction } from '../../../hooks/data/useAction';
import { perform } from '../../../services/server';
import { askUser } from '../../../stores/questionStore';
import { showDone } from '../../../stores/toastStore';
import { Button } from '../../ui/Button';

function consequencesFor({ mobileNumber }: User): string {
  const sentences = [
    'Their apps hang up, stop ringing and show nothing until they sign in again.',
    mobileNumber &&
      'Their verified mobile number is removed, and their rules that forward to it ring the app instead.',
    'Their password and desk phone stay as they are.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function SignOutEverywhereButton({ user }: { user: User }): ReactNode {
  const signOut = useAction(async () => {
    const agreed = await askUser({
      title: `Sign ${user.displayName} out everywhere?`,
      detail: consequencesFor(user),
      confirmLabel: 'Sign them out',
      destructive: true,
    });
    if (!agreed) return;
    await perform('signOutEverywhere', { userId: user.id });
    showDone('Signed out everywhere');
  });

  return (
    <Button
      look="glass"
      icon="log-out-outline"
      label="Sign out everywhere"
      busy={signOut.busy}
      onPress={signOut.run}
    />
  );
}
