// ─── Queries: push registrations and deliveries ──────────────────────────────

import type { Query } from '../collection';
import {
  PUSH_DELIVERIES,
  pushRegistrationsOf,
  type PushDelivery,
  type PushRegistration,
} from '../push';

const EVERY_REGISTRATION = { from: pushRegistrationsOf('any'), everywhere: true } as const;

export function registrationsOfUser(userId: string): Query<PushRegistration> {
  return { from: pushRegistrationsOf(userId), orderBy: [['refreshedAt', 'desc']] };
}

export function registrationsWithToken(token: string): Query<PushRegistration> {
  return { ...EVERY_REGISTRATION, where: [['token', '==', token]] };
}

export function deliveriesDue(now: number): Query<PushDelivery> {
  return { from: PUSH_DELIVERIES, where: [['retryAt', '<=', now]] };
}

export function deliveriesMadeBefore(instant: number): Query<PushDelivery> {
  return { from: PUSH_DELIVERIES, where: [['createdAt', '<', instant]] };
}
