// ─── Media: who may read or write a key ──────────────────────────────────────

import { parseMediaKey, type MediaKeyParts, type MediaScope } from '#domain/mediaKeys';
import { conversationsOf } from '#domain/model/chat';
import type { User } from '#domain/model/user';
import { isBoxMember, voicemailBoxesOf } from '#domain/model/voicemail';
import { Refusal } from '#domain/refusal';
import { findRow } from '../core/database';

function noAccess(): Refusal {
  return new Refusal('permission-denied', 'You do not have access to that file.');
}

export function partsOf(key: string): MediaKeyParts {
  const parts = parseMediaKey(key);
  if (!parts) throw noAccess();
  return parts;
}

async function belongsTo(user: User, { companyId, kind, id }: MediaScope): Promise<boolean> {
  if (user.companyId !== companyId) return false;
  switch (kind) {
    case 'company':
      return true;
    case 'extension':
      return user.extensionId === id;
    // Only `openRecording` gives these out, so that an admin's listening is always logged.
    case 'recording':
      return false;
    case 'box':
      return isBoxMember(await findRow(voicemailBoxesOf(companyId), id), user);
    case 'conversation': {
      const conversation = await findRow(conversationsOf(companyId), id);
      return conversation?.memberIds.includes(user.id) ?? false;
    }
  }
}

export async function requireReadable(user: User, key: string): Promise<MediaKeyParts> {
  const parts = partsOf(key);
  if (!(await belongsTo(user, parts.scope))) throw noAccess();
  return parts;
}

/** The user may add files to this key's scope. */
export async function requireContributor(user: User, key: string): Promise<MediaKeyParts> {
  const parts = await requireReadable(user, key);
  const { kind } = parts.scope;
  if (kind === 'box' || (kind === 'company' && user.role !== 'admin')) throw noAccess();
  return parts;
}

/** The key is one of this user's own uploads. */
export async function requireWritable(user: User, key: string): Promise<MediaKeyParts> {
  const parts = await requireContributor(user, key);
  if (parts.author !== user.id) throw noAccess();
  return parts;
}
