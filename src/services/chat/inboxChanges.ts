// ─── Service: how unsent work shows in the conversation list ─────────────────

import { membershipId, membershipsOf, type Membership } from '#domain/model/chat';
import { createRow, patchRow, type PatchOptions, type RowChange } from '../data/rowChanges';
import type { ItemContext } from '../sendQueue/sender';
import type { Envelope } from './chat';

/** With what only this device knows, until the server has caught up. */
export interface LocalMembership extends Membership {
  /** In one line, the last thing written that is on its way, and the last that has failed. */
  queuedGist?: string;
  failedGist?: string;
  /** The conversation's title when that was written, and the time. */
  written?: { title: string; at: number };
  /** The user's last message, which the conversation's own preview does not show yet. */
  sent?: { gist: string; at: number };
  deletedIds?: string[];
}

type Address = Pick<Envelope, 'place' | 'userId'>;

export function patchMembership(
  { place, userId }: Address,
  fields: Partial<LocalMembership>,
  options?: PatchOptions<LocalMembership>,
): RowChange {
  const id = membershipId(place.conversationId, userId);
  return patchRow<LocalMembership>(membershipsOf(place.companyId), id, fields, options);
}

export function flagEntry(envelope: Envelope, gist: string, item: ItemContext): RowChange[] {
  const { place, userId, title } = envelope;
  const { companyId, conversationId } = place;
  const id = membershipId(conversationId, userId);
  const flag = item.failure ? { failedGist: gist } : { queuedGist: gist };
  return [
    // A chat begun offline has no membership, nor has a team that the user was removed from.
    createRow(membershipsOf(companyId), { id, userId, conversationId, muted: false, readAt: 0 }),
    patchMembership(envelope, { ...flag, written: { title, at: item.queuedAt } }),
  ];
}
