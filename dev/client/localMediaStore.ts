// ─── Dev: a MediaStore that writes under the document directory ──────────────

import { signedUrlMediaStore } from '#release/signedUrlMediaStore';
import { fileShelf } from '#src/services/media/fileShelf';
import type { MediaStore } from '#src/services/media/mediaStore';

function pathOf(key: string): string {
  return `stored/${key}`;
}

/** It passes each file on to the stand-in store, where colleagues and Functions can read it. */
export const localMediaStore: MediaStore = {
  async put(key, blob, options) {
    await signedUrlMediaStore.put(key, blob, options);
    await fileShelf.put(pathOf(key), blob);
  },

  async getUrl(key, purpose) {
    return (await fileShelf.uriOf(pathOf(key))) ?? signedUrlMediaStore.getUrl(key, purpose);
  },

  async remove(key) {
    await signedUrlMediaStore.remove(key);
    await fileShelf.remove(pathOf(key));
  },
};
