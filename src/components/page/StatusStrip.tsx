// ─── Page: one line under the title, about something that lasts a while ──────

import type { ReactNode } from 'react';

import type { IconName } from '../../theme/iconName';
import { CORNER, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { MOST_SCALE } from '../../theme/typography';
import { themedStyles } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

interface StatusStripProps {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export function StatusStrip({ icon, text, tone = 'warning' }: StatusStripProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack across centred gap="sm" role="status" aria-live="polite" style={styles.bar}>
      <Glyph name={icon} tone={tone} size={16} />
      <Words kind="label" tone={tone} maxFontSizeMultiplier={MOST_SCALE.frame} style={styles.words}>
        {text}
      </Words>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    marginHorizontal: SPACE.gutter,
    marginVertical: SPACE.xs,
    paddingVertical: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.round,
    backgroundColor: palette.selected,
  },
  words: { flexShrink: 1 },
}));
