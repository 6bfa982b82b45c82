// ─── Voicemail: the lamp on a desk phone ─────────────────────────────────────

import { extensionsOf, type Extension } from '#domain/model/extension';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { unreadInBoxes } from '#domain/queries/voicemail';
import type { SwitchControl } from '#domain/switchContract/commands';
import { findRow, toFirestoreQuery } from '../core/database';
import { changeCopies } from '../switch/accountCopies';

const MOST_COUNTED = 99;

async function countUnread(companyId: string, boxId: string): Promise<number> {
  const unread = toFirestoreQuery(unreadInBoxes(companyId, [boxId])).limit(MOST_COUNTED);
  return (await unread.count().get()).data().count;
}

/** It counts again afterwards, so that of two changes at once the older cannot have the last word. */
export async function lightLamp(extension: Extension, control: SwitchControl): Promise<void> {
  const { companyId, voicemailBoxId, deskDeviceId } = extension;
  if (!deskDeviceId) return;

  let shown: number | undefined;
  let unread = await countUnread(companyId, voicemailBoxId);
  while (unread !== shown) {
    await control.setMessageLamp(deskDeviceId, unread);
    shown = unread;
    unread = await countUnread(companyId, voicemailBoxId);
  }
}

export async function updateLampOfExtension(companyId: string, extensionId: string): Promise<void> {
  const extension = await findRow(extensionsOf(companyId), extensionId);
  const id = extension?.deskDeviceId;
  if (id) await changeCopies({ id, companyId }, (control) => lightLamp(extension, control));
}

/** A shared box lights no lamp, because the phone's voicemail key does not open it. */
export async function updateLampOfBox(companyId: string, boxId: string): Promise<void> {
  const box = await findRow(voicemailBoxesOf(companyId), boxId);
  const [ownerId] = box?.kind === 'personal' ? box.memberExtensionIds : [];
  if (ownerId) await updateLampOfExtension(companyId, ownerId);
}
