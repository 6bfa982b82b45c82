// ─── Admin: what still uses something, each leading to its editor ────────────

import type { ReactNode } from 'react';

import type { Reference } from '#domain/admin/references';
import { Sheet } from '../ui/Sheet';
import { Words } from '../ui/Words';
import { ReferenceRows } from './SetUpRow';

interface ReferencesSheetProps {
  references: Reference[];
  onClose(): void;
}

export function ReferencesSheet({ references, onClose }: ReferencesSheetProps): ReactNode {
  return (
    <Sheet open={references.length > 0} title="This is still in use" onClose={onClose}>
      <Words tone="quiet">
        Nothing has been deleted, so that no caller is cut off. Change each of these first, then try
        again.
      </Words>
      <ReferenceRows references={references} onOpen={onClose} />
    </Sheet>
  );
}
