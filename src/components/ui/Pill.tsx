// ─── UI: a pill that is glass at rest and gradient when chosen ───────────────

import type { ReactNode } from 'react';

import { CORNER, LIFT, SPACE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { CountBadge, labelWithCount } from './CountBadge';
import { FillLayer } from './FillLayer';
import { Glyph } from './Glyph';
import { Tap, type TapProps } from './Tap';
import { Words } from './Words';

interface PillProps extends TapProps {
  label: string;
  chosen: boolean;
  count?: number;
  counted?: string;
  /** As a filter: it shows an arrow, and a long label is cut short. */
  opensChoices?: boolean;
  /** For a crowded row: it needs less room, and shares what is left over. */
  snug?: boolean;
}

/** A chosen pill has no rim, and padding makes up for it so that choosing does not resize it. */
const RIM_WIDTH = 1.5;

export function Pill({
  label,
  chosen,
  count = 0,
  counted,
  opensChoices,
  snug,
  style,
  ...tap
}: PillProps): ReactNode {
  const styles = useStyles();
  const paddingHorizontal = (snug ? SPACE.sm : SPACE.gutter) + (chosen ? RIM_WIDTH : 0);
  const tone = chosen ? 'onFill' : 'ink';
  return (
    <Tap
      aria-label={labelWithCount(label, count, counted)}
      {...tap}
      style={[
        styles.pill,
        chosen ? styles.chosen : styles.resting,
        { paddingHorizontal },
        snug && styles.snug,
        opensChoices && styles.shrinks,
        style,
      ]}
    >
      {chosen && <FillLayer corner={CORNER.round} />}
      <Words
        kind="label"
        tone={tone}
        numberOfLines={opensChoices ? 1 : undefined}
        style={opensChoices && styles.shrinks}
        maxFontSizeMultiplier={MOST_SCALE.frame}
      >
        {label}
      </Words>
      <CountBadge count={count} />
      {opensChoices && <Glyph name="chevron-down" tone={tone} size={14} />}
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: CORNER.round,
  },
  chosen: { boxShadow: LIFT.button },
  shrinks: { flexShrink: 1 },
  resting: bevelOf(palette),
  snug: { flexGrow: 1, maxWidth: '50%', gap: SPACE.xs },
}));
