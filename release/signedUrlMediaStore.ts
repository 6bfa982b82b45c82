// ─── Release: the MediaStore, over URLs that the server signs ────────────────

import { Refusal } from '#domain/refusal';
import { appServices } from '#src/config/appServices';
import type { MediaStore } from '#src/services/media/mediaStore';
import { perform } from '#src/services/server';
import { sendBlob } from './sendBlob';

const STORED = 200;

export const signedUrlMediaStore: MediaStore = {
  async put(key, blob, options = {}) {
    const mime = blob.type || 'application/octet-stream';
    const { url, headers } = await perform('signUpload', { key, mime, sizeBytes: blob.size });
    const ticket = { url: appServices().reach(url), headers };
    const status = await sendBlob(blob, ticket, options).catch(() => undefined);
    if (status !== STORED) {
      throw new Refusal('failed-precondition', 'The upload didn’t finish. Try again.');
    }
  },

  async getUrl(key) {
    const { url } = await perform('signDownload', { key });
    return appServices().reach(url);
  },

  remove: (key) => perform('removeUpload', { key }),
};
