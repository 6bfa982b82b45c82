// ─── Voicemail: marking a message read or deleted ────────────────────────────

import { voicemailsOf, type VoicemailMarks } from '#domain/model/voicemail';
import { database, findRow, refTo } from '../core/database';

/** Deleting twice keeps the first date, so a repeat does not put off the purge. */
export function markVoicemail(companyId: string, id: string, marks: VoicemailMarks): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const voicemail = await findRow(voicemailsOf(companyId), id, transaction);
    if (!voicemail) return;

    const { read = voicemail.read, deleted = voicemail.deleted } = marks;
    const deletedAt = deleted ? (voicemail.deletedAt ?? Date.now()) : null;
    transaction.update(refTo(voicemailsOf(companyId), id), { read, deleted, deletedAt });
  });
}
