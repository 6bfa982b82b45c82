// ─── UI: a row that turns something on or off ────────────────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER } from '../../theme/metrics';
import { FILLS } from '../../theme/palettes';
import { themedStyles } from '../../theme/usePalette';
import { Row, type RowProps } from './Row';

export interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'trailing'> {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, so its knob is only drawn. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.knob, on && styles.knobOn]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: CORNER.round,
    borderWidth: 1.5,
    borderColor: palette.quiet,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: FILLS.brand[0], borderColor: FILLS.brand[0] },
  knob: { width: 21, height: 21, borderRadius: CORNER.round, backgroundColor: palette.quiet },
  knobOn: { backgroundColor: palette.onFill },
}));
