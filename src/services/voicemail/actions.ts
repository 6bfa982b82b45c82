// ─── Service: what a user does to a voicemail, online or not ─────────────────

import { randomUUID } from 'expo-crypto';

import type { Extension } from '#domain/model/extension';
import type { VoicemailMarks } from '#domain/model/voicemail';
import { useNetworkStore } from '../../stores/networkStore';
import { showDone, showFailure, showToast } from '../../stores/toastStore';
import { holdMarkBriefly } from '../../stores/voicemailMarksStore';
import { enqueue } from '../sendQueue/sendQueue';

const PLACEMENT = { lane: 'voicemail' };

export async function markVoicemail(voicemailId: string, marks: VoicemailMarks): Promise<void> {
  const input = { voicemailId, ...marks };
  holdMarkBriefly(input);
  await enqueue('operation', { name: 'markVoicemail', input }, PLACEMENT);
}

export async function deleteVoicemail(voicemailId: string): Promise<void> {
  await markVoicemail(voicemailId, { deleted: true });
  showToast({
    icon: 'trash',
    title: 'Voicemail deleted',
    action: {
      label: 'Undo',
      run: () => markVoicemail(voicemailId, { deleted: false }).catch(showFailure),
    },
  });
}

export async function forwardVoicemail(voicemailId: string, to: Extension): Promise<void> {
  const input = { requestId: randomUUID(), voicemailId, extensionId: to.id };
  await enqueue('operation', { name: 'forwardVoicemail', input }, PLACEMENT);
  if (useNetworkStore.getState().online) showDone(`Forwarded to ${to.name}`);
  else showToast({ icon: 'time', title: `It will go to ${to.name} when you’re back online` });
}
