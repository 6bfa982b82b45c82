// ─── Service: changing the user's own preferences ────────────────────────────

import { USERS, type Preferences, type User } from '#domain/model/user';
import { currentAccount } from '../../stores/sessionStore';
import type { QueuedItem } from '../sendQueue/queuedItem';
import { enqueue } from '../sendQueue/sendQueue';

export function changePreferences(changes: Partial<Preferences>): Promise<void> {
  const userId = currentAccount().user.id;
  return enqueue('preferences', { userId, changes }, { lane: USERS.path });
}

/** The user as they will be once the send queue has emptied. */
export function withQueuedPreferences(user: User, queued: QueuedItem<'preferences'>[]): User {
  if (queued.length === 0) return user;
  const changes = queued.map((item) => item.payload.changes);
  return { ...user, preferences: Object.assign({}, user.preferences, ...changes) };
}
