// ─── Voicemail: the lamp on a desk phone ─────────────────────────────────────

import { extensionsOf } from '#domain/model/extension';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { unreadInBoxes } from '#domain/queries/voicemail';
import { findRow, toFirestoreQuery } from '../core/database';
import { switchControl } from '../switch/switchControl';

const MOST_COUNTED = 99;

async function countUnread(companyId: string, boxId: string): Promise<number> {
  const unread = toFirestoreQuery(unreadInBoxes(companyId, [boxId])).limit(MOST_COUNTED);
  return (await unread.count().get()).data().count;
}

/** It counts again afterwards, so that of two changes at once the older cannot have the last word. */
export async function updateLampOfExtension(companyId: string, extensionId: string): Promise<void> {
  const extension = await findRow(extensionsOf(companyId), extensionId);
  if (!extension?.deskDeviceId) return;

  let shown: number | undefined;
  let unread = await countUnread(companyId, extension.voicemailBoxId);
  while (unread !== shown) {
    await switchControl.setMessageLamp(extension.deskDeviceId, unread);
    shown = unread;
    unread = await countUnread(companyId, extension.voicemailBoxId);
  }
}

/** A shared box lights no lamp, because the phone's voicemail key does not open it. */
export async function updateLampOfBox(companyId: string, boxId: string): Promise<void> {
  const box = await findRow(voicemailBoxesOf(companyId), boxId);
  const [ownerId] = box?.kind === 'personal' ? box.memberExtensionIds : [];
  if (ownerId) await updateLampOfExtension(companyId, ownerId);
}
