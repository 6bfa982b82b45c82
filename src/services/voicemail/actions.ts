// ─── Service: what a user does to a voicemail, online or not ─────────────────

import { randomUUID } from 'expo-crypto';

import type { Extension } from '#domain/model/extension';
import type { Voicemail, VoicemailMarks } from '#domain/model/voicemail';
import { showFailure } from '../../stores/toastStore';
import { forwardingReceipt, type Receipt } from '../sendQueue/receipts';
import { enqueue } from '../sendQueue/sendQueue';

const lane = 'voicemail';

export function markVoicemail(
  row: Voicemail,
  marks: VoicemailMarks & { heard?: true },
  receipt?: Receipt,
): Promise<void> {
  const input = { voicemailId: row.id, ...marks };
  return enqueue('operation', { name: 'markVoicemail', input, row }, { lane, receipt });
}

export function restoreVoicemail(voicemail: Voicemail): Promise<void> {
  const receipt = { done: 'Voicemail restored', waiting: 'Voicemail not restored yet' };
  return markVoicemail(voicemail, { deleted: false }, receipt);
}

export function deleteVoicemail(voicemail: Voicemail): Promise<void> {
  const receipt = {
    done: 'Voicemail deleted',
    waiting: 'Voicemail not deleted yet',
    undo: () => restoreVoicemail(voicemail).catch(showFailure),
  };
  return markVoicemail(voicemail, { deleted: true }, receipt);
}

export function forwardVoicemail(voicemailId: string, to: Extension): Promise<void> {
  const input = { requestId: randomUUID(), voicemailId, extensionId: to.id };
  const receipt = forwardingReceipt(to.name);
  return enqueue('operation', { name: 'forwardVoicemail', input }, { lane, receipt });
}
