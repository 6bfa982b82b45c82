// ─── Queries: push registrations and muted kinds ─────────────────────────────

import type { Identified, Query } from '../collection';
import { USERS, type NotificationKind } from '../model/user';
import { pushRegistrationsOf, type PushRegistration } from '../push';

type MutingUser = Identified & { 'preferences.mutedNotifications'?: never };

const EVERY_REGISTRATION = { from: pushRegistrationsOf('any'), everywhere: true } as const;

export function registrationsOfUser(userId: string): Query<PushRegistration> {
  return { from: pushRegistrationsOf(userId), orderBy: [['refreshedAt', 'desc']] };
}

export function registrationsWithToken(token: string): Query<PushRegistration> {
  return { ...EVERY_REGISTRATION, where: [['token', '==', token]] };
}

export function registrationsOfUsers(userIds: string[]): Query<PushRegistration> {
  return { ...EVERY_REGISTRATION, where: [['userId', 'in', userIds]] };
}

export function usersWhoMuted(kind: NotificationKind, userIds: string[]): Query<MutingUser> {
  return {
    from: { path: USERS.path },
    where: [
      ['id', 'in', userIds],
      ['preferences.mutedNotifications', 'array-contains', kind],
    ],
  };
}
