// ─── Reports: figures as cards that open their calls ─────────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Counter, Counts } from '#domain/model/report';
import type { Figure } from '#domain/reports/figures';
import { CORNER, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useIsCramped } from '../../theme/useIsCramped';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';
import { amountText, valueText } from './figureText';

interface Compared {
  counts: Counts;
  /** Left out when there is nothing fair to compare with. */
  before?: Counts;
}

interface FigureTilesProps extends Compared {
  figures: Figure[];
  onOpen(counter: Counter): void;
}

function Change({ figure, counts, before }: Compared & { figure: Figure }): ReactNode {
  const value = figure.valueIn(counts);
  const earlier = before ? figure.valueIn(before) : null;
  if (value === null || earlier === null) return null;

  const change = value - earlier;
  const verdict: Tone = change < 0 ? 'success' : 'danger';
  return (
    <Words kind="label" tone={figure.isBetterLow && change !== 0 ? verdict : 'quiet'}>
      {change === 0
        ? 'No change'
        : `${change > 0 ? 'Up' : 'Down'} from ${amountText(figure, earlier)}`}
    </Words>
  );
}

export function FigureTiles({ figures, onOpen, ...compared }: FigureTilesProps): ReactNode {
  const styles = useStyles();
  const cramped = useIsCramped();
  return (
    <View style={styles.grid}>
      {figures.map((figure) => {
        const remark = figure.remarkOn?.(compared.counts);
        return (
          <Tap
            key={figure.name}
            onPress={() => onOpen(figure.counter)}
            style={[styles.tile, cramped && styles.alone]}
          >
            <Stack across gap="xs">
              <Words kind="label" style={styles.name}>
                {figure.name}
              </Words>
              <Glyph name="chevron-forward" tone="quiet" size={14} />
            </Stack>
            <Words kind={figure.unit === 'calls' ? 'title' : 'heading'} tone="accent">
              {valueText(figure, compared.counts)}
            </Words>
            <Change figure={figure} {...compared} />
            {remark !== undefined && <Words kind="label">{remark}</Words>}
            <Words kind="caption" tone="quiet" style={styles.definition}>
              {figure.definition}
            </Words>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.row },
  tile: {
    ...bevelOf(palette),
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACE.hair,
    padding: SPACE.md,
    borderRadius: CORNER.card,
  },
  alone: { flexBasis: '100%' },
  name: { flex: 1 },
  definition: { marginTop: 'auto', paddingTop: SPACE.xs },
}));
