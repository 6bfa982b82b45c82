// ─── Component: says when later messages than those shown exist ──────────────

import type { ReactNode } from 'react';

import { useMembership } from '../../../hooks/chat/useMemberships';
import { useTally } from '../../../hooks/chat/useTally';
import { useThread } from '../../../hooks/chat/useThread';
import { useIsConnected } from '../../../stores/networkStore';
import { Button } from '../../ui/Button';
import { Gutters } from '../../ui/Gutters';
import { Notice } from '../../ui/Notice';

export function LaterMessagesButton(): ReactNode {
  const { loadLater } = useThread();
  const online = useIsConnected();
  return online && loadLater && <Button look="link" label="Later messages" onPress={loadLater} />;
}

/** The conversation list hears of a message that the device has not stored. */
export function MissingMessagesNotice(): ReactNode {
  const { rows } = useThread();
  const { newest } = useTally();
  const online = useIsConnected();
  const deletedIds = useMembership().row?.deletedIds ?? [];
  if (online || !newest || deletedIds.includes(newest.id)) return null;

  const isComplete = rows.some(
    ({ id, sentAt, onlyHere }) => id === newest.id || (!onlyHere && sentAt >= newest.sentAt),
  );
  if (isComplete) return null;
  return (
    <Gutters below>
      <Notice
        icon="cloud-offline-outline"
        text="Newer messages aren’t on this device yet. They will load when you’re back online."
      />
    </Gutters>
  );
}
