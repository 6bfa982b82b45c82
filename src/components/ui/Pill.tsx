// ─── UI: a pill that is glass at rest and gradient when chosen ───────────────

import type { ReactNode } from 'react';

import { CORNER, LIFT, SPACE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { CountBadge, labelWithCount } from './CountBadge';
import { FillLayer } from './FillLayer';
import { Tap, type TapProps } from './Tap';
import { Words } from './Words';

interface PillProps extends TapProps {
  label: string;
  chosen: boolean;
  count?: number;
  counted?: string;
}

export function Pill({ label, chosen, count = 0, style, counted, ...tap }: PillProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      aria-label={labelWithCount(label, count, counted)}
      {...tap}
      style={[styles.pill, chosen ? styles.chosen : styles.resting, style]}
    >
      {chosen && <FillLayer corner={CORNER.round} />}
      <Words kind="label" tone={chosen ? 'onFill' : 'ink'} maxFontSizeMultiplier={MOST_SCALE.frame}>
        {label}
      </Words>
      <CountBadge count={count} />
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
  // The padding makes up for the missing rim, so that choosing a pill does not resize it.
  chosen: { boxShadow: LIFT.button, paddingHorizontal: SPACE.gutter + 1.5 },
  resting: { ...bevelOf(palette), paddingHorizontal: SPACE.gutter },
}));
