// ─── Admin: saving a shared voicemail box ────────────────────────────────────

import type { Edited } from '#domain/admin/edit';
import type { SharedBoxInput } from '#domain/api/admin/callHandling';
import type { User } from '#domain/model/user';
import { voicemailBoxesOf, type VoicemailBox } from '#domain/model/voicemail';
import { boxesNamed, sharedBoxesByName } from '#domain/queries/admin';
import { Refusal } from '#domain/refusal';
import { findRow, refTo } from '../core/database';
import { cancelPinIfAnyoneLeaves } from '../voicemail/pins';
import { makeChange, type Scope } from './changeLog';
import { editText } from './changeText';
import { SHARED_BOX_EDIT } from './editRules';
import { requireCompanyGreeting, requireExtensions } from './lookups';
import { mergeEdit } from './mergeEdit';
import { findNamed, requireFreeName } from './uniqueNames';

export type MadeFor = Pick<VoicemailBox, 'queueId' | 'rotaId'>;

export function refusePersonalBox(box: VoicemailBox | undefined): void {
  if (box?.kind !== 'personal') return;
  throw new Refusal('failed-precondition', 'A personal voicemail box goes with its extension.');
}

/** Every shared box, and any person's box of this name. */
export async function boxesThatMayClash(scope: Scope, name: string): Promise<VoicemailBox[]> {
  const queries = [sharedBoxesByName(scope.companyId), boxesNamed(scope.companyId, name)];
  return (await Promise.all(queries.map((query) => findNamed(scope, query)))).flat();
}

export function writeSharedBox(
  { companyId, transaction }: Scope,
  input: SharedBoxInput,
  { queueId = null, rotaId = null }: MadeFor = {},
): VoicemailBox {
  const box: VoicemailBox = { ...input, companyId, queueId, rotaId, kind: 'shared' };
  transaction.set(refTo(voicemailBoxesOf(companyId), box.id), box);
  return box;
}

export async function saveSharedBox(edited: Edited<SharedBoxInput>, admin: User): Promise<void> {
  await makeChange(admin, 'voicemailBox', async (scope) => {
    const before = await findRow(voicemailBoxesOf(scope.companyId), edited.id, scope.transaction);
    refusePersonalBox(before);
    const input = mergeEdit(edited, before, SHARED_BOX_EDIT);
    if (input.name !== before?.name) {
      requireFreeName('voicemail box', input, await boxesThatMayClash(scope, input.name));
    }
    await requireExtensions(scope, input.memberExtensionIds);
    await requireCompanyGreeting(scope, input.greetingId);

    if (before) cancelPinIfAnyoneLeaves(scope.transaction, before, input.memberExtensionIds);
    const after = writeSharedBox(scope, input, before);
    const what = `the voicemail box “${after.name}”`;
    return { summary: editText(what, before, after, SHARED_BOX_EDIT.names) };
  });
}
