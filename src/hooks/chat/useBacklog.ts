// ─── Hook: what was unread when the conversation was opened ──────────────────

import { useState } from 'react';

import { unreadCountOf } from '#domain/chat/unread';
import type { Backlog } from '../../services/chat/threadStart';
import { useMembership } from './useMemberships';
import { useTally } from './useTally';

/** It follows the read mark, since the one stored on this device may be behind another device's. */
export function useBacklog(): Backlog | null {
  const tally = useTally();
  const membership = useMembership().row;
  const [until] = useState(() => Math.max(Date.now(), tally.newest?.sentAt ?? 0));
  return membership && { ...membership, until, count: unreadCountOf(tally, membership) };
}
