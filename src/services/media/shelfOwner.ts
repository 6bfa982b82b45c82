// ─── Service: whose files the shelf holds ────────────────────────────────────

import { Refusal } from '#domain/refusal';
import { appServices } from '../../config/appServices';

/** Asks Auth itself, because the send queue starts before the session is published. */
export function shelfOwner(): string {
  const user = appServices().backend.auth.currentUser;
  if (!user) throw new Refusal('unauthenticated', 'Sign in to continue.');
  return user.uid;
}
