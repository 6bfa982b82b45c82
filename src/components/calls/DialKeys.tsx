// ─── Calls: the twelve keys ──────────────────────────────────────────────────

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortScreen } from '../../hooks/calls/useIsShortScreen';
import { CORNER, SPACE } from '../../theme/metrics';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';

interface DialKeysProps {
  /** Before a call, holding 0 types a plus and holding the star types a pause. */
  dialling?: boolean;
  onKey(key: string): void;
}

export const KEYS_COLUMN = { width: '100%', maxWidth: 340, alignSelf: 'center' } as const;

const ROWS = ['123', '456', '789', '*0#'];
const LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
const NAMES: Record<string, string> = { '*': 'Star', '#': 'Hash' };
const WHEN_HELD: Record<string, { key: string; caption: string; hint: string }> = {
  '0': { key: '+', caption: '+', hint: 'Press and hold for plus' },
  '*': { key: ',', caption: 'PAUSE', hint: 'Press and hold for a pause' },
};

function Keys({ dialling, onKey }: DialKeysProps): ReactNode {
  const styles = useStyles();
  const gap = useIsShortScreen() ? SPACE.xs : SPACE.row;

  function press(key: string): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onKey(key);
  }

  function renderKey(key: string): ReactNode {
    const held = dialling ? WHEN_HELD[key] : undefined;
    return (
      <Tap
        key={key}
        repeatable
        aria-label={NAMES[key] ?? key}
        accessibilityHint={held?.hint}
        onPress={() => press(key)}
        onLongPress={held && (() => press(held.key))}
        style={styles.key}
      >
        <Words kind="display" allowFontScaling={false} style={styles.digit}>
          {key}
        </Words>
        <Words kind="tag" tone="quiet" allowFontScaling={false} style={styles.letters}>
          {held?.caption ?? LETTERS[Number(key)]}
        </Words>
      </Tap>
    );
  }

  return (
    <View style={[styles.keys, { gap }]}>
      {ROWS.map((row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {[...row].map(renderKey)}
        </View>
      ))}
    </View>
  );
}

export const DialKeys = memo(Keys);

const useStyles = themedStyles((palette) => ({
  keys: { ...KEYS_COLUMN, flexGrow: 2, maxHeight: 310, paddingVertical: SPACE.hair },
  row: { flexGrow: 1, flexDirection: 'row' },
  key: {
    ...bevelOf(palette),
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.card,
  },
  digit: { fontSize: 26, lineHeight: 28 },
  letters: { height: 13, lineHeight: 13, letterSpacing: 1 },
}));
