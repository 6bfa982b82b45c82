// ─── Admin: a person in the list ─────────────────────────────────────────────

import type { ReactNode } from 'react';

import type { User } from '#domain/model/user';
import { useInvitationState } from '../../../hooks/admin/useInvitationState';
import { useExtension } from '../../../hooks/directory/useExtension';
import { LinkRow } from '../../ui/LinkRow';
import { Monogram } from '../../ui/Monogram';
import { Words } from '../../ui/Words';

export function PersonRow({ user, onPress }: { user: User; onPress(): void }): ReactNode {
  const extension = useExtension(user.extensionId).row;
  const invitation = useInvitationState(user);
  const facts = [
    user.extensionId ? `Ext. ${extension?.number ?? '…'}` : 'No extension',
    user.role === 'admin' && 'Admin',
    invitation === 'unsent'
      ? 'Invitation not sent'
      : invitation !== 'accepted' && 'Invitation pending',
  ];
  const needsAttention = !user.extensionId || user.invitedAt !== null;

  return (
    <LinkRow
      title={user.displayName}
      leading={<Monogram name={user.displayName} />}
      detail={
        <>
          <Words kind="hint" tone="quiet" numberOfLines={1}>
            {user.email}
          </Words>
          <Words kind="label" tone={needsAttention ? 'warning' : 'accent'}>
            {facts.filter(Boolean).join(' · ')}
          </Words>
        </>
      }
      opens={user.id}
      onPress={onPress}
    />
  );
}
