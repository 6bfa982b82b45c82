// ─── API: signed media URLs, audio conversion and push tokens ────────────────

import { z } from 'zod';

import type { Clip } from '../model/audio';
import type { SharedFile } from '../model/chat';
import { lineField, mediaKeyField } from '../schemas/fields';
import { pushTokenField } from '../schemas/push';
import { returns, type Operations } from './operation';

/** The store accepts only a PUT with these headers and a body of the declared size. */
export interface UploadTicket {
  url: string;
  headers: Record<string, string>;
}

const oneFile = z.object({ key: mediaKeyField });
const upload = oneFile.extend({ mime: lineField(255), sizeBytes: z.number().int().nonnegative() });

export const mediaOperations = {
  signUpload: {
    access: 'member',
    input: upload,
    output: returns<UploadTicket>(),
  },
  signDownload: { access: 'member', input: oneFile, output: returns<{ url: string }>() },
  /** Counts as an upload to `key`. */
  copyFile: { access: 'member', input: upload.extend({ fromKey: mediaKeyField }) },
  removeUpload: { access: 'member', input: oneFile },
  /** Uses up the upload. `fileName` is only for a refusal to quote. */
  convertAudio: {
    access: 'member',
    input: oneFile.extend({ fileName: lineField(255) }),
    output: returns<Clip>(),
  },
  /** Uses up the upload. */
  convertVoiceNote: { access: 'member', input: oneFile, output: returns<SharedFile>() },
  discardClip: { access: 'member', input: oneFile },
  /** Public, for a device that signed out while offline. Knowing the token is its proof. */
  forgetPushToken: { access: 'public', input: z.object({ token: pushTokenField }) },
} satisfies Operations;
