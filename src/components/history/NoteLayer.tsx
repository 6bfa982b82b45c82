// ─── Overlay: the note being written, which outlives its call ────────────────

import { useEffect, type ReactNode } from 'react';

import { useAccount } from '../../context/AccountContext';
import { ringingCall } from '../../services/calling/machine/call';
import { loadNoteDrafts } from '../../services/notes/drafts';
import { useRingsInBanner } from '../../stores/bannerStore';
import { useCallStore } from '../../stores/callStore';
import { useIsCovered } from '../../stores/coverStore';
import { useNoteStore } from '../../stores/noteStore';
import { showFailure } from '../../stores/toastStore';
import { NAVY } from '../../theme/palettes';
import { PaletteOverride } from '../../theme/usePalette';
import { NoteSheet } from './NoteSheet';

export function NoteLayer(): ReactNode {
  const userId = useAccount().user.id;
  const subject = useNoteStore(({ open }) => open);
  const isRinging = useCallStore((state) => ringingCall(state) !== undefined);
  const ringsInBanner = useRingsInBanner();
  const isOverCall = useIsCovered();

  useEffect(() => {
    loadNoteDrafts(userId).catch(showFailure);
  }, [userId]);

  return (
    <PaletteOverride value={isOverCall ? NAVY : null}>
      {subject && <NoteSheet subject={subject} open={!isRinging || ringsInBanner} />}
    </PaletteOverride>
  );
}
