// ─── Audio: turning any device's recording into one that all can play ────────

import { packWaveform, VOICE_NOTE } from '#domain/chat/voiceNotes';
import { MEGABYTE } from '#domain/mediaKeys';
import { CLIP_MIME } from '#domain/model/audio';
import type { SharedFile } from '#domain/model/chat';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { requireWritable } from '../media/access';
import { attachmentFor, recordAttachment } from '../media/attachments';
import { getObject, removeObject } from '../media/objectStore';
import { notePendingUpload } from '../media/pendingUploads';
import { storeClip } from './clips';
import { decodeUpload } from './decode';
import { toTelephoneAudio } from './telephoneAudio';
import { waveformOf } from './waveform';
import { WAV_HEADER_BYTES } from './wavHeader';

/** Wideband speech: twice what a telephone line carries. */
const SAMPLE_RATE = 16_000;
const BARS_IN_A_BUBBLE = 24;

/** Several times what two minutes take. The upload is read into memory. */
const MOST_BYTES = 10 * MEGABYTE;

export async function storeVoiceNote(key: string, recording: Buffer): Promise<SharedFile> {
  const samples = toTelephoneAudio(await decodeUpload(recording, VOICE_NOTE, SAMPLE_RATE));
  if (!samples) throw new Refusal('invalid-argument', 'It is silent. Check your microphone.');

  const { durationSec } = await storeClip(key, samples, SAMPLE_RATE);
  return {
    key,
    name: VOICE_NOTE,
    mime: CLIP_MIME,
    sizeBytes: WAV_HEADER_BYTES + samples.byteLength,
    width: null,
    height: null,
    durationSec,
    waveform: packWaveform(waveformOf(samples, BARS_IN_A_BUBBLE)),
  };
}

export async function convertVoiceNote(upload: { key: string }, user: User): Promise<SharedFile> {
  const key = `${upload.key}.wav`;
  await requireWritable(user, key);
  const declared = (await attachmentFor(upload.key).get()).data();
  if (declared && declared.sizeBytes > MOST_BYTES) {
    throw new Refusal('invalid-argument', 'That is too long for a voice note.');
  }

  const recording = await getObject(upload.key);
  await Promise.all([removeObject(upload.key), notePendingUpload(key)]);
  const note = await storeVoiceNote(key, recording);
  await recordAttachment({ key, mime: note.mime, sizeBytes: note.sizeBytes, ownerId: user.id });
  return note;
}
