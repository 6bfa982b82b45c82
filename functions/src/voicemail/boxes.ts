// ─── Voicemail: a box and its members ────────────────────────────────────────

import { extensionsOf } from '../../../domain/model/extension';
import type { User } from '../../../domain/model/user';
import { isBoxMember, voicemailBoxesOf, type VoicemailBox } from '../../../domain/model/voicemail';
import { Refusal } from '../../../domain/refusal';
import { findRow } from '../core/database';

export async function requireOwnBox(user: User, boxId: string): Promise<VoicemailBox> {
  const box = await findRow(voicemailBoxesOf(user.companyId), boxId);
  if (!box || !isBoxMember(box, user)) {
    throw new Refusal('permission-denied', 'You are not a member of that voicemail box.');
  }
  return box;
}

export async function memberUserIds(box: VoicemailBox): Promise<string[]> {
  const extensions = await Promise.all(
    box.memberExtensionIds.map((id) => findRow(extensionsOf(box.companyId), id)),
  );
  return extensions.flatMap((extension) => extension?.userId ?? []);
}
