// ─── Slot: signedUrlMediaStore ───────────────────────────────────────────────

import type { MediaStore } from '../src/services/media/mediaStore';

export const signedUrlMediaStore: MediaStore = {
  put: () => Promise.reject(),
  getUrl: () => Promise.reject(),
  remove: () => Promise.reject(),
};
