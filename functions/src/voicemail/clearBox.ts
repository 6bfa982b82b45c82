// ─── Voicemail: what goes when a box does ────────────────────────────────────

import { boxSettingsOf } from '#domain/model/voicemail';
import { voicemailsInBox } from '#domain/queries/voicemail';
import { refTo } from '../core/database';
import { markAllDeleted } from '../core/markDeleted';
import { removePin } from './pins';

/** Removes its PIN and settings, and leaves its messages to the purge. */
export async function clearBox(companyId: string, boxId: string): Promise<void> {
  await removePin(companyId, boxId);
  await refTo(boxSettingsOf(companyId), boxId).delete();
  await markAllDeleted(voicemailsInBox(companyId, boxId));
}
