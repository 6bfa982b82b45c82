// ─── Voicemail: marking a message read or deleted ────────────────────────────

import type { Named } from '#domain/model/callEvent';
import { voicemailsOf, type VoicemailMarks } from '#domain/model/voicemail';
import { database, findRow, refTo } from '../core/database';

/** Deleting twice keeps the first date, so a repeat does not put off the purge. */
export function markVoicemail(
  companyId: string,
  id: string,
  marks: VoicemailMarks,
  listener?: Named,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const voicemail = await findRow(voicemailsOf(companyId), id, transaction);
    if (!voicemail) return;

    const { read = voicemail.read, deleted = voicemail.deleted } = marks;
    const deletedAt = deleted ? (voicemail.deletedAt ?? Date.now()) : null;
    const { listeners = [] } = voicemail;
    if (listener && !listeners.some((each) => each.id === listener.id)) listeners.push(listener);
    transaction.update(refTo(voicemailsOf(companyId), id), { read, deleted, deletedAt, listeners });
  });
}
