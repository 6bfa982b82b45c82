// ─── Store: the photos and videos that the viewer can swipe through ──────────

import { createStore } from 'zustand';

import type { SharedFile } from '#domain/model/chat';

export type AlbumFile = Pick<SharedFile, 'key' | 'name' | 'mime'>;

/** Set as the viewer is opened. It is too long for a route, which names only the file to start at. */
export const albumStore = createStore<{ files: AlbumFile[] }>(() => ({ files: [] }));
