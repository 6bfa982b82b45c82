// ─── Service: how unsent work shows in the conversation list ─────────────────

import { partnerIn } from '#domain/chat/conversations';
import { inboxEntryId, inboxOf, type InboxEntry } from '#domain/model/chat';
import type { Filter } from '#domain/collection';
import { waitForRow } from '../data/catchingUp';
import { createRow, patchRow, type RowChange } from '../data/rowChanges';
import type { ItemContext } from '../sendQueue/sender';
import type { Envelope } from './chat';

export interface ShownEntry extends InboxEntry {
  /** In one line, the last thing written that is on its way, and the last that has failed. */
  queuedGist?: string;
  failedGist?: string;
}

type Address = Pick<Envelope, 'place' | 'userId'>;

function entryIdOf({ place, userId }: Address): string {
  return inboxEntryId(place.conversationId, userId);
}

export function patchEntry(
  address: Address,
  fields: Partial<ShownEntry>,
  ...onlyIf: Filter<ShownEntry>[]
): RowChange {
  const inbox = inboxOf(address.place.companyId);
  return patchRow<ShownEntry>(inbox, entryIdOf(address), fields, { onlyIf });
}

export function flagEntry(envelope: Envelope, gist: string, item: ItemContext): RowChange[] {
  const { place, userId, title } = envelope;
  const { companyId, conversationId } = place;
  return [
    // A chat begun offline has no entry, nor has a team that the user was removed from.
    createRow(inboxOf(companyId), {
      id: entryIdOf(envelope),
      userId,
      conversationId,
      kind: partnerIn(conversationId, userId) ? 'direct' : 'team',
      title,
      muted: false,
      unreadCount: 0,
      preview: null,
      activeAt: item.queuedAt,
    }),
    patchEntry(envelope, item.failure ? { failedGist: gist } : { queuedGist: gist }),
  ];
}

/** A trigger writes the entry, some time after the message or the mark that causes it. */
export function waitForEntry(
  address: Address,
  isUpToDate: (entry: InboxEntry) => boolean,
  signal: AbortSignal,
): Promise<unknown> {
  const inbox = inboxOf(address.place.companyId);
  return waitForRow(inbox, entryIdOf(address), (entry) => !entry || isUpToDate(entry), signal);
}
