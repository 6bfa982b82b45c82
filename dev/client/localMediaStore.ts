// ─── Slot: localMediaStore ───────────────────────────────────────────────────

import type { MediaStore } from '../../src/services/media/mediaStore';

export const localMediaStore: MediaStore = {
  put: () => Promise.reject(),
  getUrl: () => Promise.reject(),
  remove: () => Promise.reject(),
};
