// ─── Calls: the pill that says where my calls go, and changes it ─────────────

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { fixedScreen } from '../../navigation/fixedScreen';
import { CORNER, SPACE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { Guarded } from '../page/Guarded';
import { StatusSheet } from '../status/StatusSheet';
import { Glyph } from '../ui/Glyph';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';
import { useLineLook } from './useLineLook';

/** It brings the recorder with it, which stays out of the first load. */
const AwaySheet = fixedScreen('AwaySheet');

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MOST_SCALE.frame };

export function LineBadge(): ReactNode {
  const styles = useStyles();
  const { extension } = useAccount();
  const { status, text, tone, icon, isFault } = useLineLook();
  const [sheet, setSheet] = useState<'status' | 'away' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <>
      <Tap
        aria-live="polite"
        accessibilityHint="Changes where your calls go"
        onPress={() => setSheet('status')}
        style={styles.badge}
      >
        <Glyph name={icon} tone={tone} size={22} />
        <View style={styles.words}>
          <Words kind="label" {...ONE_LINE}>
            {status ?? `Ext. ${extension?.number}`}
          </Words>
          <Words kind="tag" tone={tone} {...ONE_LINE}>
            {text}
          </Words>
        </View>
      </Tap>
      <StatusSheet
        open={sheet === 'status'}
        fault={isFault ? text : undefined}
        onClose={close}
        onAway={() => setSheet('away')}
      />
      <Guarded>{sheet === 'away' && <AwaySheet onClose={close} />}</Guarded>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    ...bevelOf(palette),
    maxWidth: '68%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.row,
    paddingRight: SPACE.gutter,
    borderRadius: CORNER.round,
  },
  words: { flexShrink: 1 },
}));
