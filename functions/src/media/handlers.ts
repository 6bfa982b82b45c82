// ─── Handlers: signed media URLs, audio conversion and push tokens ───────────

import type { mediaOperations } from '#domain/api/media';
import { Refusal } from '#domain/refusal';
import { convertUpload, discardClip } from '../audio/conversions';
import { convertVoiceNote } from '../audio/voiceNotes';
import type { Handlers } from '../core/handlers';
import { forgetToken } from '../push/registrations';
import { requireWritable } from './access';
import { copyFile } from './copies';
import { removeObject } from './objectStore';
import { notePendingUpload } from './pendingUploads';
import { signDownload, signUpload } from './userUrls';

/** The app's queue waits out an `unavailable`, so a store that is down would hold up later texts. */
function failTheMessage(error: unknown): never {
  const isPassing = error instanceof Refusal && error.code === 'unavailable';
  throw isPassing ? new Refusal('failed-precondition', error.message) : error;
}

export const mediaHandlers: Handlers<typeof mediaOperations> = {
  signUpload,
  copyFile: (copy, caller) => copyFile(copy, caller).catch(failTheMessage),
  signDownload: async ({ key }, caller) => ({ url: await signDownload(key, caller) }),

  async removeUpload({ key }, caller) {
    await requireWritable(caller, key);
    await removeObject(key);
  },

  async convertAudio({ key, fileName }, caller) {
    const clip = await convertUpload(key, fileName, caller);
    await notePendingUpload(clip.mediaKey);
    return clip;
  },

  convertVoiceNote: (upload, caller) => convertVoiceNote(upload, caller).catch(failTheMessage),
  discardClip: ({ key }, caller) => discardClip(key, caller),
  forgetPushToken: ({ token }) => forgetToken(token),
};
