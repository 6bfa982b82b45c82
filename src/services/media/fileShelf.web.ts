// ─── Service: files in the browser's Cache Storage ───────────────────────────

import { shelfOwner } from './shelfOwner';
import type { FileShelf } from './shelfTypes';

const PREFIX = 'shelf:';

const objectUrls = new Map<string, string>();

function ownShelf(): Promise<Cache> {
  return caches.open(PREFIX + shelfOwner());
}

function revoke(path: string): void {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
}

export const fileShelf: FileShelf = {
  async open(uri, mime) {
    const response = await fetch(uri);
    return new Blob([await response.blob()], { type: mime });
  },

  release: (uri) => URL.revokeObjectURL(uri),

  async put(path, blob) {
    const shelf = await ownShelf();
    await shelf.put(`/${path}`, new Response(blob));
  },

  async get(path) {
    const shelf = await ownShelf();
    return (await shelf.match(`/${path}`))?.blob();
  },

  async uriOf(path) {
    const blob = await fileShelf.get(path);
    if (blob && !objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
    return objectUrls.get(path);
  },

  async remove(path) {
    const shelf = await ownShelf();
    await shelf.delete(`/${path}`);
    revoke(path);
  },

  async wipe(exceptUserId) {
    [...objectUrls.keys()].forEach(revoke);
    const shelves = (await caches.keys()).filter((name) => name.startsWith(PREFIX));
    const wiped = shelves.filter((name) => name !== PREFIX + exceptUserId);
    await Promise.all(wiped.map((name) => caches.delete(name)));
  },
};
