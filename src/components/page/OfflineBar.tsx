// ─── Page: the "Offline" bar ─────────────────────────────────────────────────

import type { ReactNode } from 'react';

import { useIsOnline } from '../../stores/networkStore';
import { CORNER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

export function OfflineBar(): ReactNode {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Stack across centred gap="sm" role="status" aria-live="polite" style={styles.bar}>
      <Glyph name="cloud-offline" tone="warning" size={16} />
      <Words kind="label" tone="warning">
        Offline
      </Words>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    marginHorizontal: SPACE.gutter,
    marginVertical: SPACE.xs,
    padding: 6,
    borderRadius: CORNER.round,
    backgroundColor: palette.selected,
  },
}));
