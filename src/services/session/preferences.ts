// ─── Service: changing the user's own preferences ────────────────────────────

import { USERS, type NotificationKind, type Preferences } from '#domain/model/user';
import { currentAccount } from '../../stores/sessionStore';
import type { Receipt } from '../sendQueue/receipts';
import { enqueue } from '../sendQueue/sendQueue';

type ListName = 'blockedNumbers' | 'mutedNotifications';

export function changePreferences(changes: Partial<Omit<Preferences, ListName>>): Promise<void> {
  const userId = currentAccount().user.id;
  return enqueue('preferences', { userId, changes }, { lane: USERS.path });
}

function editList(
  name: ListName,
  entry: { value: string; included: boolean },
  receipt?: Receipt,
): Promise<void> {
  const edit = { ...entry, userId: currentAccount().user.id, field: `preferences.${name}` };
  return enqueue('preferenceList', edit, { lane: USERS.path, receipt });
}

export function blockingReceipt(blocked: boolean): Receipt {
  const verb = blocked ? 'blocked' : 'unblocked';
  return { done: `Number ${verb}`, waiting: `Not ${verb} yet` };
}

export function setBlocked(number: string, blocked: boolean, receipt?: Receipt): Promise<void> {
  return editList('blockedNumbers', { value: number, included: blocked }, receipt);
}

export function setNotificationMuted(kind: NotificationKind, muted: boolean): Promise<void> {
  return editList('mutedNotifications', { value: kind, included: muted });
}
