// ─── Handlers: call recordings ───────────────────────────────────────────────

import type { recordingsOperations } from '#domain/api/recordings';
import { localTimeOf } from '#domain/localTime';
import { callRecordingsOf, type CallRecording } from '#domain/model/callRecording';
import type { User } from '#domain/model/user';
import { displayNumber } from '#domain/phoneDisplay';
import { Refusal } from '#domain/refusal';
import { logChange, makeChange } from '../admin/changeLog';
import { companyOf } from '../admin/lookups';
import { refTo, requireRow } from '../core/database';
import type { Handlers } from '../core/handlers';
import { removeObject } from '../media/objectStore';
import { downloadUrl } from '../media/userUrls';
import { setRecordingMode, setRecordingRetention } from './policy';

const USES = { listen: 'Listened to', download: 'Downloaded' };

async function describe({ outsideE164, startedAt }: CallRecording, admin: User): Promise<string> {
  const { country, timeZone } = await companyOf(admin);
  const { date, time } = localTimeOf(startedAt, timeZone);
  const customer = outsideE164 ? displayNumber(outsideE164, country) : 'a withheld number';
  return `the recording of the call with ${customer} on ${date} at ${time}`;
}

export const recordingsHandlers: Handlers<typeof recordingsOperations> = {
  setRecordingMode,
  setRecordingRetention,

  async openRecording({ callId, purpose }, caller) {
    const recording = await requireRow('recording', callRecordingsOf(caller.companyId), callId);
    if (caller.role === 'admin') {
      await logChange(caller, 'recording', `${USES[purpose]} ${await describe(recording, caller)}`);
    } else if (!recording.listenerIds.includes(caller.id)) {
      throw new Refusal('permission-denied', 'Only admins and those on the call can hear it.');
    }
    return { url: await downloadUrl(recording.mediaKey, recording.durationSec) };
  },

  /** The file goes first, so a failure leaves a recording that can be deleted again. */
  async deleteRecording({ callId }, admin) {
    const recordings = callRecordingsOf(admin.companyId);
    const recording = await requireRow('recording', recordings, callId);
    const summary = `Deleted ${await describe(recording, admin)}`;
    await removeObject(recording.mediaKey);
    await makeChange(admin, 'recording', async ({ transaction }) => {
      transaction.delete(refTo(recordings, callId));
      return { summary };
    });
  },
};
