// ─── Migration: messages get numbers, in place of a count per member ─────────

import { FieldValue } from 'firebase-admin/firestore';

import type { Collection } from '#domain/collection';
import {
  conversationsOf,
  membershipId,
  membershipsOf,
  placeOf,
  type Conversation,
  type Membership,
} from '#domain/model/chat';
import { updateTally } from '../chat/tally';
import { resumePages } from '../core/bookmarks';
import { findRow, refTo, rowOf } from '../core/database';
import { updateEach } from './rows';

/** What the first release kept for each member, and the conversation now holds once. */
const COPIED_FIELDS = [
  'kind',
  'title',
  'preview',
  'unreadCount',
  'activeAt',
  'joinedAt',
  'countedAt',
];

function oldMembershipsOf(companyId: string): Collection<Membership & { activeAt?: number }> {
  return membershipsOf(companyId);
}

/** Numbering notes which messages each member wrote or had read, so their counts carry over. */
async function numberConversation(conversation: Conversation): Promise<void> {
  const {
    id,
    companyId,
    memberIds: [memberId],
  } = conversation;
  if (!memberId) return;
  if (conversation.activeAt === undefined) {
    const member = await findRow(oldMembershipsOf(companyId), membershipId(id, memberId));
    await refTo(conversationsOf(companyId), id).update({
      activeAt: member?.activeAt ?? Date.now(),
    });
  }
  await updateTally(placeOf(conversation));
}

export async function numberMessages(companyId: string, task: string): Promise<void> {
  for await (const page of resumePages(task, { from: conversationsOf(companyId) })) {
    await Promise.all(page.map((stored) => numberConversation(rowOf<Conversation>(stored))));
  }
  const removals = Object.fromEntries(COPIED_FIELDS.map((name) => [name, FieldValue.delete()]));
  await updateEach({ from: oldMembershipsOf(companyId) }, ({ activeAt }) =>
    activeAt === undefined ? undefined : removals,
  );
}
