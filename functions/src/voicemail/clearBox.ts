// ─── Voicemail: what goes when a box does ────────────────────────────────────

import { boxSettingsOf } from '../../../domain/model/voicemail';
import { voicemailsInBox } from '../../../domain/queries/voicemail';
import { database, refTo, toFirestoreQuery } from '../core/database';
import { removePin } from './pins';

const PAGE_SIZE = 400;

async function deleteMessages(companyId: string, boxId: string): Promise<void> {
  const { docs } = await toFirestoreQuery(voicemailsInBox(companyId, boxId)).limit(PAGE_SIZE).get();
  const batch = database.batch();
  docs.forEach(({ ref }) => batch.update(ref, { deleted: true, deletedAt: Date.now() }));
  await batch.commit();
  if (docs.length === PAGE_SIZE) await deleteMessages(companyId, boxId);
}

/** Removes its PIN and settings, and leaves its messages to the purge. */
export async function clearBox(companyId: string, boxId: string): Promise<void> {
  await removePin(companyId, boxId);
  await refTo(boxSettingsOf(companyId), boxId).delete();
  await deleteMessages(companyId, boxId);
}
