// ─── Page: the bar that says "Offline", or that changes are held up ──────────

import type { ReactNode } from 'react';

import { useIsConnected } from '../../stores/networkStore';
import { useUnsentStore } from '../../stores/unsentStore';
import { CORNER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { countText } from '../../utils/countText';
import { Glyph } from '../ui/Glyph';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

export function OfflineBar(): ReactNode {
  const styles = useStyles();
  const connected = useIsConnected();
  const waitingCount = useUnsentStore((state) => state.waitingCount);
  if (connected && waitingCount === 0) return null;

  return (
    <Stack across centred gap="sm" role="status" aria-live="polite" style={styles.bar}>
      <Glyph name={connected ? 'time' : 'cloud-offline'} tone="warning" size={16} />
      <Words kind="label" tone="warning" style={styles.words}>
        {connected ? `Waiting to send ${countText(waitingCount, 'change')}` : 'Offline'}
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
  words: { flexShrink: 1 },
}));
