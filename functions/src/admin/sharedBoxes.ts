// ─── Admin: saving a shared voicemail box ────────────────────────────────────

import type { SharedBoxInput } from '#domain/api/admin/callHandling';
import type { User } from '#domain/model/user';
import { voicemailBoxesOf, type VoicemailBox } from '#domain/model/voicemail';
import { Refusal } from '#domain/refusal';
import { findRow, refTo } from '../core/database';
import { cancelPinIfAnyoneLeaves } from '../voicemail/pins';
import { makeChange, type Scope } from './changeLog';
import { editText, type FieldNames } from './changeText';
import { requireCompanyGreeting, requireExtensions } from './lookups';

const FIELD_NAMES: FieldNames<VoicemailBox> = {
  name: 'name',
  memberExtensionIds: 'who listens',
  greetingId: 'greeting',
};

export function refusePersonalBox(box: VoicemailBox | undefined): void {
  if (box?.kind !== 'personal') return;
  throw new Refusal('failed-precondition', 'A personal voicemail box goes with its extension.');
}

export function writeSharedBox(
  { companyId, transaction }: Scope,
  input: SharedBoxInput,
): VoicemailBox {
  const box: VoicemailBox = { ...input, companyId, kind: 'shared' };
  transaction.set(refTo(voicemailBoxesOf(companyId), box.id), box);
  return box;
}

export async function saveSharedBox(input: SharedBoxInput, admin: User): Promise<void> {
  await makeChange(admin, 'voicemailBox', async (scope) => {
    const before = await findRow(voicemailBoxesOf(scope.companyId), input.id, scope.transaction);
    refusePersonalBox(before);
    await requireExtensions(scope, input.memberExtensionIds);
    await requireCompanyGreeting(scope, input.greetingId);

    if (before) cancelPinIfAnyoneLeaves(scope.transaction, before, input.memberExtensionIds);
    const after = writeSharedBox(scope, input);
    return { summary: editText(`the voicemail box “${after.name}”`, before, after, FIELD_NAMES) };
  });
}
