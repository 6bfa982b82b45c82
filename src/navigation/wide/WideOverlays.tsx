// ─── Wide layout: the ringing banner and the keyboard ────────────────────────

import { useEffect, useLayoutEffect, type ReactNode } from 'react';

import { RingingBanner } from '../../components/call/RingingBanner';
import { DirectorySheet } from '../../components/directory/DirectorySheet';
import { Sheet } from '../../components/ui/Sheet';
import { watchKeys } from '../../services/browser/keyboard';
import { useBannerStore } from '../../stores/bannerStore';
import { navigationRef } from '../navigationRef';
import { ShortcutList } from './ShortcutList';
import { runShortcut, showShortcutSheet, useShortcutSheet } from './shortcuts';

function closeSheet(): void {
  showShortcutSheet(null);
}

export function WideOverlays(): ReactNode {
  const { sheet } = useShortcutSheet();
  const isUnderSheet = useBannerStore(({ sheetIds }) => sheetIds.length > 0);

  useEffect(() => watchKeys(runShortcut), []);
  useEffect(() => closeSheet, []);
  useLayoutEffect(() => {
    useBannerStore.setState({ Banner: RingingBanner });
    return () => useBannerStore.setState({ Banner: null });
  }, []);

  return (
    <>
      {!isUnderSheet && <RingingBanner />}
      <Sheet open={sheet === 'list'} title="Keyboard shortcuts" onClose={closeSheet}>
        <ShortcutList />
      </Sheet>
      <DirectorySheet
        autoFocus
        open={sheet === 'directory'}
        title="Find a colleague"
        onClose={closeSheet}
        onPick={({ id }) => navigationRef.navigate('Colleague', { extensionId: id })}
      />
    </>
  );
}
