// ─── Call: how good the connection is ────────────────────────────────────────

import type { ReactNode } from 'react';

import type { LinkQuality } from '../../services/calling/machine/call';
import type { IconName } from '../../theme/iconName';
import { CORNER, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { MOST_SCALE } from '../../theme/typography';
import { themedStyles } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

type Link = LinkQuality | 'carrier';

const LOOKS: Record<Link, { text: string; tone: Tone; icon: IconName }> = {
  good: { text: 'Good connection', tone: 'success', icon: 'wifi' },
  fair: { text: 'Fair connection', tone: 'warning', icon: 'wifi' },
  poor: { text: 'Poor connection', tone: 'danger', icon: 'warning' },
  reconnecting: { text: 'Reconnecting…', tone: 'warning', icon: 'sync' },
  carrier: { text: 'Carrier call', tone: 'accent', icon: 'cellular' },
};

export function QualityPill({ link }: { link: Link }): ReactNode {
  const styles = useStyles();
  const { text, tone, icon } = LOOKS[link];
  return (
    <Stack across gap="sm" role="status" aria-live="polite" style={styles.pill}>
      <Glyph name={icon} tone={tone} size={15} />
      <Words kind="label" tone={tone} maxFontSizeMultiplier={MOST_SCALE.frame}>
        {text}
      </Words>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: CORNER.round,
    backgroundColor: palette.fieldFill,
  },
}));
