// ─── Admin: who is being edited, and where their invitation stands ───────────

import type { ReactNode } from 'react';

import type { User } from '#domain/model/user';
import { useInvitationState, type InvitationState } from '../../../hooks/admin/useInvitationState';
import { useAction } from '../../../hooks/data/useAction';
import { perform } from '../../../services/server';
import { showDone } from '../../../stores/toastStore';
import { momentText } from '../../../utils/timeText';
import { Monogram } from '../../ui/Monogram';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Pane } from '../../ui/Pane';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

function invitationText(state: InvitationState, invitedAt: number): string {
  if (state === 'unsent') return 'Invitation not sent\nThe e-mail hasn’t gone yet.';
  const lastSent = state === 'sent' ? `\nLast sent: ${momentText(invitedAt)}` : '';
  return `Invitation pending${lastSent}`;
}

export function PersonCard({ user }: { user: User }): ReactNode {
  const invitation = useInvitationState(user);
  const resend = useAction(async () => {
    await perform('resendInvitation', { userId: user.id });
    showDone('Invitation sent');
  });

  return (
    <Pane>
      <Stack across>
        <Monogram name={user.displayName} size={54} />
        <Stack grow gap="hair">
          <Words kind="bar">{user.displayName}</Words>
          <Words kind="hint" tone="quiet" selectable>
            {user.email}
          </Words>
        </Stack>
      </Stack>
      {user.invitedAt !== null && (
        <>
          <Notice
            tone="warning"
            icon="time-outline"
            text={invitationText(invitation, user.invitedAt)}
          />
          <Button
            look="glass"
            icon="mail-outline"
            label={invitation === 'unsent' ? 'Send it now' : 'Send it again'}
            busy={resend.busy}
            onPress={resend.run}
          />
        </>
      )}
    </Pane>
  );
}
