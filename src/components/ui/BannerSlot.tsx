// ─── UI: draws the ringing banner over the sheet in front ────────────────────

import { useEffect, useId, type ReactNode } from 'react';

import { useBannerStore } from '../../stores/bannerStore';

/** A modal is drawn above the root, so the banner moves into it and the sheet can stay open. */
export function BannerSlot(): ReactNode {
  const id = useId();
  const { Banner, sheetIds } = useBannerStore();

  useEffect(() => {
    const { setState } = useBannerStore;
    setState((state) => ({ sheetIds: [...state.sheetIds, id] }));
    return () => setState((state) => ({ sheetIds: state.sheetIds.filter((each) => each !== id) }));
  }, [id]);

  return Banner && sheetIds.at(-1) === id && <Banner />;
}
