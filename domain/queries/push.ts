// ─── Queries: push registrations and muted kinds ─────────────────────────────

import type { Identified, Query } from '../collection';
import { extensionsOf } from '../model/extension';
import { USERS, type User } from '../model/user';
import { pushRegistrationsOf, type AlertKind, type PushRegistration } from '../push';
import type { AwayExtension } from './directory';

type MutingUser = Identified & { 'preferences.mutedNotifications'?: never };
type QuietUser = User & { 'preferences.quietHours.on'?: never };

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

export function usersWhoMuted(kind: AlertKind, userIds: string[]): Query<MutingUser> {
  return {
    from: { path: USERS.path },
    where: [
      ['id', 'in', userIds],
      ['preferences.mutedNotifications', 'array-contains', kind],
    ],
  };
}

export function usersWithQuietHours(userIds: string[]): Query<QuietUser> {
  return {
    from: USERS,
    where: [
      ['id', 'in', userIds],
      ['preferences.quietHours.on', '==', true],
    ],
  };
}

export function extensionsAwayAt(now: number, userIds: string[]): Query<AwayExtension> {
  return {
    from: extensionsOf('any'),
    everywhere: true,
    where: [
      ['userId', 'in', userIds],
      ['away.until', '>', now],
    ],
  };
}
