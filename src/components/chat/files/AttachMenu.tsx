// ─── Component: where to take an attachment from ─────────────────────────────

import type { ReactNode } from 'react';

import { admitFiles } from '#domain/chat/sharedFiles';
import { discardFiles, type LocalFile } from '../../../services/media/localFiles';
import {
  captureWithCamera,
  pickDocuments,
  pickFromLibrary,
} from '../../../services/media/pickFiles';
import { showFailure, showToast } from '../../../stores/toastStore';
import { MenuSheet } from '../../ui/MenuSheet';

interface AttachMenuProps {
  open: boolean;
  /** How many files are attached already. */
  heldCount: number;
  onClose(): void;
  onAttach(files: LocalFile[]): void;
}

const SOURCES = [
  {
    icon: 'images-outline',
    title: 'Photos and videos',
    pick: () => pickFromLibrary({ videos: true }),
  },
  { icon: 'camera-outline', title: 'Camera', pick: () => captureWithCamera({ videos: true }) },
  { icon: 'folder-open-outline', title: 'Files', pick: () => pickDocuments({ multiple: true }) },
] as const;

export function AttachMenu({ open, heldCount, onClose, onAttach }: AttachMenuProps): ReactNode {
  function admit(picked: LocalFile[]): Promise<void> {
    const { admitted, refused, reason } = admitFiles(picked, heldCount);
    if (reason) showToast({ icon: 'alert', title: 'Not attached', detail: reason });
    if (admitted.length > 0) onAttach(admitted);
    return discardFiles(refused);
  }

  const items = SOURCES.map(({ pick, ...source }) => ({
    ...source,
    run: () => pick().then(admit).catch(showFailure),
  }));
  return <MenuSheet open={open} title="Attach" onClose={onClose} items={items} />;
}
