// ─── Store: files that another app shared, until New Fax takes them ──────────

import { create } from 'zustand';

import type { LocalFile } from '../services/media/localFiles';

export const useSharedFilesStore = create<{ files: LocalFile[] }>(() => ({ files: [] }));

export function offerSharedFiles(offered: LocalFile[]): void {
  useSharedFilesStore.setState(({ files }) => ({ files: [...files, ...offered] }));
}

export function takeSharedFiles(): LocalFile[] {
  const { files } = useSharedFilesStore.getState();
  useSharedFilesStore.setState({ files: [] });
  return files;
}
