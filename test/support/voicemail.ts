// ─── Test support: boxes with messages in them ───────────────────────────────

import './environment';

import { randomUUID } from 'node:crypto';

import { voicemailBoxesOf, type VoicemailBox } from '#domain/model/voicemail';
import { voicemailsInBox } from '#domain/queries/voicemail';
import { storeVoicemail, type Recording } from '#functions/src/voicemail/storeVoicemail';
import type { Employee } from './company';
import { toneWav } from './media';
import { findRows, refTo } from './server';

type Box = Pick<VoicemailBox, 'id' | 'companyId'>;

export const boxOf = ({ companyId, extension }: Employee): Box => ({
  companyId,
  id: extension.voicemailBoxId,
});

export async function addSharedBox(name: string, members: Employee[]) {
  const box: VoicemailBox = {
    id: randomUUID(),
    companyId: members[0].companyId,
    name,
    kind: 'shared',
    memberExtensionIds: members.map(({ extensionId }) => extensionId),
    greetingId: null,
  };
  await refTo(voicemailBoxesOf(box.companyId), box.id).set(box);
  return box;
}

export async function leaveMessage({ id, companyId }: Box, details: Partial<Recording> = {}) {
  const voicemail = await storeVoicemail({
    id: randomUUID(),
    companyId,
    boxId: id,
    fromE164: '+441134960482',
    fromName: null,
    receivedAt: Date.now(),
    wav: toneWav(700),
    ...details,
  });
  return voicemail!;
}

export const messagesIn = ({ id, companyId }: Box) => findRows(voicemailsInBox(companyId, id), 100);
