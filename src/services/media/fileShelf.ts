// ─── Service: files under the app's document directory ───────────────────────

import { Directory, File, Paths } from 'expo-file-system';

import { shelfOwner } from './shelfOwner';
import type { FileShelf } from './shelfTypes';

const FOLDER = 'shelf';

function fileAt(path: string): File {
  return new File(Paths.document, FOLDER, shelfOwner(), path);
}

function existing(path: string): File | undefined {
  const file = fileAt(path);
  return file.exists ? file : undefined;
}

/** For copies that the system may clear. They too are wiped at sign-out. */
export function scratchFolder(): Directory {
  const folder = new Directory(Paths.cache, FOLDER, shelfOwner());
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

/** Libraries keep photos and video stills there. The loose files beside them are the app's assets. */
async function deleteCacheFolders(): Promise<void> {
  const folders = Paths.cache.list().filter((entry) => entry instanceof Directory);
  await Promise.allSettled(folders.map(async (folder) => folder.delete()));
}

export const fileShelf: FileShelf = {
  open: async (uri) => new File(uri),

  release(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  },

  async put(path, blob) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    if (blob instanceof File) await blob.copy(file, { overwrite: true });
    else file.write(new Uint8Array(await new Response(blob).arrayBuffer()));
  },

  get: async (path) => existing(path),
  uriOf: async (path) => existing(path)?.uri,
  remove: async (path) => existing(path)?.delete(),

  async wipe(exceptUserId) {
    [Paths.document, Paths.cache]
      .map((root) => new Directory(root, FOLDER))
      .flatMap((shelves) => (shelves.exists ? shelves.list() : []))
      .filter((shelf) => shelf.name !== exceptUserId)
      .forEach((shelf) => shelf.delete());
    if (!exceptUserId) await deleteCacheFolders();
  },
};
