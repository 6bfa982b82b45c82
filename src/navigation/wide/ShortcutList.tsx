// ─── Wide layout: the list of keyboard shortcuts ─────────────────────────────

import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Pane } from '../../components/ui/Pane';
import { Stack } from '../../components/ui/Stack';
import { Words } from '../../components/ui/Words';
import { SPACE } from '../../theme/metrics';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { SHORTCUTS } from './shortcuts';

function KeyCaps({ chord }: { chord: string }): ReactNode {
  const styles = useStyles();
  return chord.split('+').map((key) => (
    <View key={key} style={styles.cap}>
      <Words kind="label" centred>
        {key}
      </Words>
    </View>
  ));
}

export function ShortcutList(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Pane role="list">
        {SHORTCUTS.map(({ label, chords }) => (
          <Stack key={label} role="listitem" across gap="xs">
            <Words style={styles.label}>{label}</Words>
            {chords.map((chord, place) => (
              <Fragment key={chord}>
                {place > 0 && (
                  <Words kind="hint" tone="quiet" style={styles.or}>
                    or
                  </Words>
                )}
                <KeyCaps chord={chord} />
              </Fragment>
            ))}
          </Stack>
        ))}
      </Pane>
      <Words kind="hint" tone="quiet" centred>
        Those with Ctrl also work while you type.
      </Words>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { flex: 1 },
  or: { marginHorizontal: SPACE.xs },
  cap: {
    ...bevelOf(palette),
    minWidth: 30,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: 8,
    backgroundColor: palette.selected,
  },
}));
