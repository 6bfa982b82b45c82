// ─── Voicemail: a box and its members ────────────────────────────────────────

import { extensionsOf } from '#domain/model/extension';
import type { User } from '#domain/model/user';
import {
  isBoxMember,
  voicemailBoxesOf,
  voicemailsOf,
  type Voicemail,
  type VoicemailBox,
} from '#domain/model/voicemail';
import { Refusal } from '#domain/refusal';
import { findRow, requireRow } from '../core/database';

export async function requireOwnBox(user: User, boxId: string): Promise<VoicemailBox> {
  const box = await findRow(voicemailBoxesOf(user.companyId), boxId);
  if (!box || !isBoxMember(box, user)) {
    throw new Refusal('permission-denied', 'You are not a member of that voicemail box.');
  }
  return box;
}

export async function requireOwnVoicemail(user: User, id: string): Promise<Voicemail> {
  const voicemail = await requireRow('voicemail', voicemailsOf(user.companyId), id);
  await requireOwnBox(user, voicemail.boxId);
  return voicemail;
}

export async function memberUserIds(box: VoicemailBox): Promise<string[]> {
  const extensions = await Promise.all(
    box.memberExtensionIds.map((id) => findRow(extensionsOf(box.companyId), id)),
  );
  return extensions.flatMap((extension) => extension?.userId ?? []);
}
