// ─── Voicemail: putting a recording into a box ───────────────────────────────

import { voicemailKeysFor } from '#domain/history/voicemailKeys';
import { boxScope, mediaKey, SERVER } from '#domain/mediaKeys';
import {
  boxSettingsOf,
  voicemailBoxesOf,
  voicemailsOf,
  type Voicemail,
} from '#domain/model/voicemail';
import { samplesOf, storeClip } from '../audio/clips';
import { isSilent } from '../audio/silence';
import { createOnce } from '../core/createOnce';
import { findRow } from '../core/database';
import { sendAlerts } from '../push/send';
import { requestTranscript } from '../transcripts/requestTranscript';
import { memberUserIds } from './boxes';
import { emailVoicemail } from './email';
import { describeVoicemail } from './wording';

type Known = 'id' | 'companyId' | 'boxId' | 'fromE164' | 'fromName' | 'receivedAt' | 'transcript';

/** The `id` must be the same on every try. */
export interface Recording extends Pick<Voicemail, Known> {
  /** 8 kHz, mono, 16-bit. */
  wav: Uint8Array;
  forwarded?: Voicemail['forwarded'];
}

async function createVoicemail({ wav, ...details }: Recording): Promise<Voicemail | undefined> {
  const samples = samplesOf(wav);
  if (!details.forwarded && isSilent(samples)) return undefined;

  const { id, companyId, boxId } = details;
  const clip = await storeClip(mediaKey(boxScope(companyId, boxId), SERVER, `${id}.wav`), samples);
  const voicemail: Voicemail = {
    ...details,
    ...clip,
    fromName: details.fromName || null,
    forwarded: details.forwarded ?? null,
    searchKeys: voicemailKeysFor(details),
    read: false,
    deleted: false,
    deletedAt: null,
  };
  await createOnce(voicemailsOf(companyId), voicemail);
  return voicemail;
}

/**
 * Safe to repeat. It rejects while the media store is down, so keep the recording until it resolves.
 * Undefined means that there is nothing to keep: no message was left, or the box has gone.
 * Those who were on call for it are alerted whatever they have muted.
 */
export async function storeVoicemail(
  recording: Recording,
  onCallUserIds: string[] = [],
): Promise<Voicemail | undefined> {
  const { id, companyId, boxId } = recording;
  const [box, stored] = await Promise.all([
    findRow(voicemailBoxesOf(companyId), boxId),
    findRow(voicemailsOf(companyId), id),
  ]);
  const voicemail = box && (stored ?? (await createVoicemail(recording)));
  if (!voicemail) return undefined;

  const [userIds, alert, boxSettings] = await Promise.all([
    memberUserIds(box),
    describeVoicemail(voicemail, box),
    findRow(boxSettingsOf(companyId), boxId),
  ]);
  const onCall = {
    userIds: userIds.filter((userId) => onCallUserIds.includes(userId)),
    kind: null,
    alert,
  };
  await sendAlerts([onCall, { userIds, kind: 'voicemail', alert }], `voicemail/${id}`);
  await emailVoicemail(voicemail, boxSettings?.emailUserIds ?? []);
  await requestTranscript(voicemail);
  return voicemail;
}
